import isEqual from 'fast-deep-equal';
import type { PartySummary } from '../../domain/ledger/partyList';
import { sumOf } from '../../domain/money/amounts';
import type { Account } from '../../domain/records';
import type { Book } from '../book';
import { readSnapshot } from './snapshot';

export interface Correction<Subject> {
  subject: Subject;
  /** Undefined if the subject was not listed at all. */
  beforeMinor?: number;
  afterMinor: number;
}

export interface BookCheck {
  entryCount: number;
  /** Whether any stored figure or list was damaged, or differed from the records. */
  wasRepaired: boolean;
  parties: Correction<PartySummary>[];
  accounts: Correction<Account>[];
}

function findCorrections<Subject extends { id: string; balanceMinor: number }>(
  before: readonly Subject[],
  after: readonly Subject[],
): Correction<Subject>[] {
  const balancesBefore = new Map(
    before.map(({ id, balanceMinor }) => [id, balanceMinor]),
  );
  return after
    .map(subject => ({
      subject,
      beforeMinor: balancesBefore.get(subject.id),
      afterMinor: subject.balanceMinor,
    }))
    .filter(({ beforeMinor, afterMinor }) => beforeMinor !== afterMinor);
}

/** Recomputes every figure from the records, stores the result, and returns what differed. */
export async function checkBook(book: Book): Promise<BookCheck> {
  const { before, after } = await book.readAroundRebuild(readSnapshot);
  return {
    entryCount: sumOf(after.months, month => month.entries),
    wasRepaired: !isEqual(before, after),
    parties: before ? findCorrections(before.parties, after.parties) : [],
    accounts: before ? findCorrections(before.accounts, after.accounts) : [],
  };
}
