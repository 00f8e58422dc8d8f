import { Book } from '../../src/database';
import { startOfDayMs } from '../../src/domain/days';
import { MemoryStorage } from '../memoryStorage';
import { applyBook } from './applyBook';
import type { BookFile } from './bookFile';
import { type Figures, readFigures } from './figures';

export async function replay(
  file: BookFile,
): Promise<Figures & { refused: string[] }> {
  const storage = new MemoryStorage();
  const nowMs = startOfDayMs(file.today);
  const open = (): Promise<Book> => Book.open(storage, { nowMs: () => nowMs });
  const refused = await applyBook(await open(), file);
  const book = await open();
  return { ...(await book.read(tx => readFigures(tx, file.today))), refused };
}
