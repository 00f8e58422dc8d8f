import { type ReactNode, useState } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { radii, sizes, spacing } from '../constants/layout';
import {
  addMonths,
  ALL_TIME,
  type Day,
  daysOf,
  type Month,
  monthOf,
  monthPeriod,
  type Period,
} from '../domain/calendar/days';
import { getWeekday } from '../domain/repeats/schedule';
import { useTranslation } from '../hooks/useTranslation';
import { dayName, monthName } from '../i18n/dayWords';
import { getWeekdayName } from '../i18n/repeatWords';
import { useToday } from '../store/today';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DayCalendarProps {
  value: Day;
  /** The days that can be chosen. */
  within?: Partial<Period>;
  onChoose(day: Day): void;
}

interface GridProps {
  month: Month;
  within: Period;
}

interface CellProps {
  text: string;
  label: string;
  isSelected: boolean;
  isCurrent: boolean;
  isDisabled: boolean;
  columnCount: number;
  /** The empty columns before this cell. */
  offset?: number;
  onPress(): void;
}

/** Sunday first, as on a wall calendar. */
const WEEKDAYS = [7, 1, 2, 3, 4, 5, 6];
const MAX_WEEK_COUNT = 6;
const MONTHS_PER_YEAR = 12;
const MIN_SWIPE_DISTANCE = 30;

function Cell({
  text,
  label,
  isSelected,
  isCurrent,
  isDisabled,
  columnCount,
  offset = 0,
  onPress,
}: CellProps): ReactNode {
  // Rounded down, so that a full row never wraps.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.cell,
        { width: `${widthPercent}%`, marginLeft: `${offset * widthPercent}%` },
        isCurrent && styles.current,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <Text tone={isSelected ? 'inverse' : 'plain'}>{text}</Text>
    </Touchable>
  );
}

function DayGrid({
  month,
  within,
  value,
  onChoose,
}: GridProps & DayCalendarProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="tab"
            tone="secondary"
            centered
            style={styles.weekday}
          >
            {getWeekdayName(t, weekday)}
          </Text>
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label={monthName(t, month)}
        style={styles.grid}
      >
        {daysOf(monthPeriod(month)).map((day, index) => (
          <Cell
            key={index}
            text={String(index + 1)}
            label={`${getWeekdayName(t, getWeekday(day))} ${dayName(t, day)}`}
            isSelected={day === value}
            isCurrent={day === today}
            isDisabled={day < within.from || day > within.to}
            columnCount={WEEKDAYS.length}
            offset={index === 0 ? WEEKDAYS.indexOf(getWeekday(day)) : 0}
            onPress={() => onChoose(day)}
          />
        ))}
      </View>
    </>
  );
}

function MonthGrid({
  month: shownMonth,
  within,
  onChoose,
}: GridProps & { onChoose(month: Month): void }): ReactNode {
  const { t } = useTranslation();
  const thisMonth = useToday(monthOf);
  const year = shownMonth.slice(0, 4);
  const shortNames = t('common.shortMonths').split(' ');
  return (
    <View role="radiogroup" aria-label={year} style={styles.grid}>
      {shortNames.map((shortName, index) => {
        const month = addMonths(`${year}-01`, index);
        return (
          <Cell
            key={shortName}
            text={shortName}
            label={monthName(t, month)}
            isSelected={month === shownMonth}
            isCurrent={month === thisMonth}
            isDisabled={clampMonth(month, within) !== month}
            columnCount={3}
            onPress={() => onChoose(month)}
          />
        );
      })}
    </View>
  );
}

function clampMonth(month: Month, { from, to }: Period): Month {
  if (month < monthOf(from)) return monthOf(from);
  return month > monthOf(to) ? monthOf(to) : month;
}

/** A month's days. Its title opens the year's months, and the arrows or a swipe turn the page. */
export function DayCalendar({
  value,
  within: { from = ALL_TIME.from, to = ALL_TIME.to } = {},
  onChoose,
}: DayCalendarProps): ReactNode {
  const { t } = useTranslation();
  const within = { from, to };
  const [month, setMonth] = useState(clampMonth(monthOf(value), within));
  const [showsYear, setShowsYear] = useState(false);
  const page = showsYear ? 'year' : 'month';
  const title = showsYear ? month.slice(0, 4) : monthName(t, month);

  const getNeighbour = (direction: 1 | -1): Month =>
    clampMonth(
      addMonths(month, direction * (showsYear ? MONTHS_PER_YEAR : 1)),
      within,
    );
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
      Math.abs(dx) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(dy)),
    onPanResponderRelease: (_event, { vx }) =>
      setMonth(getNeighbour(vx < 0 ? 1 : -1)),
  });

  const renderArrow = (direction: 1 | -1): ReactNode => {
    const neighbour = getNeighbour(direction);
    const isDisabled = neighbour.startsWith(showsYear ? title : month);
    return (
      <Touchable
        aria-label={t(
          `common.calendar.${page}.${direction > 0 ? 'next' : 'previous'}`,
        )}
        disabled={isDisabled}
        onPress={() => setMonth(neighbour)}
        style={[styles.cell, isDisabled && styles.disabled]}
      >
        <Icon
          name={direction > 0 ? 'chevron-right' : 'chevron-left'}
          size={sizes.headerIcon}
          tone="primary"
        />
      </Touchable>
    );
  };

  return (
    <View style={styles.calendar} {...panHandlers}>
      <View style={styles.row}>
        {renderArrow(-1)}
        <Touchable
          aria-label={title}
          aria-expanded={showsYear}
          onPress={() => setShowsYear(!showsYear)}
          style={[styles.cell, styles.title]}
        >
          <Text variant="row" tone="primary" accessibilityLiveRegion="polite">
            {title}
          </Text>
          <Icon name={showsYear ? 'menu-up' : 'menu-down'} tone="primary" />
        </Touchable>
        {renderArrow(1)}
      </View>
      {showsYear ? (
        <MonthGrid
          month={month}
          within={within}
          onChoose={chosenMonth => {
            setMonth(chosenMonth);
            setShowsYear(false);
          }}
        />
      ) : (
        <DayGrid
          month={month}
          within={within}
          value={value}
          onChoose={onChoose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: spacing.tiny, paddingVertical: spacing.small },
  row: { flexDirection: 'row' },
  title: { flex: 1, flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.tiny },
  // A constant height keeps the arrows under the finger from month to month.
  grid: {
    minHeight: MAX_WEEK_COUNT * sizes.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
  },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  current: { borderWidth: 1, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
});
