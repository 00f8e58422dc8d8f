import * as db from '../../../src/database';
import { ALL_TIME } from '../../../src/domain/calendar/days';
import { openShop } from '../support/books';

export const createSale = (amountMinor, fields) => ({
  kind: 'credit',
  partyId: 'ram',
  amountMinor,
  ...fields,
});

export const createPayment = (amountMinor, fields) => ({
  kind: 'payment',
  partyId: 'ram',
  amountMinor,
  ...fields,
});

export const allocate = amountsByBillId => ({
  allocations: Object.entries(amountsByBillId).map(([billId, amountMinor]) => ({
    billId,
    amountMinor,
  })),
});

/** The usual shop with a second customer, `sita`, and readers for its figures. */
export async function openBillShop() {
  const shop = await openShop();
  const { book } = shop;
  const read = (query, ...args) => book.read(tx => query(tx, ...args));
  const write = (command, ...args) => book.write(tx => command(tx, ...args));
  await write(db.saveParty, { id: 'sita', type: 'customer', name: 'Sita' });
  return {
    ...shop,
    read,
    write,
    getBalance: async (partyId = 'ram') =>
      (await read(db.getPartySummary, partyId)).balanceMinor,
    getCash: () => read(db.accountsBalanceMinor, 'cash'),
    getLedger: async (period = ALL_TIME) =>
      (await read(db.ledgerPage, 'ram', { period, oldestFirst: true })).lines,
    async getOpenBills(partyId = 'ram') {
      const { lines } = await read(db.openBillsPage, partyId);
      return Object.fromEntries(
        lines.map(line => [line.entry.id, line.leftMinor]),
      );
    },
  };
}
