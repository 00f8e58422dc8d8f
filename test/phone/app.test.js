import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import releaseConfig from '../../release.config.json';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Each of these takes long to evaluate on a cheap phone.
const mockEvaluated = [];
jest.mock('xlsx', () => mockEvaluated.push('xlsx'));
jest.mock('react-native-vision-camera', () => mockEvaluated.push('camera'));
jest.mock('@sentry/react-native', () => mockEvaluated.push('sentry'));
jest.mock('firebase/app', () => mockEvaluated.push('firebase'));
jest.mock('firebase/auth', () => mockEvaluated.push('auth'));
jest.mock('firebase/firestore/lite', () => mockEvaluated.push('firestore'));
jest.mock('firebase/functions', () => mockEvaluated.push('functions'));

// With a cold cache, Babel compiles React Native as the screens first draw.
jest.setTimeout(600_000);
const patiently = { timeout: 180_000 };
const control = name => screen.findByRole('button', { name }, patiently);
const press = async name => fireEvent.press(await control(name));
const type = async (label, text) =>
  fireEvent.changeText(
    await screen.findByLabelText(label, {}, patiently),
    text,
  );

function putBillInGallery() {
  const { ImagePicker, ImageResizer, ReactNativeFs } = NativeModules;
  const uri = 'file:///app/cache/bill.jpg';
  ReactNativeFs.disk.set('/app/cache/bill.jpg', 'bill');
  ImagePicker.launchImageLibrary.mockImplementation((_, done) =>
    done({ assets: [{ uri }] }),
  );
  ImageResizer.createResizedImage.mockResolvedValue({ uri, size: 4 });
}

let Root;
beforeAll(() => {
  Object.assign(releaseConfig, {
    firebase: { projectId: 'demo-gallabahi' },
    sentryDsn: null,
  });
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [name, getRoot] = register.mock.lastCall;
  expect(name).toBe('Gallabahi');
  Root = getRoot();
});

test('the release takes a shopkeeper through onboarding and a first entry, and has it after a restart, without loading xlsx, the camera or Firebase', async () => {
  // The book answers in its own time, as on a phone, so updates come outside act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  const errors = jest.spyOn(console, 'error');
  await renderAsync(<Root />);
  await type('Business name', 'Sample Stores');
  await type('Your name', 'Owner');
  await press('Start my book');

  await press('Add customer');
  await type('Name', 'Ramesh');
  await press('Save');
  putBillInGallery();
  for (const name of ['Gave', '5', '00', 'Add photo', 'Choose from gallery'])
    await press(name);
  await control('Photo 1 of 1');
  await press('Save ₹500');
  // A release is handed no media store.
  await screen.findByText(/^Photos stay on this phone\./, {}, patiently);
  await press('Done');

  await screen.unmountAsync();
  await renderAsync(<Root />);
  expect(await control(/^Ramesh.*₹500/)).toBeOnTheScreen();
  expect(mockEvaluated).toEqual([]);

  for (const name of ['Cashbook', 'Expenses', 'Reports', 'Settings']) {
    fireEvent.press(screen.getByRole('tab', { name }));
    await screen.findByRole('heading', { name }, patiently);
  }
  expect(errors).not.toHaveBeenCalled();
});
