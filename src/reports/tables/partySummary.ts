import type { TFunction } from 'i18next';
import { type LedgerTotals, ledgerTotals, listParties } from '../../database';
import type { Period } from '../../domain/calendar/days';
import { sumOf } from '../../domain/money/amounts';
import { type PartySummary, sortParties } from '../../domain/ledger/partyList';
import type { PartyType } from '../../domain/records';
import { type Reading, readTurn, stopIfTooLong } from '../job';
import type { Contents } from '../table';
import { type ColumnKey, columnsOf, figuresOf, PARTY_COLUMNS } from './columns';
import type { Report } from './report';

const PARTIES_PER_STEP = 100;

export type PartyTotals = PartySummary & LedgerTotals;

/** A party whose balance moves after its turn is read again, so an entry moved between two parties counts once. */
export async function readParties(
  reading: Reading,
  type: PartyType,
  period: Period,
): Promise<PartyTotals[]> {
  const read = new Map<string, PartyTotals>();
  for (;;) {
    const { parties, left } = await readTurn(reading, async tx => {
      const all = (await listParties(tx)).filter(party => party.type === type);
      const unread = all.filter(
        ({ id, balanceMinor }) => read.get(id)?.balanceMinor !== balanceMinor,
      );
      await Promise.all(
        unread.splice(0, PARTIES_PER_STEP).map(async party => {
          const totals = await ledgerTotals(tx, party.id, period);
          read.set(party.id, { ...party, ...totals });
        }),
      );
      return { parties: all, left: unread.length };
    });
    if (left === 0)
      return sortParties(parties, 'name').flatMap(
        ({ id }) => read.get(id) ?? [],
      );
    reading.onProgress?.(1 - left / parties.length);
  }
}

/** Debts and advances have a column each, so that an advance never hides a debt. */
function amountsOf(type: PartyType, parties: PartyTotals[]) {
  const { credit, payment, owed } = PARTY_COLUMNS[type];
  return {
    opening: sumOf(parties, party => party.openingMinor),
    openingAdded: sumOf(parties, party => party.openingAddedMinor),
    [credit]: sumOf(parties, party => party.creditMinor),
    [payment]: sumOf(parties, party => party.paidMinor),
    adjusted: sumOf(parties, party => party.adjustedMinor),
    advance: sumOf(parties, party => Math.max(0, -party.closingMinor)),
    [owed]: sumOf(parties, party => Math.max(0, party.closingMinor)),
  };
}

/** Returns a row for each of `parties`. Each row also has a signed `closing`, for `extraKeys` to name. */
export function createPartyContents(
  t: TFunction,
  type: PartyType,
  parties: PartyTotals[],
  extraKeys: readonly ColumnKey[] = [],
): Contents<ColumnKey> {
  const { credit, payment, owed } = PARTY_COLUMNS[type];
  const getAmountCells = (group: PartyTotals[]) => ({
    ...amountsOf(type, group),
    closing: sumOf(group, party => party.closingMinor),
  });
  const rows = parties.map(party => ({
    name: party.name,
    phone: party.phone,
    ...getAmountCells([party]),
  }));
  return {
    columns: columnsOf(
      t,
      [
        'name',
        'phone',
        'opening',
        'openingAdded',
        credit,
        payment,
        'adjusted',
        'advance',
        owed,
        ...extraKeys,
      ],
      rows,
    ),
    figures: figuresOf(t, amountsOf(type, parties)),
    hasEntries: parties.some(({ entries }) => entries > 0),
    rows,
    closing: { name: t('reports.total'), ...getAmountCells(parties) },
  };
}

export function partySummary(type: PartyType, period: Period): Report {
  return {
    figures: async reading =>
      figuresOf(
        reading.t,
        amountsOf(type, await readParties(reading, type, period)),
      ),

    async contents(reading) {
      const listed = (await readParties(reading, type, period)).filter(
        party => party.entries > 0 || party.openingMinor !== 0,
      );
      stopIfTooLong(reading, listed.length);
      return createPartyContents(reading.t, type, listed);
    },
  };
}
