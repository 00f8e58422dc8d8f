import { useNavigation } from '@react-navigation/native';
import type { HomeNotice } from '../../components/Banner';
import { listFutureEntryIds } from '../../database';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { useToday } from '../../store/today';

/** Asks on Home for the dates after today to be corrected, for as long as there are any. */
export function useFutureEntriesNotice(): HomeNotice | undefined {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the query reads today from its transaction
  const ids = useBookQuery(tx => listFutureEntryIds(tx, 1), [today]).data;
  if (!ids?.length) return undefined;
  return {
    icon: 'calendar-alert',
    message: t('cashbook.future.notice'),
    onPress: () => navigate('FutureEntries'),
  };
}
