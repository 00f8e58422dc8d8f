import type { ReactNode } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Keypad } from '../../components/Keypad';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import type { EntryDetail } from '../../database';
import { useBookSnapshot } from '../../hooks/useBookQuery';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useAmountFormat } from '../../hooks/useMoney';
import { useTranslation } from '../../hooks/useTranslation';
import { kindName } from '../../i18n/bookWords';
import type { ScreenProps } from '../../navigation/types';
import { EntryFields } from './EntryFields';
import { RepeatedBillWarning } from './NumberControls';
import { type FormStart, readFormStart } from './readFormStart';
import { SaveButton } from './SaveButton';
import { useAmountInputs } from './useAmountInputs';
import { useEntryForm } from './useEntryForm';

type Props = ScreenProps<'EntryForm'>;

function Form({
  start,
  navigation,
}: Pick<Props, 'navigation'> & { start: FormStart }): ReactNode {
  const { t } = useTranslation();
  const isKeyboardShown = useKeyboardShown();
  const form = useEntryForm(start);
  const inputs = useAmountInputs(form);
  const { draft, action, context } = form;

  const leaveForm = (savedDetail: EntryDetail | undefined): void =>
    draft.original
      ? navigation.goBack()
      : navigation.replace('EntryDetail', { entryId: draft.id, savedDetail });

  return (
    <Screen
      title={
        draft.original
          ? t('entry.editTitle')
          : (context.party?.name ?? kindName(t, draft))
      }
      body="rows"
      bar={
        <>
          {context.party?.type === 'supplier' &&
          draft.kind === 'credit' &&
          draft.billNumber ? (
            <RepeatedBillWarning
              supplierId={context.party.id}
              billNumber={draft.billNumber}
              entryId={draft.id}
            />
          ) : null}
          <Notice inset kind="error" message={action.error} />
          {!isKeyboardShown && <Keypad onKey={inputs.pressKey} />}
        </>
      }
      footer={<SaveButton form={form} onSaved={leaveForm} />}
    >
      <EntryFields form={form} start={start} inputs={inputs} />
      <DiscardGuard
        unsaved={form.isUnsaved}
        action={action}
        onDiscard={form.discard}
      />
    </Screen>
  );
}

/** The one form for every kind of entry, new or edited. */
export function EntryFormScreen({ route, navigation }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useAmountFormat();
  const start = useBookSnapshot(tx => readFormStart(tx, route.params, format));
  if (start.data) return <Form start={start.data} navigation={navigation} />;
  return <QueryScreen title={t('entry.title')} query={start} />;
}
