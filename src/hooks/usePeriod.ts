import { useMemo } from 'react';
import type { Period } from '../domain/calendar/days';
import { getYearStartMonth } from '../domain/calendar/financialYear';
import { type PeriodChoice, resolvePeriod } from '../domain/calendar/periods';
import { useToday } from '../store/today';
import { useBusiness } from './useBook';

/** Returns the days that `choice` means today. Keep the choice in state, not the result, so that a preset moves at midnight. */
export function usePeriod(choice: PeriodChoice): Period {
  const { from, to } = resolvePeriod(
    choice,
    useToday(),
    getYearStartMonth(useBusiness()),
  );
  return useMemo(() => ({ from, to }), [from, to]);
}
