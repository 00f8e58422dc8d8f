import { screen } from '@testing-library/react-native';
import { photos } from '../../src/services/phone/photos';
import { openShop } from '../unit/support/books';
import { renderApp } from './support/app';
import { findButton, pressButton } from './support/screen';

const renderError = new Error('Viewfinder failed to render');

function Viewfinder() {
  throw renderError;
}

let services;
beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockReturnValue();
  const { storage, add } = await openShop();
  await add({ kind: 'credit', partyId: 'ram', amountMinor: 50_000 });
  services = await renderApp(storage, { photos: { ...photos, Viewfinder } });

  for (const name of [/^Ramesh/, 'Got', 'Add photo', 'Take a photo'])
    await pressButton(name);
  await screen.findByText('This screen stopped working');
});

test('a crashed screen leads back to Home, with the saved entries', async () => {
  await pressButton('Back to Home');

  expect(await findButton(/^Ramesh.*₹500/)).toBeOnTheScreen();
});

test('a render error is sent to the crash reporter', () => {
  expect(services.crashes.report.mock.calls).toEqual([[renderError]]);
});
