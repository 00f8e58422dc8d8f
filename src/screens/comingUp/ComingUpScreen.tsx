import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { Avatar, IconDisc } from '../../components/Avatar';
import { Band } from '../../components/Band';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Strip, StripFigure } from '../../components/Strip';
import { StripColumns } from '../../components/StripColumns';
import {
  type ComingUp,
  type ComingUpLine,
  getComingUp,
  isToCollect,
} from '../../database';
import { addDays, type Day } from '../../domain/calendar/days';
import { PARTY_TYPES } from '../../domain/records';
import { useCatalog } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import {
  describeSchedule,
  formatDayWithWeekday,
  getRepeatName,
} from '../../i18n/repeatWords';
import { useToday } from '../../store/today';
import { useRoundNotice } from '../repeats/useRoundNotice';
import { MorningNotificationRows } from './MorningNotificationRows';

function getDayTitle(t: TFunction, day: Day, today: Day): string {
  if (day === today) return t('common.today');
  return day === addDays(today, 1)
    ? t('comingUp.tomorrow')
    : formatDayWithWeekday(t, day, today);
}

function ComingUpRow({ line }: { line: ComingUpLine }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useMoney();
  const catalog = useCatalog();
  const { party, repeat } = line;
  const amount = {
    figure: money(line.amountMinor),
    figureTone: isToCollect(line) ? 'in' : 'out',
    caption: t(isToCollect(line) ? 'comingUp.collect' : 'comingUp.pay'),
  } as const;
  return party ? (
    <ListRow
      {...amount}
      leading={<Avatar name={party.name} />}
      title={party.name}
      details={[
        t('common.runningBalance', { amount: money(party.balanceMinor) }),
      ]}
      onPress={() => navigate('PartyLedger', { partyId: party.id })}
    />
  ) : (
    <ListRow
      {...amount}
      leading={<IconDisc icon="repeat" />}
      title={getRepeatName(t, repeat, catalog)}
      details={[describeSchedule(t, repeat)]}
      onPress={() => navigate('RepeatDetail', { repeatId: repeat.id })}
    />
  );
}

function ComingUpHeader({ collectMinor, payMinor, late }: ComingUp): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useMoney();
  const roundNotice = useRoundNotice();
  const lateTypes = PARTY_TYPES.filter(type => late[type].partyCount > 0);
  return (
    <>
      <Strip>
        <StripColumns>
          <StripFigure
            label={t('comingUp.collectTotal')}
            figure={money(collectMinor)}
          />
          <StripFigure
            label={t('comingUp.payTotal')}
            figure={money(payMinor)}
          />
        </StripColumns>
      </Strip>
      {roundNotice && <Banner {...roundNotice} />}
      {lateTypes.length > 0 && <Band title={t('comingUp.late')} />}
      {lateTypes.map(type => (
        <ListRow
          key={type}
          leading={<IconDisc icon="bell-ring-outline" />}
          title={t(`comingUp.parties.${type}`, {
            count: late[type].partyCount,
          })}
          figure={money(late[type].amountMinor)}
          caption={t(type === 'customer' ? 'comingUp.collect' : 'comingUp.pay')}
          onPress={() => navigate('FollowUps', { type })}
        />
      ))}
    </>
  );
}

/** What falls due in the next seven days, to collect and to pay. */
export function ComingUpScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const query = useBookQuery(tx => getComingUp(tx, today), [today]);
  if (!query.data)
    return <QueryScreen title={t('comingUp.title')} query={query} />;

  const { lines } = query.data;
  return (
    <Screen title={t('comingUp.title')}>
      <List
        data={lines}
        keyExtractor={line => `${line.day}/${(line.party ?? line.repeat).id}`}
        renderItem={({ item, index }) => (
          <>
            {item.day !== lines[index - 1]?.day && (
              <Band title={getDayTitle(t, item.day, today)} />
            )}
            <ComingUpRow line={item} />
          </>
        )}
        ListHeaderComponent={<ComingUpHeader {...query.data} />}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-check-outline"
            title={t('comingUp.empty')}
            help={t('comingUp.emptyHelp')}
          />
        }
        ListFooterComponent={
          <>
            <Band title={t('comingUp.morning.group')} />
            <MorningNotificationRows />
          </>
        }
      />
    </Screen>
  );
}
