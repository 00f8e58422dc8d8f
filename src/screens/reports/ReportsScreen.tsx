import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Band } from '../../components/Band';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Strip } from '../../components/Strip';
import { listTradingMonths } from '../../database';
import { monthPeriod } from '../../domain/calendar/days';
import { EXCLUDED_FIGURES } from '../../domain/cash/trading';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { differenceWords } from '../../i18n/cashWords';
import { useReportExportStore } from '../../store/reportExport';
import { MonthStepper } from '../cashbook/MonthStepper';
import { ExportStatus } from './ExportStatus';
import { ReportList } from './ReportList';
import { TradingSummary } from './TradingSummary';
import { TrendChart } from './TrendChart';
import { useTrendMonths } from './useTrendMonths';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money, currency } = useMoney();
  const isFocused = useIsFocused();
  const hasExport = useReportExportStore(({ controller, readyFile, error }) =>
    Boolean(controller || readyFile || error),
  );
  const trend = useTrendMonths();
  const { selectedMonth, firstMonth, lastMonth } = trend;
  const query = useBookQuery(
    tx =>
      listTradingMonths(tx, {
        from: monthPeriod(firstMonth).from,
        to: monthPeriod(lastMonth).to,
      }),
    [firstMonth, lastMonth],
  );
  const totals = query.data?.find(({ month }) => month === selectedMonth);
  const period = trend.isThisMonth ? 'thisMonth' : monthPeriod(selectedMonth);
  const excludedFigures = EXCLUDED_FIGURES.map(name => ({
    name,
    amountMinor: totals?.amountsMinor[name] ?? 0,
  })).filter(({ amountMinor }) => amountMinor !== 0);

  return (
    <Screen
      title={t('common.tabs.Reports')}
      body="rows"
      footer={isFocused && hasExport && <ExportStatus />}
    >
      <Strip>
        <TradingSummary period={period} totals={totals}>
          <MonthStepper month={selectedMonth} onChange={trend.stepToMonth} />
        </TradingSummary>
      </Strip>
      {query.data ? (
        <TrendChart
          months={query.data}
          selectedMonth={selectedMonth}
          onSelect={trend.selectMonth}
        />
      ) : (
        <QueryState query={query} />
      )}
      {excludedFigures.length > 0 && (
        <Band title={t('reports.trading.apart')} />
      )}
      {excludedFigures.map(({ name, amountMinor }) => (
        <ListRow
          key={name}
          title={t(`daybook.filters.${name}`)}
          figure={
            name === 'drawerDifferences'
              ? differenceWords(t, amountMinor, currency)
              : money(amountMinor)
          }
          trailingIcon="chevron-right"
          onPress={() => navigate('AllEntries', { period, filter: name })}
        />
      ))}
      {/* The list waits for the chart, so that no row moves under a finger. */}
      {query.status !== 'loading' && <ReportList />}
    </Screen>
  );
}
