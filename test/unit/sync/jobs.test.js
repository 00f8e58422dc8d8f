import {
  editRecord,
  listParties,
  mergeParties,
  recordRound,
  saveEntry,
  savePhotos,
  undoRound,
} from '../../../src/database';
import { DAY_MS } from '../../../src/domain/calendar/days';
import { COLLECTIONS } from '../../../src/domain/records';
import { MILK, saveRepeats } from '../repeats/support';
import { saveAll, TODAY } from '../support/books';
import { MemoryServer } from '../support/memoryCloud';
import { HOUR_MS, Phone, syncAll, twoPhones } from '../support/phones';
import { sales } from '../support/syncCases';

const ENTRY_COUNT = 7;

/** Two phones whose book has `ram`, and `sita` with ENTRY_COUNT bills of 100. A push takes 3 records. */
async function createPhones() {
  const server = new MemoryServer();
  server.limits.push = 3;
  const [a, b] = await twoPhones(server);
  await a.addParty('sita');
  const bills = sales(ENTRY_COUNT).map((sale, index) => ({
    ...sale,
    id: `bill${index}`,
    kind: 'credit',
    partyId: 'sita',
  }));
  await saveAll(a.book, bills);
  await a.sync();
  await b.sync();
  server.pass(HOUR_MS);
  return { server, a, b };
}

/** Makes every write to the cloud after the first `callCount` fail. */
function disconnectAfter(phone, callCount) {
  let callsLeft = callCount;
  for (const name of [
    'push',
    'putJournalChunk',
    'openJournal',
    'removeJournal',
  ]) {
    const call = phone.cloud[name];
    phone.cloud[name] = (...input) =>
      callsLeft-- > 0 ? call(...input) : Promise.reject(new Error('killed'));
  }
}

/** Resolves to whether the sync was cut short. */
const trySync = phone =>
  phone.sync().then(
    () => false,
    error => /killed|disk is full/.test(error.message) || Promise.reject(error),
  );

const addSales = phone => saveAll(phone.book, sales(ENTRY_COUNT));
const mergeLedgers = phone =>
  mergeParties(phone.book, { sourceId: 'sita', targetId: 'ram' });

async function readFigures(phone) {
  const balances = (await phone.read(listParties)).map(
    ({ id, balanceMinor }) => [id, balanceMinor],
  );
  return { ...(await phone.overview()), ...Object.fromEntries(balances) };
}

/** A commits `runJob`'s journal, pushes one batch, and never returns. */
async function abandonJob(runJob) {
  const phones = await createPhones();
  await runJob(phones.a);
  disconnectAfter(phones.a, 3);
  await trySync(phones.a);
  return phones;
}

/** A publishes all of `runJob`. B has not pulled it, and reads 2 documents a page. */
async function finishJob(runJob) {
  const phones = await createPhones();
  await phones.b.sync();
  await runJob(phones.a);
  const { push } = phones.a.cloud;
  phones.a.cloud.push = revisions => {
    phones.server.pass(1);
    return push(revisions);
  };
  await phones.a.sync();
  phones.server.pass(HOUR_MS);
  Object.assign(phones.server.limits, { newest: 2, page: 2 });
  return phones;
}

function failListAfter(phone, callCount) {
  let callsLeft = callCount;
  const { list } = phone.server.connect();
  phone.cloud.list = (...input) =>
    callsLeft-- > 0 ? list(...input) : Promise.reject(new Error('killed'));
}

function failStorageAfter(phone, writeCount) {
  phone.storage.writesLeft = writeCount;
}

describe.each([
  ['new entries', addSales],
  ['a ledger merge', mergeLedgers],
])('a job of %s', (_, runJob) => {
  test('reaches the cloud whole or not at all, at whichever call its phone is lost', async () => {
    const outcomes = [];
    for (let callCount = 0, wasKilled = true; wasKilled; callCount++) {
      const { server, a, b } = await createPhones();
      const before = await readFigures(a);
      await runJob(a);
      disconnectAfter(a, callCount);
      wasKilled = await trySync(a);

      await b.sync();
      const newPhone = await Phone.open(server);
      await newPhone.replace();

      // The first two calls store the chunk and open the journal.
      const expected = callCount < 2 ? before : await readFigures(a);
      expect([await readFigures(b), await readFigures(newPhone)]).toEqual([
        expected,
        expected,
      ]);
      expect([server.head.jobs, await b.log()]).toEqual([{}, []]);
      outcomes.push(expected);
    }
    expect(outcomes.length).toBeGreaterThan(5);
  });

  test('is applied whole or not at all, at whichever write the second phone is killed', async () => {
    const { a, b } = await abandonJob(runJob);
    const expected = [await readFigures(b), await readFigures(a)];

    for (let writeCount = 0, wasKilled = true; wasKilled; writeCount++) {
      b.storage.writesLeft = writeCount;
      wasKilled = await trySync(b);
      await b.restart();
      expect(expected).toContainEqual(await readFigures(b));
    }
  });

  test('once finished, arrives whole or not at all, at whichever read or write the pull is cut short', async () => {
    for (const interrupt of [failListAfter, failStorageAfter]) {
      const { a, b } = await finishJob(runJob);
      const expected = [await readFigures(b), await readFigures(a)];

      for (let callCount = 0, wasKilled = true; wasKilled; callCount++) {
        interrupt(b, callCount);
        wasKilled = await trySync(b);
        await b.restart();
        expect(expected).toContainEqual(await readFigures(b));
      }
    }
  });

  test('is whole on a new phone that downloads it half published', async () => {
    const { server, a } = await abandonJob(runJob);
    const newPhone = await Phone.open(server);

    await newPhone.replace();

    expect(await readFigures(newPhone)).toEqual(await readFigures(a));
  });

  test('leaves no log line and no chunk when its phone returns after another finished it', async () => {
    const { server, a, b } = await abandonJob(runJob);
    a.cloud = server.connect();

    await syncAll(b, a);

    expect([await a.log(), await b.log(), server.journalChunks.size]).toEqual([
      [],
      [],
      0,
    ]);
  });
});

