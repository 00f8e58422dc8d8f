import { saveEntry } from '../../../src/database';
import { saveAll } from '../support/books';
import { MemoryServer } from '../support/memoryCloud';
import { HOUR_MS, syncAll, twoPhones } from '../support/phones';
import { sales } from '../support/syncCases';

// The cloud's rules have no loops, so they cannot check every item of a list.

const FIRST = { billId: 'first', amountMinor: 10 };
const LAST = { billId: 'last', amountMinor: 20 };

let server, a, b;
beforeEach(async () => {
  server = new MemoryServer();
  [a, b] = await twoPhones(server);
  for (const id of ['first', 'middle', 'last'])
    await a.save(id, 1000, { partyId: 'ram' });
  await a.save('paid', 50, { kind: 'payment', partyId: 'ram' });
  await syncAll(a, b);
  server.pass(HOUR_MS);
});

describe.each([
  ['null', null, [FIRST, LAST]],
  ['text', 'middle', [FIRST, LAST]],
  ['no amount', { billId: 'middle' }, [FIRST, LAST]],
  ['a negative amount', { billId: 'middle', amountMinor: -5 }, [FIRST, LAST]],
  ['a fraction', { billId: 'middle', amountMinor: 1.5 }, [FIRST, LAST]],
  ['an invalid id', { billId: 'a/b', amountMinor: 5 }, [FIRST, LAST]],
  ['a repeated bill', { billId: 'first', amountMinor: 5 }, [FIRST, LAST]],
  [
    'more than was paid',
    { billId: 'middle', amountMinor: 999 },
    [FIRST, { billId: 'middle', amountMinor: 90 }],
  ],
])('a payment with %s amid its allocations', (_, middle, expected) => {
  beforeEach(() =>
    server.edit('entries', 'paid', {
      amountMinor: 100,
      allocations: [FIRST, middle, LAST],
    }),
  );

  test('counts in full, with the allocations that are valid', async () => {
    const contents = await syncAll(a, b);

    expect((await b.overview()).toReceiveMinor).toBe(2900);
    expect(contents['entries/paid'].allocations).toEqual(expected);
  });

  test('can be edited by a phone that has not seen it', async () => {
    server.pass(HOUR_MS);
    await b.write(saveEntry, { id: 'paid', amountMinor: 70 });

    await syncAll(b, a);

    expect((await a.overview()).toReceiveMinor).toBe(2930);
  });
});

test('a malformed list of lost edits does not make a later journal unreadable', async () => {
  server.edit('entries', 'paid', { note: 'edited' });
  server.documents.get('entries/paid').lostEditIds = [7, null];
  await a.sync();
  await a.write(saveEntry, { id: 'paid', amountMinor: 70 });
  await saveAll(a.book, sales(21));
  a.cloud.push = () => Promise.reject(new Error('dropped'));
  await expect(a.sync()).rejects.toThrow('dropped');

  await b.sync();

  expect((await b.overview()).toReceiveMinor).toBe(2930);
});
