import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Keypad } from '../../components/Keypad';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../constants/layout';
import { optionalAmount, parseAmount } from '../../domain/money/typedAmount';
import { useAction } from '../../hooks/useAction';
import { useKeypadInput } from '../../hooks/useKeypadInput';
import { useAmountFormat, useMoney } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';

interface Props {
  /** Receives undefined for a blank amount. */
  onSubmit(amountMinor: number | undefined): void;
  onClose(): void;
}

function AmountForm({ onSubmit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const format = useAmountFormat();
  const action = useAction();
  const [text, setText] = useState('');
  const { inputProps, pressKey } = useKeypadInput(text, changed => {
    setText(changed);
    action.clear();
  });
  const { amountMinor } = parseAmount(text, format);

  const submit = async (): Promise<void> => {
    onSubmit(optionalAmount('amount', text, format));
    onClose();
  };

  return (
    <>
      <View style={styles.section}>
        <Field
          compact
          autoFocus
          label={t('entry.amount')}
          error={action.errorAt('amount')}
          {...inputProps}
        />
      </View>
      <Keypad onKey={pressKey} />
      <View style={styles.section}>
        <Button
          label={
            amountMinor
              ? t('upi.showFor', { amount: money(amountMinor) })
              : t('upi.show')
          }
          onPress={() => action.run(submit)}
        />
      </View>
    </>
  );
}

export function AmountSheet(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('upi.setAmount')} onClose={props.onClose}>
      <AmountForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { marginHorizontal: spacing.gutter, marginVertical: spacing.small },
});
