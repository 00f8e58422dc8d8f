import { memo, type ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { type Entry, REASONS_BY_KIND } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import type { UpdateDraft } from './useEntryForm';

interface Props extends Pick<Entry, 'kind' | 'reason'> {
  update: UpdateDraft;
}

/** Marks Cash in or Cash out as the owner's own money, which is neither a sale nor a cost. */
export const OwnMoneyChip = memo(function OwnMoneyChip({
  kind,
  reason,
  update,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isChecked = reason === 'owner';
  const canCheck = !reason && REASONS_BY_KIND[kind].includes('owner');
  if (!isChecked && !canCheck) return null;
  return (
    <Chip
      label={t('entry.ownMoney')}
      checked={isChecked}
      onPress={() =>
        update({
          reason: isChecked ? undefined : 'owner',
          categoryId: undefined,
        })
      }
    />
  );
});
