import * as db from '../../../src/database';
import { startOfDayMs } from '../../../src/domain/calendar/days';
import { getBillingMonth } from '../../../src/domain/messages/billQueue';
import { fillTemplate } from '../../../src/domain/messages/templates';
import { MESSAGE_LANGUAGES } from '../../../src/domain/records';
import { i18n } from '../../../src/i18n';
import { getBillValues } from '../../../src/i18n/monthlyBillWords';
import { createPayment, createSale, openBillShop } from '../bills/support';
import { csvOf, fileOf } from '../reports/support';
import { refusedFor, saveAll } from '../support/books';
import { DECEMBER, LOGO_URI, printBills, toText } from './support';

const IN_NOVEMBER = { date: '2026-11-30' };
const IN_DECEMBER = { date: '2026-12-31' };
const STATEMENT = {
  kind: 'statement',
  partyId: 'ram',
  period: { from: '2026-12-01', to: '2026-12-31' },
};

let shop;
beforeEach(async () => {
  shop = await openBillShop();
});

async function readValues(month = DECEMBER, payByDay) {
  return getBillValues(i18n.t, {
    bill: await shop.read(db.getMonthlyBill, 'ram', month),
    business: await shop.read(db.getBusiness),
    payByDay,
  });
}

describe('a bill', () => {
  test('of 3,248 for December, with 1,000 paid on 3 January, asks for 2,248 on 5 January', async () => {
    shop.clock.nowMs = startOfDayMs('2027-01-05');
    await shop.add(createSale(86_000, IN_NOVEMBER));
    await shop.add(createPayment(86_000, { date: '2026-12-01' }));
    await shop.add(createSale(324_800, IN_DECEMBER));
    await shop.add(createPayment(100_000, { date: '2027-01-03' }));

    const message = fillTemplate(
      i18n.t('messages.templates.bill'),
      await readValues(),
    );

    expect(message.split('\n')).toEqual([
      'Hello Ramesh,',
      'Your bill from Sample Stores for December 2026:',
      'Previous balance: ₹860',
      'Purchases (1): + ₹3,248',
      'You paid: − ₹860',
      'Due on 31 Dec: ₹3,248',
      'Paid since: − ₹1,000',
      'To pay now: ₹2,248',
      'Thank you!',
    ]);
  });

  test('keeps an opening balance, a loan and a discount apart from purchases and payments', async () => {
    await saveAll(shop.book, [
      createSale(70_000, { ...IN_DECEMBER, reason: 'opening' }),
      createSale(50_000, { ...IN_DECEMBER, paidNowMinor: 20_000 }),
      createSale(30_000, { ...IN_DECEMBER, reason: 'loan' }),
      createPayment(9000, { ...IN_DECEMBER, discountMinor: 1000 }),
      createPayment(4000, { ...IN_DECEMBER, reason: 'return' }),
    ]);

    const { details, amount } = await readValues();

    expect([...details.split('\n'), amount]).toEqual([
      'Previous balance: ₹0',
      'Opening balance: + ₹700',
      'Purchases (1): + ₹500',
      'Loans and refunds: + ₹300',
      'You paid: − ₹290',
      'Returns and discounts: − ₹50',
      '₹1,160',
    ]);
  });

  test('does not call an advance due', async () => {
    await shop.add(createPayment(10_000, IN_NOVEMBER));
    await shop.add(createSale(25_000));

    expect((await readValues()).details).toBe(
      'Previous advance: − ₹100\nAdvance on 31 Dec: − ₹100\nAdded since: + ₹250',
    );
  });

  test('for the running month counts each entry once', async () => {
    await shop.add(createSale(25_000));

    expect((await readValues('2027-01')).details).toBe(
      'Previous balance: ₹0\nPurchases (1): + ₹250',
    );
  });

  test('says by when and how to pay', async () => {
    await shop.write(db.saveBusiness, {
      upiId: 'shop@bank',
      paymentLine: 'Or cash',
    });

    expect((await readValues(DECEMBER, '2027-01-15')).payment).toBe(
      'Please pay by 15 Jan\nPay by UPI: shop@bank\nOr cash',
    );
  });
});

describe('the queue', () => {
  test('has the customers who owe, late or not, and no supplier or advance', async () => {
    await shop.add(createSale(100, { dueDate: '2027-03-01' }));
    await shop.add(createPayment(100, { partyId: 'sita' }));
    await shop.add(createSale(100, { partyId: 'mill' }));

    expect(await shop.read(db.listDebtors)).toMatchObject([{ id: 'ram' }]);
  });

  test.each([
    ['2027-01-25', undefined, '2026-12'],
    ['2027-01-26', undefined, '2027-01'],
    ['2027-01-26', { month: '2026-12', changedOn: '2027-01-24' }, '2026-12'],
    ['2027-02-01', { month: '2026-12', changedOn: '2027-01-05' }, '2027-01'],
    ['2027-01-05', { month: '2027-12', changedOn: '2028-01-05' }, '2026-12'],
  ])('on %s, after the run %j, is for %s', (today, lastRun, expected) => {
    expect(getBillingMonth(today, lastRun)).toBe(expected);
  });

  test("keeps a month's progress while another month is shown", async () => {
    await shop.write(db.saveBillOutcome, DECEMBER, 'ram', 'opened');
    await shop.write(db.saveBillRun, '2026-11');
    await shop.write(db.saveBillRun, DECEMBER);

    expect((await shop.read(db.getCurrentBillRun)).outcomes).toEqual({
      ram: 'opened',
    });
  });

  test('drops a pay-by date that has passed', async () => {
    await shop.write(db.saveBillRun, DECEMBER, { payByDay: '2027-01-08' });
    shop.clock.nowMs = startOfDayMs('2027-01-09');

    expect((await shop.read(db.getCurrentBillRun)).payByDay).toBeUndefined();
  });
});

