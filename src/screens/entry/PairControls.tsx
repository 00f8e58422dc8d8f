import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/layout';
import { amountText } from '../../domain/money/typedAmount';
import { useMoney } from '../../hooks/useMoney';
import type { EntryForm } from './useEntryForm';

interface Props {
  form: EntryForm;
}

/** The shortcuts that pay: part of a sale at once, a whole balance, or its rest as a discount. */
export function PayChips({
  form: { fields, preview, context },
}: Props): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { kind, settles, paidNow } = fields.values;
  const { beforeMinor, amountMinor, restMinor, canPayNow } = preview;
  return (
    <>
      {canPayNow && paidNow === undefined && (
        <Chip
          look="outline"
          icon="plus"
          label={t('entry.paidNow')}
          onPress={() => fields.set({ paidNow: '' })}
        />
      )}
      {kind === 'payment' && beforeMinor > 0 && amountMinor === 0 && (
        <Chip
          look="outline"
          label={t('entry.fullBalance', { amount: money(beforeMinor) })}
          onPress={() =>
            fields.set({ amount: amountText(beforeMinor, context.format) })
          }
        />
      )}
      {restMinor > 0 && (
        <Chip
          look="outline"
          checked={Boolean(settles)}
          label={t('entry.settle', { amount: money(restMinor) })}
          onPress={() => fields.set({ settles: !settles })}
        />
      )}
    </>
  );
}

export function PaidNowField({
  form: { fields, preview, inputs, setKeypadTarget },
}: Props): ReactNode {
  const { t } = useTranslation();
  if (!preview.canPayNow || fields.values.paidNow === undefined) return null;
  return (
    <View style={styles.row}>
      <Text variant="row" tone="in">
        {t('entry.paidNow')}
      </Text>
      <View style={styles.field}>
        <Field
          compact
          label={t('entry.paidNow')}
          placeholder=""
          autoFocus
          onFocus={() => setKeypadTarget('paidNow')}
          error={fields.errorAt('paidNow')}
          {...inputs.paidNow.inputProps}
        />
      </View>
      <IconButton
        icon="close"
        tone="secondary"
        label={t('entry.nothingPaidNow')}
        onPress={() => fields.set({ paidNow: undefined })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  field: { flexGrow: 1, flexBasis: '40%' },
});
