import { en } from '../../src/constants/strings/en';
import { i18n } from '../../src/i18n';
import { createCachedT } from '../../src/i18n/cachedTranslate';

const PLURAL_SUFFIX = /_(zero|one|other)$/;

function listStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [
          {
            key: prefix + name.replace(PLURAL_SUFFIX, ''),
            text: value,
            isPlural: PLURAL_SUFFIX.test(name),
          },
        ]
      : listStrings(value, `${prefix}${name}.`),
  );
}

/** Gives each placeholder a value that looks like markup or another placeholder. */
function createValues(text, count) {
  const placeholders = [...text.matchAll(/\{\{(\w+)(, number)?/g)];
  const values = placeholders.map(([, name, format]) => [
    name,
    format ? 1234 : '<A & $& {{name}}>',
  ]);
  return { ...Object.fromEntries(values), count };
}

test.each(['en', 'hi'])(
  'the cached t equals i18next for every %s string',
  language => {
    const translateAll = t =>
      listStrings(en).flatMap(({ key, text, isPlural }) =>
        (text.includes('{{count') || isPlural ? [0, 1, 2000] : [undefined]).map(
          count => t(key, createValues(text, count)),
        ),
      );

    expect(translateAll(createCachedT(language))).toEqual(
      translateAll(i18n.getFixedT(language)),
    );
  },
);
