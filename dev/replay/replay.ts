import { Book } from '../../src/database';
import { startOfDayMs } from '../../src/domain/calendar/days';
import { i18n } from '../../src/i18n';
import { readTable, writeCsv } from '../../src/reports';
import { MemoryStorage } from '../memoryStorage';
import { applyBook } from './applyBook';
import type { BookFile } from './bookFile';
import { type Figures, readFigures } from './figures';
import { runSearches, type Searches } from './searches';

/** `storedValues` is the content of the file that `file.store` names. */
export async function replay(
  file: BookFile,
  storedValues: Record<string, string> = {},
): Promise<
  Figures & { refused: string[]; searches?: Searches; statementCsv?: string }
> {
  const storage = new MemoryStorage(new Map(Object.entries(storedValues)));
  const nowMs = startOfDayMs(file.today);
  const open = (): Promise<Book> => Book.open(storage, { nowMs: () => nowMs });
  const refused = await applyBook(await open(), file);
  const book = await open();
  const figures = await book.read(tx => readFigures(tx, file.today));
  const searches = await runSearches(book, file);
  if (!file.statement) return { ...figures, refused, searches };

  const { partyId, from, to } = file.statement;
  const reading = { book, t: i18n.getFixedT('en') };
  const table = await readTable(
    { kind: 'statement', partyId, period: { from, to } },
    reading,
  );
  return {
    ...figures,
    refused,
    searches,
    statementCsv: await writeCsv(table, reading),
  };
}
