import { type ReactNode, type Ref, useState } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { Field, Labelled } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { PhoneWarning } from '../../components/PhoneWarning';
import { Segments } from '../../components/Segments';
import { listParties } from '../../database';
import type { PartyDraft } from '../../domain/ledger/partyDraft';
import { lookAlikes } from '../../domain/ledger/partyList';
import { PARTY_TYPES } from '../../domain/records';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Fields } from '../../hooks/useFields';
import { useIsHelper } from '../../hooks/useRole';
import { useTranslation } from '../../hooks/useTranslation';
import { ContactPicker } from './ContactPicker';
import { OpeningBalance } from './OpeningBalance';

interface Props {
  fields: Fields<PartyDraft>;
  isNew: boolean;
  typeFixed: boolean;
  nameRef: Ref<TextInput>;
}

/** Longer than a pause between digits, so that a number is not called incomplete while it is typed. */
const PHONE_WARNING_DELAY_MS = 1200;

export function PartyFields({
  fields,
  isNew,
  typeFixed,
  nameRef,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { values, bind, set, errorAt } = fields;
  const isHelper = useIsHelper();
  const [showMore, setShowMore] = useState(!isNew);
  const settledPhone = useDebouncedValue(values.phone, PHONE_WARNING_DELAY_MS);
  const { sameName, samePhone } = lookAlikes(
    useBookQuery(tx => listParties(tx), []).data ?? [],
    values,
  );
  return (
    <>
      {!typeFixed && !isHelper && (
        <Labelled error={errorAt('type')}>
          <Segments
            name={t('party.type')}
            values={PARTY_TYPES}
            labelOf={type => t(`common.party.${type}`)}
            value={values.type}
            onChange={type => set({ type })}
          />
        </Labelled>
      )}
      {/* Someone who is in the book already keeps the name that the shop knows them by. */}
      <ContactPicker
        onPick={({ name, phone }) =>
          set({
            name: (isNew && name) || values.name,
            phone: phone || values.phone,
          })
        }
      />
      <Field
        ref={nameRef}
        label={t('party.name')}
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
        {...bind('name')}
      />
      <Notice
        kind="warning"
        message={
          sameName &&
          t(`party.${sameName.type}.sameName`, { name: sameName.name })
        }
      />
      <Field label={t('settings.phone')} inputMode="tel" {...bind('phone')} />
      <PhoneWarning phone={settledPhone} />
      <Notice
        kind="warning"
        message={samePhone && t('party.samePhone', { name: samePhone.name })}
      />
      {isNew && !isHelper && <OpeningBalance fields={fields} />}
      {!isHelper && showMore && (
        <>
          <Field
            label={t('party.creditLimit')}
            hint={t('party.creditLimitHint')}
            inputMode="decimal"
            {...bind('creditLimit')}
          />
          <Field
            label={t('party.creditDays')}
            hint={t('party.creditDaysHint')}
            inputMode="numeric"
            {...bind('creditDays')}
          />
          <Field label={t('party.notes')} multiline {...bind('notes')} />
        </>
      )}
      {!isHelper && !showMore && (
        <Button
          look="link"
          icon="chevron-down"
          label={t('party.moreDetails')}
          onPress={() => setShowMore(true)}
        />
      )}
    </>
  );
}
