import type { Reading } from '../job';
import type { Contents, Figure } from '../table';
import type { ColumnKey } from './columns';

export interface Report {
  /** Just the headline totals, for the screen. */
  figures(reading: Reading): Promise<Figure[]>;
  contents(reading: Reading): Promise<Contents<ColumnKey>>;
}
