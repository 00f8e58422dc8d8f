import { getPartyDetail, saveDraft } from '../../../src/database';
import { applyDraftChanges } from '../../../src/domain/ledger/draftChanges';
import { previewDraft } from '../../../src/domain/ledger/draftPreview';
import { readFormStart } from '../../../src/screens/entry/readFormStart';
import { TODAY } from '../support/books';

export const RUPEES = { currency: 'INR', decimalSign: '.' };

/** The Entry Form without its views. `params` are its route's. */
export async function openForm(book, params, format = RUPEES) {
  const start = await book.read(tx => readFormStart(tx, params, format));
  const getContext = async () => ({
    today: TODAY,
    format,
    party: await book.read(tx => getPartyDetail(tx, form.draft.partyId)),
  });
  const form = {
    ...start,
    update(...changeList) {
      for (const changes of changeList)
        form.draft = applyDraftChanges(form.draft, changes, format);
      return form;
    },
    getPreview: async () => previewDraft(form.draft, await getContext()),
    save: async inclusions =>
      (await saveDraft(book, form.draft, await getContext(), inclusions)).entry,
  };
  return form;
}
