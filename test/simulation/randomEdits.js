import * as db from '../../src/database';
import { editLogPage } from '../../src/database/editLog';
import { PARTY_TYPES } from '../../src/domain/records';
import { putBack } from '../../src/sync/conflictRecovery';
import { saveAll } from '../unit/support/books';
import { LONG_AGO } from '../unit/support/phones';
import {
  addRepeat,
  DAYS,
  importFile,
  recordRound,
  undoAnImport,
  undoLastRound,
} from './bulkEdits';
import { getContentKey } from './history';

/** An entry has this note exactly when it has a second half, of `getSecondHalfMinor`. */
export const LINKED_NOTE = 'linked';
export const NEWER_ID_PREFIX = 'newer-';
const ABSENT_ID = 'absent';

export const getSecondHalfMinor = amountMinor => Math.ceil(amountMinor / 2);

function createAmounts({ random, createId }, { kind, reason }) {
  const amountMinor = random.between(1, 99_999);
  const field =
    !reason && { credit: 'paidNowMinor', payment: 'discountMinor' }[kind];
  if (field && random.chance(0.4))
    return {
      amountMinor,
      note: LINKED_NOTE,
      [field]: getSecondHalfMinor(amountMinor),
    };
  return {
    amountMinor,
    note: createId(),
    paidNowMinor: undefined,
    discountMinor: undefined,
  };
}

function createEntry(context, fields) {
  return {
    id: context.createId(),
    accountId: context.pickId('accounts'),
    date: LONG_AGO,
    ...createAmounts(context, fields),
    ...fields,
  };
}

function addEntry(context, fields) {
  return context.phone.write(db.saveEntry, createEntry(context, fields));
}

function addLedgerEntry(context) {
  const { random, pickId } = context;
  return addEntry(context, {
    kind: random.pick(['credit', 'payment']),
    partyId: pickId('parties'),
    reason: random.chance(0.2) ? 'opening' : undefined,
  });
}

async function addAllocatedPayment(context) {
  const bill = await context.pickRecord('entries');
  if (bill?.kind !== 'credit') return;
  const allocations = [{ billId: bill.id, amountMinor: 1 }];
  await addEntry(context, {
    kind: 'payment',
    partyId: bill.partyId,
    allocations,
  });
}

function addExpense(context) {
  return addEntry(context, {
    kind: 'expense',
    categoryId: context.pickId('categories'),
  });
}

function addTransfer(context) {
  return addEntry(context, {
    kind: 'transfer',
    toAccountId: context.pickId('accounts'),
  });
}

function addEntryOfNewerVersion(context) {
  if (!context.isInMemory) return undefined;
  const id = NEWER_ID_PREFIX + context.createId();
  const input = createEntry(context, {
    id,
    kind: 'credit',
    partyId: context.pickId('parties'),
  });
  return context.phone.write(async tx =>
    db.replaceRecord(tx, 'entries', {
      ...(await db.saveEntry(tx, input)),
      newerField: id,
    }),
  );
}

async function addEntriesInJob(context) {
  const inputs = Array.from({ length: context.random.between(2, 6) }, () =>
    createEntry(context, { kind: 'cash_in', accountId: 'cash' }),
  );
  context.history.jobs.push(inputs.map(({ id }) => id));
  await saveAll(context.phone.book, inputs);
}

async function editEntry(context) {
  const entry = await context.pickRecord('entries');
  if (entry)
    await context.phone.write(db.saveEntry, {
      id: entry.id,
      ...createAmounts(context, entry),
    });
}

async function moveEntry({ phone, pickId, pickRecord }) {
  const entry = await pickRecord('entries');
  if (entry?.partyId)
    await phone.write(db.saveEntry, {
      id: entry.id,
      partyId: pickId('parties'),
    });
}

function pickBinnable({ random, pickId }) {
  const collection = random.pick([
    'entries',
    'entries',
    'parties',
    'parties',
    'accounts',
    'categories',
  ]);
  return [collection, pickId(collection)];
}

function deleteRecord(context) {
  return context.phone.write(db.moveToBin, ...pickBinnable(context));
}

function restoreRecord(context) {
  return context.phone.write(
    db.restoreFromBin,
    ...pickBinnable(context),
    'yearly',
  );
}

