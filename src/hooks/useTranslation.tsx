import type { TFunction } from 'i18next';
import {
  createContext,
  type ReactNode,
  useContext,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { i18n } from '../i18n';
import { createCachedT } from '../i18n/cachedTranslate';

interface Translation {
  t: TFunction;
  i18n: Pick<typeof i18n, 'language'>;
}

function createTranslation(language: string): Translation {
  return { t: createCachedT(language), i18n: { language } };
}

const TranslationContext = createContext(createTranslation('en'));

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

/** Subscribes to the language once for the whole app. */
export function TranslationProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const language = useSyncExternalStore(
    subscribeToLanguage,
    () => i18n.language,
  );
  const translation = useMemo(() => createTranslation(language), [language]);
  return (
    <TranslationContext value={translation}>{children}</TranslationContext>
  );
}

export function useTranslation(): Translation {
  return useContext(TranslationContext);
}
