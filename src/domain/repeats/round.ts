import { addDays } from '../calendar/days';
import type { PartySummary } from '../ledger/partyList';
import type { DecimalSign } from '../money/separators';
import { amountText } from '../money/typedAmount';
import type { Account, Category, Entry, EntryInput, Repeat } from '../records';
import { MAIN_CASH_ID } from '../records/builtIns';
import { getOccurrenceId, type Occurrence } from './occurrences';
import { formatQuantity, multiplyPrice, UNIT_MILLI } from './quantity';

/** One job holds all of its entries in memory. */
export const MAX_ROUND_ENTRIES = 10_000;

/** How the owner changed an occurrence before recording it. */
export interface Adjustment {
  /** Absent for the repeat's usual quantity. */
  quantityMilli?: number;
  isSkipped?: boolean;
}

/** By occurrence id. */
export type Adjustments = Partial<Record<string, Adjustment>>;

export type RoundChoice = Occurrence & Adjustment;

/** Why a repeat cannot be recorded. */
export type RepeatProblem =
  | 'partyDeleted'
  | 'partyArchived'
  | 'partyTypeChanged'
  | 'currencyChanged'
  | 'accountArchived'
  | 'categoryArchived';

export interface RepeatSurroundings {
  /** Absent if the repeat has no party, or its party is in the bin. */
  party?: PartySummary;
  currency: string;
  accounts: readonly Account[];
  categories: readonly Category[];
}

export function movesMoney({
  kind,
  paidNow,
}: Pick<Repeat, 'kind' | 'paidNow'>): boolean {
  return kind !== 'credit' || Boolean(paidNow);
}

export function isActiveIn(
  records: readonly (Account | Category)[],
  id: string | undefined,
): boolean {
  return records.some(record => record.id === id && !record.archived);
}

export function findRepeatProblem(
  repeat: Repeat,
  { party, currency, accounts, categories }: RepeatSurroundings,
): RepeatProblem | undefined {
  if (repeat.partyId && !party) return 'partyDeleted';
  if (party?.archived) return 'partyArchived';
  if (repeat.partyType !== party?.type) return 'partyTypeChanged';
  if (repeat.currency !== currency) return 'currencyChanged';
  if (movesMoney(repeat) && !isActiveIn(accounts, repeat.accountId))
    return 'accountArchived';
  if (repeat.categoryId && !isActiveIn(categories, repeat.categoryId))
    return 'categoryArchived';
  return undefined;
}

/** A repeat stops with its party. With any other problem it stays in the round, and asks to be fixed. */
export function isStopped(problem: RepeatProblem | undefined): boolean {
  return problem === 'partyDeleted' || problem === 'partyArchived';
}

/** Returns what an occurrence comes to, or 0 if it is skipped. */
export function getOccurrenceMinor(
  repeat: Repeat,
  adjustment?: Adjustment,
): number {
  return adjustment?.isSkipped
    ? 0
    : multiplyPrice(
        repeat.priceMinor,
        adjustment?.quantityMilli ?? repeat.quantityMilli,
      );
}

/** Returns the entry that records `choice`. `creditDays` are those of the repeat's party. */
export function createOccurrenceEntry(
  repeat: Repeat,
  choice: RoundChoice,
  creditDays?: number,
  decimalSign: DecimalSign = '.',
): EntryInput & Pick<Entry, 'recording'> {
  const { day, quantityMilli = repeat.quantityMilli } = choice;
  const { priceMinor, currency } = repeat;
  const amountMinor = multiplyPrice(priceMinor, quantityMilli);
  return {
    id: getOccurrenceId(choice),
    kind: repeat.kind,
    partyId: repeat.partyId,
    categoryId: repeat.categoryId,
    // A sale on credit moves no money, so an archived account must not hold it up.
    accountId: movesMoney(repeat) ? repeat.accountId : MAIN_CASH_ID,
    amountMinor,
    amountExpression:
      quantityMilli === UNIT_MILLI
        ? undefined
        : `${formatQuantity(quantityMilli, decimalSign)} × ${amountText(priceMinor, { currency, decimalSign })}`,
    paidNowMinor: repeat.paidNow && amountMinor,
    date: day,
    dueDate: creditDays === undefined ? undefined : addDays(day, creditDays),
    note: repeat.note,
    recording: quantityMilli === repeat.quantityMilli ? 'usual' : 'adjusted',
  };
}
