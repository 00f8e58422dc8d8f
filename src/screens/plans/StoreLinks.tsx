import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { useReleaseLinks } from '../about/useReleaseLinks';

/** The stores require these links wherever a subscription is sold. */
export function StoreLinks({ onRestore }: { onRestore?(): void }): ReactNode {
  const { t } = useTranslation();
  const links = [
    ...(onRestore ? [{ label: t('plans.restore'), open: onRestore }] : []),
    ...useReleaseLinks(['terms', 'privacyPolicy']),
  ];
  return (
    <View style={styles.links}>
      {links.map(({ label, open }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => open()}
          style={styles.link}
        >
          <Text variant="detail" tone="primary" centered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
  },
});
