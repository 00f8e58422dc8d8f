/** Each item of `added` took the place of the item of `removed` that has the same index. */
export interface Replacements<Item> {
  removed: Item[];
  added: Item[];
}

/** With more replacements than this, computing afresh is as quick. */
const MAX_REPLACEMENTS = 100;

function findReplacements<Item>(
  previous: readonly Item[],
  items: readonly Item[],
): Replacements<Item> | undefined {
  if (previous.length !== items.length) return undefined;
  const removed: Item[] = [];
  const added: Item[] = [];
  for (let index = 0; index < items.length; index++) {
    if (previous[index] === items[index]) continue;
    if (added.length === MAX_REPLACEMENTS) return undefined;
    removed.push(previous[index] as Item);
    added.push(items[index] as Item);
  }
  return { removed, added };
}

/**
 * Caches `compute` for the latest list, which must be immutable. If the next list only replaces a few items,
 * `update` derives its result from the cached one, or returns undefined to compute it afresh.
 */
export function cacheByList<Item, Result extends object>(
  compute: (items: readonly Item[]) => Result,
  update: (
    previous: Result,
    replacements: Replacements<Item>,
  ) => Result | undefined,
): (items: readonly Item[]) => Result {
  let latest: { items: readonly Item[]; result: Result } | undefined;
  return items => {
    if (latest?.items === items) return latest.result;
    const replacements = latest && findReplacements(latest.items, items);
    const updated =
      latest && replacements && update(latest.result, replacements);
    latest = { items, result: updated ?? compute(items) };
    return latest.result;
  };
}
