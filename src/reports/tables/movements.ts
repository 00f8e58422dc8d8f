import type { Row } from '../table';
import type { ColumnKey } from './columns';

/** A row that moves a running balance. */
export interface Movement {
  row: Row<ColumnKey>;
  effectMinor: number;
}

/** Fills in the balances last, since the opening may have changed while the rows were read. */
export function withBalances(
  movements: Movement[],
  openingMinor: number,
): Row<ColumnKey>[] {
  let balanceMinor = openingMinor;
  return movements.map(({ row, effectMinor }) => {
    row.previous = balanceMinor;
    row.balance = balanceMinor += effectMinor;
    return row;
  });
}
