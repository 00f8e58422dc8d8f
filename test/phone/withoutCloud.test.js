import { fireEvent, screen } from '@testing-library/react-native';
import { openShop } from '../unit/support/books';
import { renderApp } from './support/app';
import { pressButton } from './support/screen';

test('a build with no Firebase project and no billing says so, and offers nothing to buy', async () => {
  const { storage } = await openShop();
  await renderApp(storage);

  await screen.findByText('Ramesh');
  expect(screen.queryByText(/Sign in/)).toBeNull();
  fireEvent.press(await screen.findByText('Settings'));
  fireEvent.press(await screen.findByText('Cloud account'));
  expect(
    await screen.findByText('Your book stays on this phone'),
  ).toBeOnTheScreen();

  await pressButton('Back');
  fireEvent.press(await screen.findByText('Free plan'));
  expect(
    await screen.findByText(/^Purchases are not available/),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Get Premium|Restore purchase/)).toBeNull();
});
