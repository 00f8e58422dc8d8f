export const bin = {
  moved: 'Moved to the bin',
  restored: 'Restored',
  restore: 'Restore {{name}}',
  help: 'What you delete stays here for {{days}} days. Tap the arrow to bring it back.',
  empty: 'The bin is empty',
  emptyHelp: 'Anything you delete waits here for {{days}} days.',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  accounts: 'Account',
  categories: 'Category',
};
