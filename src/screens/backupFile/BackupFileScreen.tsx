import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Intro } from '../../components/Intro';
import { Notice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import { useBook } from '../../hooks/useBook';
import { useConfirmPin } from '../../hooks/useConfirmPin';
import { useDeviceSetting } from '../../hooks/useDeviceSetting';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { timeName } from '../../i18n/dayWords';
import { showToast } from '../../store/toast';
import { createBackupFile } from '../../sync/backupFile/create';
import { PasswordField } from '../cloud/PasswordField';
import { OpenBackupFileRow } from './BackupFileRows';
import { lastBackupFileAtMs } from './useBackupFileOffer';

export function BackupFileScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const book = useBook();
  const confirmPin = useConfirmPin();
  const action = useAction(t('backupFile.failed'));
  const lastFile = useDeviceSetting(lastBackupFileAtMs);
  const [password, setPassword] = useState('');
  const [missingCount, setMissingCount] = useState(0);

  const exportFile = async (destination: 'save' | 'share'): Promise<void> => {
    if (!(await confirmPin())) return;
    const { file, missingAttachmentCount } = await createBackupFile(
      { ...services, book },
      password || undefined,
    );
    setMissingCount(missingAttachmentCount);
    if (destination === 'share') await services.sharing.shareFile(file);
    else if (await services.documents.save(file))
      showToast({ message: t('backupFile.saved') });
    else return;
    await lastFile.save(Date.now());
  };

  return (
    <Screen
      title={t('backupFile.title')}
      body="rows"
      footer={
        <>
          <Notice kind="error" message={action.error} />
          <Notice
            kind="warning"
            message={
              missingCount > 0 &&
              t('backupFile.missing', { count: missingCount })
            }
          />
          {action.busy && <Progress label={t('backupFile.making')} />}
          <ButtonRow>
            <Button
              look="outline"
              label={t('backupFile.save')}
              disabled={action.busy}
              onPress={() => action.run(() => exportFile('save'))}
            />
            <Button
              label={t('backupFile.share')}
              disabled={action.busy}
              onPress={() => action.run(() => exportFile('share'))}
            />
          </ButtonRow>
        </>
      }
    >
      <Intro
        headline={t('backupFile.headline')}
        detail={t('backupFile.help')}
      />
      <View style={styles.form}>
        <PasswordField
          hint={t('backupFile.passwordHint')}
          value={password}
          onChangeText={setPassword}
        />
        <Notice
          message={
            lastFile.value !== undefined &&
            t('backupFile.lastMade', { when: timeName(t, lastFile.value) })
          }
        />
      </View>
      <OpenBackupFileRow />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.gutter, padding: spacing.gutter },
});
