import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { MissingPhotosDialog } from '../../components/MissingPhotosDialog';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { deleteCloudAccount } from '../../store/backupAccount';
import { type BackupFailure, useBackups } from '../../store/backupState';
import { useSyncStatus } from '../../store/syncStatus';
import { showToast } from '../../store/toast';
import { FreshSignIn } from '../cloud/FreshSignIn';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { FailureNotice } from './FailureNotice';
import { JobProgress } from './JobProgress';
import { useBackupContext } from './useBackupContext';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const context = useBackupContext();
  const linkedUid = useSyncStatus(status => status.link?.uid);
  const busy = useBackups(state => Boolean(state.stage));
  const [failure, setFailure] = useState<BackupFailure>();
  const [photosMissing, setPhotosMissing] = useState(0);
  useLeaveWhen(!context);
  if (!context) return null;
  const { user } = context;

  const remove = async (photosToLose = 0) => {
    setFailure(undefined);
    setPhotosMissing(0);
    const outcome = await deleteCloudAccount(context, user, photosToLose);
    if (outcome.failure) setFailure(outcome.failure);
    else if (outcome.result === 'deleted')
      showToast({ message: t('backup.deleteAccount.done') });
    else setPhotosMissing(outcome.result.photosMissing);
  };

  return (
    <Screen
      title={t('backup.deleteAccount.title')}
      body="rows"
      footer={
        busy ? <JobProgress /> : failure && <FailureNotice failure={failure} />
      }
    >
      <ListRow
        icon="cloud-remove-outline"
        title={t('backup.deleteAccount.goes')}
        details={[t('backup.deleteAccount.goesDetail', { email: user.email })]}
      />
      <ListRow
        icon="cellphone-check"
        title={t('backup.deleteAccount.stays')}
        details={[t('backup.deleteAccount.staysDetail')]}
      />
      <View style={styles.form}>
        {linkedUid !== user.uid && !busy && (
          <Notice kind="error" message={t('backup.deleteAccount.otherBook')} />
        )}
        <Notice
          kind="warning"
          message={t('backup.deleteAccount.subscription')}
        />
        <FreshSignIn
          account={user}
          submitButton={{
            label: t('backup.deleteAccount.confirm'),
            look: 'out',
          }}
          onSignedIn={remove}
        />
      </View>
      {photosMissing > 0 && (
        <MissingPhotosDialog
          missingCount={photosMissing}
          message={t('backup.deleteAccount.photosMissingHelp')}
          continueLabel={t('backup.deleteAccount.withoutPhotos')}
          onRetry={() => remove()}
          onContinue={() => remove(photosMissing)}
          onClose={() => setPhotosMissing(0)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.gutter, padding: spacing.gutter },
});
