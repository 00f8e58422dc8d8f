import { execFileSync } from 'node:child_process';
import { strFromU8, unzipSync } from 'fflate';
import { replay } from '../../../dev/replay/replay';
import { saveParty } from '../../../src/database';
import { ALL_TIME } from '../../../src/domain/calendar/days';
import { REPORT_KINDS } from '../../../src/reports';
import { openShop, saveAll } from '../support/books';
import { csvOf, fileOf, gave, got, MARCH, sheetOf, STATEMENT } from './support';

const EMPTY = 'No entries in this period';
const ENTRIES = [
  gave('02-28', 1000),
  gave('03-01', 500, { dueDate: '2026-03-15', note: 'Rice' }),
  got('03-31', 200),
  gave('04-01', 77),
];
const MARCH_CSV =
  '\ufeffDate,Details,Note,Due date,Previous balance,Gave,Got,Balance\r\n' +
  '2026-03-01,Sale,Rice,2026-03-15,1000.00,500.00,,1500.00\r\n' +
  '2026-03-31,Payment (Cash),,,1500.00,,200.00,1300.00\r\n' +
  ',Closing balance,,,1000.00,500.00,200.00,1300.00\r\n';

async function bookWith(entries) {
  const { book } = await openShop();
  await saveAll(book, entries);
  return book;
}

const replayed = (currency, entries) =>
  replay({
    business: { name: 'Shop', ownerName: 'Owner', currency },
    today: '2027-01-07',
    parties: [{ id: 'ram', type: 'customer', name: 'Ramesh' }],
    steps: entries.map((entry, n) => ({
      op: 'add',
      entry: { id: `e${n}`, accountId: 'cash', ...entry },
    })),
    statement: { partyId: 'ram', ...MARCH },
  });

test('a statement’s CSV is a byte-order mark, a header, the entries of both end days and the closing balance', async () => {
  expect(await fileOf(await bookWith(ENTRIES), STATEMENT, 'csv')).toEqual({
    name: 'Statement_Ramesh_2026-03-01_2026-03-31.csv',
    mime: 'text/csv',
    encoding: 'utf8',
    content: MARCH_CSV,
  });
  expect((await replayed('INR', ENTRIES)).statementCsv).toBe(MARCH_CSV);
});

test.each([
  ['INR', '-125000.00'],
  ['JPY', '-12500000'],
  ['JOD', '-12500.000'],
])('an advance in %s is the plain number %s', async (currency, number) => {
  const { statementCsv } = await replayed(currency, [got('03-02', 125_000)]);
  expect(statementCsv.trim().split(',').at(-1)).toBe(number);
});

test('a workbook gives the previous balance a row, and has real numbers and dates', async () => {
  const day = text => new Date(text);
  expect((await sheetOf(await bookWith(ENTRIES), STATEMENT)).slice(4)).toEqual([
    ['Date', 'Details', 'Note', 'Due date', 'Gave', 'Got', 'Balance'],
    [null, 'Previous balance', null, null, null, null, 1000],
    [day('2026-03-01'), 'Sale', 'Rice', day('2026-03-15'), 500, null, 1500],
    [day('2026-03-31'), 'Payment (Cash)', null, null, null, 200, 1300],
    [null, 'Closing balance', null, null, 500, 200, 1300],
  ]);
});

test.each(['Pacific/Kiritimati', 'Asia/Kolkata', 'America/Los_Angeles'])(
  'in %s a workbook holds 1 April 2027 as 46478',
  TZ => {
    const table = {
      title: 'Sheet',
      business: { name: 'Shop', currency: 'INR' },
      period: MARCH,
      columns: [{ key: 'date', title: 'Date', holds: 'day' }],
      rows: [{ date: { day: '2027-04-01' } }],
      closing: {},
    };
    const script = `require('./src/reports/writers/xlsx').writeXlsx(${JSON.stringify(table)}, { t: String }).then(console.log)`;
    const base64 = execFileSync(
      process.execPath,
      ['--import', 'tsx', '-e', script],
      { env: { ...process.env, TZ }, encoding: 'utf8' },
    );
    const parts = unzipSync(Buffer.from(base64, 'base64'));
    expect(strFromU8(parts['xl/worksheets/sheet1.xml'])).toContain(
      '<v>46478</v>',
    );
  },
);

