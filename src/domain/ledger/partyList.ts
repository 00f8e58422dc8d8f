import { cacheByList, type Replacements } from '../../utils/cacheByList';
import { countLeading } from '../../utils/countLeading';
import { overdueMinor, type Standing } from './bills';
import type { Day } from '../calendar/days';
import type { Party } from '../records';
import {
  getNameKeys,
  getNameSortKey,
  getPhoneKeys,
  isSamePhone,
} from '../search/partyKeys';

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

const NEVER = Number.MAX_SAFE_INTEGER;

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

const compareText = (a: string, b: string): number =>
  a < b ? -1 : Number(a > b);

type Comparator = (a: PartySummary, b: PartySummary) => number;

/** Ties are ordered by id, so that every phone shows the same order. */
const compareIds: Comparator = (a, b) => compareText(a.id, b.id);

const COMPARATORS: Record<PartySort, Comparator> = {
  recent: (a, b) => b.activeAt - a.activeAt || compareIds(a, b),
  amount: (a, b) => b.balanceMinor - a.balanceMinor || compareIds(a, b),
  name: (a, b) =>
    compareText(getNameSortKey(a), getNameSortKey(b)) || compareIds(a, b),
  due: (a, b) =>
    (a.dues.days[0] ?? NEVER) - (b.dues.days[0] ?? NEVER) ||
    COMPARATORS.amount(a, b),
};

export function sortParties(
  parties: readonly PartySummary[],
  sort: PartySort,
): PartySummary[] {
  return [...parties].sort(COMPARATORS[sort]);
}

type Sorter = (parties: readonly PartySummary[]) => readonly PartySummary[];

function createCachedSorter(sort: PartySort): Sorter {
  const compare = COMPARATORS[sort];
  return cacheByList(
    parties => sortParties(parties, sort),
    (previous, { removed, added }) => {
      const sorted = [...previous];
      const findIndex = (party: PartySummary): number =>
        countLeading(sorted, other => compare(other, party) < 0);
      for (const party of removed) sorted.splice(findIndex(party), 1);
      for (const party of added) sorted.splice(findIndex(party), 0, party);
      return sorted;
    },
  );
}

const cachedSorters: Partial<Record<PartySort, Sorter>> = {};

/** As `sortParties`, for Home's whole list: a keystroke reuses the result, and a save moves only the parties that changed. */
export function getSortedParties(
  parties: readonly PartySummary[],
  sort: PartySort,
): readonly PartySummary[] {
  return (cachedSorters[sort] ??= createCachedSorter(sort))(parties);
}

/** Another party with the same name, and another with the same phone, however either was typed. */
export function lookAlikes<Other extends Pick<Party, 'id' | 'name' | 'phone'>>(
  others: readonly Other[],
  party: Pick<Party, 'id' | 'name' | 'phone'>,
): { sameName?: Other; samePhone?: Other } {
  const { name } = getNameKeys(party);
  const phones = getPhoneKeys(party);
  const candidates = others.filter(other => other.id !== party.id);
  return {
    sameName: name
      ? candidates.find(other => getNameKeys(other).name === name)
      : undefined,
    samePhone: candidates.find(other =>
      phones.some(phone =>
        getPhoneKeys(other).some(each => isSamePhone(each, phone)),
      ),
    ),
  };
}

function computeNamesakeIds(
  parties: readonly PartySummary[],
): ReadonlySet<string> {
  const firstIdByName = new Map<string, string>();
  const namesakeIds = new Set<string>();
  for (const { id, type, name } of parties) {
    const key = `${type} ${name.toLowerCase()}`;
    const firstId = firstIdByName.get(key);
    if (firstId) namesakeIds.add(firstId).add(id);
    else firstIdByName.set(key, id);
  }
  return namesakeIds;
}

function keepsNames({ removed, added }: Replacements<PartySummary>): boolean {
  return removed.every(({ id, type, name }, index) => {
    const party = added[index];
    return party?.id === id && party.type === type && party.name === name;
  });
}

/** Returns the ids of the parties whose name, ignoring case, another party of the same type has too. */
export const findNamesakeIds = cacheByList(
  computeNamesakeIds,
  (previous, replacements) => (keepsNames(replacements) ? previous : undefined),
);
