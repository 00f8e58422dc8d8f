export type AccountsRoutes = {
  Accounts: undefined;
  Categories: undefined;
};

export const accountsScreens = {};
