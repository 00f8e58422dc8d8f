import type { TFunction } from 'i18next';
import { type LedgerTotals, ledgerTotals, listParties } from '../../database';
import type { Period } from '../../domain/calendar/days';
import { sumOf } from '../../domain/money/amounts';
import { type PartySummary, sortParties } from '../../domain/ledger/partyList';
import type { PartyType } from '../../domain/records';
import { type Reading, readTurn, stopIfTooLong } from '../job';
import { columnsOf, figuresOf, PARTY_COLUMNS } from './columns';
import type { Report } from './report';

const PARTIES_PER_STEP = 100;

type PartyTotals = PartySummary & LedgerTotals;

/** A party whose balance moves after its turn is read again, so an entry moved between two parties counts once. */
async function readParties(
  reading: Reading,
  type: PartyType,
  period: Period,
): Promise<PartyTotals[]> {
  const read = new Map<string, PartyTotals>();
  for (;;) {
    const { parties, left } = await readTurn(reading, async tx => {
      const all = (await listParties(tx)).filter(party => party.type === type);
      stopIfTooLong(reading, all.length);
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

export function partySummary(type: PartyType, period: Period): Report {
  const figures = (t: TFunction, parties: PartyTotals[]) =>
    figuresOf(t, amountsOf(type, parties));
  return {
    figures: async reading =>
      figures(reading.t, await readParties(reading, type, period)),

    async contents(reading) {
      const { t } = reading;
      const { credit, payment, owed } = PARTY_COLUMNS[type];
      const parties = await readParties(reading, type, period);
      const rows = parties
        .filter(party => party.entries > 0 || party.openingMinor !== 0)
        .map(party => ({
          name: party.name,
          phone: party.phone,
          ...amountsOf(type, [party]),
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
          ],
          rows,
        ),
        figures: figures(t, parties),
        hasEntries: parties.some(({ entries }) => entries > 0),
        rows,
        closing: { name: t('reports.total'), ...amountsOf(type, parties) },
      };
    },
  };
}
