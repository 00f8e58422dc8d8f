import { type ReactNode, useState } from 'react';
import { Chip } from '../../components/Chip';
import { DaySheet } from '../../components/DaySheet';
import { saveBillRun } from '../../database';
import { addDays, type Day } from '../../domain/calendar/days';
import type { BillRun } from '../../domain/messages/billQueue';
import { useQuickWrite } from '../../hooks/useQuickWrite';
import { useTranslation } from '../../hooks/useTranslation';
import { dayName } from '../../i18n/dayWords';
import { useToday } from '../../store/today';

/** Sets the date that the bills of `run` ask to be paid by. It changes no entry's due date. */
export function PayByChip({ run }: { run: BillRun }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const write = useQuickWrite();
  const [isOpen, setIsOpen] = useState(false);
  const saveDay = (payByDay: Day | undefined): Promise<boolean> =>
    write(tx => saveBillRun(tx, run.month, { payByDay }));
  return (
    <>
      <Chip
        icon="calendar-clock"
        label={
          run.payByDay
            ? t('monthlyBills.payBy', { day: dayName(t, run.payByDay, today) })
            : t('monthlyBills.payByTitle')
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DaySheet
          title={t('monthlyBills.payByTitle')}
          value={run.payByDay ?? today}
          within={{ from: today }}
          shortcuts={[
            {
              label: t('monthlyBills.inAWeek'),
              onPress: () => saveDay(addDays(today, 7)),
            },
            {
              label: t('monthlyBills.noPayBy'),
              onPress: () => saveDay(undefined),
            },
          ]}
          onChoose={saveDay}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
