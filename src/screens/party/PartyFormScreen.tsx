import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import {
  isPartyTypeFixed,
  requireRecord,
  saveEntry,
  saveParty,
} from '../../database';
import {
  newPartyDraft,
  openingOf,
  type PartyDraft,
  partyDraftOf,
  partyOf,
} from '../../domain/ledger/partyDraft';
import type { Party } from '../../domain/records';
import { getChanges } from '../../domain/records/versions';
import { useAction } from '../../hooks/useAction';
import { useBook } from '../../hooks/useBook';
import { useBookSnapshot } from '../../hooks/useBookQuery';
import { useFields } from '../../hooks/useFields';
import { useAmountFormat } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/types';
import { useToday } from '../../store/today';
import { PartyFields } from './PartyFields';

type Props = ScreenProps<'PartyForm'>;

interface FormProps extends Pick<Props, 'navigation'> {
  draft: PartyDraft;
  isNew: boolean;
  typeFixed: boolean;
}

function Form({ navigation, draft, isNew, typeFixed }: FormProps): ReactNode {
  const { t } = useTranslation();
  const book = useBook();
  const today = useToday();
  const format = useAmountFormat();
  const action = useAction();
  const fields = useFields(draft, action);
  const nameRef = useRef<TextInput>(null);
  const [lastAdded, setLastAdded] = useState<string>();
  const { values } = fields;

  const store = (): Promise<Party> =>
    book.write(async tx => {
      const input = partyOf(values, format);
      const changes = isNew ? input : getChanges(partyOf(draft, format), input);
      const party = await saveParty(tx, { ...changes, id: input.id });
      const opening = openingOf(values, format, today);
      if (opening) await saveEntry(tx, opening);
      return party;
    });

  const save = async (): Promise<void> => {
    const { id } = await store();
    if (isNew) navigation.replace('PartyLedger', { partyId: id });
    else navigation.goBack();
  };

  const saveAndAddAnother = async (): Promise<void> => {
    const { name, type } = await store();
    setLastAdded(name);
    fields.reset(newPartyDraft(type));
    nameRef.current?.focus();
  };

  return (
    <Screen
      title={t(`party.${values.type}.${isNew ? 'add' : 'edit'}`)}
      body="form"
      footer={
        <>
          <Notice
            message={
              !fields.changed &&
              lastAdded &&
              t('party.added', { name: lastAdded })
            }
          />
          <Notice kind="error" message={action.error} />
          <ButtonRow>
            {isNew && (
              <Button
                look="outline"
                label={t('party.saveAndAddAnother')}
                onPress={() => action.run(saveAndAddAnother)}
              />
            )}
            <Button
              label={t('common.save')}
              busy={action.busy}
              onPress={() => action.run(save)}
            />
          </ButtonRow>
        </>
      }
    >
      <PartyFields
        fields={fields}
        isNew={isNew}
        typeFixed={typeFixed}
        nameRef={nameRef}
      />
      <DiscardGuard unsaved={fields.changed} action={action} />
    </Screen>
  );
}

export function PartyFormScreen({
  route: { params },
  navigation,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useAmountFormat();
  const start = useBookSnapshot(async tx =>
    'type' in params
      ? {
          draft: newPartyDraft(params.type, params.nameOrPhone),
          isNew: true,
          typeFixed: false,
        }
      : {
          draft: partyDraftOf(
            await requireRecord(tx, 'parties', params.partyId),
            format,
          ),
          isNew: false,
          typeFixed: await isPartyTypeFixed(tx, params.partyId),
        },
  );
  if (start.data) return <Form {...start.data} navigation={navigation} />;
  return <QueryScreen title={t('common.appName')} query={start} />;
}
