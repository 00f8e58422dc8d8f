export const home = {
  customer: {
    first: 'Add your first customer',
    firstHelp:
      'Copy the names from your paper book, each with what they owe today.',
    advances: 'Advances held',
  },
  supplier: {
    first: 'Add your first supplier',
    firstHelp: 'Keep track of what you buy on credit, and what you have paid.',
    advances: 'Advances paid',
  },
  net: 'Net of advances',
  lastEntry: 'Last entry {{day}}',
  newEntry: 'New entry for {{name}}',
  overdue: '{{parties}} overdue · {{amount}}',
  toFollowUp: '{{parties}} to follow up',
  sortAndFilter: 'Sort and filter',
  sortBy: 'Sort by',
  show: 'Show',
  sorts: {
    recent: 'Recent',
    amount: 'Amount',
    name: 'Name',
    due: 'Due date',
  },
  filters: {
    all: 'Everyone',
    overdue: 'Overdue',
    settled: 'Settled',
    archived: 'Archived',
  },
  addNamed: 'Add “{{name}}”',
  nobody: 'Nobody here',
  showInstead: {
    all: 'Show everyone',
    archived: 'Show archived',
  },
};
