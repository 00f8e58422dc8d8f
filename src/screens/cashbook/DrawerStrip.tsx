import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { Strip, StripFigure } from '../../components/Strip';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { active, type Drawer } from '../../database';
import { addDays } from '../../domain/calendar/days';
import type { Count } from '../../domain/records';
import { useCatalog } from '../../hooks/useBook';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { nameOf } from '../../i18n/bookWords';
import { dayHeading, dayName } from '../../i18n/dayWords';
import { useToday } from '../../store/today';

interface Props {
  drawer: Drawer;
  onChange(drawer: Drawer): void;
  expectedMinor: number;
  earlierCount?: Count;
}

/** What the book expects, with the choice of day, for a shop that shuts after midnight, and of cash account. */
export function DrawerStrip({
  drawer,
  onChange,
  expectedMinor,
  earlierCount,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const today = useToday();
  const [isChoosingDay, setChoosingDay] = useState(false);
  const accounts = active(useCatalog().accounts).filter(
    ({ kind }) => kind === 'cash',
  );
  const days = [...new Set([today, addDays(today, -1), drawer.date])];
  return (
    <Strip>
      <StripFigure
        label={t('cashbook.close.expected')}
        figure={money(expectedMinor)}
      >
        <Chip
          look="outline"
          name={t('cashbook.close.day')}
          label={dayHeading(t, drawer.date, today)}
          trailingIcon="chevron-down"
          onPress={() => setChoosingDay(true)}
        />
      </StripFigure>
      {earlierCount && (
        <Text variant="detail" tone="secondary" style={styles.earlierCount}>
          {t('cashbook.close.replaces', {
            amount: money(earlierCount.countedMinor),
          })}
        </Text>
      )}
      {accounts.length > 1 && (
        <ChoiceRow
          icon="wallet-outline"
          name={t('cashbook.close.drawer')}
          choices={accounts.map(account => ({
            value: account.id,
            label: nameOf(t, account),
          }))}
          value={drawer.accountId}
          onChange={accountId => onChange({ ...drawer, accountId })}
        />
      )}
      {isChoosingDay && (
        <ChoiceSheet
          title={t('cashbook.close.day')}
          choices={days.map(value => ({
            value,
            label: dayHeading(t, value, today),
            detail: dayName(t, value),
          }))}
          value={drawer.date}
          onChoose={date => onChange({ ...drawer, date })}
          onClose={() => setChoosingDay(false)}
        />
      )}
    </Strip>
  );
}

const styles = StyleSheet.create({
  earlierCount: { paddingBottom: spacing.small },
});
