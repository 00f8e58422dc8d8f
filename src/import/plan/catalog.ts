import { type Account, type Category, MAX_NAME } from '../../domain/records';
import { MAIN_CASH_ID } from '../../domain/records/builtIns';
import { truncateText } from '../../utils/text';
import { findAccountKind } from '../cells/actions';
import { getCellKey } from '../cells/words';
import type { KnownItem, Reading } from '../reading';
import { deriveId } from './ids';

const MAX_NEW_CATEGORIES = 40;
const MAX_NEW_ACCOUNTS = 12;
const PETTY_CASH = /^petty/i;

/** Leaves out what an import added and its undo archived, so that it can be added again. */
function indexByName(
  kind: 'account' | 'category',
  items: readonly KnownItem[],
): Map<string, string | undefined> {
  const ids = new Map<string, string | undefined>();
  for (const { id, names, archived } of items)
    for (const key of names.map(getCellKey))
      if (!archived || id !== deriveId(kind, key))
        ids.set(key, archived ? undefined : id);
  return ids;
}

/** Maps the file's account and category names to the book's, and collects those to add. */
export class CatalogMapper {
  readonly newAccounts: Pick<Account, 'id' | 'name' | 'kind'>[] = [];
  readonly newCategories: Pick<Category, 'id' | 'name'>[] = [];
  /** By name key. An archived item's name is taken, but has no usable id. */
  private readonly accountIds: Map<string, string | undefined>;
  private readonly categoryIds: Map<string, string | undefined>;
  private readonly namesMainCash: boolean;

  /** `accountNames` are all that the file has. */
  constructor(
    private readonly reading: Reading,
    accountNames: ReadonlySet<string>,
  ) {
    this.namesMainCash = [...accountNames].some(
      name => findAccountKind(name) === 'cash' && !PETTY_CASH.test(name),
    );
    this.accountIds = indexByName('account', reading.context.accounts);
    this.categoryIds = indexByName('category', reading.context.categories);
  }

  getAccountId(cell: string): string {
    const name = truncateText(cell, MAX_NAME);
    const key = getCellKey(name);
    const id =
      this.accountIds.get(key) ??
      (this.isMainCash(name) ? MAIN_CASH_ID : this.chooseAccount(name, key));
    this.accountIds.set(key, id);
    return id;
  }

  /** Returns undefined if the category is archived, or the file has too many. */
  getCategoryId(cell: string): string | undefined {
    const name = truncateText(cell, MAX_NAME);
    const key = getCellKey(name);
    if (
      name &&
      !this.categoryIds.has(key) &&
      this.newCategories.length < MAX_NEW_CATEGORIES
    ) {
      const id = deriveId('category', key);
      this.categoryIds.set(key, id);
      this.newCategories.push({ id, name });
    }
    return this.categoryIds.get(key);
  }

  /** Petty cash is an account of its own where the file has another cash account. */
  private isMainCash(name: string): boolean {
    if (this.namesMainCash && PETTY_CASH.test(name)) return false;
    return name === '' || findAccountKind(name) === 'cash';
  }

  private chooseAccount(name: string, key: string): string {
    const { context, questions } = this.reading;
    const kind = findAccountKind(name);
    const existing = context.accounts
      .filter(({ archived }) => !archived)
      .map(account => ({ ...account, name: account.names[0] ?? '' }));
    const accounts = [...existing, ...this.newAccounts];
    const canAdd =
      this.newAccounts.length <
        Math.min(context.spareAccountCount, MAX_NEW_ACCOUNTS) &&
      !this.accountIds.has(key);
    const closest =
      accounts.find(account => account.kind === kind) ??
      accounts.find(account => account.kind !== 'cash');
    const answer =
      canAdd && kind && existing.every(account => account.kind === 'cash')
        ? 'newAccount'
        : questions.ask({
            kind: 'account',
            key,
            subject: name,
            options: [
              ...accounts.map(({ id }) => id),
              ...(canAdd ? ['newAccount'] : []),
            ],
            optionNames: Object.fromEntries(
              accounts.map(account => [account.id, account.name]),
            ),
            suggested: canAdd ? 'newAccount' : (closest?.id ?? MAIN_CASH_ID),
          });
    if (answer !== 'newAccount') return answer;
    const id = deriveId('account', key);
    this.newAccounts.push({ id, name, kind: kind ?? 'other' });
    return id;
  }
}
