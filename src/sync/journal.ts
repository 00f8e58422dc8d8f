import { z } from 'zod';
import { listQueuedRefs, type Stored, type Transaction } from '../database';
import { heldJournals, pullState, unsentJobId } from '../database/syncValues';
import { COLLECTIONS } from '../domain/records';
import { chunks } from '../utils/chunks';
import { parseJson } from '../utils/json';
import { idFrom } from './amend';
import type { Journal, Revision } from './cloud';
import { parseRevision, type Resolution, storeRevisions } from './receive';
import { adopted, resolve } from './resolve';
import { requireLink, type Run } from './run';
import { prepareRevisions } from './sending';
import { stamp } from './stamp';
import {
  JOURNAL_PREFIX,
  type UnreadableDocument,
  updateUnreadable,
} from './unreadable';

// A job that needs more than one push is first stored whole, as a redo journal that any phone can finish.

const RECORDS_PER_WRITE = 100;
/** In UTF-16 units, of up to 3 bytes each. A document holds 1 MiB. */
const MAX_CHUNK_LENGTH = 250_000;

export interface DownloadedJournal extends Journal {
  /** Undefined if this version of the app cannot parse them. */
  revisions: Revision[] | undefined;
}

const chunkSchema = z.array(
  z.object({
    collection: z.enum(COLLECTIONS),
    record: z.unknown(),
    rev: z.int().positive(),
    lostEditIds: z.array(z.string()).optional(),
  }),
);

function splitIntoChunks(revisions: readonly Revision[]): Revision[][] {
  const parts: Revision[][] = [];
  let part: Revision[] = [];
  let remainingLength = 0;
  for (const revision of revisions) {
    const { length } = JSON.stringify(revision);
    if (length > remainingLength) {
      part = [];
      parts.push(part);
      remainingLength = MAX_CHUNK_LENGTH;
    }
    part.push(revision);
    remainingLength -= length;
  }
  return parts;
}

/** The same edits give the same id, so an interrupted upload goes on from its last chunk. */
function getJournalId(parts: readonly Revision[][]): string {
  return idFrom(
    parts.map(part =>
      idFrom(part.map(({ record, rev }) => [record.id, record.editId, rev])),
    ),
  );
}

async function holdJournal(
  tx: Transaction,
  run: Run,
  journal: Journal,
  uploadedCount: number,
): Promise<void> {
  await requireLink(tx, run);
  const others = ((await heldJournals.get(tx)) ?? []).filter(
    ({ id }) => id !== journal.id,
  );
  heldJournals.set(tx, [...others, { ...journal, uploadedCount }]);
}

/** Stores every unsent revision as a journal, which commits the job `jobId` in the cloud. It does nothing if another job runs meanwhile. */
export async function publishJournal(run: Run, jobId: string): Promise<void> {
  const { book, cloud } = run;
  const revisions: Revision[] = [];
  for (const refs of chunks(
    await book.read(tx => listQueuedRefs(tx, 'unsent')),
    RECORDS_PER_WRITE,
  )) {
    const prepared = await prepareRevisions(run, refs, jobId);
    if (!prepared) return;
    revisions.push(...prepared);
  }

  const parts = splitIntoChunks(revisions);
  const journal = { id: getJournalId(parts), chunkCount: parts.length };
  const held = (await book.read(heldJournals.get))?.find(
    ({ id }) => id === journal.id,
  );
  for (let index = held?.uploadedCount ?? 0; index < parts.length; index++) {
    await book.write(tx => holdJournal(tx, run, journal, index));
    await cloud.putJournalChunk(
      journal.id,
      index,
      JSON.stringify(parts[index]),
    );
  }
  await cloud.openJournal(journal);
  run.head.changeCount++;
  await book.write(async tx => {
    if ((await unsentJobId.get(tx)) === jobId) unsentJobId.set(tx, undefined);
  });
}

