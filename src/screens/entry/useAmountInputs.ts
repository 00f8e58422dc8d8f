import { useCallback, useLayoutEffect, useRef } from 'react';
import { Keyboard, Platform, type TextInputProps } from 'react-native';
import { useKeypadInput } from '../../hooks/useKeypadInput';
import type { EntryForm } from './useEntryForm';

type AmountField = 'amount' | 'paidNow';

export interface AmountInputs extends Record<AmountField, TextInputProps> {
  /** Types into the field that was focused last. Its identity is stable. */
  pressKey(key: string): void;
}

/** Shares the keypad between the form's two amount fields. */
export function useAmountInputs({
  draft,
  update,
  preview,
}: EntryForm): AmountInputs {
  const { inputProps: amountProps, pressKey: pressAmountKey } = useKeypadInput(
    draft.amount,
    amount => update({ amount }),
  );
  const { inputProps: paidNowProps, pressKey: pressPaidNowKey } =
    useKeypadInput(draft.paidNow ?? '', paidNow => update({ paidNow }));

  const target = useRef<AmountField>('amount');
  const hasPaidNow = preview.canPayNow && draft.paidNow !== undefined;
  const isPaidNowNew = hasPaidNow && draft.paidNow === '';
  // A new field gets the keys at once: its native focus event can arrive after the first key.
  useLayoutEffect(() => {
    if (!hasPaidNow) target.current = 'amount';
    if (isPaidNowNew) target.current = 'paidNow';
  }, [hasPaidNow, isPaidNowNew]);

  const setTarget = (field: AmountField): void => {
    target.current = field;
    // Android keeps the keyboard open when focus moves to a field with showSoftInputOnFocus={false}.
    if (Platform.OS === 'android' && Keyboard.isVisible()) Keyboard.dismiss();
  };

  return {
    amount: { ...amountProps, onFocus: () => setTarget('amount') },
    paidNow: { ...paidNowProps, onFocus: () => setTarget('paidNow') },
    pressKey: useCallback(
      key =>
        target.current === 'paidNow'
          ? pressPaidNowKey(key)
          : pressAmountKey(key),
      [pressAmountKey, pressPaidNowKey],
    ),
  };
}
