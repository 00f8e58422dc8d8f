import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { DaySheet } from '../../components/DaySheet';
import { ChoiceField, Labelled } from '../../components/Field';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { radii } from '../../constants/layout';
import type { Day } from '../../domain/calendar/days';
import {
  FREQUENCIES,
  getDraftSchedule,
  type RepeatDraft,
} from '../../domain/repeats/repeatDraft';
import { ALL_WEEKDAYS, getLaterDay } from '../../domain/repeats/schedule';
import type { Fields } from '../../hooks/useFields';
import { useTranslation } from '../../hooks/useTranslation';
import { dayHeading } from '../../i18n/dayWords';
import { describeSchedule, getWeekdayName } from '../../i18n/repeatWords';
import { useToday } from '../../store/today';
import { chunks } from '../../utils/chunks';
import { FieldPair } from './FieldPair';

interface Props {
  fields: Fields<RepeatDraft>;
}

const MONTH_COUNTS = Array.from({ length: 12 }, (_, index) => index + 1);

function WeekdayPicker({ fields: { values, set } }: Props): ReactNode {
  const { t } = useTranslation();
  const toggleWeekday = (weekday: number): void => {
    const others = values.weekdays.filter(other => other !== weekday);
    const isAdded = others.length === values.weekdays.length;
    set({ weekdays: isAdded ? [...others, weekday].sort() : others });
  };
  const buttons = ALL_WEEKDAYS.map(weekday => {
    const isChosen = values.weekdays.includes(weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-checked={isChosen}
        onPress={() => toggleWeekday(weekday)}
        style={[styles.weekday, isChosen && styles.chosen]}
      >
        <Text variant="label" tone={isChosen ? 'inverse' : 'plain'}>
          {getWeekdayName(t, weekday)}
        </Text>
      </Touchable>
    );
  });
  // In two groups, so that a narrow screen wraps the week into four days and three.
  return (
    <View style={styles.weekdays}>
      {chunks(buttons, 4).map(group => (
        <View
          key={group.length}
          style={[styles.group, { flexGrow: group.length }]}
        >
          {group}
        </View>
      ))}
    </View>
  );
}

export function ScheduleFields({ fields }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [sheet, setSheet] = useState<'months' | 'from' | 'until'>();
  const closeSheet = (): void => setSheet(undefined);
  const { values, set, errorAt } = fields;
  const schedule = getDraftSchedule(values);
  const { from, until } = schedule;
  const isWeekly = values.frequency === 'weekly';
  const fromLabel = t(isWeekly ? 'repeats.form.from' : 'repeats.form.nextDay');
  const setFrom = (day: Day): void => {
    if (day === from) return;
    set(
      isWeekly
        ? { weeklyFrom: day }
        : { monthlyFrom: day, monthDay: undefined },
    );
  };

  return (
    <>
      <Labelled label={t('repeats.form.frequency')}>
        <Segments
          name={t('repeats.form.frequency')}
          values={FREQUENCIES}
          labelOf={frequency => t(`repeats.form.${frequency}`)}
          value={values.frequency}
          onChange={frequency => set({ frequency })}
        />
      </Labelled>
      {isWeekly ? (
        <Labelled
          hint={
            values.weekdays.length > 0
              ? describeSchedule(t, schedule)
              : undefined
          }
          error={errorAt('weekdays')}
        >
          <WeekdayPicker fields={fields} />
        </Labelled>
      ) : (
        <ChoiceField
          label={t('repeats.form.interval')}
          value={describeSchedule(t, schedule)}
          onPress={() => setSheet('months')}
        />
      )}
      <FieldPair>
        <ChoiceField
          label={fromLabel}
          value={dayHeading(t, from, today)}
          onPress={() => setSheet('from')}
        />
        <ChoiceField
          label={t('repeats.form.until')}
          value={until ? dayHeading(t, until, today) : t('repeats.form.noEnd')}
          error={errorAt('until')}
          onPress={() => setSheet('until')}
        />
      </FieldPair>
      {sheet === 'months' && (
        <ChoiceSheet
          title={t('repeats.form.interval')}
          choices={MONTH_COUNTS.map(count => ({
            value: count,
            label: t('repeats.schedule.months', { count }),
          }))}
          value={values.everyMonths}
          onChoose={everyMonths => set({ everyMonths })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'from' && (
        <DaySheet
          title={fromLabel}
          value={from}
          onChoose={setFrom}
          onClose={closeSheet}
        />
      )}
      {sheet === 'until' && (
        <DaySheet
          title={t('repeats.form.until')}
          value={until ?? getLaterDay(from, today)}
          within={{ from }}
          shortcuts={[
            {
              label: t('repeats.form.noEnd'),
              onPress: () => set({ until: undefined }),
            },
          ]}
          onChoose={day => set({ until: day })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  group: { flexDirection: 'row', gap: 3 },
  weekday: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.control,
    backgroundColor: colors.strip,
  },
  chosen: { backgroundColor: colors.primary },
});
