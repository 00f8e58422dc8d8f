import type { BookFile } from '../../../dev/replay/bookFile';
import { sampleShop } from '../../../dev/sampleShop';
import { addDays, dayAt } from '../../../src/domain/calendar/days';

/** A book to tour, with the names and the amount that the tours tap and type. */
export interface TourBook {
  file: BookFile;
  customerName: string;
  typedAmount: string;
}

const MAX_AMOUNT_MINOR = 9_999_999_999;

const padToMaxNameLength = (name: string) =>
  name.padEnd(60, ' Venkateshwara Mahalakshmi');

export function createSampleBook(): TourBook {
  return {
    file: sampleShop(dayAt(Date.now())),
    customerName: 'Ramesh Tea Stall',
    typedAmount: '500',
  };
}

/** Every name has 60 characters, and every entry has the maximum amount. */
export function createMaxLengthBook(): TourBook {
  const today = dayAt(Date.now());
  const overdueDate = addDays(today, -100);
  const customerName = padToMaxNameLength('Customer');
  const entries = [
    {
      kind: 'credit',
      partyId: 'customer',
      date: overdueDate,
      dueDate: overdueDate,
    },
    { kind: 'payment', partyId: 'advance' },
    { kind: 'credit', partyId: 'supplier', dueDate: today },
    { kind: 'cash_in' },
    { kind: 'expense', categoryId: 'category' },
    { kind: 'transfer', toAccountId: 'bank' },
    { kind: 'cash_out' },
  ] as const;
  return {
    customerName,
    typedAmount: '99999999.99',
    file: {
      today,
      business: {
        name: padToMaxNameLength('Business'),
        ownerName: padToMaxNameLength('Owner'),
        currency: 'INR',
        upiId: 'venkateshwaramahalakshmistores@example',
      },
      accounts: [
        { id: 'bank', kind: 'bank', name: padToMaxNameLength('Bank') },
      ],
      categories: [{ id: 'category', name: padToMaxNameLength('Category') }],
      parties: [
        {
          id: 'customer',
          type: 'customer',
          name: customerName,
          phone: '98765 43210',
          creditLimitMinor: MAX_AMOUNT_MINOR,
        },
        {
          id: 'advance',
          type: 'customer',
          name: padToMaxNameLength('Prepaid'),
        },
        {
          id: 'supplier',
          type: 'supplier',
          name: padToMaxNameLength('Supplier'),
        },
      ],
      steps: entries.map((entry, index) => ({
        op: 'add',
        entry: {
          id: `entry${index}`,
          accountId: 'cash',
          date: today,
          amountMinor: MAX_AMOUNT_MINOR,
          ...entry,
        },
      })),
    },
  };
}
