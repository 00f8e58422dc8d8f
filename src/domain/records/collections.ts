import type { z } from 'zod';
import { getNameKey } from '../../utils/text';
import { type Attachment, attachmentSchema } from './attachment';
import {
  type Business,
  businessSchema,
  type Settings,
  settingsSchema,
} from './business';
import {
  type Account,
  accountSchema,
  type Category,
  categorySchema,
} from './catalog';
import { type Count, countSchema } from './count';
import { type Entry, entrySchema } from './entry';
import { getEntryPrecedence } from './entryPrecedence';
import { type Logo, logoSchema } from './logo';
import { type Party, partySchema } from './party';
import { type Repeat, repeatSchema, type Skip, skipSchema } from './repeat';
import { type Template, templateSchema } from './template';

export interface Records {
  business: Business;
  settings: Settings;
  accounts: Account;
  categories: Category;
  parties: Party;
  counts: Count;
  entries: Entry;
  attachments: Attachment;
  repeats: Repeat;
  skips: Skip;
  templates: Template;
  logos: Logo;
}

export type Collection = keyof Records;

export interface RecordRef<C extends Collection = Collection> {
  collection: C;
  id: string;
}

/** A record with its collection. Comparing `collection` narrows `record`. */
export type Version<Names extends Collection = Collection> = {
  [C in Names]: { collection: C; record: Records[C] };
}[Names];

type IdField<Fields> = Exclude<Extract<keyof Fields, `${string}Id`>, 'editId'>;

interface CollectionDefinition<Fields> {
  /** A function, so that a schema is built only when its collection is first validated. */
  getSchema(): z.ZodType<Fields> & { shape: z.ZodRawShape };
  /** The collection that each `…Id` field refers to, or null if the id is not a record's. */
  references: Record<IdField<Fields>, Collection | null>;
  /** The indexes in src/database/derived, besides those that every collection has. */
  indexes: readonly string[];
  bin: {
    /** A `listed` record is restored from the Bin screen. An `unlisted` one is deleted by its own feature. */
    policy: 'undeletable' | 'listed' | 'unlisted';
    /** Deleting the record that this field refers to hides this one too, without changing it. */
    ownerField: IdField<Fields> | null;
  };
  merge: {
    /** How two phones' edits of one record are resolved. */
    conflict: 'latestWins' | 'keepRemovalAndUpload';
    /** Of two phones' versions, the one that ranks higher wins, however late the other is. */
    getPrecedence?: (record: Fields, rival: Fields) => number;
    /** Records with different ids and an equal key become one. With null, they stay apart. */
    getMatchKey: ((record: Fields) => string) | null;
    /** Fields that belong to the cloud account: never a conflict, never rolled back, and cleared on leaving the account. */
    cloudFields: readonly (keyof Fields & string)[];
  };
  restore: {
    /** What replacing the book with a backup does to a record that was added after the backup. */
    laterRecords: 'keep' | 'delete' | 'archiveIfReferenced';
  };
}

type Definitions = { [C in Collection]: CollectionDefinition<Records[C]> };

/** For records with fixed ids, which refer to nothing and are read only by id. */
const STANDALONE = {
  references: {},
  indexes: [],
  bin: { policy: 'undeletable', ownerField: null },
  merge: { conflict: 'latestWins', getMatchKey: null, cloudFields: [] },
  restore: { laterRecords: 'keep' },
} as const;

