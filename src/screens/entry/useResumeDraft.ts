import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useBook, useBookSession } from '../../hooks/useBook';
import { useServices } from '../../hooks/useServices';

/** After a launch, opens the entry that was half typed when the app was killed. */
export function useResumeDraft(): void {
  const session = useBookSession();
  const book = useBook();
  const navigation = useNavigation();
  const { crashes } = useServices();
  useEffect(() => {
    session
      .takeDraftToResume(book)
      .then(
        draft => draft && navigation.navigate('EntryForm', { draft }),
        crashes.report,
      );
  }, [session, book, navigation, crashes]);
}
