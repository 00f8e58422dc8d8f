import type { TFunction } from 'i18next';
import { listParties, listRunningRepeats, type Transaction } from '../database';
import {
  addDays,
  ALL_TIME,
  type Day,
  dayAt,
  getTimeOnDayMs,
} from '../domain/calendar/days';
import { findFirstDueDay, summariseDues } from '../domain/ledger/comingUp';
import type { PartySummary } from '../domain/ledger/partyList';
import { PARTY_TYPES } from '../domain/records';
import { getLaterDay } from '../domain/repeats/schedule';
import { formatMoney } from '../i18n/money';
import type { ScheduledNotification } from '../services/notifications';

/** iOS keeps at most 64 pending notifications. */
const MORNING_COUNT = 45;
/** Later mornings have no figures, so that a sale reschedules only a few notifications. */
const DETAILED_MORNING_COUNT = 7;

export interface DueSources {
  parties: PartySummary[];
  /** Each running repeat's first day that is neither recorded nor skipped. */
  repeatDays: Day[];
}

interface ScheduleOptions {
  t: TFunction;
  currency: string;
  nowMs: number;
  hour: number;
  /** Leaves out every name and figure. */
  isPrivate: boolean;
}

export async function readDueSources(tx: Transaction): Promise<DueSources> {
  const [parties, repeats] = await Promise.all([
    listParties(tx),
    listRunningRepeats(tx, ALL_TIME.to),
  ]);
  return {
    parties,
    repeatDays: repeats.flatMap(({ nextDay }) => nextDay ?? []),
  };
}

function describeMorning(
  { parties, repeatDays }: DueSources,
  day: Day,
  { t, currency }: ScheduleOptions,
): string {
  const lines: string[] = [];
  for (const type of PARTY_TYPES) {
    const dues = summariseDues(parties, type, day);
    if (dues.partyCount === 0) continue;
    const more = dues.partyCount - 1;
    const names =
      more > 0
        ? t('comingUp.notification.andMore', { name: dues.topName, more })
        : dues.topName;
    const amount = formatMoney(dues.amountMinor, currency);
    lines.push(t(`comingUp.notification.${type}`, { amount, names }));
  }
  const count = repeatDays.filter(repeatDay => repeatDay <= day).length;
  if (count > 0) lines.push(t('comingUp.notification.round', { count }));
  return lines.join('\n');
}

/**
 * Returns a notification for each morning from the first on which something is due.
 * The book cannot change while the app is closed, so what is due then is due on every later morning too.
 */
export function createMorningSchedule(
  sources: DueSources,
  options: ScheduleOptions,
): ScheduledNotification[] {
  const { t, nowMs, hour, isPrivate } = options;
  const firstDueDay = findFirstDueDay(sources.parties, sources.repeatDays);
  if (!firstDueDay) return [];
  const today = dayAt(nowMs);
  const nextMorning =
    getTimeOnDayMs(today, hour) > nowMs ? today : addDays(today, 1);
  const firstMorning = getLaterDay(firstDueDay, nextMorning);
  return Array.from({ length: MORNING_COUNT }, (_, index) => {
    const day = addDays(firstMorning, index);
    return {
      atMs: getTimeOnDayMs(day, hour),
      title: t('comingUp.notification.title'),
      body:
        isPrivate || index >= DETAILED_MORNING_COUNT
          ? t('comingUp.notification.private')
          : describeMorning(sources, day, options),
    };
  });
}
