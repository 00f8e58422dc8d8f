import {
  active,
  Book,
  closeDay,
  getCatalog,
  getCount,
  listParties,
  moveToBin,
  saveEntry,
  saveParty,
} from '../../../src/database';
import {
  countChanges,
  saveImport,
} from '../../../src/database/commands/imports';
import { undoImport } from '../../../src/database/commands/undoImport';
import { JobCancelledError } from '../../../src/database/job';
import { entryOf, FaultyStorage } from '../support/books';
import {
  importContent,
  listEntries,
  openEmptyBook,
  planContent,
  readRupees,
} from './support';

const buildCsv = (header, rows) => (from, to) =>
  [header, ...rows.slice(from, to)].join('\n');
const getCashbook = buildCsv('Date,Details,Category,Mode,In,Out,Balance', [
  '13/12/2026,Sales,,Cash,500,,1500',
  '14/12/2026,Tea,Food,Cash,,20,1480',
  '14/12/2026,Tea,Food,Cash,,20,1460',
  '15/12/2026,Sales,,Cash,40,,1500',
]);
const getLedger = buildCsv('Name: Ramesh\nDate,Gave,Got,Balance', [
  '13/12/2026,500,,600',
  '14/12/2026,,200,400',
  '15/12/2026,50,,450',
]);
const EMPTY = { owed: {}, moneyIn: 0, moneyOut: 0, opening: 0 };
const CASHBOOK = { owed: {}, moneyIn: 540, moneyOut: 40, opening: 1000 };
const LEDGER = { ...EMPTY, owed: { Ramesh: 450 }, moneyIn: 200 };

const listKinds = plan => plan.questions.map(({ kind }) => kind);

async function openBookWith(...contents) {
  const book = await openEmptyBook();
  for (const content of contents) await importContent(book, content);
  return book;
}

async function openBookWithParty(fields) {
  const book = await openEmptyBook();
  await book.write(tx =>
    saveParty(tx, { id: 'ram', type: 'customer', name: 'Ramesh', ...fields }),
  );
  return book;
}

describe.each([
  ['a cashbook', getCashbook, CASHBOOK],
  ['a ledger', getLedger, LEDGER],
])('%s', (_, getFile, expected) => {
  test('imported again adds nothing and asks nothing', async () => {
    const plan = await planContent(await openBookWith(getFile()), getFile());
    expect([countChanges(plan.changes), plan.questions]).toEqual([0, []]);
  });

  test.each([
    ['a longer export', [0, 2], [0]],
    ['an export that starts and ends later', [0, 2], [1]],
    ['an export that starts earlier', [1], [0]],
  ])('followed by %s has each row once', async (_title, first, second) => {
    expect(
      await readRupees(
        await openBookWith(getFile(...first), getFile(...second)),
      ),
    ).toEqual(expected);
  });

  test('gets the same ids on two phones', async () => {
    const listIds = async () =>
      (await listEntries(await openBookWith(getFile()))).map(({ id }) => id);
    expect(await listIds()).toEqual(await listIds());
  });

  test('is undone as a whole', async () => {
    const book = await openEmptyBook();
    await undoImport(book, (await importContent(book, getFile())).summary);
    expect(await readRupees(book)).toEqual(EMPTY);
  });

  test('can be imported again after an undo', async () => {
    const book = await openEmptyBook();
    await undoImport(book, (await importContent(book, getFile())).summary);
    const { plan } = await importContent(book, getFile());
    expect([await readRupees(book), plan.questions]).toEqual([expected, []]);
  });

  test('gets its opening balance back when an earlier export is undone', async () => {
    const book = await openBookWith(getFile(1));
    const before = await readRupees(book);
    await undoImport(book, (await importContent(book, getFile())).summary);
    expect(await readRupees(book)).toEqual(before);
  });
});

