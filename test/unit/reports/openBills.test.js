import { listAgedParties } from '../../../src/database';
import { ALL_TIME } from '../../../src/domain/calendar/days';
import { getAgeing } from '../../../src/domain/ledger/ageing';
import { i18n } from '../../../src/i18n';
import { readFigures } from '../../../src/reports';
import { openShop, saveAll, TODAY } from '../support/books';
import { openRandomShop } from './randomShop';
import { csvOf, gave, got, sheetOf } from './support';

const createRequest = day => ({
  kind: 'openBills',
  partyType: 'customer',
  period: { from: ALL_TIME.from, to: day },
});

async function readBills(entries, day) {
  const { book } = await openShop();
  await saveAll(book, entries);
  return csvOf(book, createRequest(day));
}

test('a bill’s age counts from its due date, or from its own date if it has none', async () => {
  const rows = await readBills(
    [
      gave('01-10', 300, { billNumber: '7' }),
      gave('02-01', 200, { dueDate: '2026-03-01', disputed: true }),
      gave('03-20', 100, { dueDate: '2026-04-04', note: 'Rice' }),
      got('03-25', 50),
    ],
    '2026-03-31',
  );

  expect(rows.map(row => Object.values(row).join('|'))).toEqual([
    'Ramesh|2026-01-10|Sale||80|300.00|250.00|7',
    'Ramesh|2026-02-01|Sale · Disputed|2026-03-01|30|200.00|200.00|',
    'Ramesh|2026-03-20|Sale · Rice|2026-04-04||100.00|100.00|',
    'Total||||||550.00|',
  ]);
});

test('a bill that a later payment was chosen for was still open on the day', async () => {
  const rows = await readBills(
    [
      gave('03-01', 300),
      gave('03-02', 200, { id: 'chosen' }),
      got('03-31', 50, {
        allocations: [{ billId: 'chosen', amountMinor: 5000 }],
      }),
      got('04-01', 150, {
        allocations: [{ billId: 'chosen', amountMinor: 15_000 }],
      }),
    ],
    '2026-03-31',
  );

  expect(rows.map(row => row.Unpaid)).toEqual(['300.00', '150.00', '450.00']);
});

test('with nothing owed, the report says so', async () => {
  const { book } = await openShop();

  expect((await sheetOf(book, createRequest(TODAY))).flat()).toContain(
    'No open bills',
  );
});

test('today’s totals are the bands of the ageing screen', async () => {
  const { book } = await openRandomShop(7);
  const customers = await book.read(tx => listAgedParties(tx, 'customer'));
  const expected = Object.values(getAgeing(customers, TODAY)).filter(Boolean);

  const figures = await readFigures(createRequest(TODAY), { book, t: i18n.t });

  expect(expected.length).toBeGreaterThan(3);
  expect(figures.slice(0, -1).map(figure => figure.amountMinor)).toEqual(
    expected,
  );
});
