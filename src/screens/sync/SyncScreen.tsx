import { type ReactElement, type ReactNode, useState } from 'react';
import { Band } from '../../components/Band';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { editLogPage, type LogLine } from '../../database/editLog';
import { useAction } from '../../hooks/useAction';
import { useBook, useCatalog, useBookSession } from '../../hooks/useBook';
import { useBookPages } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { timeName } from '../../i18n/dayWords';
import type { ScreenProps } from '../../navigation/types';
import { useSyncStatus } from '../../store/syncStatus';
import { requeueRefused } from '../../sync/conflictRecovery';
import { Heading } from './Heading';
import { QueueRows } from './QueueRows';
import { SyncProgress } from './SyncProgress';
import { useOpenNewQuestion } from './useOpenNewQuestion';
import { useSyncState } from './useSyncState';
import { VersionDialog } from './VersionDialog';
import { versionRow } from './versionWords';

export function SyncScreen({
  navigation: { navigate },
}: ScreenProps<'Sync'>): ReactNode {
  const { t } = useTranslation();
  const { trySync } = useBookSession().sync;
  const book = useBook();
  const catalog = useCatalog();
  const action = useAction();
  const { state, title, icon, needsUser } = useSyncState();
  const email = useSyncStatus(status => status.link?.email);
  const isLinked = useSyncStatus(status => Boolean(status.link));
  const lastMs = useSyncStatus(status => status.lastSyncAtMs);
  const log = useBookPages((tx, page) => editLogPage(tx, page), []);
  const [opened, setOpened] = useState<LogLine>();
  useOpenNewQuestion();

  const open = (line: LogLine): void => {
    const { id } = line.record;
    if (line.kind === 'lost' || line.kind === 'swapped') setOpened(line);
    else if (line.kind === 'photoInBin' || line.kind === 'openingReplaced')
      navigate('Bin');
    else if (line.collection === 'accounts') navigate('Accounts');
    else if (line.collection === 'categories') navigate('Categories');
    else if (line.collection === 'parties')
      navigate('PartyLedger', { partyId: id });
    else if (line.collection === 'entries')
      navigate('EntryDetail', { entryId: id });
    else navigate('BusinessProfile');
  };

  const renderLine = (line: LogLine): ReactElement => (
    <ListRow
      {...versionRow(t, line, catalog)}
      details={[
        timeName(t, line.atMs),
        t(
          `sync.log.kinds.${line.kind === 'lost' && line.record.deleted ? 'lostDeletion' : line.kind}`,
        ),
      ]}
      onPress={() => open(line)}
    />
  );

  const nextStep = (): { label: string; onPress(): void } => {
    if (state === 'signedOut')
      return {
        label: t('cloud.signIn.submit'),
        onPress: () => navigate('SignIn'),
      };
    if (state === 'question')
      return { label: t('sync.answer'), onPress: () => navigate('LinkBook') };
    return { label: t('sync.syncNow'), onPress: () => action.run(trySync) };
  };

  const heading = (
    <Heading
      icon={icon}
      tone={needsUser ? 'out' : 'primary'}
      title={title}
      help={t(`sync.help.${state}`)}
    />
  );

  const footer = state !== 'noCloud' && (
    <Button {...nextStep()} busy={action.busy} />
  );

  if (state === 'signedOut' && !isLinked && !log.data?.lines.length)
    return (
      <Screen title={t('sync.title')} body="rows" footer={footer}>
        {heading}
        <EmptyState
          icon="cellphone"
          title={t('sync.localOnly')}
          help={t('sync.localOnlyHelp')}
          action={{
            label: t('backupFile.title'),
            onPress: () => navigate('BackupFile'),
          }}
        />
      </Screen>
    );

  const header = (
    <>
      {heading}
      <SyncProgress />
      {email ? <DetailRow label={t('sync.account')} value={email} /> : null}
      <DetailRow
        label={t('sync.lastSync')}
        value={lastMs ? timeName(t, lastMs) : t('sync.never')}
      />
      <QueueRows which="refused">
        <Notice inset kind="error" message={action.error} />
        <Button
          look="link"
          icon="refresh"
          label={t('sync.retry')}
          onPress={() => action.run(() => requeueRefused(book).then(trySync))}
        />
      </QueueRows>
      {state !== 'noCloud' && <QueueRows which="waiting" />}
      <Band title={t('sync.log.title')} />
    </>
  );

  return (
    <Screen title={t('sync.title')} footer={footer}>
      <PagedList
        pages={log}
        keyOf={line => line.id}
        renderLine={renderLine}
        header={header}
        empty={
          <EmptyState
            icon="history"
            title={t('sync.log.empty')}
            help={t('sync.log.emptyHelp')}
          />
        }
      />
      {opened && (
        <VersionDialog line={opened} onClose={() => setOpened(undefined)} />
      )}
    </Screen>
  );
}
