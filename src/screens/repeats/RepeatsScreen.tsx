import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Avatar, IconDisc } from '../../components/Avatar';
import { Band } from '../../components/Band';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { ListRow, MenuRow } from '../../components/ListRow';
import { PartySheet } from '../../components/PartySheet';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { listRepeats, type RepeatDetail } from '../../database';
import type { RepeatKind } from '../../domain/records';
import { getOccurrenceMinor } from '../../domain/repeats/round';
import { useCatalog } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { formatMoney } from '../../i18n/money';
import { describeSchedule, getRepeatHeading } from '../../i18n/repeatWords';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { describeStatus } from './repeatStatus';

const KIND_CHOICES = [
  { kind: 'credit', icon: 'account-outline' },
  { kind: 'expense', icon: 'tag-outline' },
  { kind: 'cash_in', icon: 'cash-plus' },
] as const;

function RepeatRow({ line }: { line: RepeatDetail }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { repeat, party, problem, nextDay } = line;
  const { title, detail } = getRepeatHeading(t, line, useCatalog());
  const status = describeStatus(t, line, useToday());
  return (
    <ListRow
      leading={party ? <Avatar name={title} /> : <IconDisc icon="repeat" />}
      title={title}
      details={[detail, describeSchedule(t, repeat), problem && status]}
      detailTone={problem && nextDay ? 'out' : 'secondary'}
      figure={formatMoney(getOccurrenceMinor(repeat), repeat.currency)}
      caption={problem ? undefined : status}
      onPress={() => navigate('RepeatDetail', { repeatId: repeat.id })}
    />
  );
}

/** Every repeat, or those of one party. */
export function RepeatsScreen({
  route,
  navigation,
}: ScreenProps<'Repeats'>): ReactNode {
  const partyId = route.params?.partyId;
  const { t } = useTranslation();
  const today = useToday();
  const [sheet, setSheet] = useState<'kind' | 'party'>();
  const query = useBookQuery(
    async tx => {
      const repeats = await listRepeats(tx, today, partyId);
      const ended = repeats.filter(({ nextDay }) => !nextDay);
      return repeats.filter(({ nextDay }) => nextDay).concat(ended);
    },
    [today, partyId],
  );
  const lines = query.data;
  if (!lines) return <QueryScreen title={t('repeats.title')} query={query} />;

  const closeSheet = (): void => setSheet(undefined);
  const openForm = (kind: RepeatKind, forPartyId?: string): void => {
    closeSheet();
    navigation.navigate('RepeatForm', { kind, partyId: forPartyId });
  };

  return (
    <Screen
      title={t('repeats.title')}
      actions={
        lines.length > 0 && (
          <IconButton
            icon="format-list-checks"
            label={t('repeats.round.today')}
            onPress={() =>
              navigation.navigate('Round', undefined, { pop: true })
            }
          />
        )
      }
      footer={
        <Button
          icon="plus"
          label={t('repeats.add')}
          onPress={() =>
            partyId ? openForm('credit', partyId) : setSheet('kind')
          }
        />
      }
    >
      <List
        data={lines}
        keyExtractor={({ repeat }) => repeat.id}
        renderItem={({ item, index }) => (
          <>
            {!item.nextDay && lines[index - 1]?.nextDay !== undefined && (
              <Band title={t('repeats.status.ended')} />
            )}
            <RepeatRow line={item} />
          </>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="repeat"
            title={t('repeats.empty')}
            help={t('repeats.emptyHelp')}
          />
        }
      />
      {sheet === 'kind' && (
        <Sheet title={t('repeats.add')} onClose={closeSheet}>
          {KIND_CHOICES.map(({ kind, icon }) => (
            <MenuRow
              key={kind}
              icon={icon}
              title={t(`repeats.kinds.${kind}`)}
              detail={t(`repeats.kinds.${kind}Detail`)}
              onPress={() =>
                kind === 'credit' ? setSheet('party') : openForm(kind)
              }
            />
          ))}
        </Sheet>
      )}
      {sheet === 'party' && (
        <PartySheet
          onChoose={party => openForm('credit', party.id)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
