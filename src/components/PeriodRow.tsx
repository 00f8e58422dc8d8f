import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day, Period } from '../domain/calendar/days';
import { PERIOD_PRESETS, presetPeriod } from '../domain/calendar/periods';
import { useMoney } from '../hooks/useMoney';
import { periodName } from '../i18n/dayWords';
import { useToday } from '../store/today';
import { ChoiceSheet } from './ChoiceSheet';
import { DaySheet } from './DaySheet';
import { MenuRow } from './ListRow';
import { StripRow } from './Strip';

interface Props {
  period: Period;
  onChange(period: Period): void;
}

/** A row of a Strip that picks a period: a preset, or a first and a last day. */
export function PeriodRow({ period, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { currency } = useMoney();
  const [step, setStep] = useState<'preset' | 'from' | { from: Day }>();
  const close = (): void => setStep(undefined);

  const presetSheet = (): ReactNode => {
    const choices = PERIOD_PRESETS.map(preset => {
      const value = presetPeriod(preset, today, currency);
      return {
        value,
        label: t(`common.period.${preset}`),
        detail: periodName(t, value),
      };
    });
    const chosen = choices.find(
      ({ value }) => value.from === period.from && value.to === period.to,
    );
    return (
      <ChoiceSheet
        title={t('common.period.title')}
        choices={choices}
        value={chosen?.value}
        onChoose={onChange}
        onClose={close}
      >
        <MenuRow
          icon="calendar-range"
          title={t('common.period.custom')}
          onPress={() => setStep('from')}
        />
      </ChoiceSheet>
    );
  };

  return (
    <>
      <StripRow
        icon="calendar"
        name={t('common.period.title')}
        value={periodName(t, period)}
        onPress={() => setStep('preset')}
      />
      {step === 'preset' && presetSheet()}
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
