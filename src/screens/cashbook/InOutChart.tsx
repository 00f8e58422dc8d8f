import { Fragment, lazy, type ReactNode, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { Band } from '../../components/Band';
import { LegendRow } from '../../components/charts/LegendRow';
import { Text } from '../../components/Text';
import { chartColors, colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import type { CashSummary, Flow } from '../../domain/cash/cashflow';
import { totalOf, withPercents } from '../../domain/cash/shares';
import { useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { flowName } from '../../i18n/cashWords';

interface Props {
  summary: CashSummary;
  onOpen(flow: Flow): void;
}

const StackedBars = lazy(() => import('../../components/charts/StackedBars'));

const COLUMN_WIDTH = 140;
const BARS_HEIGHT = 130;
const SIDES = [
  { direction: 'in', list: 'sources' },
  { direction: 'out', list: 'spending' },
] as const;

/** In against out as two bars, and each one's parts as rows. */
export function InOutChart({ summary, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { categories } = useCatalog();
  const sides = SIDES.map(side => ({
    ...side,
    total: money(totalOf(summary[side.list])),
    parts: withPercents(summary[side.list]).map((part, index) => ({
      ...part,
      name: flowName(t, categories, part.flow),
      color: chartColors[side.direction][index] ?? chartColors.rest,
      onPress: () => onOpen(part.flow),
    })),
  }));
  return (
    <>
      <View
        accessible
        role="figure"
        aria-label={t('cashbook.chart.picture')}
        style={styles.chart}
      >
        <View style={styles.bars}>
          <Suspense>
            <StackedBars
              columnWidth={COLUMN_WIDTH}
              height={BARS_HEIGHT}
              bars={sides.map(({ parts }) => parts)}
            />
          </Suspense>
        </View>
        <View style={styles.captions}>
          {sides.map(({ direction, total }) => (
            <Text
              key={direction}
              variant="row"
              tone={direction}
              centered
              style={styles.caption}
            >
              {t(`cashbook.figures.${direction}`)} {total}
            </Text>
          ))}
        </View>
      </View>
      {sides
        .filter(({ parts }) => parts.length > 0)
        .map(({ list, total, parts }) => (
          <Fragment key={list}>
            <Band title={t(`cashbook.chart.${list}`)} aside={total} />
            <View style={styles.legend}>
              {parts.map(part => (
                <LegendRow
                  key={part.flow}
                  trailingIcon="chevron-right"
                  {...part}
                />
              ))}
            </View>
          </Fragment>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  chart: {
    alignSelf: 'center',
    width: SIDES.length * COLUMN_WIDTH,
    paddingVertical: spacing.small,
  },
  bars: { height: BARS_HEIGHT + spacing.small, overflow: 'hidden' },
  captions: {
    flexDirection: 'row',
    paddingTop: spacing.tiny,
    borderTopWidth: 1,
    borderColor: colors.stripRule,
  },
  caption: { flex: 1 },
  legend: { paddingHorizontal: spacing.gutter },
});
