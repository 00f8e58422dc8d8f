export const backup = {
  title: 'Backup and restore',
  rowDetail: 'Dated copies of your book to go back to',
  rowDetailFree: 'Dated copies of your book, with Premium',
  latest: 'Last backup: {{when}}',
  automatic: 'A backup is also made by itself each day that your book changes.',
  lapsed: 'New backups need Premium. You can still restore these.',
  backUpNow: 'Back up now',
  backedUp: 'Your book is backed up.',
  choose: 'Choose a backup to restore',
  retention:
    'Kept for you: the last {{daily}} daily backups, the last {{manual}} that you made, the last {{safety}} from before a restore, and the first of each of the last {{months}} months. None is removed while you are without Premium.',
  empty: {
    noCloud: 'This version of the app has no cloud',
    noCloudHelp:
      'Your book stays on this phone. To keep a copy elsewhere, share a report.',
    signedOut: 'Go back to any day’s book',
    signedOutHelp:
      'Premium keeps a dated copy of your book each day. Sign in to make one, or to see those you have.',
    signIn: 'Sign in',
    none: 'No backups yet',
    noneHelp: 'Tap Back up now to make the first.',
    noneHelpFree:
      'Sync keeps today’s book safe for free. Premium also keeps dated copies, so you can go back to before a mistake.',
  },
  kinds: {
    daily: 'Daily',
    manual: 'Made by you',
    safety: 'Before a restore',
  },
  counts: {
    parties_one: '{{count, number}} ledger',
    parties_other: '{{count, number}} ledgers',
    entries_one: '{{count, number}} entry',
    entries_other: '{{count, number}} entries',
    attachments_one: '{{count, number}} photo',
    attachments_other: '{{count, number}} photos',
    repeats_one: '{{count, number}} repeat',
    repeats_other: '{{count, number}} repeats',
    accounts_one: '{{count, number}} account',
    accounts_other: '{{count, number}} accounts',
    categories_one: '{{count, number}} category',
    categories_other: '{{count, number}} categories',
  },
  totals: {
    toReceiveMinor: 'To receive',
    toPayMinor: 'To pay',
    cashInHandMinor: 'Cash in hand',
  },
  stages: {
    sending: 'Syncing this phone first…',
    copying: 'Making the backup…',
    securing: 'Backing up today’s book first…',
    restoring: 'Restoring…',
    receiving: 'Bringing the restored book to this phone…',
    fetchingPhotos: 'Saving your photos on this phone…',
    deleting: 'Deleting the account…',
    removingPhotos: 'Removing photos from the cloud…',
  },
  restore: {
    title: 'Restore',
    of: 'Backup of {{when}}',
    how: 'How to restore',
    modes: { merge: 'Merge', replace: 'Replace' },
    meaning: {
      merge:
        'Brings back what was deleted or lost since. Your later entries and edits stay.',
      replace:
        'Puts the book back exactly as it was then. Later entries go to the bin.',
    },
    confirm: { merge: 'Merge into my book', replace: 'Replace my book' },
    comparing: 'Comparing it with today’s book…',
    nothing: {
      merge: 'Nothing to bring back',
      replace: 'Nothing to change',
    },
    nothingHelp: {
      merge:
        'Your book has all that this backup has. To undo later entries and edits, choose Replace.',
      replace: 'Your book is the same as this backup.',
    },
    changes: 'What will change',
    moves: {
      back: 'Comes back',
      changed: 'Goes back to how it was',
      removed: 'Goes to the bin',
      archived: 'Is archived',
      erased: 'Is removed, and not kept in the bin',
    },
    profile: 'Business details',
    totals: 'Totals after restoring',
    balances: 'Balances that change',
    largest: '{{shown}} largest of {{all}}',
    now: 'Now {{figure}}',
    same: 'No change',
    safety:
      'Today’s book is backed up first, so you can undo this. All your phones get the change.',
    done: 'Restored. To undo it, replace the book with “Before a restore”.',
    unfinished:
      'A restore stopped partway. Your figures are not right until it is finished.',
    finish: 'Finish the restore',
  },
  deleteAccount: {
    title: 'Delete cloud account',
    rowDetail: 'The book on this phone stays',
    goes: 'Deleted for good',
    goesDetail:
      'The sign-in {{email}}, with its book, backups and photos in the cloud. Your other phones stop syncing.',
    stays: 'Stays on this phone',
    staysDetail:
      'Your whole book, with its photos. You can link it to a new account later.',
    otherBook:
      'This phone’s book is not linked to this account. Whatever is only in the account’s book will be lost.',
    subscription:
      'This does not cancel a Premium subscription. Cancel it in the store where you bought it, or you will go on paying. Time already paid for can be restored on a new account.',
    confirm: 'Delete my account',
    photosMissing_one: '{{count}} photo could not be saved on this phone',
    photosMissing_other: '{{count}} photos could not be saved on this phone',
    photosMissingHelp:
      'Nothing has been deleted. Check your internet and the free space on this phone, then try again.',
    withoutPhotos: 'Delete and lose these photos',
    done: 'Your cloud account is deleted. Your book is still on this phone.',
  },
  failures: {
    unreachable:
      'The cloud could not be reached. Check your internet and try again.',
    signedOut: 'You have been signed out. Sign in again from Settings.',
    notLinked:
      'This phone’s book is not linked to your account yet. Open Sync in Settings first.',
    restoreCutShort:
      'The signal was lost partway. If the restore had begun, it finishes by itself once you are online. Trying again is safe.',
    busy: 'A backup or restore is still running. Try again when it ends.',
    failed: 'That did not finish. Your book is safe. Try again in a while.',
    premiumNeeded:
      'Your Premium has ended, so no backup was made. Those you have can still be restored.',
    noBook: 'Your book has not reached the cloud yet. Sync, then try again.',
    backupGone: 'This backup is no longer kept. Go back and choose another.',
    bookChanged:
      'Your book changed just now, so nothing was restored. Check what will change once more.',
    restoreUnfinished:
      'An earlier restore stopped partway. Finish it first, from the list of backups.',
    jobUnfinished:
      'Another phone is still sending a large change. Try again in a minute.',
    signInAgain:
      'Too long has passed since you gave your password. Give it once more.',
    accountClosed: 'This cloud account is being deleted.',
  },
};
