import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloudStore } from '../../store/cloud/state';
import { PlanNotice } from '../plans/PlanNotice';
import { DismissibleNotice } from '../../components/DismissibleNotice';

export function CloudNotice(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const account = useCloudStore(state => state.account);
  if (!account) return null;
  if (account.user) return <PlanNotice />;
  const { lost } = account;
  return (
    <DismissibleNotice
      topic="signIn"
      news={lost ? `lost ${lost.atMs}` : 'offer'}
      kind={lost ? 'warning' : 'info'}
      message={
        lost ? t('cloud.sessionLost', { email: lost.email }) : t('cloud.offer')
      }
      action={{
        label: t('cloud.signIn.submit'),
        onPress: () => navigate('SignIn'),
      }}
    />
  );
}
