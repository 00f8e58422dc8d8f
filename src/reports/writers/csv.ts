import { plainAmount } from '../../domain/money/amounts';
import { inSteps, type Job } from '../job';
import type { Cell, ReportTable, Row } from '../table';

/** Without it Excel reads the file in the computer's own code page, and Hindi turns to noise. */
const BYTE_ORDER_MARK = '\ufeff';

/** What a spreadsheet would run as a formula. A leading apostrophe keeps it text. */
const FORMULA = /^\s*[=+\-@＝＋－＠]/;

function textField(text: string): string {
  const inert = FORMULA.test(text) ? `'${text}` : text;
  return /[",;\t\r\n]/.test(inert) ? `"${inert.replace(/"/g, '""')}"` : inert;
}

/** A header, the rows and the closing row, and nothing else, so that any program can import it. */
export async function writeCsv(table: ReportTable, job: Job): Promise<string> {
  const { business } = table;
  const columns = [
    ...table.columns.filter(({ isOptional }) => !isOptional),
    ...table.columns.filter(({ isOptional }) => isOptional),
  ];
  const field = (cell: Cell = ''): string => {
    if (typeof cell === 'number') return plainAmount(cell, business.currency);
    if (typeof cell === 'string') return textField(cell);
    return 'day' in cell ? cell.day : String(cell.count);
  };
  const line = (cells: Cell[]): string => `${cells.map(field).join(',')}\r\n`;
  const rowLine = (row: Row): string =>
    line(columns.map(({ key }) => row[key]));

  const closing = { ...table.closing };
  const spare = columns.find(
    ({ key, holds }) => holds !== 'day' && !(key in closing),
  );
  if (!table.hasEntries && spare)
    closing[spare.key] = table.emptyText ?? job.t('reports.empty');

  return [
    BYTE_ORDER_MARK,
    line(columns.map(({ title }) => title)),
    ...(await inSteps(job, table.rows, rows => rows.map(rowLine).join(''))),
    rowLine(closing),
  ].join('');
}
