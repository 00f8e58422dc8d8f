export const backupFile = {
  title: 'Backup file',
  settingsDetail: 'Keep a copy of your whole book anywhere',
  headline: 'Your whole book in one file',
  help: 'It has every entry, photo and PDF, and needs no account. Keep it somewhere other than this phone.',
  lastMade: 'Last made {{when}}.',
  passwordHint:
    'Optional. Nobody can open the file without it, not even you if you forget it.',
  save: 'Save file',
  share: 'Share file',
  making: 'Making the file…',
  saved: 'Backup file saved',
  failed:
    'The file was not made. Check that the phone has free space, then try again.',
  missing_one:
    '{{count}} photo is not on this phone, so it is not in the file.',
  missing_other:
    '{{count}} photos are not on this phone, so they are not in the file.',
  open: 'Open a backup file',
  openDetail: 'Made by Gallabahi on this or another phone',
  openHelp:
    'Choose the zip file. You see what is in it before anything changes.',
  choose: 'Choose the file',
  chooseAnother: 'Choose another file',
  unlock: 'Open',
  checking: 'Checking the file…',
  openFailed: 'The file could not be opened. Your book has not changed.',
  refusals: {
    needsPassword: 'This file has a password. Type it to open the file.',
    wrongPassword: 'That is not this file’s password.',
    damaged:
      'This file is cut short or damaged, or is not a zip. Your book has not changed. Copy it to this phone again.',
    noSpace:
      'This phone does not have room for the file. Free some space, then try again.',
    notBackup:
      'This is not a Gallabahi backup file. For a spreadsheet, use Bring my old book.',
    newer:
      'A newer Gallabahi made this file. Update the app to open it. Your book has not changed.',
  },
  contents: 'In this file',
  adopt: 'Use this book',
  safety: 'To be able to undo this, save a backup file of today’s book first.',
  otherCurrency:
    'The file is in {{file}} and your book is in {{book}}, so they cannot be merged.',
  restoring: 'Bringing the book in…',
  restoreFailed:
    'Nothing was brought in. Check that the phone has free space, then try again.',
  bookChanged:
    'Your book has just changed. Look at the new figures, then try again.',
  restored: 'The book in the file was brought in',
  offer: 'Your book is only on this phone. Keep a copy in case it is lost.',
  offerAction: 'Make a file',
};
