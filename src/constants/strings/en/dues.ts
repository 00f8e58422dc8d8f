export const dues = {
  customer: {
    title: 'Who to chase',
    total: 'To collect now',
  },
  supplier: {
    title: 'What to pay',
    total: 'To pay now',
  },
  why: {
    late: 'Overdue',
    dueToday: 'Due today',
    quiet: 'No payment for 30 days',
  },
  bands: {
    notDue: 'Not yet due',
    upTo30: 'Up to 30 days',
    upTo60: '31–60 days',
    upTo90: '61–90 days',
    over90: 'Over 90 days',
    disputed: 'Disputed',
    noDueDate: 'No due date',
  },
  ageing: 'Unpaid for how long',
  ageingHelp:
    'Days count from the due date, or from the bill’s date if it has none.',
  ageingEmptyHelp: 'Unpaid bills will show here, by how long they have waited.',
  openBills: 'Open bills',
  dueOn: 'Due {{day}}',
  overdueSince: 'Overdue since {{day}}',
  amountOverdue: '{{amount}} overdue',
  daysLate_one: '{{count}} day late',
  daysLate_other: '{{count}} days late',
  left: '{{amount}} left',
  ofBill: 'of {{amount}}',
  leftAndLate: '{{amount}} left, {{late}}',
  unpaidSince: 'Unpaid since {{day}}',
  pay: 'Pay {{name}}',
  remindEach: 'Remind one by one',
  nothingOwed: 'Nothing is owed',
  nothingDue: 'Nothing is late or due today',
  nothingDueHelp:
    'A name shows here when a bill falls due, or after 30 days with no payment.',
};
