import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { StripFigure } from '../../components/Strip';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/layout';
import type { PeriodChoice } from '../../domain/calendar/periods';
import { RESULT_FIGURES, type TradingTotals } from '../../domain/cash/trading';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';

interface Props {
  period: PeriodChoice;
  /** Undefined until they are read. */
  totals: TradingTotals | undefined;
  /** Shown beside the headline. */
  children?: ReactNode;
}

/** The top of a Strip: sales less costs, and its three figures, each of which opens its entries. */
export function TradingSummary({ period, totals, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useMoney();
  const [isExplaining, setIsExplaining] = useState(false);
  const figures = RESULT_FIGURES.map(name => ({
    name,
    label: t(`daybook.filters.${name}`),
    amount: totals ? money(totals.amountsMinor[name]) : '–',
  }));
  return (
    <>
      <StripFigure
        label={t('reports.trading.result')}
        figure={totals ? money(totals.resultMinor) : '–'}
        tone={totals && totals.resultMinor < 0 ? 'out' : 'plain'}
        link={{
          label: t('reports.trading.explain'),
          icon: 'information-outline',
          onPress: () => setIsExplaining(true),
        }}
      >
        {children}
      </StripFigure>
      <View style={styles.figures}>
        {figures.map(({ name, label, amount }) => (
          <Touchable
            key={name}
            aria-label={`${label}, ${amount}`}
            onPress={() => navigate('AllEntries', { period, filter: name })}
            style={styles.figure}
          >
            <View style={styles.label}>
              <Text variant="detail" tone="secondary">
                {label}
              </Text>
              <Icon name="chevron-right" size={16} tone="secondary" />
            </View>
            <Text variant="row">{amount}</Text>
          </Touchable>
        ))}
      </View>
      {isExplaining && (
        <Sheet
          title={t('reports.trading.explain')}
          onClose={() => setIsExplaining(false)}
        >
          {figures.map(({ name, label, amount }) => (
            <ListRow
              key={name}
              title={label}
              details={[t(`reports.trading.rules.${name}`)]}
              figure={amount}
            />
          ))}
          <Notice
            inset
            message={`${t('reports.trading.leftOut')} ${t('reports.trading.notProfit')}`}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.small,
    paddingBottom: spacing.tiny,
  },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '30%',
    justifyContent: 'center',
  },
  label: { flexDirection: 'row', alignItems: 'center' },
});
