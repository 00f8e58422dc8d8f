import { type ReactNode, useEffect } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useBookSession } from '../../hooks/useBook';
import { useCloudUser } from '../../hooks/useCloudUser';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { signOut } from '../../store/cloud/session';
import { useCloudBook } from '../../store/syncLink';
import { isLinked, useSyncStatus } from '../../store/syncStatus';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { useConfirmPin } from '../../hooks/useConfirmPin';
import { CurrencyQuestion } from './CurrencyQuestion';
import { FormerAccountNotice } from './FormerAccountNotice';
import { SyncProgress } from './SyncProgress';
import { TwoBooks } from './TwoBooks';
import { usePhotoRescue } from './usePhotoRescue';

export function LinkBookScreen({
  navigation,
}: ScreenProps<'LinkBook'>): ReactNode {
  const { t } = useTranslation();
  const { crashes } = useServices();
  const { cloud, linker, sync } = useBookSession();
  const email = useCloudUser()?.email;
  const action = useAction(t('sync.link.failed'));
  const photoRescue = usePhotoRescue(action);
  const confirmPin = useConfirmPin();
  const status = useSyncStatus();
  const { comparison, failure: fetchFailure } = useCloudBook();
  const { question, uid } = status;
  const cloudHasBook = question === 'download' || question === 'twoBooks';
  const failure = cloudHasBook ? fetchFailure : !status.busy && status.failure;

  useEffect(() => {
    if (uid) sync.trySync();
  }, [uid, sync]);

  useEffect(() => {
    if (question) useSyncStatus.setState({ mayAsk: false });
  }, [question]);

  useEffect(() => {
    if (!cloudHasBook) return;
    linker.fetchCloudBook();
    return () => void linker.dropCloudBook().catch(crashes.report);
  }, [cloudHasBook, linker, crashes]);

  useLeaveWhen(isLinked(status));

  if (question === 'currency' && status.currencies)
    return <CurrencyQuestion currencies={status.currencies} />;
  if (comparison && email)
    return <TwoBooks comparison={comparison} email={email} />;

  const body = (): ReactNode => {
    if (!cloud)
      return (
        <EmptyState
          icon="cloud-off-outline"
          title={t('cloud.localOnly')}
          help={t('cloud.localOnlyHint')}
        />
      );
    if (!email)
      return (
        <EmptyState
          icon="cloud-download-outline"
          title={t('sync.link.signedOut')}
          help={t('sync.link.signedOutHelp')}
          action={{
            label: t('cloud.signIn.submit'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      );
    if (failure)
      return (
        <Notice
          inset
          kind="error"
          message={t(`sync.link.${failure}`)}
          action={{
            label: t('common.retry'),
            onPress: cloudHasBook
              ? () => linker.fetchCloudBook()
              : sync.trySync,
          }}
        />
      );
    if (question === 'noBook' || question === 'upload')
      return (
        <>
          <EmptyState
            icon={`cloud-${question === 'upload' ? question : 'search'}-outline`}
            title={t(`sync.link.${question}`, { email })}
            help={t(`sync.link.${question}Help`, { email })}
          />
          <FormerAccountNotice />
        </>
      );
    return <SyncProgress always />;
  };

  const footer = cloud && email && (
    <>
      <Notice kind="error" message={action.error} />
      {question === 'upload' && (
        <Button
          label={t('sync.link.uploadConfirm')}
          busy={action.busy}
          onPress={() => photoRescue.runAfterFetch(() => linker.uploadBook())}
        />
      )}
      {question === 'noBook' && (
        <Button
          label={t('common.retry')}
          busy={action.busy}
          onPress={() => action.run(sync.trySync)}
        />
      )}
      <Button
        look="link"
        label={t('sync.link.otherAccount')}
        onPress={async () => {
          if (!(await confirmPin())) return;
          if (await action.run(() => signOut(cloud)))
            navigation.navigate('SignIn');
        }}
      />
    </>
  );

  return (
    <Screen title={t('sync.link.title')} body="rows" footer={footer}>
      {body()}
      {photoRescue.dialog}
    </Screen>
  );
}
