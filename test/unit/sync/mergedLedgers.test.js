import { mergeParties, saveEntry } from '../../../src/database';
import { putBack } from '../../../src/sync/conflictRecovery';
import { readRupees } from '../import/support';
import { MemoryServer } from '../support/memoryCloud';
import { MINUTE_MS, syncAll, twoPhones } from '../support/phones';

test('a correction that lost to a merge of ledgers is put back in the merged ledger', async () => {
  const [a, b] = await twoPhones(new MemoryServer());
  await a.addParty('duplicate');
  await a.save('bill', 30_000, { partyId: 'duplicate' });
  await syncAll(a, b);
  await b.write(saveEntry, { id: 'bill', amountMinor: 300_000 });
  a.server.pass(MINUTE_MS);
  await mergeParties(a.book, { sourceId: 'duplicate', targetId: 'ram' });
  await syncAll(a, b);

  await b.write(putBack, (await b.log())[0].id, 'free');

  expect((await readRupees(b.book)).owed).toEqual({ ram: 3000 });
});