test('the ids of a row are pinned, since a change would import old files twice', async () => {
  const entries = await listEntries(
    await openBookWith(getLedger(0, 1), 'Date,In\n13/12/2026,5'),
  );
  expect(entries.map(({ id }) => id)).toEqual([
    'iMtZ5yIwAwl03kCJw',
    'iwaMTRJ9sXehNpM2t',
    'i7vu9NifsLAPgP96M',
  ]);
});

test('a sale and its payment in one row are one entry', async () => {
  const book = await openBookWith(
    'Date,Invoice No,Customer,Total,Received,Due Date\n13/12/2026,A-7,Ramesh,500,200,20/12/2026',
  );
  expect(await listEntries(book)).toMatchObject([
    {
      kind: 'credit',
      amountMinor: 50000,
      paidNowMinor: 20000,
      billNumber: 'A-7',
      date: '2026-12-13',
      dueDate: '2026-12-20',
    },
  ]);
});

test('a ledger replaces the listed balance that it adds up to', async () => {
  expect(
    await readRupees(await openBookWith('Name,Due\nRamesh,450', getLedger())),
  ).toEqual(LEDGER);
});

test.each([
  ['keepBook', 450],
  ['useFile', 700],
  ['addToBook', 1150],
])(
  'a listed balance that differs from the book follows the answer %s',
  async (answer, expected) => {
    const book = await openBookWith(getLedger());
    await importContent(book, 'Name,Due\nRamesh,700', {
      answers: { differentBalances: answer },
    });
    expect((await readRupees(book)).owed).toEqual({ Ramesh: expected });
  },
);

test('a bill that was paid since the last export can take its new amounts', async () => {
  const getBills = paid =>
    `Date,Bill No,Customer,Total,Received\n13/12/2026,7,Ramesh,500,${paid}`;
  const book = await openBookWith(getBills(0));
  await importContent(book, getBills(500), {
    answers: { changedRows: 'useFile' },
  });
  expect(await readRupees(book)).toMatchObject({
    owed: { Ramesh: 0 },
    moneyIn: 500,
  });
});

test('an entry that the owner deleted does not come back', async () => {
  const book = await openBookWith(getLedger());
  const { id } = (await listEntries(book)).at(-1);
  await book.write(tx => moveToBin(tx, 'entries', id));
  const plan = await planContent(book, getLedger());
  expect([countChanges(plan.changes), listKinds(plan)]).toEqual([
    0,
    ['deletedRows'],
  ]);
});

test('a party renamed since its import is still the same party', async () => {
  const book = await openBookWith(getLedger());
  const [{ id }] = await book.read(listParties);
  await book.write(tx => saveParty(tx, { id, name: 'Tea Stall' }));
  expect(countChanges((await planContent(book, getLedger())).changes)).toBe(0);
});

test('a row that was typed by hand is asked about and left out', async () => {
  const book = await openBookWithParty();
  await book.write(tx =>
    saveEntry(
      tx,
      entryOf({
        kind: 'credit',
        partyId: 'ram',
        amountMinor: 5000,
        date: '2026-12-15',
      }),
    ),
  );
  const { plan } = await importContent(book, getLedger());
  expect([await readRupees(book), listKinds(plan)]).toEqual([
    LEDGER,
    ['typedAlready'],
  ]);
});

test.each([
  ['another case and spacing', ' RAMESH ,', false, []],
  [
    'another name with its phone',
    'Tea Stall,+91 98765 00001',
    false,
    ['sameParty'],
  ],
  ['its name with another phone', 'Ramesh,9000000000', true, ['sameParty']],
  ['its name in another script', 'रमेश जी,', true, ['sameParty']],
  ['an unrelated name', 'Sita,', true, []],
])('a party is matched against %s', async (_, cells, isNew, questions) => {
  const plan = await planContent(
    await openBookWithParty({ phone: '9876500001' }),
    `Name,Phone,Due\n${cells},5`,
  );
  expect([plan.parties[0].isNew, listKinds(plan)]).toEqual([isNew, questions]);
});

