import {
  type Book,
  type EntryInput,
  type PartyInput,
  saveTemplate,
} from '../src/database';
import { addDays, type Day, dayAt } from '../src/domain/calendar/days';
import { getStandardTemplate } from '../src/i18n/messageLanguages';
import { seededRandom } from './random';
import { applyBook } from './replay/applyBook';
import type { BookFile, Step } from './replay/bookFile';
import { createSampleRepeats, ROUND_CUSTOMERS } from './sampleRepeats';

const DAYS = 70;
const GOODS = [
  'Milk, sugar',
  'Tea leaves 2 kg',
  'Atta 10 kg',
  'Rice and dal',
  'Mustard oil 5 L',
  'Soap, detergent',
  'Biscuits, 2 cartons',
  'चीनी 5 किलो',
  '',
];

/** With how often each buys, how much at most, in rupees, and how often each pays. */
const REGULARS: (PartyInput & { buys: number; upTo: number; pays: number })[] =
  [
    {
      id: 'ramesh',
      type: 'customer',
      name: 'Ramesh Tea Stall',
      phone: '98765 43210',
      creditDays: 7,
      creditLimitMinor: 500_000,
      buys: 0.3,
      upTo: 700,
      pays: 0.08,
    },
    {
      id: 'sharma',
      type: 'customer',
      name: 'Sharma & Sons',
      creditDays: 45,
      buys: 0.15,
      upTo: 9000,
      pays: 0.04,
    },
    {
      id: 'lakshmi',
      type: 'customer',
      name: 'लक्ष्मी टेलर्स',
      language: 'hi',
      creditDays: 30,
      buys: 0.1,
      upTo: 500,
      pays: 0.05,
    },
    {
      id: 'dhaba',
      type: 'customer',
      name: 'Corner Dhaba',
      creditDays: 7,
      buys: 0.2,
      upTo: 2000,
      pays: 0.06,
    },
    {
      id: 'school',
      type: 'customer',
      name: 'Sunrise School Canteen',
      buys: 0.12,
      upTo: 3000,
      pays: 0.07,
    },
    {
      id: 'mill',
      type: 'supplier',
      name: 'Annapurna Flour Mill',
      creditDays: 15,
      buys: 0.1,
      upTo: 12_000,
      pays: 0.06,
    },
    {
      id: 'dairy',
      type: 'supplier',
      name: 'Gokul Dairy',
      buys: 0.3,
      upTo: 2500,
      pays: 0.15,
    },
    {
      id: 'wholesale',
      type: 'supplier',
      name: 'Mandi Wholesale Traders',
      creditDays: 30,
      buys: 0.1,
      upTo: 18_000,
      pays: 0.06,
    },
  ];

const OCCASIONAL: PartyInput[] = [
  { id: 'hostel', type: 'customer', name: 'Green Park Hostel' },
  { id: 'clinic', type: 'customer', name: 'City Clinic' },
  {
    id: 'garage',
    type: 'customer',
    name: 'Highway Garage',
    language: 'mr',
    notes: 'Behind the bus stand',
  },
];

/** Ten weeks of a made-up grocery, ending today. */
export function sampleShop(today: Day): BookFile {
  const random = seededRandom('sample shop');
  const steps: Step[] = [{ op: 'recordRepeats', through: addDays(today, -1) }];
  const owed = new Map<string, number>();
  const add = (
    daysAgo: number,
    kind: EntryInput['kind'],
    rupees: number,
    more: Partial<EntryInput>,
  ): void => {
    steps.push({
      op: 'add',
      entry: {
        id: `sample${steps.length}`,
        kind,
        date: addDays(today, -daysAgo),
        amountMinor: rupees * 100,
        accountId: 'cash',
        ...more,
      },
    });
  };

  add(DAYS, 'cash_in', 25_000, { reason: 'opening' });
  add(DAYS, 'cash_in', 90_000, { reason: 'opening', accountId: 'upi' });
  add(DAYS, 'credit', 3200, { reason: 'opening', partyId: 'garage' });
  add(20, 'credit', 3800, { partyId: 'hostel', note: 'Rice 50 kg' });
  add(2, 'payment', 5000, { partyId: 'hostel', accountId: 'upi' });
  add(12, 'credit', 640, { partyId: 'clinic', note: 'Tea, biscuits' });
  add(5, 'payment', 640, { partyId: 'clinic' });
  add(30, 'cash_in', 10_000, { reason: 'owner', note: 'For festival stock' });
  add(4, 'cash_out', 10_000, { reason: 'owner' });

  for (let ago = DAYS; ago >= 0; ago--) {
    const date = addDays(today, -ago);
    add(ago, 'cash_in', random.between(280, 520) * 10, {
      note: 'Counter sales',
    });
    for (const {
      id: partyId,
      type,
      creditDays,
      buys,
      upTo,
      pays,
    } of REGULARS) {
      const paid = random.chance(pays)
        ? Math.floor(
            ((owed.get(partyId) ?? 0) * random.between(6, 10)) / 1000,
          ) * 100
        : 0;
      const bought = random.chance(buys)
        ? random.between(upTo / 50, upTo / 10) * 10
        : 0;
      const dueDate = creditDays ? addDays(date, creditDays) : undefined;
      if (paid)
        add(ago, 'payment', paid, {
          partyId,
          accountId: paid > 5000 ? 'upi' : 'cash',
        });
      if (bought)
        add(ago, 'credit', bought, {
          partyId,
          dueDate,
          note: type === 'customer' ? random.pick(GOODS) : `Bill ${1400 - ago}`,
        });
      owed.set(partyId, (owed.get(partyId) ?? 0) + bought - paid);
    }
    if (date.endsWith('-05'))
      add(ago, 'expense', 780 + ago * 5, {
        categoryId: 'utilities',
        note: 'Electricity',
      });
    if (random.chance(0.3))
      add(ago, 'expense', random.between(4, 30) * 10, {
        categoryId: random.pick(['transport', 'refreshments']),
      });
    if (ago % 7 === 1) add(ago, 'transfer', 25_000, { toAccountId: 'upi' });
  }

  return {
    business: {
      name: 'Sample Stores',
      ownerName: 'Owner',
      currency: 'INR',
      address: '12 Market Road, Indore',
      upiId: 'samplestores@example',
      paymentLine: 'Or in cash at the counter',
      taxId: '23AAAAA0000A1Z5',
    },
    today,
    accounts: [{ id: 'upi', name: 'UPI', kind: 'upi' }],
    parties: [
      ...REGULARS.map(({ buys, upTo, pays, ...party }) => party),
      ...OCCASIONAL,
      ...ROUND_CUSTOMERS,
    ],
    repeats: createSampleRepeats(addDays(today, -DAYS), today),
    steps,
  };
}

/** Puts the sample shop in place of the book. */
export function loadSampleShop(book: Book): Promise<void> {
  return book.replace(async replacement => {
    await applyBook(replacement, sampleShop(dayAt(Date.now())));
    const key = { kind: 'bill', language: 'en' } as const;
    const template = `${getStandardTemplate(key)}\nWe now deliver on Sundays too.`;
    await replacement.write(tx => saveTemplate(tx, key, template));
  });
}
