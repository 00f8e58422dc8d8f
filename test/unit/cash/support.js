import {
  accountsBalanceMinor,
  closeDay,
  findInclusionQuestions,
  includeInFigure,
  listDifferenceEntries,
  saveAccountOpening,
  saveEntry,
} from '../../../src/database';
import { addDays } from '../../../src/domain/calendar/days';
import { getSignedMinor } from '../../../src/domain/cash/balanceEntries';
import { entryOf, openShop, TODAY } from '../support/books';

export const daysAgo = count => addDays(TODAY, -count);
export const YESTERDAY = daysAgo(1);

export const expense = (amountMinor, fields) => ({
  kind: 'expense',
  categoryId: 'other',
  amountMinor,
  ...fields,
});

/** A shop whose Cash account has an opening balance. */
export async function openDrawer(amountMinor, openingDate = TODAY) {
  const shop = await openShop();
  const read = (query, ...input) => shop.book.read(tx => query(tx, ...input));
  const write = (command, ...input) =>
    shop.book.write(tx => command(tx, ...input));
  await write(saveAccountOpening, 'cash', { amountMinor, date: openingDate });
  return {
    ...shop,
    read,
    write,
    count: (countedMinor, date = TODAY, accountId = 'cash') =>
      write(closeDay, { accountId, date }, countedMinor),
    listDifferences: async (date = TODAY, accountId = 'cash') =>
      (await read(listDifferenceEntries, { accountId, date })).map(
        getSignedMinor,
      ),
    getCashInHand: () => read(accountsBalanceMinor, 'cash'),
    listQuestions: fields => read(findInclusionQuestions, entryOf(fields)),
    addAnsweringYes: fields =>
      write(async tx => {
        const input = entryOf(fields);
        const questions = await findInclusionQuestions(tx, input);
        await saveEntry(tx, input);
        for (const question of questions) await includeInFigure(tx, question);
      }),
  };
}
