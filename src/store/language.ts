import { type Book, deviceValue } from '../database';
import { type Language, LANGUAGES } from '../domain/records';
import { i18n } from '../i18n';

const chosenLanguage = deviceValue<Language>('language');

/** The app's language for a tag such as `hi-IN`. */
export function languageFor(locale: string): Language {
  return LANGUAGES.find(language => language === locale.split('-')[0]) ?? 'en';
}

export async function loadLanguage(
  book: Book,
  phoneLocale: string,
): Promise<void> {
  await i18n.changeLanguage(
    (await book.read(chosenLanguage.get)) ?? languageFor(phoneLocale),
  );
}

export async function chooseLanguage(
  book: Book,
  language: Language,
): Promise<void> {
  await book.write(tx => chosenLanguage.set(tx, language));
  await i18n.changeLanguage(language);
}
