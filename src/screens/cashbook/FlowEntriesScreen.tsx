import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Strip, StripFigure } from '../../components/Strip';
import { cashPage, cashSummary } from '../../database';
import { flowMinor } from '../../domain/cash/cashflow';
import { useCatalog } from '../../hooks/useBook';
import { useBookPages, useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { flowName, scopeName } from '../../i18n/cashWords';
import { periodName } from '../../i18n/dayWords';
import type { ScreenProps } from '../../navigation/types';
import { FlowList } from './FlowList';

/** The entries behind one figure of the month chart. */
export function FlowEntriesScreen({
  route,
  navigation,
}: ScreenProps<'FlowEntries'>): ReactNode {
  const { scope, period, flow } = route.params;
  const { t } = useTranslation();
  const { money } = useMoney();
  const { accounts, categories } = useCatalog();
  const summary = useBookQuery(
    tx => cashSummary(tx, scope, period),
    [scope, period],
  ).data;
  const pages = useBookPages(
    (tx, page) => cashPage(tx, { scope, period, only: flow }, page),
    [scope, period, flow],
  );
  return (
    <Screen title={flowName(t, categories, flow)}>
      <FlowList
        pages={pages}
        scope={scope}
        header={
          <Strip>
            <StripFigure
              label={`${periodName(t, period)} · ${scopeName(t, accounts, scope)}`}
              figure={summary ? money(flowMinor(summary, flow)) : '–'}
            />
          </Strip>
        }
        empty={
          <EmptyState
            icon="chart-bar"
            title={t('cashbook.chart.noEntries')}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
