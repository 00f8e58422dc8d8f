import { colors } from '../../constants/colors';
import {
  CELL_PADDING_PT,
  FIGURE_FONT_PT,
  FIGURE_PADDING_PT,
  FONT_PT,
  LINE_PT,
} from './pageLayout';
import { PAPER_PARTS_CSS } from './paperParts';

/** Dark text on light fills only: iOS before 16.4 prints no backgrounds. */
export const REPORT_CSS = `${PAPER_PARTS_CSS}
body { font-size: ${FONT_PT}pt; line-height: ${LINE_PT}pt; color: ${colors.text}; }
section + section { page-break-before: always; }
h1 { font-size: 16pt; line-height: 22pt; color: ${colors.primary}; }
h2 { font-size: 12pt; line-height: 17pt; margin-top: 8pt; padding-top: 8pt; border-top: 1.5pt solid ${colors.primary}; }
p, .running { color: ${colors.secondaryText}; }
.running { display: flex; justify-content: space-between; padding-bottom: 6pt; }
.running span + span { white-space: nowrap; padding-left: 12pt; }
.figures { display: flex; flex-wrap: wrap; margin: 2pt 0 12pt; background: ${colors.strip}; border: 0.75pt solid ${colors.stripRule}; border-radius: 4pt; }
.figures div { flex: auto; padding: 6pt ${FIGURE_PADDING_PT}pt; }
.figures b { font-size: ${FIGURE_FONT_PT}pt; line-height: 16pt; white-space: nowrap; }
.figures div:last-child b { color: ${colors.primary}; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { page-break-inside: avoid; }
th, td { padding: ${CELL_PADDING_PT}pt ${(CELL_PADDING_PT / FONT_PT).toFixed(2)}em; text-align: left; vertical-align: top; white-space: pre-wrap; border-bottom: 0.75pt solid ${colors.stripRule}; }
th { color: ${colors.primary}; vertical-align: bottom; border-bottom-color: ${colors.primary}; }
.money { text-align: right; font-variant-numeric: tabular-nums; }
td.money { white-space: nowrap; }
.wrapped td.money { white-space: normal; }
.stacked { color: ${colors.secondaryText}; }
.total td { font-weight: bold; background: ${colors.strip}; }
.caption td { padding-top: ${LINE_PT + CELL_PADDING_PT}pt; font-weight: bold; color: ${colors.primary}; }
.pay td { font-size: ${FONT_PT}pt; padding: ${LINE_PT}pt 0 0 45%; white-space: normal; border: none; }
.notice td { padding: ${LINE_PT + CELL_PADDING_PT}pt; text-align: center; color: ${colors.secondaryText}; }
`;
