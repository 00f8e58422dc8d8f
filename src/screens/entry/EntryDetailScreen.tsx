import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DetailRow } from '../../components/DetailRow';
import { IconButton } from '../../components/IconButton';
import { MenuRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { RepeatEntryRow } from '../../components/RepeatEntryRow';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { spacing } from '../../constants/layout';
import { getEntryDetail, setBillsDisputed } from '../../database';
import { getNextEntry } from '../../domain/ledger/entryDraft';
import { useBin } from '../../hooks/useBin';
import { useCatalog } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useQuickWrite } from '../../hooks/useQuickWrite';
import { useIsHelper } from '../../hooks/useRole';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { EntryPhotos } from '../attachments/EntryPhotos';
import { CoverSection } from './CoverSection';
import { getOutcomeRows, getRecordRows } from './detailRows';
import { EarlierVersions } from './EarlierVersions';
import { EntrySummary } from './EntrySummary';
import { TellCustomerCard } from './TellCustomerCard';

export function EntryDetailScreen({
  route,
  navigation,
}: ScreenProps<'EntryDetail'>): ReactNode {
  const { entryId, savedDetail } = route.params;
  const isJustSaved = savedDetail !== undefined;
  const { t } = useTranslation();
  const today = useToday();
  const catalog = useCatalog();
  const isHelper = useIsHelper();
  const bin = useBin();
  const write = useQuickWrite();
  const query = useBookQuery(
    tx => getEntryDetail(tx, entryId),
    [entryId],
    savedDetail,
  );
  const detail = query.data;
  if (!detail) return <QueryScreen title={t('entry.title')} query={query} />;
  const { entry, party, cover, messageLanguage, versions } = detail;
  const canDispute =
    !isJustSaved && Boolean(cover?.leftMinor || entry.disputed);

  const remove = async (): Promise<void> => {
    if ((await bin.remove('entries', entryId)) && navigation.isFocused())
      navigation.goBack();
  };
  const addAnother = (): void =>
    navigation.replace('EntryForm', getNextEntry(entry, today));

  return (
    <Screen
      title={party?.name ?? t('entry.title')}
      body="rows"
      actions={
        !isHelper && (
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
        )
      }
      footer={
        isJustSaved && (
          <ButtonRow>
            <Button
              look="outline"
              label={t('entry.addAnother')}
              onPress={addAnother}
            />
            <Button label={t('common.done')} onPress={navigation.goBack} />
          </ButtonRow>
        )
      }
    >
      <EntrySummary entry={entry} isJustSaved={isJustSaved} />
      {getOutcomeRows(t, detail, catalog, today).map(row => (
        <DetailRow key={row.label} {...row} />
      ))}
      {party?.type === 'customer' ? (
        <TellCustomerCard
          entry={entry}
          party={party}
          shopLanguage={messageLanguage}
        />
      ) : (
        <View style={styles.receipt}>
          <Button
            look="outline"
            icon="share-variant"
            label={t('receipt.open')}
            onPress={() => navigation.navigate('Receipt', { entryId })}
          />
        </View>
      )}
      {cover && !isHelper && (
        <CoverSection
          cover={cover}
          onOpenEntry={id => navigation.push('EntryDetail', { entryId: id })}
        />
      )}
      {getRecordRows(t, detail, today).map(row => (
        <DetailRow key={row.label} {...row} />
      ))}
      {isHelper ? (
        <Notice inset message={t('helper.tellOwner')} />
      ) : (
        <>
          {canDispute && (
            <SwitchRow
              icon="flag-outline"
              title={t('entry.disputed')}
              detail={t('entry.disputedHelp')}
              value={Boolean(entry.disputed)}
              onChange={isDisputed =>
                write(tx => setBillsDisputed(tx, [entryId], isDisputed))
              }
            />
          )}
          {party && (
            <MenuRow
              icon="book-open-outline"
              title={t('entry.openLedger')}
              onPress={() =>
                navigation.popTo('PartyLedger', { partyId: party.id })
              }
            />
          )}
          <RepeatEntryRow entry={entry} />
          <EntryPhotos entryId={entryId} />
          <EarlierVersions versions={versions} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  receipt: { marginHorizontal: spacing.gutter, marginVertical: spacing.medium },
});
