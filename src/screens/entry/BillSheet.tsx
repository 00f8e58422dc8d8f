import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { payableBillsPage } from '../../database';
import {
  type BillChoice,
  getChoicesTotalMinor,
  parseBillChoices,
} from '../../domain/ledger/billChoices';
import { amountText } from '../../domain/money/typedAmount';
import type { Allocation } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useBookPages } from '../../hooks/useBookQuery';
import { useAmountFormat, useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { BillChoiceRow } from './BillChoiceRow';

interface Props {
  partyId: string;
  paymentId: string;
  allocations: readonly Allocation[];
  /** Receives the bills in the order in which they were ticked, or undefined for none. */
  onSubmit(allocations: Allocation[] | undefined): void;
  onClose(): void;
}

function BillChoices({
  partyId,
  paymentId,
  allocations,
  onSubmit,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const format = useAmountFormat();
  const action = useAction();
  const pages = useBookPages(
    (tx, request) => payableBillsPage(tx, partyId, paymentId, request),
    [partyId, paymentId],
  );
  const [choices, setChoices] = useState((): BillChoice[] =>
    allocations.map(({ billId, amountMinor }) => ({
      billId,
      amount: amountText(amountMinor, format),
    })),
  );

  const setAmount = (billId: string, amount: string | undefined): void => {
    action.clear();
    setChoices(before => {
      if (amount === undefined)
        return before.filter(choice => choice.billId !== billId);
      return before.some(choice => choice.billId === billId)
        ? before.map(choice =>
            choice.billId === billId ? { billId, amount } : choice,
          )
        : [...before, { billId, amount }];
    });
  };
  const submit = async (): Promise<void> => {
    onSubmit(parseBillChoices(choices, format));
    onClose();
  };

  return (
    <>
      <PagedList
        pages={pages}
        keyOf={({ entry }) => entry.id}
        header={
          <Text variant="detail" tone="secondary" style={styles.help}>
            {t('entry.bills.help')}
          </Text>
        }
        empty={<EmptyState icon="check-all" title={t('entry.bills.empty')} />}
        renderLine={line => (
          <BillChoiceRow
            line={line}
            amount={
              choices.find(({ billId }) => billId === line.entry.id)?.amount
            }
            error={action.errorAt(line.entry.id)}
            onChange={amount => setAmount(line.entry.id, amount)}
          />
        )}
      />
      <View style={styles.footer}>
        <Notice kind="error" message={action.error} />
        <Button
          label={
            choices.length === 0
              ? t('entry.bills.useOldest')
              : t('entry.bills.useChosen', {
                  count: choices.length,
                  amount: money(getChoicesTotalMinor(choices, format)),
                })
          }
          onPress={() => action.run(submit)}
        />
      </View>
    </>
  );
}

export function BillSheet(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet tall title={t('entry.bills.title')} onClose={props.onClose}>
      <BillChoices {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  help: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
});
