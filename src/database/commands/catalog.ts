import { planAllows, type Tier } from '../../domain/plans/limits';
import type { Account, Category } from '../../domain/records';
import { refuse } from '../../domain/records/refusal';
import { editRecord } from '../putRecord';
import { active, getCatalog } from '../queries/catalog';
import { getRecord } from '../stored';
import type { Transaction } from '../transaction';

export type AccountInput = Pick<Account, 'id' | 'name' | 'kind'> & {
  archived?: boolean;
};
export type CategoryInput = Pick<Category, 'id' | 'name'> & {
  archived?: boolean;
};

/** An account that is active already stays usable, whatever the plan. */
export async function checkRoomForAccount(
  tx: Transaction,
  id: string,
  tier: Tier,
): Promise<void> {
  const accounts = active((await getCatalog(tx)).accounts);
  const allowed =
    accounts.some(account => account.id === id) ||
    planAllows(tier, { feature: 'accounts', activeAccounts: accounts.length });
  if (!allowed) refuse('record', 'accountLimit');
}

export async function saveAccount(
  tx: Transaction,
  { id, name, kind, archived = false }: AccountInput,
  tier: Tier,
): Promise<Account> {
  const before = await getRecord(tx, 'accounts', id);
  const isDefaultCash = before?.isDefaultCash ?? false;
  if (isDefaultCash && (archived || kind !== 'cash'))
    refuse('kind', 'mainCashFixed');
  if (!archived) await checkRoomForAccount(tx, id, tier);
  return editRecord(tx, 'accounts', {
    id,
    name,
    kind,
    archived,
    isDefaultCash,
    createdAt: before?.createdAt ?? tx.nowMs,
    deleted: false,
  });
}

export async function saveCategory(
  tx: Transaction,
  { id, name, archived = false }: CategoryInput,
): Promise<Category> {
  const before = await getRecord(tx, 'categories', id);
  return editRecord(tx, 'categories', {
    id,
    name,
    archived,
    builtIn: before?.builtIn ?? false,
    createdAt: before?.createdAt ?? tx.nowMs,
    deleted: false,
  });
}
