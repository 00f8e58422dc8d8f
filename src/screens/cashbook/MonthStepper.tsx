import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { Icon } from '../../components/Icon';
import { QueryState } from '../../components/QueryState';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../constants/colors';
import { radii } from '../../constants/layout';
import { entriesByMonth } from '../../database';
import {
  addMonths,
  ALL_TIME,
  type Month,
  monthOf,
} from '../../domain/calendar/days';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { formatShortMonth, monthName } from '../../i18n/dayWords';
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
  const query = useBookQuery(tx => entriesByMonth(tx), []);
  const earlierMonths = (query.data ?? [])
    .map(each => each.month)
    .filter(each => each < thisMonth);
  const months = [...new Set([thisMonth, month, ...earlierMonths])].sort();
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
      <QueryState query={query} />
    </ChoiceSheet>
  );
}

/** Steps to the month before or after, or picks one from a list. */
export function MonthStepper(props: Props): ReactNode {
  const { month, onChange } = props;
  const { t } = useTranslation();
  const thisMonth = useToday(monthOf);
  const [isOpen, setOpen] = useState(false);
  const renderStep = (months: 1 | -1, disabled: boolean): ReactNode => (
    <Touchable
      aria-label={t(
        months > 0 ? 'cashbook.laterMonth' : 'cashbook.earlierMonth',
      )}
      disabled={disabled}
      onPress={() => onChange(addMonths(month, months))}
      style={[styles.part, disabled && styles.disabled]}
    >
      <Icon
        name={months > 0 ? 'chevron-right' : 'chevron-left'}
        tone="primary"
      />
    </Touchable>
  );
  return (
    <View style={styles.stepper}>
      {renderStep(-1, month <= monthOf(ALL_TIME.from))}
      <Touchable
        aria-label={`${t('cashbook.month')}: ${monthName(t, month)}`}
        onPress={() => setOpen(true)}
        style={[styles.part, styles.month]}
      >
        <Text variant="label">{formatShortMonth(t, month)}</Text>
      </Touchable>
      {renderStep(1, month >= thisMonth)}
      {isOpen && <MonthSheet {...props} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  part: { alignItems: 'center', justifyContent: 'center' },
  month: { flexGrow: 1 },
  disabled: { opacity: 0.3 },
});
