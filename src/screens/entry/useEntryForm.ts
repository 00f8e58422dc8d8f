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
  type DraftPreview,
  previewDraft,
} from '../../domain/ledger/draftPreview';
import type { DraftContext, EntryDraft } from '../../domain/ledger/entryDraft';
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
  const { original, amount, note, paidNow, billNumber, reference, photos } =
    draft;
  return Boolean(
    original ||
    amount ||
    note ||
    paidNow ||
    billNumber ||
    reference ||
    photos.length,
  );
}

export function useEntryForm(start: FormStart): EntryForm {
  const book = useBook();
  const action = useAction();
  const [draft, setDraft] = useState(start.draft);
  const { partyId } = draft;
  const party =
    useBookQuery(tx => getPartyDetail(tx, partyId), [partyId], start.party)
      .data ?? start.party;
  const format = useAmountFormat();
  const context = { today: useToday(), format, party };
  const isUnsaved =
    hasInput(draft) &&
    (start.isResumed || differingFields(start.draft, draft).length > 0);

  const latestAction = useRef(action);
  useLayoutEffect(() => void (latestAction.current = action));
  const update = useCallback<UpdateDraft>(
    changes => {
      setDraft(before => applyDraftChanges(before, changes, format));
      latestAction.current.clear();
    },
    [format],
  );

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
    preview: previewDraft(draft, context),
    action,
    isUnsaved,
    discard: () => storeDraft(),
  };
}
