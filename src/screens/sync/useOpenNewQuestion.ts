import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSyncStatus } from '../../store/syncStatus';

/** Opens a question that has not been shown yet, once this screen is in front. So it cuts into no form or purchase. */
export function useOpenNewQuestion(): void {
  const { navigate } = useNavigation();
  const inFront = useIsFocused();
  const isDue = useSyncStatus(({ mayAsk, question }) => mayAsk && question);
  useEffect(() => {
    if (inFront && isDue) navigate('LinkBook');
  }, [inFront, isDue, navigate]);
}
