import {
  editRecord,
  getBusiness,
  getRecord,
  moveToBin,
  restoreFromBin,
  saveAccount,
  saveBusiness,
  saveCategory,
  saveEntry,
  saveParty,
  savePhotos,
  saveSettings,
} from '../../../src/database';
import { editLogPage } from '../../../src/database/editLog';
import { PARTY_TYPES } from '../../../src/domain/records';
import { putBack } from '../../../src/sync/secondTries';
import { LONG_AGO } from './phones';

/** One thing that a shopkeeper might do, as a transaction. `ids` are the records on the phone, and `fresh` is a word never used before. */
export function randomEdit({ pick, between, chance }, ids, fresh) {
  const any = collection => pick([...ids[collection]].sort());
  const addEntry = (tx, fields) =>
    saveEntry(tx, {
      id: fresh,
      accountId: any('accounts'),
      date: LONG_AGO,
      amountMinor: between(1, 99_999),
      ...fields,
    });
  const addToLedger = tx =>
    addEntry(tx, {
      kind: pick(['credit', 'payment']),
      partyId: any('parties'),
      reason: chance(0.2) ? 'opening' : undefined,
    });
  const change = (collection, save) => async tx => {
    const record = await getRecord(tx, collection, any(collection));
    if (record) await save(tx, record);
  };
  const editEntry = change('entries', (tx, entry) =>
    saveEntry(tx, { ...entry, amountMinor: between(1, 99_999), note: fresh }),
  );
  const move = command => tx => {
    const collection = pick(['entries', 'parties', 'parties', 'categories']);
    return command(tx, collection, any(collection));
  };

  return pick([
    addToLedger,
    addToLedger,
    addToLedger,
    editEntry,
    editEntry,
    editEntry,
    move(moveToBin),
    move(moveToBin),
    move(restoreFromBin),
    tx => addEntry(tx, { kind: 'expense', categoryId: any('categories') }),
    tx => addEntry(tx, { kind: 'cash_in', reason: 'opening' }),
    tx =>
      saveParty(tx, {
        id: fresh,
        type: pick(PARTY_TYPES),
        name: pick(['Ram', 'Sita']),
      }),
    change('parties', (tx, party) =>
      saveParty(tx, { ...party, type: pick(PARTY_TYPES), notes: fresh }),
    ),
    tx =>
      saveAccount(
        tx,
        {
          id: pick(['cash', fresh]),
          name: pick(['Drawer', fresh]),
          kind: 'cash',
        },
        'yearly',
      ),
    tx =>
      saveCategory(tx, {
        id: pick(['rent', fresh]),
        name: pick(['Packing', fresh]),
      }),
    async tx =>
      saveBusiness(tx, {
        ...(await getBusiness(tx)),
        address: fresh,
        currency: pick(['INR', 'USD']),
      }),
    tx =>
      saveSettings(tx, {
        reminderLanguage: pick(['en', 'hi']),
        reminderTone: pick(['gentle', 'firm']),
      }),
    change('entries', (tx, { id }) =>
      savePhotos(tx, id, [], [{ id: fresh, mime: 'image/jpeg', sizeBytes: 9 }]),
    ),
    change('attachments', (tx, photo) =>
      editRecord(tx, 'attachments', {
        ...photo,
        ...pick([{ remoteKey: fresh }, { deleted: true }]),
      }),
    ),
    async tx => {
      const { lines } = await editLogPage(tx);
      const line = pick(lines.filter(({ kind }) => kind === 'lost'));
      if (line) await putBack(tx, line.id, 'yearly');
      return { putBack: line?.record };
    },
  ]);
}
