import { groupBy } from '../../utils/groupBy';
import { getCountId, isAccountOpening } from '../cash/balanceEntries';
import type { Entry } from '../records';
import { businessOf, liveRecords } from './copy';
import {
  getStatedBalanceKey,
  type MergeBooks,
  subtractFromFigure,
  sumEffectsMinor,
} from './statedFigures';

function compareByTime(a: Entry, b: Entry): number {
  if (a.date === b.date) return a.createdAt - b.createdAt;
  return a.date < b.date ? -1 : 1;
}

/** Gives an account the older book's opening balance, and books the gap to its own `opening` as a difference on that day. */
function continueOlderAccount(
  books: MergeBooks,
  opening: Entry,
  earlierMinor: number,
): void {
  const olderOpeningMinor = sumEffectsMinor(
    opening,
    liveRecords(books.then, 'entries').filter(isAccountOpening),
  );
  const changeMinor = sumEffectsMinor(opening, [opening]) - olderOpeningMinor;
  subtractFromFigure(books, opening, changeMinor);

  const id = getCountId(opening);
  const booked = books.result.entries.get(id);
  const difference: Entry =
    booked && !booked.deleted
      ? booked
      : { ...opening, id, reason: 'count', amountMinor: 0, note: '' };
  subtractFromFigure(books, difference, earlierMinor - changeMinor);
}

/**
 * A book that was started afresh states balances that already hold an older book's money. Keeps each opening
 * balance and difference true against the older book's entries from before it, and returns those entries.
 */
export function excludeOlderBookEntries(books: MergeBooks): Set<Entry> {
  const { now, then, result } = books;
  const excluded = new Set<Entry>();
  if (businessOf(now).createdAt === businessOf(then).createdAt) return excluded;

  const entries = liveRecords(result, 'entries').sort(compareByTime);
  const ownFigures = entries.filter(
    entry =>
      !entry.partyId &&
      getStatedBalanceKey(entry) &&
      then.entries.get(entry.id)?.createdAt !== entry.createdAt,
  );
  for (const figures of groupBy(
    ownFigures,
    ({ accountId }) => accountId,
  ).values()) {
    let remaining = entries.filter(
      entry =>
        !now.entries.has(entry.id) &&
        sumEffectsMinor(figures[0], [entry]) !== 0,
    );
    for (const { id } of figures) {
      // An opening balance may have changed the difference of its own day.
      const figure = result.entries.get(id) as Entry;
      const earlier = remaining.filter(
        entry => compareByTime(entry, figure) < 0,
      );
      if (earlier.length === 0) continue;
      remaining = remaining.slice(earlier.length);
      const earlierMinor = sumEffectsMinor(figure, earlier);
      if (isAccountOpening(figure))
        continueOlderAccount(books, figure, earlierMinor);
      else subtractFromFigure(books, figure, earlierMinor);
      for (const entry of earlier) excluded.add(entry);
    }
  }
  return excluded;
}
