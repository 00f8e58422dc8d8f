import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/layout';
import type { RestoreMode } from '../../domain/backup/protocol';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { loadPreviews, restoreBackup } from '../../store/backup';
import { type BackupFailure, useBackups } from '../../store/backupState';
import { showToast } from '../../store/toast';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { useConfirmPin } from '../../hooks/useConfirmPin';
import { FailureNotice } from './FailureNotice';
import { JobProgress } from './JobProgress';
import { RestoreChanges } from './RestoreChanges';
import { RestoreModeStrip } from './RestoreModeStrip';
import { useAnswer } from './useAnswer';
import { useBackupContext } from './useBackupContext';

export function RestoreScreen({ route }: ScreenProps<'Restore'>): ReactNode {
  const { id: backupId, takenAtMs } = route.params;
  const { t } = useTranslation();
  const context = useBackupContext();
  const confirmPin = useConfirmPin();
  const busy = useBackups(state => Boolean(state.stage));
  const [mode, setMode] = useState<RestoreMode>('merge');
  const [failure, setFailure] = useState<BackupFailure>();
  const [restored, setRestored] = useState(false);
  const [previews, previewAgain] = useAnswer(
    useCallback(
      async () =>
        context
          ? loadPreviews(context, backupId)
          : ({ failure: 'signedOut' } as const),
      [context, backupId],
    ),
  );
  useLeaveWhen(restored);
  const preview = previews?.result?.[mode];

  async function confirm() {
    if (!context || !preview) return;
    if (mode === 'replace' && !(await confirmPin())) return;
    setFailure(undefined);
    const { restoreId } = preview;
    const outcome = await restoreBackup(context, { restoreId, backupId, mode });
    setFailure(outcome.failure);
    setRestored(!outcome.failure);
    if (!outcome.failure) showToast({ message: t('backup.restore.done') });
    if (outcome.failure === 'bookChanged') previewAgain();
  }

  const hasChanges = Boolean(preview?.edits);
  return (
    <Screen
      title={t('backup.restore.title')}
      body="rows"
      footer={
        <>
          <FailureNotice failure={failure} />
          <JobProgress />
          <Button
            label={t(`backup.restore.confirm.${mode}`)}
            look={mode === 'replace' ? 'out' : 'primary'}
            busy={busy}
            disabled={!hasChanges}
            onPress={confirm}
          />
        </>
      }
    >
      <RestoreModeStrip
        takenAtMs={takenAtMs}
        mode={mode}
        onChange={chosen => !busy && setMode(chosen)}
      />
      {!previews && (
        <View style={styles.waiting}>
          <Progress label={t('backup.restore.comparing')} />
        </View>
      )}
      <FailureNotice inset failure={previews?.failure} onRetry={previewAgain} />
      {preview && (
        <RestoreChanges
          mode={mode}
          preview={preview}
          undoHelp={t('backup.restore.safety')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  waiting: { padding: spacing.gutter },
});
