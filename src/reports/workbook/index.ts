import isEqual from 'fast-deep-equal';
import type { Period } from '../../domain/calendar/days';
import { sumOf } from '../../domain/money/amounts';
import type { Files, NewFile, ShareableFile } from '../../services/files';
import { fileName } from '../../utils/fileName';
import {
  partOf,
  type Reading,
  readTurn,
  retryUntilConsistent,
  stopIfCancelled,
} from '../job';
import { MAX_ROWS } from '../request';
import { readParties } from '../tables/partySummary';
import { createWorkbookWriter, XLSX_FILE_TYPE } from '../writers/xlsx';
import { createTableSheet } from '../writers/xlsx/sheet';
import { listSections } from './sections';
import { createSummarySheet } from './summarySheet';
import { readYearTotals } from './totals';

/** Holds one sheet's rows at a time. Returns undefined if a figure of `period` changed meanwhile, so that the sheets might disagree. */
async function writeWorkbook(
  period: Period,
  reading: Reading,
): Promise<NewFile | undefined> {
  const { t } = reading;
  const readTotals = () => readTurn(reading, tx => readYearTotals(tx, period));
  const totals = await readTotals();
  const { business } = totals;
  const parties = {
    customer: await readParties(partOf(reading, 0, 0.03), 'customer', period),
    supplier: await readParties(
      partOf(reading, 0.03, 0.04),
      'supplier',
      period,
    ),
  };
  const writer = await createWorkbookWriter(business.currency);
  await writer.addSheet(
    createSummarySheet(t, totals, parties),
    partOf(reading, 0.04, 0.05),
  );

  const sections = listSections(t, totals, parties);
  const progressPerWeight = 0.9 / sumOf(sections, ({ weight }) => weight);
  let progress = 0.05;
  for (const { title, weight, read } of sections) {
    const step = partOf(
      reading,
      progress,
      progress + weight * progressPerWeight,
    );
    const contents = await read(partOf(step, 0, 0.6));
    if (!contents) return undefined;
    const table = { ...contents, title, subject: undefined, business, period };
    await writer.addSheet(createTableSheet(t, table), partOf(step, 0.6, 1));
    progress += weight * progressPerWeight;
  }
  if (!isEqual(totals, await readTotals())) return undefined;

  return {
    name: fileName(
      [t('reports.year.fileTitle'), business.name, period.from, period.to],
      'xlsx',
    ),
    content: await writer.finish(partOf(reading, progress, 1)),
    ...XLSX_FILE_TYPE,
  };
}

/**
 * Writes the accountant's workbook. `period` starts on a month's first day, and ends on a month's last day or today.
 * Rejects with ReportStopped if it is cancelled, if a sheet is too long, or if the year's entries keep changing.
 */
export async function makeYearWorkbook(
  period: Period,
  reading: Reading,
  { files }: { files: Pick<Files, 'write'> },
): Promise<ShareableFile> {
  const file = await files.write(
    await retryUntilConsistent(() =>
      writeWorkbook(period, { ...reading, maxRows: MAX_ROWS.xlsx }),
    ),
  );
  stopIfCancelled(reading);
  return file;
}
