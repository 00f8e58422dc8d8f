// The XML parts of a workbook, as ECMA-376 (SpreadsheetML) defines them.
import { colors } from '../../../constants/colors';
import { plainAmount } from '../../../domain/money/amounts';
import { escapeHtml } from '../htmlText';
import type { Sheet } from './sheet';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
export const MIME_PREFIX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const SHEET_END = '</sheetData></worksheet>';
export const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';
export const SHARED_STRINGS_START = `${DECLARATION}<sst xmlns="${MAIN_NAMESPACE}">`;
export const SHARED_STRINGS_END = '</sst>';

const WIDTH_IN_CHARACTERS = {
  day: 13,
  count: 12,
  money: 18,
  name: 26,
  note: 36,
};

/** Excel's built-in `d-mmm-yy`. */
const DAY_FORMAT_ID = 15;
/** The first id that is free for a custom format. */
const MONEY_FORMAT_ID = 164;

/** Font 1 is bold, and fill 2 is the header's. */
const CELL_STYLES = {
  plain: { numFmtId: 0, fontId: 0, fillId: 0, alignment: 'general' },
  bold: { numFmtId: 0, fontId: 1, fillId: 0, alignment: 'general' },
  day: { numFmtId: DAY_FORMAT_ID, fontId: 0, fillId: 0, alignment: 'left' },
  money: {
    numFmtId: MONEY_FORMAT_ID,
    fontId: 0,
    fillId: 0,
    alignment: 'right',
  },
  boldMoney: {
    numFmtId: MONEY_FORMAT_ID,
    fontId: 1,
    fillId: 0,
    alignment: 'right',
  },
  textHeader: { numFmtId: 0, fontId: 1, fillId: 2, alignment: 'left' },
  numberHeader: { numFmtId: 0, fontId: 1, fillId: 2, alignment: 'right' },
};

export type CellStyle = keyof typeof CELL_STYLES;

export const STYLE_INDEXES = Object.fromEntries(
  Object.keys(CELL_STYLES).map((name, index) => [name, index]),
) as Record<CellStyle, number>;

/** A character that XML cannot hold is written `_xHHHH_`, and so is the underscore of text that looks like such an escape. */
function escapeText(text: string): string {
  return escapeHtml(text).replace(
    /[^\t\n -\ufffd]|_(?=x[\da-fA-F]{4}_)/g,
    character =>
      `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

export function formatSharedString(text: string): string {
  return `<si><t xml:space="preserve">${escapeText(text)}</t></si>`;
}

const getSheetTarget = (sheetIndex: number): string =>
  `worksheets/sheet${sheetIndex + 1}.xml`;

export const getSheetPath = (sheetIndex: number): string =>
  `xl/${getSheetTarget(sheetIndex)}`;

export function formatSheetStart({
  columnTypes,
  frozenRowCount,
}: Sheet): string {
  const columns = columnTypes.map(
    (type, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${WIDTH_IN_CHARACTERS[type]}" customWidth="1"/>`,
  );
  return [
    `${DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">`,
    '<sheetViews><sheetView workbookViewId="0">',
    `<pane ySplit="${frozenRowCount}" topLeftCell="A${frozenRowCount + 1}" activePane="bottomLeft" state="frozen"/>`,
    '</sheetView></sheetViews>',
    `<cols>${columns.join('')}</cols><sheetData>`,
  ].join('');
}

function formatStyles(currency: string): string {
  const font = '<sz val="11"/><name val="Calibri"/>';
  const headerColor = colors.strip.replace('#', 'FF').toUpperCase();
  const styles = Object.values(CELL_STYLES).map(
    ({ numFmtId, fontId, fillId, alignment }) =>
      `<xf numFmtId="${numFmtId}" fontId="${fontId}" fillId="${fillId}" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1" applyAlignment="1">` +
      `<alignment horizontal="${alignment}" wrapText="${fillId === 0 ? 0 : 1}"/></xf>`,
  );
  return [
    `${DECLARATION}<styleSheet xmlns="${MAIN_NAMESPACE}">`,
    `<numFmts count="1"><numFmt numFmtId="${MONEY_FORMAT_ID}" formatCode="#,##${plainAmount(0, currency)}"/></numFmts>`,
    `<fonts count="2"><font>${font}</font><font><b/>${font}</font></fonts>`,
    // Excel reserves the first two fills.
    '<fills count="3"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>',
    `<fill><patternFill patternType="solid"><fgColor rgb="${headerColor}"/></patternFill></fill></fills>`,
    '<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>',
    '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>',
    `<cellXfs count="${styles.length}">${styles.join('')}</cellXfs>`,
    '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>',
    '</styleSheet>',
  ].join('');
}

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

/** Returns, by path, every part of a workbook but its sheets and shared strings. */
export function createPackageParts(
  sheetNames: readonly string[],
  currency: string,
): Record<string, string> {
  // The sheets come first, so that a sheet's relationship id is its number.
  const parts: Part[] = [
    ...sheetNames.map((_name, index) => ({
      type: 'worksheet',
      target: getSheetTarget(index),
    })),
    { type: 'styles', target: 'styles.xml' },
    { type: 'sharedStrings', target: 'sharedStrings.xml' },
  ];
  const sheets = sheetNames.map(
    (name, index) =>
      `<sheet name="${escapeText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': formatContentTypes([
      { type: 'sheet.main', target: 'workbook.xml' },
      ...parts,
    ]),
    '_rels/.rels': formatRelationships([
      { type: 'officeDocument', target: 'xl/workbook.xml' },
    ]),
    'xl/workbook.xml': `${DECLARATION}<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': formatRelationships(parts),
    'xl/styles.xml': formatStyles(currency),
  };
}
