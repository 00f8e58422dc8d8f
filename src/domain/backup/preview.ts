import type { Moves, RestorePreview } from './protocol';
import {
  balancesMinor,
  type BookCopy,
  isLive,
  liveRecords,
  recordsOf,
  summarise,
} from './copy';
import type { RestoreEdit } from './restore';
import {
  type Collection,
  getDefinition,
  type RecordRef,
  type Version,
} from '../records';
import { isArchived } from '../records/archive';

const MAX_BALANCES_SHOWN = 50;
const PROFILE_COLLECTIONS: readonly Collection[] = [
  'business',
  'settings',
  'templates',
  'logos',
];

type BalanceChange = RestorePreview['balances'][number];

function balanceChanges(now: BookCopy, result: BookCopy): BalanceChange[] {
  const balancesNow = balancesMinor(liveRecords(now, 'entries'));
  const balancesAfter = balancesMinor(liveRecords(result, 'entries'));
  const sizeOf = ({ before, after }: BalanceChange): number =>
    before.type === after.type
      ? Math.abs(after.balanceMinor - before.balanceMinor)
      : Math.abs(after.balanceMinor) + Math.abs(before.balanceMinor);
  return recordsOf(result, 'parties')
    .map(({ id, name, type }) => ({
      id,
      name,
      before: {
        type: now.parties.get(id)?.type ?? type,
        balanceMinor: balancesNow.get(id) ?? 0,
      },
      after: { type, balanceMinor: balancesAfter.get(id) ?? 0 },
    }))
    .filter(change => sizeOf(change) > 0)
    .sort((a, b) => sizeOf(b) - sizeOf(a));
}

function getMove(
  now: BookCopy,
  result: BookCopy,
  { collection, id }: RecordRef,
  isEdited: boolean,
): keyof Moves | undefined {
  const willBeLive = isLive(result, collection, id);
  if (!isLive(now, collection, id)) return willBeLive ? 'back' : undefined;
  if (!willBeLive) {
    const isListed = getDefinition(collection).bin.policy === 'listed';
    return !isListed && result[collection].get(id)?.deleted
      ? 'erased'
      : 'removed';
  }
  if (!isEdited) return undefined;
  const isArchivedIn = (copy: BookCopy): boolean =>
    isArchived({ collection, record: copy[collection].get(id) } as Version);
  return isArchivedIn(result) && !isArchivedIn(now) ? 'archived' : 'changed';
}

/** A restore as its owner will notice it: a party that comes back counts with its entries, though their records stay as they are. */
export function describeRestore(
  now: BookCopy,
  result: BookCopy,
  edits: readonly RestoreEdit[],
): Omit<RestorePreview, 'restoreId'> {
  const movesOf = (collection: Collection): Moves => {
    const edited = new Set(
      edits.flatMap(edit =>
        edit.collection === collection ? edit.record.id : [],
      ),
    );
    const moves = { back: 0, changed: 0, removed: 0, archived: 0, erased: 0 };
    for (const id of result[collection].keys()) {
      const move = getMove(now, result, { collection, id }, edited.has(id));
      if (move) moves[move] += 1;
    }
    return moves;
  };
  const balances = balanceChanges(now, result);
  return {
    edits: edits.length,
    before: summarise(now),
    after: summarise(result),
    moves: {
      parties: movesOf('parties'),
      entries: movesOf('entries'),
      attachments: movesOf('attachments'),
      repeats: movesOf('repeats'),
      accounts: movesOf('accounts'),
      categories: movesOf('categories'),
    },
    profileChanges: edits.some(({ collection }) =>
      PROFILE_COLLECTIONS.includes(collection),
    ),
    balances: balances.slice(0, MAX_BALANCES_SHOWN),
    balancesChanged: balances.length,
  };
}
