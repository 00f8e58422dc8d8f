import { isAccountOpening } from '../cash/balanceEntries';
import { isUndone } from '../repeats/occurrences';
import type { Entry } from './entry';

/** Two phones create one id separately only where it is derived: from a repeat, from a balance, or else from an imported row. */
function wasImportedTwice(a: Entry, b: Entry): boolean {
  const hasOtherOrigin = (entry: Entry): boolean =>
    Boolean(entry.recording) ||
    entry.reason === 'count' ||
    isAccountOpening(entry);
  return a.createdAt !== b.createdAt && ![a, b].some(hasOtherOrigin);
}

function wasChangedByHand(entry: Entry): boolean {
  if (entry.deleted) return !entry.importUndone;
  return Boolean(entry.edited || entry.disputed);
}

/**
 * Ranks a version of an entry against another phone's, before their times are compared. A recording at the usual quantity
 * beats an Undo. Like a second import of a row, it loses to any version that someone adjusted, corrected or deleted.
 */
export function getEntryPrecedence(entry: Entry, rival: Entry): number {
  if (isUndone(entry)) return 0;
  const isGenerated =
    entry.recording === 'usual' || wasImportedTwice(entry, rival);
  return isGenerated && !wasChangedByHand(entry) ? 1 : 2;
}
