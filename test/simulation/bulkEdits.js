import * as db from '../../src/database';
import { saveImport } from '../../src/database/commands/imports';
import { undoImport } from '../../src/database/commands/undoImport';
import { listImports } from '../../src/database/queries/imports';
import { ALL_WEEKDAYS } from '../../src/domain/repeats/schedule';
import { LONG_AGO } from '../unit/support/phones';

/** Few days, so that phones count and record the same ones. */
export const DAYS = [LONG_AGO, '2024-03-11'];

/** Every phone imports the same two files, whose ids derive from their rows. */
export async function importFile({ phone, random }) {
  const fileName = random.pick(['old', 'older']);
  const partyId = `import-${fileName}`;
  const entries = [1, 2, 3, 4].map(rowNumber => ({
    id: `${partyId}-${rowNumber}`,
    kind: 'credit',
    partyId,
    accountId: 'cash',
    date: LONG_AGO,
    amountMinor: 100 * rowNumber,
    note: '',
  }));
  const parties = [{ id: partyId, type: 'customer', name: fileName }];
  const changes = {
    accounts: [],
    categories: [],
    amounts: [],
    openings: [],
    counts: [],
    parties,
    entries,
  };
  await saveImport(phone.book, changes, fileName, 'yearly');
}

export async function undoAnImport({ phone, random }) {
  const summary = random.pick(await phone.read(listImports));
  if (summary) await undoImport(phone.book, summary);
}

export function addRepeat({ phone, random, pickId, createId }) {
  return phone.write(db.saveRepeat, {
    id: createId(),
    kind: 'credit',
    partyId: pickId('parties'),
    accountId: pickId('accounts'),
    priceMinor: random.between(1, 9999),
    from: DAYS[0],
    until: DAYS[1],
    weekdays: ALL_WEEKDAYS,
  });
}

export async function recordRound({ phone, random, recordIds }) {
  const choices = recordIds.repeats.flatMap(repeatId =>
    DAYS.map(day => ({
      repeatId,
      day,
      ...random.pick([{}, {}, { quantityMilli: 2000 }, { isSkipped: true }]),
    })),
  );
  phone.lastRound = await db.recordRound(phone.book, choices);
}

export async function undoLastRound({ phone }) {
  if (phone.lastRound) await db.undoRound(phone.book, phone.lastRound);
}
