import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from '../../src/components/List';

jest.useFakeTimers();

const renderItem = ({ item }) => <Text>{item}</Text>;

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('a list ignores a layout event for a row that a search has just removed', () => {
  render(<List data={['Asha', 'Ramesh']} renderItem={renderItem} />);
  const onRemovedRowLayout = findLayoutHandler(screen.getByText('Ramesh'));
  screen.rerender(<List data={['Asha']} renderItem={renderItem} />);

  const layout = { x: 0, y: 60, width: 360, height: 60 };
  act(() => onRemovedRowLayout({ nativeEvent: { layout } }));

  expect(screen.getByText('Asha')).toBeOnTheScreen();
});
