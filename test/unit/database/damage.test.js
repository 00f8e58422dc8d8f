import { seededRandom } from '../../../dev/random';
import { readFigures } from '../../../dev/replay/figures';
import {
  binPage,
  cashPage,
  checkBook,
  getBusiness,
  getPartyDetail,
  hasUnresolvedDamage,
  keptDraft,
  ledgerPage,
  listLostRecords,
  moveToBin,
  savePhotos,
  saveSettings,
} from '../../../src/database';
import { addDays, ALL_TIME } from '../../../src/domain/calendar/days';
import { groupBy } from '../../../src/utils/groupBy';
import { allLines, DAMAGES, FaultyStorage, TODAY } from '../support/books';
import { MemoryServer } from '../support/memoryCloud';
import { HOUR_MS, Phone, twoPhones } from '../support/phones';

const DAMAGE_NAMES = Object.keys(DAMAGES);
const SAMPLES_PER_KIND = 4;
let original;

/** A synced book with lists of several pages, unsent entries, a bin, a photo, an edit log and a draft. */
beforeAll(async () => {
  const server = new MemoryServer();
  const [phone, otherPhone] = await twoPhones(server);
  await phone.addParty('sita');
  await phone.addParty('gone');
  await phone.write(saveSettings, { reminderTone: 'firm' });
  const addEntries = async (prefix, count) => {
    for (let index = 0; index < count; index++) {
      const date = addDays(TODAY, -index);
      const partyId = ['ram', 'ram', 'sita', 'gone', undefined][index % 5];
      const payment = partyId && index % 3 === 0 && { kind: 'payment' };
      await phone.save(prefix + index, 100 + index, {
        date,
        partyId,
        ...payment,
      });
    }
  };
  await addEntries('sent', 90);
  await phone.write(
    savePhotos,
    'sent1',
    [],
    [{ id: 'photo', mime: 'image/jpeg', sizeBytes: 9 }],
  );
  await phone.write(moveToBin, 'entries', 'sent2');
  await phone.write(moveToBin, 'parties', 'gone');
  await phone.save('sent4', 777);
  await phone.addParty('ram', { notes: 'lost version' });
  server.pass(HOUR_MS);
  await otherPhone.addParty('ram', { notes: 'kept version' });
  await otherPhone.sync();
  await phone.sync();
  server.pass(HOUR_MS);
  await phone.sync();
  for (let index = 0; index < 40; index++)
    await phone.save(`unsent${index}`, 10, { partyId: 'sita' });
  await phone.write(keptDraft.set, { amount: '5' });
  original = phone;
});

/** Returns a copy of the phone and of its cloud, after `change` was applied to the stored values. */
function copyPhone(change = () => undefined) {
  const { timeMs, account, documents } = original.server;
  const server = Object.assign(new MemoryServer(), {
    timeMs,
    account,
    documents: new Map(documents),
  });
  const values = new Map(original.storage.values);
  change(values);
  return Phone.open(server, new FaultyStorage(values));
}

const damagePhone = (damage, key) =>
  copyPhone(values => DAMAGES[damage](values, key));

/** Reads what the screens show. The lists come first, since the figures may change when one meets a lost record. */
async function readScreens({ book, read }) {
  const summarize = lines =>
    lines.map(line => [line.entry.id, line.balanceMinor, line.photos]);
  const readLedger = partyId =>
    allLines(book, (tx, page) =>
      ledgerPage(tx, partyId, { period: ALL_TIME }, page),
    );
  return {
    ledgers: [
      summarize(await readLedger('ram')),
      summarize(await readLedger('sita')),
    ],
    cashbook: summarize(
      await allLines(book, (tx, page) =>
        cashPage(tx, { scope: 'all', period: ALL_TIME }, page),
      ),
    ),
    bin: (await allLines(book, binPage)).map(({ record }) => record.id),
    businessName: (await read(getBusiness)).name,
    figures: await read(readFigures, TODAY),
  };
}

/** Each step returns what the owner then sees. */
const STEPS = [
  phone => phone.read(readFigures, TODAY),
  async phone => {
    await phone.save('new', 1, {
      partyId: 'ram',
      kind: 'payment',
      date: TODAY,
    });
    return phone.read(readFigures, TODAY);
  },
  readScreens,
  async phone => {
    await phone.sync();
    const newPhone = await Phone.open(phone.server);
    await newPhone.replace();
    return [await readScreens(phone), await readScreens(newPhone)];
  },
];

