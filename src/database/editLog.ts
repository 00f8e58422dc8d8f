import type { Collection, Records } from '../domain/records';
import { type Page, type PageRequest, SCREENFUL } from './queries/pages';
import { SortedList } from './sortedList';
import type { Transaction } from './transaction';

/** What sync changes by itself, when two phones' edits do not fit together. */
export const REPAIRS = [
  'partyBack',
  'typeKept',
  'partySplit',
  'currencyKept',
] as const;
export type Repair = (typeof REPAIRS)[number];

export type Version = {
  [C in Collection]: { collection: C; record: Records[C] };
}[Collection];

/** `lost` holds the version that lost a conflict, and `swapped` the one that gave way when another was put back. */
export type LogKind = 'lost' | 'swapped' | 'otherCurrency' | Repair;

export type LogLine = Version & { id: string; kind: LogKind; atMs: number };

const lineKey = (tx: Transaction, id: string): string =>
  tx.keys.local(`editLog/lines/${id}`);

function orderOf(
  tx: Transaction,
): SortedList<readonly [atMs: number, id: string]> {
  return new SortedList(tx, tx.keys.local('editLog/order'), {
    keyLength: 2,
    measure: () => [1],
  });
}

/** Logging the same thing twice leaves one line. */
export async function addToEditLog<C extends Collection>(
  tx: Transaction,
  kind: LogKind,
  collection: C,
  record: Records[C],
): Promise<void> {
  const id = [kind, collection, record.id, record.editId].join('.');
  if (await getLogLine(tx, id)) return;
  tx.set(lineKey(tx, id), { id, kind, atMs: tx.nowMs, collection, record });
  await orderOf(tx).insert([tx.nowMs, id]);
}

export function getLogLine(
  tx: Transaction,
  id: string,
): Promise<LogLine | undefined> {
  return tx.get(lineKey(tx, id));
}

export async function removeLogLine(
  tx: Transaction,
  { id, atMs }: LogLine,
): Promise<void> {
  tx.set(lineKey(tx, id), undefined);
  await orderOf(tx).remove([atMs, id]);
}

export async function editLogLength(tx: Transaction): Promise<number> {
  return (await orderOf(tx).sums())[0] ?? 0;
}

/** Newest first. */
export async function editLogPage(
  tx: Transaction,
  { cursor, limit = SCREENFUL }: PageRequest = {},
): Promise<Page<LogLine>> {
  const rows = await orderOf(tx).range({
    below: cursor?.place,
    descending: true,
    limit,
  });
  const lines = await tx.getMany<LogLine>(rows.map(row => lineKey(tx, row[1])));
  const last = rows[limit - 1];
  return {
    lines: lines.flatMap(line => line ?? []),
    next: last && { place: last },
  };
}
