import { type ReactNode, useState } from 'react';
import { DaySheet } from '../../components/DaySheet';
import { ChoiceField, Field, Labelled } from '../../components/Field';
import { Segments } from '../../components/Segments';
import type { Day } from '../../domain/calendar/days';
import {
  normalizeSign,
  OPENING_SIGNS,
  type OpeningDraft,
} from '../../domain/cash/openingDraft';
import type { AccountKind } from '../../domain/records';
import type { Fields } from '../../hooks/useFields';
import { useTranslation } from '../../hooks/useTranslation';
import { dayHeading } from '../../i18n/dayWords';
import { useToday } from '../../store/today';

type Props = Pick<
  Fields<OpeningDraft & { kind: AccountKind; date: Day }>,
  'values' | 'set' | 'errorAt'
>;

/** An account's opening balance: the amount, whether it is owed, and its day. */
export function OpeningFields({ values, set, errorAt }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [isChoosingDate, setChoosingDate] = useState(false);
  const draft = normalizeSign(values);
  return (
    <>
      <Field
        label={t('accounts.opening')}
        hint={t('accounts.openingHint')}
        inputMode="decimal"
        value={values.amount}
        error={errorAt('amount')}
        onChangeText={amount => set({ amount })}
      />
      {(values.kind !== 'cash' || draft.sign === 'owed') && (
        <Labelled
          hint={draft.sign === 'owed' ? t('accounts.owedHint') : undefined}
        >
          <Segments
            name={t('accounts.sign')}
            values={OPENING_SIGNS}
            labelOf={sign => t(`accounts.signs.${sign}`)}
            value={draft.sign}
            onChange={sign => set({ amount: draft.amount, sign })}
          />
        </Labelled>
      )}
      {values.amount !== '' && (
        <ChoiceField
          label={t('accounts.openingDate')}
          value={dayHeading(t, values.date, today)}
          error={errorAt('date')}
          onPress={() => setChoosingDate(true)}
        />
      )}
      {isChoosingDate && (
        <DaySheet
          title={t('accounts.openingDate')}
          value={values.date}
          within={{ to: today }}
          onChoose={date => set({ date })}
          onClose={() => setChoosingDate(false)}
        />
      )}
    </>
  );
}
