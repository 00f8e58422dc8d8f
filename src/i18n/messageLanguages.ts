import type { TFunction } from 'i18next';
import { bn } from '../constants/strings/messages/bn';
import { gu } from '../constants/strings/messages/gu';
import { kn } from '../constants/strings/messages/kn';
import type { MessageStrings } from '../constants/strings/messages/messageStrings';
import { ml } from '../constants/strings/messages/ml';
import { mr } from '../constants/strings/messages/mr';
import { pa } from '../constants/strings/messages/pa';
import { ta } from '../constants/strings/messages/ta';
import { te } from '../constants/strings/messages/te';
import { ur } from '../constants/strings/messages/ur';
import {
  type Language,
  LANGUAGES,
  type MessageLanguage,
  type Party,
  type TemplateKey,
} from '../domain/records';
import { i18n } from '.';
import { createCachedT } from './cachedTranslate';

/** Metro inlines requires, so a language's module is evaluated only when its loader runs. */
const LOADERS: Record<
  Exclude<MessageLanguage, Language>,
  () => MessageStrings
> = {
  bn: () => bn,
  gu: () => gu,
  kn: () => kn,
  ml: () => ml,
  mr: () => mr,
  pa: () => pa,
  ta: () => ta,
  te: () => te,
  ur: () => ur,
};

function isAppLanguage(language: string): language is Language {
  return LANGUAGES.some(appLanguage => appLanguage === language);
}

function createTranslator(language: MessageLanguage): TFunction {
  if (!isAppLanguage(language))
    i18n.addResourceBundle(language, 'translation', LOADERS[language]());
  return createCachedT(language);
}

const translators: Partial<Record<MessageLanguage, TFunction>> = {};

/** Returns a translator for the keys of `MessageStrings`. */
export function getMessageTranslator(language: MessageLanguage): TFunction {
  return (translators[language] ??= createTranslator(language));
}

/** Returns the language of `party`, or else `shopLanguage`, or else the app's. */
export function getMessageLanguage(
  party: Pick<Party, 'language'> | undefined,
  shopLanguage: MessageLanguage | undefined,
): MessageLanguage {
  const appLanguage = isAppLanguage(i18n.language) ? i18n.language : 'en';
  return party?.language ?? shopLanguage ?? appLanguage;
}

export function getStandardTemplate({ kind, language }: TemplateKey): string {
  return getMessageTranslator(language)(`messages.templates.${kind}`);
}

export function isRightToLeft(language: MessageLanguage): boolean {
  return language === 'ur';
}