function setOpeningBalance({ phone, random, pickId }) {
  const amountMinor = random.pick([0, 5000, random.between(-999, 99_999)]);
  return phone.write(db.saveAccountOpening, pickId('accounts'), {
    amountMinor,
    date: LONG_AGO,
  });
}

function countDrawer({ phone, random, pickId }) {
  const drawer = { accountId: pickId('accounts'), date: random.pick(DAYS) };
  return phone.write(
    db.closeDay,
    drawer,
    random.pick([0, 5000, random.between(0, 99_999)]),
  );
}

function addParty({ phone, random, createId }) {
  return phone.addParty(createId(), {
    type: random.pick(PARTY_TYPES),
    name: random.pick(['Ram', 'Sita']),
  });
}

function editParty({ phone, random, pickId, createId }) {
  return phone.write(db.saveParty, {
    id: pickId('parties'),
    type: random.pick(PARTY_TYPES),
    notes: createId(),
    creditLimitMinor: random.pick([undefined, random.between(1, 9999)]),
  });
}

function mergeLedgers({ phone, pickId }) {
  return db.mergeParties(phone.book, {
    sourceId: pickId('parties'),
    targetId: pickId('parties'),
  });
}

function saveAccount({ phone, random, pickId, createId }) {
  const id = random.pick([pickId('accounts'), createId(), createId()]);
  return phone.write(
    db.saveAccount,
    { id, name: random.pick(['Drawer', id]), kind: 'cash' },
    'yearly',
  );
}

function saveCategory({ phone, random, createId }) {
  const id = random.pick(['rent', createId()]);
  return phone.write(db.saveCategory, {
    id,
    name: random.pick(['Packing', createId()]),
  });
}

function editBusiness({ phone, random, createId }) {
  return phone.write(db.saveBusiness, {
    address: createId(),
    currency: random.pick(['INR', 'USD']),
  });
}

function editSettings({ phone, random }) {
  return phone.write(db.saveSettings, {
    reminderTone: random.pick(['gentle', 'firm']),
  });
}

async function addPhoto({ phone, pickId, createId }) {
  const entryId = pickId('entries');
  const photo = { id: createId(), mime: 'image/jpeg', sizeBytes: 9 };
  if (entryId !== ABSENT_ID)
    await phone.write(db.savePhotos, entryId, [], [photo]);
}

async function uploadOrRemovePhoto({ phone, random, pickId, createId }) {
  const id = pickId('attachments');
  const changes = random.pick([{ remoteKey: createId() }, { deleted: true }]);
  await phone.write(db.editRecord, 'attachments', { id, ...changes });
}

async function putBackLostVersion({ phone, random, history }) {
  const { lines } = await phone.read(editLogPage);
  const line = random.pick(lines.filter(({ kind }) => kind === 'lost'));
  if (!line) return;
  await phone.write(putBack, line.id, 'yearly');
  history.superseded.add(getContentKey(line.record));
}

const WEIGHTED_EDITS = [
  [addLedgerEntry, 4],
  [addAllocatedPayment, 1],
  [addExpense, 1],
  [addTransfer, 1],
  [addEntryOfNewerVersion, 1],
  [addEntriesInJob, 1],
  [importFile, 1],
  [undoAnImport, 1],
  [addRepeat, 2],
  [recordRound, 3],
  [undoLastRound, 2],
  [editEntry, 4],
  [moveEntry, 2],
  [deleteRecord, 4],
  [restoreRecord, 3],
  [setOpeningBalance, 2],
  [countDrawer, 2],
  [addParty, 2],
  [editParty, 1],
  [mergeLedgers, 1],
  [saveAccount, 2],
  [saveCategory, 1],
  [editBusiness, 2],
  [editSettings, 1],
  [addPhoto, 1],
  [uploadOrRemovePhoto, 1],
  [putBackLostVersion, 2],
].flatMap(([edit, weight]) => Array(weight).fill(edit));

/** Does one thing that a shopkeeper might do on `context.phone`, whose records are `context.recordIds`. */
export async function makeRandomEdit(context) {
  const { phone, random, recordIds } = context;
  const pickId = collection =>
    random.pick(recordIds[collection].sort()) ?? ABSENT_ID;
  const pickRecord = collection => phone.record(collection, pickId(collection));
  await random.pick(WEIGHTED_EDITS)({ ...context, pickId, pickRecord });
}
