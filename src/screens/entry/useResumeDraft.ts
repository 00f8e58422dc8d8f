import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useBook } from '../../hooks/useBook';
import { useServices } from '../../hooks/useServices';
import { takeDraftToResume } from '../../store/entryDraft';

/** After a launch, opens the entry that was half typed when the app was killed. */
export function useResumeDraft(): void {
  const book = useBook();
  const navigation = useNavigation();
  const { crashes } = useServices();
  useEffect(() => {
    takeDraftToResume(book).then(
      draft => draft && navigation.navigate('EntryForm', { draft }),
      crashes.report,
    );
  }, [book, navigation, crashes]);
}
