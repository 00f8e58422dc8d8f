import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { DaySheet } from '../../components/DaySheet';
import { Shortcut, Shortcuts } from '../../components/Shortcuts';
import {
  endRepeat,
  type RepeatDetail,
  restartRepeat,
  saveRepeat,
  skipRepeat,
} from '../../database';
import { addDays, type Day } from '../../domain/calendar/days';
import { hasEnded, isScheduledOn } from '../../domain/repeats/schedule';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useQuickWrite } from '../../hooks/useQuickWrite';
import { useTranslation } from '../../hooks/useTranslation';
import { dayName } from '../../i18n/dayWords';
import { showToast } from '../../store/toast';
import { useToday } from '../../store/today';
import { PauseSheet } from './PauseSheet';

/** Skip a day, pause, change the price, and end or start again. */
export function RepeatShortcuts({ line }: { line: RepeatDetail }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const write = useQuickWrite();
  const guardTap = useDoubleTapGuard();
  const [sheet, setSheet] = useState<'skip' | 'pause'>();
  const closeSheet = (): void => setSheet(undefined);
  const { repeat, nextDay } = line;
  const { id, until } = repeat;

  if (!nextDay || hasEnded(repeat, today))
    return (
      <Shortcuts>
        <Shortcut
          icon="play-circle-outline"
          label={t('repeats.detail.restart')}
          onPress={() => guardTap(() => write(tx => restartRepeat(tx, id)))}
        />
      </Shortcuts>
    );

  const skipDay = async (day: Day): Promise<void> => {
    const values = { day: dayName(t, day, today) };
    if (!isScheduledOn(repeat, day) || day < nextDay)
      showToast({ message: t('repeats.detail.notDue', values) });
    else if (await write(tx => skipRepeat(tx, id, { from: day, to: day })))
      showToast({ message: t('repeats.detail.skipped', values) });
  };
  const end = async (): Promise<void> => {
    if (await write(tx => endRepeat(tx, id)))
      showToast({
        message: t('repeats.detail.ended'),
        action: {
          label: t('common.undo'),
          onPress: () => write(tx => saveRepeat(tx, { id, until })),
        },
      });
  };
  const nearDays = [
    { label: t('common.today'), day: today },
    { label: t('comingUp.tomorrow'), day: addDays(today, 1) },
  ].filter(({ day }) => day >= nextDay && isScheduledOn(repeat, day));

  return (
    <Shortcuts>
      <Shortcut
        icon="calendar-remove-outline"
        label={t('repeats.detail.skipDay')}
        onPress={() => setSheet('skip')}
      />
      <Shortcut
        icon="pause-circle-outline"
        label={t('repeats.detail.pause')}
        onPress={() => setSheet('pause')}
      />
      <Shortcut
        icon="tag-edit-outline"
        label={t('repeats.detail.changePrice')}
        onPress={() =>
          navigate('RepeatForm', { repeatId: id, focusPrice: true })
        }
      />
      <Shortcut
        icon="stop-circle-outline"
        label={t('repeats.detail.end')}
        onPress={() => guardTap(end)}
      />
      {sheet === 'skip' && (
        <DaySheet
          title={t('repeats.detail.skipDay')}
          value={nextDay}
          within={{ from: nextDay, to: until }}
          shortcuts={nearDays.map(({ label, day }) => ({
            label,
            onPress: () => skipDay(day),
          }))}
          onChoose={skipDay}
          onClose={closeSheet}
        />
      )}
      {sheet === 'pause' && (
        <PauseSheet repeatId={id} from={today} onClose={closeSheet} />
      )}
    </Shortcuts>
  );
}
