import { useNavigation } from '@react-navigation/native';
import type { HomeNotice } from '../../components/Banner';
import { useTranslation } from '../../hooks/useTranslation';
import { useSyncStatus } from '../../store/syncStatus';
import { awaitsAnswer } from '../../sync/link';

/** Says on Home that the figures lack records from a newer version of the app. */
export function useUpdateNotice(): HomeNotice | undefined {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (!useSyncStatus(status => Boolean(status.hasUnreadable))) return undefined;
  return {
    icon: 'update',
    message: t('sync.notices.unreadable'),
    onPress: () => navigate('Sync'),
  };
}

/** Says on Home that sync has stopped until the owner answers. */
export function useQuestionNotice(): HomeNotice | undefined {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const question = useSyncStatus(status => status.question);
  if (!awaitsAnswer(question)) return undefined;
  return {
    icon: 'cloud-alert-outline',
    message: t(
      question === 'currency'
        ? 'sync.notices.currency'
        : 'sync.notices.question',
    ),
    onPress: () => navigate('LinkBook'),
  };
}
