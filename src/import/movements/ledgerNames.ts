import { MAX_NAME } from '../../domain/records';
import { truncateText } from '../../utils/text';
import type { Reading } from '../reading';
import { getRowId } from '../rows/parseRow';
import type { Row } from '../rows/row';
import type { Table } from '../tables/findTables';
import type { Layout } from '../tables/layouts';
import { findLedgerName } from '../tables/titles';

/** Names the party of every row in a layout that has no name column, unless heading rows have named them. */
export function assignLedgerNames(
  { questions, source }: Reading,
  { tables }: Layout,
  rows: Row[],
): void {
  if (rows.every(row => row.name || row.label)) {
    rows.forEach((row, index) => (row.name ||= rows[index - 1]?.name ?? ''));
    return;
  }
  const names = new Map<Table, string>();
  tables.forEach((table, index) => {
    const previous = tables[index - 1];
    const { name, isGuess } = findLedgerName(table, tables, source.fileName);
    // A header that repeats without a title is a new page of the same ledger.
    if (previous?.sheet === table.sheet && table.titleRows.length === 0)
      names.set(table, names.get(previous) ?? name);
    else if (!isGuess) names.set(table, name);
    else {
      const suggested = name || source.fileName.replace(/\.\w+$/, '');
      names.set(
        table,
        questions.ask<string>({
          kind: 'ledgerName',
          key: suggested || getRowId(table, table.firstRowNumber),
          options: [],
          suggested,
        }),
      );
    }
  });
  for (const row of rows)
    row.name = truncateText(names.get(row.table) ?? '', MAX_NAME);
}
