// The emulator serves any query without an index, so only these tests notice a missing one.
import { fieldOverrides } from '../../../firestore.indexes.json';
import { COLLECTIONS } from '../../../src/domain/records';
import { findInSources } from './projectFiles';

const SYNCED_COLLECTIONS = COLLECTIONS.filter(name => name !== 'business');
const SERVER_COLLECTIONS = findInSources(
  /\.collection\('(\w+)'\)/g,
  'functions/src',
).flat();

/** Undefined if firestore.indexes.json has no override for the field. */
function getIndexOrders(collectionGroup, fieldPath) {
  return fieldOverrides
    .find(
      override =>
        override.collectionGroup === collectionGroup &&
        override.fieldPath === fieldPath,
    )
    ?.indexes.map(index => index.order);
}

test.each([...SYNCED_COLLECTIONS, ...SERVER_COLLECTIONS])(
  '%s indexes no field by default',
  collection => {
    expect(getIndexOrders(collection, '*')).toEqual([]);
  },
);

test.each(SYNCED_COLLECTIONS)('%s has the indexes that sync uses', name => {
  expect(getIndexOrders(name, 'serverTime')).toEqual([
    'ASCENDING',
    'DESCENDING',
  ]);
  expect(getIndexOrders(name, 'rev')).toEqual(['ASCENDING']);
});

const PHOTO_QUERIES = findInSources(
  /\bfind\(\s*'(\w+)',\s*'(\w+)'/g,
  'functions/src',
);

test.each(PHOTO_QUERIES)(
  'removablePhotos can query %s by %s',
  (name, field) => {
    expect(getIndexOrders(name, field)).toEqual(['ASCENDING']);
  },
);

test('the indexed fields are exactly those that a query names', () => {
  const queriedFields = [
    ...findInSources(
      /\.(?:where|orderBy|sum)\(\s*'([\w.]+)'/g,
      'src/api',
      'functions/src',
    ).flat(),
    ...PHOTO_QUERIES.map(([, field]) => field),
  ];
  const indexedFields = fieldOverrides
    .filter(override => override.indexes.length > 0)
    .map(override => override.fieldPath);

  expect(new Set(indexedFields)).toEqual(new Set(queriedFields));
});
