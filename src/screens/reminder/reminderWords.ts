import type { TFunction } from 'i18next';
import { type Day, dayAt } from '../../domain/calendar/days';
import { dayName } from '../../i18n/dayWords';

export function remindedWords(
  t: TFunction,
  atMs: number | undefined,
  today: Day,
): string {
  if (atMs === undefined) return t('reminder.never');
  const day = dayAt(atMs);
  return day === today
    ? t('reminder.openedToday')
    : t('reminder.openedOn', { day: dayName(t, day, today) });
}
