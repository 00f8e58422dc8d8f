import { type Reading, recordCheck } from '../reading';
import type { Layout } from '../tables/layouts';
import { MONEY_ROLES, type MoneyRole } from '../tables/roles';
import { listsEntries } from '../tables/shapes';
import type { Row } from './row';

/** Programs differ on whether a total counts opening, closing and cancelled rows, so each has its own sum. */
type Sums = Record<'entry' | 'opening' | 'closing' | 'skipped', number>;

const createSums = (): Sums => ({
  entry: 0,
  opening: 0,
  closing: 0,
  skipped: 0,
});

/** Adds up a table's money columns, to compare with its total rows. */
export class ColumnTotals {
  private readonly columns: { role: MoneyRole; overall: Sums; section: Sums }[];
  private isSectionClosed = false;

  constructor({ shape, roles }: Layout) {
    const runningRoles = listsEntries(shape)
      ? ['balance', 'opening', 'receivable', 'payable']
      : [];
    this.columns = MONEY_ROLES.filter(
      role => roles.includes(role) && !runningRoles.includes(role),
    ).map(role => ({
      role,
      overall: createSums(),
      section: createSums(),
    }));
  }

  add(row: Row, kind: keyof Sums): void {
    const startsSection = this.isSectionClosed && kind !== 'closing';
    for (const column of this.columns) {
      if (startsSection) column.section = createSums();
      column.overall[kind] += row.amounts[column.role] ?? 0;
      column.section[kind] += row.amounts[column.role] ?? 0;
    }
    if (startsSection) this.isSectionClosed = false;
  }

  isTotal(row: Row): boolean {
    const figures = this.compare(row);
    return (
      figures.length > 0 &&
      figures.every(
        ({ statedMinor, computedMinor }) => statedMinor === computedMinor,
      )
    );
  }

  check(reading: Reading, row: Row): void {
    for (const figure of this.compare(row))
      recordCheck(reading, {
        sheetName: row.table.sheet.name,
        rowNumber: row.number,
        ...figure,
      });
    this.isSectionClosed = true;
  }

  /** Pairs each figure of `row` with the sum that equals it or, failing that, with the sum of the section. */
  compare({
    amounts,
  }: Pick<Row, 'amounts'>): { statedMinor: number; computedMinor: number }[] {
    return this.columns.flatMap(({ role, overall, section }) => {
      const statedMinor = Math.abs(amounts[role] ?? 0);
      if (statedMinor === 0) return [];
      const candidates = [section, overall]
        .flatMap(({ entry, opening, closing, skipped }) => [
          entry + opening,
          entry,
          entry + opening + closing,
          entry + skipped,
        ])
        .map(Math.abs);
      return {
        statedMinor,
        computedMinor: candidates.includes(statedMinor)
          ? statedMinor
          : (candidates[0] ?? 0),
      };
    });
  }
}
