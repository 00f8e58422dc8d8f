import {
  type Cursor,
  getCatalog,
  type Page,
  type PageRequest,
  type Transaction,
} from '../../database';
import {
  type Reading,
  readTurn,
  retryUntilConsistent,
  ROWS_PER_STEP,
  stopIfTooLong,
} from '../job';
import { type CatalogNames, catalogNames } from '../words';

export interface LineSource<Line, Kept, Totals> {
  count(
    tx: Transaction,
    cursor?: Cursor,
  ): Promise<{ count: number; next?: Cursor }>;
  page(tx: Transaction, request: PageRequest): Promise<Page<Line>>;
  /** Just what the report needs of a line, so that a long one fits in memory. */
  keep(line: Line, names: CatalogNames): Kept;
  totals(tx: Transaction): Promise<Totals>;
  addsUp(lines: Kept[], totals: Totals, expectedCount: number): boolean;
}

async function countLines(
  reading: Reading,
  source: Pick<LineSource<unknown, unknown, unknown>, 'count'>,
): Promise<number> {
  let total = 0;
  let cursor: Cursor | undefined;
  do {
    const { count, next } = await readTurn(reading, tx =>
      source.count(tx, cursor),
    );
    stopIfTooLong(reading, (total += count));
    cursor = next;
  } while (cursor);
  return total;
}

/**
 * Every line of a period, with the book's totals as the last page was read. A change behind the
 * cursor makes the two disagree, and then the lines are read again.
 */
export function readLines<Line, Kept, Totals>(
  reading: Reading,
  source: LineSource<Line, Kept, Totals>,
): Promise<{ lines: Kept[]; totals: Totals; names: CatalogNames }> {
  return retryUntilConsistent(async () => {
    const expected = await countLines(reading, source);
    const lines: Kept[] = [];
    let cursor: Cursor | undefined;
    do {
      const { page, names, totals } = await readTurn(reading, async tx => {
        const read = await source.page(tx, { cursor, limit: ROWS_PER_STEP });
        return {
          page: read,
          names: catalogNames(reading.t, await getCatalog(tx)),
          totals: !read.next && (await source.totals(tx)),
        };
      });
      lines.push(...page.lines.map(line => source.keep(line, names)));
      reading.onProgress?.(lines.length / Math.max(expected, lines.length, 1));
      if (totals && source.addsUp(lines, totals, expected))
        return { lines, totals, names };
      cursor = page.next;
    } while (cursor);
    return undefined;
  });
}
