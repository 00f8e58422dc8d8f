import { csvOf, gave, got, MARCH, STATEMENT } from '../reports/support';
import { openShop, saveAll } from '../support/books';
import { allocate } from './support';

async function exportCsv(request, entries) {
  const { book } = await openShop();
  await saveAll(book, entries);
  return csvOf(book, request);
}

const ENTRIES = [
  gave('03-20', 300, { reason: 'opening' }),
  gave('03-02', 500, { id: 'bill', paidNowMinor: 20_000, billNumber: '1102' }),
  got('03-05', 280, {
    discountMinor: 2000,
    reference: '447',
    ...allocate({ bill: 30_000 }),
  }),
];

test("a supplier's opening balance is no purchase in the summary", async () => {
  const rows = await exportCsv({ kind: 'suppliers', period: MARCH }, [
    gave('03-01', 8000, { partyId: 'mill', reason: 'opening' }),
    gave('03-02', 3000, { partyId: 'mill' }),
  ]);

  expect(rows.at(-1)).toMatchObject({
    'Opening balance added': '8000.00',
    Purchase: '3000.00',
    'To pay': '11000.00',
  });
});

test('a statement gives an opening balance the first row, and both halves of an entry one row', async () => {
  expect(await exportCsv(STATEMENT, ENTRIES)).toMatchObject([
    {
      Date: '2026-03-02',
      'Opening balance added': '300.00',
      Gave: '',
      Balance: '300.00',
    },
    { Gave: '500.00', Got: '200.00', Balance: '600.00' },
    { Got: '280.00', 'Returns and discounts': '20.00', Balance: '300.00' },
    {
      Details: 'Closing balance',
      Gave: '500.00',
      Got: '480.00',
      Balance: '300.00',
    },
  ]);
});

test('a statement names bill numbers and references', async () => {
  const [, sale, payment] = await exportCsv(STATEMENT, ENTRIES);

  expect([sale, payment]).toMatchObject([
    { Details: 'Sale, Bill 1102, paid now (Cash)', 'Bill no.': '1102' },
    { Details: 'Payment (Cash), Ref 447, for bill 1102', Reference: '447' },
  ]);
});

test("a statement's optional columns come after the CSV's usual ones", async () => {
  const [plainRow] = await exportCsv(STATEMENT, [gave('03-02', 5)]);
  const [fullRow] = await exportCsv(STATEMENT, ENTRIES);

  expect(Object.keys(fullRow).slice(0, 8)).toEqual(Object.keys(plainRow));
});
