/** An item of the previous list, and the one that now has its index. */
export interface Replacement<Item> {
  before: Item;
  after: Item;
}

/** With more replacements than this, computing afresh is as quick. */
const MAX_REPLACEMENTS = 100;

function findReplacements<Item>(
  previous: readonly Item[],
  items: readonly Item[],
): Replacement<Item>[] | undefined {
  if (previous.length !== items.length) return undefined;
  const replacements: Replacement<Item>[] = [];
  for (let index = 0; index < items.length; index++) {
    const before = previous[index] as Item;
    const after = items[index] as Item;
    if (before === after) continue;
    if (replacements.length === MAX_REPLACEMENTS) return undefined;
    replacements.push({ before, after });
  }
  return replacements;
}

/**
 * Caches `compute` for the latest list, which must be immutable. If the next list only replaces a few items,
 * `update` derives its result from the cached one, or returns undefined to compute it afresh.
 */
export function cacheByList<Item, Result extends object>(
  compute: (items: readonly Item[]) => Result,
  update: (
    previous: Result,
    replacements: readonly Replacement<Item>[],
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
