import {
  type Book,
  getCatalog,
  getExisting,
  getStored,
  isCurrencyFixed,
  listParties,
  listRepeats,
  putStored,
  replaceRecord,
  requireRecord,
  type Stored,
  type Transaction,
} from '../database';
import { addToEditLog } from '../database/editLog';
import {
  bookLink,
  chosenCurrency,
  heldJournals,
  lastSyncAtMs,
  type Link,
  type MergeStep,
  mergeSteps,
  pullState,
  unlinking,
} from '../database/syncValues';
import { isUntouchedBuiltIn } from '../domain/records/builtIns';
import {
  BUSINESS_ID,
  type Collection,
  COLLECTIONS,
  copyCloudFields,
  type RecordRef,
} from '../domain/records';
import { refuse } from '../domain/records/refusal';
import type { CloudDocument, Revision } from './cloud';
import { parseRevision } from './receive';
import { adopted, meaningfulDifferences } from './resolve';
import type { Run } from './run';
import { markSending } from './sending';

export const BUSINESS: RecordRef = { collection: 'business', id: BUSINESS_ID };

/** Why sync waits for the user. Nothing is uploaded meanwhile. */
export type Question =
  /** The phone and the account each have a book: merge or replace? */
  | 'twoBooks'
  /** The account has no book, and the phone's was last in another account, or was erased from this one: upload it? */
  | 'upload'
  /** Entries were made in two currencies: which is the book's? */
  | 'currency'
  /** Only the account has a book. */
  | 'download'
  | 'noBook';

/** The other questions end as soon as onboarding starts a book. */
export function awaitsAnswer(question: Question | undefined): boolean {
  return (
    question === 'twoBooks' || question === 'upload' || question === 'currency'
  );
}

/** The account has no Business record and the rules refuse to create one, as they do once its deletion has begun. */
export class LinkRefusedError extends Error {
  constructor() {
    super('The rules refused to create the Business record');
    this.name = 'LinkRefusedError';
  }
}

/** Whether the book holds more than onboarding put there. */
async function hasData(tx: Transaction): Promise<boolean> {
  const { accounts, categories } = await getCatalog(tx);
  return (
    (await isCurrencyFixed(tx)) ||
    ![...accounts, ...categories].every(isUntouchedBuiltIn) ||
    (await listParties(tx)).length > 0 ||
    (await listRepeats(tx, tx.today)).length > 0
  );
}

/** Links the book to an account that has one. The cloud's Business record wins, with the details that only the phone's has, and the next sync does the rest. */
export async function linkToMerge(
  tx: Transaction,
  account: Link,
  theirs: Revision<'business'>,
  steps: MergeStep[] = [],
): Promise<void> {
  const ours = await requireRecord(tx, 'business', BUSINESS_ID);
  if (ours.currency !== theirs.record.currency && (await hasData(tx)))
    refuse('currency', 'currencyFixed');
  const combined = { ...ours, ...theirs.record };
  if (meaningfulDifferences('business', ours, combined).length > 0)
    await addToEditLog(tx, 'lost', 'business', ours);
  await putStored<Collection>(tx, 'business', adopted(theirs));
  await replaceRecord(tx, 'business', combined);
  bookLink.set(tx, account);
  mergeSteps.set(tx, steps);
}

/** Links the book where that needs no question. Gives the cloud's Business document, or the question. */
export async function link(
  run: Run,
  found: CloudDocument | undefined,
): Promise<CloudDocument | Question> {
  const { book, cloud } = run;
  const ourBusiness = (tx: Transaction) =>
    getStored(tx, 'business', BUSINESS_ID);
  if (!(await book.read(ourBusiness))) return found ? 'download' : 'noBook';
  const linked = await book.read(bookLink.get);
  if (linked && !found) return 'upload';
  if (linked && found)
    return linked.uid === cloud.account.uid ? found : 'twoBooks';

  // The first Business record to arrive claims an empty account, so two phones cannot both take it for theirs.
  if (!found)
    await cloud.push(await book.write(tx => markSending(tx, run, [BUSINESS])));
  const claimed = found ?? (await cloud.get(BUSINESS));
  if (!claimed) throw new LinkRefusedError();
  const theirs = parseRevision('business', claimed);
  if (!theirs) throw new Error('The cloud has no readable Business record');

  return book.write(async tx => {
    const marks = (await ourBusiness(tx))?.marks;
    const { editId } = theirs.record;
    // A phone that holds this revision was linked, and has lost only the stored link.
    const wasLinked = Boolean(marks?.rev) && marks?.stampedId === editId;
    if (wasLinked || marks?.sending?.includes(editId))
      bookLink.set(tx, cloud.account);
    else if (await hasData(tx)) return 'twoBooks';
    else await linkToMerge(tx, cloud.account, theirs);
    return claimed;
  });
}

function markNeverSent(
  collection: Collection,
  { record, marks }: Stored,
): Stored {
  return {
    record: copyCloudFields(collection, record, undefined),
    syncState: 'local',
    marks: marks && {
      rev: 0,
      stampedId: marks.stampedId,
      stampMs: marks.stampMs,
      checks: marks.checks,
    },
  };
}

/** Completes an unlinking that was cut short. With none under way it does nothing. */
export async function finishUnlinking(book: Book): Promise<void> {
  if (!(await book.read(unlinking.get))) return;
  const ids = await book.recordIds();
  for (const collection of COLLECTIONS)
    await book.writeInBatches(ids[collection], async (tx, batch) => {
      for (const stored of await getExisting(tx, collection, batch))
        await putStored(tx, collection, markNeverSent(collection, stored));
    });
  await book.write(tx => unlinking.set(tx, undefined));
}

/** Forgets the account, with its revisions, cursors and remote keys, and queues every record. */
export async function unlink(book: Book): Promise<void> {
  await book.write(async tx => {
    if (!(await bookLink.get(tx))) return;
    unlinking.set(tx, true);
    for (const value of [
      bookLink,
      pullState,
      heldJournals,
      chosenCurrency,
      mergeSteps,
      lastSyncAtMs,
    ])
      value.set(tx, undefined);
  });
  await finishUnlinking(book);
}
