import { type ReactNode, useState } from 'react';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { MenuRow } from '../../components/ListRow';
import { saveBusiness } from '../../database';
import { getYearStartMonth } from '../../domain/calendar/financialYear';
import { useBusiness } from '../../hooks/useBook';
import { useQuickWrite } from '../../hooks/useQuickWrite';
import { useTranslation } from '../../hooks/useTranslation';
import { listMonthNames } from '../../i18n/dayWords';

/** Shows and changes the first month of the financial year. */
export function YearStartRow(): ReactNode {
  const { t } = useTranslation();
  const write = useQuickWrite();
  const currentMonth = getYearStartMonth(useBusiness());
  const [isOpen, setIsOpen] = useState(false);
  const monthNames = listMonthNames(t);
  return (
    <>
      <MenuRow
        icon="calendar-start"
        title={t('reports.year.start')}
        detail={monthNames[currentMonth - 1]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('reports.year.start')}
          choices={monthNames.map((label, index) => ({
            value: index + 1,
            label,
          }))}
          value={currentMonth}
          onChoose={yearStartMonth =>
            write(tx => saveBusiness(tx, { yearStartMonth }))
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