/** In dependency order: a record refers only to collections before its own. */
const DEFINITIONS = {
  business: {
    getSchema: () => businessSchema,
    references: { upiId: null, taxId: null },
    indexes: ['recordList'],
    bin: { policy: 'undeletable', ownerField: null },
    merge: { conflict: 'latestWins', getMatchKey: null, cloudFields: [] },
    restore: { laterRecords: 'keep' },
  },
  settings: {
    getSchema: () => settingsSchema,
    references: {},
    indexes: ['recordList'],
    bin: { policy: 'undeletable', ownerField: null },
    merge: { conflict: 'latestWins', getMatchKey: null, cloudFields: [] },
    restore: { laterRecords: 'keep' },
  },
  accounts: {
    getSchema: () => accountSchema,
    references: {},
    indexes: ['recordList'],
    bin: { policy: 'listed', ownerField: null },
    merge: {
      conflict: 'latestWins',
      getMatchKey: ({ kind, name }) => `${kind}/${getNameKey(name)}`,
      cloudFields: [],
    },
    restore: { laterRecords: 'archiveIfReferenced' },
  },
  categories: {
    getSchema: () => categorySchema,
    references: {},
    indexes: ['recordList'],
    bin: { policy: 'listed', ownerField: null },
    merge: {
      conflict: 'latestWins',
      getMatchKey: ({ name }) => getNameKey(name),
      cloudFields: [],
    },
    restore: { laterRecords: 'archiveIfReferenced' },
  },
  parties: {
    getSchema: () => partySchema,
    references: {},
    indexes: ['partyProfiles', 'deletedParties'],
    bin: { policy: 'listed', ownerField: null },
    merge: { conflict: 'latestWins', getMatchKey: null, cloudFields: [] },
    restore: { laterRecords: 'delete' },
  },
  counts: {
    getSchema: () => countSchema,
    references: { accountId: 'accounts' },
    indexes: ['countList'],
    bin: { policy: 'unlisted', ownerField: null },
    merge: { conflict: 'latestWins', getMatchKey: null, cloudFields: [] },
    restore: { laterRecords: 'delete' },
  },
  entries: {
    getSchema: () => entrySchema,
    references: {
      accountId: 'accounts',
      toAccountId: 'accounts',
      partyId: 'parties',
      categoryId: 'categories',
    },
    indexes: [
      'ledgers',
      'billNumbers',
      'cashbook',
      'daybook',
      'entryUses',
      'repeatDays',
    ],
    bin: { policy: 'listed', ownerField: 'partyId' },
    merge: {
      conflict: 'latestWins',
      getPrecedence: getEntryPrecedence,
      getMatchKey: null,
      cloudFields: [],
    },
    restore: { laterRecords: 'delete' },
  },
  attachments: {
    getSchema: () => attachmentSchema,
    references: { entryId: 'entries' },
    indexes: ['entryAttachments', 'uploads', 'uploaded'],
    bin: { policy: 'unlisted', ownerField: 'entryId' },
    merge: {
      conflict: 'keepRemovalAndUpload',
      getMatchKey: null,
      cloudFields: ['remoteKey'],
    },
    restore: { laterRecords: 'delete' },
  },
  repeats: {
    getSchema: () => repeatSchema,
    references: {
      partyId: 'parties',
      accountId: 'accounts',
      categoryId: 'categories',
    },
    indexes: ['repeatDays'],
    bin: { policy: 'listed', ownerField: 'partyId' },
    merge: { conflict: 'latestWins', getMatchKey: null, cloudFields: [] },
    restore: { laterRecords: 'delete' },
  },
  skips: {
    getSchema: () => skipSchema,
    references: { repeatId: 'repeats' },
    indexes: ['repeatDays', 'skipList'],
    bin: { policy: 'undeletable', ownerField: 'repeatId' },
    merge: { conflict: 'latestWins', getMatchKey: null, cloudFields: [] },
    restore: { laterRecords: 'keep' },
  },
  templates: { ...STANDALONE, getSchema: () => templateSchema },
  logos: { ...STANDALONE, getSchema: () => logoSchema },
} as const satisfies Definitions;

/** The collections whose definition matches `Pattern`. */
export type CollectionsWhere<Pattern> = {
  [C in Collection]: (typeof DEFINITIONS)[C] extends Pattern ? C : never;
}[Collection];

export type Binnable = CollectionsWhere<{ bin: { policy: 'listed' } }>;

export type IndexName<C extends Collection = Collection> =
  (typeof DEFINITIONS)[C]['indexes'][number];

export const COLLECTIONS = Object.keys(DEFINITIONS) as readonly Collection[];

export function getDefinition<C extends Collection>(
  collection: C,
): Definitions[C] {
  const definitions: Definitions = DEFINITIONS;
  return definitions[collection];
}

/** Returns the rank of `record` in a conflict with `rival`. Equal ranks are decided by time. */
export function getPrecedence<C extends Collection>(
  collection: C,
  record: Records[C],
  rival: Records[C],
): number {
  return getDefinition(collection).merge.getPrecedence?.(record, rival) ?? 0;
}

function getReference(
  collection: Collection,
  record: object,
  field: string,
): RecordRef | undefined {
  const references: Record<string, Collection | null> =
    DEFINITIONS[collection].references;
  const target = references[field];
  const id: string | undefined = Reflect.get(record, field);
  return target && id ? { collection: target, id } : undefined;
}

/** Returns the records that `record` refers to. */
export function getReferences<C extends Collection>(
  collection: C,
  record: Records[C],
): RecordRef[] {
  return Object.keys(DEFINITIONS[collection].references).flatMap(
    field => getReference(collection, record, field) ?? [],
  );
}

/** Returns the fields of `collection` that refer to a record in `target`. */
export function listReferenceFields(
  collection: Collection,
  target: Collection,
): string[] {
  const references: Record<string, Collection | null> =
    DEFINITIONS[collection].references;
  return Object.keys(references).filter(field => references[field] === target);
}

/** Returns the fields of `record` that refer to `target`. */
export function findReferringFields(
  collection: Collection,
  record: object,
  target: RecordRef,
): string[] {
  return listReferenceFields(collection, target.collection).filter(
    field => Reflect.get(record, field) === target.id,
  );
}

/** Returns the record whose deletion hides `record`, if there is one. */
export function getOwner<C extends Collection>(
  collection: C,
  record: Records[C],
): RecordRef | undefined {
  const { ownerField } = DEFINITIONS[collection].bin;
  return ownerField ? getReference(collection, record, ownerField) : undefined;
}

/** Returns `record` with the cloud fields of `source`, or with none if `source` is undefined. */
export function copyCloudFields<C extends Collection>(
  collection: C,
  record: Records[C],
  source: Records[C] | undefined,
): Records[C] {
  return getDefinition(collection).merge.cloudFields.reduce(
    (result, field) => ({ ...result, [field]: source?.[field] }),
    record,
  );
}
