import { type ReactNode, useState } from 'react';
import { Band } from '../../components/Band';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Strip, StripFigure } from '../../components/Strip';
import { getRound, getWaitingSummary } from '../../database';
import {
  summariseRecorded,
  summariseRound,
} from '../../domain/repeats/roundSummary';
import { getEarlierDay } from '../../domain/repeats/schedule';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useIsHelper } from '../../hooks/useRole';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { PauseSheet } from './PauseSheet';
import { QuantitySheet } from './QuantitySheet';
import { DayStepper, MissedBanner } from './RoundHeader';
import { RoundRow, type RoundSheet } from './RoundRow';
import { useAdjustments } from './useAdjustments';
import { useRoundRecorder } from './useRoundRecorder';

/** A day's repeats, ticked and ready to record. */
export function RoundScreen({
  route,
  navigation,
}: ScreenProps<'Round'>): ReactNode {
  const canManage = !useIsHelper();
  const { t } = useTranslation();
  const { money } = useMoney();
  const today = useToday();
  const [chosenDay, setChosenDay] = useState(route.params?.day ?? today);
  const [sheet, setSheet] = useState<RoundSheet>();
  const { adjustments, adjust } = useAdjustments();
  const requestedDay = canManage ? getEarlierDay(chosenDay, today) : today;
  // The day comes back with its lines, so that the heading never names another day than Record would record.
  const query = useBookQuery(
    async tx => ({
      day: requestedDay,
      lines: await getRound(tx, requestedDay),
      ...(await getWaitingSummary(tx, today)),
    }),
    [requestedDay, today],
  );
  const {
    day = requestedDay,
    lines = [],
    missedDays = [],
    todayCount = 0,
  } = query.data ?? {};
  const round = summariseRound(lines, adjustments);

  const recorder = useRoundRecorder(() => {
    if (round.problemCount > 0 || !navigation.isFocused()) return;
    const waitingDays = todayCount > 0 ? [...missedDays, today] : missedDays;
    const laterDay = waitingDays.find(waitingDay => waitingDay > day);
    if (laterDay) setChosenDay(laterDay);
    else navigation.goBack();
  });

  const title = t(
    day === today ? 'repeats.round.today' : 'repeats.round.earlier',
  );
  if (!query.data) return <QueryScreen title={title} query={query} />;

  const openRepeats = (): void => navigation.navigate('Repeats');
  const closeSheet = (): void => setSheet(undefined);
  const recorded = summariseRecorded(lines);
  const isWaiting = round.choices.length > 0;
  const countLabel = isWaiting
    ? t('repeats.round.ticked', {
        ticked: round.entryCount + round.problemCount,
        total: round.choices.length,
      })
    : t('repeats.round.recordedCount', { count: recorded.entryCount });
  const ownerHeader = (
    <>
      <Strip>
        <StripFigure
          label={countLabel}
          figure={money(isWaiting ? round.totalMinor : recorded.totalMinor)}
        >
          <DayStepper day={day} onChangeDay={setChosenDay} />
        </StripFigure>
      </Strip>
      <MissedBanner
        day={day}
        missedDays={missedDays}
        onChangeDay={setChosenDay}
      />
    </>
  );

  return (
    <Screen
      title={title}
      actions={
        canManage && (
          <IconButton
            icon="format-list-bulleted"
            label={t('repeats.round.seeAll')}
            onPress={openRepeats}
          />
        )
      }
      footer={
        round.choices.length > round.problemCount && (
          <>
            {recorder.status}
            <Button
              label={
                round.entryCount > 0
                  ? t('repeats.round.record', { count: round.entryCount })
                  : t('repeats.round.skipAll')
              }
              busy={recorder.busy}
              onPress={() => recorder.record(round.choices)}
            />
          </>
        )
      }
    >
      <List
        data={lines}
        keyExtractor={line => line.occurrenceId}
        renderItem={({ item }) => (
          <RoundRow
            line={item}
            adjustment={adjustments[item.occurrenceId]}
            canManage={canManage}
            onAdjust={adjust}
            onOpenSheet={setSheet}
          />
        )}
        ListHeaderComponent={
          canManage ? ownerHeader : <Band title={countLabel} />
        }
        ListEmptyComponent={
          <EmptyState icon="repeat" title={t('repeats.round.empty')} />
        }
      />
      {sheet?.kind === 'quantity' && (
        <QuantitySheet
          line={sheet.line}
          quantityMilli={adjustments[sheet.line.occurrenceId]?.quantityMilli}
          canManage={canManage}
          onSubmit={quantityMilli =>
            adjust(sheet.line.occurrenceId, { quantityMilli })
          }
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'pause' && (
        <PauseSheet
          repeatId={sheet.line.repeat.id}
          from={day}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
