import { seededRandom } from '../../../dev/random';
import {
  getOverview,
  listAttachments,
  moveToBin,
  requireRecord,
  restoreFromBin,
  saveAccount,
  saveBusiness,
  saveCategory,
  saveEntry,
  saveParty,
  savePhotos,
} from '../../../src/database';
import {
  businessOf,
  isLive,
  liveRecords,
  summarise,
} from '../../../src/domain/backup/copy';
import { getReferences } from '../../../src/domain/records';
import { Refusal } from '../../../src/domain/records/refusal';
import { entryOf, openShop } from '../support/books';
import { copyOf, restoreInto } from './copies';

const SEEDS = 60;
const IDS = {
  parties: ['ram', 'mill', 'p3', 'p4', 'p5'],
  accounts: ['cash', 'safe', 'bank', 'a4'],
  categories: ['rent', 'c2'],
  entries: ['e1', 'e2', 'e3', 'e4', 'e5', 'e6', 'e7', 'e8'],
};

/** Few ids, so that the same records are edited, moved, binned and brought back again and again. */
function randomEdit({ pick, between, chance }, tx) {
  const collection = pick(Object.keys(IDS));
  const entry = () => {
    const partyId = pick(IDS.parties);
    const fields = pick([
      { kind: 'credit', partyId },
      { kind: 'payment', partyId },
      { kind: 'credit', partyId, reason: 'opening' },
      { kind: 'expense', categoryId: pick(IDS.categories) },
      { kind: 'transfer', toAccountId: pick(IDS.accounts) },
    ]);
    const [id, accountId] = [pick(IDS.entries), pick(IDS.accounts)];
    return saveEntry(
      tx,
      entryOf({ ...fields, id, accountId, amountMinor: between(1, 99_999) }),
    );
  };
  const named = list => ({ id: pick(IDS[list]), name: `N${between(1, 3)}` });
  return pick([
    ...[entry, entry, entry],
    () => moveToBin(tx, collection, pick(IDS[collection])),
    () => restoreFromBin(tx, collection, pick(IDS[collection]), 'yearly'),
    () => saveCategory(tx, { ...named('categories'), archived: chance(0.2) }),
    () =>
      saveParty(tx, {
        ...named('parties'),
        type: pick(['customer', 'supplier']),
      }),
    () =>
      saveAccount(
        tx,
        { ...named('accounts'), kind: pick(['cash', 'bank']) },
        'yearly',
      ),
    () =>
      saveBusiness(tx, {
        name: 'Shop',
        ownerName: 'Owner',
        currency: pick(['INR', 'JPY']),
      }),
    async () => {
      const { id } = await requireRecord(tx, 'entries', pick(IDS.entries));
      const shown = await listAttachments(tx, id);
      await savePhotos(tx, id, shown, [
        ...shown.filter(() => chance(0.5)),
        { id: `photo${between(1, 1e9)}`, mime: 'image/jpeg', sizeBytes: 1 },
      ]);
    },
  ])();
}

const shown = (copy, collection) =>
  liveRecords(copy, collection)
    .map(({ updatedAt, editId, ...fields }) => fields)
    .sort((a, b) => a.id.localeCompare(b.id));

function expectSameBook(copy, wanted) {
  for (const collection of ['entries', 'attachments'])
    expect(shown(copy, collection)).toEqual(shown(wanted, collection));
  const { currency, ...figures } = summarise(wanted);
  expect(summarise(copy)).toMatchObject(figures);
}

test.each(Array.from({ length: SEEDS }, (_, seed) => seed))(
  'any restore in a random history leaves a sound book (seed %i)',
  async seed => {
    const random = seededRandom(seed);
    const shop = await openShop();
    const backups = [await copyOf(shop.book)];
    for (let round = 0; round < 12; round += 1) {
      for (let edit = 0; edit < 12; edit += 1)
        await shop.book
          .write(tx => randomEdit(random, tx))
          .catch(error => expect(error).toBeInstanceOf(Refusal));

      const backup = random.pick(backups);
      const mode = random.pick(['merge', 'replace']);
      const safety = await copyOf(shop.book);
      backups.push(safety);
      await restoreInto(shop, backup, mode);
      const after = await copyOf(shop.book);

      expect(summarise(after)).toMatchObject(await shop.book.read(getOverview));
      expect(await restoreInto(shop, backup, mode)).toEqual([]);
      for (const entry of liveRecords(after, 'entries')) {
        expect(entry.currency).toBe(businessOf(after).currency);
        expect(entry.partyType).toBe(after.parties.get(entry.partyId)?.type);
        expect(
          getReferences('entries', entry).filter(
            ({ collection, id }) => !isLive(after, collection, id),
          ),
        ).toEqual([]);
      }
      if (mode === 'replace') expectSameBook(after, backup);
      else
        expect(shown(after, 'entries')).toEqual(
          expect.arrayContaining(shown(safety, 'entries')),
        );

      if (random.chance(0.3)) {
        await restoreInto(shop, safety, 'replace');
        expectSameBook(await copyOf(shop.book), safety);
      }
    }
  },
);