test.each(REPORT_KINDS.filter(kind => kind !== 'openBills'))(
  'an empty period says so in each format: %s',
  async kind => {
    const book = await bookWith([gave('02-10', 1000), gave('04-01', 5)]);
    const request = { ...STATEMENT, kind, scope: 'cash' };
    expect(Object.values((await csvOf(book, request)).at(-1))).toContain(EMPTY);
    expect((await sheetOf(book, request)).flat()).toContain(EMPTY);
    expect((await fileOf(book, request, 'pdf')).html).toContain(EMPTY);
  },
);

test('an empty statement still gives the balance', async () => {
  const book = await bookWith([gave('02-10', 1000)]);
  expect(await csvOf(book, STATEMENT)).toMatchObject([
    {
      Details: 'Closing balance',
      Note: EMPTY,
      'Previous balance': '1000.00',
      Balance: '1000.00',
    },
  ]);
  expect((await sheetOf(book, STATEMENT)).at(-1).at(-1)).toBe(1000);
  expect((await fileOf(book, STATEMENT, 'pdf')).html).toMatch(
    /Closing balance.*₹1,000\.00/,
  );
});

test.each([
  ['2" pipe, red\nsecond line', ''],
  ['श्री लक्ष्मी; عمران <b> &amp;', ''],
  ['=1+1', "'"],
  ['+91 98765 43210', "'"],
  ['-200', "'"],
  ['@SUM(A1)', "'"],
])('the note %j stays one cell of text', async (note, csvGuard) => {
  const book = await bookWith([got('03-02', 200, { note })]);
  const [row] = await csvOf(book, STATEMENT);
  expect([row.Note, row.Balance]).toEqual([csvGuard + note, '-200.00']);
  const cells = (await sheetOf(book, STATEMENT)).at(-2);
  expect([cells[2], cells.at(-1)]).toEqual([note, -200]);
});

test.each([
  ['../A/B: "C" & Sons? 100% #1', 'A-B-C-Sons-100-1_'],
  ['श्री लक्ष्मी', 'श्री-लक्ष्मी_'],
  ['❤️', ''],
  ['क'.repeat(60), `${'क'.repeat(40)}_`],
])(
  'the party %j gives a file name that any phone takes',
  async (name, part) => {
    const book = await bookWith([]);
    await book.write(tx =>
      saveParty(tx, { id: 'ram', type: 'customer', name }),
    );
    const period = { from: ALL_TIME.from, to: '2026-03-31' };
    const file = await fileOf(book, { ...STATEMENT, period }, 'pdf');
    expect(file.name).toBe(`Statement_${part}Up-to-2026-03-31.pdf`);
  },
);

test('a PDF’s page holds each name as typed, apart from the text around it', async () => {
  const notes = ['श्री लक्ष्मी', 'عمران', '<b>'];
  const book = await bookWith(notes.map(note => gave('03-02', 1, { note })));
  const { html } = await fileOf(book, STATEMENT, 'pdf');
  for (const text of ['श्री लक्ष्मी', 'عمران', '&#60;b&#62;'])
    expect(html).toContain(`<td><bdi>${text}</bdi></td>`);
});

test('a report follows the app’s language, built-in names too', async () => {
  const book = await bookWith(ENTRIES);
  const hindi = { language: 'hi' };
  expect((await csvOf(book, STATEMENT, hindi))[1]).toMatchObject({
    ब्योरा: 'भुगतान (नकद)',
    बाकी: '1300.00',
  });
  for (const kind of REPORT_KINDS) {
    const rows = await sheetOf(
      book,
      { ...STATEMENT, kind, scope: 'all', partyType: 'customer' },
      hindi,
    );
    expect(rows[4].join('')).not.toMatch(/[a-z]/);
  }
});
