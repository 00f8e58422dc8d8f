import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { getPartyDetail, keptDraft, type PartyDetail } from '../../database';
import { applyDraftChanges } from '../../domain/ledger/draftChanges';
import {
  type DraftContext,
  type DraftPreview,
  type EntryDraft,
  previewOf,
} from '../../domain/ledger/entryDraft';
import { differingFields } from '../../domain/records/versions';
import { type Action, useAction } from '../../hooks/useAction';
import { useBook } from '../../hooks/useBook';
import { useBookQuery } from '../../hooks/useBookQuery';
import { useAmountFormat } from '../../hooks/useMoney';
import { useToday } from '../../store/today';
import type { FormStart } from './readFormStart';

/** Its identity is stable, so that memoized parts of the form do not render on a keypad press. */
export type UpdateDraft = (changes: Partial<EntryDraft>) => void;

export interface EntryForm {
  draft: EntryDraft;
  update: UpdateDraft;
  context: DraftContext & { party?: PartyDetail };
  preview: DraftPreview;
  action: Action;
  isUnsaved: boolean;
  discard(): void;
}

function hasInput(draft: EntryDraft): boolean {
  const { original, amount, note, paidNow, photos } = draft;
  return Boolean(original || amount || note || paidNow || photos.length);
}

export function useEntryForm(start: FormStart): EntryForm {
  const book = useBook();
  const action = useAction();
  const [draft, setDraft] = useState(start.draft);
  const { partyId } = draft;
  const party =
    useBookQuery(tx => getPartyDetail(tx, partyId), [partyId]).data ??
    start.party;
  const context = { today: useToday(), format: useAmountFormat(), party };
  const isUnsaved =
    hasInput(draft) &&
    (start.isResumed || differingFields(start.draft, draft).length > 0);

  const latestAction = useRef(action);
  useLayoutEffect(() => void (latestAction.current = action));
  const update = useCallback<UpdateDraft>(changes => {
    setDraft(before => applyDraftChanges(before, changes));
    latestAction.current.clear();
  }, []);

  // If this fails the form still has its input, and Save will say what is wrong.
  const storeDraft = useCallback(
    (stored?: EntryDraft) =>
      void book.write(tx => keptDraft.set(tx, stored)).catch(() => undefined),
    [book],
  );
  useEffect(() => {
    if (draft === start.draft || latestAction.current.isRunning()) return;
    // The day is pinned, so that a sale typed tonight and resumed tomorrow keeps its date.
    const date = draft.date ?? useToday.getState();
    storeDraft(isUnsaved ? { ...draft, date } : undefined);
  }, [draft, start.draft, isUnsaved, storeDraft]);

  return {
    draft,
    update,
    context,
    preview: previewOf(draft, context),
    action,
    isUnsaved,
    discard: () => storeDraft(),
  };
}
