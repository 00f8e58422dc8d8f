import { render, screen } from '@testing-library/react-native';
import Donut from '../../src/components/charts/Donut';
import StackedBars from '../../src/components/charts/StackedBars';
import { chartColors } from '../../src/constants/colors';

const parts = [300, 100].map((amountMinor, index) => ({
  amountMinor,
  color: chartColors[index],
  onPress: jest.fn(),
}));

jest.useFakeTimers();

test('the donut draws a slice in each colour', () => {
  render(<Donut size={140} slices={parts} />);
  for (const { color } of parts)
    expect(screen.UNSAFE_queryAllByProps({ fill: color })).not.toEqual([]);
});

test('the bars draw with no gradient package, and with one of them empty', () => {
  render(<StackedBars columnWidth={140} height={130} bars={[[], parts]} />);
  for (const { color } of parts)
    expect(JSON.stringify(screen.toJSON())).toContain(color);
});
