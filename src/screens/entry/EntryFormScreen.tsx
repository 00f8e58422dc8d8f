import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Keypad } from '../../components/Keypad';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { getPartyDetail, saveDraft } from '../../database';
import { useBook } from '../../hooks/useBook';
import { useBookSnapshot } from '../../hooks/useBookQuery';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useAmountFormat, useMoney } from '../../hooks/useMoney';
import { kindName } from '../../i18n/bookWords';
import type { ScreenProps } from '../../navigation/types';
import { EntryFields } from './EntryFields';
import { readInitialDraft } from './readInitialDraft';
import { type FormStart, useEntryForm } from './useEntryForm';

type Props = ScreenProps<'EntryForm'>;

/** These are chips, which may have scrolled out of sight, so their errors are pinned under them. */
const CHIP_FIELDS = [
  'date',
  'dueDate',
  'partyId',
  'accountId',
  'toAccountId',
  'categoryId',
  'photos',
];

function Form({
  start,
  navigation,
}: Pick<Props, 'navigation'> & { start: FormStart }): ReactNode {
  const { t } = useTranslation();
  const { money } = useMoney();
  const book = useBook();
  const keyboardShown = useKeyboardShown();
  const form = useEntryForm(start);
  const { action, context, preview } = form;
  const draft = form.fields.values;

  const save = async (): Promise<void> => {
    const savedDetail = await saveDraft(book, draft, context);
    if (draft.original) navigation.goBack();
    else navigation.replace('EntryDetail', { entryId: draft.id, savedDetail });
  };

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
          <Notice
            inset
            kind="error"
            message={
              action.error ?? CHIP_FIELDS.map(action.errorAt).find(Boolean)
            }
          />
          {!keyboardShown && <Keypad onKey={form.pressKey} />}
        </>
      }
      footer={
        <Button
          label={
            preview.amountMinor > 0
              ? t('entry.saveAmount', { amount: money(preview.amountMinor) })
              : t('common.save')
          }
          busy={action.busy}
          onPress={() => action.run(save)}
        />
      }
    >
      <EntryFields form={form} />
      <DiscardGuard
        unsaved={form.unsaved}
        action={action}
        onDiscard={form.discard}
      />
    </Screen>
  );
}

/** The one form for every kind of entry, new or edited. */
export function EntryFormScreen({
  route: { params },
  navigation,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useAmountFormat();
  const start = useBookSnapshot(async (tx): Promise<FormStart> => {
    const draft = await readInitialDraft(tx, params, format);
    return {
      draft,
      party: await getPartyDetail(tx, draft.partyId),
      resumed: 'draft' in params,
    };
  });
  if (start.data) return <Form start={start.data} navigation={navigation} />;
  return (
    <Screen title={t('entry.title')}>
      <QueryState query={start} />
    </Screen>
  );
}
