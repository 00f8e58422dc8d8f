import fc from 'fast-check';
import {
  cashPage,
  cashSummary,
  closeDay,
  getEntryCover,
  getRecord,
  ledgerPage,
  listAgedParties,
  listParties,
  moveToBin,
  openBillsPage,
  queueLength,
  restoreFromBin,
  saveAccountOpening,
  saveEditedEntry,
  saveEntry,
  saveParty,
} from '../../../src/database';
import { getAgeing } from '../../../src/domain/ledger/ageing';
import { nextDue, overdueMinor } from '../../../src/domain/ledger/bills';
import { ALL_TIME } from '../../../src/domain/calendar/days';
import { allLines, openShop, TODAY } from '../support/books';
import { NaiveBook } from '../support/naiveBook';
import { mishap, step } from './modelSteps';

const PARTIES = { ram: 'customer', sita: 'customer', mill: 'supplier' };
const SCOPES = [
  ['cash', ['cash', 'safe']],
  [{ accountId: 'bank' }, ['bank']],
  ['all', ['cash', 'safe', 'bank', 'upi']],
];
const PERIODS = [
  ALL_TIME,
  { from: '2026-12-01', to: '2026-12-31' },
  { from: '2026-11-12', to: '2027-01-03' },
];

/** Turns a step's `billIndexes` into allocations: mostly to the party's own bills, deleted ones too, and sometimes to any id. */
function resolveAllocations(model, next) {
  if (!next.entry) return next;
  const { billIndexes = [], ...input } = next.entry;
  const bills = model.entries.filter(
    each => each.kind === 'credit' && each.partyId === input.partyId,
  );
  const billIds = new Set(
    billIndexes.map(
      index => (index % 5 && bills[index % bills.length]?.id) || `e${index}`,
    ),
  );
  const amountMinor = Math.floor(
    (input.amountMinor + (input.discountMinor ?? 0)) / billIds.size,
  );
  if (billIds.size > 0 && amountMinor > 0 && input.reason !== 'opening')
    input.allocations = [...billIds].map(billId => ({ billId, amountMinor }));
  return { ...next, entry: input };
}

/** Each bill's payments are the payments that list that bill, and they add up to what is covered of it. */
async function expectSymmetricCover(book, ledger) {
  const covers = await book.read(tx =>
    Promise.all(ledger.map(line => getEntryCover(tx, line.id))),
  );
  const listPairs = (side, format) =>
    ledger
      .flatMap((line, index) =>
        covers[index][side].map(
          other => `${format(line.id, other.entry.id)} ${other.amountMinor}`,
        ),
      )
      .sort();
  expect(listPairs('paidBy', (bill, payment) => `${bill} ${payment}`)).toEqual(
    listPairs('paidFor', (payment, bill) => `${bill} ${payment}`),
  );
  expect(
    covers.map(({ leftMinor, paidBy }) => [
      leftMinor,
      paidBy.reduce((total, line) => total + line.amountMinor, leftMinor),
    ]),
  ).toEqual(
    ledger.map(({ kind, left, amountMinor, paidNowMinor = 0 }) => [
      left,
      kind === 'credit' ? Math.max(0, amountMinor - paidNowMinor) : 0,
    ]),
  );
}

async function apply(tx, { op, id: target, entry: input, balance }) {
  if (op === 'count') return closeDay(tx, balance, balance.amountMinor);
  if (op === 'opening')
    return saveAccountOpening(tx, balance.accountId, balance);
  if (op === 'save') {
    const original = await getRecord(tx, 'entries', input.id);
    return original
      ? saveEditedEntry(tx, original, input)
      : saveEntry(tx, input);
  }
  return (op.startsWith('delete') ? moveToBin : restoreFromBin)(
    tx,
    op.endsWith('Party') ? 'parties' : 'entries',
    target,
  );
}

