import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useBookSession } from '../../hooks/useBook';
import { useServices } from '../../hooks/useServices';

/** After a launch, opens the entry that was half typed when the app was killed. */
export function useResumeDraft(): void {
  const session = useBookSession();
  const navigation = useNavigation();
  const { crashes } = useServices();
  useEffect(() => {
    session
      .takeDraftToResume()
      .then(
        draft => draft && navigation.navigate('EntryForm', { draft }),
        crashes.report,
      );
  }, [session, navigation, crashes]);
}
