import {
  listParties,
  moveToBin,
  restoreFromBin,
  saveAccountOpening,
  saveBusiness,
} from '../../../src/database';
import { previewMerge } from '../../../src/sync/mergePreview';
import { MemoryServer } from '../support/memoryCloud';
import {
  HOUR_MS,
  LONG_AGO,
  Phone,
  syncAll,
  twoPhones,
} from '../support/phones';

// In the cloud's book `ram` owes 300 on a bill. The new phone has him as `ram2`.
let oldPhone, newPhone;
beforeEach(async () => {
  const server = new MemoryServer();
  [oldPhone] = await twoPhones(server);
  await oldPhone.save('bill', 320, { partyId: 'ram', paidNowMinor: 20 });
  await oldPhone.sync();
  server.pass(HOUR_MS);
  newPhone = await Phone.withBook(server);
  await newPhone.addParty('ram2', { name: 'Ram' });
});

const addOpening = amountMinor =>
  newPhone.save('opening', amountMinor, { partyId: 'ram2', reason: 'opening' });

async function mergeAndSync(choices = { ram2: 'joined' }) {
  const doubles = await newPhone.merge(() => choices);
  await syncAll(newPhone, oldPhone);
  return doubles;
}

test("an opening balance that equals the other ledger's balance is questioned, and left out by default", async () => {
  await addOpening(300);

  const { parties } = await mergeAndSync();

  expect(parties).toMatchObject([
    { openings: { phone: [{ id: 'opening' }], cloud: [] } },
  ]);
  expect(await oldPhone.read(listParties)).toMatchObject([
    { balanceMinor: 300 },
  ]);
});

test("opening cash that equals the other book's cash is left out by default", async () => {
  await newPhone.write(saveAccountOpening, 'cash', {
    amountMinor: 20,
    date: LONG_AGO,
  });

  await mergeAndSync();

  expect((await oldPhone.overview()).cashInHandMinor).toBe(20);
});

test.each([
  [{}, 595, 1025],
  [{ ram2: 'joined' }, 295, 1025],
  [{ ram2: 'joined', opening: 'both', 'opening-cash': 'cloud' }, 595, 25],
  [{ ram2: 'cloud' }, 300, 1020],
  [{ ram2: 'phone' }, 295, 1005],
])(
  'the preview of %j has the totals that the merge gives',
  async (choices, toReceiveMinor, cashInHandMinor) => {
    await addOpening(300);
    await newPhone.save('payment', 5, { partyId: 'ram2', kind: 'payment' });
    await newPhone.write(saveAccountOpening, 'cash', {
      amountMinor: 1000,
      date: LONG_AGO,
    });

    const doubles = await mergeAndSync(choices);

    for (const totals of [
      previewMerge(doubles, choices),
      await oldPhone.overview(),
    ])
      expect(totals).toMatchObject({ toReceiveMinor, cashInHandMinor });
  },
);

test('a party of the cloud is in one pair only, so no two choices about it can contradict', async () => {
  await newPhone.addParty('ram3', { name: 'RAM' });

  const { parties } = await newPhone.merge();

  expect(parties).toHaveLength(1);
});

test("a UPI id that only the phone's book has is kept", async () => {
  await newPhone.write(saveBusiness, {
    name: 'New Stores',
    upiId: 'shop@bank',
  });

  await mergeAndSync();

  expect(await oldPhone.record('business', 'business')).toMatchObject({
    name: 'Stores',
    upiId: 'shop@bank',
  });
});

test('an entry in the bin can be restored after its ledger was joined to another', async () => {
  await newPhone.save('binned', 70, { partyId: 'ram2' });
  await newPhone.write(moveToBin, 'entries', 'binned');
  await mergeAndSync();

  await oldPhone.write(restoreFromBin, 'entries', 'binned');

  expect(await oldPhone.read(listParties)).toMatchObject([
    { balanceMinor: 370 },
  ]);
});
