import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ColumnCells } from '../../components/Columns';
import { DetailRow } from '../../components/DetailRow';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import type { LedgerTotals } from '../../database';
import type { PartyType } from '../../domain/records';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { balanceFigure, balanceWords } from '../../i18n/bookWords';
import { getColumnTitles } from './ledgerRowWords';

interface Props {
  type: PartyType;
  totals: LedgerTotals;
}

/** With larger text, the bar's second line would wrap and crowd out the list. */
const MAX_FONT_SCALE_FOR_NOTE = 1.2;

/** Totals the bills and the money paid. It opens the whole sum, with opening balances, returns and discounts. */
export function LedgerTotalBar({ type, totals }: Props): ReactNode {
  const { t } = useTranslation();
  const { money, currency } = useMoney();
  const { fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const titles = getColumnTitles(t, type);
  const figures = {
    out: money(totals.creditMinor),
    in: money(totals.paidMinor),
  };
  const adjusted =
    totals.adjustedMinor > 0 &&
    t('bills.adjustedTotal', { amount: money(totals.adjustedMinor) });
  const opening =
    totals.openingAddedMinor !== 0 &&
    t('bills.openingTotal', {
      amount: balanceFigure(t, totals.openingAddedMinor, currency),
    });
  // The bar has room for one line about what its columns leave out.
  const note = fontScale <= MAX_FONT_SCALE_FOR_NOTE && (adjusted || opening);
  const label = [
    t('bills.total'),
    `${titles.out} ${figures.out}`,
    `${titles.in} ${figures.in}`,
    adjusted || opening,
  ];
  return (
    <>
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        onPress={() => setIsOpen(true)}
        style={styles.bar}
      >
        <View style={note ? styles.textsWithNote : styles.texts}>
          <View style={styles.title}>
            <Text variant="row" tone="inverse">
              {t('bills.total')}
            </Text>
            <Icon name="chevron-up" size={18} tone="inverse" />
          </View>
          {note ? (
            <Text variant="detail" tone="inverse">
              {note}
            </Text>
          ) : null}
        </View>
        <ColumnCells values={figures} variant="row" tone="inverse" />
      </Touchable>
      {isOpen && (
        <Sheet title={t('bills.total')} onClose={() => setIsOpen(false)}>
          {totals.openingAddedMinor !== 0 && (
            <DetailRow
              label={t('common.reasons.opening')}
              value={balanceFigure(t, totals.openingAddedMinor, currency)}
            />
          )}
          <DetailRow label={titles.out} value={figures.out} tone="out" />
          <DetailRow label={titles.in} value={figures.in} tone="in" />
          {totals.adjustedMinor > 0 && (
            <DetailRow
              label={t('reports.columns.adjusted')}
              value={money(totals.adjustedMinor)}
            />
          )}
          <DetailRow
            label={t('entry.balanceNow')}
            value={balanceWords(t, type, totals.closingMinor, currency)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.gutter,
    paddingVertical: spacing.tiny,
    backgroundColor: colors.primary,
  },
  texts: { flexGrow: 1 },
  textsWithNote: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
