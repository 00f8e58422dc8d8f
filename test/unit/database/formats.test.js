import { MemoryStorage } from '../../../dev/memoryStorage';
import { readFigures } from '../../../dev/replay/figures';
import {
  Book,
  earlierVersions,
  getListed,
  listAttachments,
  queuedIds,
  saveEntry,
} from '../../../src/database';
import { bookLink } from '../../../src/database/syncValues';
import { COLLECTIONS, SCHEMAS } from '../../../src/domain/records';
import { keptDraft } from '../../../src/store/entryDraft';
import storedValues from '../../cases/format-1.store.json';
import { today } from '../../cases/shop.book.json';
import shopFigures from '../../cases/shop.figures.json';

// The store is shop.book.json after a sync, an edit of one entry's note, a photo and a draft.
const EDITED_ENTRY_ID = 'e235';
const { refused, statementCsv, ...expectedFigures } = shopFigures;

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

  test.each(COLLECTIONS)(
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
        expect(SCHEMAS[collection].parse(record)).toEqual(record);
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
