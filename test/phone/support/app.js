import { renderAsync } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../../App';
import { createPhoneCloud } from '../../../src/services/phone/cloud';
import { createPhoneDevice } from '../../../src/services/phone/device';

/** Renders the app on `storage`, with the phone's services and no cloud. */
export async function renderApp(storage, serviceOverrides) {
  const services = {
    ...createPhoneDevice({ report: jest.fn() }),
    ...createPhoneCloud(null),
    storage,
    ...serviceOverrides,
  };
  await renderAsync(<App services={services} />);
  return services;
}

export function emitAppState(state) {
  for (const [event, listener] of AppState.addEventListener.mock.calls)
    if (event === 'change') listener(state);
}
