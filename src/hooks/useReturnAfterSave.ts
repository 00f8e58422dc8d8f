import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Entry } from '../domain/records';
import type { RootRoutes } from '../navigation/types';

/**
 * Calls `onReturn` when this tab regains focus after a new entry was saved on a screen above it.
 * `isDirect` is true if the Entry Form was opened from the tab itself, with no ledger in between.
 */
export function useReturnAfterSave(
  onReturn: (isDirect: boolean, entry: Entry) => void,
): void {
  const navigation = useNavigation();
  const tabKey = useRoute().key;
  const handleReturn = useEffectEvent(onReturn);
  useEffect(() => {
    let saved: { stackIndex: number; entry: Entry } | undefined;
    const removeStateListener = navigation
      .getParent()
      ?.addListener('state', ({ data: { state } }) => {
        const route = state.routes[state.index];
        if (route?.name !== 'EntryDetail') return;
        const { savedDetail } = route.params as RootRoutes['EntryDetail'];
        const tabs = navigation.getState();
        if (savedDetail && tabs?.routes[tabs.index]?.key === tabKey)
          saved = { stackIndex: state.index, entry: savedDetail.entry };
      });
    const removeFocusListener = navigation.addListener('focus', () => {
      if (saved) handleReturn(saved.stackIndex === 1, saved.entry);
      saved = undefined;
    });
    return () => {
      removeStateListener?.();
      removeFocusListener();
    };
  }, [navigation, tabKey]);
}
