export const plans = {
  title: 'Gallabahi Premium',
  free: 'Free',
  tiers: {
    free: 'Free plan',
    monthly: 'Premium, monthly',
    yearly: 'Premium, yearly',
  },
  why: {
    account: 'Add {{name}} with Premium',
    accounts: 'Keep every account with Premium',
    xlsx: 'Share Excel files with Premium',
    workbook: 'Get the year in one file with Premium',
    backup: 'Back up every day with Premium',
    helper: 'Give your helper a PIN with Premium',
    logo: 'Put your logo on bills with Premium',
  },
  alwaysFree: 'Your ledgers and cashbook stay free',
  benefits: {
    accounts: {
      title: 'Every bank and UPI account',
      detail: 'Know what is in each. Free has {{limit}}',
    },
    helper: {
      title: 'A PIN for your helper',
      detail: 'They add entries, and cannot change any',
    },
    backup: {
      title: 'Go back to an earlier day',
      detail: 'A daily backup undoes a big mistake',
    },
    xlsx: {
      title: 'Excel, and the year in one file',
      detail: 'Ready for your accountant',
    },
    logo: {
      title: 'Your logo on bills',
      detail: 'And on receipts, statements and your card',
    },
  },
  startTrial_one: 'Try Premium free for {{count}} day',
  startTrial_other: 'Try Premium free for {{count}} days',
  choose: 'Choose a plan',
  saving: 'Save {{percent}}%',
  monthly: {
    name: 'Monthly',
    price: '{{price}} a month',
    period: 'a month',
    buy: 'Get Premium for {{price}} a month',
    change: 'Change to {{price}} a month',
    keep: 'Keep Premium for {{price}} a month',
    terms: 'Renews every month until you cancel.',
    trialTerms:
      'Nothing to pay today. {{price}} on {{date}} and every month after, unless you cancel first.',
  },
  yearly: {
    name: 'Yearly',
    buy: 'Get Premium for {{price}} a year',
    change: 'Change to {{price}} a year',
    keep: 'Keep Premium for {{price}} a year',
    terms: 'Renews every year until you cancel.',
    trialTerms:
      'Nothing to pay today. {{price}} on {{date}} and every year after, unless you cancel first.',
  },
  yourPlan: 'Your plan',
  changeTerms:
    'The store shows what you pay for the change before you confirm.',
  signInFirst: 'Sign in first, so that Premium follows you to a new phone',
  restore: 'Restore purchase',
  standing: {
    renewing: 'Renews on {{date}}.',
    cancelled: 'Ends on {{date}}. It will not renew.',
    ending: 'Premium ends on {{date}}. Your entries and accounts will stay.',
    lapsed:
      'Premium was due to renew on {{date}}. Connect to the internet, and check your payment in the store.',
    ended:
      'Premium ended on {{date}}. Your entries and accounts are all still here.',
    refunded:
      'Premium was refunded. Your entries and accounts are all still here.',
  },
  seePlans: 'See plans',
  howToCancel: 'How to cancel',
  howToCancelText:
    'Open Subscriptions in the app store that you paid through, choose Gallabahi and cancel. Premium lasts for the time you have paid for. Signing out or removing the app does not cancel it.',
  whenItEnds: 'When Premium ends',
  whenItEndsText:
    'Nothing is hidden or deleted. Your accounts and your helper’s PIN keep working, and your backups can still be restored. You need Premium again for more accounts, Excel files, new backups, a logo or a new helper.',
  steps: {
    prices: 'Getting the prices…',
    checking: 'Checking your account…',
    paying: 'Waiting for the store…',
    granting: 'Starting Premium…',
    restoring: 'Looking for your purchase…',
  },
  open: {
    pending:
      'Your payment is pending. The plan starts by itself once it goes through, so do not pay again.',
    paid: 'Your payment is safe. Premium starts as soon as the cloud can be reached, so do not pay again.',
    changed:
      'Your plan will be brought up to date as soon as the cloud can be reached.',
  },
  openStatus: {
    pending: 'Payment pending',
    paid: 'Paid, waiting for internet',
  },
  lateFailure: 'Your payment for Premium did not go through.',
  checkAgain: 'Check again',
  outcomes: {
    bought: 'Premium is on. Thank you!',
    changed: 'Your plan has been updated.',
    restored: 'Your Premium is restored.',
    alreadyPremium: 'You already have Premium. Nothing was charged.',
    cancelled: 'You closed the payment. Nothing was charged.',
    nothingToRestore:
      'No running subscription was found. Check that this phone uses the store account that you paid with.',
    noBilling: 'Purchases are not available in this version of Gallabahi.',
    noVerifier: 'Purchases are not available at present. Try again later.',
    storeUnreachable:
      'Could not reach the store. Check your internet and try again.',
    paymentFailed:
      'The payment did not go through, and your plan has not changed. Try again, or pay another way.',
    alreadyPaid:
      'Premium is already paid until {{date}} from another store account, so nothing was charged. Turn renewal on there, or buy here after that day.',
    otherStore:
      'Your Premium is paid from another store account. Change the plan on the phone where you bought it.',
    receiptTaken:
      'The subscription on this phone belongs to another cloud account. Sign in with the e-mail that you bought it with.',
    receiptInvalid:
      'The store did not confirm this payment. If you were charged, tap Restore purchase in a while.',
    unreachable:
      'Could not reach the cloud, and nothing was charged. Check your internet and try again.',
    signedOut: 'You have been signed out. Sign in and try again.',
    failed:
      'That did not work. Check that the phone has free space, and try again. If you were charged, Premium will start by itself.',
  },
};
