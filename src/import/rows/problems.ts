import type { Reading, RowProblemCause } from '../reading';
import type { Table } from '../tables/findTables';
import type { Layout } from '../tables/layouts';
import { getRowId } from './parseRow';
import type { Row } from './row';

/** Returns a row's cells as the owner fixed them, or else as the file has them. */
export const getCells = (
  { fixes }: Reading,
  table: Table,
  rowNumber: number,
): string[] =>
  fixes[getRowId(table, rowNumber)] ??
  table.rows[rowNumber - table.firstRowNumber] ??
  [];

export function reportProblem(
  reading: Reading,
  layout: Layout,
  { table, number }: Row,
  cause: RowProblemCause,
  cell = '',
): void {
  reading.problems.push({
    rowId: getRowId(table, number),
    sheetName: table.sheet.name,
    rowNumber: number,
    cause,
    cell,
    cells: getCells(reading, table, number),
    layoutKey: layout.key,
  });
}
