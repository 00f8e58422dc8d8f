import { type ReactNode, useState } from 'react';
import { Chip } from '../../components/Chip';
import { DaySheet } from '../../components/DaySheet';
import { addDays, type Day } from '../../domain/calendar/days';
import { CREDIT_TERMS_DAYS } from '../../domain/ledger/entryDraft';
import { useTranslation } from '../../hooks/useTranslation';
import { dayHeading, dayName } from '../../i18n/dayWords';
import { useToday } from '../../store/today';

interface DateProps {
  date: Day;
  onChange(date: Day): void;
}

interface DueProps {
  /** The entry's date, from which the shortcuts count. */
  date: Day;
  dueDate: Day | undefined;
  refused?: boolean;
  onChange(dueDate: Day | null): void;
  /** Replaces `onChange` for a shortcut such as 15 days, where the caller recounts the due date. */
  onChooseDays?: (dayCount: number) => void;
}

export function DateChip({ date, onChange }: DateProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        icon="calendar"
        name={t('entry.date')}
        label={dayHeading(t, date, today)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DaySheet
          title={t('entry.date')}
          value={date}
          within={{ to: today }}
          shortcuts={[today, addDays(today, -1)].map(day => ({
            label: dayHeading(t, day, today),
            onPress: () => onChange(day),
          }))}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function DueDateChip({
  date,
  dueDate,
  refused,
  onChange,
  onChooseDays = dayCount => onChange(addDays(date, dayCount)),
}: DueProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        icon="calendar-clock"
        look={refused ? 'alert' : 'plain'}
        label={
          dueDate
            ? t('dues.dueOn', { day: dayName(t, dueDate, today) })
            : t('entry.dueDate')
        }
        onPress={() => setOpen(true)}
      />
      {open && (
        <DaySheet
          title={t('entry.dueDate')}
          value={dueDate ?? date}
          shortcuts={[
            ...CREDIT_TERMS_DAYS.map(days => ({
              label: t('entry.inDays', { days }),
              onPress: () => onChooseDays(days),
            })),
            { label: t('dues.bands.noDueDate'), onPress: () => onChange(null) },
          ]}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
