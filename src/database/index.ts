export type {
  AccountInput,
  Binnable,
  BusinessInput,
  CategoryInput,
  EntryInput,
  PartyInput,
  PhotoInput,
} from '../domain/records';
export * from './binClock';
export * from './book';
export * from './commands/accountOpenings';
export * from './commands/attachments';
export * from './commands/billRuns';
export * from './commands/bin';
export * from './commands/business';
export * from './commands/catalog';
export * from './commands/drawer';
export * from './commands/entries';
export * from './commands/entryDates';
export * from './commands/entryDraft';
export * from './commands/inclusion';
export * from './commands/mergeParties';
export * from './commands/papers';
export * from './commands/parties';
export * from './commands/repeats';
export * from './commands/round';
export {
  getCollectionRange,
  listQueuedRefs,
  type Queued,
  queuedIds,
  queueLength,
  readQueue,
} from './derived/queues';
export { getRevisionSum } from './derived/revisionSums';
export { deferIndexUpdates } from './derived/updateIndexes';
export { StoreError } from './errors';
export * from './helperBook';
export * from './job';
export * from './localValues';
export * from './putRecord';
export * from './queries/accountOpenings';
export * from './queries/bills';
export * from './queries/bin';
export * from './queries/bookCopy';
export * from './queries/business';
export * from './queries/cashbook';
export * from './queries/cashbookMonth';
export * from './queries/cashFigures';
export * from './queries/catalog';
export * from './queries/catalogUse';
export * from './queries/comingUp';
export * from './queries/closingBills';
export * from './queries/daybook';
export * from './queries/daySummary';
export * from './queries/drawer';
export * from './queries/entries';
export * from './queries/entryCover';
export * from './queries/entryDetail';
export * from './queries/entrySuggestions';
export * from './queries/futureEntries';
export * from './queries/inclusion';
export * from './queries/ledger';
export * from './queries/monthlyBills';
export * from './queries/overview';
export * from './queries/pages';
export * from './queries/papers';
export * from './queries/parties';
export * from './queries/partyRecords';
export * from './queries/repeatForm';
export * from './queries/repeats';
export * from './queries/roundPlan';
export * from './queries/trading';
export * from './queries/waitingDays';
export * from './recovery/checkBook';
export * from './recovery/lostRecords';
export * from './stored';
export type { Transaction } from './transaction';
export * from './watchPages';
