import { en } from '../../src/constants/strings/en';
import { i18n } from '../../src/i18n';
import { createCachedT } from '../../src/i18n/cachedTranslate';

function listStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: prefix + name.replace(/_(zero|one|other)$/, ''), text: value }]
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
      listStrings(en).flatMap(({ key, text }) =>
        [undefined, 0, 1, 2000].map(count => t(key, createValues(text, count))),
      );

    expect(translateAll(createCachedT(language))).toEqual(
      translateAll(i18n.getFixedT(language)),
    );
  },
);
