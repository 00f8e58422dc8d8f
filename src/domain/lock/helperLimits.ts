import type { Day } from '../calendar/days';
import { OFFERED_UPI_ACCOUNT } from '../money/upi';
import type { Collection, Entry, Records } from '../records';
import { isUndone } from '../repeats/occurrences';

type WriteRule<C extends Collection> = (
  before: Records[C] | undefined,
  after: Records[C],
  today: Day,
) => boolean;

/** True for a customer's sale or payment and for cash in, as an entry or a repeat. */
export function isHelperKind({
  kind,
  partyType,
}: Pick<Entry, 'kind' | 'partyType'>): boolean {
  return kind === 'cash_in' || partyType === 'customer';
}

/** A collection that is not listed is closed to the helper. */
const WRITE_RULES: { [C in Collection]?: WriteRule<C> } = {
  entries: (before, after, today) =>
    (!before || isUndone(before)) &&
    isHelperKind(after) &&
    after.date === today &&
    !after.reason &&
    !after.discountMinor &&
    !after.allocations &&
    !after.disputed,
  parties: (before, after) =>
    !before &&
    after.type === 'customer' &&
    !after.archived &&
    after.creditLimitMinor === undefined &&
    after.creditDays === undefined,
  attachments: before => !before,
  skips: (before, after, today) =>
    !before && after.from === today && after.dayCount === 1,
  // The first UPI payment creates this account.
  accounts: (before, after) =>
    after.id === OFFERED_UPI_ACCOUNT.id && (!before || before.deleted),
};

/** Whether the helper may change the record `before`, or create one, into `after`. */
export function isHelperWriteAllowed<C extends Collection>(
  collection: C,
  before: Records[C] | undefined,
  after: Records[C],
  today: Day,
): boolean {
  return WRITE_RULES[collection]?.(before, after, today) ?? false;
}
