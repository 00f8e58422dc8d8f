import { DamageError } from '../errors';
import { getPageKey } from '../keys';
import type { Transaction } from '../transaction';

/** A row is an array of JSON values. Its key cells are strings, numbers or null. */
export type ListRow = readonly unknown[];

/** The leading cells of a row. A shorter key sorts before every row that starts with it. */
export type SortKey = readonly unknown[];

export interface ListShape<Row> {
  /** How many leading cells order the rows. Together they are unique. */
  keyLength: number;
  /** The figures to keep sums of. None is negative. */
  measure(row: Row): number[];
}

export type Child = readonly [page: number, firstKey: SortKey, sums: number[]];

/** A page holds rows or, above the lowest level, children. The root also counts the pages made so far. */
export interface Page<Row> {
  rows?: readonly Row[];
  children?: readonly Child[];
  made?: number;
}

export function sumColumns(vectors: readonly number[][]): number[] {
  const totals: number[] = [];
  const columnCount = vectors[0]?.length ?? 0;
  for (let column = 0; column < columnCount; column++) {
    let total = 0;
    for (let index = 0; index < vectors.length; index++)
      total += vectors[index]?.[column] ?? 0;
    totals.push(total);
  }
  return totals;
}

/** Reads and searches the pages of one list. Pages are shared through the cache, and are never mutated. */
export class Pages<Row extends ListRow> {
  constructor(
    readonly tx: Transaction,
    readonly rootKey: string,
    readonly shape: ListShape<Row>,
    readonly pageSize: number,
  ) {}

  async readRoot(): Promise<Page<Row>> {
    return (await this.tx.get<Page<Row>>(this.rootKey)) ?? {};
  }

  async readChild(child: Child | undefined): Promise<Page<Row>> {
    const page =
      child &&
      (await this.tx.get<Page<Row>>(getPageKey(this.rootKey, child[0])));
    if (!page) throw new DamageError(this.rootKey);
    return page;
  }

  prefetchChildren(children: readonly Child[]): Promise<unknown> | undefined {
    return this.tx.prefetch(
      children.map(child => getPageKey(this.rootKey, child[0])),
    );
  }

  compare(a: SortKey, b: SortKey): number {
    for (let index = 0; index < this.shape.keyLength; index++) {
      const x = a[index] ?? null;
      const y = b[index] ?? null;
      if (x !== y) return x === null || (y !== null && x < y) ? -1 : 1;
    }
    return 0;
  }

  /** Returns how many of the sorted `items` come at or before `key`. */
  countUpTo<Item>(
    items: readonly Item[],
    getKey: (item: Item) => SortKey,
    key: SortKey,
  ): number {
    let low = 0;
    let high = items.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.compare(getKey(items[middle] as Item), key) <= 0)
        low = middle + 1;
      else high = middle;
    }
    return low;
  }

  findChildIndex(children: readonly Child[], key: SortKey): number {
    return Math.max(0, this.countUpTo(children, child => child[1], key) - 1);
  }

  getSums({ rows = [], children }: Page<Row>): number[] {
    return sumColumns(
      children?.map(child => child[2]) ?? rows.map(this.shape.measure),
    );
  }
}
