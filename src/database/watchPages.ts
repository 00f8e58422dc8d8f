import type { Book, RefreshScheduler } from './book';
import type { Cursor, Page, PageRequest } from './queries/pages';
import type { Transaction } from './transaction';

export type PageQuery<Line> = (
  tx: Transaction,
  request: PageRequest,
) => Promise<Page<Line>>;

export interface PageWatch {
  /** Reads on until there are more lines. */
  more(): void;
  stop(): void;
}

/** A filtered page can be short, so pages are read until they give this many new lines. */
const LINES_AT_A_TIME = 10;

/** Keeps the part of a paged list that has been read up to date. Each page is a turn of its own in the book's queue. */
export function watchPages<Line>(
  book: Book,
  query: PageQuery<Line>,
  onLines: (lines: Line[], complete: boolean) => void,
  onError: (error: unknown) => void,
  scheduleRefresh?: RefreshScheduler,
): PageWatch {
  const pages: Page<Line>[] = [];
  const watches: (() => void)[] = [];
  let wanted = LINES_AT_A_TIME;
  let shown = 0;

  const stopFrom = (index: number): void =>
    watches.splice(index).forEach(stop => stop());

  const advance = (): void => {
    const lines = pages.flatMap(page => page.lines);
    const next = pages.at(-1)?.next;
    const readingOn = next && lines.length < wanted;
    if (readingOn) open(next);
    // While a changed list is read again, the old one stays up, so that it keeps its place.
    if (readingOn && lines.length <= shown) return;
    shown = lines.length;
    wanted = Math.max(wanted, shown);
    onLines(lines, !next);
  };

  const open = (cursor?: Cursor): void => {
    const index = watches.length;
    const onPage = (page: Page<Line>): void => {
      stopFrom(index + 1);
      pages.splice(index, pages.length, page);
      advance();
    };
    watches.push(
      book.watch(tx => query(tx, { cursor }), onPage, onError, scheduleRefresh),
    );
  };

  open();
  return {
    more() {
      if (pages.length !== watches.length || !pages.at(-1)?.next) return;
      wanted = shown + LINES_AT_A_TIME;
      advance();
    },
    stop: () => stopFrom(0),
  };
}
