import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { openShop } from '../unit/support/books';
import { renderApp } from './support/app';
import { pressButton } from './support/screen';

const SCREEN_HEIGHT = Dimensions.get('screen').height;
const KEYBOARD_HEIGHT = 280;
const CONTENT_HEIGHT = 500;
const HEIGHT_ABOVE_KEYBOARD = 320;

// In a debug build, Reanimated warns about each dependency list that bottom-sheet passes it.
jest.spyOn(console, 'warn').mockReturnValue();

function findAncestor(element, predicate) {
  const { parent } = element;
  return predicate(parent.props) ? parent : findAncestor(parent, predicate);
}

function emitKeyboardShown() {
  const endCoordinates = {
    height: KEYBOARD_HEIGHT,
    screenY: SCREEN_HEIGHT - KEYBOARD_HEIGHT,
  };
  for (const name of ['keyboardWillShow', 'keyboardDidShow'])
    DeviceEventEmitter.emit(name, { endCoordinates });
}

test('the reminder sheet fills the height that the keyboard leaves', async () => {
  const { storage, add } = await openShop();
  await add({ id: 'sale', kind: 'credit', partyId: 'ram', amountMinor: 500 });
  await renderApp(storage);
  await pressButton(/^Ramesh/);
  await pressButton('Remind');
  const input = await screen.findByLabelText('Message');
  const content = findAncestor(
    input,
    props => props.jestAnimatedStyle && !props.contentContainerStyle,
  );
  const resizeContainer = height =>
    fireEvent(content, 'layout', { nativeEvent: { layout: { height } } });
  const waitForVisibleHeight = expected =>
    waitFor(
      () => {
        const { height, paddingBottom } = getAnimatedStyle(content);
        expect(height - paddingBottom).toBeCloseTo(expected);
      },
      { timeout: 30_000 },
    );
  resizeContainer(HEIGHT_ABOVE_KEYBOARD + KEYBOARD_HEIGHT);
  fireEvent(input, 'contentSizeChange', 360, CONTENT_HEIGHT);
  await waitForVisibleHeight(CONTENT_HEIGHT);

  fireEvent(input, 'focus', { nativeEvent: { target: 1 } });
  await act(async () => emitKeyboardShown());
  resizeContainer(HEIGHT_ABOVE_KEYBOARD);

  await waitForVisibleHeight(HEIGHT_ABOVE_KEYBOARD);
});
