import { memo, type ReactNode, useState } from 'react';
import { Chip } from '../../components/Chip';
import { listAllocatedBills } from '../../database';
import type { Entry } from '../../domain/records';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { formatAllocatedBills } from '../../i18n/billWords';
import { useToday } from '../../store/today';
import { BillSheet } from './BillSheet';
import type { UpdateDraft } from './useEntryForm';

interface Props extends Pick<Entry, 'allocations'> {
  partyId: string;
  paymentId: string;
  update: UpdateDraft;
}

const MAX_NAMED_BILLS = 2;

/** Names the bills that a payment is for, and opens the sheet that chooses them. */
export const BillsChip = memo(function BillsChip({
  partyId,
  paymentId,
  allocations,
  update,
}: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const { data: bills } = useBookQuery(
    tx => listAllocatedBills(tx, { partyId, allocations }),
    [partyId, allocations],
    allocations ? undefined : [],
  );
  if (allocations && !bills) return null;

  const names = formatAllocatedBills(t, bills ?? [], {
    today,
    maxNamed: MAX_NAMED_BILLS,
  });
  return (
    <>
      <Chip
        icon="receipt-text-outline"
        name={t('entry.bills.name')}
        label={
          names
            ? names.charAt(0).toUpperCase() + names.slice(1)
            : t('entry.bills.oldest')
        }
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BillSheet
          partyId={partyId}
          paymentId={paymentId}
          allocations={(allocations ?? []).filter(({ billId }) =>
            bills?.some(({ id }) => id === billId),
          )}
          onSubmit={chosen => update({ allocations: chosen })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});
