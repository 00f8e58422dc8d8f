import { groupBy } from '../../utils/groupBy';
import { explainsDifference, getCountId } from '../cash/balanceEntries';
import { accountsEffectMinor, partyEffectMinor } from '../ledger/postings';
import { sumOf } from '../money/amounts';
import { clearFieldsOfOtherKinds, type Entry, type Reason } from '../records';
import { isUndone } from '../repeats/occurrences';
import { type BookCopy, isLive, liveRecords, putIn } from './copy';

// A stated figure is an opening balance or a drawer's difference. It stands for entries that the book lacks.

export interface MergeBooks {
  now: BookCopy;
  then: BookCopy;
  /** The outcome so far. */
  result: BookCopy;
}

interface FigureChange {
  figure: Entry;
  /** Since the backup. */
  changeMinor: number;
}

/** Returns a key for the balance that an entry states, or undefined for an ordinary entry. */
export function getStatedBalanceKey(entry: Entry): string | undefined {
  const { reason, partyId, accountId } = entry;
  if (reason === 'count') return getCountId(entry);
  if (reason !== 'opening') return undefined;
  return partyId ? `parties/${partyId}` : `accounts/${accountId}`;
}

/** Returns what `entries` add to the balance that `figure` states. For a party's figure, they must be that party's. */
export function sumEffectsMinor(
  figure: Entry,
  entries: readonly Entry[],
): number {
  const accountIds = new Set([figure.accountId]);
  return sumOf(entries, entry =>
    figure.partyId
      ? partyEffectMinor(entry)
      : accountsEffectMinor(entry, accountIds),
  );
}

/**
 * Returns how much of `entries` is inside `figure`: those that add up to its change,
 * or else those that an Undo took back, if they explain most of it.
 */
function findIncludedMinor(
  { now }: MergeBooks,
  { figure, changeMinor }: FigureChange,
  entries: readonly Entry[],
): number {
  const undoneEntries = entries.filter(({ id }) => {
    const entry = now.entries.get(id);
    return entry && (entry.importUndone || isUndone(entry));
  });
  const listSums = (group: readonly Entry[]): number[] =>
    [
      group.filter(({ date }) => date <= figure.date),
      group.filter(({ date }) => date < figure.date),
    ].map(part => sumEffectsMinor(figure, part));
  const undoneSums = listSums(undoneEntries);
  if ([...undoneSums, ...listSums(entries)].includes(changeMinor))
    return changeMinor;
  return undoneSums.find(sum => explainsDifference(sum, changeMinor)) ?? 0;
}

/** Returns those of `entries` that fall between a drawer's difference and the account's previous count. */
function listSincePreviousCount(
  { result }: MergeBooks,
  difference: Entry,
  entries: readonly Entry[],
): Entry[] {
  const earlierDates = liveRecords(result, 'counts')
    .filter(({ accountId }) => accountId === difference.accountId)
    .map(({ date }) => date)
    .filter(date => date < difference.date);
  const previousDate = earlierDates.sort().pop() ?? '';
  return entries.filter(({ date }) => date > previousDate);
}

export function subtractFromFigure(
  { result }: MergeBooks,
  figure: Entry,
  includedMinor: number,
): void {
  if (includedMinor === 0) return;
  const signedMinor = sumEffectsMinor(figure, [figure]) - includedMinor;
  const [positiveKind, negativeKind] = figure.partyId
    ? (['credit', 'payment'] as const)
    : (['cash_in', 'cash_out'] as const);
  const kind = signedMinor > 0 ? positiveKind : negativeKind;
  const reduced = {
    ...clearFieldsOfOtherKinds(figure, kind),
    amountMinor: Math.abs(signedMinor),
    amountExpression: undefined,
  };
  putIn(
    result,
    'entries',
    signedMinor === 0 ? { ...figure, deleted: true } : reduced,
  );

  const count = result.counts.get(getCountId(figure));
  if (figure.reason === 'count' && count)
    putIn(result, 'counts', {
      ...count,
      differenceMinor: count.differenceMinor - includedMinor,
    });
}

function hasNewAmount({ then }: MergeBooks, entry: Entry): boolean {
  const before = then.entries.get(entry.id);
  return (
    !before ||
    before.deleted ||
    before.kind !== entry.kind ||
    before.amountMinor !== entry.amountMinor
  );
}

/** Returns the figures with `reason` that differ from the backup's. */
function listChangedFigures(books: MergeBooks, reason: Reason): FigureChange[] {
  const { then, result } = books;
  const listFigures = (copy: BookCopy): Entry[] =>
    liveRecords(copy, 'entries').filter(entry => entry.reason === reason);
  // A merge of ledgers may have moved a figure since the backup.
  const backedUpByKey = groupBy(listFigures(then), entry =>
    getStatedBalanceKey(result.entries.get(entry.id) ?? entry),
  );
  const changes: FigureChange[] = [];
  for (const [key, group] of groupBy(
    listFigures(result),
    getStatedBalanceKey,
  )) {
    const figure = group.find(entry => hasNewAmount(books, entry));
    if (!figure) continue;
    const changeMinor =
      sumEffectsMinor(figure, group) -
      sumEffectsMinor(figure, backedUpByKey.get(key) ?? []);
    changes.push({ figure, changeMinor });
  }
  return changes;
}

/** Takes the entries that a merge brought back out of each stated figure that took them in when they left. `excluded` are out already. */
export function excludeRestoredEntries(
  books: MergeBooks,
  excluded: ReadonlySet<Entry>,
): void {
  const restored = liveRecords(books.result, 'entries').filter(
    entry =>
      !excluded.has(entry) &&
      !getStatedBalanceKey(entry) &&
      !isLive(books.now, 'entries', entry.id),
  );
  const restoredByParty = groupBy(restored, ({ partyId }) => partyId);
  const afterOpeningByAccount = new Map<string, Entry[]>();

  for (const change of listChangedFigures(books, 'opening')) {
    const { partyId, accountId, date } = change.figure;
    const entries = partyId ? (restoredByParty.get(partyId) ?? []) : restored;
    const includedMinor = findIncludedMinor(books, change, entries);
    subtractFromFigure(books, change.figure, includedMinor);
    if (includedMinor !== 0 && !partyId)
      afterOpeningByAccount.set(
        accountId,
        entries.filter(entry => entry.date >= date),
      );
  }
  for (const change of listChangedFigures(books, 'count')) {
    const entries = listSincePreviousCount(
      books,
      change.figure,
      afterOpeningByAccount.get(change.figure.accountId) ?? restored,
    );
    const includedMinor = findIncludedMinor(books, change, entries);
    subtractFromFigure(books, change.figure, includedMinor);
  }
}
