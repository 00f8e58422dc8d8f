import { moveToBin, saveParty } from '../../../src/database';
import { MAX_ROWS } from '../../../src/reports';
import { openShop, saveAll } from '../support/books';
import {
  cashIn,
  csvOf,
  fileOf,
  gave,
  got,
  MARCH,
  moved,
  sheetOf,
  spent,
  STATEMENT,
} from './support';

const CUSTOMERS = { kind: 'customers', period: MARCH };
const CASHBOOK = { kind: 'cashbook', scope: 'cash', period: MARCH };
const EXPENSES = { kind: 'expenses', period: MARCH };

const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));
const linesOf = async (book, request) =>
  (await csvOf(book, request)).map(row => Object.values(row).join('|'));
const stoppedFor = why => ({ name: 'ReportStopped', why });

/** An `onProgress` that does something the first time it is called. */
function once(change) {
  return jest.fn().mockImplementationOnce(change);
}

describe('a mixed month', () => {
  let book;
  beforeAll(async () => {
    ({ book } = await openShop());
    for (const name of ['Asha', 'Binned', 'Idle', 'Zoya'])
      await book.write(tx =>
        saveParty(tx, { id: name, type: 'customer', name }),
      );
    await saveAll(book, [
      gave('02-01', 90, { partyId: 'Zoya' }),
      cashIn('02-01', 1000),
      cashIn('03-01', 50, { reason: 'opening', accountId: 'safe' }),
      gave('03-02', 500),
      got('03-03', 20, { reason: 'discount' }),
      got('03-04', 300, { partyId: 'Asha' }),
      got('03-04', 999, { partyId: 'Binned' }),
      gave('03-05', 1000, { partyId: 'mill' }),
      got('03-06', 400, { partyId: 'mill' }),
      spent('03-07', 250, { categoryId: 'rent' }),
      spent('03-08', 19.99, { categoryId: 'utilities', accountId: 'upi' }),
      moved('03-09', 100, { toAccountId: 'bank' }),
      moved('03-10', 70, { toAccountId: 'safe' }),
      got('04-01', 480),
    ]);
    await book.write(tx => moveToBin(tx, 'parties', 'Binned'));
  });

  test('a summary keeps advances apart from debts, and lists old debts but no idle or binned party', async () => {
    expect(await linesOf(book, CUSTOMERS)).toEqual([
      'Asha||0.00|0.00|300.00|300.00|0.00|0.00',
      'Ramesh||0.00|500.00|0.00|0.00|480.00|20.00',
      'Zoya||90.00|0.00|0.00|0.00|90.00|0.00',
      'Total||90.00|500.00|300.00|300.00|570.00|20.00',
    ]);
    expect(
      (await csvOf(book, { kind: 'suppliers', period: MARCH })).at(-1),
    ).toMatchObject({
      Purchase: '1000.00',
      Paid: '400.00',
      'To pay': '600.00',
    });
  });

  test('the cashbook gives an opening balance its own row, and counts only money that left or entered its accounts', async () => {
    expect(await linesOf(book, CASHBOOK)).toEqual([
      '2026-03-01|Opening balance: ₹50||safe|1000.00|||1050.00|50.00',
      '2026-03-04|Payment: Asha||Cash|1050.00|300.00||1350.00|',
      '2026-03-06|Payment: Flour Mill||Cash|1350.00||400.00|950.00|',
      '2026-03-07|Expense: Rent||Cash|950.00||250.00|700.00|',
      '2026-03-09|Transfer||Cash → bank|700.00||100.00|600.00|',
      '2026-03-10|Transfer: ₹70||Cash → safe|600.00|||600.00|',
      '|Closing balance|||1000.00|300.00|750.00|600.00|50.00',
    ]);
    const bank = await csvOf(book, {
      ...CASHBOOK,
      scope: { accountId: 'bank' },
    });
    expect(bank).toMatchObject([{ In: '100.00' }, { Balance: '100.00' }]);
  });

  test.each([
    [{ categoryId: 'rent' }, '2026-03-07|Rent||Cash|250.00', '|Total|||250.00'],
    [
      { scope: { accountId: 'upi' } },
      '2026-03-08|Utilities||upi|19.99',
      '|Total|||19.99',
    ],
  ])('the expenses report takes the filter %j', async (filter, ...expected) => {
    expect(await linesOf(book, { ...EXPENSES, ...filter })).toEqual(expected);
  });

  test('expenses come from every account, and a workbook totals them by category', async () => {
    expect(await linesOf(book, EXPENSES)).toEqual([
      '2026-03-07|Rent||Cash|250.00',
      '2026-03-08|Utilities||upi|19.99',
      '|Total|||269.99',
    ]);
    expect((await sheetOf(book, EXPENSES)).slice(-2)).toEqual([
      [null, 'Rent', null, null, 250],
      [null, 'Utilities', null, null, 19.99],
    ]);
  });
});

