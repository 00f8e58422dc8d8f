import fc from 'fast-check';
import { MeteredStorage } from '../../../dev/bench/meteredStorage';
import { MemoryStorage } from '../../../dev/memoryStorage';
import { Book } from '../../../src/database';
import { SortedList } from '../../../src/database/sortedList';

const listIn = tx =>
  new SortedList(tx, 'list', { keyLength: 1, measure: row => [row[1]] }, 3);
const total = rows => rows.reduce((sum, row) => sum + row[1], 0);
const key = fc.nat(80);

test('a list with tiny pages behaves as a sorted array', async () => {
  const toggles = fc.array(fc.tuple(key, fc.nat(9)), {
    maxLength: 200,
    size: 'max',
  });
  const property = fc.asyncProperty(
    toggles,
    key,
    key,
    fc.nat(30),
    async (changes, low, high, limit) => {
      const book = await Book.open(new MemoryStorage());
      let rows = [];
      for (const row of changes) {
        const others = rows.filter(other => other[0] !== row[0]);
        const isNew = others.length === rows.length;
        await book.write(tx =>
          isNew ? listIn(tx).insert(row) : listIn(tx).remove(row),
        );
        rows = isNew ? [...rows, row].sort((a, b) => a[0] - b[0]) : others;
      }

      await book.write(async tx => {
        const list = listIn(tx);
        const between = rows.filter(row => row[0] > low && row[0] < high);
        expect(await list.range()).toEqual(rows);
        expect(
          await list.range({ above: [low], below: [high], limit }),
        ).toEqual(between.slice(0, limit));
        expect(
          await list.range({
            above: [low],
            below: [high],
            limit,
            descending: true,
          }),
        ).toEqual(between.reverse().slice(0, limit));
        expect((await list.sums([high]))[0] ?? 0).toBe(
          total(rows.filter(row => row[0] < high)),
        );
        const spanned = (await list.spanning(0, low, high)).flatMap(
          ({ row, part }) => Array(part).fill(row[0]),
        );
        expect(spanned).toEqual(
          rows.flatMap(row => Array(row[1]).fill(row[0])).slice(low, high),
        );

        for (const row of rows) await list.remove(row);
        await list.insert([5, 1]);
        expect(await list.range()).toEqual([[5, 1]]);
      });
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 80 });
});

test('appended rows fill each leaf before the next one starts', async () => {
  const storage = new MemoryStorage();
  const book = await Book.open(storage);

  for (let index = 0; index < 7; index++)
    await book.write(tx => listIn(tx).insert([index, 0]));

  const readPage = page =>
    page.rows ? page : JSON.parse(storage.values.get(`list#${page}`));
  const { children } = JSON.parse(storage.values.get('list'));
  expect(children.map(([page]) => readPage(page).rows.length)).toEqual([
    3, 3, 1,
  ]);
});

test('an append that fits in the tail writes only the root', async () => {
  const storage = new MeteredStorage();
  const book = await Book.open(storage);
  const rows = Array.from({ length: 100 }, (_, index) => [index, 1]);
  await book.write(tx => listIn(tx).update([], rows));

  await book.write(tx => listIn(tx).insert([100, 1]));

  expect(Object.keys(storage.writes.at(-1))).toEqual(['list']);
});

describe('a change that is scattered over many pages', () => {
  const rows = Array.from({ length: 100 }, (_, index) => [index, 1]);
  const removedRows = rows.filter(([index]) => index % 10 === 0);
  let storage;
  let book;

  beforeEach(async () => {
    storage = new MeteredStorage();
    book = await Book.open(storage);
    await book.write(tx => listIn(tx).update([], rows));
    await book.write(tx => listIn(tx).update(removedRows, []));
  });

  test('writes the root and two pages', () => {
    expect(Object.keys(storage.writes.at(-1))).toHaveLength(3);
  });

  test('is written out to its pages by later updates', async () => {
    for (let index = 100; index < 160; index++)
      await book.write(tx => listIn(tx).insert([index, 1]));

    expect(JSON.parse(storage.values.get('list#4')).rows).toEqual([
      [9, 1],
      [11, 1],
    ]);
  });
});

test('a list of format 1, which has no tail, can be edited', async () => {
  const root = {
    children: [
      [1, [1], [2]],
      [2, [5], [1]],
    ],
    made: 2,
  };
  const storage = new MemoryStorage(
    new Map([
      ['list', JSON.stringify(root)],
      ['list#1', '{"rows":[[1,1],[2,1]]}'],
      ['list#2', '{"rows":[[5,1]]}'],
    ]),
  );
  const book = await Book.open(storage);

  await book.write(tx => listIn(tx).update([[2]], [[9, 1]]));

  const rows = await book.read(tx => listIn(tx).range());
  expect(rows.map(row => row[0])).toEqual([1, 5, 9]);
});

test.each([
  { maxKey: 80, maxLength: 60, numRuns: 80 },
  { maxKey: 600, maxLength: 400, numRuns: 15 },
])(
  'batches of up to $maxLength removals and insertions give the same list as a sorted array',
  async ({ maxKey, maxLength, numRuns }) => {
    const batches = fc.array(
      fc.uniqueArray(fc.nat(maxKey), { maxLength, size: 'max' }),
      { maxLength: 8 },
    );
    const property = fc.asyncProperty(batches, async toggledKeys => {
      const book = await Book.open(new MemoryStorage());
      const toRows = keys => keys.map(each => [each, each]);
      let keys = [];
      for (const batch of toggledKeys) {
        const removed = batch.filter(each => keys.includes(each));
        const added = batch.filter(each => !keys.includes(each));
        await book.write(tx =>
          listIn(tx).update(toRows(removed), toRows(added)),
        );
        keys = [...keys.filter(each => !removed.includes(each)), ...added].sort(
          (a, b) => a - b,
        );

        expect(await book.read(tx => listIn(tx).range())).toEqual(toRows(keys));
        expect((await book.read(tx => listIn(tx).sums()))[0] ?? 0).toBe(
          total(toRows(keys)),
        );
      }
    });
    await fc.assert(property, { seed: 7, numRuns, endOnFailure: true });
  },
);
