import { cashSummary } from '../../../src/database';
import { countChanges } from '../../../src/database/commands/imports';
import { ALL_TIME } from '../../../src/domain/calendar/days';
import { i18n } from '../../../src/i18n';
import { makeReport } from '../../../src/reports';
import { openShop, saveAll } from '../support/books';
import {
  importContent,
  openEmptyBook,
  planContent,
  readRupees,
} from './support';

const period = { from: '2026-12-01', to: '2026-12-31' };
const allTime = { ...period, from: ALL_TIME.from };

const ENTRIES = [
  ['11-01', 1000, { kind: 'cash_in' }],
  ['11-02', 100, { kind: 'credit', partyId: 'ram' }],
  ['12-02', 900, { kind: 'credit', reason: 'opening', partyId: 'mill' }],
  [
    '12-01',
    500,
    { kind: 'credit', partyId: 'ram', paidNowMinor: 5000, note: '=Rice, 5 kg' },
  ],
  [
    '12-02',
    200,
    { kind: 'payment', partyId: 'ram', accountId: 'upi', discountMinor: 500 },
  ],
  ['12-03', 10, { kind: 'payment', reason: 'discount', partyId: 'ram' }],
  ['12-04', 30, { kind: 'payment', reason: 'return', partyId: 'ram' }],
  ['12-05', 70, { kind: 'credit', reason: 'loan', partyId: 'ram' }],
  ['12-06', 400, { kind: 'credit', partyId: 'mill' }],
  ['12-07', 300, { kind: 'payment', partyId: 'mill' }],
  ['12-08', 20, { kind: 'payment', reason: 'write_off', partyId: 'mill' }],
  ['12-09', 60, { kind: 'expense', categoryId: 'rent' }],
  ['12-10', 15, { kind: 'expense', categoryId: 'transport' }],
  ['12-11', 80, { kind: 'transfer', toAccountId: 'upi' }],
].map(([day, rupees, fields]) => ({
  ...fields,
  date: `2026-${day}`,
  amountMinor: rupees * 100,
}));

const REPORTS = [
  [
    'a customer’s statement',
    { kind: 'statement', partyId: 'ram' },
    { owed: { Ramesh: 375 }, moneyIn: 250, moneyOut: 70 },
  ],
  [
    'a supplier’s statement',
    { kind: 'statement', partyId: 'mill' },
    { owed: { 'Flour Mill': -980 }, moneyOut: 300 },
  ],
  ['the customer summary', { kind: 'customers' }, { owed: { Ramesh: 375 } }],
  [
    'the supplier summary',
    { kind: 'suppliers' },
    { owed: { 'Flour Mill': -980 } },
  ],
  [
    'the cashbook',
    { kind: 'cashbook', scope: 'all' },
    { moneyIn: 250, moneyOut: 445, opening: 1000 },
  ],
  [
    'All entries',
    { kind: 'entries', period: allTime },
    { owed: { Ramesh: 375, 'Flour Mill': -980 }, moneyIn: 1250, moneyOut: 445 },
  ],
  ['the expenses', { kind: 'expenses' }, { moneyOut: 75 }],
];

let shop;
beforeAll(async () => {
  shop = (await openShop()).book;
  await saveAll(shop, ENTRIES);
});

describe.each([
  ['en', 'csv'],
  ['en', 'xlsx'],
  ['hi', 'csv'],
  ['hi', 'xlsx'],
])('in %s as %s', (language, format) => {
  async function exportReport(request, book = shop) {
    const { name, content, encoding } = await makeReport(
      { period, ...request },
      format,
      { book, t: i18n.getFixedT(language) },
      { files: { write: async file => file } },
    );
    return [Buffer.from(content, encoding), { fileName: name }];
  }

  test.each(REPORTS)(
    '%s gives an empty book its figures',
    async (_, request, expected) => {
      const book = await openEmptyBook();
      const { plan } = await importContent(
        book,
        ...(await exportReport(request)),
      );
      expect(await readRupees(book)).toEqual({
        owed: {},
        moneyIn: 0,
        moneyOut: 0,
        opening: 0,
        ...expected,
      });
      expect([
        ...plan.problems,
        ...plan.mismatches,
        ...plan.questions.filter(
          ({ kind }) => kind === 'shape' || kind === 'column',
        ),
      ]).toEqual([]);
    },
  );

  test('a statement for all time names its party', async () => {
    const { changes } = await planContent(
      await openEmptyBook(),
      ...(await exportReport({
        kind: 'statement',
        partyId: 'ram',
        period: allTime,
      })),
    );
    expect(changes.parties).toMatchObject([{ name: 'Ramesh' }]);
  });

  test.each([
    ['customer', { Ramesh: 375 }],
    ['supplier', { 'Flour Mill': -980 }],
  ])(
    'the open bills of %ss bring their debts and no money',
    async (partyType, owed) => {
      const book = await openEmptyBook();
      await importContent(
        book,
        ...(await exportReport({
          kind: 'openBills',
          partyType,
          period: allTime,
        })),
      );
      expect(await readRupees(book)).toEqual({
        owed,
        moneyIn: 0,
        moneyOut: 0,
        opening: 0,
      });
    },
  );

  test('suppliers’ open bills in a renamed file can still be read as owed to them', async () => {
    const book = await openEmptyBook();
    const [bytes] = await exportReport({
      kind: 'openBills',
      partyType: 'supplier',
    });
    await importContent(book, bytes, { answers: { balanceSign: 'iOwe' } });
    expect(await readRupees(book)).toMatchObject({
      owed: { 'Flour Mill': -980 },
      moneyIn: 0,
      moneyOut: 0,
    });
  });

  test('the owner’s money in a cashbook does not become a sale', async () => {
    const { book: source } = await openShop();
    const ownMoney = { reason: 'owner', date: period.from };
    await saveAll(source, [
      { ...ownMoney, kind: 'cash_in', amountMinor: 900 },
      { ...ownMoney, kind: 'cash_out', amountMinor: 200 },
    ]);
    const book = await openEmptyBook();

    await importContent(
      book,
      ...(await exportReport({ kind: 'cashbook', scope: 'all' }, source)),
    );

    expect(await book.read(tx => cashSummary(tx, 'all', period))).toMatchObject(
      {
        sources: [{ flow: 'ownerIn', amountMinor: 900 }],
        spending: [{ flow: 'ownerOut', amountMinor: 200 }],
      },
    );
  });

  test.each(REPORTS)(
    '%s adds nothing to the book that it came from',
    async (_, request) => {
      const { changes } = await planContent(
        shop,
        ...(await exportReport(request)),
      );
      expect([
        countChanges(changes),
        changes.entries,
        changes.openings,
      ]).toEqual([0, [], []]);
    },
  );
});
