import {
  addDays,
  type Day,
  dayNumber,
  monthPeriod,
} from '../../domain/calendar/days';
import type { PartySummary } from '../../domain/ledger/partyList';
import { getBillingMonth } from '../../domain/messages/billQueue';
import type { TemplateValues } from '../../domain/messages/templates';
import type { Business, TemplateKey } from '../../domain/records';
import { getMessageTranslator } from '../../i18n/messageLanguages';
import { getBillValues } from '../../i18n/monthlyBillWords';
import { getReminderValues } from '../../i18n/reminderMessage';

const BALANCE_MINOR = 125_000;

/** Returns the values that the preview of a template is filled with. */
export function getExampleValues(
  { kind, language }: TemplateKey,
  customerName: string,
  business: Business,
  today: Day,
): TemplateValues {
  const t = getMessageTranslator(language);
  const party: PartySummary = {
    id: 'example',
    type: 'customer',
    name: customerName,
    archived: false,
    activeAt: 0,
    balanceMinor: BALANCE_MINOR,
    disputedMinor: 0,
    dues: {
      days: [dayNumber(addDays(today, -7))],
      amountsMinor: [BALANCE_MINOR],
    },
  };
  if (kind !== 'bill')
    return getReminderValues(t, { party, openBills: [], business, today });

  const month = getBillingMonth(today);
  const closingDay = monthPeriod(month).to;
  return getBillValues(t, {
    business,
    bill: {
      party,
      month,
      closingDay,
      items: [{ kind: 'credit', date: closingDay, amountMinor: BALANCE_MINOR }],
      rows: [
        { kind: 'previous', amountMinor: 0 },
        { kind: 'purchases', amountMinor: BALANCE_MINOR },
      ],
    },
  });
}
