import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState as NativeAppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { AppState, Network } from '../phoneState';

export function watchNetwork(): Network {
  // Sync finds out for itself whether the server answers, so NetInfo need not poll Google.
  configure({ reachabilityShouldRun: () => false });
  const online = createStore(() => true);
  addEventListener(({ isConnected }) => online.setState(isConnected !== false));
  return { isOnline: online.getState, onChange: online.subscribe };
}

export function watchAppState(): AppState {
  const foreground = createStore(
    () => NativeAppState.currentState !== 'background',
  );
  NativeAppState.addEventListener('change', state => {
    if (state !== 'inactive') foreground.setState(state === 'active');
  });
  return { isForeground: foreground.getState, onChange: foreground.subscribe };
}
