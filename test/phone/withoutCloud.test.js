import { fireEvent, screen } from '@testing-library/react-native';
import { openShop } from '../unit/support/books';
import { renderApp } from './support/app';
import { pressButton, typeText } from './support/screen';

const pressText = async text => fireEvent.press(await screen.findByText(text));

describe('a build with no Firebase project and no billing', () => {
  beforeEach(async () => {
    const { storage } = await openShop();
    await renderApp(storage);
    await screen.findByText('Ramesh');
  });

  test('offers no sign-in, and says that the book stays on the phone', async () => {
    expect(screen.queryByText(/Sign in/)).toBeNull();
    await pressText('Settings');
    await pressText('Cloud account');

    expect(
      await screen.findByText('Your book stays on this phone'),
    ).toBeOnTheScreen();
  });

  test('does not name Premium in Settings', async () => {
    await pressText('Settings');
    await screen.findByText('Cloud account');

    expect(screen.queryByText(/Premium/)).toBeNull();
  });

  test('does not offer the year file', async () => {
    await pressText('Reports');
    await screen.findByText('Open bills');

    expect(screen.queryByText(/Year file/)).toBeNull();
  });

  test('does not offer Excel', async () => {
    await pressText('Reports');
    await pressText('Customer summary');
    await screen.findByText('CSV');

    expect(screen.queryByText('Excel')).toBeNull();
  });

  test('refuses an account over the limit without naming Premium', async () => {
    await pressText('Settings');
    await pressText('Payment accounts');
    await pressButton('Add account');
    await typeText('Account name', 'Paytm');
    await pressButton('Save');

    expect(
      await screen.findByText(/has 2 active accounts\. Archive one/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/Premium/)).toBeNull();
  });
});
