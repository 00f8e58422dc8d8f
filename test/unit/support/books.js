import { MemoryStorage } from '../../../dev/memoryStorage';
import {
  Book,
  saveAccount,
  saveBusiness,
  saveEntry,
  saveParty,
} from '../../../src/database';
import { startOfDayMs } from '../../../src/domain/calendar/days';
import { newId } from '../../../src/domain/records/ids';

export const TODAY = '2027-01-07';

/** A store that can be told to fail: `writesLeft` more writes succeed, and none after. */
export class FaultyStorage extends MemoryStorage {
  writesLeft = Infinity;

  async setMany(entries) {
    if (this.writesLeft-- <= 0) throw new Error('database or disk is full');
    return super.setMany(entries);
  }
}

export const entryOf = fields => ({
  id: newId(),
  accountId: 'cash',
  date: TODAY,
  ...fields,
});

/** A book with the customer `ram`, the supplier `mill`, and the accounts `cash`, `safe` (cash too), `bank` and `upi`. */
export async function openShop({
  today = TODAY,
  storage = new FaultyStorage(),
} = {}) {
  const clock = { nowMs: startOfDayMs(today) };
  const reopen = () => Book.open(storage, { nowMs: () => clock.nowMs });
  const book = await reopen();
  await book.write(async tx => {
    await saveBusiness(tx, {
      name: 'Sample Stores',
      ownerName: 'Owner',
      currency: 'INR',
    });
    await saveParty(tx, { id: 'ram', type: 'customer', name: 'Ramesh' });
    await saveParty(tx, { id: 'mill', type: 'supplier', name: 'Flour Mill' });
    for (const [id, kind] of Object.entries({
      safe: 'cash',
      bank: 'bank',
      upi: 'upi',
    }))
      await saveAccount(tx, { id, name: id, kind }, 'yearly');
  });
  const add = fields =>
    book.write(tx => saveEntry(tx, entryOf({ date: today, ...fields })));
  return { book, storage, clock, reopen, add };
}

export function saveAll(book, entries) {
  return book.writeInBatches(entries, async (tx, batch) => {
    for (const entry of batch) await saveEntry(tx, entryOf(entry));
  });
}

/** Every line of a paged query. */
export async function allLines(book, readPage, limit) {
  const lines = [];
  let cursor;
  do {
    const page = await book.read(tx => readPage(tx, { cursor, limit }));
    lines.push(...page.lines);
    cursor = page.next;
  } while (cursor);
  return lines;
}

export const refusedFor = problems =>
  expect.objectContaining({ name: 'Refusal', problems });
