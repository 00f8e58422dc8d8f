import { writeBatch } from 'firebase/firestore';
import {
  BUILT_IN_CATEGORIES,
  MAIN_CASH,
} from '../../../src/domain/records/builtIns';
import { CURRENCIES } from '../../../src/domain/money/currencies';
import { addDays } from '../../../src/domain/calendar/days';
import { newId } from '../../../src/domain/records/ids';
import { maxAmountMinor } from '../../../src/domain/money/amounts';
import {
  ACCOUNT_KINDS,
  COLLECTIONS,
  ENTRY_KINDS,
  MAX_ALLOCATIONS,
  MAX_CREDIT_DAYS,
  MAX_EVERY_MONTHS,
  MAX_NAME,
  MAX_NOTE,
  MAX_PHOTO_BYTES,
  MAX_QUANTITY_MILLI,
  MAX_SKIPPED_DAYS,
  MAX_REFERENCE,
  MAX_TEMPLATE_LENGTH,
  MESSAGE_LANGUAGES,
  PARTY_TYPES,
  REASONS_BY_KIND,
  getDefinition,
} from '../../../src/domain/records';
import { allowed, documentOf, newOwner, RECORDS } from './support';
import {
  ANY_TYPE,
  aroundLength,
  createAllocations,
  disagreements,
  entryOf,
  ids,
} from './valueSupport';

const BATCH = 20;

const names = ['', '  ', ...aroundLength(MAX_NAME)];
const notes = ['', 'two\nlines', ...aroundLength(MAX_NOTE)];
const days = [
  '1999-12-31',
  '2000-02-29',
  '2026-03-09',
  '2026-03-10',
  '2027-02-29',
  '2028-02-30',
  '2027-04-31',
  '2027-13-01',
  '2027-1-1',
  '2100-01-01',
];

const EDGES = {
  name: names,
  ownerName: names,
  note: notes,
  notes,
  address: notes,
  editId: ids,
  partyId: ids,
  accountId: ids,
  entryId: ids,
  date: days,
  dueDate: days,
  phone: [
    '123',
    '1234',
    '1'.repeat(15),
    '1'.repeat(16),
    `1${'-'.repeat(46)}234`,
    `1${'-'.repeat(47)}234`,
    '030/1234567',
    '+91 98765 43210 / +91 91234 00078',
    '9876543210,9123400078',
    '9876543210/9123400078/9123400079',
    '9876543210/',
  ],
  upiId: ['ab@cd', 'a@bank', 'asha@1bank', 'asha@bank&am=1'],
  currency: ['JPY', 'inr', 'XXY', 'INRINR'],
  kind: ACCOUNT_KINDS,
  type: PARTY_TYPES,
  partyType: PARTY_TYPES,
  reminderLanguage: MESSAGE_LANGUAGES,
  language: [...MESSAGE_LANGUAGES, 'fr', 'eng'],
  paymentLine: notes,
  taxId: ['', ...aroundLength(MAX_REFERENCE)],
  text: ['', 'two\nlines', ...aroundLength(MAX_TEMPLATE_LENGTH)],
  reminderTone: ['firm'],
  yearStartMonth: [0, 1, 12, 13, 4.5],
  creditDays: [MAX_CREDIT_DAYS, MAX_CREDIT_DAYS + 1],
  creditLimitMinor: [Number.MAX_SAFE_INTEGER, 2 ** 53],
  countedMinor: [Number.MAX_SAFE_INTEGER, 2 ** 53],
  differenceMinor: [Number.MIN_SAFE_INTEGER, -(2 ** 53)],
  mime: ['image/png', 'application/pdf'],
  recording: ['usual', 'adjusted', 'undone', 'usual2'],
  from: days,
  until: days,
  repeatId: ids,
  mergedInto: ids,
  priceMinor: [maxAmountMinor('INR'), maxAmountMinor('INR') + 1],
  quantityMilli: [MAX_QUANTITY_MILLI, MAX_QUANTITY_MILLI + 1],
  paidNow: [false],
  weekdays: [[], [0], [7], [8], [1.5], Array(8).fill(1)],
  everyMonths: [1],
  monthDay: [31, 32],
  dayCount: [MAX_SKIPPED_DAYS, MAX_SKIPPED_DAYS + 1],
  sizeBytes: [MAX_PHOTO_BYTES, MAX_PHOTO_BYTES + 1],
  remoteKey: ['', ...aroundLength(500)],
};

async function passInBatches(name, records) {
  const { db, refTo } = newOwner();
  for (let start = 0; start < records.length; start += BATCH) {
    const batch = writeBatch(db);
    for (const record of records.slice(start, start + BATCH))
      batch.set(refTo(name, record.id), documentOf(record));
    if (!(await allowed(batch.commit()))) return false;
  }
  return true;
}

