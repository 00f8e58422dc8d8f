import type { TFunction } from 'i18next';
import { createContext, type ReactNode, useContext, useMemo } from 'react';
// eslint-disable-next-line no-restricted-imports -- the app's one subscription
import { useTranslation as useI18next } from 'react-i18next';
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

/** Subscribes to the language once for the whole app: react-i18next's hook copies the i18next instance on every mount. */
export function TranslationProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { language } = useI18next(undefined, { i18n }).i18n;
  const translation = useMemo(() => createTranslation(language), [language]);
  return (
    <TranslationContext value={translation}>{children}</TranslationContext>
  );
}

export function useTranslation(): Translation {
  return useContext(TranslationContext);
}
