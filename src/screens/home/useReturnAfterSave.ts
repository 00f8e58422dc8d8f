import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { RootRoutes } from '../../navigation/types';

/**
 * Calls `onReturn` when Home regains focus after a new entry was saved on a screen above it.
 * `isDirect` is true if the Entry Form was opened from Home itself, with no ledger in between.
 */
export function useReturnAfterSave(
  onReturn: (isDirect: boolean) => void,
): void {
  const navigation = useNavigation();
  const handleReturn = useEffectEvent(onReturn);
  useEffect(() => {
    let savedStackIndex: number | undefined;
    const removeStateListener = navigation
      .getParent()
      ?.addListener('state', ({ data: { state } }) => {
        const route = state.routes[state.index];
        if (route?.name !== 'EntryDetail') return;
        if ((route.params as RootRoutes['EntryDetail']).savedDetail)
          savedStackIndex = state.index;
      });
    const removeFocusListener = navigation.addListener('focus', () => {
      if (savedStackIndex !== undefined) handleReturn(savedStackIndex === 1);
      savedStackIndex = undefined;
    });
    return () => {
      removeStateListener?.();
      removeFocusListener();
    };
  }, [navigation]);
}
