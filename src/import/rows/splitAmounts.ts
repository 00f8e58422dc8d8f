import type { Reading } from '../reading';
import { listSampleRows } from '../tables/columns';
import type { Table } from '../tables/findTables';
import type { Layout } from '../tables/layouts';
import { isMoneyRole } from '../tables/roles';

type Cells = readonly string[];

/** An amount with digit grouping, up to the end of a cell: `1,250` or `Rs 1,25,000.50 Dr`. */
const GROUPED_AMOUNT =
  /^[^\d,]*\d{1,3}(?:,\d\d)*(?:,\d{3})+(?:\.\d+)?(?: ?[DC]r|\/-|\))?(?=,|$)/i;
const STARTS_WITH_DIGIT = /^\d/;

interface AmountColumn {
  index: number;
  /** Figures are expected after it, so only a row with an extra cell is suspect. */
  needsExtraCell: boolean;
  suggested: 'oneAmount' | 'separateCells';
}

/** Returns the number of cells in a full row. Some programs end every row with a comma. */
function getRowWidth(sampleRows: Cells[], columnCount: number): number {
  const hasTrailingComma = sampleRows.every(
    row => row.length > columnCount && !row.at(-1),
  );
  return hasTrailingComma ? columnCount + 1 : columnCount;
}

function listAmountColumns(
  roles: Layout['roles'],
  sampleRows: Cells[],
  rowWidth: number,
): AmountColumn[] {
  const hasNoShortRow = sampleRows.every(row => row.length >= rowWidth);
  const hasNoLongRow = sampleRows.every(row => row.length <= rowWidth);
  const writesEmptyCells = hasNoShortRow && sampleRows.some(row => !row.at(-1));
  return roles.flatMap((role, index) => {
    if (!isMoneyRole(role)) return [];
    const nextRole = roles[index + 1];
    const nextHoldsFigures =
      sampleRows.length > 1 &&
      hasNoLongRow &&
      sampleRows.every(row => STARTS_WITH_DIGIT.test(row[index + 1] ?? ''));
    return {
      index,
      needsExtraCell:
        writesEmptyCells ||
        nextRole === 'billNumber' ||
        (nextRole === 'unused' && nextHoldsFigures) ||
        roles.slice(index + 1).some(isMoneyRole),
      suggested: nextHoldsFigures ? 'separateCells' : 'oneAmount',
    };
  });
}

/**
 * In CSV that was typed without quotes, the comma of `1,250` splits it across cells. Returns a function
 * that asks about such cells, once for each column, and joins them if they are one amount.
 */
export function createAmountJoiner(
  { source, questions }: Reading,
  { key, roles }: Layout,
  table: Table,
): (cells: Cells) => Cells {
  if (source.delimiter !== ',' || table.sideIndex !== undefined)
    return cells => cells;
  const sampleRows = listSampleRows([table]);
  const rowWidth = getRowWidth(sampleRows, roles.length);
  const amountColumns = listAmountColumns(roles, sampleRows, rowWidth);

  return originalCells => {
    let cells = originalCells;
    for (const { index, needsExtraCell, suggested } of amountColumns) {
      if (needsExtraCell && cells.length <= rowWidth) continue;
      if (!STARTS_WITH_DIGIT.test(cells[index + 1] ?? '')) continue;
      // A row that quotes one grouped figure quotes them all.
      if (originalCells.some(cell => /\d,\d/.test(cell))) continue;
      const amount = GROUPED_AMOUNT.exec(cells.slice(index).join(','))?.[0];
      if (!amount) continue;
      const answer = questions.ask({
        kind: 'splitAmount',
        key: `${key}/${index}`,
        subject: amount,
        options: ['oneAmount', 'separateCells'],
        suggested,
      });
      if (answer !== 'oneAmount') continue;
      const nextIndex = index + amount.split(',').length;
      cells = [...cells.slice(0, index), amount, ...cells.slice(nextIndex)];
    }
    return cells;
  };
}
