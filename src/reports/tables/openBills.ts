import {
  type ClosingBill,
  getClosingBillsPage,
  getExisting,
} from '../../database';
import type { Day, Period } from '../../domain/calendar/days';
import { AGEING_BANDS, getBillAge } from '../../domain/ledger/ageing';
import { sumOf } from '../../domain/money/amounts';
import type { PartyType } from '../../domain/records';
import { chunks } from '../../utils/chunks';
import { groupBy } from '../../utils/groupBy';
import {
  partOf,
  type Reading,
  readTurn,
  retryUntilConsistent,
  ROWS_PER_STEP,
  stopIfTooLong,
  yieldToInput,
} from '../job';
import type { Contents, Figure, Row } from '../table';
import { entryWords } from '../words';
import { type ColumnKey, columnsOf, figuresOf, PARTY_COLUMNS } from './columns';
import { type PartyTotals, readParties } from './partySummary';
import type { Report } from './report';

interface NamedBill extends ClosingBill {
  partyName: string;
}

const PARTIES_PER_STEP = 20;

const sumLeftMinor = (bills: readonly ClosingBill[]): number =>
  sumOf(bills, bill => bill.leftMinor);

/** Returns the bills of `parties` that were open at the end of `period`, or undefined if a closing balance has changed since `parties` was read. */
export async function readClosingBills(
  reading: Reading,
  parties: readonly PartyTotals[],
  period: Period,
): Promise<NamedBill[] | undefined> {
  const batches = chunks(
    parties.filter(party => party.closingMinor > 0),
    PARTIES_PER_STEP,
  );
  const bills: NamedBill[] = [];
  for (const [batchIndex, batch] of batches.entries()) {
    const firstPages = await readTurn(reading, tx =>
      Promise.all(
        batch.map(async party => ({
          party,
          ...(await getClosingBillsPage(tx, party.id, period)),
        })),
      ),
    );
    for (const { party, lines, next } of firstPages) {
      let cursor = next;
      while (cursor) {
        await yieldToInput(reading);
        const page = await readTurn(reading, tx =>
          getClosingBillsPage(tx, party.id, period, cursor),
        );
        lines.push(...page.lines);
        cursor = page.next;
      }
      if (sumLeftMinor(lines) !== party.closingMinor) return undefined;
      for (const bill of lines.reverse())
        bills.push({ ...bill, partyName: party.name });
    }
    stopIfTooLong(reading, bills.length);
    reading.onProgress?.((batchIndex + 1) / batches.length);
    await yieldToInput(reading);
  }
  return bills;
}

function getAgeingFigures(
  { t }: Reading,
  type: PartyType,
  bills: readonly ClosingBill[],
  day: Day,
): Figure[] {
  const billsByBand = groupBy(bills, bill => getBillAge(bill, day).band);
  return [
    ...AGEING_BANDS.filter(band => billsByBand.has(band)).map(band => ({
      label: t(`dues.bands.${band}`),
      amountMinor: sumLeftMinor(billsByBand.get(band) ?? []),
    })),
    ...figuresOf(t, { [PARTY_COLUMNS[type].owed]: sumLeftMinor(bills) }),
  ];
}

/** Reads the numbers and notes of `bills`, and returns a row for each with its age on `day`. */
export async function readBillContents(
  reading: Reading,
  type: PartyType,
  bills: readonly NamedBill[],
  day: Day,
): Promise<Contents<ColumnKey>> {
  const { t } = reading;
  const describeEntry = entryWords(t);
  const disputedLabel = t('dues.bands.disputed');
  const rows: Row<ColumnKey>[] = [];
  for (const batch of chunks(bills, ROWS_PER_STEP)) {
    const ids = batch.map(({ id }) => id);
    const stored = await readTurn(reading, tx =>
      getExisting(tx, 'entries', ids),
    );
    const entriesById = new Map(
      stored.map(({ record }) => [record.id, record]),
    );
    for (const bill of batch) {
      const entry = entriesById.get(bill.id);
      const { ageDays } = getBillAge(bill, day);
      rows.push({
        name: bill.partyName,
        date: { day: bill.date },
        billNumber: entry?.billNumber,
        details: [
          describeEntry(bill),
          entry?.note,
          bill.isDisputed && disputedLabel,
        ]
          .filter(Boolean)
          .join(' · '),
        dueDate: bill.dueDate && { day: bill.dueDate },
        ageDays: ageDays === undefined ? undefined : { count: ageDays },
        amount: bill.amountMinor,
        unpaid: bill.leftMinor,
      });
    }
    reading.onProgress?.(rows.length / bills.length);
    await yieldToInput(reading);
  }
  return {
    columns: columnsOf(
      t,
      [
        'name',
        'date',
        'billNumber',
        'details',
        'dueDate',
        'ageDays',
        'amount',
        'unpaid',
      ],
      rows,
    ),
    figures: getAgeingFigures(reading, type, bills, day),
    hasEntries: rows.length > 0,
    emptyText: t('reports.noOpenBills'),
    rows,
    closing: { name: t('reports.total'), unpaid: sumLeftMinor(bills) },
  };
}

/** The bills that were open at the end of `period`, with their ages on that day. */
export function createOpenBillsReport(type: PartyType, period: Period): Report {
  const readBills = (reading: Reading): Promise<NamedBill[]> =>
    retryUntilConsistent(async () => {
      const parties = await readParties(partOf(reading, 0, 0.3), type, period);
      return readClosingBills(partOf(reading, 0.3, 0.6), parties, period);
    });
  return {
    figures: async reading =>
      getAgeingFigures(reading, type, await readBills(reading), period.to),

    async contents(reading) {
      const bills = await readBills(reading);
      return {
        ...(await readBillContents(
          partOf(reading, 0.6, 1),
          type,
          bills,
          period.to,
        )),
        subject: reading.t(`common.parties.${type}`),
      };
    },
  };
}
