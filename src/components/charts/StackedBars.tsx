import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { totalOf } from '../../domain/cash/shares';

interface Props {
  /** The room that each bar stands in the middle of. */
  columnWidth: number;
  height: number;
  /** Each bar's parts, from the bottom up. */
  bars: readonly (readonly {
    amountMinor: number;
    color: string;
    onPress(): void;
  }[])[];
}

const BAR_PART = 0.6;

/** Import it with `lazy`, so that launch does not load the chart library. */
export default function StackedBars({
  columnWidth,
  height,
  bars,
}: Props): ReactNode {
  const barWidth = columnWidth * BAR_PART;
  const gap = columnWidth - barWidth;
  return (
    <View style={{ marginLeft: gap / 2 }}>
      <BarChart
        width={columnWidth * bars.length - gap}
        height={height}
        maxValue={Math.max(...bars.map(totalOf))}
        barWidth={barWidth}
        spacing={gap}
        initialSpacing={0}
        endSpacing={0}
        disableScroll
        hideRules
        hideYAxisText
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisLabelsHeight={0}
        xAxisThickness={0}
        stackData={bars.map(parts => ({
          // The library reads a bar's first part, so an empty bar still needs one.
          stacks:
            parts.length === 0
              ? [{ value: 0 }]
              : parts.map(({ amountMinor, color, onPress }) => ({
                  value: amountMinor,
                  color,
                  onPress,
                })),
        }))}
      />
    </View>
  );
}
