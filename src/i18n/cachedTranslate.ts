import type { TFunction, TOptions } from 'i18next';
import QuickLRU from 'quick-lru';
import { i18n } from '.';

type Translate = (key: string, options?: TOptions) => string;

const MAX_PLURAL_TEMPLATES = 500;

/**
 * Returns a `t` for `language` that resolves each key only once, since resolving is most of i18next's work.
 * Its options are `count` and the values to interpolate. For any other option, use `i18n.t`.
 */
export function createCachedT(language: string): TFunction {
  const translate = i18n.getFixedT(language) as Translate;
  const templates = new Map<string, string>();
  const pluralTemplates = new QuickLRU<string, string>({
    maxSize: MAX_PLURAL_TEMPLATES,
  });

  function resolveTemplate(key: string, count: number | undefined): string {
    const resource: string | undefined =
      count === undefined
        ? i18n.getResource(language, 'translation', key)
        : undefined;
    return resource ?? translate(key, { count, skipInterpolation: true });
  }

  function getTemplate(key: string, count: number | undefined): string {
    const cache = count === undefined ? templates : pluralTemplates;
    const cacheKey = count === undefined ? key : `${key} ${count}`;
    let template = cache.get(cacheKey);
    if (template === undefined) {
      template = resolveTemplate(key, count);
      cache.set(cacheKey, template);
    }
    return template;
  }

  const cachedTranslate: Translate = (key, values) => {
    const template = getTemplate(key, values?.count);
    return values
      ? i18n.services.interpolator.interpolate(template, values, language, {})
      : template;
  };
  return cachedTranslate as TFunction;
}
