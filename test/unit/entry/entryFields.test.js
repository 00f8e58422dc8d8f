import { saveEditedEntry, saveEntry } from '../../../src/database';
import { DAY_MS } from '../../../src/domain/calendar/days';
import { pickEntryInput } from '../../../src/domain/records';
import { i18n } from '../../../src/i18n';
import { formatEntryTime } from '../../../src/i18n/dayWords';
import { openShop } from '../support/books';

const SALE = { kind: 'credit', partyId: 'ram', amountMinor: 28_000 };
const MINUTE_MS = 60_000;
let shop;

beforeEach(async () => {
  shop = await openShop();
});

const editEntry = (entry, changes) =>
  shop.book.write(tx =>
    saveEditedEntry(tx, entry, { ...pickEntryInput(entry), ...changes }),
  );

test('an edit marks the entry', async () => {
  const entry = await editEntry(await shop.add(SALE), { note: 'Milk' });
  expect(entry.edited).toBe(true);
});

test('an edit that changes nothing leaves no mark', async () => {
  const entry = await editEntry(await shop.add(SALE), {});
  expect(entry.edited).toBeUndefined();
});

test('a new amount drops the expression of the old one', async () => {
  const { id } = await shop.add({ ...SALE, amountExpression: '8 × 35' });
  const entry = await shop.book.write(tx =>
    saveEntry(tx, { id, amountMinor: 100 }),
  );
  expect(entry.amountExpression).toBeUndefined();
});

test('an entry shows its time even after the clock was a year fast', async () => {
  shop.clock.nowMs += 365 * DAY_MS;
  await shop.add(SALE);
  shop.clock.nowMs += (18 * 60 + 40) * MINUTE_MS - 365 * DAY_MS;
  expect(formatEntryTime(i18n.t, await shop.add(SALE))).toBe('6:40 pm');
});

test('an entry copied in on a later day shows no time', async () => {
  const entry = await shop.add({ ...SALE, date: '2027-01-02' });
  expect(formatEntryTime(i18n.t, entry)).toBeUndefined();
});
