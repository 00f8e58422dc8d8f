import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, TextInput, View } from 'react-native';
import { FieldError } from '../../components/Field';
import { Segments } from '../../components/Segments';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { amountSoFar, turnedTo } from '../../domain/ledger/entryDraft';
import type { EntryKind } from '../../domain/records';
import { useMoney } from '../../hooks/useMoney';
import { balanceFigure, kindName } from '../../i18n/bookWords';
import { kindTone } from './kindTone';
import type { EntryForm } from './useEntryForm';

interface Props {
  form: EntryForm;
  children?: ReactNode;
}

const DIRECTIONS: EntryKind[][] = [
  ['credit', 'payment'],
  ['cash_out', 'cash_in'],
];

/** The direction, the sum as typed, what it comes to, and what it does to the balance. */
export function AmountStrip({
  form: { fields, context, preview, inputs, setKeypadTarget },
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money, currency } = useMoney();
  const draft = fields.values;
  const { party } = context;
  const directions = DIRECTIONS.find(pair => pair.includes(draft.kind));
  const error = fields.errorAt('amount');
  const { problem } = amountSoFar(draft.amount, context.format);

  const backToKeypad = (): void => {
    Keyboard.dismiss();
    setKeypadTarget('amount');
  };

  return (
    <Strip>
      {children}
      {directions && (
        <Segments
          name={t('entry.direction')}
          values={directions}
          labelOf={kind => kindName(t, { kind, partyType: party?.type })}
          value={draft.kind}
          onChange={kind => fields.set(turnedTo(kind, draft))}
          style={styles.directions}
        />
      )}
      {/* A real field, so that an amount can be pasted, or typed on a hardware keyboard. */}
      <TextInput
        {...inputs.amount.inputProps}
        aria-label={t('entry.amount')}
        placeholder={t('entry.amount')}
        placeholderTextColor={colors.secondaryText}
        autoFocus
        onFocus={() => setKeypadTarget('amount')}
        style={styles.sum}
      />
      <Pressable tabIndex={-1} onPress={backToKeypad}>
        <Text
          variant="amount"
          tone={preview.amountMinor > 0 ? kindTone(draft.kind) : 'secondary'}
          centered
        >
          {problem ? '–' : money(preview.amountMinor)}
        </Text>
      </Pressable>
      <View style={styles.outcome}>
        <FieldError message={error ?? (problem && t(`problems.${problem}`))} />
        {party && (
          <Text variant="detail" tone="secondary" centered>
            {t('entry.balanceChange', {
              before: balanceFigure(t, preview.beforeMinor, currency),
              after: balanceFigure(t, preview.afterMinor, currency),
            })}
          </Text>
        )}
        {preview.overLimitMinor > 0 && (
          <Text variant="label" tone="out" centered>
            {t('entry.overLimit', {
              over: money(preview.overLimitMinor),
              limit: money(party?.creditLimitMinor ?? 0),
            })}
          </Text>
        )}
      </View>
    </Strip>
  );
}

const styles = StyleSheet.create({
  directions: { marginTop: spacing.small },
  sum: {
    ...typography.body,
    minHeight: 28,
    paddingTop: 6,
    paddingBottom: 0,
    textAlign: 'center',
    color: colors.secondaryText,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  outcome: { alignItems: 'center', gap: 2, paddingBottom: spacing.small },
});
