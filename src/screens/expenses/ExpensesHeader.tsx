import type { ReactNode } from 'react';
import { DonutChart } from '../../components/charts/DonutChart';
import { percentText } from '../../components/charts/LegendRow';
import { PeriodRow } from '../../components/PeriodRow';
import { QueryState } from '../../components/QueryState';
import { Shortcut, Shortcuts } from '../../components/Shortcuts';
import { Strip, StripFigure } from '../../components/Strip';
import { StripColumns } from '../../components/StripColumns';
import { Text } from '../../components/Text';
import { cashSummary } from '../../database';
import { expensesOf } from '../../domain/cash/cashflow';
import { totalOf, withPercents } from '../../domain/cash/shares';
import { useCatalog } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { nameIn, nameOf } from '../../i18n/bookWords';
import { CategoryRow } from '../accounts/CategoryRow';
import { ScopeRow } from '../accounts/ScopeRow';
import type { ExpenseFilters } from './useExpenseFilters';

/** The total, the filters and, until one category is chosen, the chart. */
export function ExpensesHeader({
  scope,
  setScope,
  period,
  periodChoice,
  setPeriodChoice,
  category,
  setCategoryId,
}: ExpenseFilters): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { categories } = useCatalog();
  const query = useBookQuery(
    async tx => withPercents(expensesOf(await cashSummary(tx, scope, period))),
    [scope, period],
  );
  const shares = query.data ?? [];
  const total = money(totalOf(shares));
  const share = shares.find(({ categoryId }) => categoryId === category?.id);
  const figure = category ? money(share?.amountMinor ?? 0) : total;

  return (
    <>
      <Strip>
        <StripFigure
          label={
            category
              ? t('expenses.spentOn', { category: nameOf(t, category) })
              : t('expenses.spent')
          }
          figure={query.data ? figure : '–'}
        >
          {share && (
            <Text variant="detail" tone="secondary">
              {t('expenses.shareOf', {
                percent: percentText(share.percent),
                total,
              })}
            </Text>
          )}
        </StripFigure>
        <PeriodRow choice={periodChoice} onChange={setPeriodChoice} />
        <StripColumns>
          <CategoryRow categoryId={category?.id} onChange={setCategoryId} />
          <ScopeRow scope={scope} onChange={setScope} />
        </StripColumns>
      </Strip>
      {category && (
        <Shortcuts>
          <Shortcut
            inline
            icon="chart-donut"
            label={t('expenses.showAll')}
            onPress={() => setCategoryId(undefined)}
          />
        </Shortcuts>
      )}
      {query.status === 'failed' && <QueryState query={query} />}
      {!category && shares.length > 0 && (
        <DonutChart
          label={t('expenses.picture')}
          items={shares.map(each => ({
            ...each,
            name: nameIn(t, categories, each.categoryId),
            onPress: () => setCategoryId(each.categoryId),
          }))}
        />
      )}
    </>
  );
}
