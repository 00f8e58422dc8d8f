import { countLeading } from '../../utils/countLeading';
import { DamageError } from '../errors';
import { getPageKey } from '../keys';
import type { Transaction } from '../transaction';
import { applyPatch, type PagePatches } from './patches';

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

/** A page holds rows or, above the lowest level, children. */
export interface Page<Row> {
  rows?: readonly Row[];
  children?: readonly Child<Row>[];
  /** In the root: how many pages were made so far. */
  made?: number;
  /** In the root: the changes that other pages' stored values lack. */
  patches?: PagePatches;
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

/** Reads, writes and searches the pages of one list. Pages are shared through the cache, and are never mutated. */
export class Pages<Row extends ListRow> {
  /** Those of the root that was read last. Every operation starts at the root. */
  private patches?: PagePatches;

  constructor(
    readonly tx: Transaction,
    readonly rootKey: string,
    readonly shape: ListShape<Row>,
    readonly pageSize: number,
  ) {}

  async readRoot(): Promise<Page<Row>> {
    const root = (await this.tx.get<Page<Row>>(this.rootKey)) ?? {};
    this.patches = root.patches;
    return root;
  }

  async readChild(child: Child<Row> | undefined): Promise<Page<Row>> {
    if (!child) throw new DamageError(this.rootKey);
    if (typeof child[0] !== 'number') return child[0];
    const patch = this.patches?.[child[0]];
    const stored = await this.readStored(child[0]);
    return patch ? applyPatch(stored, patch) : stored;
  }

  /** Returns a page without its patch. */
  async readStored(pageNumber: number): Promise<Page<Row>> {
    const page = await this.tx.get<Page<Row>>(
      getPageKey(this.rootKey, pageNumber),
    );
    if (!page) throw new DamageError(this.rootKey);
    return page;
  }

  write(pageNumber: number, page: Page<Row> | undefined): void {
    this.tx.set(getPageKey(this.rootKey, pageNumber), page);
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
