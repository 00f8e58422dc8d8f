import { useState } from 'react';
import {
  type Month,
  monthOf,
  monthPeriod,
  type Period,
} from '../../domain/calendar/days';
import type { PeriodChoice } from '../../domain/calendar/periods';
import type { Category, Entry } from '../../domain/records';
import { MAIN_CASH_ID } from '../../domain/records/builtIns';
import { useCatalog } from '../../hooks/useBook';
import { usePeriod } from '../../hooks/usePeriod';
import { useReturnAfterSave } from '../../hooks/useReturnAfterSave';
import { useToday } from '../../store/today';
import { type ChosenScope, useAccountScope } from '../accounts/useAccountScope';

export interface ExpenseFilters extends ChosenScope {
  period: Period;
  periodChoice: PeriodChoice;
  setPeriodChoice(choice: PeriodChoice): void;
  /** Absent for all categories. */
  category?: Category;
  setCategoryId(categoryId: string | undefined): void;
}

/** Widens each filter that would hide `entry`. */
function revealEntry(
  filters: ExpenseFilters,
  entry: Entry,
  thisMonth: Month,
): void {
  const { period, category, scope, account } = filters;
  const month = monthOf(entry.date);
  if (entry.date < period.from || entry.date > period.to)
    filters.setPeriodChoice(
      month === thisMonth ? 'thisMonth' : monthPeriod(month),
    );
  if (category?.id !== entry.categoryId) filters.setCategoryId(undefined);
  const isInScope =
    scope === 'cash'
      ? entry.accountId === MAIN_CASH_ID
      : account?.id === entry.accountId;
  if (!isInScope) filters.setScope('all');
}

export function useExpenseFilters(): ExpenseFilters {
  const thisMonth = useToday(monthOf);
  const [periodChoice, setPeriodChoice] = useState<PeriodChoice>('thisMonth');
  const [categoryId, setCategoryId] = useState<string>();
  const filters: ExpenseFilters = {
    ...useAccountScope('all'),
    period: usePeriod(periodChoice),
    periodChoice,
    setPeriodChoice,
    category: useCatalog().categories.find(({ id }) => id === categoryId),
    setCategoryId,
  };
  useReturnAfterSave((_isDirect, entry) =>
    revealEntry(filters, entry, thisMonth),
  );
  return filters;
}
