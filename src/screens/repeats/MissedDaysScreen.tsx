import { type ReactElement, type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { RowButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Strip, StripFigure } from '../../components/Strip';
import { listWaitingDays, type WaitingDay } from '../../database';
import { addDays, type Day } from '../../domain/calendar/days';
import { combineRounds } from '../../domain/repeats/roundSummary';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { dayName } from '../../i18n/dayWords';
import { formatDayWithWeekday } from '../../i18n/repeatWords';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { TickRow } from './TickRow';
import { useRoundRecorder } from './useRoundRecorder';

/** A longer gap may come from a wrong clock, so its days start unticked. */
const MAX_PLAUSIBLE_GAP_DAYS = 45;

/** The earlier days that still wait, to record or to skip together. */
export function MissedDaysScreen({
  navigation,
}: ScreenProps<'MissedDays'>): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const today = useToday();
  const [ticksByDay, setTicksByDay] = useState<Record<Day, boolean>>({});
  const query = useBookQuery(
    tx => listWaitingDays(tx, addDays(today, -1)),
    [today],
  );
  const days = query.data ?? [];
  const gapLimit = addDays(today, -MAX_PLAUSIBLE_GAP_DAYS);
  const isLongGap = days.some(({ day }) => day < gapLimit);
  const isTicked = ({ day }: WaitingDay): boolean =>
    ticksByDay[day] ?? !isLongGap;
  const tickedDays = days.filter(isTicked);
  const areAllTicked = tickedDays.length === days.length;
  const { choices, entryCount, totalMinor, problemCount } =
    combineRounds(tickedDays);
  const recorder = useRoundRecorder(() => {
    if (areAllTicked && problemCount === 0 && navigation.isFocused())
      navigation.goBack();
  });

  const title = t('repeats.missed.title');
  if (days.length === 0)
    return (
      <Screen title={title}>
        <QueryState query={query} />
        {query.data && (
          <EmptyState icon="check-all" title={t('repeats.missed.empty')} />
        )}
      </Screen>
    );

  const toggleAll = (): void =>
    setTicksByDay(
      Object.fromEntries(days.map(({ day }) => [day, !areAllTicked])),
    );
  const skipTicked = (): void =>
    recorder.record(choices.map(choice => ({ ...choice, isSkipped: true })));

  const renderDay = (waiting: WaitingDay): ReactElement => {
    const { day } = waiting;
    const dayLabel = formatDayWithWeekday(t, day, today);
    return (
      <TickRow
        title={dayLabel}
        detail={t('repeats.missed.entries', { count: waiting.entryCount })}
        alert={
          waiting.problemCount > 0 &&
          t('repeats.missed.toFix', { count: waiting.problemCount })
        }
        figure={money(waiting.totalMinor)}
        isTicked={isTicked(waiting)}
        onToggle={() =>
          setTicksByDay({ ...ticksByDay, [day]: !isTicked(waiting) })
        }
      >
        <RowButton
          icon="pencil-outline"
          label={t('repeats.missed.open', { day: dayLabel })}
          onPress={() => navigation.push('Round', { day })}
        />
      </TickRow>
    );
  };

  return (
    <Screen
      title={title}
      footer={
        <>
          {recorder.status}
          <ButtonRow>
            <Button
              look="outline"
              label={t('repeats.missed.skip')}
              disabled={choices.length === 0 || recorder.busy}
              onPress={skipTicked}
            />
            <Button
              label={t('repeats.round.record', { count: entryCount })}
              disabled={entryCount === 0}
              busy={recorder.busy}
              onPress={() => recorder.record(choices)}
            />
          </ButtonRow>
        </>
      }
    >
      <List
        data={days}
        keyExtractor={({ day }) => day}
        renderItem={({ item }) => renderDay(item)}
        ListHeaderComponent={
          <>
            <Strip>
              <StripFigure
                label={t('repeats.missed.summary', {
                  ticked: tickedDays.length,
                  total: days.length,
                })}
                figure={money(totalMinor)}
              >
                <Chip
                  look="outline"
                  label={t('repeats.missed.tickAll')}
                  checked={areAllTicked}
                  onPress={toggleAll}
                />
              </StripFigure>
            </Strip>
            <Notice
              inset
              kind="warning"
              message={
                isLongGap &&
                t('repeats.missed.checkClock', { day: dayName(t, today) })
              }
            />
          </>
        }
      />
    </Screen>
  );
}
