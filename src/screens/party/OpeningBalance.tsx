import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chips } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Segments } from '../../components/Segments';
import {
  getOpeningDueDate,
  normalizeOpening,
  type PartyDraft,
} from '../../domain/ledger/partyDraft';
import type { Fields } from '../../hooks/useFields';
import { useTranslation } from '../../hooks/useTranslation';
import { useToday } from '../../store/today';
import { DueDateChip } from '../entry/DateChips';

interface Props {
  fields: Fields<PartyDraft>;
}

export function OpeningBalance({
  fields: { values, bind, set },
}: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const draft = normalizeOpening(values);
  return (
    <>
      <Field
        label={t('party.opening')}
        hint={
          values.opening === ''
            ? t(`party.${values.type}.openingHint`)
            : undefined
        }
        inputMode="decimal"
        {...bind('opening')}
      />
      {values.opening !== '' && (
        <Chips>
          <Segments
            name={t('common.reasons.opening')}
            values={['credit', 'payment'] as const}
            labelOf={kind =>
              t(
                `common.standingTitle.${kind === 'credit' ? values.type : 'advance'}`,
              )
            }
            value={draft.openingKind}
            onChange={openingKind =>
              set({ opening: draft.opening, openingKind })
            }
            style={styles.kinds}
          />
          {draft.openingKind === 'credit' && (
            <DueDateChip
              date={today}
              dueDate={getOpeningDueDate(values, today)}
              onChange={dueDate => set({ dueDate })}
            />
          )}
        </Chips>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  kinds: { flexGrow: 1, flexShrink: 1, minWidth: '60%' },
});
