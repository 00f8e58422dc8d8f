import { MemoryStorage } from '../../../dev/memoryStorage';
import { readFigures } from '../../../dev/replay/figures';
import { replay } from '../../../dev/replay/replay';
import {
  Book,
  earlierVersions,
  getListed,
  keptDraft,
  listAttachments,
  queuedIds,
  saveEntry,
} from '../../../src/database';
import { editLogPage } from '../../../src/database/editLog';
import {
  bookLink,
  getFormat1PartyChecks,
} from '../../../src/database/syncValues';
import { getDefinition } from '../../../src/domain/records';
import storedValues from '../../cases/format-1.store.json';
import { today } from '../../cases/shop.book.json';
import shopFigures from '../../cases/shop.figures.json';
import { KilledStorage } from '../support/books';

// The store is shop.book.json after a sync, an edit of one entry's note, a photo and a draft.
const EDITED_ENTRY_ID = 'e235';
const { refused, statementCsv, ...expectedFigures } = shopFigures;

const FORMAT_1_COLLECTIONS = [
  'business',
  'settings',
  'accounts',
  'categories',
  'parties',
  'entries',
  'attachments',
];

describe('a store written in format 1', () => {
  let book;
  const readBookFigures = () => book.read(tx => readFigures(tx, today));

  beforeEach(async () => {
    book = await Book.open(
      new MemoryStorage(new Map(Object.entries(storedValues))),
    );
  });

  test('opens with its figures', async () => {
    expect(await readBookFigures()).toEqual(expectedFigures);
  });

  test('rebuilds to the same figures', async () => {
    await book.rebuild();

    expect(await readBookFigures()).toEqual(expectedFigures);
  });

  test.each(FORMAT_1_COLLECTIONS)(
    'has %s records that pass the current schema',
    async collection => {
      const ids = (await book.recordIds())[collection];
      const stored = await book.read(tx =>
        getListed(
          tx,
          ids.map(id => ({ collection, id })),
        ),
      );

      expect(stored).not.toHaveLength(0);
      for (const { record } of stored)
        expect(getDefinition(collection).schema.parse(record)).toEqual(record);
    },
  );

  test('accepts a new entry', async () => {
    await book.write(tx =>
      saveEntry(tx, {
        id: 'new',
        kind: 'cash_in',
        accountId: 'cash',
        amountMinor: 100,
        date: today,
      }),
    );

    const { cashInHand } = await readBookFigures();
    expect(cashInHand).toBe(expectedFigures.cashInHand + 100);
  });

  test.each([
    ['its account link', bookLink.get, { uid: expect.any(String) }],
    [
      'its sync queue',
      tx => queuedIds(tx, 'unsent'),
      [EDITED_ENTRY_ID, 'photo'],
    ],
    [
      'earlier versions',
      tx => earlierVersions(tx, EDITED_ENTRY_ID),
      [{ id: EDITED_ENTRY_ID }],
    ],
    [
      'attachments',
      tx => listAttachments(tx, EDITED_ENTRY_ID),
      [{ id: 'photo' }],
    ],
    ['the draft', keptDraft.get, { amount: '8 × 35' }],
  ])('keeps %s', async (_name, query, expected) => {
    expect(await book.read(query)).toMatchObject(expected);
  });
});

describe('the migration from format 1', () => {
  const doubt = ['p1', 'type', 'edit'];
  const logLine = {
    id: 'lost.parties.p1.edit',
    kind: 'lost',
    atMs: 5,
    collection: 'parties',
    record: { id: 'p1' },
  };
  const createValues = () =>
    new Map([
      ...Object.entries(storedValues),
      [
        'b1/local/sync/doubts',
        JSON.stringify({ children: [[1, doubt, []]], made: 1 }),
      ],
      ['b1/local/sync/doubts/1', JSON.stringify({ rows: [doubt] })],
      ['b1/local/editLog/order', JSON.stringify({ rows: [[5, logLine.id]] })],
      [`b1/local/editLog/lines/${logLine.id}`, JSON.stringify(logLine)],
    ]);
  const readBook = async (storage, options) => {
    const book = await Book.open(storage, options);
    return book.read(async tx => ({
      figures: await readFigures(tx, today),
      doubts: await getFormat1PartyChecks(tx).range(),
      log: (await editLogPage(tx)).lines,
    }));
  };

  test('keeps the whole book after a kill at any write', async () => {
    for (let callCount = 0, wasKilled = true; wasKilled; callCount++) {
      const storage = new KilledStorage(createValues(), callCount);
      await readBook(storage).catch(() => undefined);
      wasKilled = storage.wasKilled;

      expect(await readBook(new MemoryStorage(storage.values))).toEqual({
        figures: expectedFigures,
        doubts: [doubt],
        log: [logLine],
      });
    }
  });

  test('reports its progress, and then its end', async () => {
    const onRebuild = jest.fn();

    await readBook(new MemoryStorage(createValues()), { onRebuild });

    expect(onRebuild.mock.calls.slice(-2)).toEqual([[1], [undefined]]);
  });

  test('runs once', async () => {
    const storage = new MemoryStorage(createValues());
    await readBook(storage);
    const onRebuild = jest.fn();

    await readBook(storage, { onRebuild });

    expect(onRebuild).not.toHaveBeenCalled();
  });

  test('runs when replay starts from a store', async () => {
    expect(await replay({ today, steps: [] }, storedValues)).toEqual({
      ...expectedFigures,
      refused: [],
    });
  });
});
