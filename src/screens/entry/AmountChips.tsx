import { memo, type ReactNode } from 'react';
import { Chip, Chips } from '../../components/Chip';
import { getAmountInput } from '../../domain/ledger/entryDraft';
import { amountText } from '../../domain/money/typedAmount';
import type { Entry } from '../../domain/records';
import { useAmountFormat, useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import type { UpdateDraft } from './useEntryForm';

interface PaymentProps {
  balanceMinor: number;
  overdueMinor: number;
  discountOfferMinor: number;
  isDiscounted: boolean;
  update: UpdateDraft;
}

interface SaleProps {
  canAddPaidNow: boolean;
  lastEntry: Entry | undefined;
  typedNote: string;
  update: UpdateDraft;
}

/** A payment's shortcuts: the whole balance, its overdue part, or a small remainder as a discount. */
export const PaymentChips = memo(function PaymentChips({
  balanceMinor,
  overdueMinor,
  discountOfferMinor,
  isDiscounted,
  update,
}: PaymentProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const format = useAmountFormat();
  if (balanceMinor <= 0 && discountOfferMinor === 0) return null;
  const renderAmountChip = (
    key: 'fullBalance' | 'overdue',
    amountMinor: number,
  ): ReactNode => (
    <Chip
      look="outline"
      label={t(`entry.${key}`, { amount: money(amountMinor) })}
      onPress={() => update({ amount: amountText(amountMinor, format) })}
    />
  );
  const isPartlyOverdue = overdueMinor > 0 && overdueMinor < balanceMinor;
  return (
    <Chips>
      {discountOfferMinor > 0 && (
        <Chip
          look="outline"
          checked={isDiscounted}
          label={t('entry.settle', { amount: money(discountOfferMinor) })}
          onPress={() => update({ settles: isDiscounted ? undefined : true })}
        />
      )}
      {balanceMinor > 0 && renderAmountChip('fullBalance', balanceMinor)}
      {isPartlyOverdue &&
        discountOfferMinor === 0 &&
        renderAmountChip('overdue', overdueMinor)}
    </Chips>
  );
});

/** The shortcuts of a sale or a cash entry. */
export const SaleChips = memo(function SaleChips({
  canAddPaidNow,
  lastEntry,
  typedNote,
  update,
}: SaleProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const format = useAmountFormat();
  if (!canAddPaidNow && !lastEntry) return null;
  return (
    <Chips>
      {canAddPaidNow && (
        <Chip
          look="outline"
          icon="plus"
          label={t('entry.paidNow')}
          onPress={() => update({ paidNow: '' })}
        />
      )}
      {lastEntry && (
        <Chip
          look="outline"
          icon="history"
          label={t('entry.sameAsLast', {
            amount: money(lastEntry.amountMinor),
          })}
          onPress={() =>
            update({
              amount: getAmountInput(lastEntry, format),
              note: typedNote || lastEntry.note,
              categoryId: lastEntry.categoryId,
            })
          }
        />
      )}
    </Chips>
  );
});
