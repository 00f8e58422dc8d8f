import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { useBusiness } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { listPaymentLines } from '../../i18n/paperWords';
import type { Detail } from '../DetailRow';
import { Text } from '../Text';
import { ShopLogo } from './ShopLogo';
import { UpiQr } from './UpiQr';

interface PaperProps {
  /** Lines under the shop's name. */
  subtitles: readonly string[];
  children: ReactNode;
}

interface PaymentProps {
  label: string;
  amountMinor: number;
}

const LOGO_SIZE = 40;
const QR_SIZE = 92;

/** A bill or a receipt, under the shop's logo and name. */
export function Paper({ subtitles, children }: PaperProps): ReactNode {
  const { name } = useBusiness();
  return (
    <View style={styles.paper}>
      <View style={styles.heading}>
        <ShopLogo size={LOGO_SIZE} />
        <View style={styles.shop}>
          <Text variant="title" tone="inverse">
            {name}
          </Text>
          {subtitles.length > 0 && (
            <Text variant="detail" tone="inverse">
              {subtitles.join('\n')}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

export function PaperRow({ label, value }: Detail): ReactNode {
  return (
    <View accessible testID="detail" style={styles.row}>
      <Text tone="secondary">{label}</Text>
      <Text variant="row" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

/** The amount to pay, with the ways to pay it. Payment apps may refuse a QR from the gallery, so the UPI id is printed too. */
export function PaymentRequest({
  label,
  amountMinor,
}: PaymentProps): ReactNode {
  const business = useBusiness();
  const { money } = useMoney();
  return (
    <View style={styles.payment}>
      <View accessible testID="paymentRequest" style={styles.request}>
        <Text variant="detail" tone="secondary" style={styles.caption}>
          {label}
        </Text>
        <Text variant="headline" maxFontSizeMultiplier={1}>
          {money(amountMinor)}
        </Text>
        {listPaymentLines(business).map((line, index) => (
          <Text
            key={index}
            variant="detail"
            tone="secondary"
            style={styles.caption}
          >
            {line}
          </Text>
        ))}
      </View>
      <UpiQr size={QR_SIZE} amountMinor={amountMinor} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.stripRule,
    borderRadius: radii.card,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    backgroundColor: colors.primary,
  },
  shop: { flex: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
    paddingHorizontal: spacing.medium,
    paddingVertical: 7,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  value: { marginLeft: 'auto' },
  payment: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.medium,
    padding: spacing.medium,
  },
  request: { flexShrink: 1 },
  // A long line wraps, so that the QR stays beside it on a phone 360 wide.
  caption: { maxWidth: 196 * PixelRatio.getFontScale() },
});
