import type { BookFile } from '../../../dev/replay/bookFile';
import type { EntryInput } from '../../../src/database';
import { ledgerBook } from './loadBook';

const createSale = (
  day: string,
  rupees: number,
  fields: Partial<EntryInput> = {},
) => ({
  date: `2026-${day}`,
  amountMinor: rupees * 100,
  ...fields,
});

const createPayment = (
  day: string,
  rupees: number,
  fields: Partial<EntryInput> = {},
) => createSale(day, rupees, { kind: 'payment', ...fields });

/** Corner Dhaba owes ₹8,330, and was entered a second time as Dhaba, which owes ₹400. */
export const DHABA_BOOK: BookFile = {
  ...ledgerBook(
    'Corner Dhaba',
    [
      createSale('01-05', 5550, { reason: 'opening', dueDate: '2026-01-05' }),
      createPayment('03-17', 1000),
      createSale('03-19', 1440, { note: 'Biscuits', dueDate: '2026-03-27' }),
      createPayment('03-20', 180, { reason: 'return' }),
      createSale('03-22', 2250, { id: 'bill', billNumber: '1102' }),
      createSale('03-26', 920, {
        note: 'Tea leaves 2 kg',
        dueDate: '2026-04-03',
      }),
      createPayment('04-04', 2250, {
        accountId: 'upi',
        allocations: [{ billId: 'bill', amountMinor: 225_000 }],
      }),
      createSale('04-07', 590, { amountExpression: '8 × 35 + 310' }),
      createSale('04-10', 1210, {
        note: 'Milk, sugar',
        paidNowMinor: 20_000,
        dueDate: '2026-04-17',
      }),
      createSale('04-01', 400, { partyId: 'duplicate', reason: 'opening' }),
    ],
    { upiId: 'sample@example' },
  ),
  accounts: [{ id: 'upi', kind: 'upi', name: 'UPI' }],
  parties: [
    {
      id: 'party',
      type: 'customer',
      name: 'Corner Dhaba',
      phone: '98765 43210',
    },
    { id: 'duplicate', type: 'customer', name: 'Dhaba' },
  ],
};
