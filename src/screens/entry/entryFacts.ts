import type { TFunction } from 'i18next';
import type { Detail } from '../../components/DetailRow';
import type { Catalog } from '../../database';
import { moneyDirection } from '../../domain/ledger/postings';
import type { Entry } from '../../domain/records';
import { nameIn, reasonName } from '../../i18n/bookWords';
import { dayName } from '../../i18n/dayWords';

/** An entry's fields in words, apart from its amount and party. Empty ones are left out. */
export function entryFacts(
  t: TFunction,
  entry: Entry,
  { accounts, categories }: Catalog,
): Detail[] {
  const facts = [
    [t('entry.reason'), entry.reason && reasonName(t, entry)],
    [t('entry.date'), dayName(t, entry.date)],
    [t('entry.dueDate'), entry.dueDate && dayName(t, entry.dueDate)],
    [
      t(entry.toAccountId ? 'entry.fromAccount' : 'entry.accountId'),
      moneyDirection(entry) !== 0 && nameIn(t, accounts, entry.accountId),
    ],
    [t('entry.toAccountId'), nameIn(t, accounts, entry.toAccountId)],
    [t('entry.categoryId'), nameIn(t, categories, entry.categoryId)],
    [t('entry.note'), entry.note],
  ] as const;
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}
