import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
} from 'react-native';
import { openShop } from '../unit/support/books';
import { renderApp } from './support/app';
import { findButton, pressButton } from './support/screen';

const WINDOW = { x: 0, y: 0, width: 360, height: 640 };
const KEYBOARD_HEIGHT = 280;

function showKeyboard() {
  const endCoordinates = {
    height: KEYBOARD_HEIGHT,
    screenY: WINDOW.height - KEYBOARD_HEIGHT,
  };
  if (Platform.OS === 'ios')
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates });
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates });
}

beforeEach(async () => {
  const { storage } = await openShop();
  await renderApp(storage);
  for (const name of [/^Ramesh/, 'Gave', '5']) await pressButton(name);
});

describe('the keyboard', () => {
  afterEach(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  test('pads the whole app by its height', async () => {
    const container = screen
      .UNSAFE_getByType(KeyboardAvoidingView)
      .findByType('View');
    fireEvent(container, 'layout', {
      persist() {},
      nativeEvent: { layout: WINDOW },
    });

    showKeyboard();

    await waitFor(() =>
      expect(container).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT }),
    );
  });

  test('replaces the keypad and leaves Save visible', async () => {
    await act(async () => showKeyboard());

    expect(screen.queryByRole('button', { name: '5' })).toBeNull();
    expect(await findButton('Save ₹5')).toBeVisible();
  });

  if (Platform.OS === 'android')
    test('is dismissed when the amount field takes the focus', async () => {
      const dismiss = jest.spyOn(Keyboard, 'dismiss');
      await act(async () => showKeyboard());

      fireEvent(screen.getByLabelText('Amount'), 'focus');

      expect(dismiss).toHaveBeenCalledTimes(1);
    });
});