describe('while the book changes', () => {
  test.each([
    ['Gave', STATEMENT, gave],
    ['In', CASHBOOK, cashIn],
    [
      'Amount',
      EXPENSES,
      (day, rupees, more) =>
        spent(day, rupees, { categoryId: 'rent', ...more }),
    ],
  ])(
    'an entry moved past the reader counts once under %s',
    async (column, request, make) => {
      const { book, add } = await openShop();
      await saveAll(
        book,
        times(450, n => make('03-10', 1, { id: `e${n}` })),
      );
      const rows = await csvOf(book, request, {
        onProgress: once(() => add(make('03-31', 51, { id: 'e0' }))),
      });
      expect(rows.map(row => row[column])).toEqual([
        ...times(449, () => '1.00'),
        '51.00',
        '500.00',
      ]);
    },
  );

  test('an entry before the period moves every running balance', async () => {
    const { book, add } = await openShop();
    await saveAll(
      book,
      times(250, () => gave('03-10', 1)),
    );
    const rows = await csvOf(book, STATEMENT, {
      onProgress: once(() => add(gave('01-01', 1000))),
    });
    expect(rows.map(row => Number(row.Balance))).toEqual([
      ...times(250, n => 1001 + n),
      1250,
    ]);
  });

  test('a summary reads again each party that changed', async () => {
    const { book } = await openShop();
    const ids = times(150, n => `p${n}`);
    for (const id of ids)
      await book.write(tx => saveParty(tx, { id, type: 'customer', name: id }));
    const sales = ids
      .slice(0, 40)
      .map(partyId => gave('03-10', 1, { partyId }));
    const rows = await csvOf(book, CUSTOMERS, {
      onProgress: once(() => saveAll(book, sales)),
    });
    expect([rows.length, rows.at(-1)['To receive']]).toEqual([41, '40.00']);
  });

  test('a book that never settles gives no file', async () => {
    const { book, add } = await openShop();
    await saveAll(
      book,
      times(250, () => gave('03-10', 1)),
    );
    await expect(
      csvOf(book, STATEMENT, { onProgress: () => add(gave('03-01', 1)) }),
    ).rejects.toMatchObject(stoppedFor('bookKeepsChanging'));
  });
});

describe('a long report', () => {
  let shop;
  beforeAll(async () => {
    shop = await openShop();
    await saveAll(shop.book, [
      got('03-01', 1),
      ...times(MAX_ROWS.pdf, () => got('03-10', 1)),
    ]);
  });

  test.each([STATEMENT, CASHBOOK])(
    'past the limit is refused before any entry is read: $kind',
    async request => {
      const reads = jest.spyOn(shop.storage, 'getMany');
      await expect(fileOf(shop.book, request, 'pdf')).rejects.toMatchObject(
        stoppedFor('tooLong'),
      );
      expect(reads.mock.calls.join()).not.toContain('/entries/');
      reads.mockRestore();
      const atTheLimit = {
        ...request,
        period: { ...MARCH, from: '2026-03-02' },
      };
      expect((await fileOf(shop.book, atTheLimit, 'pdf')).html).toContain(
        '₹2,500.00',
      );
    },
  );

  test('tells its progress, and lets a save in long before it ends', async () => {
    let toldWhenSaved;
    const onProgress = once(async () => {
      await shop.add(gave('12-01', 1));
      toldWhenSaved = onProgress.mock.calls.length;
    });
    await fileOf(shop.book, STATEMENT, 'csv', { onProgress });
    const told = onProgress.mock.calls.flat();
    expect(toldWhenSaved).toBeLessThan(3);
    expect(told.length).toBeGreaterThan(20);
    expect(told).toEqual([...told].sort((a, b) => a - b));
  });

  test.each([0.1, 0.7])('stops at once when cancelled at %d', async point => {
    const control = new AbortController();
    const late = [];
    const onProgress = done => done > point && late.push(control.abort());
    await expect(
      fileOf(shop.book, STATEMENT, 'csv', {
        signal: control.signal,
        onProgress,
      }),
    ).rejects.toMatchObject(stoppedFor('cancelled'));
    expect(late).toHaveLength(1);
  });
});

describe('a cashbook with a bill number and a reference', () => {
  let book;
  beforeAll(async () => {
    ({ book } = await openShop());
    await saveAll(book, [
      cashIn('03-01', 50, { reason: 'opening' }),
      gave('03-02', 500, { billNumber: 'A-1102', paidNowMinor: 10_000 }),
      got('03-03', 200, { reference: 'UTR9981' }),
    ]);
  });

  test('has them after every other column of its CSV', async () => {
    expect((await linesOf(book, CASHBOOK)).slice(1, 3)).toEqual([
      '2026-03-02|Sale: Ramesh||Cash|50.00|100.00||150.00||A-1102|',
      '2026-03-03|Payment: Ramesh||Cash|150.00|200.00||350.00|||UTR9981',
    ]);
  });

  test('prints them in its PDF', async () => {
    expect((await fileOf(book, CASHBOOK, 'pdf')).html).toMatch(
      /A-1102.*UTR9981/,
    );
  });
});
