import assert from 'node:assert/strict';
import { DAY_MS } from '../../src/domain/calendar/days';
import {
  getCountId,
  getSignedMinor,
  isAccountOpening,
} from '../../src/domain/cash/balanceEntries';
import { getDefinition, getReferences } from '../../src/domain/records';
import { BIN_DAYS } from '../../src/domain/records/bin';
import { groupBy } from '../../src/utils/groupBy';
import { getContentKey, getDebtKey } from './history';
import {
  getSecondHalfMinor,
  LINKED_NOTE,
  NEWER_ID_PREFIX,
} from './randomEdits';

function assertNone(description, violations) {
  assert.equal(
    violations.length,
    0,
    `${description}: ${JSON.stringify(violations)}`,
  );
}

function findDuplicates(records, getKey) {
  return [...groupBy(records, getKey).values()].filter(
    group => group.length > 1,
  );
}

function listLive(contents, collection) {
  return Object.keys(contents)
    .filter(
      path => path.startsWith(`${collection}/`) && !contents[path].deleted,
    )
    .map(path => contents[path]);
}

export function assertJobsWhole(contents, { jobs }) {
  assertNone(
    'Half-published jobs',
    jobs.filter(
      ids => new Set(ids.map(id => `entries/${id}` in contents)).size > 1,
    ),
  );
}

export async function assertNoVersionLost(phones, { saved, superseded }) {
  const accountedFor = new Set(superseded);
  for (const phone of phones) {
    const logged = (await phone.log()).map(({ record }) => record);
    for (const record of [...logged, ...Object.values(await phone.contents())])
      accountedFor.add(getContentKey(record));
  }
  assertNone(
    'Lost versions',
    [...saved].filter(key => !accountedFor.has(key)),
  );
}

/** `deletionTimesMs` has, by path, when the server first saw each current deletion. */
export async function assertRecentDeletionsInBin(
  phone,
  deletionTimesMs,
  nowMs,
) {
  const paths = (await phone.bin()).map(
    ({ collection, record }) => `${collection}/${record.id}`,
  );
  assertNone(
    'Recent deletions that are not in the bin',
    [...deletionTimesMs].filter(
      ([path, atMs]) =>
        nowMs - atMs < (BIN_DAYS - 1) * DAY_MS && !paths.includes(path),
    ),
  );
}

function assertEntriesFit(contents, { deletedKnowingly }) {
  const { currency } = contents['business/business'];
  const entries = listLive(contents, 'entries');
  const getParty = entry => contents[`parties/${entry.partyId}`];
  assertNone(
    'Entries in another currency',
    entries.filter(entry => entry.currency !== currency),
  );
  assertNone(
    'Entries of the other party type',
    entries.filter(entry => entry.partyType !== getParty(entry)?.type),
  );
  assertNone(
    'Debts deleted unseen',
    entries.filter(
      entry =>
        getParty(entry)?.deleted && !deletedKnowingly.has(getDebtKey(entry)),
    ),
  );
  assertNone(
    'Entries whose halves were not saved together',
    entries.filter(
      ({ note, amountMinor, paidNowMinor, discountMinor }) =>
        (paidNowMinor ?? discountMinor) !==
        (note === LINKED_NOTE ? getSecondHalfMinor(amountMinor) : undefined),
    ),
  );
  assertNone(
    "Entries without a newer version's field",
    entries.filter(
      ({ id, newerField }) =>
        id.startsWith(NEWER_ID_PREFIX) && newerField !== id,
    ),
  );
  assertNone(
    'Credit limits in another currency',
    listLive(contents, 'parties').filter(
      party => party.creditLimitMinor && party.creditLimitCurrency !== currency,
    ),
  );
}

function assertStatedOnce(contents) {
  const entries = listLive(contents, 'entries');
  const differences = entries.filter(({ reason }) => reason === 'count');
  const counts = listLive(contents, 'counts');
  assertNone(
    'Openings of one account',
    findDuplicates(entries.filter(isAccountOpening), entry => entry.accountId),
  );
  assertNone('Counts of one day', findDuplicates(counts, getCountId));
  assertNone('Differences of one day', findDuplicates(differences, getCountId));
  assertNone(
    'Counts that disagree with their difference',
    counts.filter(count => {
      const difference = differences.find(
        entry => getCountId(entry) === count.id,
      );
      return (
        count.differenceMinor !== (difference ? getSignedMinor(difference) : 0)
      );
    }),
  );
}

function assertCatalogConsistent(contents) {
  const references = listLive(contents, 'entries').flatMap(entry =>
    getReferences('entries', entry),
  );
  for (const collection of ['accounts', 'categories']) {
    const { getMatchKey } = getDefinition(collection).merge;
    assertNone(
      `Namesakes in ${collection}`,
      findDuplicates(listLive(contents, collection), getMatchKey),
    );
    assertNone(
      `Deleted ${collection} in use`,
      references.filter(
        ref =>
          ref.collection === collection &&
          contents[`${collection}/${ref.id}`].deleted,
      ),
    );
  }
}

export function assertBookConsistent(contents, history) {
  assertEntriesFit(contents, history);
  assertStatedOnce(contents);
  assertCatalogConsistent(contents);
}
