import type { TFunction } from 'i18next';
import { periodName } from '../../../i18n/dayWords';
import {
  type Cell,
  type Column,
  printedColumns,
  type ReportTable,
  type Row,
} from '../../table';

export interface SheetRow {
  cells: readonly Cell[];
  style?: 'bold' | 'header';
}

export interface Sheet {
  /** Any text. The writer makes it a valid and unique sheet name. */
  name: string;
  columnTypes: readonly Column['holds'][];
  /** The rows that stay in view while the rest scroll. */
  frozenRowCount: number;
  rows: readonly SheetRow[];
}

export const BLANK_ROW: SheetRow = { cells: [] };

export function createTitleRows(
  t: TFunction,
  {
    business,
    title,
    subject,
    period,
  }: Pick<ReportTable, 'business' | 'title' | 'subject' | 'period'>,
): SheetRow[] {
  return [
    { cells: [business.name], style: 'bold' },
    { cells: [[title, subject].filter(Boolean).join(': ')], style: 'bold' },
    { cells: [periodName(t, period)] },
    BLANK_ROW,
  ];
}

export function createTableSheet(t: TFunction, table: ReportTable): Sheet {
  const { opening, closing, breakdown = [] } = table;
  const columns = printedColumns(table);
  const toSheetRow = (row: Row): SheetRow => ({
    cells: columns.map(({ key }) => row[key]),
  });

  const top = createTitleRows(t, table);
  top.push({ cells: columns.map(({ title }) => title), style: 'header' });
  const frozenRowCount = top.length;
  if (opening) top.push({ ...toSheetRow(opening), style: 'bold' });
  if (!table.hasEntries)
    top.push({ cells: [table.emptyText ?? t('reports.empty')] });

  const bottom: SheetRow[] = [{ ...toSheetRow(closing), style: 'bold' }];
  if (breakdown.length > 0)
    bottom.push(
      BLANK_ROW,
      { cells: [t('reports.byCategory')], style: 'bold' },
      ...breakdown.map(toSheetRow),
    );
  return {
    name: table.title,
    columnTypes: columns.map(({ holds }) => holds),
    frozenRowCount,
    rows: top.concat(table.rows.map(toSheetRow), bottom),
  };
}
