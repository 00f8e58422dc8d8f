// Exports are named, so that Metro builds each schema on first use. `export *` would build them all at launch.
export { type Allocation, fitAllocations } from './allocations';
export { type Attachment, type PhotoInput } from './attachment';
export { type Business, type Settings } from './business';
export { type Account, type Category, getNumberedName } from './catalog';
export {
  type Binnable,
  type Collection,
  COLLECTIONS,
  type CollectionsWhere,
  copyCloudFields,
  findReferringFields,
  getDefinition,
  getOwner,
  getPrecedence,
  getReferences,
  type IndexName,
  listReferenceFields,
  type RecordRef,
  type Records,
  type Version,
} from './collections';
export {
  ACCOUNT_KINDS,
  type AccountKind,
  BUSINESS_ID,
  FORMAT_VERSION,
  type Language,
  LANGUAGES,
  LOGO_ID,
  MAX_ALLOCATIONS,
  MAX_CREDIT_DAYS,
  MAX_EVERY_MONTHS,
  MAX_LOGO_LENGTH,
  MAX_NAME,
  MAX_NOTE,
  MAX_PHOTO_BYTES,
  MAX_PHOTOS,
  MAX_QUANTITY_MILLI,
  MAX_REFERENCE,
  MAX_SKIPPED_DAYS,
  MAX_TEMPLATE_LENGTH,
  MESSAGE_LANGUAGES,
  type MessageLanguage,
  PARTY_TYPES,
  type PartyType,
  PDF_MIME,
  REPEAT_KINDS,
  type RepeatKind,
  SETTINGS_ID,
} from './constants';
export { type Count } from './count';
export { convertEntryAmounts, type Entry } from './entry';
export {
  clearFieldsOfOtherKinds,
  ENTRY_KINDS,
  type EntryKind,
  isPartyKind,
  type Reason,
  REASONS_BY_KIND,
  resolveEntryKind,
} from './entryKinds';
export {
  type AccountInput,
  type BusinessInput,
  type CategoryInput,
  type EntryInput,
  parseRecord,
  type PartyInput,
  type Patch,
  pickEntryInput,
  type RepeatInput,
  type SettingsInput,
  splitUnknownFields,
} from './inputs';
export { logoSchema } from './logo';
export { type Party, partySchema } from './party';
export { type Repeat, type Skip } from './repeat';
export {
  getTemplateId,
  TEMPLATE_KEYS,
  TEMPLATE_KINDS,
  type TemplateKey,
} from './template';
