import { gzipSync } from 'node:zlib';
import { readFigures } from '../../../dev/replay/figures';
import { chunksAt, snapshotsAt } from '../../../functions/src/backup/paths';
import { firestoreCloud } from '../../../src/api/syncCloud';
import format1Backup from '../../cases/format-1.backup.json';
import { today } from '../../cases/shop.book.json';
import shopFigures from '../../cases/shop.figures.json';
import { Phone } from '../../unit/support/phones';
import { newSubscriber } from '../support/emulators';
import { backUp, newShop, put, restore, sale, stored } from './support';

const { refused, statementCsv, ...expectedFigures } = shopFigures;
const parts = Object.values(format1Backup.chunks).map(json => JSON.parse(json));

async function downloadFigures(user) {
  const phone = await Phone.open({
    connect: () => firestoreCloud(user.load, user),
    nowMs: Date.now,
  });
  await phone.replace();
  return phone.read(readFigures, today);
}

test('format 1 documents, which have no head, open whole on a new phone', async () => {
  const user = await newSubscriber();
  for (const { collection, records } of parts)
    await put(user, collection, records);

  expect(await downloadFigures(user)).toEqual(expectedFigures);
});

test('a format 1 backup restores whole', async () => {
  const user = await newSubscriber();
  const { snapshot, chunks } = format1Backup;
  await put(user, 'business', parts[0].records);
  for (const [id, json] of Object.entries(chunks))
    await chunksAt(user.uid)
      .doc(id)
      .set({ gzip: gzipSync(json) });
  await snapshotsAt(user.uid).doc(snapshot.id).set(snapshot);

  await restore(user, snapshot, 'replace');

  expect(await downloadFigures(user)).toEqual(expectedFigures);
});

test("a newer version's field survives a backup and a restore", async () => {
  const user = await newShop([sale('a', 500, { newerField: { rate: 18 } })]);
  const backup = await backUp(user);
  await put(user, 'entries', [{ id: 'a', amountMinor: 1, newerField: null }]);

  await restore(user, backup, 'replace');

  expect(await stored(user, 'entries', 'a')).toMatchObject({
    amountMinor: 500,
    newerField: { rate: 18 },
  });
});
