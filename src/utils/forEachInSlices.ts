const SLICE_DURATION_MS = 4;

/**
 * Calls `visit` for each of `items` in timer tasks of about SLICE_DURATION_MS, so that input is handled in between,
 * and then calls `onDone`. Returns a function that cancels the remaining work.
 */
export function forEachInSlices<Item>(
  items: readonly Item[],
  visit: (item: Item) => unknown,
  onDone?: () => void,
): () => void {
  const iterator = items.values();
  const runSlice = (): void => {
    const deadlineMs = Date.now() + SLICE_DURATION_MS;
    for (let next = iterator.next(); !next.done; next = iterator.next()) {
      visit(next.value);
      if (Date.now() >= deadlineMs) {
        timer = setTimeout(runSlice, 0);
        return;
      }
    }
    onDone?.();
  };
  let timer = setTimeout(runSlice, 0);
  return () => clearTimeout(timer);
}
