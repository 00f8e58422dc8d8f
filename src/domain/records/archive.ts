import type { Version } from './collections';

export function isArchived({ collection, record }: Version): boolean {
  return (
    (collection === 'parties' ||
      collection === 'accounts' ||
      collection === 'categories') &&
    record.archived
  );
}
