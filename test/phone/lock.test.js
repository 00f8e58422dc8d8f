import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, Platform, Text } from 'react-native';
import { ServicesContext } from '../../src/hooks/useServices';
import { i18n } from '../../src/i18n';
import { LockGate } from '../../src/screens/lock/LockGate';
import {
  appSwitcher,
  biometrics,
  createSecrets,
} from '../../src/services/phone/privacy';
import { useBookStore } from '../../src/store/book';
import { LockKeeper } from '../../src/store/lockKeeper';
import { openShop } from '../unit/support/books';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.setTimeout(600_000);
const shown = text => screen.findByText(text, {}, { timeout: 180_000 });

test('the lock hides the book from a screen reader without unmounting it, and keeps Android’s Back to itself', async () => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
  const { book } = await openShop();
  const appState = { onChange: jest.fn() };
  const services = {
    secrets: createSecrets(),
    crashes: { report: jest.fn() },
    appState,
    appSwitcher,
    biometrics,
  };
  await new LockKeeper(book, services.secrets).setPin('1234', '0');
  useBookStore.setState({ book });
  const backHandlers = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      backHandlers.add(handler);
      return { remove: () => backHandlers.delete(handler) };
    });
  const isBackTaken = () => [...backHandlers].some(handler => handler());
  const onMount = jest.fn();
  function Ledger() {
    useEffect(onMount, []);
    return <Text>Ramesh</Text>;
  }
  const unlock = async () => {
    fireEvent.changeText(screen.getByLabelText('PIN'), '1234');
    await shown('Ramesh');
  };

  await renderAsync(
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <LockGate>
          <Ledger />
        </LockGate>
      </I18nextProvider>
    </ServicesContext>,
  );
  await shown('Enter your PIN');
  expect(onMount).not.toHaveBeenCalled();
  await unlock();
  expect(isBackTaken()).toBe(false);

  const [tellForeground] = appState.onChange.mock.lastCall;
  tellForeground(false);
  const later = Date.now() + 120_000;
  jest.spyOn(Date, 'now').mockReturnValueOnce(later);
  tellForeground(true);
  await shown('Enter your PIN');
  expect(isBackTaken()).toBe(Platform.OS === 'android');
  expect(screen.queryByText('Ramesh')).toBeNull();
  await unlock();
  expect(onMount).toHaveBeenCalledTimes(1);
});
