import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import {
  type AccountBalances,
  type AccountScope,
  active,
} from '../../database';
import type { Month } from '../../domain/calendar/days';
import { useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { nameOf } from '../../i18n/bookWords';
import type { ChosenScope } from '../accounts/useAccountScope';
import { MonthStepper } from './MonthStepper';

export interface CashFilterProps extends ChosenScope {
  month: Month;
  setMonth(month: Month): void;
}

interface Props extends CashFilterProps {
  /** Puts its balance on the other account's chip. */
  balances?: AccountBalances;
}

/** The last row of a Strip: cash and one other account, each a tap away, and the month. */
export function CashFilters({
  scope,
  setScope,
  account,
  month,
  setMonth,
  balances,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { accounts } = useCatalog();
  const other = account ?? active(accounts).find(({ kind }) => kind !== 'cash');
  const balance = balances?.accounts.find(({ id }) => id === other?.id);

  const renderChip = (
    label: string,
    value: AccountScope,
    isSelected: boolean,
    figure?: string,
  ): ReactNode => (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={figure ? `${label}, ${figure}` : label}
      onPress={() => !isSelected && setScope(value)}
      style={[
        styles.chip,
        value !== 'cash' && styles.shrinking,
        isSelected && styles.selected,
      ]}
    >
      <Text variant="label" tone={isSelected ? 'inverse' : 'plain'} centered>
        {figure ? `${label} ${figure}` : label}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.filters}>
      {other && (
        <View
          role="radiogroup"
          aria-label={t('accounts.account')}
          style={styles.chips}
        >
          {renderChip(t('accounts.kinds.cash'), 'cash', scope === 'cash')}
          {renderChip(
            nameOf(t, other),
            { accountId: other.id },
            other === account,
            balance && money(balance.balanceMinor),
          )}
        </View>
      )}
      <MonthStepper month={month} onChange={setMonth} />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    paddingBottom: spacing.small,
  },
  chips: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: spacing.tiny,
  },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  shrinking: { flexShrink: 1 },
  selected: { backgroundColor: colors.primary },
});
