import { salvageAllocations } from './allocations';
import { type Collection, getDefinition, type Records } from './collections';

/** The fields that the book sets by itself, in any collection. */
const MANAGED_FIELDS = [
  'createdAt',
  'updatedAt',
  'editId',
  'minFormat',
  'deleted',
  'deletedAt',
] as const;
/** The fields that saving an entry sets by itself. */
const MANAGED_ENTRY_FIELDS = [
  'currency',
  'partyType',
  'edited',
  'byHelper',
  'enteredAt',
  'recording',
  'importUndone',
] as const;

/** The fields of a record that a user decides. */
export type RecordInput<C extends Collection> = Omit<
  Records[C],
  (typeof MANAGED_FIELDS)[number]
>;

export type BusinessInput = Omit<RecordInput<'business'>, 'id'>;
export type SettingsInput = Omit<RecordInput<'settings'>, 'id'>;
export type AccountInput = Omit<
  RecordInput<'accounts'>,
  'isDefaultCash' | 'archived'
> & { archived?: boolean };
export type CategoryInput = Omit<
  RecordInput<'categories'>,
  'builtIn' | 'archived'
> & { archived?: boolean };
export type PartyInput = Omit<
  RecordInput<'parties'>,
  'archived' | 'mergedInto'
> & {
  archived?: boolean;
};
export type EntryInput = Omit<
  RecordInput<'entries'>,
  (typeof MANAGED_ENTRY_FIELDS)[number] | 'note'
> & { note?: string };
export type RepeatInput = Omit<
  RecordInput<'repeats'>,
  'currency' | 'partyType'
>;

/** The fields to set on the record `id`. A field that is left out keeps its value, and `undefined` clears one. */
export type Patch<Input> = Partial<Input> & { id: string };

/** Splits `fields` into those that the collection's schema has and the rest, which come from a newer version. */
export function splitUnknownFields(
  collection: Collection,
  fields: object,
): { known: Record<string, unknown>; unknown: Record<string, unknown> } {
  const { shape } = getDefinition(collection).getSchema();
  const known: Record<string, unknown> = { ...fields };
  const unknown: Record<string, unknown> = {};
  for (const field of Object.keys(known)) {
    if (Object.hasOwn(shape, field)) continue;
    unknown[field] = known[field];
    delete known[field];
  }
  return { known, unknown };
}

/** Validates a record from another phone or a file, keeping its unknown fields. Returns undefined if this version cannot understand it. */
export function parseRecord<C extends Collection>(
  collection: C,
  fields: unknown,
): Records[C] | undefined {
  const { known, unknown } = splitUnknownFields(collection, Object(fields));
  if (collection === 'entries' && Array.isArray(known.allocations))
    known.allocations = salvageAllocations(
      known.allocations,
      Number(known.amountMinor) + Number(known.discountMinor ?? 0),
    );
  const record = getDefinition(collection).getSchema().safeParse(known).data;
  return record && { ...unknown, ...record };
}

/** Returns the input fields that `source`, such as an entry or a form's values, has. */
export function pickEntryInput(source: EntryInput): EntryInput {
  const { known } = splitUnknownFields('entries', source);
  for (const field of [...MANAGED_FIELDS, ...MANAGED_ENTRY_FIELDS])
    delete known[field];
  return known as EntryInput;
}
