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

const PAGE_SIZE = 48;

function addSums(total: number[], sums: number[]): number[] {
  for (let index = 0; index < sums.length; index++)
    total[index] = (total[index] ?? 0) + (sums[index] ?? 0);
  return total;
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
    return this.change(row, (rows, at) => rows.splice(at, 0, row));
  }

  remove(row: SortKey): Promise<void> {
    return this.change(row, (rows, at) => {
      const [removed] = at > 0 ? rows.splice(at - 1, 1) : [];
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
    return [...parts, ...rows.map(this.shape.measure)].reduce(addSums, []);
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
    const partOf = (length: number): number =>
      found.length < limit
        ? Math.min(end, position + length) - Math.max(start, position)
        : 0;
    const visit = async ({
      rows = [],
      children = [],
    }: Page<Row>): Promise<void> => {
      for (const row of rows) {
        const length = this.shape.measure(row)[figure] ?? 0;
        const part = partOf(length);
        if (part > 0) found.push({ row, part });
        position += length;
      }
      for (const child of children) {
        const length = child[2][figure] ?? 0;
        if (partOf(length) > 0) await visit(await this.open(child));
        else position += length;
      }
    };
    await visit(await this.root());
    return found;
  }

  /** Edits the rows of the page that a key belongs in. `at` is the place just after that key. */
  private async change(
    key: SortKey,
    edit: (rows: Row[], at: number) => unknown,
  ): Promise<void> {
    const root = await this.root();
    let made = root.made ?? 0;

    /** Stores a page as none, one or two pages, and gives what its parent should hold. */
    const store = (number: number, page: Page<Row>): Child[] => {
      const size = this.sizeOf(page);
      if (size > this.pageSize) {
        const part = (from: number, to: number): Page<Row> => ({
          rows: page.rows?.slice(from, to),
          children: page.children?.slice(from, to),
        });
        const half = Math.ceil(size / 2);
        return [
          ...store(number, part(0, half)),
          ...store(++made, part(half, size)),
        ];
      }
      const first =
        page.rows?.[0]?.slice(0, this.shape.keyLength) ??
        page.children?.[0]?.[1];
      this.tx.set(this.pageKey(number), first && page);
      return first ? [[number, first, this.sumsOf(page)]] : [];
    };

    const descend = async ({
      rows = [],
      children,
    }: Page<Row>): Promise<Page<Row>> => {
      if (!children) {
        edit(
          rows,
          this.countUpTo(rows, row => row, key),
        );
        return { rows };
      }
      const at = this.childFor(children, key);
      const child = children[at];
      const page = await descend(await this.open(child));
      children.splice(at, 1, ...store(child?.[0] ?? 0, page));
      return children.length > 0 ? { children } : {};
    };

    const top = await descend(root);
    const fitted =
      this.sizeOf(top) > this.pageSize ? { children: store(++made, top) } : top;
    this.tx.set(this.rootKey, { ...fitted, made });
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
    return (
      children?.map(child => child[2]) ?? rows.map(this.shape.measure)
    ).reduce(addSums, []);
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
