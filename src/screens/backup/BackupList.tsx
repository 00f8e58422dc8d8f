import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Band } from '../../components/Band';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { BACKUPS_KEPT } from '../../domain/backup/retention';
import { planAllows } from '../../domain/plans/limits';
import { usePlan } from '../../hooks/usePlan';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useTranslation } from '../../hooks/useTranslation';
import { timeName } from '../../i18n/dayWords';
import { backUpNow, loadBackups, restoreBackup } from '../../store/backup';
import {
  type BackupFailure,
  type Outcome,
  useBackups,
} from '../../store/backupState';
import type { AccountContext } from '../../store/context';
import { showToast } from '../../store/toast';
import { Intro } from '../../components/Intro';
import { BackupRow } from './BackupRow';
import { FailureNotice } from './FailureNotice';
import { JobProgress } from './JobProgress';
import { useAnswer } from './useAnswer';

interface Props {
  context: AccountContext;
}

export function BackupList({ context }: Props): ReactNode {
  const { t } = useTranslation();
  const runWithPremium = usePremiumGate();
  const canBackUp = planAllows(usePlan(), { feature: 'backup' });
  const list = useBackups(state => state.lists[context.user.uid]);
  const busy = useBackups(state => Boolean(state.stage));
  const [loaded, reload] = useAnswer(
    useCallback(() => loadBackups(context), [context]),
  );
  const [failure, setFailure] = useState<BackupFailure>();
  const [latest] = list?.backups ?? [];
  const unfinished = list?.unfinished;

  async function follow(job: Promise<Outcome<void>>, message: string) {
    setFailure(undefined);
    const outcome = await job;
    setFailure(outcome.failure);
    if (outcome.failure) loadBackups(context);
    else showToast({ message });
  }

  const mainButton = unfinished
    ? {
        label: t('backup.restore.finish'),
        onPress: () =>
          follow(restoreBackup(context, unfinished), t('backup.restore.done')),
      }
    : {
        label: t('backup.backUpNow'),
        onPress: () =>
          runWithPremium({ feature: 'backup' }, () =>
            follow(backUpNow(context), t('backup.backedUp')),
          ),
      };

  return (
    <Screen
      title={t('backup.title')}
      body="rows"
      footer={
        <>
          <FailureNotice failure={failure} />
          <JobProgress />
          <Button {...mainButton} busy={busy} />
        </>
      }
    >
      {latest && (
        <Intro
          headline={t('backup.latest', { when: timeName(t, latest.takenAtMs) })}
          detail={t(canBackUp ? 'backup.automatic' : 'backup.lapsed')}
        />
      )}
      <FailureNotice inset failure={loaded?.failure} onRetry={reload} />
      <Notice
        inset
        kind="warning"
        message={Boolean(unfinished) && !busy && t('backup.restore.unfinished')}
      />
      {!list && !loaded && <Spinner />}
      {list && !latest && (
        <EmptyState
          icon="backup-restore"
          title={t('backup.empty.none')}
          help={t(`backup.empty.${canBackUp ? 'noneHelp' : 'noneHelpFree'}`)}
        />
      )}
      {latest && (
        <>
          <Band title={t('backup.choose')} />
          {list?.backups.map(backup => (
            <BackupRow key={backup.id} backup={backup} />
          ))}
          <Text variant="detail" tone="secondary" style={styles.note}>
            {t('backup.retention', BACKUPS_KEPT)}
          </Text>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.gutter },
});
