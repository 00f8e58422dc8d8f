import {
  getOwnTemplate,
  getPartyDetail,
  getSettings,
  openBillsPage,
  type PartyDetail,
  type Transaction,
} from '../../database';
import {
  type OpenBill,
  REMINDER_BILL_COUNT,
} from '../../domain/messages/reminders';
import type { MessageLanguage, Settings } from '../../domain/records';
import { getMessageLanguage } from '../../i18n/messageLanguages';
import { remindedAtMs } from '../../store/reminders';

export type ReminderTone = Settings['reminderTone'];

export interface Reminder {
  party: PartyDetail;
  openBills: OpenBill[];
  language: MessageLanguage;
  lastTone: ReminderTone;
  ownTemplates: Record<ReminderTone, string | undefined>;
  lastOpenedAtMs?: number;
}

/** Returns undefined while the party is in the bin. */
export async function readReminder(
  tx: Transaction,
  partyId: string,
): Promise<Reminder | undefined> {
  const [party, settings, lastOpenedAtMs, bills] = await Promise.all([
    getPartyDetail(tx, partyId),
    getSettings(tx),
    remindedAtMs(partyId).get(tx),
    openBillsPage(tx, partyId, { limit: REMINDER_BILL_COUNT }),
  ]);
  if (!party) return undefined;
  const language = getMessageLanguage(party, settings?.reminderLanguage);
  const [gentle, firm] = await Promise.all([
    getOwnTemplate(tx, { kind: 'gentle', language }),
    getOwnTemplate(tx, { kind: 'firm', language }),
  ]);
  return {
    party,
    openBills: bills.lines,
    language,
    lastTone: settings?.reminderTone ?? 'gentle',
    ownTemplates: { gentle, firm },
    lastOpenedAtMs,
  };
}
