import type { Day } from '../../domain/calendar/days';
import { explainsDifference } from '../../domain/cash/balanceEntries';
import { movesOf } from '../../domain/cash/cashflow';
import { partyEffectMinor, type Posting } from '../../domain/ledger/postings';
import { sumOf } from '../../domain/money/amounts';
import type { Entry, EntryInput } from '../../domain/records';
import { ledgerOf, readOpenings } from '../derived/ledgerList';
import { CELL } from '../derived/ledgerRows';
import { getListed, getRecord } from '../stored';
import type { Transaction } from '../transaction';
import { getAccountOpening } from './accountOpenings';
import { findNextCount } from './drawer';

/** A stated balance that may already include a new entry. */
export interface InclusionQuestion {
  figure: 'partyOpening' | 'accountOpening' | 'difference';
  /** The id of the party or the account. */
  ownerId: string;
  date: Day;
  /** The opening balance or the difference as it stands, signed. */
  amountMinor: number;
  /** What the entry adds to the owner's balance. */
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

/** Returns the first of `openings` that is dated after `date`. One dated after today counts as today's. */
function findLaterOpening(
  tx: Transaction,
  openings: readonly Entry[],
  date: Day,
): Entry | undefined {
  return date < tx.today
    ? openings.find(opening => opening.date > date)
    : undefined;
}

async function findPartyQuestion(
  tx: Transaction,
  posting: Posting,
): Promise<InclusionQuestion | undefined> {
  const { partyId, date } = posting;
  const effectMinor = partyEffectMinor(posting);
  if (!partyId || effectMinor === 0 || date >= tx.today) return undefined;
  const openings = await listPartyOpenings(tx, partyId);
  const opening = findLaterOpening(tx, openings, date);
  return (
    opening && {
      figure: 'partyOpening',
      ownerId: partyId,
      date: opening.date,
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
  return (
    opening && {
      ...common,
      figure: 'accountOpening',
      date: opening.date,
      amountMinor,
    }
  );
}

/** Returns what to ask before `input` is saved: at most one question for its party and one for each account. An edit has none. */
export async function findInclusionQuestions(
  tx: Transaction,
  input: EntryInput,
): Promise<InclusionQuestion[]> {
  if (input.reason === 'opening' || input.reason === 'count') return [];
  const [saved, party] = await Promise.all([
    getRecord(tx, 'entries', input.id),
    getRecord(tx, 'parties', input.partyId),
  ]);
  if (saved) return [];
  const posting = { ...input, createdAt: tx.nowMs, partyType: party?.type };
  const questions = await Promise.all([
    findPartyQuestion(tx, posting),
    ...movesOf(posting).map(({ accountId, amountMinor }) =>
      findAccountQuestion(tx, accountId, input.date, amountMinor),
    ),
  ]);
  return questions.filter(question => question !== undefined);
}
