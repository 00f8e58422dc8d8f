import type { TFunction } from 'i18next';
import type { Detail } from '../../components/DetailRow';
import type { Catalog } from '../../database';
import { moneyDirection } from '../../domain/ledger/postings';
import type { Entry } from '../../domain/records';
import { nameIn, reasonName } from '../../i18n/bookWords';
import { dayName } from '../../i18n/dayWords';

type Fact = readonly [label: string, value: string | false | 0 | undefined];

export function omitEmptyFacts(facts: readonly Fact[]): Detail[] {
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

/** The accounts that an entry's amount moved through, and its category. */
export function getAccountFacts(
  t: TFunction,
  entry: Entry,
  { accounts, categories }: Catalog,
): Fact[] {
  return [
    [
      t(entry.toAccountId ? 'entry.fromAccount' : 'entry.accountId'),
      moneyDirection(entry) !== 0 && nameIn(t, accounts, entry.accountId),
    ],
    [t('entry.toAccountId'), nameIn(t, accounts, entry.toAccountId)],
    [t('entry.categoryId'), nameIn(t, categories, entry.categoryId)],
  ];
}

/** An entry's fields in words, apart from its amount and party. Empty ones are left out. */
export function entryFacts(
  t: TFunction,
  entry: Entry,
  catalog: Catalog,
): Detail[] {
  return omitEmptyFacts([
    [t('entry.reason'), entry.reason && reasonName(t, entry)],
    [t('entry.date'), dayName(t, entry.date)],
    [t('entry.dueDate'), entry.dueDate && dayName(t, entry.dueDate)],
    ...getAccountFacts(t, entry, catalog),
    [t('entry.note'), entry.note],
  ]);
}
