import {
  cashSummary,
  correctEntryDates,
  getCount,
  getOverview,
  getRecord,
  listFutureEntryIds,
} from '../../../src/database';
import { addDays, startOfDayMs } from '../../../src/domain/calendar/days';
import { resolvePeriod } from '../../../src/domain/calendar/periods';
import { csvOf } from '../reports/support';
import { TODAY } from '../support/books';
import { openDrawer, YESTERDAY } from './support';

const WRONG_DAY = addDays(TODAY, 365);

let shop;

// Ramesh owes 10. With the clock a year fast he buys for 500, and 700 comes into the drawer.
beforeEach(async () => {
  shop = await openDrawer(0);
  const sale = { kind: 'credit', partyId: 'ram' };
  await shop.add({ ...sale, amountMinor: 1000 });
  shop.clock.nowMs = startOfDayMs(WRONG_DAY);
  await shop.add({
    ...sale,
    id: 'sale',
    amountMinor: 50_000,
    date: WRONG_DAY,
    dueDate: addDays(WRONG_DAY, 15),
  });
  await shop.add({
    id: 'takings',
    kind: 'cash_in',
    amountMinor: 70_000,
    date: WRONG_DAY,
  });
  await shop.count(70_000, WRONG_DAY);
  shop.clock.nowMs = startOfDayMs(TODAY);
});

describe.each(['today', 'thisMonth', 'allTime'])('for %s', preset => {
  const period = resolvePeriod(preset, TODAY, 4);

  test.each([
    [{ kind: 'statement', partyId: 'ram' }, { Balance: '510.00' }],
    [{ kind: 'customers' }, { 'To receive': '510.00' }],
    [{ kind: 'cashbook', scope: 'cash' }, { Balance: '700.00' }],
    [{ kind: 'entries' }, { In: '700.00' }],
  ])('the report %j agrees with Home', async (request, expected) => {
    const rows = await csvOf(shop.book, { ...request, period });
    expect(rows.at(-1)).toMatchObject(expected);
  });
});

test('Home counts the entries', async () => {
  expect(await shop.read(getOverview)).toMatchObject({
    toReceiveMinor: 51_000,
    cashInHandMinor: 70_000,
  });
});

test('a period that ended before today leaves them out', async () => {
  const period = { from: YESTERDAY, to: YESTERDAY };
  expect((await shop.read(cashSummary, 'cash', period)).closingMinor).toBe(0);
});

test.each([70_000, 65_000])('counting %d leaves that much', async counted => {
  await shop.count(counted);
  expect(await shop.getCashInHand()).toBe(counted);
});

test('they are listed until their dates are corrected', async () => {
  const listIds = () => shop.read(listFutureEntryIds, 10);
  expect(await listIds()).toEqual(['sale', 'takings']);
  await shop.write(correctEntryDates, await listIds(), TODAY);
  expect(await listIds()).toEqual([]);
});

test('a corrected bill keeps its days of credit', async () => {
  await shop.write(correctEntryDates, ['sale'], TODAY);
  const { dueDate } = await shop.read(getRecord, 'entries', 'sale');
  expect(dueDate).toBe(addDays(TODAY, 15));
});

test('correcting drops the count of the wrong day', async () => {
  await shop.write(correctEntryDates, ['takings'], TODAY);
  const drawer = { accountId: 'cash', date: WRONG_DAY };
  expect(await shop.read(getCount, drawer)).toBeUndefined();
});

test("correcting drops the wrong day's count of an account that has no entry", async () => {
  const drawer = { accountId: 'safe', date: WRONG_DAY };
  shop.clock.nowMs = startOfDayMs(WRONG_DAY);
  await shop.count(0, WRONG_DAY, drawer.accountId);
  shop.clock.nowMs = startOfDayMs(TODAY);
  await shop.write(correctEntryDates, ['sale', 'takings'], TODAY);
  expect(await shop.read(getCount, drawer)).toBeUndefined();
});

test('a shortage that was counted on the wrong day is not booked again by counting yesterday', async () => {
  shop = await openDrawer(100_000, YESTERDAY);
  shop.clock.nowMs = startOfDayMs(WRONG_DAY);
  await shop.count(90_000, WRONG_DAY);
  shop.clock.nowMs = startOfDayMs(TODAY);

  await shop.count(90_000, YESTERDAY);

  expect(await shop.getCashInHand()).toBe(90_000);
});
