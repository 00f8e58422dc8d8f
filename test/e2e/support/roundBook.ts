import type { BookFile } from '../../../dev/replay/bookFile';
import { addDays } from '../../../src/domain/calendar/days';
import { ALL_WEEKDAYS } from '../../../src/domain/repeats/schedule';
import { ledgerBook, TODAY } from './loadBook';

/** A book in which each of `homeCount` flats takes milk for ₹56 a day, and nothing is recorded yet. */
export function createRoundBook(homeCount: number, missedDays = 0): BookFile {
  const numbers = Array.from({ length: homeCount }, (_, index) => index + 1);
  return {
    ...ledgerBook('', []),
    parties: numbers.map(number => ({
      id: `flat${number}`,
      type: 'customer',
      name: `Flat ${number}`,
    })),
    repeats: numbers.map(number => ({
      id: `milk${number}`,
      from: addDays(TODAY, -missedDays),
      weekdays: ALL_WEEKDAYS,
      entry: {
        kind: 'credit',
        partyId: `flat${number}`,
        accountId: 'cash',
        amountMinor: 5600,
        note: 'Milk',
      },
    })),
  };
}
