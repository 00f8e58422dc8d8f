import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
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
  const title = getEntryTitle(t, entry);
  const details = [
    dayName(t, date, today),
    getBillStatus(t, entry, today),
  ].filter(Boolean);
  return (
    <View style={[styles.row, isTicked && styles.ticked]}>
      <Touchable
        role="checkbox"
        aria-checked={isTicked}
        aria-label={[title, ...details, money(leftMinor)].join(', ')}
        onPress={() =>
          onChange(isTicked ? undefined : amountText(leftMinor, format))
        }
        style={styles.bill}
      >
        <Icon
          name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={sizes.headerIcon}
          tone="primary"
        />
        <View style={styles.columns}>
          <View style={styles.words}>
            <Text variant="row">{title}</Text>
            <Text
              variant="detail"
              tone={getBillDaysLate(entry, today) > 0 ? 'out' : 'secondary'}
            >
              {details.join(' · ')}
            </Text>
          </View>
          <Text variant="row">{money(leftMinor)}</Text>
        </View>
      </Touchable>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderColor: colors.rule },
  ticked: { backgroundColor: colors.band },
  bill: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  amount: {
    paddingLeft: spacing.gutter + sizes.headerIcon + spacing.medium,
    paddingRight: spacing.gutter,
    paddingBottom: spacing.medium,
  },
});
