export const helper = {
  title: 'Helper’s PIN',
  off: {
    row: 'They add entries, and cannot change any',
    headline: 'Let someone else mind the counter',
    detail: 'A second PIN opens only a small part of your book, on this phone.',
  },
  on: {
    row: 'On. See what your helper entered',
    headline: 'Your helper has a PIN',
    detail: 'Lock the app before you hand over the phone.',
  },
  rules: {
    can: {
      title: 'Your helper can',
      detail:
        'Find or add a customer, see that balance, and enter today’s sales, payments, cash in and round',
    },
    cannot: {
      title: 'Your helper cannot',
      detail:
        'Change, delete or back-date an entry, give a discount, or see totals, reports and settings',
    },
    marked: {
      title: 'You see what they did',
      detail: 'Their entries are marked, and listed with the cash they took',
    },
  },
  ownPinFirst: 'First choose your own PIN, and then your helper’s.',
  biometricOff:
    'This turns off unlocking by fingerprint or face, in case your helper’s is saved on this phone.',
  biometricRisk: 'Any finger or face saved on this phone opens the whole book',
  set: 'Set helper’s PIN',
  setOwnPin: 'Set my own PIN first',
  choose: 'Choose a PIN for your helper',
  saved: 'Helper’s PIN saved',
  savedBiometricOff:
    'Helper’s PIN saved. Fingerprint and face unlock are now off.',
  change: 'Change helper’s PIN',
  remove: 'Remove helper’s PIN',
  removeOnFree: 'Setting one again needs Premium',
  seeEntries: 'Helper’s entries',
  seeEntriesDetail: 'With the cash taken each day',
  removeBoth: 'Remove both PINs?',
  removeBothDetail:
    'Your helper’s PIN goes with yours. Anyone who has this phone can then see and change the whole book.',
  removeBothConfirm: 'Remove both',
  mark: 'Entered by helper',

  mode: 'Helper · today’s entries only',
  search: 'Find a customer',
  noCustomers: 'No customers yet',
  noCustomersHelp: 'Add a customer to enter a sale on credit.',
  entriesToday: 'Your entries today',
  noEntries: 'Nothing entered today',
  noEntriesHelp: 'What you save today is listed here.',
  tellOwner: 'Made a mistake? Tell the owner, who can correct it.',
};