test("a later edit beats a journal's revision, which goes to the log", async () => {
  const { server, b } = await abandonJob(mergeLedgers);
  server.pass(HOUR_MS);
  await b.write(saveEntry, { id: 'bill6', amountMinor: 900 });

  await b.sync();

  expect(await readFigures(b)).toMatchObject({ ram: 600, sita: 900 });
  expect(
    (await b.log()).find(({ kind }) => kind === 'lost').record,
  ).toMatchObject({ id: 'bill6', partyId: 'ram' });
});

test("a round that its phone undoes is not brought back by a phone that holds the round's journal", async () => {
  const repeats = ['r1', 'r2', 'r3', 'r4'].map(id => ({ ...MILK, id }));
  let round;
  const { server, a, b } = await abandonJob(async phone => {
    await saveRepeats(phone.book, ...repeats);
    round = await recordRound(
      phone.book,
      repeats.map(({ id }) => ({ repeatId: id, day: TODAY })),
    );
  });
  disconnectAfter(b, 0);
  await trySync(b);
  [a.cloud, b.cloud] = [server.connect(), server.connect()];

  await undoRound(a.book, round);
  await syncAll(a, b);

  expect(await readFigures(b)).toMatchObject({ ram: 0 });
});

test('a job that ends during a push is not published in part', async () => {
  const { server, a, b } = await createPhones();
  // More batches than travel at once, so that the last is prepared after the job.
  for (let index = 0; index < 21; index++)
    await a.save(`new${index}`, 1, { partyId: 'sita' });
  const { push } = server.connect();
  let merge;
  a.cloud.push = revisions =>
    (merge ??= mergeLedgers(a)).then(() => push(revisions));
  a.cloud.openJournal = () => Promise.reject(new Error('killed'));
  await trySync(a);

  await b.sync();

  expect(await readFigures(b)).toMatchObject({ ram: 0, parties: 2 });
});

test('an interrupted upload of a journal goes on from its last chunk', async () => {
  const { server, a } = await createPhones();
  await saveAll(
    a.book,
    sales(700).map(sale => ({ ...sale, note: 'x'.repeat(200) })),
  );
  disconnectAfter(a, 1);
  await trySync(a);
  a.cloud = server.connect();
  disconnectAfter(a, 2);

  await trySync(a);

  expect(Object.values(server.head.jobs)).toEqual([2]);
});

test('a phone that loses the race to finish a job makes one push a batch', async () => {
  const { server, a, b } = await abandonJob(addSales);
  a.cloud = server.connect();
  const { push } = server.connect();
  let rivalSync;
  b.cloud.push = jest.fn(revisions =>
    (rivalSync ??= a.sync()).then(() => push(revisions)),
  );

  expect(await b.sync()).toMatchObject({ sent: 0, refused: 0 });
  expect(b.cloud.push).toHaveBeenCalledTimes(2);
});

test('a pull that loses its connection goes on from its last page', async () => {
  const { a, b } = await finishJob(phone => saveAll(phone.book, sales(20)));
  const firstPageCount = COLLECTIONS.length - 1;

  for (let attempt = 0; attempt < 6; attempt++) {
    failListAfter(b, firstPageCount + 4);
    await trySync(b);
  }

  expect(await readFigures(b)).toEqual(await readFigures(a));
});

test("a journal's upload of a photo does not replace a later upload", async () => {
  const { server, a, b } = await createPhones();
  const photo = { id: 'photo', mime: 'image/jpeg', sizeBytes: 9 };
  await a.write(savePhotos, 'bill0', [], [photo]);
  await syncAll(a, b);
  for (const [phone, remoteKey] of [
    [a, 'earlier'],
    [b, 'later'],
  ]) {
    await phone.write(editRecord, 'attachments', { id: 'photo', remoteKey });
    server.pass(HOUR_MS);
  }
  await addSales(a);
  const { openJournal } = a.cloud;
  a.cloud.openJournal = journal => b.sync().then(() => openJournal(journal));
  disconnectAfter(a, 2);
  await trySync(a);

  expect((await b.sync()).refused).toBe(0);
  expect((await b.record('attachments', 'photo')).remoteKey).toBe('later');
});

test("a deletion in an abandoned journal is in the bin for 30 days from the journal's listing", async () => {
  const { server } = await abandonJob(async phone => {
    await mergeLedgers(phone);
    phone.server.pass(40 * DAY_MS);
  });
  server.pass(29 * DAY_MS);
  const newPhone = await Phone.open(server);

  await newPhone.replace();

  expect(await newPhone.bin()).toMatchObject([
    { record: { id: 'sita' }, daysLeft: 1 },
  ]);
});

test("an edit of a journal's revision is accepted after that revision was dated later to win a conflict", async () => {
  const { server, a, b } = await abandonJob(mergeLedgers);
  disconnectAfter(b, 0);
  await trySync(b);
  await b.write(saveEntry, { id: 'bill6', amountMinor: 900 });
  server.pass(HOUR_MS);
  const record = await a.record('entries', 'bill6');
  server.store({
    collection: 'entries',
    record: { ...record, updatedAt: server.nowMs() },
    rev: 2,
  });
  b.cloud = server.connect();

  await b.sync();

  expect(server.documents.get('entries/bill6').fields.amountMinor).toBe(900);
});
