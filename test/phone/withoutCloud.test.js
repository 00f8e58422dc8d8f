import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import App from '../../App';
import { createPhoneCloud } from '../../src/services/phone/cloud';
import { createPhoneDevice } from '../../src/services/phone/device';
import { openShop } from '../unit/support/books';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.setTimeout(600_000);

const words = text => screen.findByText(text, {}, { timeout: 180_000 });

test('a build with no Firebase project and no billing says so, and offers nothing to buy', async () => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
  const { storage } = await openShop();
  const device = createPhoneDevice({ report: jest.fn() });
  await renderAsync(
    <App services={{ ...device, storage, ...createPhoneCloud(null) }} />,
  );

  await words('Ramesh');
  expect(screen.queryByText(/Sign in/)).toBeNull();
  fireEvent.press(await words('Settings'));
  fireEvent.press(await words('Cloud account'));
  expect(await words('Your book stays on this phone')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await words('Free plan'));
  expect(await words(/^Purchases are not available/)).toBeOnTheScreen();
  expect(screen.queryByText(/Get Premium|Restore purchase/)).toBeNull();
});
