import {
  accountsBalanceMinor,
  cashPage,
  cashSummary,
  getPartyDetail,
  moveToBin,
  saveAccountOpening,
} from '../../../src/database';
import { ALL_TIME, monthPeriod } from '../../../src/domain/calendar/days';
import { csvOf } from '../reports/support';
import { TODAY } from '../support/books';
import { daysAgo, expense, openDrawer, YESTERDAY } from './support';

const DECEMBER = monthPeriod('2026-12');

const listRows = async ({ read }, period = ALL_TIME) =>
  (await read(cashPage, { scope: 'all', period, oldestFirst: true })).lines.map(
    ({ date, balanceMinor }) => [date, balanceMinor],
  );

describe('an account’s opening balance', () => {
  test('may be negative', async () => {
    const { read, write } = await openDrawer(0);
    await write(saveAccountOpening, 'bank', { amountMinor: -2500 });
    expect(await read(accountsBalanceMinor, { accountId: 'bank' })).toBe(-2500);
  });

  test('is neither in nor out', async () => {
    const { read, write } = await openDrawer(4000);
    await write(saveAccountOpening, 'bank', { amountMinor: -2500 });
    expect(await read(cashSummary, 'all', ALL_TIME)).toMatchObject({
      addedMinor: 1500,
      inMinor: 0,
      outMinor: 0,
    });
  });

  test('comes before an entry with an earlier date', async () => {
    const shop = await openDrawer(5000);
    await shop.add(expense(4000, { date: '2026-12-20' }));
    expect(await listRows(shop)).toEqual([
      ['2026-12-20', 5000],
      ['2026-12-20', 1000],
    ]);
  });

  test('returns to its own date when that entry is deleted', async () => {
    const shop = await openDrawer(5000);
    const { id } = await shop.add(expense(4000, { date: '2026-12-20' }));
    await shop.write(moveToBin, 'entries', id);
    expect(await listRows(shop)).toEqual([[TODAY, 5000]]);
  });

  test('inside a month has its own row in the report, whose balances are the screen’s', async () => {
    const shop = await openDrawer(100_000, '2026-11-20');
    await shop.add({ kind: 'cash_in', amountMinor: 5000, date: '2026-12-02' });
    await shop.write(saveAccountOpening, 'bank', {
      amountMinor: 700_000,
      date: '2026-12-09',
    });

    const request = { kind: 'cashbook', scope: 'all', period: DECEMBER };
    const rows = await csvOf(shop.book, request);

    expect(rows).toMatchObject([
      { 'Previous balance': '1000.00', In: '50.00' },
      { 'Opening balance added': '7000.00', In: '' },
      { 'Previous balance': '1000.00', In: '50.00', Balance: '8050.00' },
    ]);
    expect(rows.slice(0, -1).map(row => [row.Date, row.Balance * 100])).toEqual(
      await listRows(shop, DECEMBER),
    );
  });
});

describe('a new entry dated before an account’s opening balance', () => {
  const rent = expense(4000, { date: daysAgo(4) });

  test('raises a question', async () => {
    const { listQuestions } = await openDrawer(5000);
    expect(await listQuestions(rent)).toEqual([
      {
        figure: 'accountOpening',
        ownerId: 'cash',
        date: TODAY,
        amountMinor: 5000,
        effectMinor: -4000,
      },
    ]);
  });

  test('keeps today’s balance after Yes', async () => {
    const { addAnsweringYes, getCashInHand } = await openDrawer(5000);
    await addAnsweringYes(rent);
    expect(await getCashInHand()).toBe(5000);
  });

  test('raises a question for each account of a transfer', async () => {
    const { write, listQuestions } = await openDrawer(5000);
    await write(saveAccountOpening, 'bank', { amountMinor: 100 });
    const transfer = { kind: 'transfer', toAccountId: 'bank', amountMinor: 70 };
    expect(await listQuestions({ ...transfer, date: YESTERDAY })).toMatchObject(
      [
        { ownerId: 'cash', effectMinor: -70 },
        { ownerId: 'bank', effectMinor: 70 },
      ],
    );
  });

  test('raises none once it is saved', async () => {
    const { add, listQuestions } = await openDrawer(5000);
    expect(await listQuestions(await add(rent))).toEqual([]);
  });
});

test.each([
  ['payment', 100],
  ['credit', 300],
  ['credit', 450],
])(
  'Yes for a %s of %d before a party’s opening of 300 keeps the balance',
  async (kind, amountMinor) => {
    const { add, addAnsweringYes, read } = await openDrawer(0);
    const partyId = 'ram';
    await add({ kind: 'credit', reason: 'opening', partyId, amountMinor: 300 });

    await addAnsweringYes({ kind, partyId, amountMinor, date: YESTERDAY });

    expect((await read(getPartyDetail, partyId)).balanceMinor).toBe(300);
  },
);

describe('after a shortage of 40', () => {
  let shop;
  beforeEach(async () => {
    shop = await openDrawer(1000, daysAgo(5));
    await shop.count(960, YESTERDAY);
  });

  test('Yes for the forgotten 40 removes the shortage', async () => {
    await shop.addAnsweringYes(expense(40, { date: YESTERDAY }));
    expect(await shop.listDifferences(YESTERDAY)).toEqual([]);
    expect(await shop.getCashInHand()).toBe(960);
  });

  test('Yes for a part of it leaves the rest', async () => {
    await shop.addAnsweringYes(expense(25, { date: daysAgo(2) }));
    expect(await shop.listDifferences(YESTERDAY)).toEqual([-15]);
  });

  test.each([
    ['a later expense', expense(40)],
    ['money in', { kind: 'cash_in', amountMinor: 40, date: YESTERDAY }],
    ['a far larger expense', expense(900, { date: YESTERDAY })],
    ['another account', expense(40, { date: YESTERDAY, accountId: 'upi' })],
  ])('%s raises no question', async (_name, fields) => {
    expect(await shop.listQuestions(fields)).toEqual([]);
  });
});
