import type { TFunction } from 'i18next';
import type { RepeatDetail } from '../../database';
import type { Day } from '../../domain/calendar/days';
import { hasEnded } from '../../domain/repeats/schedule';
import { dayName } from '../../i18n/dayWords';

/** `Due today`, `Next on 1 Feb`, `Paused until 15 Jan`, `Ended`, or the repeat's problem. */
export function describeStatus(
  t: TFunction,
  { repeat, nextDay, pauses, problem }: RepeatDetail,
  today: Day,
): string {
  if (!nextDay || hasEnded(repeat, today)) return t('repeats.status.ended');
  if (problem) return t(`repeats.problems.${problem}`);
  const pause = pauses.filter(({ from, to }) => from <= today && to > today);
  const pausedUntil = pause.at(-1)?.to;
  if (pausedUntil)
    return t('repeats.status.paused', { day: dayName(t, pausedUntil, today) });
  if (nextDay === today) return t('repeats.status.dueToday');
  return t(nextDay < today ? 'repeats.status.waiting' : 'repeats.status.next', {
    day: dayName(t, nextDay, today),
  });
}
