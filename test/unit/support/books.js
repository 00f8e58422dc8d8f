import { MemoryStorage } from '../../../dev/memoryStorage';
import {
  Book,
  runJob,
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

/** A store whose process is killed after `callsLeft` more writes or removals. */
export class KilledStorage extends MemoryStorage {
  constructor(values, callsLeft) {
    super(values);
    this.callsLeft = callsLeft;
  }

  get wasKilled() {
    return this.callsLeft < 0;
  }

  async setMany(entries) {
    if (this.callsLeft-- <= 0) throw new Error('killed');
    return super.setMany(entries);
  }

  async removeMany(keys) {
    if (this.callsLeft-- <= 0) throw new Error('killed');
    return super.removeMany(keys);
  }
}

/** Ways to damage the stored value at `key`. */
export const DAMAGES = {
  missing: (values, key) => values.delete(key),
  truncated: (values, key) =>
    values.set(key, values.get(key).slice(0, values.get(key).length / 2)),
};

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
  const damagedKeys = [];
  const reopen = () =>
    Book.open(storage, {
      nowMs: () => clock.nowMs,
      onDamage: ({ key }) => damagedKeys.push(key),
    });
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
  return { book, storage, clock, reopen, add, damagedKeys };
}

export function saveAll(book, entries, options) {
  const inputs = entries.map(entryOf);
  return runJob(book, { itemCount: inputs.length, ...options }, (tx, job) =>
    job.forEach('entries', inputs, input => saveEntry(tx, input)),
  );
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
