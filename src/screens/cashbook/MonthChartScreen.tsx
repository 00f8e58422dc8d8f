import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { cashSummary } from '../../database';
import type { Flow } from '../../domain/cash/cashflow';
import { monthPeriod } from '../../domain/calendar/days';
import { useBookQuery } from '../../hooks/useBookQuery';
import type { ScreenProps } from '../../navigation/types';
import { ScopeRow } from '../accounts/ScopeRow';
import { useAccountScope } from '../accounts/useAccountScope';
import { InOutChart } from './InOutChart';
import { MonthRow } from './MonthRow';

export function MonthChartScreen({
  route: { params },
  navigation,
}: ScreenProps<'MonthChart'>): ReactNode {
  const { t } = useTranslation();
  const { scope, setScope } = useAccountScope(params.scope);
  const [month, setMonth] = useState(params.month);
  const query = useBookQuery(
    tx => cashSummary(tx, scope, monthPeriod(month)),
    [scope, month],
  );
  const summary = query.data;
  const open = (flow: Flow): void =>
    navigation.navigate('FlowEntries', {
      scope,
      period: monthPeriod(month),
      flow,
    });

  return (
    <Screen title={t('cashbook.chart.title')} body="rows">
      <Strip>
        <MonthRow month={month} onChange={setMonth} />
        <ScopeRow scope={scope} onChange={setScope} />
      </Strip>
      <QueryState query={query} />
      {summary && (
        <>
          {summary.sources.length + summary.spending.length > 0 ? (
            <InOutChart summary={summary} onOpen={open} />
          ) : (
            <EmptyState
              icon="chart-bar"
              title={t('cashbook.chart.empty')}
              help={t('cashbook.chart.emptyHelp')}
            />
          )}
          <Notice inset message={t('cashbook.chart.leftOut')} />
        </>
      )}
    </Screen>
  );
}
