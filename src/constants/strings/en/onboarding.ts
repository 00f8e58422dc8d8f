export const onboarding = {
  tagline: 'Your credit book and cashbook',
  benefits: {
    credit: {
      title: 'Know who owes you',
      detail: 'And remind them in one tap',
    },
    cash: {
      title: 'Know what is in the drawer',
      detail: 'Cash, UPI and expenses in one place',
    },
    offline: {
      title: 'Works without a signal',
      detail: 'No sign-up and no adverts',
    },
  },
  title: 'Your shop',
  nameHint: 'Customers see it on reminders and receipts.',
  openingCash: 'Cash in the drawer now (optional)',
  start: 'Start my book',
  fromCloud: 'Get it from my account',
  fromCloudDetail: 'Sign in to Gallabahi',
  finish: 'Open my book',
};
