import { useState } from 'react';
import { addMonths, type Month, monthOf } from '../../domain/calendar/days';
import { useToday } from '../../store/today';

const TREND_MONTH_COUNT = 6;

interface TrendMonths {
  selectedMonth: Month;
  isThisMonth: boolean;
  firstMonth: Month;
  lastMonth: Month;
  /** Selects a month of the trend, which stays as it is. */
  selectMonth(month: Month): void;
  /** Selects any month. The trend moves with the selection once that is at its end or outside it. */
  stepToMonth(month: Month): void;
}

/** The selected month and the trend around it. While this month is selected, both follow today's date. */
export function useTrendMonths(): TrendMonths {
  const thisMonth = useToday(monthOf);
  const [past, setPast] = useState<{
    selectedMonth: Month;
    lastMonth: Month;
  }>();
  const { selectedMonth = thisMonth, lastMonth = thisMonth } = past ?? {};
  const firstMonth = addMonths(lastMonth, 1 - TREND_MONTH_COUNT);
  const showMonth = (month: Month, trendEnd: Month): void =>
    setPast(
      month === thisMonth
        ? undefined
        : { selectedMonth: month, lastMonth: trendEnd },
    );
  return {
    selectedMonth,
    isThisMonth: selectedMonth === thisMonth,
    firstMonth,
    lastMonth,
    selectMonth: month => showMonth(month, lastMonth),
    stepToMonth(month) {
      const movesTrend =
        selectedMonth === lastMonth || month < firstMonth || month > lastMonth;
      showMonth(month, movesTrend ? month : lastMonth);
    },
  };
}
