import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes this screen once its job is done. It waits for any screen that has opened above it. */
export function useLeaveWhen(done: boolean): void {
  const navigation = useNavigation();
  const leave = useIsFocused() && done;
  useEffect(() => {
    if (leave) navigation.goBack();
  }, [leave, navigation]);
}