async function expectSame(book, model) {
  const parties = await book.read(listParties);
  expect(parties.map(party => party.id).sort()).toEqual(
    Object.keys(PARTIES)
      .filter(each => !model.binned.has(each))
      .sort(),
  );
  for (const party of parties) {
    const standing = {
      balance: party.balanceMinor,
      overdue: overdueMinor(party, TODAY),
      nextDue: nextDue(party),
      unpaidSince: party.unpaidSince,
    };
    expect(standing).toEqual(model.standing(party.id, TODAY));
    const ledger = model.ledger(party.id);
    const lines = await allLines(book, (tx, page) =>
      ledgerPage(tx, party.id, { period: ALL_TIME }, page),
    );
    expect(
      lines.map(line => [line.entry.id, line.balanceMinor, line.leftMinor]),
    ).toEqual(ledger.map(line => [line.id, line.balance, line.left]).reverse());
    const bills = await allLines(
      book,
      (tx, page) => openBillsPage(tx, party.id, page),
      4,
    );
    expect(bills.map(line => [line.entry.id, line.leftMinor])).toEqual(
      ledger.filter(line => line.left).map(line => [line.id, line.left]),
    );
    const agedParties = await book.read(tx => listAgedParties(tx, party.type));
    expect(
      getAgeing(
        agedParties.filter(each => each.id === party.id),
        TODAY,
      ),
    ).toEqual(model.ageing(party.id, TODAY));
  }
  for (const [scope, accounts] of SCOPES) {
    for (const period of PERIODS) {
      expect(
        await book.read(tx => cashSummary(tx, scope, period)),
      ).toMatchObject(model.summary(accounts, period));
      const expected = model
        .cashbook(accounts)
        .filter(({ date }) => date >= period.from && date <= period.to)
        .map(line => `${line.id} ${line.effect} ${line.balance}`);
      for (const oldestFirst of [true, false]) {
        const lines = await allLines(book, (tx, page) =>
          cashPage(tx, { scope, period, oldestFirst }, page),
        );
        expect(
          (oldestFirst ? lines : lines.reverse()).map(
            line => `${line.entry.id} ${line.effectMinor} ${line.balanceMinor}`,
          ),
        ).toEqual(expected);
      }
    }
  }
  expect(await book.read(tx => queueLength(tx, 'unsent'))).toBe(
    Object.values(await book.recordIds()).flat().length,
  );
}

test('the database agrees with a naive book through edits, deletes, failed writes, restarts and a rebuild', async () => {
  const steps = fc.noBias(
    fc.array(fc.tuple(step, mishap), { maxLength: 400, size: 'max' }),
  );
  const property = fc.asyncProperty(steps, async run => {
    const { storage, reopen, damagedKeys } = await openShop();
    let book = await reopen();
    await book.write(tx =>
      saveParty(tx, { id: 'sita', type: 'customer', name: 'Sita' }),
    );
    const model = new NaiveBook(PARTIES);

    for (const [generated, trouble] of run) {
      const next = resolveAllocations(model, generated);
      storage.writesLeft = trouble === 'full disk' ? 0 : Infinity;
      const change = model.plan(next);
      const outcome = await book
        .write(tx => apply(tx, next))
        .then(
          () => 'saved',
          error => error.name,
        );
      expect(
        change ? ['saved', trouble === 'full disk' && 'Error'] : ['Refusal'],
      ).toContain(outcome);
      if (outcome === 'saved') change();
      if (trouble === 'restart') book = await reopen();
      if (trouble === 'check') await expectSame(book, model);
    }
    await expectSame(book, model);
    await expectSymmetricCover(book, model.ledger('ram'));
    // A repair would hide a fault in the indexes.
    expect(damagedKeys).toEqual([]);
    storage.writesLeft = Infinity;
    await book.rebuild();
    await expectSame(book, model);
  });
  await fc.assert(property, { seed: 2027, numRuns: 25, endOnFailure: true });
});
