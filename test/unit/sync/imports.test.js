import {
  listParties,
  mergeParties,
  moveToBin,
  restoreFromBin,
  undoPartyMerge,
} from '../../../src/database';
import { undoImport } from '../../../src/database/commands/undoImport';
import { DAY_MS } from '../../../src/domain/calendar/days';
import { importContent, listEntries, readRupees } from '../import/support';
import { MemoryServer } from '../support/memoryCloud';
import { syncAll, twoPhones } from '../support/phones';

const LEDGER = 'Name: Suresh\nDate,Gave,Got\n13/12/2026,500,\n14/12/2026,,200';
const LONGER_LEDGER = `${LEDGER}\n15/12/2026,50,`;

let a, b;
beforeEach(async () => ([a, b] = await twoPhones(new MemoryServer())));

async function importOnOtherPhone(content) {
  await syncAll(a, b);
  await importContent(b.book, content);
  await syncAll(b, a);
  return (await readRupees(a.book)).owed;
}

async function importAndMerge(content) {
  await importContent(a.book, content);
  const { id } = (await a.read(listParties)).find(party => party.id !== 'ram');
  return mergeParties(a.book, { sourceId: id, targetId: 'ram' });
}

test.each([
  ['the same ledger', LEDGER, LEDGER, 300],
  ['a longer ledger', LEDGER, LONGER_LEDGER, 350],
  ['the same balances', 'Name,Due\nSuresh,450', 'Name,Due\nSuresh,450', 450],
])(
  'a party that one phone merged is not added again by %s on another',
  async (_, firstContent, secondContent, expectedRupees) => {
    await importAndMerge(firstContent);

    expect(await importOnOtherPhone(secondContent)).toEqual({
      ram: expectedRupees,
    });
  },
);

test('a party whose merge was undone before its deletion is not followed', async () => {
  const merge = await importAndMerge(LEDGER);
  await undoPartyMerge(a.book, merge);
  await a.write(moveToBin, 'parties', merge.sourceId);

  expect(await importOnOtherPhone(LEDGER)).toEqual({ ram: 0, Suresh: 300 });
});

describe('after an import is undone on one phone', () => {
  let sale;
  beforeEach(async () => {
    await a.addParty('Suresh');
    const { summary } = await importContent(a.book, LEDGER);
    [sale] = await listEntries(a.book);
    await undoImport(a.book, summary);
  });

  test('another phone imports its rows again', async () => {
    expect((await importOnOtherPhone(LONGER_LEDGER)).Suresh).toBe(350);
  });

  test('a row imported again a month later is in the bin if a merge of its old deletion wins', async () => {
    await syncAll(a, b);
    a.server.pass(31 * DAY_MS);
    await syncAll(a, b);
    await importContent(b.book, LEDGER);
    await b.sync();
    a.server.pass(1000);

    await mergeParties(a.book, { sourceId: 'Suresh', targetId: 'ram' });

    await syncAll(a, b);
    expect((await b.bin()).map(({ record }) => record.id)).toContain(sale.id);
  });

  test('a row that was restored and then deleted by hand stays out', async () => {
    await a.write(restoreFromBin, 'entries', sale.id);
    await a.write(moveToBin, 'entries', sale.id);

    expect((await importOnOtherPhone(LONGER_LEDGER)).Suresh).toBe(-150);
  });
});
