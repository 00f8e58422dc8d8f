import type { ReactNode } from 'react';
import { DaySheet } from '../../components/DaySheet';
import { skipRepeat } from '../../database';
import { addDays, type Day } from '../../domain/calendar/days';
import { useQuickWrite } from '../../hooks/useQuickWrite';
import { useTranslation } from '../../hooks/useTranslation';

interface Props {
  repeatId: string;
  /** The first day of the pause. */
  from: Day;
  onClose(): void;
}

const SHORTCUT_DAY_COUNTS = [3, 7, 15, 30];
const MAX_PAUSE_DAYS = 366;

/** Pauses a repeat up to and including the chosen day. */
export function PauseSheet({ repeatId, from, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const write = useQuickWrite();
  const pauseUntil = (to: Day): void =>
    void write(tx => skipRepeat(tx, repeatId, { from, to }));
  return (
    <DaySheet
      title={t('repeats.detail.pauseTitle')}
      value={from}
      within={{ from, to: addDays(from, MAX_PAUSE_DAYS) }}
      shortcuts={SHORTCUT_DAY_COUNTS.map(count => ({
        label: t('repeats.detail.pauseDays', { count }),
        onPress: () => pauseUntil(addDays(from, count - 1)),
      }))}
      onChoose={pauseUntil}
      onClose={onClose}
    />
  );
}
