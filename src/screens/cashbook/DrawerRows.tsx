import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../components/ChoiceRow';
import { StripColumns } from '../../components/StripColumns';
import { active, type Drawer } from '../../database';
import { addDays } from '../../domain/calendar/days';
import { useCatalog } from '../../hooks/useBook';
import { nameOf } from '../../i18n/bookWords';
import { dayHeading, dayName } from '../../i18n/dayWords';
import { useToday } from '../../store/today';

interface Props {
  drawer: Drawer;
  onChange(drawer: Drawer): void;
}

/** Rows of a Strip: which day, for a shop that shuts after midnight, and which cash account, where there are several. */
export function DrawerRows({ drawer, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const accounts = active(useCatalog().accounts).filter(
    ({ kind }) => kind === 'cash',
  );
  return (
    <StripColumns>
      <ChoiceRow
        icon="calendar"
        name={t('cashbook.close.day')}
        choices={[...new Set([today, addDays(today, -1), drawer.date])].map(
          value => ({
            value,
            label: dayHeading(t, value, today),
            detail: dayName(t, value),
          }),
        )}
        value={drawer.date}
        onChange={date => onChange({ ...drawer, date })}
      />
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
    </StripColumns>
  );
}
