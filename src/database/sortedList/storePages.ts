import type { ListRow, Page, Pages } from './pages';
import {
  applyPatch,
  createPatch,
  getPatchSize,
  type PagePatches,
} from './patches';

/** An ordinary edit changes a leaf and its parent. */
const PAGES_PER_UPDATE = 2;
/** It holds a payment for the most bills, each of which changes a row and a parent's sums. */
const MAX_PATCHED_ITEMS = 128;

/** Rewrites the pages that have the largest patches, and returns the patches that remain. */
async function rewritePatchedPages<Row extends ListRow>(
  pages: Pages<Row>,
  patches: PagePatches,
): Promise<PagePatches | undefined> {
  const smallestFirst = Object.entries(patches)
    .filter(([, patch]) => getPatchSize(patch) > 0)
    .sort(([, a], [, b]) => getPatchSize(a) - getPatchSize(b));
  const kept: PagePatches = {};
  let itemCount = 0;
  for (const [index, [key, patch]] of smallestFirst.entries()) {
    const pageNumber = Number(key);
    itemCount += getPatchSize(patch);
    if (
      itemCount <= MAX_PATCHED_ITEMS &&
      index < smallestFirst.length - PAGES_PER_UPDATE
    )
      kept[pageNumber] = patch;
    else
      pages.write(
        pageNumber,
        applyPatch(await pages.readStored(pageNumber), patch),
      );
  }
  return Object.keys(kept).length > 0 ? kept : undefined;
}

/**
 * Stores one update's pages, of which an undefined one is deleted. So that a scattered change writes little, most
 * of its pages become patches, which later updates write out. Returns the patches for the root to hold.
 */
export async function storePages<Row extends ListRow>(
  pages: Pages<Row>,
  { made = 0, patches: oldPatches }: Page<Row>,
  editedPages: ReadonlyMap<number, Page<Row> | undefined>,
): Promise<PagePatches | undefined> {
  if (!oldPatches && editedPages.size === 0) return undefined;
  const patches = { ...oldPatches };
  const isBulkChange = editedPages.size > MAX_PATCHED_ITEMS;
  for (const [pageNumber, page] of editedPages) {
    if (page && pageNumber <= made && !isBulkChange) {
      patches[pageNumber] = createPatch(
        await pages.readStored(pageNumber),
        page,
      );
    } else {
      pages.write(pageNumber, page);
      delete patches[pageNumber];
    }
  }
  return rewritePatchedPages(pages, patches);
}
