import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { BlankScreen } from '../../src/components/BlankScreen';

function renderAndWait(elapsedMs) {
  render(
    <SafeAreaInsetsContext value={{ top: 24 }}>
      <BlankScreen>
        <Text>Still loading</Text>
      </BlankScreen>
    </SafeAreaInsetsContext>,
  );
  act(() => jest.advanceTimersByTime(elapsedMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a screen that has loaded for 100 ms is blank', () => {
  renderAndWait(100);
  expect(screen.queryByText('Still loading')).toBeNull();
});

test('a screen that has loaded for 500 ms says so', () => {
  renderAndWait(500);
  expect(screen.getByText('Still loading')).toBeOnTheScreen();
});
