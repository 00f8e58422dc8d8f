import {
  type DaybookListing,
  type EntryLine,
  getDaybookPage,
  scanDaybook,
} from '../../database';
import type { Reading } from '../job';
import type { Row } from '../table';
import type { CatalogNames } from '../words';
import type { ColumnKey } from './columns';
import { readLines } from './readLines';

/** Returns a row for each entry of `listing`. */
export async function readDaybookRows(
  reading: Reading,
  listing: DaybookListing,
  toRow: (line: EntryLine, names: CatalogNames) => Row<ColumnKey>,
): Promise<Row<ColumnKey>[]> {
  const { lines } = await readLines(reading, {
    async count(tx, cursor) {
      const page = await scanDaybook(tx, listing, { cursor });
      return { count: page.lines.length, next: page.next };
    },
    page: (tx, request) => getDaybookPage(tx, listing, request),
    keep: (line, names) => ({ id: line.entry.id, row: toRow(line, names) }),
    // The totals are those of the rows, so only an entry that was missed or read twice calls for another reading.
    totals: async () => ({}),
    addsUp: (read, _totals, expectedCount) =>
      read.length === expectedCount &&
      new Set(read.map(({ id }) => id)).size === expectedCount,
  });
  return lines.map(({ row }) => row);
}
