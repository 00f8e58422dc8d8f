import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip, Chips } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { PhoneWarning } from '../../components/PhoneWarning';
import { Spinner } from '../../components/Spinner';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/layout';
import { getCurrentBillRun, listDebtors } from '../../database';
import type { PartySummary } from '../../domain/ledger/partyList';
import type { BillRun } from '../../domain/messages/billQueue';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useTranslation } from '../../hooks/useTranslation';
import { AllBillsDialog } from './AllBillsDialog';
import { BillButtons } from './BillButtons';
import { BillCard } from './BillCard';
import { PayByChip } from './PayByChip';
import { QueueFinished } from './QueueFinished';
import { QueueSummary } from './QueueSummary';
import { useBillQueue } from './useBillQueue';

interface QueueProps {
  debtors: readonly PartySummary[];
  run: BillRun;
}

function BillQueue({ debtors, run }: QueueProps): ReactNode {
  const { month, payByDay } = run;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardTap = useDoubleTapGuard();
  const [isPrinting, setIsPrinting] = useState(false);
  const {
    progress,
    currentPartyId,
    billQuery,
    previousParty,
    selectParty,
    finishBill,
  } = useBillQueue(debtors, run);
  const isFinished = currentPartyId === undefined;
  const bill = isFinished ? undefined : billQuery.data;

  const renderBill = (): ReactNode => {
    if (isFinished) return <QueueFinished run={run} progress={progress} />;
    if (billQuery.status === 'failed') return <QueryState query={billQuery} />;
    if (!bill) return <Spinner />;
    return (
      <View style={styles.bill}>
        <BillCard bill={bill} payByDay={payByDay} />
        <Chips>
          <PayByChip run={run} />
          {previousParty && (
            <Chip
              icon="undo"
              label={t('monthlyBills.backTo', { name: previousParty.name })}
              onPress={() => selectParty(previousParty.id)}
            />
          )}
        </Chips>
        <Notice message={!bill.party.phone && t('reminder.noPhone')} />
      </View>
    );
  };
  const renderFooter = (): ReactNode => {
    if (isFinished)
      return (
        <Button
          label={t('common.done')}
          onPress={() => guardTap(navigation.goBack)}
        />
      );
    return (
      bill && (
        <>
          <PhoneWarning phone={bill.party.phone} />
          <BillButtons
            bill={bill}
            payByDay={payByDay}
            isStale={bill.party.id !== currentPartyId || bill.month !== month}
            guardTap={guardTap}
            onFinish={outcome => finishBill(bill, outcome)}
          />
        </>
      )
    );
  };

  return (
    <Screen
      title={t('monthlyBills.title')}
      body="rows"
      actions={
        <>
          <IconButton
            icon="printer-outline"
            label={t('monthlyBills.all.title')}
            onPress={() => setIsPrinting(true)}
          />
          <IconButton
            icon="pencil-outline"
            label={t('wording.title')}
            onPress={() =>
              navigation.navigate('Wording', { language: bill?.language })
            }
          />
        </>
      }
      footer={renderFooter()}
    >
      <QueueSummary
        debtors={debtors}
        run={run}
        progress={progress}
        onSelect={selectParty}
      />
      {renderBill()}
      {isPrinting && (
        <AllBillsDialog
          initialRequest={{ parties: debtors, month, payByDay }}
          onClose={() => setIsPrinting(false)}
        />
      )}
    </Screen>
  );
}

export function MonthlyBillsScreen(): ReactNode {
  const { t } = useTranslation();
  // Two queries, so that finishing a bill does not sort the customers again.
  const debtorsQuery = useBookQuery(tx => listDebtors(tx), []);
  const runQuery = useBookQuery(tx => getCurrentBillRun(tx), []);
  const [debtors, run] = [debtorsQuery.data, runQuery.data];
  if (debtors?.length && run) return <BillQueue debtors={debtors} run={run} />;
  return (
    <Screen title={t('monthlyBills.title')} body="rows">
      {debtors?.length === 0 ? (
        <EmptyState
          icon="receipt-text-check-outline"
          title={t('monthlyBills.empty')}
          help={t('monthlyBills.emptyHelp')}
        />
      ) : (
        <QueryState query={debtors ? runQuery : debtorsQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bill: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
  },
});
