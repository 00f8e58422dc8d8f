// The parts of a workbook's package, as ECMA-376 (SpreadsheetML) defines them.
import type { Sheet } from './sheet';
import { formatStyles } from './styles';
import { DECLARATION, escapeText, MAIN_NAMESPACE, SCHEMAS } from './xml';

/** What the workbook part records of a sheet. `name` is valid and unique. */
export type SheetListing = Pick<Sheet, 'name' | 'frozenRowCount'>;

const RELATIONSHIP_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
export const MIME_PREFIX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';
export const SHARED_STRINGS_START = `${DECLARATION}<sst xmlns="${MAIN_NAMESPACE}">`;
export const SHARED_STRINGS_END = '</sst>';

export function formatSharedString(text: string): string {
  return `<si><t xml:space="preserve">${escapeText(text)}</t></si>`;
}

const getSheetTarget = (sheetIndex: number): string =>
  `worksheets/sheet${sheetIndex + 1}.xml`;

export const getSheetPath = (sheetIndex: number): string =>
  `xl/${getSheetTarget(sheetIndex)}`;

interface Part {
  type: string;
  target: string;
}

function formatRelationships(parts: readonly Part[]): string {
  const relationships = parts.map(
    ({ type, target }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return `${DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relationships.join('')}</Relationships>`;
}

function formatContentTypes(parts: readonly Part[]): string {
  return [
    `${DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">`,
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    ...parts.map(
      ({ type, target }) =>
        `<Override PartName="/xl/${target}" ContentType="${MIME_PREFIX}.${type}+xml"/>`,
    ),
    '</Types>',
  ].join('');
}

function formatWorkbook(sheets: readonly SheetListing[]): string {
  const sheetElements = sheets.map(
    ({ name }, index) =>
      `<sheet name="${escapeText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  // Repeats a sheet's frozen rows on each printed page.
  const printTitles = sheets.map(
    ({ name, frozenRowCount }, index) =>
      `<definedName name="_xlnm.Print_Titles" localSheetId="${index}">'${escapeText(name.replaceAll("'", "''"))}'!$1:$${frozenRowCount}</definedName>`,
  );
  return [
    `${DECLARATION}<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">`,
    '<bookViews><workbookView/></bookViews>',
    `<sheets>${sheetElements.join('')}</sheets>`,
    `<definedNames>${printTitles.join('')}</definedNames>`,
    '</workbook>',
  ].join('');
}

/** Returns, by path, every part of a workbook but its sheets and shared strings. */
export function createPackageParts(
  sheets: readonly SheetListing[],
  currency: string,
): Record<string, string> {
  // The sheets come first, so that a sheet's relationship id is its number.
  const parts: Part[] = [
    ...sheets.map((_sheet, index) => ({
      type: 'worksheet',
      target: getSheetTarget(index),
    })),
    { type: 'styles', target: 'styles.xml' },
    { type: 'sharedStrings', target: 'sharedStrings.xml' },
  ];
  return {
    '[Content_Types].xml': formatContentTypes([
      { type: 'sheet.main', target: 'workbook.xml' },
      ...parts,
    ]),
    '_rels/.rels': formatRelationships([
      { type: 'officeDocument', target: 'xl/workbook.xml' },
    ]),
    'xl/workbook.xml': formatWorkbook(sheets),
    'xl/_rels/workbook.xml.rels': formatRelationships(parts),
    'xl/styles.xml': formatStyles(currency),
  };
}
