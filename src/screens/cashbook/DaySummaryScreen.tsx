import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Strip, StripFigure, StripRow } from '../../components/Strip';
import { Text } from '../../components/Text';
import { getCount, getDaySummary } from '../../database';
import type { Count } from '../../domain/records';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { differenceWords } from '../../i18n/cashWords';
import { dayName } from '../../i18n/dayWords';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { DayFigures } from './DayFigures';
import { useShareDay } from './useShareDay';

interface CountStripProps {
  count?: Count;
  closingMinor: number;
  onCount(): void;
}

function CountStrip({
  count,
  closingMinor,
  onCount,
}: CountStripProps): ReactNode {
  const { t } = useTranslation();
  const { money, currency } = useMoney();
  const isCurrent = count?.countedMinor === closingMinor;
  const tone = count && count.differenceMinor < 0 ? 'out' : 'in';
  return (
    <>
      <Strip>
        <StripFigure
          label={t(`cashbook.summary.${count ? 'closedWith' : 'notCounted'}`)}
          figure={money(count?.countedMinor ?? closingMinor)}
        >
          {isCurrent && (
            <Text variant="row" tone={tone}>
              {count.differenceMinor === 0 && (
                <Icon name="check-circle" size={16} tone="in" />
              )}{' '}
              {differenceWords(t, count.differenceMinor, currency)}
            </Text>
          )}
        </StripFigure>
        <StripRow
          icon="calculator-variant-outline"
          value={t(count ? 'cashbook.close.again' : 'cashbook.close.title')}
          trailingIcon="chevron-right"
          onPress={onCount}
        />
      </Strip>
      <Notice
        inset
        kind="warning"
        message={
          count &&
          !isCurrent &&
          t('cashbook.summary.changed', { amount: money(closingMinor) })
        }
      />
    </>
  );
}

/** One cash account's day, with its count. */
export function DaySummaryScreen({
  route: { params: drawer },
  navigation,
}: ScreenProps<'DaySummary'>): ReactNode {
  const { t } = useTranslation();
  const shareDay = useShareDay();
  const { accountId, date } = drawer;
  const query = useBookQuery(
    tx =>
      Promise.all([
        getDaySummary(tx, { accountId }, date),
        getCount(tx, { accountId, date }),
      ]),
    [accountId, date],
  );
  const [day, count] = query.data ?? [];
  return (
    <Screen
      title={t('cashbook.summary.of', { day: dayName(t, date, useToday()) })}
      body="rows"
      footer={
        <ButtonRow>
          <Button
            look="outline"
            icon="share-variant"
            label={t('cashbook.summary.share')}
            spokenLabel={t('cashbook.close.share')}
            onPress={() => shareDay({ accountId }, date)}
          />
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </ButtonRow>
      }
    >
      <QueryState query={query} />
      {day && (
        <>
          <CountStrip
            count={count}
            closingMinor={day.summary.closingMinor}
            onCount={() => navigation.replace('CloseDay', drawer)}
          />
          <DayFigures
            day={day}
            onOpenDrawer={id =>
              navigation.replace('DaySummary', { accountId: id, date })
            }
          />
        </>
      )}
    </Screen>
  );
}
