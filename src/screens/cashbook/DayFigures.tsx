import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCOUNT_ICONS } from '../../components/accountIcons';
import { IconDisc } from '../../components/Avatar';
import { Band } from '../../components/Band';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import type { DaySummary } from '../../database';
import { useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { nameOf } from '../../i18n/bookWords';
import {
  formatInAndOut,
  listCashFigures,
  listCreditFigures,
  scopeName,
  type SummaryFigure,
} from '../../i18n/cashWords';

interface Props {
  day: DaySummary;
  /** Opens the same day of another cash account. */
  onOpenDrawer(accountId: string): void;
}

function FigureList({ figures }: { figures: SummaryFigure[] }): ReactNode {
  const { money } = useMoney();
  return (
    <View style={styles.list}>
      {figures.map(({ label, amountMinor, direction, isPart }, index) => (
        <View
          key={index}
          accessible
          testID="detail"
          style={[styles.row, isPart && styles.part]}
        >
          <Text
            variant={isPart ? 'detail' : 'body'}
            tone={isPart ? 'secondary' : 'plain'}
          >
            {label}
          </Text>
          <Text
            variant={isPart ? 'detail' : 'row'}
            tone={isPart ? 'secondary' : direction}
            style={styles.amount}
          >
            {money(amountMinor)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The figures of a day's summary, as the shared message has them. */
export function DayFigures({ day, onOpenDrawer }: Props): ReactNode {
  const { t } = useTranslation();
  const { money, currency } = useMoney();
  const { accounts, categories } = useCatalog();
  return (
    <>
      <Band title={scopeName(t, accounts, day.scope)} />
      <FigureList figures={listCashFigures(t, categories, day.summary)} />
      {day.otherAccounts.length > 0 && (
        <Band title={t('cashbook.summary.otherAccounts')} />
      )}
      {day.otherAccounts.map(({ account, summary }) => (
        <ListRow
          key={account.id}
          leading={<IconDisc icon={ACCOUNT_ICONS[account.kind]} />}
          title={nameOf(t, account)}
          details={formatInAndOut(t, summary, currency)}
          figure={money(summary.closingMinor)}
          {...(account.kind === 'cash' && {
            trailingIcon: 'chevron-right',
            onPress: () => onOpenDrawer(account.id),
          })}
        />
      ))}
      <Band title={t('common.parties.customer')} />
      <FigureList figures={listCreditFigures(t, day.credit)} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.gutter,
    paddingTop: 10,
  },
  part: { paddingTop: 2, paddingLeft: spacing.medium },
  amount: { marginLeft: 'auto' },
});