/** Returns no revisions if a chunk is gone, since chunks are deleted only once all are published, and undefined if one cannot be parsed. */
async function downloadJournal(
  { cloud }: Run,
  { id, chunkCount }: Journal,
): Promise<Revision[] | undefined> {
  const revisions: Revision[] = [];
  for (let index = 0; index < chunkCount; index++) {
    const json = await cloud.getJournalChunk(id, index);
    if (json === undefined) return [];
    const items = chunkSchema.safeParse(parseJson(json)).data;
    if (!items) return undefined;
    for (const item of items) {
      const revision = parseRevision(item.collection, {
        ...item,
        fields: item.record,
      });
      if (!revision) return undefined;
      revisions.push(revision);
    }
  }
  return revisions;
}

/** Makes a journal's revision an unsent edit on top of the revision that it follows, unless it loses a conflict. */
function resolveRelayed(
  { clock }: Run,
  phoneNowMs: number,
  ours: Stored | undefined,
  relayed: Revision,
): Resolution | undefined {
  const { editId } = relayed.record;
  const marks = ours?.marks;
  const knownEditIds = [
    marks?.stampedId,
    marks?.sending,
    marks?.lostEditIds,
  ].flat();
  if (knownEditIds.includes(editId)) return undefined;

  const baseRev = relayed.rev - 1;
  const theirs = { ...relayed, rev: Math.max(baseRev, marks?.rev ?? 0) };
  const resolution: Resolution =
    ours && (ours.syncState !== 'synced' || theirs.rev > baseRev)
      ? resolve(stamp(ours, clock, phoneNowMs), theirs, { isRelayed: true })
      : { kept: adopted(theirs) };
  const { kept, loser } = resolution;
  if (kept.record.editId === editId) {
    const relayedMarks = {
      ...kept.marks,
      relayedId: editId,
      sending: [editId],
    };
    return {
      loser,
      kept: { ...kept, syncState: 'local', marks: relayedMarks },
    };
  }
  // A winner that the cloud already has is not sent again.
  return ours?.syncState === 'synced' &&
    kept.record.editId === ours.record.editId
    ? { loser, kept: { ...kept, ...ours } }
    : resolution;
}

/** Fetches each journal in the head that the book lacks, unless `earlier` has its revisions. */
export async function downloadJournals(
  run: Run,
  earlier: readonly DownloadedJournal[],
): Promise<DownloadedJournal[]> {
  const { book, head } = run;
  const held = await book.read(heldJournals.get);
  const unreadablePaths = (await book.read(pullState.get))?.unreadable?.paths;
  const journals: DownloadedJournal[] = [];
  for (const [id, chunkCount] of Object.entries(head.jobs)) {
    if (held?.some(journal => journal.id === id)) continue;
    if (unreadablePaths?.includes(JOURNAL_PREFIX + id)) continue;
    const known = earlier.find(journal => journal.id === id)?.revisions;
    const revisions = known?.length
      ? known
      : await downloadJournal(run, { id, chunkCount });
    journals.push({ id, chunkCount, revisions });
  }
  return journals;
}

/** Stores the revisions of `journals` as unsent edits. A push then sends what the cloud is missing. */
export async function applyJournals(
  tx: Transaction,
  run: Run,
  journals: readonly DownloadedJournal[],
): Promise<void> {
  const unreadable: UnreadableDocument[] = [];
  const unappliedIds = new Set(Object.keys(run.head.jobs));
  for (const { revisions, ...journal } of journals) {
    if (!revisions) {
      const path = JOURNAL_PREFIX + journal.id;
      unreadable.push({ path, storedAtMs: run.clock.serverMs });
      continue;
    }
    await holdJournal(tx, run, journal, journal.chunkCount);
    await storeRevisions(tx, run, revisions, (ours, relayed) =>
      resolveRelayed(run, tx.nowMs, ours, relayed),
    );
    unappliedIds.delete(journal.id);
  }
  const isResolved = (path: string): boolean =>
    path.startsWith(JOURNAL_PREFIX) &&
    !unappliedIds.has(path.slice(JOURNAL_PREFIX.length));
  await updateUnreadable(tx, run, unreadable, isResolved);
}

/** Call once every revision that the book held has been pushed. */
export async function removeHeldJournals(run: Run): Promise<void> {
  const journals = await run.book.read(heldJournals.get);
  if (!journals) return;
  for (const journal of journals) {
    await run.cloud.removeJournal(journal);
    run.head.changeCount++;
  }
  await run.book.write(tx => heldJournals.set(tx, undefined));
}
