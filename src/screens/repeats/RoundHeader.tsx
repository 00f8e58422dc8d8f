import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../components/Banner';
import { DaySheet } from '../../components/DaySheet';
import { addDays, ALL_TIME, type Day } from '../../domain/calendar/days';
import { useTranslation } from '../../hooks/useTranslation';
import { dayName } from '../../i18n/dayWords';
import { formatDayWithWeekday } from '../../i18n/repeatWords';
import { useToday } from '../../store/today';
import { Stepper } from './Stepper';

interface Props {
  day: Day;
  onChangeDay(day: Day): void;
}

export function DayStepper({ day, onChangeDay }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  return (
    <>
      <Stepper
        name={t('repeats.round.day')}
        value={formatDayWithWeekday(t, day, today)}
        onPressValue={() => setIsCalendarOpen(true)}
        down={{
          icon: 'chevron-left',
          label: t('repeats.round.previousDay'),
          disabled: day <= ALL_TIME.from,
          onPress: () => onChangeDay(addDays(day, -1)),
        }}
        up={{
          icon: 'chevron-right',
          label: t('repeats.round.nextDay'),
          disabled: day >= today,
          onPress: () => onChangeDay(addDays(day, 1)),
        }}
      />
      {isCalendarOpen && (
        <DaySheet
          title={t('repeats.round.day')}
          value={day}
          within={{ to: today }}
          onChoose={onChangeDay}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}

/** Leads to the missed days other than the one shown. */
export function MissedBanner({
  day,
  missedDays,
  onChangeDay,
}: Props & { missedDays: readonly Day[] }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const otherDay = missedDays.find(missedDay => missedDay !== day);
  if (!otherDay) return null;
  const count = missedDays.length;
  return (
    <Banner
      icon="alert-outline"
      message={
        count === 1 && otherDay === addDays(today, -1)
          ? t('repeats.round.missedYesterday')
          : t('repeats.round.missed', {
              count,
              day: dayName(t, otherDay, today),
            })
      }
      onPress={() =>
        count > 1 ? navigate('MissedDays') : onChangeDay(otherDay)
      }
    />
  );
}
