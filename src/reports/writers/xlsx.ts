import type { CellObject } from 'xlsx';
import { dayNumber } from '../../domain/calendar/days';
import { plainAmount } from '../../domain/money/amounts';
import { periodName } from '../../i18n/dayWords';
import { inSteps, type Job } from '../job';
import {
  type Cell,
  printedColumns,
  type ReportTable,
  type Row,
} from '../table';

/** Excel's number for 1 January 1970. Days are written as such numbers, since a Date would shift with the time zone. */
const EPOCH_SERIAL = 25_569;
/** One of Excel's built-in formats. The library files any other under an id that some readers take for a plain number. */
const DAY_FORMAT = 'd-mmm-yy';

const WIDTH_IN_CHARACTERS = { day: 13, money: 16, name: 26, note: 36 };

/** A workbook of one sheet, in base64. */
export async function writeXlsx(table: ReportTable, job: Job): Promise<string> {
  const { utils, write } = (await import('xlsx/dist/xlsx.mini.min.js')).default;
  const { t } = job;
  const { business, opening, closing, breakdown = [] } = table;
  const columns = printedColumns(table);
  const moneyFormat = `#,##${plainAmount(0, business.currency)}`;

  const cellOf = (cell: Cell): CellObject | undefined => {
    if (typeof cell === 'number')
      return {
        t: 'n',
        v: Number(plainAmount(cell, business.currency)),
        z: moneyFormat,
      };
    if (typeof cell === 'object')
      return { t: 'n', v: dayNumber(cell.day) + EPOCH_SERIAL, z: DAY_FORMAT };
    return cell ? { t: 's', v: cell } : undefined;
  };
  const cellsOf = (row: Row) => columns.map(({ key }) => cellOf(row[key]));

  const sheet = utils.aoa_to_sheet([], { dense: true } as object);
  let nextRow = 0;
  const append = (rows: unknown[][]): void => {
    utils.sheet_add_aoa(sheet, rows, { origin: nextRow });
    nextRow += rows.length;
  };
  append([
    [business.name],
    [[table.title, table.subject].filter(Boolean).join(': ')],
    [periodName(t, table.period)],
    [],
    columns.map(({ title }) => title),
  ]);
  if (opening) append([cellsOf(opening)]);
  if (!table.hasEntries) append([[t('reports.empty')]]);
  await inSteps(job, table.rows, rows => append(rows.map(cellsOf)));
  append([cellsOf(closing)]);
  if (breakdown.length > 0)
    append([[], [t('reports.byCategory')], ...breakdown.map(cellsOf)]);
  sheet['!cols'] = columns.map(({ holds }) => ({
    wch: WIDTH_IN_CHARACTERS[holds],
  }));

  const workbook = utils.book_new();
  utils.book_append_sheet(workbook, sheet, table.title);
  // The one step that cannot be split. The engine's own base64 takes a third off it.
  return btoa(
    write(workbook, { type: 'binary', bookType: 'xlsx', bookSST: true }),
  );
}
