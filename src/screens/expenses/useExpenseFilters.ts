import { useMemo, useState } from 'react';
import { monthOf, monthPeriod, type Period } from '../../domain/calendar/days';
import type { Category } from '../../domain/records';
import { useCatalog } from '../../hooks/useBook';
import { useToday } from '../../store/today';
import { type ChosenScope, useAccountScope } from '../accounts/useAccountScope';

export interface ExpenseFilters extends ChosenScope {
  period: Period;
  setPeriod(period: Period): void;
  /** Absent for all categories. */
  category?: Category;
  setCategoryId(categoryId: string | undefined): void;
}

export function useExpenseFilters(): ExpenseFilters {
  const today = useToday();
  const thisMonth = useMemo(() => monthPeriod(monthOf(today)), [today]);
  // A period lasts for the day it was chosen on: tomorrow, "up to today" would hide each new expense.
  const [chosen, setChosen] = useState({ on: today, period: thisMonth });
  const [categoryId, setCategoryId] = useState<string>();
  return {
    ...useAccountScope('all'),
    period: chosen.on === today ? chosen.period : thisMonth,
    setPeriod: period => setChosen({ on: today, period }),
    category: useCatalog().categories.find(({ id }) => id === categoryId),
    setCategoryId,
  };
}
