import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShopLogo } from '../../components/papers/ShopLogo';
import { UpiQr } from '../../components/papers/UpiQr';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { useBusiness } from '../../hooks/useBook';
import { useTranslation } from '../../hooks/useTranslation';
import { listCardLines } from '../../reports/businessCard';

const LOGO_SIZE = 52;
const QR_SIZE = 84;

/** The on-screen form of the card that `createBusinessCard` prints. It is shared as a picture, so it ignores the system font scale. */
export function BusinessCard({ hasLogo }: { hasLogo: boolean }): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  return (
    <View style={styles.card}>
      <View style={styles.topRule} />
      <View style={styles.heading}>
        {hasLogo && <ShopLogo size={LOGO_SIZE} />}
        <View style={styles.names}>
          <Text
            allowFontScaling={false}
            variant="key"
            tone="primary"
            style={styles.shopName}
          >
            {business.name}
          </Text>
          <Text allowFontScaling={false} variant="detail">
            {business.ownerName}
          </Text>
        </View>
      </View>
      <View style={styles.body}>
        <View style={styles.lines}>
          {listCardLines(t, business).map(({ kind, text }) => (
            <Text
              allowFontScaling={false}
              key={kind}
              variant={kind === 'phone' ? 'title' : 'detail'}
              tone={kind === 'taxId' ? 'secondary' : 'plain'}
            >
              {text}
            </Text>
          ))}
        </View>
        <UpiQr size={QR_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.stripRule,
    borderRadius: radii.card,
  },
  topRule: { height: spacing.small, backgroundColor: colors.primary },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.gutter,
    borderBottomWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.strip,
  },
  names: { flex: 1 },
  shopName: { fontWeight: '700' },
  body: {
    minHeight: QR_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.gutter,
  },
  lines: { flexGrow: 1, flexShrink: 1, flexBasis: 156, gap: spacing.tiny },
});
