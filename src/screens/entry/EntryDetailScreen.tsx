import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DetailRow } from '../../components/DetailRow';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Strip, StripRow } from '../../components/Strip';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { getEntryDetail } from '../../database';
import { useBin } from '../../hooks/useBin';
import { useCatalog } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useMoney } from '../../hooks/useMoney';
import { balanceWords, kindName, reasonName } from '../../i18n/bookWords';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { EntryPhotos } from '../attachments/EntryPhotos';
import { ShareReceiptButton } from '../receipt/ShareReceiptButton';
import { EarlierVersions } from './EarlierVersions';
import { entryFacts } from './entryFacts';

export function EntryDetailScreen({
  route,
  navigation,
}: ScreenProps<'EntryDetail'>): ReactNode {
  const { entryId, savedDetail } = route.params;
  const saved = savedDetail !== undefined;
  const pairId = savedDetail?.pair?.id;
  const { t } = useTranslation();
  const { money, currency } = useMoney();
  const today = useToday();
  const catalog = useCatalog();
  const bin = useBin();
  const query = useBookQuery(
    tx => getEntryDetail(tx, entryId, pairId),
    [entryId, pairId],
  );
  const detail = query.status === 'loading' ? savedDetail : query.data;
  if (!detail)
    return (
      <Screen title={t('entry.title')}>
        <QueryState query={query} />
      </Screen>
    );
  const { entry, party, pair, syncState, versions } = detail;

  const remove = async (): Promise<void> => {
    if ((await bin.remove('entries', entryId)) && navigation.isFocused())
      navigation.goBack();
  };
  // Someone who is copying in an earlier day's entries stays on that day.
  const addAnother = (): void =>
    navigation.replace('EntryForm', {
      kind: entry.kind,
      partyId: entry.partyId,
      accountId: entry.accountId,
      date: entry.date === today ? undefined : entry.date,
    });

  return (
    <Screen
      title={t('entry.title')}
      body="rows"
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('EntryForm', { entryId })}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={remove}
          />
        </>
      }
      footer={
        <>
          <ShareReceiptButton entryId={entryId} />
          {saved && (
            <ButtonRow>
              <Button
                look="outline"
                label={t('entry.addAnother')}
                onPress={addAnother}
              />
              <Button label={t('common.done')} onPress={navigation.goBack} />
            </ButtonRow>
          )}
        </>
      }
    >
      {party && (
        <Strip>
          <StripRow
            icon="account-outline"
            name={t(`common.party.${party.type}`)}
            value={party.name}
            trailingIcon="chevron-right"
            onPress={() =>
              navigation.popTo('PartyLedger', { partyId: party.id })
            }
          />
        </Strip>
      )}
      <View accessible style={styles.amount}>
        {saved && <Icon name="check-circle" size={40} tone="in" />}
        <Text variant="detail" tone="secondary">
          {saved
            ? t('entry.saved', { kind: kindName(t, entry) })
            : kindName(t, entry)}
        </Text>
        <Text variant="amount">{money(entry.amountMinor)}</Text>
      </View>
      {pair && (
        <DetailRow
          label={pair.reason ? reasonName(t, pair) : t('entry.paidNow')}
          value={money(pair.amountMinor)}
          tone="in"
        />
      )}
      {party && (
        <DetailRow
          label={t('entry.balanceNow')}
          value={balanceWords(t, party.type, party.balanceMinor, currency)}
        />
      )}
      {entryFacts(t, entry, catalog).map(fact => (
        <DetailRow key={fact.label} {...fact} />
      ))}
      <DetailRow
        label={t('entry.status')}
        value={t(`common.syncState.${syncState}`)}
        tone={syncState === 'conflict' ? 'out' : 'plain'}
      />
      <EntryPhotos entryId={entryId} />
      <EarlierVersions versions={versions} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'center', paddingVertical: spacing.gutter },
});
