import QuickLRU from 'quick-lru';

const MAX_CACHED_TEXTS = 4000;

/** Caches the results of `compute` for the texts that were used last. */
export function memoizeByText<Result>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const cache = new QuickLRU<string, { result: Result }>({
    maxSize: MAX_CACHED_TEXTS,
  });
  return text => {
    let cached = cache.get(text);
    if (!cached) cache.set(text, (cached = { result: compute(text) }));
    return cached.result;
  };
}
