import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ColumnBand } from '../../components/Columns';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import type { CashbookLine, CheckedCount } from '../../database';
import { useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { nameIn } from '../../i18n/bookWords';
import { getCashColumnTitles } from '../../i18n/cashWords';
import { dayHeading } from '../../i18n/dayWords';
import { useToday } from '../../store/today';

interface Props {
  /** The day's newest line. */
  line: CashbookLine;
  /** The list's first band carries the column titles. */
  isFirst: boolean;
  showsAccount: boolean;
}

/** Marks a closed day, and opens its summary. */
function CountBand({
  count: { accountId, date, countedMinor, isCurrent },
  titles,
}: {
  count: CheckedCount;
  titles: (string | false)[];
}): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { money } = useMoney();
  const texts = [
    ...titles.filter(Boolean),
    t('cashbook.counted', { amount: money(countedMinor) }),
    ...(isCurrent ? [] : [t('cashbook.changedSince')]),
  ];
  return (
    <Touchable
      aria-label={[...texts, t('cashbook.summary.title')].join(', ')}
      onPress={() => navigate('DaySummary', { accountId, date })}
      style={styles.count}
    >
      <Icon
        name={isCurrent ? 'check-circle' : 'alert-outline'}
        size={16}
        tone={isCurrent ? 'in' : 'out'}
      />
      <Text variant="label" tone="secondary" style={styles.text}>
        {texts.join(' · ')}
      </Text>
      <Icon name="chevron-right" tone="primary" />
    </Touchable>
  );
}

/** The heading of a day in the cashbook: what it opened with or, once it is closed, what was counted. */
export function DayBand({ line, isFirst, showsAccount }: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { accounts } = useCatalog();
  const { date, counts, openedMinor } = line;
  const heading = dayHeading(t, date, useToday());
  const hasHeading = isFirst || counts.length === 0;
  return (
    <>
      {hasHeading && (
        <ColumnBand
          title={heading}
          note={
            openedMinor !== undefined &&
            t('cashbook.opened', { amount: money(openedMinor) })
          }
          values={isFirst ? getCashColumnTitles(t) : undefined}
        />
      )}
      {counts.map(count => (
        <CountBand
          key={count.accountId}
          count={count}
          titles={[
            hasHeading ? t('cashbook.summary.closed') : heading,
            showsAccount && nameIn(t, accounts, count.accountId),
          ]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.medium,
    backgroundColor: colors.band,
  },
  text: { flex: 1 },
});
