import { seededRandom } from '../../../dev/random';
import { moveToBin, saveParty } from '../../../src/database';
import { addDays } from '../../../src/domain/calendar/days';
import {
  ENTRY_KINDS,
  isPartyKind,
  REASONS_BY_KIND,
} from '../../../src/domain/records';
import { openShop, saveAll, TODAY } from '../support/books';
import { NaiveBook } from '../support/naiveBook';

export const PARTY_TYPES_BY_ID = {
  asha: 'customer',
  bina: 'customer',
  chand: 'customer',
  dairy: 'supplier',
  farm: 'supplier',
};
const ENTRY_COUNT = 900;
const DAY_COUNT = 730;

/** Every kind with each of its reasons, and plain bills and payments several times over. */
const ENTRY_TYPES = [
  ...ENTRY_KINDS.flatMap(kind =>
    [undefined, ...REASONS_BY_KIND[kind]].map(reason => ({ kind, reason })),
  ),
  ...Array(9).fill({ kind: 'credit' }),
  ...Array(3).fill({ kind: 'payment' }),
];

function createEntry(random, earlierEntries) {
  const index = earlierEntries.length;
  const { kind, reason } = ENTRY_TYPES[index % ENTRY_TYPES.length];
  const sometimes = value => (random.chance(0.3) ? value : undefined);
  const entry = {
    id: `entry${index}`,
    kind,
    reason,
    date: addDays(TODAY, -random.between(0, DAY_COUNT)),
    amountMinor: random.between(100, 90_000),
    accountId: random.pick(['cash', 'bank', 'upi']),
  };
  if (isPartyKind(kind))
    entry.partyId = random.pick(Object.keys(PARTY_TYPES_BY_ID));
  if (kind === 'expense') entry.categoryId = random.pick(['rent', 'utilities']);
  if (kind === 'transfer') entry.toAccountId = 'safe';
  if (kind === 'credit') {
    entry.billNumber = entry.id;
    entry.dueDate = sometimes(addDays(entry.date, 45));
    entry.disputed = sometimes(true);
    if (!reason) entry.paidNowMinor = sometimes(random.between(1, 40_000));
  }
  if (kind === 'payment' && !reason) entry.discountMinor = sometimes(250);
  if (kind === 'payment' && reason !== 'opening') {
    const bills = earlierEntries.filter(
      bill => bill.kind === 'credit' && bill.partyId === entry.partyId,
    );
    if (bills.length > 0 && random.chance(0.6))
      entry.allocations = [
        { billId: random.pick(bills).id, amountMinor: entry.amountMinor },
      ];
  }
  return entry;
}

/** Returns a book with two years of every kind of entry, a few of them deleted, and a naive model of it. */
export async function openRandomShop(seed) {
  const random = seededRandom(seed);
  const shop = await openShop();
  const model = new NaiveBook(PARTY_TYPES_BY_ID);
  while (model.entries.length < ENTRY_COUNT)
    model.entries.push(createEntry(random, model.entries));
  for (const [id, type] of Object.entries(PARTY_TYPES_BY_ID))
    await shop.book.write(tx => saveParty(tx, { id, type, name: id }));
  await saveAll(shop.book, model.entries);
  for (const entry of model.entries.filter(() => random.chance(0.03))) {
    await shop.book.write(tx => moveToBin(tx, 'entries', entry.id));
    entry.gone = 'alone';
  }
  return { ...shop, model };
}
