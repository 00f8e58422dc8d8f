import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuRow } from '../../components/ListRow';
import { useCloud } from '../../hooks/useCloud';
import { useCloudUser } from '../../hooks/useCloudUser';
import { useTranslation } from '../../hooks/useTranslation';
import { PlanRow } from '../plans/PlanRow';

export function CloudSettingsRows(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const cloud = useCloud();
  const user = useCloudUser();
  return (
    <>
      <MenuRow
        icon="account-circle-outline"
        title={t('cloud.title')}
        detail={
          user?.email ?? t(cloud ? 'cloud.notSignedIn' : 'cloud.notInBuild')
        }
        onPress={() => navigate(user ? 'CloudAccount' : 'SignIn')}
      />
      <PlanRow />
    </>
  );
}
