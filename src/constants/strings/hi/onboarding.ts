import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  welcome: 'आपकी उधार बही और रोकड़, नेटवर्क हो या न हो।',
  openingCash: 'अभी गल्ले में नकद (वैकल्पिक)',
  start: 'मेरी बही शुरू करें',
};
