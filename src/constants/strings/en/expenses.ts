export const expenses = {
  add: 'Add expense',
  spent: 'Total spent',
  spentOn: 'Spent on {{category}}',
  shareOf: '{{percent}} of {{total}}',
  total: 'Total',
  category: 'Category',
  allCategories: 'All categories',
  showAll: 'Show all',
  categories: 'Categories',
  accounts: 'Accounts',
  picture: 'Expenses by category',
  tail: '{{more}} more',
  empty: 'No expenses here',
  emptyHelp:
    'Tap Add expense for rent, salaries, bills and the like, or change the filters above. A Cash out shows here once it has a category.',
};
