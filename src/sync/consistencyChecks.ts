import isEqual from 'fast-deep-equal';
import {
  getBusiness,
  getStored,
  isCurrencyFixed,
  isPartyTypeFixed,
  putStored,
  type Stored,
  type Transaction,
} from '../database';
import type { ConsistencyChecks, SyncMarks } from '../database/syncMarks';
import {
  format1CurrencyCheck,
  getFormat1PartyChecks,
} from '../database/syncValues';
import { partyEffectMinor } from '../domain/ledger/postings';
import {
  type Business,
  BUSINESS_ID,
  type Collection,
  type Entry,
  getOwner,
  type Party,
  type Records,
} from '../domain/records';
import { wasDeletedHere, wasWrittenHere } from './stamp';

const NEVER_SENT_MARKS: SyncMarks = { rev: 0, stampedId: '', stampMs: 0 };

/** Adds `checks` to those pending on a record or, given undefined, clears them. */
export async function setChecks(
  tx: Transaction,
  collection: Collection,
  id: string,
  checks: ConsistencyChecks | undefined,
): Promise<void> {
  const stored = await getStored(tx, collection, id);
  if (!stored) return;
  const marks = stored.marks ?? NEVER_SENT_MARKS;
  const allChecks = checks && { ...marks.checks, ...checks };
  if (!isEqual(marks.checks, allChecks))
    await putStored(tx, collection, {
      ...stored,
      marks: { ...marks, checks: allChecks },
    });
}

/** Whether this phone wrote a version that was not yet in the cloud at `serverMs`. */
export function wasUnseenAt(stored: Stored, serverMs: number): boolean {
  return (
    wasWrittenHere(stored) &&
    (stored.syncState !== 'synced' || (stored.marks?.sentAtMs ?? 0) > serverMs)
  );
}

/** Returns the currency of the party's credit limit, if it has one in another than `currency`. */
export function getForeignLimitCurrency(
  { creditLimitMinor, creditLimitCurrency }: Party,
  currency: string | undefined,
): string | undefined {
  return creditLimitMinor && creditLimitCurrency !== currency
    ? creditLimitCurrency
    : undefined;
}

/** A record with no marks may be the substitute for a damaged one, whose pending checks were lost with it. */
function getCheckedVersion<C extends Collection>(
  stored: Stored<C> | undefined,
): Records[C] | undefined {
  return stored?.marks && stored.record;
}

async function queueBusinessChecks(
  tx: Transaction,
  before: Stored<'business'> | undefined,
  { id, currency }: Business,
): Promise<void> {
  if (getCheckedVersion(before)?.currency === currency) return;
  if (before || (await isCurrencyFixed(tx)))
    await setChecks(tx, 'business', id, { mismatch: true });
}

async function queuePartyChecks(
  tx: Transaction,
  before: Stored<'parties'> | undefined,
  party: Party,
): Promise<void> {
  const { id, type, deleted } = party;
  const hasNewType =
    getCheckedVersion(before)?.type !== type &&
    (await isPartyTypeFixed(tx, id));
  if (
    hasNewType ||
    getForeignLimitCurrency(party, (await getBusiness(tx))?.currency)
  )
    await setChecks(tx, 'parties', id, { mismatch: true });
  if (deleted && before?.record.deleted === false)
    await setChecks(tx, 'parties', id, { deletedElsewhere: true });
}

/** Returns the amounts that `entry` puts in the ledger of `partyId`, if any. */
function getLedgerEffect(entry: Entry | undefined, partyId: string): number[] {
  return entry?.partyId === partyId && !entry.deleted
    ? [entry.amountMinor, partyEffectMinor(entry)]
    : [];
}

async function queueEntryChecks(
  tx: Transaction,
  before: Stored<'entries'> | undefined,
  entry: Entry,
): Promise<void> {
  if (!entry.deleted && entry.currency !== (await getBusiness(tx))?.currency)
    await setChecks(tx, 'business', BUSINESS_ID, { mismatch: true });

  for (const partyId of new Set([before?.record.partyId, entry.partyId])) {
    const party = partyId && (await getStored(tx, 'parties', partyId));
    if (!party) continue;
    const effect = getLedgerEffect(entry, partyId);
    if (effect.length > 0 && entry.partyType !== party.record.type)
      await setChecks(tx, 'parties', partyId, { mismatch: true });
    // Only the phone that deleted a party knows which entries it had seen. So a restore's deletions stand.
    if (
      wasDeletedHere(party) &&
      !isEqual(effect, getLedgerEffect(before?.record, partyId))
    )
      await setChecks(tx, 'parties', partyId, { unseenChange: true });
  }
}

const CHECK_QUEUERS: {
  [C in Collection]?: (
    tx: Transaction,
    before: Stored<C> | undefined,
    after: Records[C],
  ) => Promise<void>;
} = {
  business: queueBusinessChecks,
  parties: queuePartyChecks,
  entries: queueEntryChecks,
};

/** Marks, in the same write as `after`, the records that it may not fit. */
export async function queueChecks<C extends Collection>(
  tx: Transaction,
  collection: C,
  before: Stored<C> | undefined,
  after: Records[C],
): Promise<void> {
  await CHECK_QUEUERS[collection]?.(tx, before, after);
}

const CHECKS_BY_FORMAT_1_REASON = {
  type: { mismatch: true },
  deletedElsewhere: { deletedElsewhere: true },
  unseenEntry: { unseenChange: true },
} as const;

/** Moves the checks that a format 1 book left pending onto their records. */
export async function adoptFormat1Checks(tx: Transaction): Promise<void> {
  const list = getFormat1PartyChecks(tx);
  const rows = await list.range();
  for (const [partyId, reason] of rows)
    await setChecks(tx, 'parties', partyId, CHECKS_BY_FORMAT_1_REASON[reason]);
  await list.update(rows, []);
  if (!(await format1CurrencyCheck.get(tx))) return;
  await setChecks(tx, 'business', BUSINESS_ID, { mismatch: true });
  format1CurrencyCheck.set(tx, undefined);
}

/** Reads in one call the owners, such as entries' parties, that would otherwise be read one by one. */
export async function prefetchOwners(
  tx: Transaction,
  versions: readonly { collection: Collection; record: Records[Collection] }[],
): Promise<void> {
  const owners = versions.flatMap(
    ({ collection, record }) => getOwner(collection, record) ?? [],
  );
  await Promise.all(
    owners.map(({ collection, id }) => getStored(tx, collection, id)),
  );
}
