import { strFromU8, unzipSync } from 'fflate';
import { formatSharedString } from '../../../src/reports/writers/xlsx/parts';
import { createSheetName } from '../../../src/reports/writers/xlsx/sheetName';
import { STYLE_ATTRIBUTES } from '../../../src/reports/writers/xlsx/styles';
import { WorkbookWriter } from '../../../src/reports/writers/xlsx/workbookWriter';

/** Returns the XML of a workbook with one sheet, which has a note column and a money column. */
async function writeParts(fields) {
  const writer = new WorkbookWriter('INR');
  await writer.addSheet(
    {
      name: 'Sales',
      columnTypes: ['note', 'money'],
      frozenRowCount: 1,
      rows: [],
      ...fields,
    },
    {},
  );
  const parts = unzipSync(Buffer.from(await writer.finish({}), 'base64'));
  return {
    workbook: strFromU8(parts['xl/workbook.xml']),
    worksheet: strFromU8(parts['xl/worksheets/sheet1.xml']),
  };
}

test('a control character, and text that looks like its escape, are escaped', () => {
  expect(formatSharedString('a\u0001 _x0041_')).toContain(
    '>a_x0001_ _x005F_x0041_<',
  );
});

test.each([
  ["'[a]*b?'", [], 'a b'],
  ['SALES', ['Sales'], 'SALES (2)'],
  ['history', [], 'history (2)'],
  ['???', [], '(2)'],
  ['x'.repeat(40), ['x'.repeat(31)], `${'x'.repeat(27)} (2)`],
  ['🙂'.repeat(20), [], '🙂'.repeat(15)],
])('the title %j beside %j is the sheet %j', (title, usedNames, expected) => {
  expect(createSheetName(title, usedNames)).toBe(expected);
});

test('a header is tall enough for a title that wraps', async () => {
  const { worksheet } = await writeParts({
    rows: [{ cells: ['Note', 'Cash out with no category'], style: 'header' }],
  });
  expect(worksheet).toContain('<row r="1" ht="30">');
});

test.each([
  ['Bill 4471, delivered by the evening van', 30],
  ['Rice\nDal\nOil', 45],
])('the note %j wraps in a row of %i points', async (note, heightPt) => {
  const { worksheet } = await writeParts({ rows: [{ cells: [note, 500] }] });
  expect(worksheet).toContain(
    `<row r="1" ht="${heightPt}"><c r="A1"${STYLE_ATTRIBUTES.wrapped} t="s">`,
  );
});

test('a long title that is alone in its row does not wrap', async () => {
  const { worksheet } = await writeParts({
    rows: [{ cells: ['x'.repeat(80)] }],
  });
  expect(worksheet).toContain('<row r="1"><c r="A1" t="s">');
});

test('a sheet prints one page wide', async () => {
  const { worksheet } = await writeParts();
  expect(worksheet).toMatch(/fitToPage="1".*<pageSetup [^>]*fitToHeight="0"/);
});

test('the frozen rows repeat on each printed page', async () => {
  const { workbook } = await writeParts({ name: "Ram's", frozenRowCount: 5 });
  expect(workbook.replaceAll('&#39;', "'")).toContain(
    `"_xlnm.Print_Titles" localSheetId="0">'Ram''s'!$1:$5<`,
  );
});
