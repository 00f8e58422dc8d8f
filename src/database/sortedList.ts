import type { Transaction } from './transaction';

type Cell = string | number | null;

/** The leading cells of a row. A shorter key sorts before every row that starts with it. */
export type SortKey = readonly Cell[];

export interface ListShape<Row> {
  /** How many leading cells order the rows. Together they are unique. */
  keyLength: number;
  /** The figures to keep sums of. None is negative. */
  measure(row: Row): number[];
}

export interface Range {
  /** Both bounds are left out. */
  above?: SortKey;
  below?: SortKey;
  limit?: number;
  descending?: boolean;
}

type Child = [page: number, firstKey: SortKey, sums: number[]];

/** A page holds rows or, above the lowest level, children. The root also counts the pages made so far. */
interface Page<Row> {
  rows?: Row[];
  children?: Child[];
  made?: number;
}

const PAGE_SIZE = 32;

function sumColumns(vectors: readonly number[][]): number[] {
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

function slicePage<Row>(
  page: Page<Row>,
  start: number,
  end: number,
): Page<Row> {
  return {
    rows: page.rows?.slice(start, end),
    children: page.children?.slice(start, end),
  };
}

/**
 * A sorted list in small pages: a B-tree whose parents hold their children's sums. Adding a row,
 * reading a screenful and summing all that comes before a row each touch one page per level.
 */
export class SortedList<Row extends readonly Cell[]> {
  constructor(
    private readonly tx: Transaction,
    private readonly rootKey: string,
    private readonly shape: ListShape<Row>,
    private readonly pageSize = PAGE_SIZE,
  ) {}

  insert(row: Row): Promise<void> {
    return this.editLeaf(row, (rows, index) => rows.splice(index, 0, row));
  }

  remove(row: SortKey): Promise<void> {
    return this.editLeaf(row, (rows, index) => {
      const [removed] = index > 0 ? rows.splice(index - 1, 1) : [];
      if (!removed || this.compare(removed, row) !== 0)
        throw this.tx.damaged(this.rootKey);
    });
  }

  /** The sums of the rows before a key, or of all rows. With no such row it is empty. */
  async sums(below?: SortKey): Promise<number[]> {
    let page = await this.root();
    if (!below) return this.sumsOf(page);
    const parts: number[][] = [];
    while (page.children) {
      const at = this.childFor(page.children, below);
      parts.push(...page.children.slice(0, at).map(child => child[2]));
      page = await this.open(page.children[at]);
    }
    const rows = (page.rows ?? []).filter(row => this.compare(row, below) < 0);
    return sumColumns([...parts, ...rows.map(this.shape.measure)]);
  }

  async range({
    above,
    below,
    limit = Infinity,
    descending,
  }: Range = {}): Promise<Row[]> {
    const found: Row[] = [];
    const inOrder = <Item>(items: Item[]): Item[] =>
      descending ? items.reverse() : items;
    const visit = async ({ rows = [], children }: Page<Row>): Promise<void> => {
      const within = rows.filter(
        row =>
          (!above || this.compare(row, above) > 0) &&
          (!below || this.compare(row, below) < 0),
      );
      found.push(...inOrder(within).slice(0, limit - found.length));
      if (!children) return;
      const first = above ? this.childFor(children, above) : 0;
      const last = below ? this.childFor(children, below) : children.length;
      for (const child of inOrder(children.slice(first, last + 1))) {
        if (found.length < limit) await visit(await this.open(child));
      }
    };
    await visit(await this.root());
    return found;
  }

  /** Lays one of the rows' figures end to end, and gives the rows that lie from `start` to `end`, each with its part of that stretch. */
  async spanning(
    figure: number,
    start: number,
    end: number,
    limit = Infinity,
  ): Promise<{ row: Row; part: number }[]> {
    const found: { row: Row; part: number }[] = [];
    let position = 0;
    const visitPage = async ({
      rows = [],
      children = [],
    }: Page<Row>): Promise<void> => {
      for (const row of rows) {
        if (position >= end || found.length >= limit) return;
        const rowStart = position;
        position += this.shape.measure(row)[figure] ?? 0;
        if (position <= start) continue;
        const part = Math.min(end, position) - Math.max(start, rowStart);
        if (part > 0) found.push({ row, part });
      }
      for (const child of children) {
        if (position >= end || found.length >= limit) return;
        const length = child[2][figure] ?? 0;
        if (length > 0 && position + length > start)
          await visitPage(await this.open(child));
        else position += length;
      }
    };
    await visitPage(await this.root());
    return found;
  }

  /** Calls `edit` with the rows of `key`'s leaf and the index just after `key`, then writes the changed pages bottom-up. */
  private async editLeaf(
    key: SortKey,
    edit: (rows: Row[], index: number) => unknown,
  ): Promise<void> {
    const root = await this.root();
    const ancestors: { children: Child[]; index: number }[] = [];
    let page = root;
    while (page.children) {
      const index = this.childFor(page.children, key);
      ancestors.unshift({ children: page.children, index });
      page = await this.open(page.children[index]);
    }

    const rows = page.rows ?? [];
    const rowIndex = this.countUpTo(rows, row => row, key);
    const isAtEnd =
      rowIndex === rows.length &&
      ancestors.every(({ children, index }) => index === children.length - 1);
    edit(rows, rowIndex);

    let pageCount = root.made ?? 0;
    /** Writes `content` as zero, one or two pages, and returns their entries for the parent. */
    const writePage = (pageNumber: number, content: Page<Row>): Child[] => {
      const size = this.sizeOf(content);
      if (size > this.pageSize) {
        // Most inserts append. Leaving the left page full keeps the pages that they rewrite small.
        const splitIndex = isAtEnd ? this.pageSize : Math.ceil(size / 2);
        return [
          ...writePage(pageNumber, slicePage(content, 0, splitIndex)),
          ...writePage(++pageCount, slicePage(content, splitIndex, size)),
        ];
      }
      const firstKey =
        content.rows?.[0]?.slice(0, this.shape.keyLength) ??
        content.children?.[0]?.[1];
      this.tx.set(this.pageKey(pageNumber), firstKey && content);
      return firstKey ? [[pageNumber, firstKey, this.sumsOf(content)]] : [];
    };

    page = { rows };
    for (const { children, index } of ancestors) {
      const oldChild = children[index] as Child;
      const newChildren = writePage(oldChild[0], page);
      const areAncestorsUnchanged =
        pageCount === root.made && this.isSameChild(oldChild, newChildren[0]);
      if (areAncestorsUnchanged) return;
      children.splice(index, 1, ...newChildren);
      page = children.length > 0 ? { children } : {};
    }
    if (this.sizeOf(page) > this.pageSize)
      page = { children: writePage(++pageCount, page) };
    this.tx.set(this.rootKey, { ...page, made: pageCount });
  }

  private isSameChild(a: Child, b: Child | undefined): boolean {
    return (
      b !== undefined &&
      a[2].every((sum, index) => sum === b[2][index]) &&
      this.compare(a[1], b[1]) === 0
    );
  }

  private compare(a: SortKey, b: SortKey): number {
    for (let index = 0; index < this.shape.keyLength; index++) {
      const x = a[index] ?? null;
      const y = b[index] ?? null;
      if (x !== y) return x === null || (y !== null && x < y) ? -1 : 1;
    }
    return 0;
  }

  /** How many of the sorted items come at or before a key. */
  private countUpTo<Item>(
    items: Item[],
    keyOf: (item: Item) => SortKey,
    key: SortKey,
  ): number {
    let low = 0;
    let high = items.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.compare(keyOf(items[middle] as Item), key) <= 0)
        low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private childFor(children: Child[], key: SortKey): number {
    return Math.max(0, this.countUpTo(children, child => child[1], key) - 1);
  }

  private sizeOf(page: Page<Row>): number {
    return (page.rows ?? page.children ?? []).length;
  }

  private sumsOf({ rows = [], children }: Page<Row>): number[] {
    return sumColumns(
      children?.map(child => child[2]) ?? rows.map(this.shape.measure),
    );
  }

  private pageKey(number: number): string {
    return `${this.rootKey}/${number}`;
  }

  private async root(): Promise<Page<Row>> {
    return (await this.tx.get<Page<Row>>(this.rootKey)) ?? {};
  }

  private async open(child: Child | undefined): Promise<Page<Row>> {
    const page =
      child && (await this.tx.get<Page<Row>>(this.pageKey(child[0])));
    if (!page) throw this.tx.damaged(this.rootKey);
    return page;
  }
}
