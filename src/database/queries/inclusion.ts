import { type Day, dayAt } from '../../domain/calendar/days';
import { explainsDifference } from '../../domain/cash/balanceEntries';
import { movesOf } from '../../domain/cash/cashflow';
import { getEnteredAtMs } from '../../domain/ledger/entryTime';
import { partyEffectMinor, type Posting } from '../../domain/ledger/postings';
import { sumOf } from '../../domain/money/amounts';
import {
  type Entry,
  type EntryInput,
  pickEntryInput,
} from '../../domain/records';
import { getChanges } from '../../domain/records/versions';
import { groupBy } from '../../utils/groupBy';
import { ledgerOf, readOpenings } from '../derived/ledgerList';
import { CELL } from '../derived/ledgerRows';
import { getListed, getRecord } from '../stored';
import type { Transaction } from '../transaction';
import { getAccountOpening } from './accountOpenings';
import { findNextCount } from './drawer';

/** A stated balance that may already include a new entry, or the change that an edit makes. */
export interface InclusionQuestion {
  figure: 'partyOpening' | 'accountOpening' | 'difference';
  /** The id of the party or the account. */
  ownerId: string;
  partyName?: string;
  date: Day;
  /** The opening balance or the difference as it stands, signed. */
  amountMinor: number;
  /** What saving the entry adds to the owner's balance before the figure. */
  effectMinor: number;
}

/** Returns a party's opening balances, oldest first, under their own dates. */
export async function listPartyOpenings(
  tx: Transaction,
  partyId: string,
): Promise<Entry[]> {
  const rows = await readOpenings(ledgerOf(tx, partyId));
  const stored = await getListed(
    tx,
    rows.map(row => ({ collection: 'entries' as const, id: row[CELL.id] })),
  );
  return stored.map(({ record }) => record);
}

const getEnteredDay = (entry: Entry): Day => dayAt(getEnteredAtMs(entry));

/** Returns the day whose balance `opening` states. One that was already overdue is dated on its due date instead. */
export function getStatedDay(opening: Entry): Day {
  return opening.date === opening.dueDate
    ? getEnteredDay(opening)
    : opening.date;
}

/** Returns the first of `openings` that states a day after `date`. One dated after today counts as today's. */
function findLaterOpening(
  tx: Transaction,
  openings: readonly Entry[],
  date: Day,
): Entry | undefined {
  return date < tx.today
    ? openings.find(opening => getStatedDay(opening) > date)
    : undefined;
}

async function findPartyQuestion(
  tx: Transaction,
  partyId: string,
  date: Day,
  effectMinor: number,
): Promise<InclusionQuestion | undefined> {
  if (date >= tx.today) return undefined;
  const openings = await listPartyOpenings(tx, partyId);
  const opening = findLaterOpening(tx, openings, date);
  return (
    opening && {
      figure: 'partyOpening',
      ownerId: partyId,
      partyName: (await getRecord(tx, 'parties', partyId))?.name,
      date: getStatedDay(opening),
      amountMinor: sumOf(openings, partyEffectMinor),
      effectMinor,
    }
  );
}

/** Only the first balance that was stated after the movement can have been the one to include it. */
async function findAccountQuestion(
  tx: Transaction,
  accountId: string,
  date: Day,
  effectMinor: number,
): Promise<InclusionQuestion | undefined> {
  const [{ entries, amountMinor }, count] = await Promise.all([
    getAccountOpening(tx, accountId),
    findNextCount(tx, accountId, date),
  ]);
  const opening = findLaterOpening(tx, entries, date);
  const common = { ownerId: accountId, effectMinor };
  if (
    count &&
    (!opening || count.date < opening.date) &&
    explainsDifference(effectMinor, count.differenceMinor)
  )
    return {
      ...common,
      figure: 'difference',
      date: count.date,
      amountMinor: count.differenceMinor,
    };
  // A count moves a later opening balance to the counted day.
  const statedDay =
    opening?.date ??
    entries
      .filter(entry => entry.date === date && count?.date === date)
      .map(getEnteredDay)
      .find(day => day > date);
  return statedDay
    ? { ...common, figure: 'accountOpening', date: statedDay, amountMinor }
    : undefined;
}

/** What an entry adds to the balance of a party or of an account. */
interface Effect {
  isParty: boolean;
  ownerId: string;
  date: Day;
  amountMinor: number;
}

function listEffects(posting: Posting, sign: 1 | -1): Effect[] {
  const { partyId, date } = posting;
  const effects = movesOf(posting).map(({ accountId, amountMinor }) => ({
    isParty: false,
    ownerId: accountId,
    date,
    amountMinor: sign * amountMinor,
  }));
  if (!partyId) return effects;
  const amountMinor = sign * partyEffectMinor(posting);
  return [{ isParty: true, ownerId: partyId, date, amountMinor }, ...effects];
}

function isBeforeFigure(
  { date }: Effect,
  question: InclusionQuestion,
): boolean {
  return question.figure === 'difference'
    ? date <= question.date
    : date < question.date;
}

/** `effects` are one owner's: a new entry's, or an edit's new and reversed old one. Those after the figure do not count. */
async function findOwnerQuestion(
  tx: Transaction,
  effects: [Effect, ...Effect[]],
): Promise<InclusionQuestion | undefined> {
  const [first, second] = effects.sort((a, b) => a.date.localeCompare(b.date));
  const findQuestion = async (effectMinor: number) =>
    effectMinor === 0
      ? undefined
      : (first.isParty ? findPartyQuestion : findAccountQuestion)(
          tx,
          first.ownerId,
          first.date,
          effectMinor,
        );
  if (!second) return findQuestion(first.amountMinor);

  const forBoth = await findQuestion(first.amountMinor + second.amountMinor);
  if (forBoth && isBeforeFigure(second, forBoth)) return forBoth;
  const forFirst = await findQuestion(first.amountMinor);
  return forFirst && !isBeforeFigure(second, forFirst) ? forFirst : undefined;
}

const statesBalance = (entry?: Pick<Entry, 'reason'>): boolean =>
  entry?.reason === 'opening' || entry?.reason === 'count';

/**
 * Returns what to ask before `input` is saved: at most one question for each party and account.
 * `original` is the entry as a form opened it. Only the differences from it count, as in `saveEditedEntry`.
 */
export async function findInclusionQuestions(
  tx: Transaction,
  input: EntryInput,
  original?: Entry,
): Promise<InclusionQuestion[]> {
  const [saved, party] = await Promise.all([
    getRecord(tx, 'entries', input.id),
    getRecord(tx, 'parties', input.partyId),
  ]);
  if (statesBalance(input) || statesBalance(saved)) return [];
  const entry =
    saved && original
      ? { ...saved, ...getChanges(pickEntryInput(original), input) }
      : input;
  const partyType =
    entry.partyId === saved?.partyId ? saved?.partyType : party?.type;
  const posting = { ...entry, createdAt: tx.nowMs, partyType };
  const effectsByOwner = groupBy(
    listEffects(posting, 1).concat(saved ? listEffects(saved, -1) : []),
    ({ isParty, ownerId }) => `${isParty}/${ownerId}`,
  );
  const questions = await Promise.all(
    [...effectsByOwner.values()].map(effects => findOwnerQuestion(tx, effects)),
  );
  return questions.filter(question => question !== undefined);
}
