import { joinBook, splitBook } from '../../../functions/src/backup/chunking';
import { newCopy, putIn } from '../../../src/domain/backup/copy';
import { keptBackupIds } from '../../../src/domain/backup/retention';
import { addDays } from '../../../src/domain/calendar/days';
import { saleNumber } from './copies';

function bookOf(entries) {
  const copy = newCopy();
  for (const entry of entries) putIn(copy, 'entries', entry);
  return copy;
}

const sales = (count, fields) =>
  Array.from({ length: count }, (_, number) => saleNumber(number, fields));

describe('chunks', () => {
  test('give back every record, in whatever order they were read', () => {
    const book = bookOf(sales(5000));
    const chunks = splitBook(book);
    expect(chunks.length).toBeGreaterThan(1);
    const joined = joinBook(chunks.map(({ json }) => JSON.parse(json)));
    expect([...joined.entries]).toEqual([...book.entries]);
    expect(splitBook(bookOf(sales(5000).reverse()))).toEqual(chunks);
  });

  test('fit a document even when every note is as long as can be', () => {
    for (const { json } of splitBook(
      bookOf(sales(8000, { note: '🧾'.repeat(200) })),
    ))
      expect(Buffer.byteLength(json)).toBeLessThan(1_000_000);
  });

  test.each([
    ['a new entry', saleNumber(20_000)],
    ['an edit', saleNumber(7, { amountMinor: 1 })],
    ['an old entry that arrives late', saleNumber(7, { id: 'late' })],
  ])('%s makes one new chunk', (_, entry) => {
    const before = splitBook(bookOf(sales(20_000))).map(({ id }) => id);
    const after = splitBook(bookOf([...sales(20_000), entry]));
    expect(after.filter(({ id }) => !before.includes(id))).toHaveLength(1);
  });
});

describe('retention', () => {
  const taken = (kind, day, hour = 0) => ({
    id: `${kind} ${day}${hour ? ` ${hour}` : ''}`,
    kind,
    takenAtMs: Date.parse(day) + hour * 3_600_000,
  });
  const oneByOne = backups =>
    backups
      .reduce((held, backup) => {
        const kept = keptBackupIds([...held, backup]);
        return [...held, backup].filter(({ id }) => kept.has(id));
      }, [])
      .map(({ id }) => id);
  const daily = (from, count) =>
    Array.from({ length: count }, (_, at) => taken('daily', addDays(from, at)));

  test('two years of daily backups leave 30 days and 12 months', () => {
    const months = Array.from(
      { length: 12 },
      (_, month) => `daily 2026-${String(month + 1).padStart(2, '0')}-01`,
    );
    expect(oneByOne(daily('2025-01-01', 730))).toEqual([
      ...months,
      ...daily('2026-12-02', 30).map(({ id }) => id),
    ]);
  });

  test.each(['manual', 'safety'])(
    'many %s backups on one day push out no daily one',
    kind => {
      const many = Array.from({ length: 20 }, (_, hour) =>
        taken(kind, '2026-12-05', hour + 1),
      );
      const days = daily('2026-12-01', 5);
      expect(oneByOne([...days, ...many])).toEqual(
        [...days, ...many.slice(-10)].map(({ id }) => id),
      );
    },
  );

  test('a backup after years without one drops only the oldest', () => {
    const old = daily('2023-03-01', 31);
    const kept = oneByOne([...old, taken('daily', '2027-01-07')]);
    expect(old.map(({ id }) => id).filter(id => !kept.includes(id))).toEqual([
      'daily 2023-03-02',
    ]);
  });
});
