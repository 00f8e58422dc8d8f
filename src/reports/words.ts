import type { TFunction } from 'i18next';
import type { AccountScope, Catalog } from '../database';
import type { Day } from '../domain/calendar/days';
import type { Entry } from '../domain/records';
import { nameOf, reasonName } from '../i18n/bookWords';
import { scopeName } from '../i18n/cashWords';
import { dayName } from '../i18n/dayWords';

/** Translating is slow beside the rest of a row, and rows repeat their words. */
function remembered<Item>(
  keyOf: (item: Item) => string,
  wordsOf: (item: Item) => string,
): (item: Item) => string {
  const known: Record<string, string> = {};
  return item => (known[keyOf(item)] ??= wordsOf(item));
}

type EntryType = Pick<Entry, 'kind' | 'reason' | 'partyType'>;

export function entryWords(
  t: TFunction,
  formatReason: (t: TFunction, entry: EntryType) => string = reasonName,
): (entry: EntryType) => string {
  return remembered(
    ({ kind, reason, partyType }) => `${kind} ${reason} ${partyType}`,
    entry => formatReason(t, entry),
  );
}

export function dayWords(t: TFunction): (day: Day) => string {
  return remembered(String, day => dayName(t, day));
}

export interface CatalogNames {
  category(id: string | undefined): string | undefined;
  /** An entry's account or, for a transfer, both. */
  accountsOf(entry: Entry): string;
  scope(scope: AccountScope): string;
}

export function catalogNames(t: TFunction, catalog: Catalog): CatalogNames {
  const namesOf = (list: keyof Catalog) =>
    new Map<string | undefined, string>(
      catalog[list].map(item => [item.id, nameOf(t, item)]),
    );
  const [accounts, categories] = [namesOf('accounts'), namesOf('categories')];
  return {
    category: id => categories.get(id),
    accountsOf: ({ accountId, toAccountId }) =>
      [accountId, toAccountId]
        .flatMap(id => accounts.get(id) ?? [])
        .join(' → '),
    scope: scope => scopeName(t, catalog.accounts, scope),
  };
}
