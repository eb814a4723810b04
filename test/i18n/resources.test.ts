import { en } from '../../i18n/en';
import { ru } from '../../i18n/ru';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

/** Values that are product names, date patterns or letter note names in Russian too. */
const LATIN_KEYS =
  /^(common\.(appName|dateFormat)|note\.name\.letters|settings\.(languageOption\.en|noteNamingOption\.letters))/;

function flattenResource(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name).sort();
}

function listRussianKeys(isMatch) {
  return Object.keys(russianTexts).filter((key) => isMatch(russianTexts[key], key));
}

const englishTexts = Object.fromEntries(flattenResource(en));
const russianTexts = Object.fromEntries(flattenResource(ru));

describe('the Russian resource', () => {
  it('has every English key, with four forms of each plural', () => {
    const expectedKeys = Object.keys(englishTexts).flatMap((key) =>
      key.endsWith('_other')
        ? ['_few', '_many', '_other'].map((suffix) => key.replace(PLURAL_SUFFIX, suffix))
        : [key],
    );
    expect(Object.keys(russianTexts).sort()).toEqual(expectedKeys.sort());
  });

  it('uses the same placeholders as English', () => {
    // The Russian "one" form also covers 21 and 101, so it needs the plural's placeholders.
    const mismatchedKeys = listRussianKeys((text, key) => {
      const englishText = englishTexts[key.replace(PLURAL_SUFFIX, '_other')];
      return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
    });
    expect(mismatchedKeys).toEqual([]);
  });

  it('leaves no text untranslated', () => {
    const untranslatedKeys = listRussianKeys((text, key) => {
      const words = text.replace(/{{.*?}}/g, '');
      return /[a-z]/i.test(words) && !/[а-яё]/i.test(words) && !LATIN_KEYS.test(key);
    });
    expect(untranslatedKeys).toEqual([]);
  });

  it('mixes no Latin letter into a Cyrillic word', () => {
    expect(listRussianKeys((text) => /[a-z][а-яё]|[а-яё][a-z]/i.test(text))).toEqual([]);
  });

  it('uses guillemets and dashes instead of straight quotes and spaced hyphens', () => {
    expect(listRussianKeys((text) => /["']| - /.test(text))).toEqual([]);
  });
});
