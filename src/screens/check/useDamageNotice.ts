import { useNavigation } from '@react-navigation/native';
import type { HomeNotice } from '../../components/Banner';
import { hasUnresolvedDamage } from '../../database';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';

/** Says on Home that a record was lost, until it is fetched again or the owner has seen which. */
export function useDamageNotice(): HomeNotice | undefined {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const hasDamage = useBookQuery(tx => hasUnresolvedDamage(tx), []).data;
  if (!hasDamage) return undefined;
  return {
    icon: 'book-alert-outline',
    message: t('check.notice'),
    actionLabel: t('check.see'),
    onPress: () => navigate('CheckBook'),
  };
}
