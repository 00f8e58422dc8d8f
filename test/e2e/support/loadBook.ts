import { MemoryStorage } from '../../../dev/memoryStorage';
import { applyBook } from '../../../dev/replay/applyBook';
import type { BookFile } from '../../../dev/replay/bookFile';
import {
  Book,
  type BusinessInput,
  type EntryInput,
} from '../../../src/database';
import { startOfDayMs } from '../../../src/domain/calendar/days';
import { STORAGE_NAME } from '../../../src/services/storage';
import { type Device, expect } from '../fixtures';

export const TODAY = '2026-04-10';

/** A book with one customer, whose entries are sales on 10 March unless they say otherwise. */
export const ledgerBook = (
  name: string,
  entries: Partial<EntryInput>[],
  business: Partial<BusinessInput> = {},
): BookFile => ({
  business: {
    name: 'Sample Stores',
    ownerName: 'Owner',
    currency: 'INR',
    ...business,
  },
  today: TODAY,
  parties: [{ id: 'party', type: 'customer', name }],
  steps: entries.map((entry, index) => ({
    op: 'add',
    entry: {
      id: `entry${index}`,
      kind: 'credit',
      partyId: 'party',
      accountId: 'cash',
      date: '2026-03-10',
      amountMinor: 100,
      ...entry,
    },
  })),
});

/** Starts the app on a book too long to type in, on that book's today. */
export async function loadBook({ page }: Device, file: BookFile) {
  const storage = new MemoryStorage();
  const book = await Book.open(storage, {
    nowMs: () => startOfDayMs(file.today),
  });
  expect(await applyBook(book, file)).toEqual([]);

  await page.clock.install({ time: `${file.today}T06:00:00Z` });
  await page.goto('/');
  await page.getByRole('radio', { name: 'English' }).waitFor();
  await page.evaluate(
    async ({ name, json }) => {
      const opening = indexedDB.open(name);
      await new Promise(resolve => (opening.onsuccess = resolve));
      const [table] = opening.result.objectStoreNames;
      const writing = opening.result.transaction(table, 'readwrite');
      for (const [key, value] of JSON.parse(json))
        writing.objectStore(table).put(value, key);
      await new Promise(resolve => (writing.oncomplete = resolve));
    },
    { name: STORAGE_NAME, json: JSON.stringify([...storage.values]) },
  );
  await page.reload();
}
