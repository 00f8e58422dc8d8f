import isEqual from 'fast-deep-equal';
import { chunks } from '../../utils/chunks';
import { groupBy } from '../../utils/groupBy';
import { DamageError } from '../errors';
import { getPageKey } from '../keys';
import type { Child, ListRow, Page, Pages, SortKey } from './pages';

function getItemCount(page: Page<ListRow>): number {
  return (page.rows ?? page.children ?? []).length;
}

/** Applies one batch of removals and insertions to a list, rewriting each affected page once. */
export class ListWriter<Row extends ListRow> {
  private pageCount = 0;

  constructor(private readonly pages: Pages<Row>) {}

  async update(
    removedKeys: readonly SortKey[],
    addedRows: readonly Row[],
  ): Promise<void> {
    const { tx, rootKey, pageSize } = this.pages;
    const root = await this.pages.readRoot();
    this.pageCount = root.made ?? 0;
    const sortedRows = [...addedRows].sort((a, b) => this.pages.compare(a, b));
    let page = await this.editPage(root, removedKeys, sortedRows, true);
    while (getItemCount(page) > pageSize)
      page = { children: this.writePages(++this.pageCount, page, true) };
    if (page !== root || this.pageCount !== root.made)
      tx.set(rootKey, { ...page, made: this.pageCount });
  }

  /** Returns the edited content, which may exceed a page, or `page` itself if that needs no rewrite. */
  private async editPage(
    page: Page<Row>,
    removedKeys: readonly SortKey[],
    sortedRows: readonly Row[],
    isLastPage: boolean,
  ): Promise<Page<Row>> {
    const { children } = page;
    if (!children)
      return { rows: this.editRows(page.rows ?? [], removedKeys, sortedRows) };

    const findIndex = (key: SortKey): number =>
      this.pages.findChildIndex(children, key);
    const removedByChild = groupBy(removedKeys, findIndex);
    const addedByChild = groupBy(sortedRows, findIndex);
    const editedIndexes = [
      ...new Set([...removedByChild.keys(), ...addedByChild.keys()]),
    ];
    const replacements = new Map<number, Child[]>();
    await Promise.all(
      editedIndexes.map(async index => {
        const child = children[index] as Child;
        const isLastChild = isLastPage && index === children.length - 1;
        const before = await this.pages.readChild(child);
        const after = await this.editPage(
          before,
          removedByChild.get(index) ?? [],
          addedByChild.get(index) ?? [],
          isLastChild,
        );
        if (after === before) return;
        const written = this.writePages(child[0], after, isLastChild);
        if (!isEqual(written, [child])) replacements.set(index, written);
      }),
    );
    if (replacements.size === 0) return page;
    const edited = children.flatMap(
      (child, index) => replacements.get(index) ?? [child],
    );
    return edited.length > 0 ? { children: edited } : {};
  }

  /** Removing a row that is absent, or adding one that is present, means that the list disagrees with the records. */
  private editRows(
    storedRows: readonly Row[],
    removedKeys: readonly SortKey[],
    sortedRows: readonly Row[],
  ): readonly Row[] {
    if (storedRows.length === 0 && removedKeys.length === 0) return sortedRows;
    const rows = [...storedRows];
    const search = (
      key: SortKey,
    ): { nextIndex: number; isPresent: boolean } => {
      const nextIndex = this.pages.countUpTo(rows, row => row, key);
      const previous = rows[nextIndex - 1];
      return {
        nextIndex,
        isPresent:
          previous !== undefined && this.pages.compare(previous, key) === 0,
      };
    };
    for (const key of removedKeys) {
      const { nextIndex, isPresent } = search(key);
      if (!isPresent) throw new DamageError(this.pages.rootKey);
      rows.splice(nextIndex - 1, 1);
    }
    for (const row of sortedRows) {
      const { nextIndex, isPresent } = search(row);
      if (isPresent) throw new DamageError(this.pages.rootKey);
      rows.splice(nextIndex, 0, row);
    }
    return rows;
  }

  /** Writes `content` as zero or more pages, the first under `pageNumber`, and returns their entries for the parent. */
  private writePages(
    pageNumber: number,
    content: Page<Row>,
    isLastPage: boolean,
  ): Child[] {
    const { tx, rootKey, pageSize, shape } = this.pages;
    const itemCount = getItemCount(content);
    if (itemCount === 0) {
      tx.set(getPageKey(rootKey, pageNumber), undefined);
      return [];
    }
    // Most inserts append. Leaving the left page full keeps the pages that they rewrite small.
    const partSize = isLastPage
      ? pageSize
      : Math.ceil(itemCount / Math.ceil(itemCount / pageSize));
    const parts: Page<Row>[] = content.children
      ? chunks(content.children, partSize).map(children => ({ children }))
      : chunks(content.rows ?? [], partSize).map(rows => ({ rows }));
    return parts.map((part, index) => {
      const number = index === 0 ? pageNumber : ++this.pageCount;
      tx.set(getPageKey(rootKey, number), part);
      const firstKey =
        part.rows?.[0]?.slice(0, shape.keyLength) ??
        part.children?.[0]?.[1] ??
        [];
      return [number, firstKey, this.pages.getSums(part)];
    });
  }
}
