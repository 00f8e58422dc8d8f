import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CustomerLanguagePicker } from '../../components/papers/LanguagePicker';
import { MessageHeading } from '../../components/papers/Message';
import { Paper, PaperRow, PaymentRequest } from '../../components/papers/Paper';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import type { Day } from '../../domain/calendar/days';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBusiness } from '../../hooks/useBook';
import { getMessageTranslator } from '../../i18n/messageLanguages';
import { getBillWords } from '../../i18n/monthlyBillWords';
import type { QueuedBill } from './useBillQueue';

interface Props {
  bill: QueuedBill;
  payByDay?: Day;
}

/** A bill as its customer reads it, in their language. */
export function BillCard({ bill, payByDay }: Props): ReactNode {
  const { party, language } = bill;
  const business = useBusiness();
  const { title, rows, disputeNote, request } = getBillWords(
    getMessageTranslator(language),
    { bill, business, payByDay },
  );
  useAnnouncement(party.name);
  return (
    <Paper subtitles={[title]}>
      <View aria-live="polite" style={styles.customer}>
        <MessageHeading title={party.name}>
          <CustomerLanguagePicker party={party} language={language} />
        </MessageHeading>
      </View>
      {rows.map((row, index) => (
        <PaperRow key={index} {...row} />
      ))}
      <PaymentRequest label={request} amountMinor={party.balanceMinor} />
      {disputeNote ? (
        <Text variant="detail" tone="secondary" style={styles.note}>
          {disputeNote}
        </Text>
      ) : null}
    </Paper>
  );
}

const styles = StyleSheet.create({
  customer: { paddingHorizontal: spacing.medium },
  note: { padding: spacing.medium, paddingTop: 0 },
});
