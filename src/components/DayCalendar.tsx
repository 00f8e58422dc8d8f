import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Calendar,
  en,
  hi,
  registerTranslation,
} from 'react-native-paper-dates';
import {
  ALL_TIME,
  type Day,
  dayAt,
  type Period,
  startOfDayMs,
} from '../domain/calendar/days';

export interface DayCalendarProps {
  value: Day;
  /** The days that can be chosen. */
  within?: Partial<Period>;
  onChoose(day: Day): void;
}

registerTranslation('en', en);
registerTranslation('hi', hi);

const dateOf = (day: Day): Date => new Date(startOfDayMs(day));

export default function DayCalendar({
  value,
  within,
  onChoose,
}: DayCalendarProps): ReactNode {
  const { i18n } = useTranslation();
  return (
    <Calendar
      mode="single"
      locale={i18n.language}
      date={dateOf(value)}
      validRange={{
        startDate: dateOf(within?.from ?? ALL_TIME.from),
        endDate: dateOf(within?.to ?? ALL_TIME.to),
      }}
      startYear={dateOf(ALL_TIME.from).getFullYear()}
      endYear={dateOf(ALL_TIME.to).getFullYear()}
      onChange={({ date }) => date && onChoose(dayAt(date.getTime()))}
    />
  );
}
