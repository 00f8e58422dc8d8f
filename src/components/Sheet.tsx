import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { fontScales } from '../constants/typography';
import { useBottomInset } from '../hooks/useBottomInset';
import { useTranslation } from '../hooks/useTranslation';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface TitleProps {
  title: string;
  onClose(): void;
}

interface Props extends TitleProps {
  /** Full height, for a list that scrolls by itself. Otherwise the sheet fits its content. */
  tall?: boolean;
  children: ReactNode;
}

export function SheetTitle({ title, onClose }: TitleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={fontScales.maxBar}
      >
        {title}
      </Text>
      <IconButton
        icon="close"
        tone="secondary"
        label={t('common.close')}
        onPress={onClose}
      />
    </View>
  );
}

export function Sheet({ title, onClose, tall, children }: Props): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <Overlay title={title} onClose={onClose} style={styles.overlay}>
      <View
        style={[
          styles.sheet,
          tall && styles.tall,
          { paddingBottom: bottomInset },
        ]}
      >
        <SheetTitle title={title} onClose={onClose} />
        {tall ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  tall: { flexGrow: 1, flexBasis: 0 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.tiny,
    paddingLeft: spacing.gutter,
  },
});
