import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/List';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import {
  cashbookFigures,
  type CashbookLine,
  cashbookPage,
} from '../../database';
import { type Month, monthOf, monthPeriod } from '../../domain/calendar/days';
import { useBookPages, useBookQuery } from '../../hooks/useBookQuery';
import { useReturnAfterSave } from '../../hooks/useReturnAfterSave';
import { useTranslation } from '../../hooks/useTranslation';
import { monthName } from '../../i18n/dayWords';
import { useToday } from '../../store/today';
import {
  useAccountScope,
  useHasSeveralAccounts,
} from '../accounts/useAccountScope';
import { CashbookHeader } from './CashbookHeader';
import { CashRow } from './CashRow';
import { DayBand } from './DayBand';
import { MonthBar } from './MonthBar';
import { useShareDay } from './useShareDay';

const getKey = ({ movement, date }: CashbookLine): string =>
  movement?.entry.id ?? date;

export function CashbookScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const shareDay = useShareDay();
  const chosen = useAccountScope('cash');
  const { scope, account } = chosen;
  const showsAccount = useHasSeveralAccounts(scope);
  // Left on this month, the cashbook moves on with the calendar.
  const [otherMonth, setOtherMonth] = useState<Month>();
  const month = otherMonth ?? monthOf(today);
  const setMonth = (picked: Month): void =>
    setOtherMonth(picked === monthOf(today) ? undefined : picked);
  useReturnAfterSave((_isDirect, entry) => setMonth(monthOf(entry.date)));

  const query = useBookQuery(
    tx => cashbookFigures(tx, scope, month, today),
    [scope, month, today],
  );
  const pages = useBookPages(
    (tx, page) => cashbookPage(tx, scope, month, page),
    [scope, month],
  );
  const renderLine = useCallback(
    (line: CashbookLine, previous?: CashbookLine) => (
      <>
        {line.date !== previous?.date && (
          <DayBand
            line={line}
            isFirst={!previous}
            showsAccount={showsAccount}
          />
        )}
        {line.movement && (
          <CashRow line={line.movement} showsAccount={showsAccount} />
        )}
      </>
    ),
    [showsAccount],
  );
  if (pages.status === 'loading')
    return <QueryScreen title={t('common.tabs.Cashbook')} query={pages} />;

  const figures = query.data;

  const renderEntryButton = (direction: 'in' | 'out'): ReactNode => (
    <Button
      look={direction}
      label={t(`common.kinds.cash_${direction}`)}
      onPress={() =>
        navigate('EntryForm', {
          kind: `cash_${direction}`,
          accountId: account?.id,
        })
      }
    />
  );

  return (
    <Screen
      title={t('common.tabs.Cashbook')}
      actions={
        <>
          <IconButton
            icon="magnify"
            label={t('cashbook.search.title')}
            onPress={() =>
              navigate('CashSearch', { scope, period: monthPeriod(month) })
            }
          />
          <IconButton
            icon="chart-bar"
            label={t('cashbook.chart.title')}
            onPress={() => navigate('MonthChart', { scope, month })}
          />
          <IconButton
            icon="share-variant"
            label={t('cashbook.shareToday')}
            onPress={() => shareDay(scope, today)}
          />
        </>
      }
      bar={
        figures ? (
          <MonthBar month={month} summary={figures.month} />
        ) : (
          pages.data && <QueryState query={query} />
        )
      }
      footer={
        account?.archived ? (
          <Notice message={t('cashbook.archivedAccount')} />
        ) : (
          <ButtonRow>
            {renderEntryButton('out')}
            {renderEntryButton('in')}
          </ButtonRow>
        )
      }
    >
      <PagedList
        pages={pages}
        keyOf={getKey}
        renderLine={renderLine}
        header={
          <CashbookHeader
            {...chosen}
            month={month}
            setMonth={setMonth}
            figures={figures}
          />
        }
        empty={
          <EmptyState
            icon="cash-multiple"
            title={t('cashbook.empty', { month: monthName(t, month) })}
            help={t('cashbook.emptyHelp')}
          />
        }
      />
    </Screen>
  );
}
