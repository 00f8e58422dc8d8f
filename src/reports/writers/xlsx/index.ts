import { type Job, partOf } from '../../job';
import type { ReportTable } from '../../table';
import { MIME_PREFIX } from './parts';
import { createTableSheet } from './sheet';
import type { WorkbookWriter } from './workbookWriter';

export const XLSX_FILE_TYPE = {
  mime: `${MIME_PREFIX}.sheet`,
  encoding: 'base64',
} as const;

/** Loads the zip library on first use. */
export async function createWorkbookWriter(
  currency: string,
): Promise<WorkbookWriter> {
  const writerModule = await import('./workbookWriter');
  return new writerModule.WorkbookWriter(currency);
}

/** Returns a workbook of one sheet, in base64. */
export async function writeXlsx(table: ReportTable, job: Job): Promise<string> {
  const writer = await createWorkbookWriter(table.business.currency);
  await writer.addSheet(createTableSheet(job.t, table), partOf(job, 0, 0.9));
  return writer.finish(partOf(job, 0.9, 1));
}
