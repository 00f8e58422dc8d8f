import isEqual from 'fast-deep-equal';
import { chunks } from '../../utils/chunks';
import { groupBy } from '../../utils/groupBy';
import { DamageError } from '../errors';
import type { Child, ListRow, Page, Pages, SortKey } from './pages';
import { getItems } from './patches';
import { storePages } from './storePages';

const LOWEST_KEY: SortKey = [];
/** A page splits only at this multiple of the page size, so that one row added to a full page makes no new page. */
const SPLIT_FACTOR = 1.25;

/** A list in two parts. Rows from `tailBound` on are in `tailRows`, and earlier ones under `tree`. */
interface RootParts<Row> {
  tree: Page<Row>;
  tailRows: readonly Row[];
  /** Undefined in a list of format 1, which has no tail. */
  tailBound?: SortKey;
}

function splitRoot<Row>({ rows = [], children }: Page<Row>): RootParts<Row> {
  const lastChild = children?.at(-1);
  if (!children || !lastChild)
    return { tree: {}, tailRows: rows, tailBound: LOWEST_KEY };
  if (typeof lastChild[0] === 'number')
    return { tree: { children }, tailRows: [] };
  return {
    tree: { children: children.slice(0, -1) },
    tailRows: lastChild[0].rows ?? [],
    tailBound: lastChild[1],
  };
}

/** Returns the shortest key that is after `previousRow`, and not after `row`. */
function getSeparator(previousRow: ListRow, row: ListRow): SortKey {
  const cellIndex = row.findIndex((cell, index) => cell !== previousRow[index]);
  return row.slice(0, cellIndex + 1);
}

/** Applies one batch of removals and insertions to a list, editing each affected page once. */
export class ListWriter<Row extends ListRow> {
  private pageCount = 0;
  private readonly editedPages = new Map<number, Page<Row> | undefined>();
  private readonly maxItemCount: number;

  constructor(private readonly pages: Pages<Row>) {
    this.maxItemCount = Math.ceil(pages.pageSize * SPLIT_FACTOR);
  }

  async update(
    removedKeys: readonly SortKey[],
    addedRows: readonly Row[],
  ): Promise<void> {
    const { tx, rootKey, pageSize, compare } = this.pages;
    const root = await this.pages.readRoot();
    this.pageCount = root.made ?? 0;
    const { tree, tailRows, tailBound } = splitRoot(root);
    const isInTail = (key: SortKey): boolean =>
      tailBound !== undefined && compare(key, tailBound) >= 0;
    const sortedRows = [...addedRows].sort(compare);
    const treeRowCount = tailBound
      ? this.pages.countRowsBefore(sortedRows, tailBound)
      : sortedRows.length;
    const rows = this.editRows(
      tailRows,
      removedKeys.filter(isInTail),
      sortedRows.slice(treeRowCount),
    );
    // A tail that outgrows a page moves its whole pages into the tree.
    const movedCount =
      Math.max(0, Math.ceil(rows.length / pageSize) - 1) * pageSize;
    const editedTree = await this.editPage(
      tree,
      removedKeys.filter(key => !isInTail(key)),
      sortedRows.slice(0, treeRowCount).concat(rows.slice(0, movedCount)),
      true,
    );
    const content = this.joinRoot({
      tree: editedTree,
      tailRows: rows.slice(movedCount),
      tailBound:
        movedCount > 0
          ? getSeparator(rows[movedCount - 1] as Row, rows[movedCount] as Row)
          : tailBound,
    });
    const patches = await storePages(this.pages, root, this.editedPages);
    const isUnchanged =
      editedTree === tree &&
      rows === tailRows &&
      patches === root.patches &&
      this.pageCount === root.made;
    if (!isUnchanged)
      tx.set(rootKey, { ...content, made: this.pageCount, patches });
  }

  /** Returns the root's rows or children. A tree that does not fit in the root gets another level. */
  private joinRoot({ tree, tailRows, tailBound }: RootParts<Row>): Page<Row> {
    let top = tree;
    while (getItems(top).length > (top.children ? this.maxItemCount : 0))
      top = {
        children: this.writePages(++this.pageCount, LOWEST_KEY, top, true),
      };
    const tail = { rows: tailRows };
    if (!top.children) return tail;
    if (!tailBound) return top;
    return {
      children: [...top.children, [tail, tailBound, this.pages.getSums(tail)]],
    };
  }

