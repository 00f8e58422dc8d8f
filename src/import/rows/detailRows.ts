import type { Reading } from '../reading';
import { getShare } from '../tables/columns';
import type { Layout } from '../tables/layouts';
import { hasAmounts } from './parseRow';
import type { Row } from './row';

/** Drops the undated rows that break a voucher down. They lack the type or number that every dated row has. */
export function dropDetailRows(rows: Row[]): Row[] {
  const datedRows = rows.filter(
    row => row.date && !row.label && hasAmounts(row),
  );
  const isVoucher = (row: Row): boolean =>
    Boolean(row.typeText || row.billNumber);
  // The first row may be an opening balance under a label that is not known.
  if (
    Math.max(
      getShare(datedRows, isVoucher),
      getShare(datedRows.slice(1), isVoucher),
    ) < 0.95
  )
    return rows;
  return rows.filter(
    row =>
      row.date ||
      row.fault?.cause === 'dateInvalid' ||
      row.label ||
      isVoucher(row) ||
      'balance' in row.amounts ||
      !(row.note || row.name),
  );
}

/** Keeps one row of each bill where an export repeats the bill's total on every item's row. */
export function dropRepeatedBills(
  { questions }: Reading,
  layout: Layout,
  rows: Row[],
): Row[] {
  const repeats = new Set<Row>();
  for (const [index, row] of rows.entries()) {
    const above = rows[index - 1];
    if (
      !row.billNumber ||
      row.billNumber !== above?.billNumber ||
      row.name !== above.name ||
      row.typeText !== above.typeText
    )
      continue;
    if (!row.amounts.amount || row.amounts.amount !== above.amounts.amount)
      return rows;
    repeats.add(row);
  }
  const [first] = repeats;
  if (!first) return rows;
  const answer = questions.ask({
    kind: 'repeatedBills',
    key: layout.key,
    subject: first.billNumber,
    options: ['countOnce', 'countEach'],
    suggested: 'countOnce',
  });
  return answer === 'countOnce' ? rows.filter(row => !repeats.has(row)) : rows;
}
