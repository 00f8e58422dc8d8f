import {
  findInclusionQuestions,
  getPartySummary,
  getRecord,
  saveEntry,
} from '../../../src/database';
import { pickEntryInput } from '../../../src/domain/records';
import { daysAgo, expense, openDrawer, YESTERDAY } from './support';

test('rent of a counted day before the opening balance can be included in it', async () => {
  const shop = await openDrawer(5000);
  await shop.count(5000, YESTERDAY);

  await shop.addAnsweringYes(expense(4000, { date: YESTERDAY }));

  expect(await shop.getCashInHand()).toBe(5000);
});

test.each([200, 1200])(
  'a payment of %d after an opening balance’s past due date can be included in it',
  async amountMinor => {
    const shop = await openDrawer(5000, daysAgo(60));
    const date = daysAgo(35);
    await shop.add({
      kind: 'credit',
      reason: 'opening',
      partyId: 'ram',
      amountMinor: 1000,
      date,
      dueDate: date,
    });

    await shop.addAnsweringYes({
      kind: 'payment',
      partyId: 'ram',
      amountMinor,
      date: daysAgo(16),
    });

    expect((await shop.read(getPartySummary, 'ram')).balanceMinor).toBe(1000);
  },
);

describe('an edit of an entry that the opening balance includes', () => {
  const RENT = expense(400, { id: 'rent', date: daysAgo(4) });
  let shop;
  beforeEach(async () => {
    shop = await openDrawer(5000);
    await shop.addAnsweringYes(RENT);
  });

  test.each([{ amountMinor: 4000 }, { accountId: 'upi' }])(
    'to %j keeps today’s cash with Yes',
    async changes => {
      await shop.addAnsweringYes({ ...RENT, ...changes });
      expect(await shop.getCashInHand()).toBe(5000);
    },
  );

  test.each([{ note: 'Shop' }, { date: daysAgo(5) }])(
    'to %j asks nothing',
    async changes => {
      expect(await shop.listQuestions({ ...RENT, ...changes })).toEqual([]);
    },
  );

  test('asks nothing about an amount that changed while its form was open', async () => {
    const original = await shop.read(getRecord, 'entries', RENT.id);
    await shop.write(saveEntry, { id: RENT.id, amountMinor: 4000 });
    const input = { ...pickEntryInput(original), note: 'Shop' };

    expect(await shop.read(findInclusionQuestions, input, original)).toEqual(
      [],
    );
  });
});

test('a corrected amount can explain a shortage', async () => {
  const shop = await openDrawer(5000, YESTERDAY);
  const tea = expense(4, { id: 'tea' });
  await shop.add(tea);
  await shop.count(4960);

  await shop.addAnsweringYes({ ...tea, amountMinor: 40 });

  expect(await shop.listDifferences()).toEqual([]);
});

test('a corrected date can explain a shortage', async () => {
  const shop = await openDrawer(5000, daysAgo(2));
  await shop.count(4600, YESTERDAY);
  const tea = expense(400, { id: 'tea' });
  await shop.add(tea);

  await shop.addAnsweringYes({ ...tea, date: YESTERDAY });

  expect(await shop.getCashInHand()).toBe(4600);
});

test('an entry that moves to before the opening balance is asked about whole', async () => {
  const shop = await openDrawer(5000);
  const tea = expense(400, { id: 'tea' });
  await shop.add(tea);

  const questions = await shop.listQuestions({
    ...tea,
    amountMinor: 450,
    date: YESTERDAY,
  });

  expect(questions).toMatchObject([{ effectMinor: -450 }]);
});

test('the question about the ledger that an entry leaves names that party', async () => {
  const shop = await openDrawer(0);
  const sale = { id: 'sale', kind: 'credit', partyId: 'ram', amountMinor: 300 };
  await shop.add({ ...sale, id: 'opening', reason: 'opening' });
  await shop.add({ ...sale, date: YESTERDAY });

  const questions = await shop.listQuestions({
    ...sale,
    date: YESTERDAY,
    partyId: 'mill',
  });

  expect(questions).toMatchObject([{ partyName: 'Ramesh' }]);
});