test('two listed people with one name and different phones stay two', async () => {
  const list = 'Name,Phone,Due\nRamesh,9876500001,5\nRamesh,9876500002,6';
  const parties = await (await openBookWith(list, list)).read(listParties);
  expect(parties.map(({ balanceMinor }) => balanceMinor).sort()).toEqual([
    500, 600,
  ]);
});

const MODES =
  'Date,Mode,In\n13/12/2026,Cash,1\n13/12/2026,PhonePe,2\n13/12/2026,HDFC Bank,3';
const listAccountNames = async book =>
  active((await book.read(getCatalog)).accounts)
    .map(({ name }) => name)
    .sort();

test('accounts beyond the free two are mapped onto those', async () => {
  const book = await openEmptyBook();
  const { plan } = await importContent(book, MODES);
  expect([
    await listAccountNames(book),
    listKinds(plan),
    plan.moneyInMinor,
  ]).toEqual([['Cash', 'PhonePe'], ['account'], 600]);
});

test('Premium gets every account', async () => {
  const book = await openEmptyBook();
  await importContent(book, MODES, { tier: 'yearly' });
  expect(await listAccountNames(book)).toEqual([
    'Cash',
    'HDFC Bank',
    'PhonePe',
  ]);
});

test('an undo frees the account that the import added', async () => {
  const book = await openEmptyBook();
  await undoImport(book, (await importContent(book, MODES)).summary);
  expect(await listAccountNames(book)).toEqual(['Cash']);
});

test('an undo keeps a party that has a later entry', async () => {
  const book = await openEmptyBook();
  const { plan, summary } = await importContent(book, getLedger());
  await book.write(tx =>
    saveEntry(
      tx,
      entryOf({
        kind: 'credit',
        partyId: plan.parties[0].id,
        amountMinor: 900,
      }),
    ),
  );
  await undoImport(book, summary);
  expect((await readRupees(book)).owed).toEqual({ Ramesh: 9 });
});

test('a drawer that was counted before the import keeps its counted cash', async () => {
  const book = await openEmptyBook();
  const drawer = { accountId: 'cash', date: '2026-12-31' };
  await book.write(tx => closeDay(tx, drawer, 150000));
  await importContent(book, getCashbook());
  expect(await readRupees(book)).toEqual(CASHBOOK);
  expect(await book.read(tx => getCount(tx, drawer))).toMatchObject({
    differenceMinor: 0,
  });
});

test('a fixed row is imported', async () => {
  const book = await openEmptyBook();
  const list = 'Name,Due\nRamesh,ask later\nSita,5';
  const [{ rowId }] = (await planContent(book, list)).problems;
  await importContent(book, list, { fixes: { [rowId]: ['Ramesh', '70'] } });
  expect((await readRupees(book)).owed).toEqual({ Ramesh: 70, Sita: 5 });
});

const LONG_CASHBOOK = `Date,In\n${'13/12/2026,1\n'.repeat(1200)}`;

test('a cancelled import changes nothing', async () => {
  const book = await openEmptyBook();
  const { changes } = await planContent(book, LONG_CASHBOOK);
  const controller = new AbortController();
  const saving = saveImport(book, changes, '', 'free', {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(saving).rejects.toThrow(JobCancelledError);
  expect(await readRupees(book)).toEqual(EMPTY);
});

test.each([0, 1, 2, 3])(
  'an import whose storage fails after %i writes is whole or absent',
  async writeCount => {
    const storage = new FaultyStorage();
    const book = await openEmptyBook(storage);
    const { changes } = await planContent(book, LONG_CASHBOOK);
    storage.writesLeft = writeCount;
    const isSaved = await saveImport(book, changes, '', 'free').then(
      () => true,
      () => false,
    );
    storage.writesLeft = Infinity;
    expect((await readRupees(await Book.open(storage))).moneyIn).toBe(
      isSaved ? 1200 : 0,
    );
  },
);
