import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { chartColors, colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import type { TradingMonth } from '../../database';
import type { Month } from '../../domain/calendar/days';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { formatMonthAbbreviation, monthName } from '../../i18n/dayWords';

interface Props {
  months: readonly TradingMonth[];
  selectedMonth: Month;
  onSelect(month: Month): void;
}

const MAX_BAR_HEIGHT = 88;
/** So that a small amount does not look like none. */
const MIN_BAR_HEIGHT = 2;

/** Sales beside costs for each month. It is drawn with plain views, so that the tab opens without the chart library. */
export function TrendChart({
  months,
  selectedMonth,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const series = [
    {
      label: t('daybook.filters.sales'),
      style: styles.sales,
      getAmountMinor: (totals: TradingMonth) => totals.amountsMinor.sales,
    },
    {
      label: t('reports.trading.costs'),
      style: styles.costs,
      getAmountMinor: (totals: TradingMonth) => totals.costsMinor,
    },
  ];
  const maxMinor = Math.max(
    ...series.flatMap(({ getAmountMinor }) => months.map(getAmountMinor)),
  );
  if (maxMinor <= 0)
    return (
      <Text variant="detail" tone="secondary" centered style={styles.empty}>
        {t('reports.trading.empty')}
      </Text>
    );

  const getBarHeight = (amountMinor: number): number =>
    amountMinor > 0
      ? Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * amountMinor) / maxMinor)
      : 0;
  const describeMonth = (totals: TradingMonth): string =>
    [
      monthName(t, totals.month),
      ...series.map(
        ({ label, getAmountMinor }) =>
          `${label} ${money(getAmountMinor(totals))}`,
      ),
    ].join(', ');
  return (
    <View style={styles.chart}>
      <View
        role="radiogroup"
        aria-label={t('cashbook.month')}
        style={styles.months}
      >
        {months.map(totals => {
          const isSelected = totals.month === selectedMonth;
          return (
            <Touchable
              key={totals.month}
              role="radio"
              aria-checked={isSelected}
              aria-label={describeMonth(totals)}
              onPress={() => onSelect(totals.month)}
              style={[styles.month, isSelected && styles.selected]}
            >
              <View style={styles.bars}>
                {series.map(({ label, style, getAmountMinor }) => (
                  <View
                    key={label}
                    style={[
                      styles.bar,
                      style,
                      { height: getBarHeight(getAmountMinor(totals)) },
                    ]}
                  />
                ))}
              </View>
              <Text
                variant="tab"
                tone={isSelected ? 'plain' : 'secondary'}
                centered
              >
                {formatMonthAbbreviation(t, totals.month)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.legend}>
        {series.map(({ label, style }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.swatch, style]} />
            <Text variant="detail" tone="secondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { padding: spacing.large },
  chart: { padding: spacing.small, gap: spacing.tiny },
  months: { flexDirection: 'row' },
  month: {
    flex: 1,
    gap: 2,
    paddingVertical: spacing.tiny,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.strip },
  bars: {
    height: MAX_BAR_HEIGHT + 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  bar: { width: 15, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  sales: { backgroundColor: chartColors.categories[0] },
  costs: { backgroundColor: chartColors.categories[1] },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.medium,
  },
  legendItem: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
  },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
