import { useNavigation } from '@react-navigation/native';
import type { HomeNotice } from '../../components/Banner';
import { useTranslation } from '../../hooks/useTranslation';
import { useCloudStore } from '../../store/cloud/state';

function useSignInAction(): Pick<HomeNotice, 'actionLabel' | 'onPress'> {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return {
    actionLabel: t('cloud.signIn.submit'),
    onPress: () => navigate('SignIn'),
  };
}

/** Says on Home that the server ended the sign-in. */
export function useSignedOutNotice(): HomeNotice | undefined {
  const { t } = useTranslation();
  const action = useSignInAction();
  const account = useCloudStore(state => state.account);
  if (!account?.lost || account.user) return undefined;
  const { email, isDeleted } = account.lost;
  return {
    ...action,
    ...(isDeleted && { actionLabel: t('sync.link.otherAccount') }),
    icon: 'cloud-alert-outline',
    message: t(isDeleted ? 'cloud.accountDeleted' : 'cloud.sessionLost', {
      email,
    }),
    dismissal: { topic: 'signIn', version: `lost ${account.lost.atMs}` },
  };
}

/** Offers a cloud account on Home. */
export function useSignInOffer(): HomeNotice | undefined {
  const { t } = useTranslation();
  const action = useSignInAction();
  const account = useCloudStore(state => state.account);
  if (!account || account.user || account.lost) return undefined;
  return {
    ...action,
    icon: 'cloud-outline',
    message: t('cloud.offer'),
    dismissal: { topic: 'signIn', version: 'offer' },
  };
}
