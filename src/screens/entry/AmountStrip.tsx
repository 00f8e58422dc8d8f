import { type ReactNode, useEffect, useRef } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';
import { FieldError } from '../../components/Field';
import { Strip } from '../../components/Strip';
import { Text } from '../../components/Text';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { typography } from '../../constants/typography';
import { useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { balanceFigure } from '../../i18n/bookWords';
import { DirectionSegments } from './DirectionSegments';
import { kindTone } from './kindTone';
import type { EntryForm } from './useEntryForm';

interface Props {
  form: EntryForm;
  inputProps: TextInputProps;
  children?: ReactNode;
}

/** The direction, the sum as typed, what it comes to, and what it does to the balance. */
export function AmountStrip({
  form: { draft, update, context, preview, action },
  inputProps,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money, currency } = useMoney();
  const input = useRef<TextInput>(null);
  const { party } = context;
  const { amountMinor, amountProblem } = preview;
  const balanceKey =
    preview.afterMinor === preview.beforeMinor
      ? 'entry.balanceUnchanged'
      : 'entry.balanceChange';
  const refusal = action.errorAt('amount');

  // Taking the focus scrolls the refused field into view.
  useEffect(() => {
    if (refusal) input.current?.focus();
  }, [refusal]);

  const returnToKeypad = (): void => {
    Keyboard.dismiss();
    input.current?.focus();
  };

  return (
    <Strip>
      {children}
      <DirectionSegments
        kind={draft.kind}
        partyType={party?.type}
        update={update}
      />
      {/* A real field, so that an amount can be selected, pasted, or typed on a hardware keyboard. */}
      <TextInput
        {...inputProps}
        ref={input}
        aria-label={t('entry.amount')}
        placeholder={t('entry.amount')}
        placeholderTextColor={colors.secondaryText}
        autoFocus
        style={styles.expression}
      />
      <Pressable tabIndex={-1} onPress={returnToKeypad}>
        <Text
          variant="amount"
          tone={amountMinor > 0 ? kindTone(draft.kind) : 'secondary'}
          centered
        >
          {amountProblem ? '–' : money(amountMinor)}
        </Text>
      </Pressable>
      <View style={styles.outcome}>
        <FieldError
          message={refusal ?? (amountProblem && t(`problems.${amountProblem}`))}
        />
        {party && (
          <Text variant="detail" tone="secondary" centered>
            {t(balanceKey, {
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
  expression: {
    ...typography.body,
    minHeight: 24,
    paddingTop: spacing.tiny,
    paddingBottom: 0,
    textAlign: 'center',
    color: colors.secondaryText,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  outcome: { alignItems: 'center', gap: 2, paddingBottom: spacing.small },
});
