import { requireRecord } from '../database';
import { ALL_TIME } from '../domain/calendar/days';
import { BUSINESS_ID } from '../domain/records';
import type { Files, PdfPrinter, ShareableFile } from '../services/files';
import { fileName } from '../utils/fileName';
import { partOf, type Reading, readTurn, stopIfCancelled } from './job';
import { MAX_ROWS, type ReportFormat, type ReportRequest } from './request';
import type { Figure, ReportTable } from './table';
import { cashbook } from './tables/cashbook';
import { createEntriesReport } from './tables/entries';
import { createExpensesReport } from './tables/expenses';
import { createOpenBillsReport } from './tables/openBills';
import { partySummary } from './tables/partySummary';
import type { Report } from './tables/report';
import { statement } from './tables/statement';
import { writeCsv } from './writers/csv';
import { writeHtml } from './writers/html';
import { A4 } from './writers/pageLayout';
import { writeXlsx, XLSX_FILE_TYPE } from './writers/xlsx';

export * from './request';
export type { Figure } from './table';
export { makeYearWorkbook } from './workbook';
export { writeCsv };

const FILE_TYPES = {
  csv: { mime: 'text/csv', encoding: 'utf8' },
  xlsx: XLSX_FILE_TYPE,
} as const;

function reportFor(request: ReportRequest): Report {
  switch (request.kind) {
    case 'statement':
      return statement(request.partyId, request.period);
    case 'customers':
      return partySummary('customer', request.period);
    case 'suppliers':
      return partySummary('supplier', request.period);
    case 'cashbook':
      return cashbook(request.scope, request.period);
    case 'expenses':
      return createExpensesReport(
        request.period,
        request.scope,
        request.categoryId,
      );
    case 'openBills':
      return createOpenBillsReport(request.partyType, request.period);
    case 'entries':
      return createEntriesReport(
        request.period,
        request.filter,
        request.search,
      );
  }
}

export function readFigures(
  request: ReportRequest,
  reading: Reading,
): Promise<Figure[]> {
  return reportFor(request).figures(reading);
}

export async function readTable(
  request: ReportRequest,
  reading: Reading,
): Promise<ReportTable> {
  return {
    ...(await reportFor(request).contents(reading)),
    title: reading.t(`reports.titles.${request.kind}`),
    period: request.period,
    business: await readTurn(reading, tx =>
      requireRecord(tx, 'business', BUSINESS_ID),
    ),
  };
}

/** Reads a report and writes its file. Rejects with ReportStopped if it is cancelled or too long for the format. */
export async function makeReport(
  request: ReportRequest,
  format: ReportFormat,
  reading: Reading,
  { files, pdf }: { files: Pick<Files, 'write'>; pdf: PdfPrinter },
): Promise<ShareableFile> {
  const table = await readTable(request, {
    ...partOf(reading, 0, 0.6),
    format,
    maxRows: MAX_ROWS[format],
  });
  const { period } = table;
  const range =
    period.from === ALL_TIME.from
      ? [reading.t('common.period.upTo', { day: period.to })]
      : [period.from, period.to];
  const name = fileName([table.title, table.subject, ...range], format);
  const write = { pdf: writeHtml, xlsx: writeXlsx, csv: writeCsv }[format];
  const content = await write(table, partOf(reading, 0.6, 0.9));
  const file = await (format === 'pdf'
    ? pdf.print({ name, html: content, page: A4 })
    : files.write({ name, content, ...FILE_TYPES[format] }));
  stopIfCancelled(reading);
  return file;
}
