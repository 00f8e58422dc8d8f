import {
  accountBalances,
  closeDay,
  findInclusionQuestions,
  getPartySummary,
  openBillsPage,
  setBillsDisputed,
} from '../../../src/database';
import { openShop, TODAY } from '../support/books';
import { openForm } from './support';

const SALE = { kind: 'credit', partyId: 'ram' };
const PAYMENT = { kind: 'payment', partyId: 'ram' };
let book;
let add;

beforeEach(async () => {
  ({ book, add } = await openShop());
});

const openEdit = async fields =>
  openForm(book, { entryId: (await add(fields)).id });
const getBalanceMinor = async () =>
  (await book.read(tx => getPartySummary(tx, 'ram'))).balanceMinor;

async function getLeftByBill() {
  const { lines } = await book.read(tx => openBillsPage(tx, 'ram'));
  return Object.fromEntries(lines.map(line => [line.entry.id, line.leftMinor]));
}

describe('a sale with Paid now', () => {
  const PART_PAID = { ...SALE, amountMinor: 50_000, paidNowMinor: 20_000 };

  test('is saved as one entry', async () => {
    const form = await openForm(book, SALE);
    expect(
      await form.update({ amount: '500', paidNow: '200' }).save(),
    ).toMatchObject(PART_PAID);
  });

  test('opens with both halves', async () => {
    expect((await openEdit(PART_PAID)).draft).toMatchObject({
      amount: '500',
      paidNow: '200',
    });
  });

  test('loses its second half by an edit', async () => {
    await (await openEdit(PART_PAID)).update({ paidNow: undefined }).save();
    expect(await getBalanceMinor()).toBe(50_000);
  });

  test('can be turned into a payment', async () => {
    const form = await openEdit({
      ...PART_PAID,
      billNumber: '7',
      disputed: true,
    });
    await form.update({ kind: 'payment' }).save();
    expect(await getBalanceMinor()).toBe(-50_000);
  });

  test('reverses only the paid half when moved to a supplier', async () => {
    const form = await openEdit(PART_PAID);
    expect(await form.update({ partyId: 'mill' }).getPreview()).toMatchObject({
      reversesMoney: true,
      accountEffectMinor: -20_000,
    });
  });
});

describe('a saved discount', () => {
  const DISCOUNTED = { ...PAYMENT, amountMinor: 100_000, discountMinor: 2000 };

  test('is unticked when the amount changes', async () => {
    const form = await openEdit(DISCOUNTED);
    const saved = await form.update({ amount: '1020' }).save();
    expect(saved.discountMinor).toBeUndefined();
  });

  test('is offered again as the new remainder', async () => {
    const form = await openEdit(DISCOUNTED);
    const saved = await form
      .update({ amount: '1010' })
      .update({ settles: true })
      .save();
    expect(saved.discountMinor).toBe(1000);
  });

  test('moves with the payment to another party', async () => {
    const form = await openEdit(DISCOUNTED);
    const saved = await form.update({ partyId: 'mill' }).save();
    expect(saved.discountMinor).toBe(2000);
  });

  test('is removed by unticking it', async () => {
    const form = await openEdit(DISCOUNTED);
    expect(
      (await form.update({ settles: undefined }).save()).discountMinor,
    ).toBeUndefined();
  });
});

describe('choosing a bill', () => {
  const allocations = [{ billId: 'second', amountMinor: 2_250_000 }];

  beforeEach(async () => {
    await add({ ...SALE, id: 'first', amountMinor: 1_840_000 });
    await add({
      ...SALE,
      id: 'second',
      amountMinor: 2_250_000,
      billNumber: '2',
    });
  });

  test('fills an empty amount, and leaves the older bill open', async () => {
    await (await openForm(book, PAYMENT)).update({ allocations }).save();
    expect(await getLeftByBill()).toEqual({ first: 1_840_000 });
  });

  test('keeps an amount that was typed first', async () => {
    await (
      await openForm(book, PAYMENT)
    )
      .update({ amount: '500' }, { allocations })
      .save();
    expect(await getLeftByBill()).toEqual({
      first: 1_840_000,
      second: 2_200_000,
    });
  });

  test('offers the rest of that bill as a discount', async () => {
    const form = await openForm(book, { ...PAYMENT, allocations });
    await form.update({ amount: '22000' }, { settles: true }).save();
    expect(await getLeftByBill()).toEqual({ first: 1_840_000 });
  });

  test('works for a return that starts from route params', async () => {
    const params = {
      ...PAYMENT,
      reason: 'return',
      amountMinor: 2_250_000,
      allocations,
    };
    expect(await (await openForm(book, params)).save()).toMatchObject(params);
  });

  test('holds when the payment is later corrected upward', async () => {
    const form = await openEdit({
      ...PAYMENT,
      amountMinor: 225_000,
      allocations: [{ billId: 'second', amountMinor: 225_000 }],
    });
    await form.update({ amount: '22500' }).save();
    expect(await getLeftByBill()).toEqual({ first: 1_840_000 });
  });
});

test.each([
  [undefined, undefined],
  ['1102', ''],
])(
  'after a bill numbered %j, the next one starts with the number field %j',
  async (billNumber, expected) => {
    await add({ ...SALE, amountMinor: 100, billNumber });
    expect((await openForm(book, SALE)).draft.billNumber).toBe(expected);
  },
);

test('an edit keeps a dispute that was marked while the form was open', async () => {
  const form = await openEdit({ ...SALE, id: 'bill', amountMinor: 100 });
  await book.write(tx => setBillsDisputed(tx, ['bill'], true));
  expect((await form.update({ note: 'Rice' }).save()).disputed).toBe(true);
});

test('forgotten tea that a count already includes removes the shortage', async () => {
  await add({ kind: 'cash_in', amountMinor: 600_000 });
  const drawer = { accountId: 'cash', date: TODAY };
  await book.write(tx => closeDay(tx, drawer, 596_000));
  const tea = { ...drawer, kind: 'cash_out', amountMinor: 4000 };
  const form = await openForm(book, tea);

  await form.save(
    await book.read(tx =>
      findInclusionQuestions(tx, { ...tea, id: form.draft.id }),
    ),
  );

  expect((await book.read(accountBalances)).totalMinor).toBe(596_000);
});

describe('a draft stored by format 1', () => {
  const STORED = {
    ...SALE,
    id: 'draft',
    pairId: 'pair',
    date: TODAY,
    accountId: 'cash',
    amount: '8 × 35',
    note: '',
    photos: [],
    originalPhotos: [],
  };
  const resumeAndSave = async fields =>
    (await openForm(book, { draft: { ...STORED, ...fields } })).save();

  test('saves its Paid now', async () => {
    expect(await resumeAndSave({ paidNow: '200' })).toMatchObject({
      amountMinor: 28_000,
      paidNowMinor: 20_000,
    });
  });

  test('saves its ticked discount, of any size', async () => {
    await add({ ...SALE, amountMinor: 50_000 });
    await resumeAndSave({ kind: 'payment', settles: true });
    expect(await getBalanceMinor()).toBe(0);
  });

  test('saves its edit', async () => {
    const original = await add({ ...SALE, id: 'draft', amountMinor: 50_000 });
    await resumeAndSave({ original, dueDate: null });
    expect(await getBalanceMinor()).toBe(28_000);
  });
});
