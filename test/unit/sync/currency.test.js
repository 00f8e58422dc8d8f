import { saveBusiness } from '../../../src/database';
import { chosenCurrency } from '../../../src/database/syncValues';
import { maxAmountMinor } from '../../../src/domain/money/amounts';
import { MemoryServer } from '../support/memoryCloud';
import { syncAll, twoPhones } from '../support/phones';
import { kindsIn, ORDERS } from '../support/syncCases';

let server, a, b;
beforeEach(async () => {
  server = new MemoryServer();
  [a, b] = await twoPhones(server);
});

/** A records an entry and a credit limit of 5000 minor units in `currency`, while B records ₹1. */
async function recordInTwoCurrencies(currency = 'JPY', amountMinor = 500) {
  await a.write(saveBusiness, { currency });
  await a.save('foreign', amountMinor);
  await a.addParty('ram', { creditLimitMinor: 5000 });
  await b.save('rupee', 100);
}

async function answerAndSync(currency, [first, second] = [a, b]) {
  await first.sync();
  await second.write(chosenCurrency.set, currency);
  return syncAll(second, first);
}

describe.each(ORDERS)('when %s syncs first', (_, inOrder) => {
  test('the second phone asks, and neither its book nor the cloud changes', async () => {
    await recordInTwoCurrencies();
    const [first, second] = inOrder(a, b);
    await first.sync();
    const expected = [await second.contents(), new Map(server.documents)];

    expect(await second.sync()).toMatchObject({
      question: 'currency',
      currencies: ['INR', 'JPY'],
    });
    expect([await second.contents(), server.documents]).toEqual(expected);
  });

  test('the answer INR makes ¥500 ₹500, and a limit of ¥5,000 ₹5,000', async () => {
    await recordInTwoCurrencies();

    expect(await answerAndSync('INR', inOrder(a, b))).toMatchObject({
      'business/business': { currency: 'INR' },
      'entries/foreign': { currency: 'INR', amountMinor: 50_000 },
      'parties/ram': { creditLimitMinor: 500_000 },
    });
  });

  test('a credit limit is removed, in both logs, if an entry keeps the book in another currency', async () => {
    await a.write(saveBusiness, { currency: 'JPY' });
    await a.addParty('ram', { creditLimitMinor: 5000 });
    await b.save('rupee', 100);

    const contents = await syncAll(...inOrder(a, b));

    expect(contents['parties/ram'].creditLimitMinor).toBeUndefined();
    for (const phone of [a, b])
      expect(await kindsIn(phone)).toContain('limitRemoved');
  });
});

describe('if both phones push at the same moment', () => {
  async function pushTogether() {
    const { push } = a.cloud;
    a.cloud.push = revisions => b.sync().then(() => push(revisions));
    await a.sync();
    a.cloud.push = push;
  }

  const readCash = async phone => [
    (await phone.record('business', 'business')).currency,
    (await phone.overview()).cashInHandMinor,
  ];

  test('both ask at their next sync', async () => {
    await recordInTwoCurrencies();
    await pushTogether();

    for (const phone of [a, b])
      expect((await phone.poll()).question).toBe('currency');
  });

  test('each keeps its own totals until the answer', async () => {
    await recordInTwoCurrencies();
    await pushTogether();

    for (const phone of [a, b]) await phone.poll();

    expect([await readCash(a), await readCash(b)]).toEqual([
      ['JPY', 500],
      ['INR', 100],
    ]);
  });

  test('a conflict brings in no entry of the other currency', async () => {
    await a.write(saveBusiness, { currency: 'JPY' });
    await a.save('foreign', 500);
    await a.save('shared', 7);
    server.pass(1000);
    await b.save('shared', 100);

    await pushTogether();

    expect(await readCash(a)).toEqual(['JPY', 507]);
  });
});

test('the answer is applied whole or not at all, at whichever write the phone is killed', async () => {
  await recordInTwoCurrencies();
  await a.sync();
  await b.write(chosenCurrency.set, 'INR');

  const totals = new Set();
  for (let writeCount = 0, outcome; !outcome; writeCount++) {
    b.storage.writesLeft = writeCount;
    outcome = await b
      .sync()
      .catch(error => expect(error.message).toMatch('disk is full'));
    await b.restart();
    totals.add((await b.overview()).cashInHandMinor);
  }

  expect([...totals]).toEqual([100, 50_100]);
});

test.each([
  ['USD', 1250, 1250],
  ['JOD', 12_500, 1250],
  ['JOD', 12_345, 1235],
  ['JOD', 1, 1],
])(
  'an entry in %s of %i minor units is converted to %i paise',
  async (currency, amountMinor, expectedMinor) => {
    await recordInTwoCurrencies(currency, amountMinor);

    await answerAndSync('INR');

    expect((await a.overview()).cashInHandMinor).toBe(100 + expectedMinor);
  },
);

test("rounding does not exceed the currency's maximum amount", async () => {
  await recordInTwoCurrencies();
  await b.save('largest', maxAmountMinor('INR'));

  expect((await answerAndSync('JPY'))['entries/largest'].amountMinor).toBe(
    maxAmountMinor('JPY'),
  );
});

test("every phone's edit log lists a converted entry", async () => {
  await recordInTwoCurrencies();

  await answerAndSync('INR');

  for (const phone of [a, b])
    expect((await kindsIn(phone)).sort()).toEqual([
      'currencyChosen',
      'otherCurrency',
    ]);
});
