export const merge = {
  open: 'Merge with another ledger',
  openHelp: 'For one person who was entered twice.',
  choose: {
    customer: 'Merge with which customer?',
    supplier: 'Merge with which supplier?',
  },
  title: 'Merge two ledgers',
  result: {
    customer: 'To receive after merging',
    supplier: 'To pay after merging',
    advance: 'Advance after merging',
    settled: 'Settled after merging',
  },
  entries_one: '{{count}} entry',
  entries_other: '{{count}} entries',
  keptName: 'Which name stays?',
  effect:
    'Every entry of {{source}} moves to {{target}}. Your cash and accounts do not change.',
  twoOpenings:
    'Both have an opening balance, and both are counted. If it is the same one, delete one of them after merging.',
  confirm: 'Merge',
  progress: 'Moving the entries',
  done: 'Merged into one ledger',
  undone: 'The two ledgers are separate again',
};
