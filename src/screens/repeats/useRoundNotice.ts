import { useNavigation } from '@react-navigation/native';
import type { HomeNotice } from '../../components/Banner';
import { getWaitingSummary } from '../../database';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { useToday } from '../../store/today';

/** Leads to today's round or, once that is recorded, to the missed days. */
export function useRoundNotice(): HomeNotice | undefined {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const waiting = useBookQuery(
    tx => getWaitingSummary(tx, today),
    [today],
  ).data;
  if (waiting?.todayCount)
    return {
      icon: 'repeat',
      message: t('repeats.round.notice', { count: waiting.todayCount }),
      onPress: () => navigate('Round'),
    };
  const missedDays = waiting?.missedDays ?? [];
  if (missedDays.length === 0) return undefined;
  return {
    icon: 'repeat',
    message: t('repeats.round.missedNotice', { count: missedDays.length }),
    onPress: () =>
      missedDays.length > 1
        ? navigate('MissedDays')
        : navigate('Round', { day: missedDays[0] }),
  };
}
