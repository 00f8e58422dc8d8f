import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Paper, PaperRow, PaymentRequest } from '../../components/papers/Paper';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { owesUs } from '../../domain/messages/reminders';
import { useBusiness, useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { dayName } from '../../i18n/dayWords';
import { listContactLines, listPaymentLines } from '../../i18n/paperWords';
import { useToday } from '../../store/today';
import type { Receipt } from './readReceipt';
import { formatReceiptHeading, listReceiptDetails } from './receiptWords';

export function ReceiptCard(receipt: Receipt): ReactNode {
  const { t } = useTranslation();
  const business = useBusiness();
  const catalog = useCatalog();
  const today = useToday();
  const { money } = useMoney();
  const { entry, party } = receipt;
  const hasPaymentRequest =
    party !== undefined &&
    owesUs(party) &&
    listPaymentLines(business).length > 0;

  return (
    <Paper subtitles={listContactLines(t, business)}>
      <View style={styles.amount}>
        <Text variant="label" tone="secondary" centered>
          {formatReceiptHeading(t, receipt, catalog)}
        </Text>
        <Text variant="headline" centered maxFontSizeMultiplier={1}>
          {money(entry.amountMinor)}
        </Text>
        {party && (
          <Text variant="row" centered>
            {party.name}
          </Text>
        )}
      </View>
      {listReceiptDetails(t, receipt, catalog, { hasPaymentRequest }).map(
        detail => (
          <PaperRow key={detail.label} {...detail} />
        ),
      )}
      {hasPaymentRequest && (
        <PaymentRequest
          label={t('papers.payAsOn', { day: dayName(t, today) })}
          amountMinor={party.balanceMinor}
        />
      )}
      <Text variant="detail" tone="secondary" centered style={styles.footer}>
        {party ? t('receipt.thanks') : t('common.appName')}
      </Text>
    </Paper>
  );
}

const styles = StyleSheet.create({
  amount: { gap: 2, padding: spacing.medium, backgroundColor: colors.strip },
  footer: { padding: spacing.small, backgroundColor: colors.band },
});
