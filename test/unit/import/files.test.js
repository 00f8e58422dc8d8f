import { zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CFB } from 'xlsx';
import { readBookFigures } from '../../../dev/import/importFile';
import expectedFigures from '../../cases/import/expected.json';
import {
  buildWorkbook,
  importContent,
  openEmptyBook,
  planContent,
  testSample,
} from './support';

test.each(Object.entries(expectedFigures))(
  'the sample %s gives its figures',
  async (fileName, expected) => {
    const book = await openEmptyBook();
    const { plan } = await importContent(
      book,
      readFileSync(join(__dirname, '../../cases/import', fileName)),
      { fileName },
    );
    expect(await readBookFigures(book)).toMatchObject(expected);
    expect([...plan.problems, ...plan.mismatches]).toEqual([]);
  },
);

describe('one list is read alike as', () => {
  const text = 'Name,Due\r\n"Café, Nord","1,250.50"\r\n';
  const sheets = { Sheet1: 'Name|Due\nCafé, Nord|1250.5' };
  const variants = {
    'UTF-8 with a byte-order mark': Buffer.from(`\ufeff${text}`),
    'UTF-16': Buffer.from(`\ufeff${text}`, 'utf16le'),
    'windows-1252': Buffer.from(text, 'latin1'),
    'semicolons under a title with commas':
      'sep=;\nStores, Mill Road, Kanpur\nName;Due\nCafé, Nord;1.250,50',
    'cells pasted from a spreadsheet': 'Name\tDue\nCafé, Nord\t1,250.50',
    'fields with a space after each comma':
      'Name, Due\n"Café, Nord", "1,250.50"',
    'fields with a space after some commas':
      'Name, Due\n"Café, Nord","1,250.50"',
    XLS: buildWorkbook(sheets, 'biff8'),
    'an HTML table':
      '<html><table><tr><td>Name</td><td>Due</td></tr><tr><td>Café, Nord</td><td>1,250.50</td></tr></table></html>',
  };
  for (const [title, content] of Object.entries(variants))
    testSample(title, content, { owed: { 'Café, Nord': 1250.5 } });
});

testSample(
  'a name that looks like a formula stays text',
  "Name,Due\n=1+1,5\n'@SUM(A1),6",
  { owed: { '=1+1': 5, '@SUM(A1)': 6 } },
);

function buildEncryptedWorkbook() {
  const container = CFB.utils.cfb_new();
  for (const name of ['/EncryptionInfo', '/EncryptedPackage'])
    CFB.utils.cfb_add(container, name, Buffer.alloc(64));
  return CFB.write(container, { type: 'buffer' });
}

test.each([
  ['empty', () => ' \n'],
  ['noTable', () => 'Name,Due\n'],
  ['pdf', () => '%PDF-1.7'],
  ['password', buildEncryptedWorkbook],
  ['unsupported', () => zipSync({ 'photo.jpg': new Uint8Array(4) })],
  ['damaged', () => buildWorkbook({ Sheet1: 'Name|Due' }).subarray(0, 900)],
  ['encoding', () => Buffer.from('Name,Due\n\xc4\xe5\xed\xe5,5', 'latin1')],
  ['unclosedQuote', () => 'Name,Due\n"Ramesh,5\nSita,6'],
  ['textTooLarge', () => Buffer.alloc(25_000_001, 'a')],
  ['textTooLong', () => `Name,Due\n${'a,1\n'.repeat(120_000)}`],
  [
    'unpackedTooLarge',
    () =>
      zipSync({ 'xl/workbook.xml': new Uint8Array(40_000_001) }, { level: 1 }),
  ],
])('a file is refused as %s', async (code, buildContent) => {
  await expect(
    planContent(await openEmptyBook(), buildContent()),
  ).rejects.toMatchObject({ code });
});
