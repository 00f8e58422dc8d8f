import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../components/Chip';
import { Field } from '../../components/Field';
import { PartySheet } from '../../components/PartySheet';
import { StripRow } from '../../components/Strip';
import { spacing } from '../../constants/layout';
import { PhotoField } from '../attachments/PhotoField';
import { AmountStrip } from './AmountStrip';
import { CatalogChip, ReasonChip } from './ChoiceChips';
import { DateChip, DueDateChip } from './DateChips';
import { PaidNowField, PayChips } from './PairControls';
import type { EntryForm } from './useEntryForm';

interface Props {
  form: EntryForm;
}

export function EntryFields({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const [moving, setMoving] = useState(false);
  const { fields, preview, context } = form;
  const { kind, original, photos } = fields.values;
  return (
    <>
      <AmountStrip form={form}>
        {original && context.party && (
          <StripRow
            icon="account-outline"
            name={t(`common.party.${context.party.type}`)}
            value={context.party.name}
            onPress={() => setMoving(true)}
          />
        )}
      </AmountStrip>
      <View style={styles.details}>
        <PaidNowField form={form} />
        <Field
          compact
          enterKeyHint="done"
          label={t('entry.notePrompt')}
          {...fields.bind('note')}
        />
        <Chips>
          <DateChip
            date={preview.date}
            onChange={date =>
              fields.set({ date, dueDate: fields.values.dueDate })
            }
          />
          {kind === 'credit' && (
            <DueDateChip
              date={preview.date}
              dueDate={preview.dueDate}
              refused={Boolean(fields.errorAt('dueDate'))}
              onChange={dueDate => fields.set({ dueDate })}
            />
          )}
          {preview.movesMoney && <CatalogChip form={form} field="accountId" />}
          {kind === 'transfer' && (
            <CatalogChip form={form} field="toAccountId" />
          )}
          {(kind === 'cash_out' || kind === 'expense') && (
            <CatalogChip form={form} field="categoryId" />
          )}
          {(context.party || original?.reason) && <ReasonChip form={form} />}
          <PayChips form={form} />
          <PhotoField
            photos={photos}
            onChange={changed => fields.set({ photos: changed })}
          />
        </Chips>
      </View>
      {moving && (
        <PartySheet
          onChoose={({ id }) => fields.set({ partyId: id })}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
});
