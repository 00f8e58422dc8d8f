import { screen } from '@testing-library/react-native';
import { DeviceStore } from '../../src/database/deviceStore';
import { secrets } from '../../src/services/phone/privacy';
import { LockRepository } from '../../src/store/lockRepository';
import { openShop } from '../unit/support/books';
import { renderApp } from './support/app';
import { findButton, pressButton, typeText } from './support/screen';

const PIN = '1234';
const NEWER_META = JSON.stringify({ format: 99, generation: 1 });

async function createLockedStorage() {
  const { storage } = await openShop();
  const deviceStore = new DeviceStore(storage, jest.fn());
  const repository = new LockRepository(deviceStore, secrets);
  await repository.setPin(PIN, '0');
  await repository.confirmRecoveryCode();
  return storage;
}

test('a truncated language does not stop the app', async () => {
  const { storage } = await openShop();
  await storage.setMany({ 'device/language': '"h' });
  await renderApp(storage);
  expect(await findButton(/^Ramesh/)).toBeOnTheScreen();
});

test('a book that cannot open says so in the chosen language', async () => {
  const { storage } = await openShop();
  await storage.setMany({ meta: NEWER_META, 'device/language': '"hi"' });
  await renderApp(storage);
  expect(await screen.findByText(/गल्लाबही अपडेट करें/)).toBeOnTheScreen();
});

test('the PIN is checked without an open book', async () => {
  const storage = await createLockedStorage();
  await storage.setMany({ meta: NEWER_META });
  await renderApp(storage);
  await typeText('PIN', PIN);
  expect(await screen.findByText(/^Update Gallabahi/)).toBeOnTheScreen();
});

test('Forgot PIN offers the recovery code without an open book', async () => {
  const storage = await createLockedStorage();
  await storage.setMany({ meta: NEWER_META });
  await renderApp(storage);
  await pressButton('Forgot PIN');
  expect(await findButton('Use recovery code')).toBeOnTheScreen();
});
