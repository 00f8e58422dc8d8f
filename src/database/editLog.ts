import type { Collection, Records, Version } from '../domain/records';
import { type Page, type PageRequest, SCREENFUL } from './queries/pages';
import { SortedList } from './sortedList';
import { getRecord, requireRecord } from './stored';
import type { Transaction } from './transaction';

/** What sync changes by itself, when two phones' edits do not fit together. */
export const REPAIRS = [
  'partyBack',
  'typeKept',
  'partySplit',
  'currencyKept',
  'currencyChosen',
  'otherCurrency',
  'limitRemoved',
  'catalogJoined',
  'catalogRenamed',
  'catalogBack',
  'openingReplaced',
] as const;
export type Repair = (typeof REPAIRS)[number];

/** An entry comes with its party's name. */
export type NamedVersion = Version & { partyName?: string };

/** `lost` holds the version that lost a conflict, and `swapped` the one that gave way when another was put back. */
export type LogKind = 'lost' | 'swapped' | 'photoInBin' | Repair;

export type LogLine = NamedVersion & {
  id: string;
  kind: LogKind;
  atMs: number;
};

const lineKey = (tx: Transaction, id: string): string =>
  tx.keys.local(`editLog/lines/${id}`);

function orderOf(
  tx: Transaction,
): SortedList<readonly [atMs: number, id: string]> {
  return new SortedList(tx, tx.keys.derived('editLog'), {
    keyLength: 2,
    measure: () => [1],
  });
}

/** Lists the stored lines again, for a rebuild. `allKeys` is every key in the store. */
export async function rebuildEditLogOrder(
  tx: Transaction,
  allKeys: readonly string[],
): Promise<void> {
  const prefix = lineKey(tx, '');
  const lines = await tx.getMany<LogLine>(
    allKeys.filter(key => key.startsWith(prefix)),
  );
  await orderOf(tx).update(
    [],
    lines.flatMap(line => (line ? [[line.atMs, line.id] as const] : [])),
  );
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

export function withPartyNames<Item extends Version>(
  tx: Transaction,
  versions: readonly Item[],
): Promise<(Item & NamedVersion)[]> {
  return Promise.all(
    versions.map(async version => {
      const { partyId } = version.record as Partial<Records['entries']>;
      const party = await getRecord(tx, 'parties', partyId);
      return { ...version, partyName: party?.name };
    }),
  );
}

/** What the book holds now in place of a version. */
export async function currentVersion(
  tx: Transaction,
  { collection, record: { id } }: Version,
): Promise<NamedVersion | undefined> {
  const record = await requireRecord(tx, collection, id);
  return (await withPartyNames(tx, [{ collection, record } as Version]))[0];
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
    lines: await withPartyNames(
      tx,
      lines.flatMap(line => line ?? []),
    ),
    next: last && { place: last },
  };
}
