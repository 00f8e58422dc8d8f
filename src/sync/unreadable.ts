import isEqual from 'fast-deep-equal';
import type { Transaction } from '../database';
import { pullState } from '../database/syncValues';
import { COLLECTIONS } from '../domain/records';
import type { Run } from './run';

const MAX_LISTED_PATHS = 200;

/** Before a journal's id in its path. A listed journal is not downloaded again. */
export const JOURNAL_PREFIX = 'jobs/';

export interface UnreadableDocument {
  path: string;
  storedAtMs: number;
}

/** Adds `documents` to the list of what this version cannot parse, and removes each path that `isResolved`. Returns how many are new. */
export async function updateUnreadable(
  tx: Transaction,
  { appVersion }: Run,
  documents: readonly UnreadableDocument[],
  isResolved: (path: string) => boolean,
): Promise<number> {
  const state = await pullState.get(tx);
  const before = state?.unreadable;
  if (!before && documents.length === 0) return 0;
  const keptPaths = before?.paths.filter(path => !isResolved(path)) ?? [];
  const paths = [
    ...new Set([...keptPaths, ...documents.map(({ path }) => path)]),
  ];
  const after = {
    appVersion,
    sinceMs: Math.min(
      before?.sinceMs ?? Infinity,
      ...documents.map(({ storedAtMs }) => storedAtMs),
    ),
    paths: paths.slice(0, MAX_LISTED_PATHS),
    hasUnlisted:
      Boolean(before?.hasUnlisted) || paths.length > MAX_LISTED_PATHS,
  };
  const unreadable = paths.length > 0 || after.hasUnlisted ? after : undefined;
  if (!isEqual(before, unreadable)) pullState.set(tx, { ...state, unreadable });
  return paths.length - keptPaths.length;
}

/** After an update of the app, moves the cursors back to the first record that the old version could not parse. */
export async function rewindToUnreadable(
  tx: Transaction,
  { appVersion }: Run,
): Promise<void> {
  const { unreadable, ...cursors } = (await pullState.get(tx)) ?? {};
  if (!unreadable || unreadable.appVersion === appVersion) return;
  for (const collection of COLLECTIONS)
    cursors[collection] = Math.min(
      cursors[collection] ?? 0,
      unreadable.sinceMs,
    );
  const paths = unreadable.paths.filter(
    path => !path.startsWith(JOURNAL_PREFIX),
  );
  pullState.set(tx, {
    ...cursors,
    unreadable: { ...unreadable, appVersion, paths, hasUnlisted: false },
  });
}