  /** Returns the edited content, which may exceed a page, or `page` itself if that needs no rewrite. */
  private async editPage(
    page: Page<Row>,
    removedKeys: readonly SortKey[],
    sortedRows: readonly Row[],
    isLastPage: boolean,
  ): Promise<Page<Row>> {
    if (removedKeys.length + sortedRows.length === 0) return page;
    const { children } = page;
    if (!children)
      return { rows: this.editRows(page.rows ?? [], removedKeys, sortedRows) };

    const findIndex = (key: SortKey): number =>
      this.pages.findChildIndex(children, key);
    const removedByChild = groupBy(removedKeys, findIndex);
    const addedByChild = groupBy(sortedRows, findIndex);
    const editedIndexes = [
      ...new Set([...removedByChild.keys(), ...addedByChild.keys()]),
    ].sort((a, b) => b - a);
    const replacements = await Promise.all(
      editedIndexes.map(index =>
        this.editChild(
          children[index] as Child<Row>,
          removedByChild.get(index) ?? [],
          addedByChild.get(index) ?? [],
          isLastPage && index === children.length - 1,
        ),
      ),
    );
    if (!replacements.some(Boolean)) return page;
    const edited = [...children];
    // Last first, so that a replacement does not shift the indexes that remain.
    editedIndexes.forEach((childIndex, index) => {
      const replacement = replacements[index];
      if (replacement) edited.splice(childIndex, 1, ...replacement);
    });
    return edited.length > 0 ? { children: edited } : {};
  }

  /** Returns the children that replace `child`, or undefined if its parent needs no change. */
  private async editChild(
    child: Child<Row>,
    removedKeys: readonly SortKey[],
    sortedRows: readonly Row[],
    isLastPage: boolean,
  ): Promise<Child<Row>[] | undefined> {
    const before = await this.pages.readChild(child);
    const after = await this.editPage(
      before,
      removedKeys,
      sortedRows,
      isLastPage,
    );
    if (after === before) return undefined;
    const written = this.writePages(
      child[0] as number,
      child[1],
      after,
      isLastPage,
    );
    return isEqual(written, [child]) ? undefined : written;
  }

  /** Removing a row that is absent, or adding one that is present, means that the list disagrees with the records. */
  private editRows(
    storedRows: readonly Row[],
    removedKeys: readonly SortKey[],
    sortedRows: readonly Row[],
  ): readonly Row[] {
    if (removedKeys.length + sortedRows.length === 0) return storedRows;
    if (storedRows.length + removedKeys.length === 0) return sortedRows;
    const rows = [...storedRows];
    const findIndex = (key: SortKey, isExpected: boolean): number => {
      const index = this.pages.countRowsBefore(rows, key);
      const row = rows[index];
      const isPresent = row !== undefined && this.pages.compare(row, key) === 0;
      if (isPresent !== isExpected) throw new DamageError(this.pages.rootKey);
      return index;
    };
    for (const key of removedKeys) rows.splice(findIndex(key, true), 1);
    for (const row of sortedRows) rows.splice(findIndex(row, false), 0, row);
    return rows;
  }

  /** Writes `content` as zero or more pages, the first under `pageNumber` and `lowerBound`, and returns their entries for the parent. */
  private writePages(
    pageNumber: number,
    lowerBound: SortKey,
    content: Page<Row>,
    isLastPage: boolean,
  ): Child<Row>[] {
    const { pageSize } = this.pages;
    const { rows = [], children } = content;
    const itemCount = getItems(content).length;
    if (itemCount === 0) {
      this.editedPages.set(pageNumber, undefined);
      return [];
    }
    if (itemCount <= this.maxItemCount) {
      this.editedPages.set(pageNumber, content);
      return [[pageNumber, lowerBound, this.pages.getSums(content)]];
    }
    // The tail fills the tree from its end, so the last page is split with its left part full.
    const partSize = isLastPage
      ? pageSize
      : Math.ceil(itemCount / Math.ceil(itemCount / pageSize));
    const parts: Page<Row>[] = children
      ? chunks(children, partSize).map(part => ({ children: part }))
      : chunks(rows, partSize).map(part => ({ rows: part }));
    const getLowerBound = (start: number): SortKey =>
      children?.[start]?.[1] ??
      getSeparator(rows[start - 1] as Row, rows[start] as Row);
    return parts.map((part, index) => {
      const number = index === 0 ? pageNumber : ++this.pageCount;
      this.editedPages.set(number, part);
      return [
        number,
        index === 0 ? lowerBound : getLowerBound(index * partSize),
        this.pages.getSums(part),
      ];
    });
  }
}