/** `b1/d/ledger/ram#3` is of the kind `d/ledger#`, and `b1/r/entries/sent1` of `r/entries`. */
function getKeyKind(key) {
  const [, area, name, subName] = key.replace(/#.*/, '').split('/');
  const isFamily = name === 'queue' || name === 'list' || area === 'local';
  return [
    area,
    area !== 'versions' && name,
    isFamily && subName,
    key.includes('#'),
  ].join('/');
}

test.each(DAMAGE_NAMES)(
  'with any one kind of key %s, the figures are right or the loss is reported',
  async damage => {
    const { pick } = seededRandom(`2027/${damage}`);
    const healthyPhone = await copyPhone();
    const expected = [];
    for (const step of STEPS) expected.push(await step(healthyPhone));
    const keysByKind = groupBy(original.storage.values.keys(), getKeyKind);
    const keys = new Set(
      [...keysByKind.values()].flatMap(group =>
        Array.from({ length: SAMPLES_PER_KIND }, () => pick(group)),
      ),
    );
    expect(keysByKind.size).toBeGreaterThan(25);

    for (const key of keys) {
      const phone = await damagePhone(damage, key);
      for (const [index, step] of STEPS.entries()) {
        const seen = await step(phone);
        const isReported = await phone.read(hasUnresolvedDamage);
        // Only a record cannot be derived again.
        if (isReported) expect(key).toMatch(/^b1\/r\//);
        else expect({ key, seen }).toEqual({ key, seen: expected[index] });
      }
    }
  },
);

describe.each(DAMAGE_NAMES)('a %s record', damage => {
  test('is fetched again if the cloud has it', async () => {
    const phone = await damagePhone(damage, 'b1/r/entries/sent1');
    await phone.book.rebuild();

    await phone.sync();

    expect(await phone.overview()).toEqual(await original.overview());
    expect(await phone.read(hasUnresolvedDamage)).toBe(false);
  });

  test('is counted once when sync brings another version of it', async () => {
    const phone = await damagePhone(damage, 'b1/r/entries/sent1');
    phone.server.edit('entries', 'sent1', { date: '2025-01-01' });

    await phone.sync();

    expect(await phone.overview()).toEqual(await original.overview());
  });

  test('is reported with its party, date and amount if it was never sent', async () => {
    const phone = await damagePhone(damage, 'b1/r/entries/unsent7');

    await phone.sync();

    expect(await phone.read(listLostRecords)).toMatchObject([
      {
        partyName: 'sita',
        posting: { amountMinor: 10, date: '2024-03-10' },
        hasSubstitute: false,
      },
    ]);
  });

  test('does not keep the other unsent records from the cloud', async () => {
    const phone = await damagePhone(damage, 'b1/r/entries/unsent7');

    expect((await phone.sync()).sent).toBe(39);
  });

  test('stays reported if the cloud has only an earlier version', async () => {
    const phone = await copyPhone();
    await phone.save('sent4', 888);
    DAMAGES[damage](phone.storage.values, 'b1/r/entries/sent4');
    await phone.restart();
    await phone.book.rebuild();

    await phone.sync();

    expect(await phone.read(listLostRecords)).toMatchObject([
      { posting: { amountMinor: 888 }, hasSubstitute: true },
    ]);
  });

  test('of a party leaves its name and its balance on Home', async () => {
    const phone = await damagePhone(damage, 'b1/r/parties/sita');
    const { name, balanceMinor } = await original.read(getPartyDetail, 'sita');

    expect(await phone.read(getPartyDetail, 'sita')).toMatchObject({
      name,
      balanceMinor,
    });
  });
});

test('the text of a truncated record is kept aside', async () => {
  const phone = await damagePhone('truncated', 'b1/r/entries/sent1');
  const text = phone.storage.values.get('b1/r/entries/sent1');

  await phone.book.rebuild();

  expect(
    JSON.parse(phone.storage.values.get('b1/quarantine/entries/sent1')),
  ).toBe(text);
});

describe('checkBook', () => {
  test('finds nothing to repair in an undamaged book', async () => {
    const phone = await copyPhone();

    expect(await checkBook(phone.book)).toEqual({
      entryCount: (await phone.overview()).entries,
      wasRepaired: false,
      parties: [],
      accounts: [],
    });
  });

  test('names each balance that differed from the records', async () => {
    const key = 'b1/r/entries/sent0';
    const phone = await copyPhone(values =>
      values.set(
        key,
        values.get(key).replace('"amountMinor":100', '"amountMinor":150'),
      ),
    );

    const { parties, accounts } = await checkBook(phone.book);

    const changes = [...parties, ...accounts].map(
      ({ subject, beforeMinor, afterMinor }) => [
        subject.id,
        afterMinor - beforeMinor,
      ],
    );
    expect(changes).toEqual([
      ['ram', -50],
      ['cash', 50],
    ]);
  });

  test('finds damage that happened behind the cache', async () => {
    const phone = await copyPhone();
    await readScreens(phone);
    phone.storage.values.delete('b1/d/ledger/ram#1');

    expect((await checkBook(phone.book)).wasRepaired).toBe(true);
  });
});
