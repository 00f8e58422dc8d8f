import {
  archiveParty,
  createHelperBook,
  getRound,
  mergeParties,
  moveToBin,
  recordRound,
  restoreFromBin,
  saveAccount,
  saveBusiness,
  saveCategory,
  saveParty,
  undoPartyMerge,
} from '../../../src/database';
import { addDays, DAY_MS, dayAt } from '../../../src/domain/calendar/days';
import { copyOf, restoreInto } from '../backup/copies';
import { openForm } from '../entry/support';
import { openShop, TODAY } from '../support/books';
import {
  MILK,
  readBalance,
  readWaitingDays,
  recordRepeats,
  RENT,
  saveRepeats,
} from './support';

let book, clock;
beforeEach(async () => {
  ({ book, clock } = await openShop());
});

async function saveSale(roleBook) {
  const form = await openForm(roleBook, { kind: 'credit', partyId: 'ram' });
  const date = dayAt(clock.nowMs);
  await form.update({ amount: '10', date }).save();
}

async function recordToday({ id }) {
  return (await recordRound(book, [{ repeatId: id, day: TODAY }])).entries;
}

describe.each([
  [
    'whose party is deleted',
    tx => moveToBin(tx, 'parties', 'ram'),
    () => book.write(tx => restoreFromBin(tx, 'parties', 'ram')),
  ],
  [
    'whose party is archived',
    tx => archiveParty(tx, 'ram', true),
    () => book.write(tx => archiveParty(tx, 'ram', false)),
  ],
  [
    'whose archived party is merged into an active one',
    async tx => {
      await saveParty(tx, { id: 'sita', type: 'customer', name: 'Sita' });
      await archiveParty(tx, 'ram', true);
    },
    () => mergeParties(book, { sourceId: 'ram', targetId: 'sita' }),
  ],
  [
    'whose archived party gets a sale',
    tx => archiveParty(tx, 'ram', true),
    () => saveSale(book),
  ],
  [
    "whose archived party gets a helper's sale",
    tx => archiveParty(tx, 'ram', true),
    () => saveSale(createHelperBook(book)),
  ],
  [
    'whose archived party is deleted and restored',
    tx => archiveParty(tx, 'ram', true),
    async () => {
      await book.write(tx => moveToBin(tx, 'parties', 'ram'));
      await book.write(tx => restoreFromBin(tx, 'parties', 'ram'));
      await book.write(tx => archiveParty(tx, 'ram', false));
    },
  ],
  [
    'that is in the bin while its party is merged',
    async tx => {
      await saveParty(tx, { id: 'sita', type: 'customer', name: 'Sita' });
      await moveToBin(tx, 'repeats', 'milk');
    },
    async () => {
      await mergeParties(book, { sourceId: 'ram', targetId: 'sita' });
      await book.write(tx => restoreFromBin(tx, 'repeats', 'milk'));
    },
  ],
  [
    'that is deleted',
    tx => moveToBin(tx, 'repeats', 'milk'),
    () => book.write(tx => restoreFromBin(tx, 'repeats', 'milk')),
  ],
])('a repeat %s', (_name, stop, bringBack) => {
  beforeEach(async () => {
    await saveRepeats(book, MILK);
    clock.nowMs += DAY_MS;
    await book.write(stop);
  });

  test('is not offered', async () => {
    expect(await readWaitingDays(book)).toEqual([]);
  });

  test('posts nothing from a round that was already open', async () => {
    expect(await recordToday(MILK)).toEqual([]);
  });

  test('comes back with its missed day, and without the days that it was stopped', async () => {
    clock.nowMs += 9 * DAY_MS;

    await bringBack();

    const today = addDays(TODAY, 10);
    expect(await readWaitingDays(book, today)).toEqual([TODAY, today]);
  });
});

describe.each([
  [
    'accountArchived',
    RENT,
    tx => saveAccount(tx, { id: 'bank', archived: true }, 'yearly'),
    { accountId: 'cash' },
  ],
  [
    'categoryArchived',
    RENT,
    tx => saveCategory(tx, { id: 'rent', archived: true }),
    { categoryId: 'other' },
  ],
  [
    'currencyChanged',
    RENT,
    tx => saveBusiness(tx, { currency: 'JPY' }),
    { priceMinor: 9000 },
  ],
  [
    'partyTypeChanged',
    MILK,
    tx => saveParty(tx, { id: 'ram', type: 'supplier' }),
    {},
  ],
])('a repeat with the problem %s', (problem, repeat, causeProblem, fix) => {
  beforeEach(async () => {
    await saveRepeats(book, repeat);
    await book.write(causeProblem);
  });

  test('asks in the round', async () => {
    expect(await book.read(tx => getRound(tx, TODAY))).toMatchObject([
      { problem },
    ]);
  });

  test('posts nothing', async () => {
    expect(await recordToday(repeat)).toEqual([]);
  });

  test('is recorded once it is fixed', async () => {
    await saveRepeats(book, { id: repeat.id, ...fix });

    expect(await recordToday(repeat)).toHaveLength(1);
  });
});

test('a repeat follows its party into a merged ledger', async () => {
  await book.write(tx =>
    saveParty(tx, { id: 'other', type: 'customer', name: 'Ramesh Tea' }),
  );
  await saveRepeats(book, { ...MILK, from: addDays(TODAY, -1) });
  await recordRepeats(book, addDays(TODAY, -1));

  await mergeParties(book, { sourceId: 'ram', targetId: 'other' });
  await recordRepeats(book, TODAY);

  expect(await readBalance(book, 'other')).toBe(2 * 5600);
});

describe('restoring a backup from before a skipped and a recorded day', () => {
  const TOMORROW = addDays(TODAY, 1);

  test.each([
    ['merge', []],
    ['replace', [TOMORROW]],
  ])('by %s leaves %j waiting', async (mode, expected) => {
    await saveRepeats(book, MILK);
    const backup = await copyOf(book);
    clock.nowMs += DAY_MS;
    await recordRound(book, [
      { repeatId: 'milk', day: TODAY, isSkipped: true },
      { repeatId: 'milk', day: TOMORROW },
    ]);

    await restoreInto({ book }, backup, mode);

    expect(await readWaitingDays(book, TOMORROW)).toEqual(expected);
  });
});

describe('merging an archived duplicate, when both have a repeat', () => {
  let merge;
  beforeEach(async () => {
    await book.write(tx =>
      saveParty(tx, { id: 'old', type: 'customer', name: 'Ramesh ji' }),
    );
    await saveRepeats(book, MILK, { ...MILK, id: 'oldMilk', partyId: 'old' });
    await book.write(tx => archiveParty(tx, 'old', true));
    merge = await mergeParties(book, { sourceId: 'old', targetId: 'ram' });
  });

  test('leaves one entry a day', async () => {
    await recordRepeats(book, TODAY);
    expect(await readBalance(book)).toBe(5600);
  });

  test('is undone with the duplicate’s repeat as it was', async () => {
    await undoPartyMerge(book, merge);
    await book.write(tx => archiveParty(tx, 'old', false));

    expect(await recordToday({ id: 'oldMilk' })).toMatchObject([
      { partyId: 'old' },
    ]);
  });
});
