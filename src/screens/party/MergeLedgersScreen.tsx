import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Band } from '../../components/Band';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SelectableRow } from '../../components/SelectableRow';
import { Strip, StripFigure } from '../../components/Strip';
import { Text } from '../../components/Text';
import { getMergePreview } from '../../database';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { standingOf } from '../../i18n/bookWords';
import type { ScreenProps } from '../../navigation/types';
import { useMergeLedgers } from './useMergeLedgers';

export function MergeLedgersScreen({
  route,
  navigation,
}: ScreenProps<'MergeLedgers'>): ReactNode {
  const { partyId, otherPartyId } = route.params;
  const { t } = useTranslation();
  const { money } = useMoney();
  const [keptId, setKeptId] = useState(partyId);
  const merger = useMergeLedgers(targetId =>
    navigation.popTo('PartyLedger', { partyId: targetId }),
  );
  const query = useBookQuery(
    tx => getMergePreview(tx, partyId, otherPartyId),
    [partyId, otherPartyId],
  );
  if (!query.data)
    return <QueryScreen title={t('merge.title')} query={query} />;

  const { ledgers, balanceMinor, entryCount, hasTwoOpenings } = query.data;
  const [{ party: first }, { party: second }] = ledgers;
  const [target, source] =
    keptId === first.id ? [first, second] : [second, first];
  return (
    <Screen
      title={t('merge.title')}
      body="rows"
      footer={
        <>
          <Notice kind="error" message={merger.error} />
          {merger.busy && (
            <Progress label={t('merge.progress')} fraction={merger.progress} />
          )}
          <Button
            icon="call-merge"
            label={t('merge.confirm')}
            busy={merger.busy}
            onPress={() =>
              merger.startMerge({ sourceId: source.id, targetId: target.id })
            }
          />
        </>
      }
    >
      <Strip>
        <StripFigure
          label={t(`merge.result.${standingOf(target.type, balanceMinor)}`)}
          figure={money(Math.abs(balanceMinor))}
          tone={balanceMinor < 0 ? 'in' : 'plain'}
        >
          <Text variant="detail" tone="secondary">
            {t('merge.entries', { count: entryCount })}
          </Text>
        </StripFigure>
      </Strip>
      <Band title={t('merge.keptName')} />
      <View role="radiogroup" aria-label={t('merge.keptName')}>
        {ledgers.map(({ party, totals }) => (
          <SelectableRow
            key={party.id}
            role="radio"
            isSelected={party.id === keptId}
            title={party.name}
            details={[
              t('merge.entries', { count: totals.entries }),
              party.phone,
            ]}
            figure={money(Math.abs(party.balanceMinor))}
            caption={t(
              `common.standing.${standingOf(party.type, party.balanceMinor)}`,
            )}
            onPress={() => setKeptId(party.id)}
          />
        ))}
      </View>
      <Notice
        inset
        message={t('merge.effect', {
          source: source.name,
          target: target.name,
        })}
      />
      <Notice
        inset
        kind="warning"
        message={hasTwoOpenings && t('merge.twoOpenings')}
      />
    </Screen>
  );
}
