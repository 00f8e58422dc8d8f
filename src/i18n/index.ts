import { createInstance } from 'i18next';
import { en } from '../constants/strings/en';
import { hi } from '../constants/strings/hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.init({
  resources: {
    en: { translation: en },
    // Metro evaluates the Hindi strings when this is first read.
    get hi() {
      return { translation: hi };
    },
  },
  lng: 'en',
  initAsync: false,
  // Screens draw text as text. The reports' HTML writer does its own escaping.
  interpolation: { escapeValue: false },
});
