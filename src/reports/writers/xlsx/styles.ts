import { colors } from '../../../constants/colors';
import { plainAmount } from '../../../domain/money/amounts';
import { DECLARATION, MAIN_NAMESPACE } from './xml';

/** Excel's built-in `d-mmm-yy`. */
const DAY_FORMAT_ID = 15;
/** The first id that is free for a custom format. */
const MONEY_FORMAT_ID = 164;

interface StyleDefinition {
  numFmtId?: number;
  fontId?: number;
  fillId?: number;
  horizontal?: 'left' | 'right';
  wrapText?: 1;
}

const BOLD: StyleDefinition = { fontId: 1 };
const MONEY: StyleDefinition = {
  numFmtId: MONEY_FORMAT_ID,
  horizontal: 'right',
};
const HEADER: StyleDefinition = { ...BOLD, fillId: 2, wrapText: 1 };

/** The first applies to a cell that names no style. */
const CELL_STYLES = {
  plain: {},
  wrapped: { wrapText: 1 },
  bold: BOLD,
  day: { numFmtId: DAY_FORMAT_ID, horizontal: 'left' },
  money: MONEY,
  boldMoney: { ...MONEY, ...BOLD },
  textHeader: { ...HEADER, horizontal: 'left' },
  numberHeader: { ...HEADER, horizontal: 'right' },
} satisfies Record<string, StyleDefinition>;

export type CellStyle = keyof typeof CELL_STYLES;

/** The `s` attribute of a cell in each style. Defaults are left out, since compression takes time for every byte. */
export const STYLE_ATTRIBUTES = Object.fromEntries(
  Object.keys(CELL_STYLES).map((name, index) => [
    name,
    index === 0 ? '' : ` s="${index}"`,
  ]),
) as Record<CellStyle, string>;

export function formatStyles(currency: string): string {
  const font = '<sz val="11"/><name val="Calibri"/>';
  const headerColor = colors.strip.replace('#', 'FF').toUpperCase();
  const styles = Object.values<StyleDefinition>(CELL_STYLES).map(
    ({
      numFmtId = 0,
      fontId = 0,
      fillId = 0,
      horizontal = 'general',
      wrapText = 0,
    }) =>
      `<xf numFmtId="${numFmtId}" fontId="${fontId}" fillId="${fillId}" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1" applyAlignment="1">` +
      `<alignment horizontal="${horizontal}" wrapText="${wrapText}"/></xf>`,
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
