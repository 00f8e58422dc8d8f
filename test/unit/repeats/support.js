import {
  getPartySummary,
  listWaitingDays,
  runJob,
  saveRepeat,
} from '../../../src/database';
import { ALL_WEEKDAYS } from '../../../src/domain/repeats/schedule';
import { TODAY } from '../support/books';

export { recordRepeats } from '../../../dev/replay/repeats';

export const MILK = {
  id: 'milk',
  kind: 'credit',
  partyId: 'ram',
  accountId: 'cash',
  priceMinor: 5600,
  note: 'Milk',
  from: TODAY,
  weekdays: ALL_WEEKDAYS,
};

export const RENT = {
  id: 'rent',
  kind: 'expense',
  accountId: 'bank',
  categoryId: 'rent',
  priceMinor: 900_000,
  from: TODAY,
  everyMonths: 1,
};

export function saveRepeats(book, ...inputs) {
  return runJob(book, { itemCount: inputs.length }, (tx, job) =>
    job.forEach('repeats', inputs, input => saveRepeat(tx, input)),
  );
}

export async function readWaitingDays(book, through = TODAY) {
  const days = await book.read(tx => listWaitingDays(tx, through));
  return days.map(({ day }) => day);
}

export async function readBalance(book, partyId = 'ram') {
  return (await book.read(tx => getPartySummary(tx, partyId))).balanceMinor;
}
