export const onboarding = {
  welcome: 'Your credit book and cashbook, with or without a signal.',
  openingCash: 'Cash in the drawer now (optional)',
  start: 'Start my book',
};
