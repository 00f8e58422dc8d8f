import { AppState, DeviceEventEmitter } from 'react-native';
import {
  watchAppState,
  watchNetwork,
} from '../../src/services/phone/phoneState';

test('the network reports each change once, and asks no server about it', async () => {
  const fetch = jest.spyOn(global, 'fetch').mockRejectedValue(new Error());
  const network = watchNetwork();
  await new Promise(setImmediate);
  const seen = [];
  network.onChange(online => seen.push(online));
  for (const type of ['none', 'none', 'cellular', 'wifi', 'none'])
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      type,
      isConnected: type !== 'none',
    });

  expect(seen).toEqual([false, true, false]);
  expect(network.isOnline()).toBe(false);
  expect(fetch).not.toHaveBeenCalled();
});

test('a system prompt over the app is not the background', () => {
  const appState = watchAppState();
  const [, emit] = AppState.addEventListener.mock.lastCall;
  const seen = [];
  appState.onChange(foreground => seen.push(foreground));
  ['inactive', 'active', 'inactive', 'background', 'inactive'].forEach(emit);
  expect(appState.isForeground()).toBe(false);
  emit('active');
  expect(seen).toEqual([false, true]);
});
