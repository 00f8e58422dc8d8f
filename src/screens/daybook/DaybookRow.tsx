import { memo, type ReactNode } from 'react';
import { Avatar, IconDisc } from '../../components/Avatar';
import { EntryRow } from '../../components/EntryRow';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../components/Text';
import type { DaybookLine } from '../../database';
import { movesOf } from '../../domain/cash/cashflow';
import { moneyDirection } from '../../domain/ledger/postings';
import type { Entry, EntryKind } from '../../domain/records';
import {
  ENTRY_FILTERS,
  type EntryFilterName,
} from '../../domain/search/entryFilters';
import { useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { formatAllocatedBills, formatEntryNumber } from '../../i18n/billWords';
import { entryName, kindName, nameIn } from '../../i18n/bookWords';

interface Props {
  line: DaybookLine;
  /** The entry's date in words, for a list that has no day bands. */
  dateLabel?: string;
  /** The list's filter. An entry that lowers its total shows by how much, so that the rows add up. */
  filter?: EntryFilterName;
  /** For a list of one party's entries, whose screen names the party. */
  hidesParty?: boolean;
}

const KIND_ICONS: Record<EntryKind, IconName> = {
  credit: 'receipt-text-outline',
  payment: 'cash-check',
  cash_in: 'cash-plus',
  cash_out: 'cash-minus',
  expense: 'tag-outline',
  transfer: 'swap-horizontal',
};

/** Only a figure that is money in or out has a colour. */
function getFigureTone(entry: Entry): Tone {
  const direction = moneyDirection(entry);
  if (
    direction === 0 ||
    entry.paidNowMinor ||
    entry.kind === 'transfer' ||
    entry.reason === 'opening'
  )
    return 'plain';
  return direction > 0 ? 'in' : 'out';
}

/** An entry of any kind. `createRowLabels` lists the words that it shows, so that a search finds them. */
export const DaybookRow = memo(function DaybookRow({
  line,
  dateLabel,
  filter,
  hidesParty,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const catalog = useCatalog();
  const { entry, allocatedBills = [] } = line;
  const party = hidesParty ? undefined : line.party;
  const kind = kindName(t, entry);
  const purpose =
    (!entry.reason && formatEntryNumber(t, entry)) ||
    entryName(t, entry, catalog);
  const hasOneAccount = movesOf(entry).length === 1;
  const note = entry.note || entry.amountExpression;
  const title = party?.name ?? (note || purpose);
  const countedMinor = (filter && ENTRY_FILTERS[filter](entry)) ?? 0;
  const isDeduction = countedMinor < 0;
  return (
    <EntryRow
      line={line}
      leading={
        party ? (
          <Avatar name={party.name} />
        ) : (
          <IconDisc icon={KIND_ICONS[entry.kind]} />
        )
      }
      title={title}
      details={[
        dateLabel,
        party && note,
        purpose !== title && purpose !== kind && purpose,
        entry.reason && formatEntryNumber(t, entry),
        formatAllocatedBills(t, allocatedBills),
        entry.paidNowMinor !== undefined &&
          `${t('entry.paidNow')} ${money(entry.paidNowMinor)}`,
        hasOneAccount && nameIn(t, catalog.accounts, entry.accountId),
        entry.discountMinor !== undefined &&
          `${t('common.reasons.customer.discount')} ${money(entry.discountMinor)}`,
        entry.edited && t('entry.edited'),
      ]}
      figure={money(isDeduction ? countedMinor : entry.amountMinor)}
      figureTone={isDeduction ? 'plain' : getFigureTone(entry)}
      caption={
        isDeduction || kind === title || entry.reason === 'opening'
          ? undefined
          : kind
      }
    />
  );
});
