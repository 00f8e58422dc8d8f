import { type ReactNode, useState } from 'react';
import type { Day } from '../domain/calendar/days';
import { getYearStartMonth } from '../domain/calendar/financialYear';
import {
  PERIOD_PRESETS,
  type PeriodChoice,
  resolvePeriod,
} from '../domain/calendar/periods';
import { useBusiness } from '../hooks/useBook';
import { useTranslation } from '../hooks/useTranslation';
import { periodName } from '../i18n/dayWords';
import { useToday } from '../store/today';
import { ChoiceSheet } from './ChoiceSheet';
import { DaySheet } from './DaySheet';
import { MenuRow } from './ListRow';
import { StripRow } from './Strip';

interface Props {
  choice: PeriodChoice;
  onChange(choice: PeriodChoice): void;
}

/** A row of a Strip that picks a period: a preset, or a first and a last day. */
export function PeriodRow({ choice, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const yearStartMonth = getYearStartMonth(useBusiness());
  const [step, setStep] = useState<'preset' | 'from' | { from: Day }>();
  const close = (): void => setStep(undefined);

  const formatChoice = (value: PeriodChoice): string =>
    periodName(t, resolvePeriod(value, today, yearStartMonth));

  return (
    <>
      <StripRow
        icon="calendar"
        name={t('common.period.title')}
        value={formatChoice(choice)}
        onPress={() => setStep('preset')}
      />
      {step === 'preset' && (
        <ChoiceSheet<PeriodChoice>
          title={t('common.period.title')}
          choices={PERIOD_PRESETS.map(value => ({
            value,
            label: t(`common.period.${value}`),
            detail: formatChoice(value),
          }))}
          value={choice}
          onChoose={onChange}
          onClose={close}
        >
          <MenuRow
            icon="calendar-range"
            title={t('common.period.custom')}
            onPress={() => setStep('from')}
          />
        </ChoiceSheet>
      )}
      {step === 'from' && (
        <DaySheet
          title={t('common.period.from')}
          value={today}
          within={{ to: today }}
          onChoose={from => setStep({ from })}
          onClose={close}
        />
      )}
      {typeof step === 'object' && (
        <DaySheet
          title={t('common.period.to')}
          value={step.from}
          within={step}
          shortcuts={[
            {
              label: t('common.today'),
              onPress: () => onChange({ ...step, to: today }),
            },
          ]}
          onChoose={to => onChange({ ...step, to })}
          onClose={close}
        />
      )}
    </>
  );
}
