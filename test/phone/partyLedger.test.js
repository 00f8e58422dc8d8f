import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { Path } from 'react-native-svg';
import { loadSampleShop } from '../../dev/sampleShop';
import { openShop } from '../unit/support/books';
import { renderApp } from './support/app';
import { pressButton } from './support/screen';

const consoleError = jest.spyOn(console, 'error');

let storage;
beforeAll(async () => {
  const shop = await openShop();
  await loadSampleShop(shop.book);
  storage = shop.storage;
});

beforeEach(async () => {
  consoleError.mockClear();
  await renderApp(storage);
  fireEvent.changeText(await screen.findByRole('searchbox'), 'Ramesh');
  await pressButton(/^Ramesh Tea Stall/);
});

afterEach(() => expect(consoleError).not.toHaveBeenCalled());

test('the UPI screen renders a QR code', async () => {
  await pressButton('UPI QR');

  const image = await screen.findByRole('img', { name: 'UPI QR' });
  await waitFor(() => expect(image.findAllByType(Path)).toHaveLength(1));
});

test('a statement reaches the share sheet as a CSV file', async () => {
  await pressButton('Statement');
  fireEvent.press(await screen.findByRole('radio', { name: 'CSV' }));
  await pressButton('Share CSV');

  await waitFor(() =>
    expect(NativeModules.RNShare.open).toHaveBeenCalledWith(
      expect.objectContaining({ type: 'text/csv' }),
    ),
  );
});
