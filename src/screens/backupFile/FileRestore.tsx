import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { businessOf } from '../../domain/backup/copy';
import type { RestoreMode } from '../../domain/backup/protocol';
import { useAction } from '../../hooks/useAction';
import { useBook, useBookSession } from '../../hooks/useBook';
import { useConfirmPin } from '../../hooks/useConfirmPin';
import { useDeviceSetting } from '../../hooks/useDeviceSetting';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { showToast } from '../../store/toast';
import type { OpenedBackupFile } from '../../sync/backupFile/open';
import {
  adoptBackupFile,
  BookChangedError,
  type FilePreview,
  restoreBackupFile,
} from '../../sync/backupFile/restore';
import { RestoreChanges } from '../backup/RestoreChanges';
import { RestoreModeStrip } from '../backup/RestoreModeStrip';
import { FileContents } from './FileContents';
import { lastBackupFileAtMs } from './useBackupFileOffer';

export interface CheckedFile {
  file: OpenedBackupFile;
  /** Undefined if this phone's book is blank. */
  previews: Record<RestoreMode, FilePreview> | undefined;
}

interface Props extends CheckedFile {
  onBookChanged(): Promise<void>;
}

export function FileRestore({
  file,
  previews,
  onBookChanged,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const context = { book: useBook(), files: useServices().files };
  const { sync } = useBookSession();
  const confirmPin = useConfirmPin();
  const lastFile = useDeviceSetting(lastBackupFileAtMs);
  const action = useAction(t('backupFile.restoreFailed'));
  const [mode, setMode] = useState<RestoreMode>('merge');
  const [progress, setProgress] = useState<number>();
  const [hasBookChanged, setHasBookChanged] = useState(false);

  const preview = previews?.[mode];
  const fileCurrency = businessOf(file.copy).currency;
  const isOtherCurrency =
    mode === 'merge' &&
    preview !== undefined &&
    preview.before.currency !== fileCurrency;

  const restore = async (): Promise<void> => {
    if (preview && mode === 'replace' && !(await confirmPin())) return;
    try {
      if (preview)
        await restoreBackupFile(
          context,
          file,
          { mode, shownPreview: preview },
          setProgress,
        );
      else
        await sync.runExclusive(() =>
          adoptBackupFile(context, file, setProgress),
        );
    } catch (error) {
      if (!(error instanceof BookChangedError)) throw error;
      setHasBookChanged(true);
      return onBookChanged();
    }
    if (!preview) await lastFile.save(file.createdAtMs);
    navigate('Tabs', { screen: 'Home' }, { pop: true });
    showToast({ message: t('backupFile.restored') });
  };

  return (
    <Screen
      title={t('backupFile.open')}
      body="rows"
      footer={
        <>
          <Notice kind="error" message={action.error} />
          <Notice
            kind="warning"
            message={
              hasBookChanged && !action.busy && t('backupFile.bookChanged')
            }
          />
          {action.busy && (
            <Progress label={t('backupFile.restoring')} fraction={progress} />
          )}
          <Button
            label={t(
              preview ? `backup.restore.confirm.${mode}` : 'backupFile.adopt',
            )}
            look={preview && mode === 'replace' ? 'out' : 'primary'}
            busy={action.busy}
            disabled={isOtherCurrency || preview?.edits === 0}
            onPress={() => action.run(restore)}
          />
        </>
      }
    >
      {!preview && <FileContents file={file} />}
      {preview && (
        <RestoreModeStrip
          takenAtMs={file.createdAtMs}
          mode={mode}
          onChange={chosen => !action.busy && setMode(chosen)}
        />
      )}
      {isOtherCurrency ? (
        <Notice
          inset
          kind="warning"
          message={t('backupFile.otherCurrency', {
            file: fileCurrency,
            book: preview.before.currency,
          })}
        />
      ) : (
        preview && (
          <RestoreChanges
            mode={mode}
            preview={preview}
            undoHelp={t('backupFile.safety')}
          />
        )
      )}
    </Screen>
  );
}
