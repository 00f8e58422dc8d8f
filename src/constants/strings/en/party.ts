export const party = {
  customer: {
    add: 'Add customer',
    edit: 'Edit customer',
    delete: 'Delete customer',
    sameName:
      'You already have a customer called {{name}}. You can still save.',
    openingHint: 'What they owe you today.',
    noEntriesHelp:
      'Tap Gave when they take goods on credit, and Got when they pay.',
  },
  supplier: {
    add: 'Add supplier',
    edit: 'Edit supplier',
    delete: 'Delete supplier',
    sameName:
      'You already have a supplier called {{name}}. You can still save.',
    openingHint: 'What you owe them today.',
    noEntriesHelp:
      'Tap Purchase when you buy on credit, and Paid when you pay.',
  },
  type: 'Customer or supplier',
  name: 'Name',
  notes: 'Notes (optional)',
  opening: 'Opening balance (optional)',
  phoneIncomplete:
    'Messages cannot reach {{phone}}. Check for a missing or extra digit.',
  samePhone: '{{name}} has this number too. You can still save.',
  creditLimit: 'Credit limit (optional)',
  creditLimitHint: 'You are warned past it, never stopped.',
  creditDays: 'Credit days (optional)',
  creditDaysHint: 'Fills in the due date of each new credit.',
  moreDetails: 'Credit limit, credit days, notes',
  fromContacts: 'Pick from contacts',
  contactsDenied:
    'Gallabahi is not allowed to see your contacts. Allow it in the phone’s Settings, or type the name.',
  contactsFailed: 'Your contacts did not open. Type the name instead.',
  saveAndAddAnother: 'Save and add another',
  added: 'Added {{name}}.',
  noEntries: 'No entries yet',
  limit: 'Limit {{amount}}',
  statement: 'Statement',
  upiQr: 'UPI QR',
  call: 'Call',
  cannotCall: 'This device cannot make calls. The number is {{phone}}.',
  archive: 'Archive',
  archiveHelp: 'Off the list on Home. Every figure stays.',
  unarchive: 'Unarchive',
  archived: 'Archived. The balance still counts.',
  unarchived: 'Back on Home',
  archiveInstead: 'Archive instead',
  deleteTitle: 'Delete {{name}}?',
  deleteEffect_zero:
    'They have no entries. You can restore them from the bin for {{days}} days.',
  deleteEffect_one:
    'Their {{count}} entry goes to the bin with them, for {{days}} days.',
  deleteEffect_other:
    'Their {{count}} entries go to the bin with them, for {{days}} days.',
  deleteBalance: {
    customer: 'They owe you {{amount}}. It will no longer be counted.',
    supplier: 'You owe them {{amount}}. It will no longer be counted.',
    advance: 'There is an advance of {{amount}}. It will no longer be counted.',
  },
  accountsSame: 'None of your accounts will change.',
  accountRises: '{{account}} will rise by {{amount}}.',
  accountFalls: '{{account}} will fall by {{amount}}.',
};
