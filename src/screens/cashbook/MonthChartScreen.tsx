import { type ReactNode, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { cashSummary } from '../../database';
import { type Flow, getSurplusMinor } from '../../domain/cash/cashflow';
import { monthPeriod } from '../../domain/calendar/days';
import { useCatalog } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { scopeName } from '../../i18n/cashWords';
import type { ScreenProps } from '../../navigation/types';
import { useAccountScope } from '../accounts/useAccountScope';
import { CashFilters } from './CashFilters';
import { InOutChart } from './InOutChart';
import { ScopeFigure } from './ScopeFigure';

export function MonthChartScreen({
  route: { params },
  navigation,
}: ScreenProps<'MonthChart'>): ReactNode {
  const { t } = useTranslation();
  const { signedMoney } = useMoney();
  const { accounts } = useCatalog();
  const chosen = useAccountScope(params.scope);
  const { scope, setScope } = chosen;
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
        <ScopeFigure
          scope={scope}
          onChange={setScope}
          label={t('cashbook.chart.surplus')}
          figure={summary ? signedMoney(getSurplusMinor(summary)) : '–'}
        >
          <Text variant="detail" tone="secondary">
            {scopeName(t, accounts, scope)}
          </Text>
          <Text variant="detail" tone="secondary">
            {t('cashbook.chart.withoutTransfers')}
          </Text>
        </ScopeFigure>
        <CashFilters {...chosen} month={month} setMonth={setMonth} />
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
