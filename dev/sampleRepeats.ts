import type { PartyInput } from '../src/database';
import {
  addDays,
  addMonths,
  type Day,
  monthOf,
} from '../src/domain/calendar/days';
import { ALL_WEEKDAYS } from '../src/domain/repeats/schedule';
import type { FileRepeat } from './replay/bookFile';

const ROUND_DAYS = 35;
const MILK = { note: 'Milk', amountMinor: 5600, weekdays: ALL_WEEKDAYS };
const TIFFIN = {
  note: 'Tiffin',
  amountMinor: 9000,
  weekdays: [1, 2, 3, 4, 5, 6],
};

const DELIVERIES = [
  { houseNumber: 1, ...MILK, quantityMilli: 1000 },
  { houseNumber: 2, ...MILK, quantityMilli: 2000 },
  { houseNumber: 3, ...MILK, quantityMilli: 500 },
  { houseNumber: 4, ...MILK, quantityMilli: 1500 },
  { houseNumber: 10, ...TIFFIN, quantityMilli: 1000 },
  { houseNumber: 12, ...MILK, quantityMilli: 1000 },
];

export const ROUND_CUSTOMERS: PartyInput[] = DELIVERIES.map(
  ({ houseNumber }) => ({
    id: `house${houseNumber}`,
    type: 'customer',
    name: `House ${houseNumber}`,
  }),
);

/** The sample shop's morning round, rent and wages. `openingDay` is the first day of its book. */
export function createSampleRepeats(openingDay: Day, today: Day): FileRepeat[] {
  const firstMonth = addMonths(monthOf(openingDay), 1);
  const deliveries = DELIVERIES.map(
    ({ houseNumber, weekdays, quantityMilli, ...entry }): FileRepeat => ({
      id: `delivery${houseNumber}`,
      from: addDays(today, -ROUND_DAYS),
      weekdays,
      quantityMilli,
      entry: {
        ...entry,
        kind: 'credit',
        partyId: `house${houseNumber}`,
        accountId: 'cash',
      },
    }),
  );
  return [
    ...deliveries,
    {
      id: 'rent',
      from: `${firstMonth}-01`,
      everyMonths: 1,
      entry: {
        kind: 'expense',
        categoryId: 'rent',
        accountId: 'upi',
        note: 'Shop rent',
        amountMinor: 900_000,
      },
    },
    {
      id: 'wages',
      from: `${firstMonth}-02`,
      everyMonths: 1,
      entry: {
        kind: 'expense',
        categoryId: 'salaries',
        accountId: 'cash',
        note: 'Helper’s wages',
        amountMinor: 750_000,
      },
    },
  ];
}
