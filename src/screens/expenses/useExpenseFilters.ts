import { useMemo, useState } from 'react';
import { monthOf, monthPeriod, type Period } from '../../domain/calendar/days';
import type { Category, Entry } from '../../domain/records';
import { MAIN_CASH_ID } from '../../domain/records/builtIns';
import { useCatalog } from '../../hooks/useBook';
import { useReturnAfterSave } from '../../hooks/useReturnAfterSave';
import { useToday } from '../../store/today';
import { type ChosenScope, useAccountScope } from '../accounts/useAccountScope';

export interface ExpenseFilters extends ChosenScope {
  period: Period;
  setPeriod(period: Period): void;
  /** Absent for all categories. */
  category?: Category;
  setCategoryId(categoryId: string | undefined): void;
}

/** Widens each filter that would hide `entry`. */
function revealEntry(filters: ExpenseFilters, entry: Entry): void {
  const { period, category, scope, account } = filters;
  if (entry.date < period.from || entry.date > period.to)
    filters.setPeriod(monthPeriod(monthOf(entry.date)));
  if (category?.id !== entry.categoryId) filters.setCategoryId(undefined);
  const isInScope =
    scope === 'cash'
      ? entry.accountId === MAIN_CASH_ID
      : account?.id === entry.accountId;
  if (!isInScope) filters.setScope('all');
}

export function useExpenseFilters(): ExpenseFilters {
  const today = useToday();
  const thisMonth = useMemo(() => monthPeriod(monthOf(today)), [today]);
  // A period lasts for the day it was chosen on: tomorrow, "up to today" would hide each new expense.
  const [chosen, setChosen] = useState({ on: today, period: thisMonth });
  const [categoryId, setCategoryId] = useState<string>();
  const filters: ExpenseFilters = {
    ...useAccountScope('all'),
    period: chosen.on === today ? chosen.period : thisMonth,
    setPeriod: period => setChosen({ on: today, period }),
    category: useCatalog().categories.find(({ id }) => id === categoryId),
    setCategoryId,
  };
  useReturnAfterSave((_isDirect, entry) => revealEntry(filters, entry));
  return filters;
}
