import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import releaseConfig from '../../release.config.json';
import { findButton, pressButton, typeText } from './support/screen';

// Each of these takes long to evaluate on a cheap phone.
const mockEvaluated = [];
jest.mock('xlsx/dist/xlsx.mini.min.js', () => mockEvaluated.push('xlsx'));
jest.mock('react-native-vision-camera', () => mockEvaluated.push('camera'));
jest.mock('@sentry/react-native', () => mockEvaluated.push('sentry'));
jest.mock('transliteration', () => mockEvaluated.push('transliteration'));
jest.mock('firebase/app', () => mockEvaluated.push('firebase'));
jest.mock('firebase/auth', () => mockEvaluated.push('auth'));
jest.mock('firebase/firestore/lite', () => mockEvaluated.push('firestore'));
jest.mock('firebase/functions', () => mockEvaluated.push('functions'));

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
  const errors = jest.spyOn(console, 'error');
  await renderAsync(<Root />);
  await pressButton('Start my book');
  await typeText('Business name', 'Sample Stores');
  await typeText('Your name', 'Owner');
  await pressButton('Open my book');

  await pressButton('Add customer');
  await typeText('Name', 'Ramesh');
  await pressButton('Save');
  putBillInGallery();
  for (const name of ['Gave', '5', '00', 'Add photo', 'Choose from gallery'])
    await pressButton(name);
  await findButton('Photo 1 of 1');
  await pressButton('Save ₹500');
  // A release is handed no media store.
  await screen.findByText(/^Photos stay on this phone\./);
  await pressButton('Done');

  await screen.unmountAsync();
  await renderAsync(<Root />);
  expect(await findButton(/^Ramesh.*₹500/)).toBeOnTheScreen();
  expect(mockEvaluated).toEqual([]);

  for (const name of ['Cashbook', 'Expenses', 'Reports', 'Settings']) {
    fireEvent.press(screen.getByRole('tab', { name }));
    await screen.findByRole('heading', { name });
  }
  expect(errors).not.toHaveBeenCalled();
});
