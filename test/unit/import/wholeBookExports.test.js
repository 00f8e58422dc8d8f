import { cashSummary, getCatalog, saveParty } from '../../../src/database';
import { countChanges } from '../../../src/database/commands/imports';
import { ALL_TIME } from '../../../src/domain/calendar/days';
import { ENTRY_FILTERS } from '../../../src/domain/search/entryFilters';
import { i18n } from '../../../src/i18n';
import { makeReport, makeYearWorkbook } from '../../../src/reports';
import { openRandomShop, PARTY_TYPES_BY_ID } from '../reports/randomShop';
import { openShop, saveAll, TODAY } from '../support/books';
import {
  importContent,
  listEntries,
  openEmptyBook,
  planContent,
  readRupees,
} from './support';

const YEAR = { from: '2026-04-01', to: TODAY };
const SERVICES = { files: { write: async file => file } };

const toImportArguments = ({ name, content, encoding }) => [
  Buffer.from(content, encoding),
  { fileName: name, tier: 'premium' },
];

async function exportEntries(
  book,
  { language = 'en', format = 'csv', filter } = {},
) {
  return toImportArguments(
    await makeReport(
      { kind: 'entries', filter, period: { ...ALL_TIME, to: TODAY } },
      format,
      { book, t: i18n.getFixedT(language) },
      SERVICES,
    ),
  );
}

async function exportYear(book, language = 'en') {
  return toImportArguments(
    await makeYearWorkbook(
      YEAR,
      { book, t: i18n.getFixedT(language) },
      SERVICES,
    ),
  );
}

async function importIntoEmptyBook(file) {
  const book = await openEmptyBook();
  return { book, ...(await importContent(book, ...file)) };
}

/** Returns each party's and each account's balance by name, without those that are 0. */
async function readBalances(book) {
  const { owed } = await readRupees(book);
  const balances = Object.entries(owed);
  for (const { id, name } of (await book.read(getCatalog)).accounts) {
    const summary = await book.read(tx =>
      cashSummary(tx, { accountId: id }, ALL_TIME),
    );
    balances.push([name, summary.closingMinor / 100]);
  }
  return Object.fromEntries(balances.filter(([, rupees]) => rupees !== 0));
}

async function openShopWith(entries, parties = []) {
  const { book } = await openShop();
  for (const party of parties) await book.write(tx => saveParty(tx, party));
  await saveAll(book, entries);
  return book;
}

let shop;
beforeAll(async () => {
  shop = await openRandomShop(5);
});

const ENTRIES_OPTIONS = [
  { language: 'en', format: 'csv' },
  { language: 'hi', format: 'xlsx' },
];

test.each(ENTRIES_OPTIONS)(
  'All entries in $language as $format asks only about an account of no known kind',
  async options => {
    const { plan } = await importIntoEmptyBook(
      await exportEntries(shop.book, options),
    );
    expect(plan.questions).toMatchObject([
      { kind: 'account', subject: 'safe' },
    ]);
  },
);

describe.each([
  ...ENTRIES_OPTIONS.map(options => [
    `All entries in ${options.language} as ${options.format}`,
    book => exportEntries(book, options),
  ]),
  ['the year file in en', book => exportYear(book, 'en')],
  ['the year file in hi', book => exportYear(book, 'hi')],
])('%s', (_, exportFile) => {
  let file, imported;
  beforeAll(async () => {
    file = await exportFile(shop.book);
    imported = await importIntoEmptyBook(file);
  });

  test('gives every party and account its balance', async () => {
    expect(await readBalances(imported.book)).toEqual(
      await readBalances(shop.book),
    );
  });

  test('has no unreadable row, and totals that agree', () => {
    expect(imported.plan).toMatchObject({ problems: [], mismatches: [] });
  });

  test('adds nothing to the book that it came from', async () => {
    const { changes } = await planContent(shop.book, ...file);
    expect(countChanges(changes)).toBe(0);
  });
});

