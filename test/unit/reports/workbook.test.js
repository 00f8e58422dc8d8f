import readXlsxFile from 'read-excel-file/node';
import {
  cashSummary,
  getTradingTotals,
  saveAccount,
  saveParty,
} from '../../../src/database';
import { sumOf } from '../../../src/domain/money/amounts';
import { i18n } from '../../../src/i18n';
import { makeYearWorkbook } from '../../../src/reports';
import { openShop } from '../support/books';
import { NaiveBook } from '../support/naiveBook';
import { openRandomShop, PARTY_TYPES_BY_ID } from './randomShop';
import { cashIn, gave } from './support';

const YEAR = { from: '2025-04-01', to: '2026-03-31' };
const HEADER_INDEX = 4;

/** Returns each sheet's rows by its name, as a reader that shares no code with the app finds them. */
async function readWorkbook(book, job) {
  const { content } = await makeYearWorkbook(
    YEAR,
    { book, t: i18n.getFixedT('en'), ...job },
    { files: { write: async file => file } },
  );
  const sheets = await readXlsxFile(Buffer.from(content, 'base64'));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

/** Returns a sheet's rows before its total, and that total, with the cells under their column titles. */
function parseTable(sheet) {
  const records = sheet
    .slice(HEADER_INDEX + 1)
    .map(cells =>
      Object.fromEntries(
        sheet[HEADER_INDEX].map((title, index) => [title, cells[index]]),
      ),
    );
  const totalIndex = records.findIndex(record =>
    Object.values(record).some(
      cell => cell === 'Total' || cell === 'Closing balance',
    ),
  );
  return { rows: records.slice(0, totalIndex), total: records[totalIndex] };
}

const toMinor = amount => Math.round(amount * 100);
const sumColumn = (rows, title) => sumOf(rows, row => toMinor(row[title]));
const listPartyIds = type =>
  Object.keys(PARTY_TYPES_BY_ID).filter(id => PARTY_TYPES_BY_ID[id] === type);

describe.each([1, 2])('random book %i', seed => {
  let book, model, sheets;
  beforeAll(async () => {
    ({ book, model } = await openRandomShop(seed));
    sheets = await readWorkbook(book);
  });

  const getSummaryAmounts = label =>
    sheets.Summary.find(([first]) => first === label)
      .filter(cell => typeof cell === 'number')
      .map(toMinor);

  /** Adds up `field` of the year's entries of one kind and one party type, that have one of `reasons`. */
  const sumEntries = (
    kind,
    partyType,
    reasons = [undefined],
    field = 'amountMinor',
  ) =>
    sumOf(
      model
        .live()
        .filter(
          entry =>
            entry.date >= YEAR.from &&
            entry.date <= YEAR.to &&
            entry.kind === kind &&
            PARTY_TYPES_BY_ID[entry.partyId] === partyType &&
            reasons.includes(entry.reason),
        ),
      entry => entry[field] ?? 0,
    );
  const sumGoods = (type, deductedReasons) =>
    sumEntries('credit', type) -
    sumEntries('payment', type, deductedReasons) -
    sumEntries('payment', type, [undefined], 'discountMinor');

  describe('sales, purchases and expenses equal the model’s', () => {
    let expected, tables;
    beforeAll(() => {
      expected = [
        sumEntries('cash_in') + sumGoods('customer', ['return', 'discount']),
        sumGoods('supplier', ['return', 'discount', 'write_off']),
        sumEntries('expense') +
          sumEntries('payment', 'customer', ['write_off']),
      ];
      tables = ['Sales', 'Purchases', 'Expenses'].map(name =>
        parseTable(sheets[name]),
      );
    });

    test('in the rows', () => {
      expect(tables.map(({ rows }) => sumColumn(rows, 'Amount'))).toEqual(
        expected,
      );
    });

    test('in each sheet’s total', () => {
      expect(tables.map(({ total }) => toMinor(total.Amount))).toEqual(
        expected,
      );
    });

    test('in the summary', () => {
      const [sales, purchases, expenses] = expected;
      expect(getSummaryAmounts('Total').slice(0, 4)).toEqual([
        ...expected,
        sales - purchases - expenses,
      ]);
    });

    test('in the app', async () => {
      const { amountsMinor } = await book.read(tx =>
        getTradingTotals(tx, YEAR),
      );
      expect(Object.values(amountsMinor).slice(0, 3)).toEqual(expected);
    });
  });

  test.each([
    ['cash', 'Cash'],
    ['safe', 'safe'],
    ['bank', 'bank'],
    ['upi', 'upi'],
  ])(
    'the book of %s adds up to the cashbook’s figures',
    async (accountId, name) => {
      const summary = await book.read(tx =>
        cashSummary(tx, { accountId }, YEAR),
      );
      const { openingMinor, addedMinor, inMinor, outMinor, closingMinor } =
        summary;
      const { rows } = parseTable(sheets[`${name} book`]);

      expect(summary).toMatchObject(model.summary([accountId], YEAR));
      expect([
        toMinor(rows[0].Balance),
        sumColumn(rows, 'In'),
        sumColumn(rows, 'Out'),
        toMinor(rows.at(-1).Balance),
      ]).toEqual([openingMinor, inMinor, outMinor, closingMinor]);
      expect(getSummaryAmounts(name)).toEqual([
        openingMinor,
        addedMinor,
        inMinor,
        outMinor,
        closingMinor,
      ]);
    },
  );

  describe.each([
    ['customer', 'Customers', 'Bills to receive'],
    ['supplier', 'Suppliers', 'Bills to pay'],
  ])('%ss', (type, partySheetName, billSheetName) => {
    test('each has its opening and closing balance', () => {
      const { rows } = parseTable(sheets[partySheetName]);

      for (const id of listPartyIds(type)) {
        const ledger = model.ledger(id);
        const row = rows.find(({ Name }) => Name === id);
        expect(
          [row['Opening balance'], row['Closing balance']].map(toMinor),
        ).toEqual([
          ledger.findLast(({ date }) => date < YEAR.from)?.balance ?? 0,
          ledger.findLast(({ date }) => date <= YEAR.to).balance,
        ]);
      }
    });

    test('the open bills are those of a book that ends with the year', () => {
      const expected = listPartyIds(type).flatMap(id => {
        const yearEndModel = new NaiveBook(PARTY_TYPES_BY_ID);
        yearEndModel.entries = model
          .ledger(id)
          .filter(({ date }) => date <= YEAR.to);
        return yearEndModel.ledger(id).filter(({ left }) => left > 0);
      });
      const { rows } = parseTable(sheets[billSheetName]);

      expect(expected.length).toBeGreaterThan(0);
      expect(rows.map(row => [row['Bill no.'], toMinor(row.Unpaid)])).toEqual(
        expected.map(({ id, left }) => [id, left]),
      );
      expect(getSummaryAmounts(partySheetName).at(-1)).toBe(
        sumColumn(rows, 'Unpaid'),
      );
    });
  });
});

test('dates and amounts are real, and what a user typed stays text', async () => {
  const { book, add } = await openShop();
  await book.write(tx => saveParty(tx, { id: 'ram', name: '=1+1 <रमेश> 🙂' }));
  await add(gave('03-31', 19.99, { billNumber: '007', note: '1/2' }));

  const { Sales } = await readWorkbook(book);

  expect(Sales[HEADER_INDEX + 1]).toEqual([
    new Date('2026-03-31'),
    '=1+1 <रमेश> 🙂',
    'Sale',
    '007',
    '1/2',
    null,
    19.99,
  ]);
});

test('accounts whose names differ only in forbidden characters get a sheet each', async () => {
  const { book } = await openShop();
  for (const [id, name] of Object.entries({ safe: 'SBI a/c', bank: 'SBI a:c' }))
    await book.write(tx => saveAccount(tx, { id, name }, 'yearly'));

  const names = Object.keys(await readWorkbook(book));

  expect(names.filter(name => name.startsWith('SBI'))).toEqual([
    'SBI a c book',
    'SBI a c book (2)',
  ]);
});

test('a sale that is saved midway is in every sheet', async () => {
  const { book, add } = await openShop();
  let save;
  const onProgress = done => {
    if (done > 0.5) save ??= add(cashIn('03-01', 70));
  };

  const sheets = await readWorkbook(book, { onProgress });

  expect(sheets.Summary.find(([label]) => label === 'Total')[1]).toBe(70);
  expect(parseTable(sheets.Sales).total.Amount).toBe(70);
  expect(parseTable(sheets['Cash book']).total.In).toBe(70);
});

test('progress only rises, and reaches the end', async () => {
  const { book } = await openRandomShop(3);
  const percents = [];

  await readWorkbook(book, {
    onProgress: done => percents.push(Math.round(done * 100)),
  });

  expect(percents).toEqual([...percents].sort((a, b) => a - b));
  expect(percents.at(-1)).toBe(100);
});

test('cancelling stops it before a file is written', async () => {
  const { book } = await openShop();
  const controller = new AbortController();
  const files = { write: jest.fn() };
  const job = {
    book,
    t: i18n.t,
    signal: controller.signal,
    onProgress: done => done > 0.5 && controller.abort(),
  };

  await expect(makeYearWorkbook(YEAR, job, { files })).rejects.toMatchObject({
    why: 'cancelled',
  });
  expect(files.write).not.toHaveBeenCalled();
});