const variantsOf = (name, changes) =>
  changes.map(change => ({ ...RECORDS[name], id: newId(), ...change }));

describe('the rules accept just what the schema does', () => {
  test.each(COLLECTIONS)('in every field of %s', async name => {
    const changes = Object.keys(getDefinition(name).getSchema().shape)
      .flatMap(field =>
        [...ANY_TYPE, ...(EDGES[field] ?? [])].map(value => ({
          [field]: value,
        })),
      )
      // These two are valid in a record, but not as a later edit of this document.
      .filter(change => change.id !== 'x' && change.updatedAt !== 0);
    expect(await disagreements(name, RECORDS[name], changes)).toEqual([]);
  });

  test.each(ENTRY_KINDS)('in an entry of kind %s', async kind => {
    const reasons = new Set(Object.values(REASONS_BY_KIND).flat());
    const changes = [
      ...[...reasons].map(reason => ({ reason })),
      ...['partyId', 'toAccountId', 'categoryId'].flatMap(field =>
        [undefined, 'cash', 'other', 7].map(value => ({ [field]: value })),
      ),
      { partyType: undefined },
      { partyType: 'supplier' },
      { dueDate: '2026-04-01' },
      { paidNowMinor: 1 },
      { billNumber: '7' },
      { disputed: true },
      ...[true, false, 'owner'].map(byHelper => ({ byHelper })),
      ...[true, false, 'yes'].map(importUndone => ({ importUndone })),
      { discountMinor: 1 },
      { reference: '7' },
      { allocations: createAllocations(1) },
    ];
    expect(await disagreements('entries', entryOf(kind), changes)).toEqual([]);
  });

  test('in a monthly repeat of an expense', async () => {
    const { partyId, partyType, paidNow, weekdays, ...common } =
      RECORDS.repeats;
    const rent = {
      ...common,
      kind: 'expense',
      categoryId: 'rent',
      everyMonths: 1,
    };
    const changes = [
      ...[undefined, 0, 1.5, MAX_EVERY_MONTHS, MAX_EVERY_MONTHS + 1].map(
        everyMonths => ({ everyMonths }),
      ),
      ...ENTRY_KINDS.flatMap(kind => [
        { kind },
        { kind, categoryId: undefined },
      ]),
      { partyId },
      { paidNow },
      { weekdays },
    ];
    expect(await disagreements('repeats', rent, changes)).toEqual([]);
  });

  test('at the largest amount of every currency', async () => {
    const changes = CURRENCIES.flatMap(({ code }) =>
      [0, 1].map(over => ({
        currency: code,
        amountMinor: maxAmountMinor(code) + over,
      })),
    );
    expect(await disagreements('entries', RECORDS.entries, changes)).toEqual(
      [],
    );
  });
});

test.each(COLLECTIONS)("a record in %s has its document's id", async name => {
  const record = RECORDS[name];
  expect(
    await allowed(
      newOwner().put(name, { ...record, id: 'another' }, record.id),
    ),
  ).toBe(false);
});

test.each([
  ['the untouched Cash', 'accounts', [MAIN_CASH]],
  ['the untouched categories', 'categories', BUILT_IN_CATEGORIES],
  [
    'the fullest parties',
    'parties',
    variantsOf(
      'parties',
      Array(BATCH).fill({
        name: '😀'.repeat(MAX_NAME),
        notes: 'क'.repeat(MAX_NOTE),
      }),
    ),
  ],
  [
    'the fullest entries, on each day of a leap year',
    'entries',
    variantsOf(
      'entries',
      Array.from({ length: 366 }, (_, day) => addDays('2028-01-01', day)).map(
        date => ({
          date,
          note: '😀'.repeat(MAX_NOTE),
        }),
      ),
    ),
  ],
  [
    'the fullest sales',
    'entries',
    variantsOf(
      'entries',
      Array(BATCH).fill({
        reason: undefined,
        paidNowMinor: 1,
        billNumber: '7'.repeat(MAX_REFERENCE),
        disputed: true,
      }),
    ),
  ],
  [
    'the fullest payments',
    'entries',
    variantsOf(
      'entries',
      Array(BATCH).fill({
        kind: 'payment',
        reason: undefined,
        dueDate: undefined,
        discountMinor: 1,
        reference: '7'.repeat(MAX_REFERENCE),
        allocations: createAllocations(MAX_ALLOCATIONS),
        importUndone: true,
      }),
    ),
  ],
])('batches pass with %s', async (_, name, records) => {
  expect(await passInBatches(name, records)).toBe(true);
});
