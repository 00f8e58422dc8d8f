import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chips } from '../../components/Chip';
import { PartySheet } from '../../components/PartySheet';
import { StripRow } from '../../components/Strip';
import { spacing } from '../../constants/layout';
import { overdueMinor } from '../../domain/ledger/bills';
import {
  findLastEntry,
  isNumberOffered,
} from '../../domain/ledger/entrySuggestions';
import { useIsHelper } from '../../hooks/useRole';
import { useTranslation } from '../../hooks/useTranslation';
import { AccountPicker } from './AccountPicker';
import { PaymentChips, SaleChips } from './AmountChips';
import { AmountStrip } from './AmountStrip';
import { BillsChip } from './BillsChip';
import { CategoryPicker } from './CategoryPicker';
import { DraftDateChips } from './DraftDateChips';
import { NoteField } from './NoteField';
import { NumberChip, NumberField } from './NumberControls';
import { OptionalField } from './OptionalField';
import { OwnMoneyChip } from './OwnMoneyChip';
import type { FormStart } from './readFormStart';
import { ReasonChip } from './ReasonChip';
import type { AmountInputs } from './useAmountInputs';
import type { EntryForm } from './useEntryForm';

interface Props {
  form: EntryForm;
  start: FormStart;
  inputs: AmountInputs;
}

/** The form's body. Its parts are memoized and take no prop that a keypad press changes. */
export function EntryFields({ form, start, inputs }: Props): ReactNode {
  const { t } = useTranslation();
  const isHelper = useIsHelper();
  const [isMoving, setIsMoving] = useState(false);
  const { draft, update, preview, action } = form;
  const { party, today } = form.context;
  const { kind, reason, categoryId, original } = draft;
  const isTransfer = kind === 'transfer';
  const canPayBalance = !original && (!reason || reason === 'write_off');
  const numberField = kind === 'credit' ? 'billNumber' : 'reference';
  const number = draft[numberField];
  const offersBills =
    !isHelper &&
    preview.canChooseBills &&
    Boolean(start.hasSeveralOpenBills || draft.allocations || original);
  const isBalanceEntry =
    original?.reason === 'opening' || original?.reason === 'count';
  const reasonChip = !isHelper && (party || isBalanceEntry) && (
    <ReasonChip
      savedReason={original?.reason}
      kind={kind}
      reason={reason}
      partyType={party?.type}
      update={update}
    />
  );

  return (
    <>
      <AmountStrip form={form} inputProps={inputs.amount}>
        {original && party && (
          <StripRow
            icon="account-outline"
            name={t(`common.party.${party.type}`)}
            value={party.name}
            onPress={() => setIsMoving(true)}
          />
        )}
      </AmountStrip>
      <View style={styles.details}>
        {/* A reason changes what the amount means, so it goes where it is always in view. */}
        {reason && reasonChip && <Chips>{reasonChip}</Chips>}
        {preview.canPayNow && draft.paidNow !== undefined && (
          <OptionalField
            {...inputs.paidNow}
            label={t('entry.paidNow')}
            labelTone="in"
            autoFocus={draft.paidNow === ''}
            error={action.errorAt('paidNow')}
            removeLabel={t('entry.nothingPaidNow')}
            onRemove={() => update({ paidNow: undefined })}
          />
        )}
        {(kind === 'cash_out' || kind === 'expense') &&
          reason !== 'opening' && (
            <CategoryPicker
              idsByUse={start.categoryIdsByUse}
              selectedId={categoryId}
              originalId={original?.categoryId}
              isOptional={kind === 'cash_out'}
              update={update}
            />
          )}
        {preview.movesMoney && reason !== 'opening' && (
          <AccountPicker
            transferEnd={isTransfer ? 'from' : undefined}
            selectedId={draft.accountId}
            originalId={original?.accountId}
            update={update}
          />
        )}
        {isTransfer && (
          <AccountPicker
            transferEnd="to"
            selectedId={draft.toAccountId}
            originalId={original?.toAccountId}
            update={update}
          />
        )}
        {kind === 'payment' ? (
          <PaymentChips
            balanceMinor={canPayBalance ? preview.beforeMinor : 0}
            overdueMinor={party ? overdueMinor(party, today) : 0}
            discountOfferMinor={isHelper ? 0 : preview.discountOfferMinor}
            isDiscounted={Boolean(draft.settles)}
            update={update}
          />
        ) : (
          <SaleChips
            canAddPaidNow={preview.canPayNow && draft.paidNow === undefined}
            lastEntry={
              draft.amount
                ? undefined
                : findLastEntry(start.recentEntries, draft)
            }
            typedNote={draft.note}
            update={update}
          />
        )}
        {number !== undefined && (
          <NumberField
            field={numberField}
            value={number}
            error={action.errorAt(numberField)}
            autoFocus={number === '' && start.draft[numberField] === undefined}
            update={update}
          />
        )}
        <NoteField
          note={draft.note}
          photos={draft.photos}
          kind={kind}
          reason={reason}
          categoryId={categoryId}
          error={action.errorAt('note')}
          recentEntries={start.recentEntries}
          update={update}
        />
        <Chips>
          {!isHelper && (
            <DraftDateChips
              date={preview.date}
              dueDate={preview.dueDate}
              isBill={kind === 'credit'}
              isDueDateRefused={Boolean(action.errorAt('dueDate'))}
              update={update}
            />
          )}
          {!reason && reasonChip}
          {!isHelper && (
            <OwnMoneyChip kind={kind} reason={reason} update={update} />
          )}
          {party && offersBills && (
            <BillsChip
              partyId={party.id}
              paymentId={draft.id}
              allocations={draft.allocations}
              update={update}
            />
          )}
          {party &&
            number === undefined &&
            isNumberOffered(draft, start.recentEntries) && (
              <NumberChip field={numberField} update={update} />
            )}
        </Chips>
      </View>
      {isMoving && (
        <PartySheet
          onChoose={({ id }) => update({ partyId: id })}
          onClose={() => setIsMoving(false)}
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
