import { generateBook, SIZES } from '../../../dev/bench/generate';
import { bytesIn, MeteredStorage } from '../../../dev/bench/meteredStorage';
import { OPERATIONS } from '../../../dev/bench/operations';
import { Book } from '../../../src/database';
import { dayAt } from '../../../src/domain/calendar/days';

test('in a book of 20,000 entries, no screen reads and no save writes more than its budget', async () => {
  const today = dayAt(Date.now());
  const values = await generateBook(SIZES.medium, 1, today);
  const meter = async name => {
    const storage = new MeteredStorage(values);
    await OPERATIONS[name](await Book.open(storage), today);
    return storage;
  };

  expect(
    (await meter('home')).reads
      .flatMap(Object.keys)
      .filter(key => /entries|ledger|cashbook/.test(key)),
  ).toEqual([]);
  expect(bytesIn((await meter('ledger')).reads)).toBeLessThan(64_000);
  expect(bytesIn((await meter('month')).reads)).toBeLessThan(64_000);
  const { writes } = await meter('save');
  expect(writes).toHaveLength(1);
  expect(bytesIn(writes)).toBeLessThan(64_000);
});
