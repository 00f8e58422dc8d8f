import { lazy, type ReactNode, Suspense, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { chartColors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { groupTail, totalOf } from '../../domain/cash/shares';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { Text } from '../Text';
import { type LegendItem, LegendRow } from './LegendRow';

interface Props {
  /** What the picture shows, for a screen reader. */
  label: string;
  /** Largest first. */
  items: readonly LegendItem[];
}

const Donut = lazy(() => import('./Donut'));

const SIZE = 140;
/** The legend drops under the ring unless it has this much room beside it. */
const LEGEND_WIDTH = { short: 130, long: 190 };
/** A total with more characters than this is long: it is set smaller, to stay inside the ring. */
const SHORT_TOTAL = 9;

const coloured = (items: readonly LegendItem[]) =>
  items.map((item, index) => ({
    ...item,
    color: chartColors.categories[index] ?? chartColors.rest,
  }));

/** A ring around its total, with a legend. The smallest parts share a slice, whose row opens to list them. */
export function DonutChart({ label, items }: Props): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [tailOpen, setTailOpen] = useState(false);
  const total = useMoney().money(totalOf(items));
  const isLong = total.length > SHORT_TOTAL;
  const legendWidth = LEGEND_WIDTH[isLong ? 'long' : 'short'] * fontScale;
  const { head, tail } = groupTail(items, chartColors.categories.length + 1);
  const grouped = tail
    ? [
        ...head,
        {
          ...tail,
          name: t('expenses.tail', { more: tail.count }),
          onPress: () => setTailOpen(true),
        },
      ]
    : head;
  return (
    <View style={styles.chart}>
      <View
        accessible
        role="figure"
        aria-label={`${label}, ${total}`}
        style={styles.ring}
      >
        <Suspense>
          <Donut size={SIZE} slices={coloured(grouped)} />
        </Suspense>
        <View style={[StyleSheet.absoluteFill, styles.centre]}>
          <Text variant="detail" tone="secondary" allowFontScaling={false}>
            {t('expenses.total')}
          </Text>
          <Text variant={isLong ? 'tab' : 'title'} allowFontScaling={false}>
            {total}
          </Text>
        </View>
      </View>
      <View style={[styles.legend, { flexBasis: legendWidth }]}>
        {coloured(tailOpen ? items : grouped).map((item, index) => (
          <LegendRow key={index} narrow {...item} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
  },
  ring: { width: SIZE, height: SIZE },
  centre: { alignItems: 'center', justifyContent: 'center' },
  legend: { flexGrow: 1, flexShrink: 1 },
});