describe('the PDF of all bills', () => {
  test.each(MESSAGE_LANGUAGES)(
    'has no untranslated key in %s',
    async language => {
      await shop.write(db.saveParty, { id: 'ram', language });
      await shop.write(db.saveBusiness, { taxId: '77' });
      await shop.add(
        createSale(500, { ...IN_DECEMBER, billNumber: '7', disputed: true }),
      );
      await shop.add(createPayment(100, { ...IN_DECEMBER, reference: '8' }));

      const { html } = await printBills(shop.book);

      expect(html).toContain(`lang="${language}"`);
      expect(toText(html)).not.toMatch(/[a-z]\.[a-z]|undefined|[{}]/);
    },
  );

  test('prints typed text as text', async () => {
    await shop.write(db.saveParty, { id: 'ram', name: '<i>Ram' });
    await shop.write(db.saveBusiness, {
      paymentLine: '<i>Bank',
      taxId: '<i>7',
    });
    await shop.add(createSale(500, { ...IN_DECEMBER, note: '<i>Milk' }));

    const { html } = await printBills(shop.book);

    expect(html.match(/&#60;i&#62;/g)).toHaveLength(4);
  });

  test.each([
    [180, 40],
    [185, 39],
  ])(
    'with %i entries in each continues in a second file after bill %i',
    async (entryCount, billCount) => {
      await saveAll(
        shop.book,
        Array(entryCount).fill(createSale(100, IN_DECEMBER)),
      );
      const parties = Array(41).fill({ id: 'ram', name: 'Ramesh' });

      const first = await printBills(shop.book, { parties });
      const second = await printBills(shop.book, {
        parties,
        startIndex: first.endIndex,
      });

      expect(
        [first, second].map(({ name, html }) => [
          name,
          html.match(/<article/g).length,
        ]),
      ).toEqual([
        [`Monthly-bills_2026-12_1-${billCount}.pdf`, billCount],
        [`Monthly-bills_2026-12_${billCount + 1}-41.pdf`, 41 - billCount],
      ]);
    },
  );

  test('stops when it is cancelled', async () => {
    await shop.add(createSale(100));
    const controller = new AbortController();
    const job = {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };

    await expect(printBills(shop.book, {}, job)).rejects.toThrow('cancelled');
  });
});

describe('a statement', () => {
  const readPdfText = async request =>
    toText((await fileOf(shop.book, request, 'pdf')).html);

  test.each([
    ['ram', 'Billed to you ₹500 You paid ₹200 You owe ₹300', 'Your purchase'],
    [
      'mill',
      'You billed ₹500 Paid to you ₹200 Due to you ₹300',
      'Goods you supplied',
    ],
  ])('as a PDF is worded for %s', async (partyId, figures, entryName) => {
    await shop.add(createSale(50_000, { ...IN_DECEMBER, partyId }));
    await shop.add(createPayment(20_000, { ...IN_DECEMBER, partyId }));

    const text = await readPdfText({ ...STATEMENT, partyId });

    expect(text).toContain(figures);
    expect(text).toContain(entryName);
    expect(text).not.toMatch(/Gave|Got|To receive|Sale/);
  });

  test('as CSV keeps its columns', async () => {
    await shop.add(createSale(50_000, IN_DECEMBER));

    const [row] = await csvOf(shop.book, STATEMENT);

    expect(Object.keys(row).join()).toBe(
      'Date,Details,Note,Due date,Previous balance,Gave,Got,Balance',
    );
  });

  test("of an earlier month asks for today's balance", async () => {
    await shop.write(db.saveBusiness, { upiId: 'shop@bank' });
    await shop.add(createSale(50_000, IN_DECEMBER));
    await shop.add(createPayment(20_000));

    expect(await readPdfText(STATEMENT)).toContain(
      'To pay, as on 7 Jan 2027 ₹300 UPI: shop@bank',
    );
  });

  test('does not ask a supplier to pay', async () => {
    await shop.write(db.saveBusiness, { upiId: 'shop@bank' });
    await shop.add(createSale(50_000, { ...IN_DECEMBER, partyId: 'mill' }));

    expect(await readPdfText({ ...STATEMENT, partyId: 'mill' })).not.toContain(
      'shop@bank',
    );
  });
});

describe('the logo', () => {
  test('is refused on the free plan', async () => {
    await expect(shop.write(db.saveLogo, LOGO_URI, 'free')).rejects.toEqual(
      refusedFor({ record: 'logoNeedsPremium' }),
    );
  });

  test('is stored under its own key only', async () => {
    await shop.write(db.saveLogo, LOGO_URI, 'yearly');

    const keys = [...shop.storage.values]
      .filter(([, value]) => value.includes(LOGO_URI))
      .map(([key]) => key);
    expect(keys).toEqual(['b1/r/logos/logo']);
  });

  test('is in a PDF of several bills once', async () => {
    await shop.write(db.saveLogo, LOGO_URI, 'yearly');
    await shop.add(createSale(100));
    await shop.add(createSale(100, { partyId: 'sita' }));

    const { html } = await printBills(shop.book);

    expect(html.match(/data:image\/png/g)).toHaveLength(1);
  });

  test('is on a statement', async () => {
    await shop.write(db.saveLogo, LOGO_URI, 'yearly');

    expect((await fileOf(shop.book, STATEMENT, 'pdf')).html).toContain(
      LOGO_URI,
    );
  });
});
