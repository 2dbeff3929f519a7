import { difference, uniq } from 'es-toolkit';
import { LANGUAGES } from '../../../domain/shared/languages';
import { PLURAL_SUFFIX, readTranslations } from '../../support/translations';

const english = readTranslations('en');

/** Names and licences, which are the same in every language. */
const UNTRANSLATED_KEYS = /^(countries:|settings:about\.credits\.\w+\.source)/;

function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(english).flatMap(key =>
    /_(one|other)$/.test(key)
      ? pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        )
      : key,
  );
  return uniq(keys);
}

function getEnglishText(key) {
  return english[key] ?? english[key.replace(PLURAL_SUFFIX, '_other')] ?? '';
}

/** Lists the `{{placeholders}}` and `<tags>` of `text`. */
function listMarkers(text) {
  return uniq(text.match(/{{.*?}}|<\/?\w+>/g) ?? []).sort();
}

function hasExpectedMarkers(language, key, text) {
  if (!key.endsWith('_one')) {
    return listMarkers(text).join() === listMarkers(getEnglishText(key)).join();
  }
  // Where the `one` form also covers 21, as in Ukrainian, it must show the count.
  const isOnlyForOne = new Intl.PluralRules(language).select(21) !== 'one';
  const referenceKeys = [
    key.replace(PLURAL_SUFFIX, '_other'),
    ...(isOnlyForOne ? [key] : []),
  ];
  return referenceKeys.some(
    referenceKey =>
      listMarkers(text).join() ===
      listMarkers(getEnglishText(referenceKey)).join(),
  );
}

function countWords(text) {
  return text.replace(/{{.*?}}/g, '').match(/\p{L}{2,}/gu)?.length ?? 0;
}

describe.each(LANGUAGES)('%s', language => {
  const translations = readTranslations(language);
  const keys = Object.keys(translations);

  it('has every key and plural form', () => {
    expect(difference(listExpectedKeys(language), keys)).toEqual([]);
  });

  it('has no surplus key', () => {
    expect(difference(keys, listExpectedKeys(language))).toEqual([]);
  });

  it('has no blank text', () => {
    expect(keys.filter(key => translations[key].trim() === '')).toEqual([]);
  });

  it('keeps the placeholders and tags', () => {
    expect(
      keys.filter(key => !hasExpectedMarkers(language, key, translations[key])),
    ).toEqual([]);
  });
});

describe.each(LANGUAGES.filter(language => language !== 'en'))(
  '%s',
  language => {
    const translations = readTranslations(language);
    const keys = Object.keys(translations).filter(
      key => !UNTRANSLATED_KEYS.test(key),
    );
    const unchangedKeys = keys.filter(
      key => translations[key] === getEnglishText(key),
    );

    it('has no English sentence', () => {
      expect(
        unchangedKeys.filter(key => countWords(translations[key]) > 3),
      ).toEqual([]);
    });

    it('shares at most 15% of its texts with English', () => {
      expect(unchangedKeys.length / keys.length).toBeLessThanOrEqual(0.15);
    });
  },
);
