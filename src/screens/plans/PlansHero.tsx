import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { sizes, spacing } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';

interface Props {
  headline: string;
  detail: string;
}

/** The pinned top of the hero: Back and the crown. */
export function PlansHeader(): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + spacing.tiny }]}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={goBack}
      />
      <View style={styles.crown}>
        <Icon name="crown" size={40} tone="accent" />
      </View>
    </View>
  );
}

export function PlansHero({ headline, detail }: Props): ReactNode {
  return (
    <View style={styles.hero}>
      <Text
        role="heading"
        variant="key"
        tone="inverse"
        centered
        style={styles.headline}
      >
        {headline}
      </Text>
      <Text variant="detail" tone="inverse" centered>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.tiny,
    backgroundColor: colors.primary,
  },
  crown: { flex: 1, alignItems: 'center', marginRight: sizes.touch },
  hero: {
    gap: 2,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
    backgroundColor: colors.primary,
  },
  headline: { fontWeight: '700' },
});
