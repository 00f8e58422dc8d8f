import { memo, type ReactNode, useState } from 'react';
import { Chip } from '../../components/Chip';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { moneyDirection } from '../../domain/ledger/postings';
import {
  type Entry,
  isPartyKind,
  type Reason,
  REASONS_BY_KIND,
} from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import { reasonName } from '../../i18n/bookWords';
import type { UpdateDraft } from './useEntryForm';

interface Props extends Pick<Entry, 'kind' | 'reason' | 'partyType'> {
  /** The reason of the entry being edited. */
  savedReason: Reason | undefined;
  update: UpdateDraft;
}

const MONEY_WORDS = {
  [-1]: 'entry.moneyOut',
  0: 'entry.noMoney',
  1: 'entry.moneyIn',
} as const;

/** Returns are the most common reason, and opening balances the rarest. */
const SORT_ORDER: Partial<Record<Reason, number>> = { return: -1, opening: 1 };

export const ReasonChip = memo(function ReasonChip({
  savedReason,
  update,
  ...entry
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { kind } = entry;
  const currentName = reasonName(t, entry);
  // An account's opening balance and a count's difference are made on their own screens.
  const reasons = isPartyKind(kind)
    ? [...REASONS_BY_KIND[kind]].sort(
        (a, b) => (SORT_ORDER[a] ?? 0) - (SORT_ORDER[b] ?? 0),
      )
    : REASONS_BY_KIND[kind].filter(reason => reason === savedReason);
  // On a plain sale or payment the chip names what it leads to, so that returns can be found.
  const labels =
    isPartyKind(kind) && !entry.reason
      ? {
          name: `${t('entry.reason')} (${currentName})`,
          label: t(`entry.otherReasons.${kind}`),
        }
      : { name: t('entry.reason'), label: currentName };
  return (
    <>
      <Chip
        {...labels}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('entry.reason')}
          choices={[undefined, ...reasons].map(reason => ({
            value: reason,
            label: reasonName(t, { ...entry, reason }),
            detail: t(MONEY_WORDS[moneyDirection({ ...entry, reason })]),
          }))}
          value={entry.reason}
          onChoose={reason => update({ reason })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
});
