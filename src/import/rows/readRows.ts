import { findAction, findStatus } from '../cells/actions';
import { type Reading, recordCheck } from '../reading';
import { forEachInSteps } from '../steps';
import type { Table } from '../tables/findTables';
import type { Layout } from '../tables/layouts';
import { isMoneyRole } from '../tables/roles';
import { listsEntries } from '../tables/shapes';
import { hasTerm } from '../tables/columns';
import {
  findPartyType,
  isReportTitle,
  listTitleFigures,
} from '../tables/titles';
import { ColumnTotals } from './columnTotals';
import { hasAmounts, RowParser } from './parseRow';
import { getCells, reportProblem } from './problems';
import type { Row } from './row';
import { dropDetailRows, dropRepeatedBills } from './detailRows';
import { createAmountJoiner } from './splitAmounts';

const EMPTY_TABLE_CAPTION =
  /^no (?:data|entries|records|transactions|open bills)\b|कोई .+ नहीं$/i;

const isDated = ({ shape, roles }: Layout): boolean =>
  listsEntries(shape) && roles.includes('date');

const hasMovement = ({ amounts }: Row): boolean =>
  Object.entries(amounts).some(
    ([role, amountMinor]) =>
      amountMinor !== 0 && role !== 'balance' && role !== 'opening',
  );

/** Parses the rows, and applies each heading row, such as a lone name or date, to the rows below it. */
async function parseRows(
  reading: Reading,
  layout: Layout,
  table: Table,
): Promise<Row[]> {
  const parser = new RowParser(reading, layout, table);
  const rows: Row[] = [];
  let section: Partial<Pick<Row, 'name' | 'date' | 'partyType'>> = {};
  const joinSplitAmounts = createAmountJoiner(reading, layout, table);
  await forEachInSteps(table.rows, reading.pause, (_, index) => {
    const cells = getCells(reading, table, table.firstRowNumber + index);
    const [firstCell, secondCell] = cells.filter(cell =>
      /[\p{L}\p{Nd}?]/u.test(cell),
    );
    if (!firstCell || (!secondCell && EMPTY_TABLE_CAPTION.test(firstCell)))
      return;
    const row = parser.parse(
      joinSplitAmounts(cells),
      table.firstRowNumber + index,
    );
    if (!secondCell && !hasAmounts(row)) {
      if (row.date) section = { ...section, date: row.date };
      else if (isReportTitle(firstCell))
        section = {
          partyType: findPartyType([firstCell]) ?? section.partyType,
        };
      else if (layout.shape === 'balances') {
        if (row.name && !row.label && !row.name.includes(':')) rows.push(row);
      } else if (
        !row.label &&
        (layout.roles.includes('name') ||
          layout.shape === 'bills' ||
          /^[^\d:]+:/.test(firstCell) ||
          (index < 2 && layout.shape === 'entries') ||
          section.name) &&
        (row.name || firstCell === cells[0])
      )
        section = { ...section, name: firstCell.replace(/^[^:]*: ?/, '') };
      return;
    }
    if (!row.label || row.label === 'opening') {
      if (row.date || row.billNumber || row.label)
        row.name ||= section.name ?? '';
      if (row.name || row.note) row.date ??= section.date;
    }
    row.partyType ??= section.partyType;
    rows.push(row);
  });
  return rows;
}

const hasText = (row: Row): boolean =>
  Boolean(
    row.name || row.note || row.typeText || row.billNumber || row.category,
  );

function isTotalRow(
  layout: Layout,
  row: Row,
  totals: ColumnTotals,
  { index, above, isLast }: { index: number; above?: Row; isLast: boolean },
): boolean {
  const isNamed = row.name !== '' && layout.shape !== 'entries';
  switch (row.label) {
    case 'total':
      return row.date ? totals.isTotal(row) : true;
    case 'possibleTotal':
      return row.date || isNamed ? index > 1 && totals.isTotal(row) : true;
    case 'closing':
      return layout.shape === 'balances' || layout.shape === 'bills';
    default:
      if (row.label || row.date || hasText(row)) return false;
      // Bare figures below described rows are a total even where they do not add up.
      return (
        totals.isTotal(row) ||
        (isDated(layout) &&
          above !== undefined &&
          hasText(above) &&
          isLast &&
          !('balance' in row.amounts))
      );
  }
}

function isVoid(
  { shape, topic }: Layout,
  { action, typeText, status, name, details, category, account }: Row,
): boolean {
  // A debt that is written off is among the expenses, but no money moves.
  if (topic === 'expenses' && !account && findAction(category) === 'writeOff')
    return true;
  // In a cashbook, an order's row is the advance that was paid on it.
  return (
    (action === 'skip' &&
      (shape !== 'cash' || findStatus(typeText) === 'void')) ||
    status === 'void' ||
    (shape === 'daybook' ? [name] : [name, details]).some(
      text =>
        /^\W*(?:cancell?ed|void|estimate)\W*$/i.test(text) && findAction(text),
    )
  );
}

