import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { MenuRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../constants/layout';
import type { RoundLine } from '../../database';
import {
  checkQuantityFits,
  formatQuantity,
  parseQuantity,
} from '../../domain/repeats/quantity';
import { useAction } from '../../hooks/useAction';
import { useCatalog } from '../../hooks/useBook';
import { useAmountFormat } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { getRepeatHeading } from '../../i18n/repeatWords';

interface Props {
  line: RoundLine;
  /** Absent for the repeat's usual quantity. */
  quantityMilli: number | undefined;
  canManage: boolean;
  onSubmit(quantityMilli: number): void;
  onClose(): void;
}

function QuantityForm({
  line: { repeat },
  quantityMilli = repeat.quantityMilli,
  onSubmit,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { decimalSign } = useAmountFormat();
  const action = useAction();
  const [text, setText] = useState(formatQuantity(quantityMilli, decimalSign));

  const submit = (): Promise<boolean> =>
    action.run(async () => {
      const typedMilli = parseQuantity(text, decimalSign);
      checkQuantityFits(repeat, typedMilli);
      onSubmit(typedMilli);
      onClose();
    });

  return (
    <View style={styles.form}>
      <Field
        autoFocus
        selectTextOnFocus
        label={t('repeats.round.quantity')}
        inputMode="decimal"
        value={text}
        error={action.errorAt('quantity')}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Button label={t('common.done')} onPress={submit} />
    </View>
  );
}

/** Takes a typed quantity for one day. */
export function QuantitySheet(props: Props): ReactNode {
  const { line, canManage, onClose } = props;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { title } = getRepeatHeading(t, line, useCatalog());
  const openRepeat = (): void => {
    onClose();
    navigate('RepeatDetail', { repeatId: line.repeat.id });
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <QuantityForm {...props} />
      {canManage && (
        <MenuRow
          icon="repeat"
          title={t('repeats.detail.open')}
          detail={t('repeats.detail.openDetail')}
          onPress={openRepeat}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: {
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.medium,
  },
});
