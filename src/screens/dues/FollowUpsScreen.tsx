import { type ReactNode, useState } from 'react';
import { Band } from '../../components/Band';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Strip, StripFigure } from '../../components/Strip';
import { listParties } from '../../database';
import {
  byUrgency,
  followUpsAmong,
  sumFollowUpsMinor,
} from '../../domain/ledger/followUps';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { MonthlyBillsRow } from '../monthlyBills/MonthlyBillsRow';
import { Reminders } from '../reminder/Reminders';
import { FollowUpRow } from './FollowUpRow';

/** Who is late, due today or long silent: customers to chase, or suppliers to pay. */
export function FollowUpsScreen({
  route,
  navigation,
}: ScreenProps<'FollowUps'>): ReactNode {
  const { type } = route.params;
  const { t } = useTranslation();
  const { money } = useMoney();
  const today = useToday();
  const [reminding, setReminding] = useState<string[]>();
  const query = useBookQuery(
    async tx => byUrgency(followUpsAmong(await listParties(tx), type, today)),
    [type, today],
  );
  const lines = query.data;
  const title = t(`dues.${type}.title`);
  if (!lines) return <QueryScreen title={title} query={query} />;

  return (
    <Screen
      title={title}
      actions={
        <>
          <IconButton
            icon="chart-bar"
            label={t('dues.ageing')}
            onPress={() => navigation.navigate('Ageing', { type })}
          />
          <IconButton
            icon="calendar-clock"
            label={t('comingUp.title')}
            onPress={() =>
              navigation.navigate('ComingUp', undefined, { pop: true })
            }
          />
        </>
      }
      footer={
        type === 'customer' &&
        lines.length > 1 && (
          <Button
            icon="bell-ring-outline"
            label={t('dues.remindEach')}
            onPress={() => setReminding(lines.map(({ party }) => party.id))}
          />
        )
      }
    >
      <List
        data={lines}
        keyExtractor={({ party }) => party.id}
        renderItem={({ item, index }) => (
          <>
            {item.why !== lines[index - 1]?.why && (
              <Band
                title={t(`dues.why.${item.why}`)}
                aside={money(sumFollowUpsMinor(lines, item.why))}
              />
            )}
            <FollowUpRow
              line={item}
              onRemind={() => setReminding([item.party.id])}
            />
          </>
        )}
        ListHeaderComponent={
          <>
            <Strip>
              <StripFigure
                label={t(`dues.${type}.total`)}
                figure={money(sumFollowUpsMinor(lines))}
              />
            </Strip>
            {type === 'customer' && <MonthlyBillsRow />}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="check-all"
            title={t('dues.nothingDue')}
            help={t('dues.nothingDueHelp')}
          />
        }
      />
      {reminding && (
        <Reminders
          partyIds={reminding}
          onClose={() => setReminding(undefined)}
        />
      )}
    </Screen>
  );
}
