import { memo, type ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { findBillByNumber } from '../../database';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { dayName } from '../../i18n/dayWords';
import { OptionalField } from './OptionalField';
import type { UpdateDraft } from './useEntryForm';

interface ChipProps {
  field: 'billNumber' | 'reference';
  update: UpdateDraft;
}

interface FieldProps extends ChipProps {
  value: string;
  error: string | undefined;
  autoFocus: boolean;
}

interface WarningProps {
  supplierId: string;
  billNumber: string;
  entryId: string;
}

/** Adds the field for a bill's number or a payment's reference. */
export const NumberChip = memo(function NumberChip({
  field,
  update,
}: ChipProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      icon="pound"
      label={t(`entry.${field}.label`)}
      onPress={() => update({ [field]: '' })}
    />
  );
});

export const NumberField = memo(function NumberField({
  field,
  update,
  ...input
}: FieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionalField
      {...input}
      label={t(`entry.${field}.label`)}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={text => update({ [field]: text })}
      removeLabel={t(`entry.${field}.remove`)}
      onRemove={() => update({ [field]: undefined })}
    />
  );
});

/** Warns if the supplier already has a bill with this number. Saving stays possible. */
export const RepeatedBillWarning = memo(function RepeatedBillWarning({
  supplierId,
  billNumber,
  entryId,
}: WarningProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { data: bill } = useBookQuery(
    tx => findBillByNumber(tx, supplierId, billNumber, entryId),
    [supplierId, billNumber, entryId],
  );
  return (
    <Notice
      inset
      kind="warning"
      message={
        bill &&
        t('entry.billNumber.repeated', {
          number: bill.billNumber,
          amount: money(bill.amountMinor),
          day: dayName(t, bill.date),
        })
      }
    />
  );
});
