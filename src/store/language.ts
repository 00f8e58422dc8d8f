import { z } from 'zod';
import { defineDeviceSetting, type DeviceStore } from '../database/deviceStore';
import { type Language, LANGUAGES } from '../domain/records';
import { i18n } from '../i18n';
import type { Services } from '../services';
import { getDeviceStore } from './device';

const languageSetting = defineDeviceSetting('language', () =>
  z.enum(LANGUAGES),
);

/** The app's language for a tag such as `hi-IN`. */
export function languageFor(locale: string): Language {
  return LANGUAGES.find(language => language === locale.split('-')[0]) ?? 'en';
}

/** Applies the chosen language, or the phone's if no choice can be read. */
export async function loadLanguage(services: Services): Promise<void> {
  const language = await getDeviceStore(services)
    .get(languageSetting)
    .catch(error => void services.crashes.report(error));
  await i18n.changeLanguage(language ?? languageFor(services.locale));
}

export async function chooseLanguage(
  deviceStore: DeviceStore,
  language: Language,
): Promise<void> {
  await deviceStore.set(languageSetting, language);
  await i18n.changeLanguage(language);
}
