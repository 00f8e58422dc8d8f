import { overdueMinor, type Standing } from './bills';
import type { Day } from '../calendar/days';
import type { Party } from '../records';
import { searchKey } from '../../utils/text';

export interface PartySummary
  extends
    Standing,
    Pick<
      Party,
      'id' | 'type' | 'name' | 'phone' | 'archived' | 'creditLimitMinor'
    > {
  lastEntryDate?: Day;
  /** When it was added, or when its latest entry was. */
  activeAt: number;
}

export const PARTY_SORTS = ['recent', 'amount', 'name', 'due'] as const;
export const PARTY_FILTERS = ['all', 'overdue', 'settled', 'archived'] as const;
export type PartySort = (typeof PARTY_SORTS)[number];
export type PartyFilter = (typeof PARTY_FILTERS)[number];

interface Keys {
  name: string;
  phone: string;
}

const NEVER = Number.MAX_SAFE_INTEGER;
const keysByParty = new WeakMap<object, Keys>();

/** A number's digits without the zeros that dial out. */
const phoneKey = (text: string): string =>
  searchKey(text)
    .replace(/\D/g, '')
    .replace(/^0+(?=[1-9])/, '');

function keysOf(party: Pick<Party, 'name' | 'phone'>): Keys {
  let keys = keysByParty.get(party);
  if (!keys)
    keysByParty.set(
      party,
      (keys = {
        name: searchKey(party.name),
        phone: phoneKey(party.phone ?? ''),
      }),
    );
  return keys;
}

/** The same number, with or without its country code. */
function isSamePhone(a: string, b: string): boolean {
  return Math.min(a.length, b.length) >= 7
    ? a.endsWith(b) || b.endsWith(a)
    : a !== '' && a === b;
}

/** Those with the text anywhere in their name or phone. The words of a name may come in any order. */
export function searchParties(
  parties: readonly PartySummary[],
  text: string,
): readonly PartySummary[] {
  const words = text.split(/\s+/).map(searchKey).filter(Boolean);
  if (words.length === 0) return parties;
  const digits = /^\+?\d+$/.test(words.join('')) ? phoneKey(text) : undefined;
  return parties.filter(party => {
    const { name, phone } = keysOf(party);
    return (
      words.every(word => name.includes(word)) ||
      (digits && (phone.includes(digits) || isSamePhone(phone, digits)))
    );
  });
}

export function filterParties(
  parties: readonly PartySummary[],
  filter: PartyFilter,
  today: Day,
): PartySummary[] {
  const passes: Record<PartyFilter, (party: PartySummary) => boolean> = {
    all: party => !party.archived,
    overdue: party => overdueMinor(party, today) > 0,
    settled: party => party.balanceMinor === 0 && !party.archived,
    archived: party => party.archived,
  };
  return parties.filter(passes[filter]);
}

const inOrder = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

const ORDERS: Record<PartySort, (a: PartySummary, b: PartySummary) => number> =
  {
    recent: (a, b) => b.activeAt - a.activeAt,
    amount: (a, b) => b.balanceMinor - a.balanceMinor,
    name: (a, b) => inOrder(keysOf(a).name, keysOf(b).name),
    due: (a, b) =>
      (a.dues.days[0] ?? NEVER) - (b.dues.days[0] ?? NEVER) ||
      b.balanceMinor - a.balanceMinor,
  };

export function sortParties(
  parties: readonly PartySummary[],
  sort: PartySort,
): PartySummary[] {
  return [...parties].sort(ORDERS[sort]);
}

/** Another party with the same name, and another with the same phone, however either was typed. */
export function lookAlikes<Other extends Pick<Party, 'id' | 'name' | 'phone'>>(
  others: readonly Other[],
  party: Pick<Party, 'id' | 'name' | 'phone'>,
): { sameName?: Other; samePhone?: Other } {
  const { name, phone } = keysOf(party);
  return {
    sameName: name
      ? others.find(
          other => other.id !== party.id && keysOf(other).name === name,
        )
      : undefined,
    samePhone: phone
      ? others.find(
          other =>
            other.id !== party.id && isSamePhone(keysOf(other).phone, phone),
        )
      : undefined,
  };
}

export interface ListChoice {
  type: Party['type'];
  search: string;
  filter: PartyFilter;
  sort: PartySort;
}

/** Home's list. A search with no filter looks among the archived too, so that nobody is added twice. */
export function chosenParties(
  parties: readonly PartySummary[],
  { type, search, filter, sort }: ListChoice,
  today: Day,
): PartySummary[] {
  const found = searchParties(
    parties.filter(party => party.type === type),
    search,
  );
  return sortParties(
    search.trim() && filter === 'all'
      ? found
      : filterParties(found, filter, today),
    sort,
  );
}
