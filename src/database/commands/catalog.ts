import { common as englishWords } from '../../constants/strings/en/common';
import { common as hindiWords } from '../../constants/strings/hi/common';
import { planAllows, type Tier } from '../../domain/plans/limits';
import type {
  Account,
  AccountInput,
  Category,
  CategoryInput,
  Language,
  Patch,
} from '../../domain/records';
import { type BuiltInId, hasBuiltInName } from '../../domain/records/builtIns';
import { refuse } from '../../domain/records/refusal';
import { getNameKey } from '../../utils/text';
import { editRecord } from '../putRecord';
import { active, type Catalog, getCatalog } from '../queries/catalog';
import { getRecord } from '../stored';
import type { Transaction } from '../transaction';

const BUILT_IN_NAMES_BY_LANGUAGE: Record<
  Language,
  Record<BuiltInId, string>
> = {
  en: englishWords.builtIns,
  hi: hindiWords.builtIns,
};

/** A built-in that was never renamed has a name in each language. */
function getNameKeys(record: CategoryInput): string[] {
  return hasBuiltInName(record)
    ? Object.values(BUILT_IN_NAMES_BY_LANGUAGE).map(names =>
        getNameKey(names[record.id]),
      )
    : [getNameKey(record.name)];
}

/** Returns another account or category of `list` that shows under the name of `record`, in any language. */
export async function findNamesake<List extends keyof Catalog>(
  tx: Transaction,
  list: List,
  record: CategoryInput,
): Promise<Catalog[List][number] | undefined> {
  const nameKeys = getNameKeys(record);
  const others: Catalog[List][number][] = (await getCatalog(tx))[list];
  return others.find(
    other =>
      other.id !== record.id &&
      getNameKeys(other).some(key => nameKeys.includes(key)),
  );
}

/** An account that is active already stays usable, whatever the plan. */
export async function hasRoomForAccount(
  tx: Transaction,
  id: string,
  tier: Tier,
): Promise<boolean> {
  const accounts = active((await getCatalog(tx)).accounts);
  return (
    accounts.some(account => account.id === id) ||
    planAllows(tier, { feature: 'accounts', activeAccounts: accounts.length })
  );
}

export async function checkRoomForAccount(
  tx: Transaction,
  id: string,
  tier: Tier,
): Promise<void> {
  if (!(await hasRoomForAccount(tx, id, tier)))
    refuse('record', 'accountLimit');
}

/** Only a new name is checked, so that two records that arrived under one name can still be edited. */
async function checkNameIsFree(
  tx: Transaction,
  list: keyof Catalog,
  { id, name }: Patch<CategoryInput>,
): Promise<void> {
  const before = await getRecord(tx, list, id);
  if (
    name &&
    name !== before?.name &&
    (await findNamesake(tx, list, { id, name }))
  )
    refuse('name', 'nameTaken');
}

export async function saveAccount(
  tx: Transaction,
  patch: Patch<AccountInput>,
  tier: Tier,
): Promise<Account> {
  const before = await getRecord(tx, 'accounts', patch.id);
  const archived = patch.archived ?? before?.archived ?? false;
  await checkNameIsFree(tx, 'accounts', patch);
  if (before?.isDefaultCash && (archived || (patch.kind ?? 'cash') !== 'cash'))
    refuse('kind', 'mainCashFixed');
  const hasRoom = archived || (await hasRoomForAccount(tx, patch.id, tier));
  const account = await editRecord(tx, 'accounts', {
    ...(!before && { isDefaultCash: false, createdAt: tx.nowMs }),
    ...patch,
    archived,
    deleted: false,
    deletedAt: undefined,
  });
  // Last, so that Premium is offered only for an account that it would save.
  if (!hasRoom) refuse('record', 'accountLimit');
  return account;
}

export async function saveCategory(
  tx: Transaction,
  patch: Patch<CategoryInput>,
): Promise<Category> {
  const before = await getRecord(tx, 'categories', patch.id);
  await checkNameIsFree(tx, 'categories', patch);
  return editRecord(tx, 'categories', {
    ...(!before && { builtIn: false, archived: false, createdAt: tx.nowMs }),
    ...patch,
    deleted: false,
    deletedAt: undefined,
  });
}
