import { screen } from '@testing-library/react-native';
import { Keyboard, View } from 'react-native';
import { DeviceStore } from '../../src/database/deviceStore';
import { photos } from '../../src/services/phone/photos';
import { secrets } from '../../src/services/phone/privacy';
import { LockRepository } from '../../src/store/lockRepository';
import { openShop } from '../unit/support/books';
import { emitAppState, renderApp } from './support/app';
import { pressButton, typeText } from './support/screen';

const PIN = '1234';

function Viewfinder({ active }) {
  return <View testID="viewfinder" active={active} />;
}

async function lockApp() {
  emitAppState('background');
  const twoMinutesLater = Date.now() + 120_000;
  const dateNow = jest.spyOn(Date, 'now').mockReturnValue(twoMinutesLater);
  emitAppState('active');
  dateNow.mockRestore();
  await screen.findByText('Enter your PIN');
}

async function openEntryForm() {
  await typeText('PIN', PIN);
  await pressButton(/^Ramesh/);
  await pressButton('Gave');
  await pressButton('5');
}

beforeEach(async () => {
  const { storage } = await openShop();
  const deviceStore = new DeviceStore(storage, jest.fn());
  const repository = new LockRepository(deviceStore, secrets);
  await repository.setPin(PIN, '0');
  await repository.confirmRecoveryCode();
  await renderApp(storage, { photos: { ...photos, Viewfinder } });
  await screen.findByText('Enter your PIN');
});

test('no screen is mounted before the first unlock', () => {
  expect(
    screen.queryByText('Home', { includeHiddenElements: true }),
  ).toBeNull();
});

test('locking dismisses the keyboard', async () => {
  await openEntryForm();
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await lockApp();

  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('the camera is inactive while the app is locked', async () => {
  await openEntryForm();
  await pressButton('Add photo');
  await pressButton('Take a photo');
  const viewfinder = await screen.findByTestId('viewfinder');

  await lockApp();
  expect(viewfinder).toHaveProp('active', false);

  await typeText('PIN', PIN);
  expect(await screen.findByTestId('viewfinder')).toHaveProp('active', true);
});
