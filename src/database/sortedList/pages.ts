import { countLeading } from '../../utils/countLeading';
import { DamageError } from '../errors';
import { getPageKey } from '../keys';
import type { Transaction } from '../transaction';

/** A row is an array of JSON values. Its key cells are strings or numbers. */
export type ListRow = readonly unknown[];

type KeyCell = string | number;

/** The leading cells of a row. A shorter key sorts before every row that starts with it. */
export type SortKey = readonly unknown[];

export interface ListShape<Row> {
  /** How many leading cells order the rows. Together they are unique. */
  keyLength: number;
  /** The figures to keep sums of. None is negative. */
  measure(row: Row): number[];
}

/**
 * `page` is a page's number or, for the root's last child, the tail: a leaf with the list's last rows, stored in the root.
 * `lowerBound` is at or before the child's rows, and after those of earlier children. A first child's is not used.
 */
export type Child<Row> = readonly [
  page: number | Page<Row>,
  lowerBound: SortKey,
  sums: number[],
];

/** A page holds rows or, above the lowest level, children. The root also counts the pages made so far. */
export interface Page<Row> {
  rows?: readonly Row[];
  children?: readonly Child<Row>[];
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

  async readChild(child: Child<Row> | undefined): Promise<Page<Row>> {
    const page =
      typeof child?.[0] === 'number'
        ? await this.tx.get<Page<Row>>(getPageKey(this.rootKey, child[0]))
        : child?.[0];
    if (!page) throw new DamageError(this.rootKey);
    return page;
  }

  prefetchChildren(
    children: readonly Child<Row>[],
  ): Promise<unknown> | undefined {
    return this.tx.prefetch(
      children
        .map(child => child[0])
        .filter(page => typeof page === 'number')
        .map(pageNumber => getPageKey(this.rootKey, pageNumber)),
    );
  }

  readonly compare = (a: SortKey, b: SortKey): number => {
    const { keyLength } = this.shape;
    for (let index = 0; index < keyLength; index++) {
      const x = a[index] as KeyCell | undefined;
      const y = b[index] as KeyCell | undefined;
      if (x !== y)
        return x === undefined || (y !== undefined && x < y) ? -1 : 1;
    }
    return 0;
  };

  /** Returns how many of the sorted `rows` come before `key`. */
  countRowsBefore(rows: readonly Row[], key: SortKey): number {
    return countLeading(rows, row => this.compare(row, key) < 0);
  }

  findChildIndex(children: readonly Child<Row>[], key: SortKey): number {
    const isAtOrBefore = (child: Child<Row>): boolean =>
      child === children[0] || this.compare(child[1], key) <= 0;
    return countLeading(children, isAtOrBefore) - 1;
  }

  getSums({ rows = [], children }: Page<Row>): number[] {
    return sumColumns(
      children?.map(child => child[2]) ?? rows.map(this.shape.measure),
    );
  }
}
