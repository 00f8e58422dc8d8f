import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { Icon } from '../../components/Icon';
import { QueryState } from '../../components/QueryState';
import { StripRow } from '../../components/Strip';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { entriesByMonth } from '../../database';
import {
  addMonths,
  ALL_TIME,
  type Month,
  monthOf,
} from '../../domain/calendar/days';
import { useBookQuery } from '../../hooks/useBookQuery';
import { monthName } from '../../i18n/dayWords';
import { useToday } from '../../store/today';

interface Props {
  month: Month;
  onChange(month: Month): void;
}

function MonthSheet({
  month,
  onChange,
  onClose,
}: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const thisMonth = useToday(monthOf);
  const used = useBookQuery(tx => entriesByMonth(tx), []);
  const usedMonths = used.data?.map(each => each.month) ?? [];
  const months = [...new Set([thisMonth, month, ...usedMonths])].sort();
  return (
    <ChoiceSheet
      title={t('cashbook.month')}
      choices={months
        .reverse()
        .map(value => ({ value, label: monthName(t, value) }))}
      value={month}
      onChoose={onChange}
      onClose={onClose}
    >
      <QueryState query={used} />
    </ChoiceSheet>
  );
}

/** A row of a Strip that picks a month from a list, or steps to the one before or after. */
export function MonthRow(props: Props): ReactNode {
  const { month, onChange } = props;
  const { t } = useTranslation();
  const thisMonth = useToday(monthOf);
  const [open, setOpen] = useState(false);
  const step = (months: 1 | -1, disabled: boolean): ReactNode => (
    <Touchable
      aria-label={t(
        months > 0 ? 'cashbook.laterMonth' : 'cashbook.earlierMonth',
      )}
      disabled={disabled}
      onPress={() => onChange(addMonths(month, months))}
      style={[styles.step, disabled && styles.disabled]}
    >
      <Icon name={months > 0 ? 'arrow-right' : 'arrow-left'} tone="primary" />
    </Touchable>
  );
  return (
    <View style={styles.row}>
      <View style={styles.month}>
        <StripRow
          icon="calendar"
          name={t('cashbook.month')}
          value={monthName(t, month)}
          onPress={() => setOpen(true)}
        />
      </View>
      <View style={styles.steps}>
        {step(-1, month <= monthOf(ALL_TIME.from))}
        {step(1, month >= thisMonth)}
      </View>
      {open && <MonthSheet {...props} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  month: { flex: 1 },
  steps: {
    flexDirection: 'row',
    paddingLeft: spacing.gutter,
    borderTopWidth: 1,
    borderColor: colors.stripRule,
  },
  step: { alignItems: 'flex-end', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
});
