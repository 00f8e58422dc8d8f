import type { Child, Page } from './pages';

/** How a page differs from its stored value: the stored items' indexes to drop, then the items to insert, by ascending index. */
export interface PagePatch {
  removed: number[];
  added: [index: number, item: unknown][];
}

/** By page number. */
export type PagePatches = Record<number, PagePatch>;

export function getItems(page: Page<unknown>): readonly unknown[] {
  return page.rows ?? page.children ?? [];
}

/** An item of `edited` counts as unchanged only if it is the same object as in `stored`. */
export function createPatch<Row>(
  stored: Page<Row>,
  edited: Page<Row>,
): PagePatch {
  const storedItems = getItems(stored);
  const editedItems = getItems(edited);
  const patch: PagePatch = { removed: [], added: [] };
  storedItems.forEach((item, index) => {
    if (!editedItems.includes(item)) patch.removed.push(index);
  });
  editedItems.forEach((item, index) => {
    if (!storedItems.includes(item)) patch.added.push([index, item]);
  });
  return patch;
}

export function applyPatch<Row>(
  stored: Page<Row>,
  { removed, added }: PagePatch,
): Page<Row> {
  const items = getItems(stored).filter((_, index) => !removed.includes(index));
  for (const [index, item] of added) items.splice(index, 0, item);
  return stored.children
    ? { children: items as Child<Row>[] }
    : { rows: items as Row[] };
}

/** Returns how many items `patch` adds, replaces or removes. */
export function getPatchSize({ removed, added }: PagePatch): number {
  return Math.max(removed.length, added.length);
}
