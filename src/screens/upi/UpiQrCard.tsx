import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { UpiQr } from '../../components/papers/UpiQr';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { fontScales } from '../../constants/typography';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';

interface Props {
  ref: Ref<View>;
  payeeName: string;
  upiId: string;
  /** With none, the payer types the amount. */
  amountMinor: number | undefined;
}

const QR_SIZE = 208;

/** What the customer scans, at the counter or as a shared picture. Payment apps may refuse a QR from the gallery, so the id is printed too. */
export function UpiQrCard({
  ref,
  payeeName,
  upiId,
  amountMinor,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  return (
    <View ref={ref} collapsable={false} style={styles.picture}>
      <View style={styles.card}>
        <View style={styles.heading}>
          <Text variant="row" centered>
            {t('upi.payTo', { business: payeeName })}
          </Text>
          <Text variant={amountMinor ? 'amount' : 'headline'} centered>
            {amountMinor ? money(amountMinor) : t('upi.anyAmount')}
          </Text>
        </View>
        <View style={styles.code}>
          <UpiQr size={QR_SIZE} amountMinor={amountMinor} />
        </View>
        <View style={styles.caption}>
          <Text variant="detail" tone="secondary" centered>
            {t('upi.scanOrPay')}
          </Text>
          <Text
            variant="title"
            selectable
            centered
            maxFontSizeMultiplier={fontScales.large}
          >
            {upiId}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Chat apps turn a transparent background black.
  picture: { padding: spacing.gutter, backgroundColor: colors.surface },
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.stripRule,
    borderRadius: radii.card,
  },
  heading: {
    minHeight: 84,
    justifyContent: 'center',
    padding: spacing.small,
    backgroundColor: colors.strip,
  },
  code: {
    alignItems: 'center',
    padding: spacing.gutter,
  },
  caption: { gap: 2, padding: spacing.medium, paddingTop: 0 },
});