test.each(Object.keys(ENTRY_FILTERS).filter(filter => filter !== 'helper'))(
  'All entries with the filter %s gives the balances of those entries',
  async filter => {
    const expectedBook = await openShopWith(
      shop.model.entries
        .filter(entry => !entry.gone)
        .filter(
          entry =>
            ENTRY_FILTERS[filter]({
              ...entry,
              partyType: PARTY_TYPES_BY_ID[entry.partyId],
            }) !== undefined,
        )
        .map(entry => ({ ...entry, allocations: undefined })),
      Object.entries(PARTY_TYPES_BY_ID).map(([id, type]) => ({
        id,
        type,
        name: id,
      })),
    );

    const { book } = await importIntoEmptyBook(
      await exportEntries(shop.book, { filter }),
    );

    expect(await readBalances(book)).toEqual(await readBalances(expectedBook));
  },
);

const SALE = {
  kind: 'credit',
  partyId: 'ram',
  amountMinor: 50_000,
  date: TODAY,
};

test('All entries keeps a bill’s number, due date, note and paid part', async () => {
  const fields = {
    billNumber: 'A-7',
    dueDate: '2027-02-01',
    note: 'Rice',
    paidNowMinor: 20_000,
  };
  const source = await openShopWith([{ ...SALE, ...fields }]);

  const { book } = await importIntoEmptyBook(await exportEntries(source));

  expect(await listEntries(book)).toMatchObject([fields]);
});

test.each(['Total', 'Old balance', 'Closing balance', 'Cancelled'])(
  'in All entries, a sale with the note “%s” stays a sale',
  async note => {
    const source = await openShopWith([SALE, { ...SALE, note }]);

    const { book } = await importIntoEmptyBook(await exportEntries(source));

    expect(await readBalances(book)).toEqual({ Ramesh: 1000 });
  },
);

test('in All entries, a customer and a supplier of one name stay two parties', async () => {
  const source = await openShopWith(
    [SALE, { ...SALE, partyId: 'namesake', amountMinor: 20_000 }],
    [{ id: 'namesake', type: 'supplier', name: 'Ramesh' }],
  );

  const { plan } = await importIntoEmptyBook(await exportEntries(source));

  expect(plan.parties).toMatchObject([
    { type: 'customer', balanceMinor: 50_000 },
    { type: 'supplier', balanceMinor: 20_000 },
  ]);
});

describe('All entries with two customers of one name', () => {
  let source;
  beforeAll(async () => {
    source = await openShopWith(
      [SALE, { ...SALE, partyId: 'namesake', amountMinor: 20_000 }],
      [
        { id: 'ram', phone: '9876543210' },
        {
          id: 'namesake',
          type: 'customer',
          name: 'Ramesh',
          phone: '9876543211',
        },
      ],
    );
  });

  test('tells them apart by their phones', async () => {
    const { plan } = await importIntoEmptyBook(await exportEntries(source));
    expect(plan.parties).toMatchObject([
      { balanceMinor: 50_000 },
      { balanceMinor: 20_000 },
    ]);
  });

  test('adds nothing to the book that it came from', async () => {
    const { changes } = await planContent(
      source,
      ...(await exportEntries(source)),
    );
    expect(countChanges(changes)).toBe(0);
  });
});

test.each(['en', 'hi'])(
  'in %s, the caption of an empty sheet is not a party',
  async language => {
    const source = await openShopWith([SALE]);

    const { plan } = await importIntoEmptyBook(
      await exportYear(source, language),
    );

    expect(plan.parties.map(({ name }) => name)).toEqual([
      'Ramesh',
      'Flour Mill',
    ]);
  },
);

test.each([
  [
    'many more sales than payments',
    [...Array(9).fill(SALE), { ...SALE, kind: 'payment' }],
  ],
  ['no money moved', [SALE, SALE, SALE]],
  [
    'a write-off as its only expense',
    [SALE, { ...SALE, kind: 'payment', reason: 'write_off', amountMinor: 100 }],
  ],
  [
    'only expenses',
    Array(5).fill({
      kind: 'expense',
      categoryId: 'rent',
      amountMinor: 100,
      date: TODAY,
    }),
  ],
  [
    'an account that only has a balance from before it',
    [
      SALE,
      {
        kind: 'cash_in',
        accountId: 'safe',
        amountMinor: 100,
        date: '2026-01-01',
      },
    ],
  ],
])(
  'the file of a year with %s gives the book’s balances',
  async (_, entries) => {
    const source = await openShopWith(entries);

    const { book } = await importIntoEmptyBook(await exportYear(source));

    expect(await readBalances(book)).toEqual(await readBalances(source));
  },
);
