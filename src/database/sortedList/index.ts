import type { Transaction } from '../transaction';
import { ListWriter } from './listWriter';
import {
  type ListRow,
  type ListShape,
  type Page,
  Pages,
  type SortKey,
  sumColumns,
} from './pages';

export type { ListShape, SortKey } from './pages';

export interface Range {
  /** Both bounds are left out. */
  above?: SortKey;
  below?: SortKey;
  limit?: number;
  descending?: boolean;
}

const PAGE_SIZE = 32;

/**
 * A sorted list in small pages: a B-tree whose parents hold their children's sums. Adding a row,
 * reading a screenful and summing all that comes before a row each touch one page per level.
 * The last rows are kept in the root, so most appends touch no other page.
 */
export class SortedList<Row extends ListRow> {
  private readonly pages: Pages<Row>;

  constructor(
    tx: Transaction,
    rootKey: string,
    shape: ListShape<Row>,
    pageSize = PAGE_SIZE,
  ) {
    this.pages = new Pages(tx, rootKey, shape, pageSize);
  }

  /** Removes, then inserts. Two updates of one list must not overlap in time. */
  async update(
    removedKeys: readonly SortKey[],
    addedRows: readonly Row[],
  ): Promise<void> {
    if (removedKeys.length + addedRows.length > 0)
      await new ListWriter(this.pages).update(removedKeys, addedRows);
  }

  insert(row: Row): Promise<void> {
    return this.update([], [row]);
  }

  remove(key: SortKey): Promise<void> {
    return this.update([key], []);
  }

  compare(a: SortKey, b: SortKey): number {
    return this.pages.compare(a, b);
  }

  /** Returns the row whose key is `key`, if there is one. */
  async find(key: SortKey): Promise<Row | undefined> {
    const { pages } = this;
    let page = await pages.readRoot();
    while (page.children)
      page = await pages.readChild(
        page.children[pages.findChildIndex(page.children, key)],
      );
    return page.rows?.find(row => pages.compare(row, key) === 0);
  }

  async isEmpty(): Promise<boolean> {
    const { rows = [], children = [] } = await this.pages.readRoot();
    return rows.length + children.length === 0;
  }

  /** The sums of the rows before a key, or of all rows. With no such row it is empty. */
  async sums(below?: SortKey): Promise<number[]> {
    const { pages } = this;
    let page = await pages.readRoot();
    if (!below) return pages.getSums(page);
    const parts: number[][] = [];
    while (page.children) {
      const index = pages.findChildIndex(page.children, below);
      parts.push(...page.children.slice(0, index).map(child => child[2]));
      page = await pages.readChild(page.children[index]);
    }
    const rows = (page.rows ?? []).filter(row => pages.compare(row, below) < 0);
    return sumColumns([...parts, ...rows.map(pages.shape.measure)]);
  }

  async range({
    above,
    below,
    limit = Infinity,
    descending,
  }: Range = {}): Promise<Row[]> {
    const { pages } = this;
    const putInOrder = <Item>(items: Item[]): Item[] =>
      descending ? items.reverse() : items;
    const collectRows = async (
      { rows = [], children }: Page<Row>,
      maxCount: number,
    ): Promise<Row[]> => {
      if (!children) {
        const matches = rows.filter(
          row =>
            (!above || pages.compare(row, above) > 0) &&
            (!below || pages.compare(row, below) < 0),
        );
        return putInOrder(matches).slice(0, maxCount);
      }
      const first = above ? pages.findChildIndex(children, above) : 0;
      const last = below
        ? pages.findChildIndex(children, below)
        : children.length;
      const selected = putInOrder(children.slice(first, last + 1));
      // Every page is needed, and concurrent reads share a call to storage.
      if (maxCount === Infinity) {
        const parts = await Promise.all(
          selected.map(async child =>
            collectRows(await pages.readChild(child), maxCount),
          ),
        );
        return ([] as Row[]).concat(...parts);
      }
      // The first page may hold a single row of the range.
      const pageCount = 1 + Math.ceil((maxCount - 1) / pages.pageSize);
      await pages.prefetchChildren(selected.slice(0, pageCount));
      let found: Row[] = [];
      for (const child of selected) {
        if (found.length === maxCount) break;
        found = found.concat(
          await collectRows(
            await pages.readChild(child),
            maxCount - found.length,
          ),
        );
      }
      return found;
    };
    return collectRows(await pages.readRoot(), limit);
  }

  /** Lays one of the rows' figures end to end, and gives the rows that lie from `start` to `end`, each with its part of that stretch. */
  async spanning(
    figure: number,
    start: number,
    end: number,
    limit = Infinity,
  ): Promise<{ row: Row; part: number }[]> {
    const { pages } = this;
    const found: { row: Row; part: number }[] = [];
    let position = 0;
    const visitPage = async ({
      rows = [],
      children = [],
    }: Page<Row>): Promise<void> => {
      for (const row of rows) {
        if (position >= end || found.length >= limit) return;
        const rowStart = position;
        position += pages.shape.measure(row)[figure] ?? 0;
        if (position <= start) continue;
        const part = Math.min(end, position) - Math.max(start, rowStart);
        if (part > 0) found.push({ row, part });
      }
      for (const child of children) {
        if (position >= end || found.length >= limit) return;
        const length = child[2][figure] ?? 0;
        if (length > 0 && position + length > start)
          await visitPage(await pages.readChild(child));
        else position += length;
      }
    };
    await visitPage(await pages.readRoot());
    return found;
  }
}
