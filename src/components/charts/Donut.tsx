import type { ReactNode } from 'react';
import { PieChart } from 'react-native-gifted-charts';
import { colors } from '../../constants/colors';

interface Props {
  size: number;
  slices: readonly { amountMinor: number; color?: string }[];
}

const HOLE = 0.74;

/** Import it with `lazy`, so that launch does not load the chart library. */
export default function Donut({ size, slices }: Props): ReactNode {
  return (
    <PieChart
      donut
      radius={size / 2}
      innerRadius={(size / 2) * HOLE}
      innerCircleColor={colors.surface}
      data={slices.map(({ amountMinor, color }) => ({
        value: amountMinor,
        color,
      }))}
    />
  );
}
