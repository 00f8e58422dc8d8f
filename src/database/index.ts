// Exports are named, so that Metro evaluates each module on first use. `export *` would do so at launch.
export type { Drawer } from '../domain/cash/balanceEntries';
export type {
  AccountInput,
  Binnable,
  BusinessInput,
  CategoryInput,
  EntryInput,
  PartyInput,
  PhotoInput,
} from '../domain/records';
export { advanceBinClock, getBinTimeMs, setBinTimeMs } from './binClock';
export { Book, type Work } from './book';
export {
  type OpeningInput,
  saveAccountOpening,
  saveAccountWithOpening,
  setAccountOpening,
} from './commands/accountOpenings';
export { savePhotos } from './commands/attachments';
export {
  getCurrentBillRun,
  saveBillOutcome,
  saveBillRun,
} from './commands/billRuns';
export {
  admitEntry,
  moveToBin,
  restoreFromBin,
  undoMoveToBin,
} from './commands/bin';
export { saveBusiness, saveSettings } from './commands/business';
export {
  checkRoomForAccount,
  findNamesake,
  saveAccount,
  saveCategory,
} from './commands/catalog';
export { closeDay } from './commands/drawer';
export {
  saveEditedEntry,
  saveEntry,
  setBillsDisputed,
} from './commands/entries';
export { correctEntryDates } from './commands/entryDates';
export { keptDraft, listDraftPhotos, saveDraft } from './commands/entryDraft';
export { includeInFigure } from './commands/inclusion';
export {
  type MergePair,
  mergeParties,
  mergePartiesInJob,
  type PartyMerge,
  undoPartyMerge,
} from './commands/mergeParties';
export { removeLogo, saveLogo, saveTemplate } from './commands/papers';
export { archiveParty, saveParty } from './commands/parties';
export {
  endRepeat,
  restartRepeat,
  resumeRepeat,
  saveRepeat,
  skipRepeat,
} from './commands/repeats';
export {
  type RecordedRound,
  recordRound,
  saveAdjustments,
  undoRound,
} from './commands/round';
export { readPartyPostings } from './derived/ledgerList';
export {
  getCollectionRange,
  listQueuedRefs,
  queuedIds,
  queueLength,
  readQueue,
} from './derived/queues';
export { getRevisionSum } from './derived/revisionSums';
export { deferIndexUpdates } from './derived/updateIndexes';
export { StoreError } from './errors';
export { createHelperBook } from './helperBook';
export { type Job, JobCancelledError, type JobOptions, runJob } from './job';
export { bookValue, type LocalValue } from './localValues';
export { editRecord, putStored, replaceRecord } from './putRecord';
export {
  type AccountOpening,
  getAccountOpening,
  listAccountOpenings,
} from './queries/accountOpenings';
export {
  type BillLine,
  findBillByNumber,
  listAllocatedBills,
  openBillsPage,
  payableBillsPage,
} from './queries/bills';
export { type BinLine, binPage } from './queries/bin';
export { readBookCopy } from './queries/bookCopy';
export {
  entriesByMonth,
  getBusiness,
  getSettings,
  isCurrencyFixed,
} from './queries/business';
export { type CashLine, cashPage } from './queries/cashbook';
export {
  type CashbookFigures,
  cashbookFigures,
  type CashbookLine,
  type CheckedCount,
  cashbookPage,
} from './queries/cashbookMonth';
export {
  type AccountBalances,
  accountBalances,
  accountsBalanceMinor,
  type AccountScope,
  cashSummary,
} from './queries/cashFigures';
export { active, type Catalog, getCatalog, isInUse } from './queries/catalog';
export { getCatalogUse } from './queries/catalogUse';
export {
  type ComingUp,
  type ComingUpLine,
  getComingUp,
  isToCollect,
} from './queries/comingUp';
export { type ClosingBill, getClosingBillsPage } from './queries/closingBills';
export {
  type DaybookLine,
  type DaybookListing,
  type DaybookTotals,
  getDaybookPage,
  scanDaybook,
  sumDaybook,
} from './queries/daybook';
export { type DaySummary, getDaySummary } from './queries/daySummary';
export {
  getCount,
  getDrawerDay,
  listCounts,
  listDifferenceEntries,
} from './queries/drawer';
export {
  earlierVersions,
  type EntryLine,
  entryLines,
  findLiveEntry,
  listAttachments,
} from './queries/entries';
export { type EntryCover, getEntryCover } from './queries/entryCover';
export {
  type EntryDetail,
  type EntryVersion,
  getEntryDetail,
} from './queries/entryDetail';
export {
  getAllocationLimits,
  listCategoryIdsByUse,
  listRecentEntries,
} from './queries/entrySuggestions';
export { listAgedParties } from './queries/ageing';
export { listFutureEntryIds } from './queries/futureEntries';
export {
  findInclusionQuestions,
  type InclusionQuestion,
} from './queries/inclusion';
export {
  balanceAfterMinor,
  getMergePreview,
  ledgerFigures,
  type LedgerLine,
  ledgerPage,
  type LedgerTotals,
  ledgerTotals,
  partyDeletionEffect,
} from './queries/ledger';
export {
  getMonthlyBill,
  listDebtors,
  type MonthlyBill,
} from './queries/monthlyBills';
export { getOverview, type Overview } from './queries/overview';
export {
  type Cursor,
  type Page,
  type PageRequest,
  SCREENFUL,
} from './queries/pages';
export { getLogoUri, getOwnTemplate, getOwnTemplates } from './queries/papers';
export {
  getPartyDetail,
  getPartySummary,
  isPartyTypeFixed,
  listParties,
  type PartyDetail,
} from './queries/parties';
export {
  getRepeatFormStart,
  type RepeatFormStart,
  type RepeatSource,
} from './queries/repeatForm';
export {
  getRepeatDetail,
  getRound,
  listRepeats,
  listRunningRepeats,
  type RepeatDetail,
  type RepeatLine,
  roundAdjustments,
  type RoundLine,
} from './queries/repeats';
export {
  findRoundQuestions,
  planRound,
  type RoundQuestion,
} from './queries/roundPlan';
export {
  getTradingTotals,
  listTradingMonths,
  type TradingMonth,
} from './queries/trading';
export {
  getWaitingSummary,
  listWaitingDays,
  type WaitingDay,
} from './queries/waitingDays';
export {
  type BookCheck,
  checkBook,
  type Correction,
} from './recovery/checkBook';
export {
  damageReport,
  hasUnrequestedLoss,
  hasUnresolvedDamage,
  listLostRecords,
  type LostRecordLine,
  markRequested,
} from './recovery/lostRecords';
export {
  getExisting,
  getListed,
  getManyStored,
  getRecord,
  getStored,
  listStored,
  requireRecord,
  type Stored,
} from './stored';
export type { Transaction } from './transaction';
export { type PageQuery, type PageWatch, watchPages } from './watchPages';
export { prefetchManifest } from './storage/manifest';
