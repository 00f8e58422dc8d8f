export const sync = {
  title: 'Sync',
  buttonLabel: 'Sync: {{state}}',
  syncNow: 'Sync now',
  answer: 'Choose what to do',
  account: 'Account',
  lastSync: 'Last sync',
  localOnly: 'Your book is only on this phone',
  localOnlyHelp:
    'If the phone is lost, so is the book. Sign in, or keep a backup file somewhere else.',
  never: 'Not yet',
  states: {
    noCloud: 'Only on this phone',
    signedOut: 'Off',
    question: 'Needs your answer',
    offline: 'No internet',
    syncing: 'Syncing…',
    unreachable: 'Could not reach the cloud',
    cloudFault: 'The cloud has a problem',
    failed: 'Did not finish',
    refused: 'Some changes were not accepted',
    unreadable: 'Update the app',
    waiting: 'About to sync',
    done: 'Everything is synced',
  },
  photosWaiting_one: '{{count, number}} photo waiting',
  photosWaiting_other: '{{count, number}} photos waiting',
  notices: {
    unreadable: 'Figures are incomplete until you update the app.',
    question: 'Sync has stopped and needs your answer.',
    currency: 'Sync has stopped. Choose one currency for correct figures.',
  },
  currency: {
    title: 'Which currency is your book in?',
    help: 'Your phones made entries in different currencies. Nothing is synced or changed until you choose.',
    use: 'Keep the book in {{currency}}',
    effect: '{{from}} becomes {{to}}',
    warning:
      'Each entry and credit limit in the other currency keeps its number, rounded if need be. No exchange rate is used. All your phones get the change.',
    confirm: 'Change to {{currency}}',
  },
  help: {
    cloudFault:
      'The cloud is busy or out of order. Your book is safe on this phone, and the app keeps trying.',
    photosWaiting:
      'Your entries are synced. Until it is uploaded, a photo is only on this phone; the app keeps trying.',
    noCloud: 'This version of Gallabahi has no cloud.',
    signedOut:
      'Sign in to keep a free copy of your book in the cloud, and to use it on another phone.',
    question: 'Nothing is sent to this account until you choose.',
    offline:
      'Keep writing. Everything is saved on this phone, and is sent when the internet is back.',
    syncing: 'You can keep writing meanwhile.',
    unreachable:
      'Your book is safe on this phone. Check your internet; the app keeps trying.',
    failed:
      'Your book is safe on this phone. Check that it has free space; the app keeps trying.',
    refused:
      'They are safe on this phone, and still count in your totals. Everything else is synced.',
    unreadable:
      'Another phone wrote something that this version cannot read, so totals here may be short.',
    waiting: 'Your changes are saved on this phone.',
    done: 'Your book is the same here and in the cloud.',
  },
  progress: {
    sending: 'Sent {{done, number}} of {{total, number}}',
    receiving: 'Getting the book from the cloud: {{percent}}%',
    checking: 'Looking in the cloud…',
  },
  waiting: 'Waiting to be sent',
  refused: 'Not accepted by the cloud',
  retry: 'Retry',
  andMore: 'And {{more, number}} more',
  records: {
    settings: 'Reminder style',
    attachments: 'Photo',
    templates: 'Message wording',
    logos: 'Logo',
    counts: 'Drawer count',
    skips: 'Skipped days of a repeat',
  },
  facts: {
    phone: 'Phone',
    address: 'Address',
    upiId: 'UPI id',
    logoSize: 'A picture of {{kilobytes}} kB',
    creditLimit: 'Credit limit',
    creditDays: 'Credit days',
    kind: 'Type',
    deleted: 'Deleted',
    inBook: 'In the book',
  },
  log: {
    title: 'Edit log',
    empty: 'No clashing edits',
    emptyHelp:
      'If two phones change the same thing, the later change stays and the other is kept here.',
    kinds: {
      lost: 'Changed on two phones. This version was set aside.',
      lostDeletion:
        'Deleted on one phone but changed later on another, so it was not deleted.',
      photoInBin:
        'A photo was added on one phone while another deleted this. Both are in the bin.',
      swapped: 'Set aside when you put another version back.',
      partyBack:
        'Came back from the bin: deleted on one phone while another changed its entries.',
      typeKept:
        'The type was changed on one phone while another added an entry, so it stays as it was.',
      partySplit:
        'Used as a customer on one phone and a supplier on another, so there is now one of each.',
      currencyKept:
        'The currency was changed on one phone while another added an entry. The book uses the currency of its entries.',
      currencyChosen:
        'Entries were made in two currencies, and you chose the book’s.',
      limitRemoved:
        'The credit limit was in another currency, so it was removed. Set it again.',
      catalogJoined: 'Added on two phones. The two are now one.',
      catalogRenamed:
        'Added on two phones, with a transfer between the two, so this one has a new name.',
      catalogBack:
        'Deleted on one phone while another used it, so it is archived instead.',
      openingReplaced:
        'Two phones gave this account an opening balance. The later one counts, and this one is in the bin.',
      otherCurrency:
        'Made in another currency. It now counts as the same number in the book’s currency. Open it and check the amount.',
    },
    thisVersion: 'This version',
    now: 'In the book now',
    blank: 'Blank',
    same: 'The book already says the same as this version.',
    putBack: 'Put this version back',
    deleteAgain: 'Delete it again',
    wasPutBack: 'That version is back in the book.',
  },
  link: {
    open: 'I already have a book',
    title: 'Your book in the cloud',
    signedOut: 'Get your book on this phone',
    signedOutHelp: 'Sign in with the e-mail that you used on your other phone.',
    noBook: 'This account has no book yet',
    noBookHelp:
      'Nothing has been synced to {{email}}. Sign in on your other phone and let it sync, or use another account.',
    otherAccount: 'Use another account',
    unreachable:
      'Could not reach the cloud. Check your internet and try again. Nothing on this phone has changed.',
    failed:
      'That did not work. Check that the phone has free space, and try again. Nothing has been lost.',
    cloudFault:
      'The cloud is busy or out of order. Try again in a while. Nothing on this phone has changed.',
    photosMissingHelp:
      'They are only in the account that this book synced with before. Try again, or sign in there until they have downloaded.',
    withoutPhotos: 'Go on without these photos',
    upload: 'Send this book to {{email}}?',
    uploadHelp:
      'This account has no book. Every customer, supplier and entry on this phone will be copied to it.',
    uploadConfirm: 'Send my book',
    wasLinked:
      'This phone’s book was syncing with {{email}}. If you go on, it stops syncing there.',
    twoBooks: 'There are two books',
    twoBooksHelp:
      '{{email}} has a book, and so does this phone. Nothing is sent until you choose.',
    sides: { phone: 'On this phone', cloud: 'In the cloud' },
    parties: 'Ledgers',
    entries: 'Entries',
    cashInHand: 'Cash in hand',
    currencies:
      'These books cannot be merged: this phone’s is in {{phone}} and the cloud’s is in {{cloud}}. To keep both, use another account for this phone.',
    merge: 'Merge both books',
    merged: 'The two books are being joined.',
    replace: 'Replace this phone’s book',
    replaceTitle: 'Erase the book on this phone?',
    replaceHelp:
      'The cloud’s book takes its place. Whatever is only on this phone is erased for good, and does not go to the bin.',
    replaceConfirm: 'Erase and replace',
    replaced: 'This phone now has the cloud’s book.',
  },
  doubles: {
    title: 'These seem to be in both books',
    help: 'Tap one to choose what to keep. Whatever you do not keep goes to the bin.',
    opening: 'Opening balance of {{name}}',
    phone: 'This phone: {{what}}',
    cloud: 'Cloud: {{what}}',
    keep: {
      both: 'Keep both',
      joined: 'Same person: make one ledger',
      cloud: 'Keep only the cloud’s',
      phone: 'Keep only this phone’s',
    },
    noOpening: 'no opening balance, but entries that may already add up to it',
    leaveOut: 'Already counted: leave it out',
    addOnTop: 'Add it on top',
    result: 'After merging: {{what}}',
    totals: 'Totals after merging',
    confirm: 'Merge now',
  },
};
