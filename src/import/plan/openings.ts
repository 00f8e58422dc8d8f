import type { Book } from '../../database';
import type { ImportChanges } from '../../database/commands/imports';
import { findNextCount } from '../../database/queries/drawer';
import {
  getHolderState,
  type Holder,
  type HolderState,
  type OpeningChange,
} from '../../database/queries/imports';
import { ALL_TIME, type Day } from '../../domain/calendar/days';
import { explainsDifference } from '../../domain/cash/balanceEntries';
import { sumOf } from '../../domain/money/amounts';
import { joinExamples } from '../questions';
import type { Reading } from '../reading';

/** A balance that the file states for a party or an account, in the holder's own sign. */
export interface StatedBalance {
  amountMinor: number;
  date: Day;
  /** True for the balance as of the export, and false for the one before the file's entries. */
  isCurrent: boolean;
}

export interface Effect {
  date: Day;
  amountMinor: number;
}

export interface HolderChanges {
  holder: Holder;
  name: string;
  stated?: StatedBalance;
  /** What each entry that is to be added does to the balance. */
  effects: Effect[];
}

interface Proposal {
  name: string;
  /** Absent where the change needs no question. */
  kind?: 'beforeOpening' | 'differentBalances';
  change: OpeningChange;
  /** The change to make if the file's balance is in addition to the book's. */
  additionalMinor: number;
}

export function findFirstDate(
  items: readonly { date: Day }[],
  latest: Day,
): Day {
  return items.reduce(
    (first, { date }) => (date < first ? date : first),
    latest,
  );
}

function proposeChange(
  { holder, name, stated, effects }: HolderChanges,
  state: HolderState,
): Proposal | undefined {
  const { opening, balanceMinor, balanceBeforeMinor, hasEntries } = state;
  const statedMinor = stated?.amountMinor ?? 0;
  const firstDate = findFirstDate(effects, stated?.date ?? opening?.date ?? '');
  const date = opening && opening.date < firstDate ? opening.date : firstDate;
  const propose = (deltaMinor: number, kind?: Proposal['kind']): Proposal => ({
    name,
    kind,
    additionalMinor: statedMinor,
    change: { holder, deltaMinor, date, previousDate: opening?.date },
  });
  if (!hasEntries) return propose(statedMinor);

  const sumEffects = (some: Effect[]): number =>
    sumOf(some, ({ amountMinor }) => amountMinor);
  if (opening && effects.length > 0) {
    // A list of balances, followed by the ledgers that add up to them.
    if (
      statedMinor + sumEffects(effects) === opening.amountMinor &&
      effects.every(effect => effect.date <= opening.date)
    )
      return propose(-sumEffects(effects));
    const earlierMinor = sumEffects(
      effects.filter(effect => effect.date < opening.date),
    );
    // A longer export, which starts before the one that was imported.
    if (earlierMinor !== 0)
      return propose(
        -earlierMinor,
        statedMinor + earlierMinor === opening.amountMinor
          ? undefined
          : 'beforeOpening',
      );
  }
  if (
    !stated ||
    (statedMinor === 0 && !stated.isCurrent) ||
    statedMinor === opening?.amountMinor
  )
    return undefined;
  if (!stated.isCurrent && !opening && balanceBeforeMinor === 0)
    return propose(statedMinor);
  const bookMinor = stated.isCurrent
    ? balanceMinor
    : balanceBeforeMinor ||
      (opening && opening.date >= stated.date ? opening.amountMinor : 0);
  return propose(statedMinor - bookMinor, 'differentBalances');
}

/** Works out how the opening balances of the book's parties and accounts change, so that nothing is counted twice. */
export async function planOpenings(
  { questions, context }: Reading,
  book: Book,
  holders: readonly HolderChanges[],
): Promise<OpeningChange[]> {
  const proposals: Proposal[] = [];
  for (const changes of holders) {
    if (!changes.stated && changes.effects.length === 0) continue;
    const state = await book.read(tx =>
      getHolderState(tx, changes.holder, changes.stated?.date ?? context.today),
    );
    const proposal = proposeChange(changes, state);
    if (proposal?.change.deltaMinor) proposals.push(proposal);
  }

  const describe = (kind: NonNullable<Proposal['kind']>) => {
    const names = proposals
      .filter(proposal => proposal.kind === kind)
      .map(({ name }) => name);
    return { kind, key: '', count: names.length, subject: joinExamples(names) };
  };
  const specs = {
    beforeOpening: describe('beforeOpening'),
    differentBalances: describe('differentBalances'),
  };
  return proposals.flatMap(({ kind, change, additionalMinor }) => {
    if (!kind) return change;
    const answer =
      kind === 'beforeOpening'
        ? questions.ask({
            ...specs[kind],
            options: ['alreadyIncluded', 'addToBook'],
            suggested: 'alreadyIncluded',
          })
        : questions.ask({
            ...specs[kind],
            options: ['keepBook', 'useFile', 'addToBook'],
            suggested: 'keepBook',
          });
    if (answer === 'addToBook')
      return additionalMinor === 0
        ? []
        : { ...change, deltaMinor: additionalMinor };
    return answer === 'keepBook' ? [] : change;
  });
}

/** Asks about each drawer count whose booked difference the imported money would explain. */
export async function planCounts(
  { questions }: Reading,
  book: Book,
  holders: readonly HolderChanges[],
  openings: readonly OpeningChange[],
): Promise<ImportChanges['counts']> {
  const counts: ImportChanges['counts'] = [];
  for (const { holder, name, effects: entryEffects } of holders) {
    if (!('accountId' in holder)) continue;
    const effects = entryEffects.concat(
      openings.flatMap(change =>
        change.holder === holder
          ? { date: change.date, amountMinor: change.deltaMinor }
          : [],
      ),
    );
    if (effects.length === 0) continue;
    const from = findFirstDate(effects, ALL_TIME.to);
    const count = await book.read(tx =>
      findNextCount(tx, holder.accountId, from),
    );
    if (!count) continue;
    const effectMinor = sumOf(effects, ({ date, amountMinor }) =>
      date <= count.date ? amountMinor : 0,
    );
    const isIncluded =
      explainsDifference(effectMinor, count.differenceMinor) &&
      questions.ask({
        kind: 'beforeCount',
        key: holder.accountId,
        subject: name,
        options: ['alreadyIncluded', 'addToBook'],
        suggested: 'alreadyIncluded',
      }) === 'alreadyIncluded';
    if (isIncluded)
      counts.push({
        accountId: holder.accountId,
        date: count.date,
        effectMinor,
      });
  }
  return counts;
}