/** Gives an undated row the date of the row above. Returns false if the row is to be left out. */
function fillDate(
  reading: Reading,
  layout: Layout,
  row: Row,
  above: Row | undefined,
  followsTotal: boolean,
): boolean {
  // Undated rows below a total are a summary, such as totals by category.
  if (
    followsTotal &&
    layout.shape === 'cash' &&
    !('balance' in row.amounts) &&
    !row.note
  )
    return false;
  if (!above?.date || followsTotal) {
    reportProblem(reading, layout, row, 'dateMissing');
    return false;
  }
  row.date = above.date;
  const answer = reading.questions.askUnlessVerified({
    kind: 'undatedRows',
    key: layout.key,
    count: row.number,
    options: ['dateAbove', 'skip'],
    suggested: 'dateAbove',
  });
  return answer === 'dateAbove';
}

function checkTitleTotals(
  reading: Reading,
  layout: Layout,
  table: Table,
  totals: ColumnTotals,
): void {
  const parser = new RowParser(reading, layout, table);
  for (const { term, cell } of listTitleFigures(table)) {
    const cells = layout.columns.map(({ term: columnTerm, index }) =>
      columnTerm === term && isMoneyRole(layout.roles[index] ?? 'unused')
        ? cell
        : '',
    );
    if (cells.filter(Boolean).length !== 1) continue;
    for (const figure of totals.compare(parser.parse(cells, 0)))
      recordCheck(reading, { sheetName: table.sheet.name, ...figure });
  }
}

/** Returns the entry, opening and closing rows of a layout. Totals are checked, and unreadable rows reported. */
export async function readRows(
  reading: Reading,
  layout: Layout,
): Promise<Row[]> {
  const result: Row[] = [];
  let totals = new ColumnTotals(layout);
  for (const [tableIndex, table] of layout.tables.entries()) {
    if (
      table.sheet !== layout.tables[tableIndex - 1]?.sheet ||
      table.sideIndex !== undefined
    )
      totals = new ColumnTotals(layout);
    let rows = await parseRows(reading, layout, table);
    if (isDated(layout)) rows = dropDetailRows(rows);
    if (hasTerm(layout.columns, 'item'))
      rows = dropRepeatedBills(reading, layout, rows);

    let above: Row | undefined;
    let followsTotal = false;
    await forEachInSteps(rows, reading.pause, (row, index) => {
      const isLast =
        index === rows.length - 1 || rows[index + 1]?.label === 'closing';
      if (isTotalRow(layout, row, totals, { index, above, isLast })) {
        // A total above the rows has nothing to be compared with yet.
        if (above) totals.check(reading, row);
        followsTotal = true;
        return;
      }
      if (row.label === 'opening' || row.label === 'closing') {
        if (
          row.label === 'opening' &&
          row.fault?.cause === 'amountInvalid' &&
          /\d|#/.test(row.fault.cell)
        )
          return reportProblem(
            reading,
            layout,
            row,
            row.fault.cause,
            row.fault.cell,
          );
        if (Object.keys(row.amounts).length === 0) return;
        if (row.fault?.cause === 'dateInFuture') row.date = undefined;
        totals.add(row, row.label);
        if (row.label === 'opening' && row.date)
          [above, followsTotal] = [row, false];
        result.push(row);
        return;
      }
      row.label = undefined;
      if (isVoid(layout, row)) {
        reading.skippedCount++;
        totals.add(row, 'skipped');
        return;
      }
      const isCaption =
        !row.date &&
        !hasAmounts(row) &&
        (isDated(layout) || !(row.name || row.billNumber));
      if (
        isCaption &&
        !/\d/.test(row.fault?.cause === 'amountInvalid' ? row.fault.cell : '')
      )
        return;
      if (row.fault)
        return reportProblem(
          reading,
          layout,
          row,
          row.fault.cause,
          row.fault.cell,
        );
      const needsAmount =
        layout.shape !== 'balances' ||
        (reading.source.format === 'lines' && !row.phone);
      if (needsAmount && Object.keys(row.amounts).length === 0)
        return reportProblem(reading, layout, row, 'amountMissing');
      if (
        isDated(layout) &&
        !row.date &&
        !(
          hasMovement(row) &&
          fillDate(reading, layout, row, above, followsTotal)
        )
      )
        return;
      totals.add(row, 'entry');
      result.push(row);
      [above, followsTotal] = [row, false];
    });
    if (
      !layout.tables.some(
        other => other !== table && other.sheet === table.sheet,
      )
    )
      checkTitleTotals(reading, layout, table, totals);
  }
  return result;
}
