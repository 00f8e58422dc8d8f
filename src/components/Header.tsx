import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../constants/colors';
import { sizes, spacing } from '../constants/layout';
import { fontScales } from '../constants/typography';
import { useTranslation } from '../hooks/useTranslation';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  onBack?: () => void;
  /** IconButtons. */
  actions?: ReactNode;
}

/** The navy bar at the top of a screen, which reaches under the status bar. */
export function HeaderBar({ children }: { children?: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: top, minHeight: top + sizes.header },
      ]}
    >
      {children}
    </View>
  );
}

export const Header = memo(function Header({
  title,
  onBack,
  actions,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      {onBack && (
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <Text
        role="heading"
        variant="title"
        tone="inverse"
        maxFontSizeMultiplier={fontScales.maxBar}
        style={[styles.title, !onBack && styles.alone]}
      >
        {title}
      </Text>
      {actions}
    </HeaderBar>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.tiny,
    backgroundColor: colors.primary,
  },
  title: { flex: 1, padding: spacing.tiny },
  alone: { paddingLeft: spacing.medium },
});
