import { addDays, type Day } from '../calendar/days';
import {
  type AmountFormat,
  amountText,
  requireAmount,
} from '../money/typedAmount';
import {
  type Entry,
  type Patch,
  type Repeat,
  REPEAT_KINDS,
  type RepeatInput,
  type RepeatKind,
} from '../records';
import { MAIN_CASH_ID } from '../records/builtIns';
import { newId } from '../records/ids';
import { refuse } from '../records/refusal';
import { getChanges } from '../records/versions';
import { formatQuantity, parseQuantity } from './quantity';
import { movesMoney } from './round';
import {
  ALL_WEEKDAYS,
  getLaterDay,
  getMonthDay,
  listScheduledDays,
  type Schedule,
} from './schedule';

export const FREQUENCIES = ['weekly', 'monthly'] as const;

const MAX_MONTH_DAYS = 31;

/** The repeat form's values. It holds both schedules, so that switching between them loses nothing. */
export interface RepeatDraft extends Pick<
  Repeat,
  'id' | 'kind' | 'partyId' | 'paidNow' | 'categoryId' | 'note' | 'until'
> {
  price: string;
  quantity: string;
  accountId?: string;
  frequency: (typeof FREQUENCIES)[number];
  weekdays: number[];
  weeklyFrom: Day;
  everyMonths: number;
  monthlyFrom: Day;
  monthDay?: number;
}

/** Sales, purchases, expenses and plain cash can repeat. */
export function canRepeat(entry: Entry): entry is Entry & { kind: RepeatKind } {
  return !entry.reason && REPEAT_KINDS.some(kind => kind === entry.kind);
}

export function createRepeatDraft(
  { kind, partyId }: Pick<Repeat, 'kind' | 'partyId'>,
  today: Day,
): RepeatDraft {
  return {
    id: newId(),
    kind,
    partyId,
    note: '',
    price: '',
    quantity: '1',
    accountId: MAIN_CASH_ID,
    frequency: kind === 'credit' ? 'weekly' : 'monthly',
    weekdays: ALL_WEEKDAYS,
    weeklyFrom: today,
    everyMonths: 1,
    monthlyFrom: today,
  };
}

/** The repeat starts after the entry's own day, and not in the past. */
export function createDraftFromEntry(
  entry: Entry & { kind: RepeatKind },
  today: Day,
  format: AmountFormat,
): RepeatDraft {
  const from = getLaterDay(addDays(entry.date, 1), today);
  const monthly = { from: entry.date, everyMonths: 1 };
  const [monthlyFrom = from] = listScheduledDays(monthly, {
    from,
    to: addDays(from, MAX_MONTH_DAYS),
  });
  return {
    ...createRepeatDraft(entry, today),
    note: entry.note,
    price: amountText(entry.amountMinor, format),
    paidNow: entry.paidNowMinor === entry.amountMinor || undefined,
    accountId: entry.accountId,
    categoryId: entry.categoryId,
    weeklyFrom: from,
    monthlyFrom,
    monthDay: getMonthDay(monthly),
  };
}

/** A monthly repeat shows `nextDay` as its start, so that moving its date leaves past months alone. */
export function createDraftFromRepeat(
  repeat: Repeat,
  nextDay: Day | undefined,
  today: Day,
  format: AmountFormat,
): RepeatDraft {
  return {
    ...createRepeatDraft(repeat, today),
    id: repeat.id,
    note: repeat.note,
    price:
      repeat.currency === format.currency
        ? amountText(repeat.priceMinor, format)
        : '',
    quantity: formatQuantity(repeat.quantityMilli, format.decimalSign),
    paidNow: repeat.paidNow,
    accountId: repeat.accountId,
    categoryId: repeat.categoryId,
    until: repeat.until,
    ...(repeat.weekdays && {
      frequency: 'weekly',
      weekdays: repeat.weekdays,
      weeklyFrom: repeat.from,
    }),
    ...(repeat.everyMonths && {
      frequency: 'monthly',
      everyMonths: repeat.everyMonths,
      monthlyFrom: nextDay ?? repeat.from,
      monthDay: getMonthDay(repeat),
    }),
  };
}

export function getDraftSchedule(draft: RepeatDraft): Schedule {
  const { until, weekdays, everyMonths, monthDay } = draft;
  return draft.frequency === 'weekly'
    ? { from: draft.weeklyFrom, until, weekdays }
    : { from: draft.monthlyFrom, until, everyMonths, monthDay };
}

/** Throws a Refusal that names the draft's field. */
export function toRepeatInput(
  draft: RepeatDraft,
  format: AmountFormat,
): RepeatInput {
  const { id, kind, partyId, paidNow, categoryId, note } = draft;
  return {
    id,
    kind,
    partyId,
    paidNow,
    categoryId,
    note,
    priceMinor: requireAmount('price', draft.price, format),
    quantityMilli: parseQuantity(draft.quantity, format.decimalSign),
    accountId: movesMoney(draft)
      ? (draft.accountId ?? refuse('accountId', 'accountNeeded'))
      : MAIN_CASH_ID,
    ...getDraftSchedule(draft),
  };
}

/** Returns only what the form changed, so that another phone's edit of the other fields is kept. */
export function getRepeatPatch(
  initial: RepeatDraft,
  edited: RepeatDraft,
  format: AmountFormat,
): Patch<RepeatInput> {
  const input = toRepeatInput(edited, format);
  const changes = getChanges(initial, edited);
  return {
    id: input.id,
    ...('note' in changes && { note: input.note }),
    ...('price' in changes && { priceMinor: input.priceMinor }),
    ...('quantity' in changes && { quantityMilli: input.quantityMilli }),
    ...('paidNow' in changes && { paidNow: input.paidNow }),
    ...('accountId' in changes && { accountId: input.accountId }),
    ...('categoryId' in changes && { categoryId: input.categoryId }),
    ...getChanges(getDraftSchedule(initial), getDraftSchedule(edited)),
  };
}

export function hasNewSchedule(
  before: RepeatDraft,
  after: RepeatDraft,
): boolean {
  return (['frequency', 'weekdays', 'everyMonths'] as const).some(
    field => String(before[field]) !== String(after[field]),
  );
}
