import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Intro } from '../../components/Intro';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { useBook } from '../../hooks/useBook';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { PickedDocument } from '../../services/documents';
import {
  type BackupFileRefusal,
  openBackupFile,
} from '../../sync/backupFile/open';
import { previewFileRestore } from '../../sync/backupFile/restore';
import { PasswordField } from '../cloud/PasswordField';
import { type CheckedFile, FileRestore } from './FileRestore';

/** Picks a backup file and checks it, then shows what bringing it in would do. */
export function OpenBackupFileScreen(): ReactNode {
  const { t } = useTranslation();
  const { archives, documents, crashes } = useServices();
  const book = useBook();
  const action = useAction(t('backupFile.openFailed'));
  const [picked, setPicked] = useState<PickedDocument>();
  const [password, setPassword] = useState('');
  const [refusal, setRefusal] = useState<BackupFileRefusal>();
  const [checked, setChecked] = useState<CheckedFile>();
  const openedFile = checked?.file;

  useEffect(
    () =>
      picked && (() => void documents.discard(picked).catch(crashes.report)),
    [picked, documents, crashes],
  );
  useEffect(
    () => () => void openedFile?.discard().catch(crashes.report),
    [openedFile, crashes],
  );

  const previewFile = async (file: CheckedFile['file']): Promise<void> =>
    setChecked({ file, previews: await previewFileRestore(book, file) });

  const openFile = async (
    { uri }: PickedDocument,
    typedPassword?: string,
  ): Promise<void> => {
    const file = await openBackupFile(archives, uri, typedPassword);
    if (typeof file === 'string') setRefusal(file);
    else await previewFile(file);
  };

  const pickFile = async (): Promise<void> => {
    const result = await documents.pick({ maxBytes: Infinity });
    if (result.status !== 'picked') return;
    setRefusal(undefined);
    setPassword('');
    setPicked(result.document);
    await openFile(result.document);
  };

  if (checked)
    return (
      <FileRestore
        {...checked}
        onBookChanged={() => previewFile(checked.file)}
      />
    );

  const lockedFile =
    refusal === 'needsPassword' || refusal === 'wrongPassword'
      ? picked
      : undefined;
  const refusalText = refusal && t(`backupFile.refusals.${refusal}`);
  return (
    <Screen
      title={t('backupFile.open')}
      body="rows"
      footer={
        <>
          <Notice
            kind="error"
            message={action.error ?? (!lockedFile && refusalText)}
          />
          {action.busy && <Progress label={t('backupFile.checking')} />}
          {lockedFile && (
            <Button
              label={t('backupFile.unlock')}
              disabled={action.busy}
              onPress={() => action.run(() => openFile(lockedFile, password))}
            />
          )}
          <Button
            look={lockedFile ? 'outline' : 'primary'}
            label={t(picked ? 'backupFile.chooseAnother' : 'backupFile.choose')}
            disabled={action.busy}
            onPress={() => action.run(pickFile)}
          />
        </>
      }
    >
      {lockedFile ? (
        <>
          <Intro
            headline={lockedFile.name}
            detail={t('backupFile.refusals.needsPassword')}
          />
          <View style={styles.form}>
            <PasswordField
              autoFocus
              error={refusal === 'wrongPassword' ? refusalText : undefined}
              value={password}
              onChangeText={setPassword}
            />
          </View>
        </>
      ) : (
        <Intro
          headline={t('backupFile.openDetail')}
          detail={t('backupFile.openHelp')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { padding: spacing.gutter },
});
