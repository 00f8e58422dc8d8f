import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/Field';
import { SelectableRow } from '../../components/SelectableRow';
import { colors } from '../../constants/colors';
import { sizes, spacing } from '../../constants/layout';
import type { BillLine } from '../../database';
import { getBillDaysLate } from '../../domain/ledger/bills';
import { amountText } from '../../domain/money/typedAmount';
import { useAmountFormat, useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { dayName } from '../../i18n/dayWords';
import { useToday } from '../../store/today';
import { getBillStatus, getEntryTitle } from './entryFacts';

interface Props {
  line: BillLine;
  /** The typed amount for the bill. Undefined while the bill is not ticked. */
  amount: string | undefined;
  error: string | undefined;
  onChange(amount: string | undefined): void;
}

export function BillChoiceRow({
  line: { entry, date, leftMinor },
  amount,
  error,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const format = useAmountFormat();
  const today = useToday();
  const isTicked = amount !== undefined;
  const status = getBillStatus(t, entry, today);
  const isLate = getBillDaysLate(entry, today) > 0;
  return (
    <>
      <SelectableRow
        role="checkbox"
        isSelected={isTicked}
        title={getEntryTitle(t, entry)}
        details={[dayName(t, date, today), !isLate && status]}
        alert={isLate && status}
        figure={money(leftMinor)}
        onPress={() =>
          onChange(isTicked ? undefined : amountText(leftMinor, format))
        }
      />
      {isTicked && (
        <View style={styles.amount}>
          <Field
            label={t('entry.bills.amount')}
            inputMode="decimal"
            selectTextOnFocus
            value={amount}
            error={error}
            onChangeText={onChange}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amount: {
    paddingLeft: spacing.gutter + sizes.headerIcon + spacing.medium,
    paddingRight: spacing.gutter,
    paddingBottom: spacing.medium,
    backgroundColor: colors.strip,
  },
});
