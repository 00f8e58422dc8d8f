import { pullState } from '../../../src/database/syncValues';
import { COLLECTIONS } from '../../../src/domain/records';
import { saveAll } from '../support/books';
import { MemoryServer } from '../support/memoryCloud';
import { HOUR_MS, twoPhones } from '../support/phones';
import { sales } from '../support/syncCases';

let server, a, b;
beforeEach(async () => {
  server = new MemoryServer();
  [a, b] = await twoPhones(server);
});

const hasUnreadable = async phone =>
  Boolean((await phone.read(pullState.get)).unreadable);

describe('a record from a newer format', () => {
  let fields;
  beforeEach(async () => {
    await a.save('newer', 1);
    await a.save('plain', 10);
    await a.sync();
    ({ fields } = server.documents.get('entries/newer'));
    fields.minFormat = 3;
    server.pass(HOUR_MS);
    await b.sync();
  });

  test('holds up no other', async () => {
    expect((await b.overview()).cashInHandMinor).toBe(10);
  });

  test('is still known after a restart', async () => {
    await b.restart();

    expect(await hasUnreadable(b)).toBe(true);
  });

  test('is not fetched again by this version', async () => {
    const list = jest.spyOn(b.cloud, 'list');

    await b.sync();

    const pages = await Promise.all(
      list.mock.results.map(({ value }) => value),
    );
    expect(pages).toEqual(Array(COLLECTIONS.length - 1).fill([]));
  });

  test('is picked up by a version that understands it', async () => {
    delete fields.minFormat;
    b.appVersion = '2.0.0';

    await b.sync();

    expect([
      (await b.overview()).cashInHandMinor,
      await hasUnreadable(b),
    ]).toEqual([11, false]);
  });

  test('stays listed after an update that does not understand it', async () => {
    b.appVersion = '1.0.1';

    await b.sync();

    expect(await hasUnreadable(b)).toBe(true);
  });

  test('is forgotten once a readable revision replaces it', async () => {
    server.edit('entries', 'newer', { minFormat: undefined });

    await b.poll();

    expect(await hasUnreadable(b)).toBe(false);
  });
});

describe('a journal with a record from a newer format', () => {
  let chunkId, json;
  beforeEach(async () => {
    await saveAll(a.book, sales(21));
    a.cloud.push = () => Promise.reject(new Error('dropped'));
    await expect(a.sync()).rejects.toThrow('dropped');
    [[chunkId, json]] = server.journalChunks;
    server.journalChunks.set(
      chunkId,
      json.replace('"kind"', '"minFormat":3,"kind"'),
    );
    await b.sync();
  });

  test('is reported, and neither applied nor removed', async () => {
    expect([
      await hasUnreadable(b),
      (await b.overview()).entries,
      server.journalChunks.size,
    ]).toEqual([true, 0, 1]);
  });

  test('is finished by a version that understands it', async () => {
    server.journalChunks.set(chunkId, json);
    b.appVersion = '2.0.0';

    expect([(await b.sync()).sent, await hasUnreadable(b)]).toEqual([
      21,
      false,
    ]);
  });
});
