import type { TFunction } from 'i18next';
import type { ColumnRowProps } from '../../components/ColumnRow';
import type { Columns } from '../../components/Columns';
import type { LedgerLine } from '../../database';
import type { Day } from '../../domain/calendar/days';
import { getBillDaysLate } from '../../domain/ledger/bills';
import { partyEffectMinor } from '../../domain/ledger/postings';
import type { Account, PartyType } from '../../domain/records';
import { MAIN_CASH_ID } from '../../domain/records/builtIns';
import { formatAllocatedBills, formatEntryNumber } from '../../i18n/billWords';
import { balanceFigure, nameIn, reasonName } from '../../i18n/bookWords';
import { dayName, dueWords, formatEntryTime } from '../../i18n/dayWords';

/** What all rows share. The list reads it once. */
export interface LedgerRowContext {
  t: TFunction;
  today: Day;
  accounts: readonly Account[];
  money(amountMinor: number): string;
}

type RowWords = Omit<ColumnRowProps, 'onPress'>;
type KindWords = Omit<RowWords, 'titles' | 'details' | 'neutral'>;
type OptionalText = string | false | undefined;

const MAX_NAMED_BILLS = 3;

function joinTexts(texts: readonly OptionalText[], separator = ' · '): string {
  return texts.filter(Boolean).join(separator);
}

/** The first of `names` that is present is the title, and the rest follow it in small type. */
function splitTitle(
  names: readonly OptionalText[],
): Pick<RowWords, 'title' | 'titleNote'> {
  const [title = '', ...rest] = names.flatMap(name => name || []);
  return { title, titleNote: joinTexts(rest) };
}

export function getColumnTitles(t: TFunction, type: PartyType): Columns {
  return {
    out: t(`common.kinds.${type}.credit`),
    in: t(`common.kinds.${type}.payment`),
  };
}

function describeBill(
  { entry, leftMinor }: LedgerLine,
  { t, today, accounts, money }: LedgerRowContext,
): KindWords {
  const { note, reason, dueDate, paidNowMinor, accountId } = entry;
  const isOpen = leftMinor > 0;
  const isDisputed = isOpen && entry.disputed;
  const lateDays = isOpen ? getBillDaysLate(entry, today) : 0;
  const isOnTime = isOpen && !isDisputed && lateDays === 0;
  const isPartlyPaid = isOnTime && leftMinor < partyEffectMinor(entry);
  const number = formatEntryNumber(t, entry);
  const isUnnamed = !note && !number && !reason;
  return {
    ...splitTitle([
      note,
      number,
      reason && reasonName(t, entry),
      isUnnamed && (entry.amountExpression ?? reasonName(t, entry)),
      isOnTime && dueDate && dueWords(t, dueDate, today),
      entry.edited && t('entry.edited'),
    ]),
    status: !isOpen && reason !== 'refund' && t('bills.paid'),
    footnote: joinTexts([
      paidNowMinor !== undefined &&
        accountId !== MAIN_CASH_ID &&
        t('bills.paidNowBy', { account: nameIn(t, accounts, accountId) }),
      isDisputed && t('dues.bands.disputed'),
      (isDisputed || isPartlyPaid) &&
        t('dues.left', { amount: money(leftMinor) }),
    ]),
    alert:
      lateDays > 0 &&
      t('dues.leftAndLate', {
        amount: money(leftMinor),
        late: t('dues.daysLate', { count: lateDays }),
      }),
    figures: {
      out: money(entry.amountMinor),
      in: paidNowMinor === undefined ? undefined : money(paidNowMinor),
    },
  };
}

function describePayment(
  { entry, allocatedBills }: LedgerLine,
  { t, today, accounts, money }: LedgerRowContext,
): KindWords {
  const { discountMinor } = entry;
  const name = entry.reason
    ? reasonName(t, entry)
    : nameIn(t, accounts, entry.accountId);
  const bills = formatAllocatedBills(t, allocatedBills, {
    today,
    maxNamed: MAX_NAMED_BILLS,
  });
  return {
    ...splitTitle([
      entry.note,
      joinTexts([name, bills], ', '),
      entry.edited && t('entry.edited'),
    ]),
    footnote: joinTexts([
      formatEntryNumber(t, entry),
      discountMinor !== undefined &&
        t('bills.withDiscount', { amount: money(discountMinor) }),
    ]),
    figures: { in: money(entry.amountMinor) },
  };
}

export function describeLedgerLine(
  line: LedgerLine,
  context: LedgerRowContext,
): RowWords {
  const { entry, date, balanceMinor } = line;
  const { t, today } = context;
  const balance = balanceFigure(t, balanceMinor, entry.currency);
  // The month's band has the year.
  const dayAndMonth = dayName(t, date, date);
  return {
    ...(entry.kind === 'credit'
      ? describeBill(line, context)
      : describePayment(line, context)),
    details: [
      date === today
        ? joinTexts([t('common.today'), formatEntryTime(t, entry)], ' ')
        : dayAndMonth,
      t('common.runningBalance', { amount: balance }),
    ],
    titles: getColumnTitles(t, entry.partyType ?? 'customer'),
    neutral: entry.reason === 'opening',
  };
}
