import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { Keyboard, Platform } from 'react-native';
import {
  type DraftContext,
  type DraftPreview,
  type EntryDraft,
  previewOf,
} from '../../domain/ledger/entryDraft';
import { getPartyDetail, keptDraft, type PartyDetail } from '../../database';
import { type Action, useAction } from '../../hooks/useAction';
import { useBook } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { type Fields, useFields } from '../../hooks/useFields';
import { type KeypadInput, useKeypadInput } from '../../hooks/useKeypadInput';
import { useAmountFormat } from '../../hooks/useMoney';
import { useToday } from '../../store/today';

type AmountField = 'amount' | 'paidNow';

export interface EntryForm {
  action: Action;
  fields: Fields<EntryDraft>;
  context: DraftContext & { party?: PartyDetail };
  preview: DraftPreview;
  unsaved: boolean;
  inputs: Record<AmountField, KeypadInput>;
  setKeypadTarget(field: AmountField): void;
  pressKey(key: string): void;
  discard(): void;
}

export interface FormStart {
  draft: EntryDraft;
  party?: PartyDetail;
  /** The draft was typed before the app was last closed. */
  resumed: boolean;
}

export function useEntryForm(start: FormStart): EntryForm {
  const book = useBook();
  const action = useAction();
  const fields = useFields(start.draft, action);
  const draft = fields.values;
  const { partyId } = draft;
  const party =
    useBookQuery(tx => getPartyDetail(tx, partyId), [partyId]).data ??
    start.party;
  const today = useToday();
  const context = { today, format: useAmountFormat(), party };
  const hasInput = Boolean(
    draft.original ||
    draft.amount ||
    draft.note ||
    draft.paidNow ||
    draft.photos.length,
  );
  const unsaved = hasInput && (fields.changed || start.resumed);

  // If this fails the form still has its input, and Save will say what is wrong.
  const keep = useCallback(
    (kept?: EntryDraft) =>
      void book.write(tx => keptDraft.set(tx, kept)).catch(() => undefined),
    [book],
  );

  const latest = useRef({ fields, action });
  useLayoutEffect(() => void (latest.current = { fields, action }));

  useEffect(() => {
    if (draft === start.draft || latest.current.action.isRunning()) return;
    // The day is pinned, so that a sale typed tonight and resumed tomorrow keeps its date.
    keep(
      unsaved
        ? { ...draft, date: draft.date ?? useToday.getState() }
        : undefined,
    );
  }, [draft, start.draft, unsaved, keep]);

  const keypadTarget = useRef<AmountField>('amount');
  const preview = previewOf(draft, context);
  const hasSecondAmount = preview.canPayNow && draft.paidNow !== undefined;
  const amount = useKeypadInput(draft.amount, text =>
    fields.set({ amount: text }),
  );
  const paidNow = useKeypadInput(draft.paidNow ?? '', text =>
    fields.set({ paidNow: text }),
  );
  const { pressKey: pressAmountKey } = amount;
  const { pressKey: pressPaidNowKey } = paidNow;
  const pressKey = useCallback(
    (key: string) =>
      hasSecondAmount && keypadTarget.current === 'paidNow'
        ? pressPaidNowKey(key)
        : pressAmountKey(key),
    [hasSecondAmount, pressAmountKey, pressPaidNowKey],
  );

  return {
    action,
    fields,
    context,
    preview,
    unsaved,
    inputs: { amount, paidNow },
    pressKey,
    setKeypadTarget(field) {
      keypadTarget.current = field;
      // Android keeps the keyboard open when focus moves to a field with showSoftInputOnFocus={false}.
      if (Platform.OS === 'android' && Keyboard.isVisible()) Keyboard.dismiss();
    },
    discard: () => keep(),
  };
}
