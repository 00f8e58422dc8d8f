import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { useTranslation } from '../../hooks/useTranslation';
import { formatMoney } from '../../i18n/money';
import type { BookSummary } from '../../store/syncLink';
import type { Pair } from '../../sync/merge';

interface Props {
  books: Pair<BookSummary>;
}

/** Holds the largest amount at the usual text size. */
const CARD_WIDTH = 140;

/** The two books' figures side by side, or one above the other where they do not fit. */
export function BookTotals({ books }: Props): ReactNode {
  const { t } = useTranslation();
  const flexBasis = CARD_WIDTH * useWindowDimensions().fontScale;
  const card = (side: keyof Props['books']): ReactNode => {
    const book = books[side];
    const money = (minor: number) => formatMoney(minor, book.business.currency);
    const figures = [
      [t('common.standingTitle.customer'), money(book.toReceiveMinor)],
      [t('common.standingTitle.supplier'), money(book.toPayMinor)],
      [t('sync.link.cashInHand'), money(book.cashInHandMinor)],
      [t('sync.link.parties'), book.parties],
      [t('sync.link.entries'), book.entries],
    ];
    return (
      <View testID={`${side}Book`} style={[styles.card, { flexBasis }]}>
        <View style={styles.top}>
          <Text role="heading" variant="row" tone="primary">
            {t(`sync.link.sides.${side}`)}
          </Text>
          <Text variant="detail">{book.business.name}</Text>
        </View>
        {figures.map(([label, figure]) => (
          <View key={label} accessible>
            <Text variant="detail" tone="secondary">
              {label}
            </Text>
            <Text variant="row">{figure}</Text>
          </View>
        ))}
      </View>
    );
  };
  return (
    <View style={styles.cards}>
      {card('phone')}
      {card('cloud')}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    padding: spacing.gutter,
  },
  top: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.small,
    padding: spacing.small,
    borderWidth: 1,
    borderColor: colors.stripRule,
    borderRadius: radii.card,
  },
});
