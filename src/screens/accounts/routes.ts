import { AccountFormScreen } from './AccountFormScreen';
import { AccountsScreen } from './AccountsScreen';
import { CategoriesScreen } from './CategoriesScreen';
import { CategoryFormScreen } from './CategoryFormScreen';

export type AccountsRoutes = {
  Accounts: undefined;
  AccountForm: { accountId: string } | undefined;
  Categories: undefined;
  CategoryForm: { categoryId: string } | undefined;
};

export const accountsScreens = {
  Accounts: AccountsScreen,
  AccountForm: AccountFormScreen,
  Categories: CategoriesScreen,
  CategoryForm: CategoryFormScreen,
};
