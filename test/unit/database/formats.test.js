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
import format2Figures from '../../cases/format-2.figures.json';
import format2Values from '../../cases/format-2.store.json';
import { today } from '../../cases/shop.book.json';
import shopFigures from '../../cases/shop.figures.json';
import { openForm } from '../entry/support';
import { KilledStorage } from '../support/books';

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

/** Each store has every collection of its format. It was synced, and then given an edit, a photo and a draft. */
const PINNED_STORES = [
  {
    format: 1,
    values: storedValues,
    figures: expectedFigures,
    collections: FORMAT_1_COLLECTIONS,
    editedEntryId: 'e235',
  },
  {
    format: 2,
    values: format2Values,
    figures: format2Figures,
    collections: [
      ...FORMAT_1_COLLECTIONS,
      'counts',
      'repeats',
      'skips',
      'templates',
      'logos',
    ],
    editedEntryId: 'e33',
  },
];

describe.each(PINNED_STORES)(
  'a store written in format $format',
  ({ values, figures, collections, editedEntryId }) => {
    let book;
    const readBookFigures = () => book.read(tx => readFigures(tx, today));

    beforeEach(async () => {
      book = await Book.open(
        new MemoryStorage(new Map(Object.entries(values))),
      );
    });

    test('opens with its figures', async () => {
      expect(await readBookFigures()).toEqual(figures);
    });

    test('rebuilds to the same figures', async () => {
      await book.rebuild();

      expect(await readBookFigures()).toEqual(figures);
    });

    test.each(collections)(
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
          expect(getDefinition(collection).getSchema().parse(record)).toEqual(
            record,
          );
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
      expect(cashInHand).toBe(figures.cashInHand + 100);
    });

    test.each([
      ['its account link', bookLink.get, { uid: expect.any(String) }],
      [
        'its sync queue',
        tx => queuedIds(tx, 'unsent'),
        [editedEntryId, 'photo'],
      ],
      [
        'earlier versions',
        async tx => (await earlierVersions(tx, editedEntryId))[0],
        { id: editedEntryId },
      ],
      [
        'attachments',
        tx => listAttachments(tx, editedEntryId),
        [{ id: 'photo' }],
      ],
      ['the draft', keptDraft.get, { amount: '8 × 35' }],
    ])('keeps %s', async (_name, query, expected) => {
      expect(await book.read(query)).toMatchObject(expected);
    });
  },
);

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

test('a draft of format 1 is saved', async () => {
  const book = await Book.open(
    new MemoryStorage(new Map(Object.entries(storedValues))),
  );
  const form = await openForm(book, { draft: await book.read(keptDraft.get) });

  expect((await form.update({ date: today }).save()).amountMinor).toBe(28_000);
});
