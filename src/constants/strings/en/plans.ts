export const plans = {
  title: 'Gallabahi Premium',
  free: 'Free',
  premium: 'Premium',
  tiers: {
    free: 'Free plan',
    monthly: 'Premium, monthly',
    yearly: 'Premium, yearly',
  },
  why: {
    none: 'More accounts, Excel files and dated backups.',
    accounts: 'More than {{count}} accounts need Premium.',
    xlsx: 'Excel export needs Premium.',
    backup: 'Dated cloud backups need Premium.',
  },
  alwaysFree: 'Your ledgers and cashbook are always free.',
  features: {
    ledgers: 'Ledgers, cashbook, sync',
    reports: 'PDF and CSV reports',
    accounts: 'Payment accounts',
    xlsx: 'Excel export',
    backup: 'Dated cloud backups',
  },
  included: 'Included',
  notIncluded: 'Not included',
  noLimit: 'No limit',
  choose: 'Choose a plan',
  saving: 'Save {{percent}}%',
  monthly: {
    name: 'Monthly',
    price: '{{price}} a month',
    buy: 'Get Premium for {{price}} a month',
    change: 'Change to {{price}} a month',
    keep: 'Keep Premium for {{price}} a month',
    terms: 'Renews every month until you cancel.',
  },
  yearly: {
    name: 'Yearly',
    buy: 'Get Premium for {{price}} a year',
    change: 'Change to {{price}} a year',
    keep: 'Keep Premium for {{price}} a year',
    terms: 'Renews every year until you cancel.',
  },
  yourPlan: 'Your plan',
  changeTerms:
    'The store shows what you pay for the change before you confirm.',
  signInFirst: 'Sign in first, so that Premium follows you to a new phone.',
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
    'Nothing is hidden or deleted. Your accounts keep working, and your backups can still be restored. Only new accounts over the limit, Excel export and new backups stop.',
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
