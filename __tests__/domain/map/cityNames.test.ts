import { findCity, searchCities } from '../../../domain/map/cities';
import { getCityName } from '../../../domain/map/cityNames';
import { LANGUAGES } from '../../../domain/shared/languages';
import { CITY_NAME_LOADERS } from '../../../src/i18n/cityNameLoaders';

describe('getCityName', () => {
  it.each([
    ['de', 'vienna-at', 'Vienna', 'Wien'],
    ['uk', 'kyiv-ua', 'Kyiv', 'Київ'],
    ['ja', 'kyoto-jp', 'Kyoto', '京都'],
    ['en', 'koeln-de', 'Köln', 'Cologne'],
    ['de', 'koeln-de', 'Köln', 'Köln'],
    ['fr', 'tripoli-ly', 'Tripoli', 'Tripoli'],
    ['fr', 'london-gb', 'London', 'Londres'],
    ['fr', 'london-ca', 'London', 'London'],
  ] as const)(
    'in %s resolves %s (%s) to %s',
    (language, slug, name, expectedName) => {
      const cityNames = CITY_NAME_LOADERS[language]();

      expect(getCityName({ slug, name }, cityNames)).toBe(expectedName);
      expect(getCityName({ citySlug: slug, city: name }, cityNames)).toBe(
        expectedName,
      );
    },
  );

  it.each([
    ['Europe/London', 'Londres'],
    ['America/Toronto', 'London'],
  ])('resolves London without a slug in %s to %s', (timeZone, expectedName) => {
    const event = { city: 'London', timeZone };

    expect(getCityName(event, CITY_NAME_LOADERS.fr())).toBe(expectedName);
  });
});

describe('searchCities', () => {
  it.each(LANGUAGES)('finds every city by its name in %s', language => {
    const cityNames = CITY_NAME_LOADERS[language]();

    const unmatchedEntries = Object.entries(cityNames).filter(
      ([slug, name]) =>
        !searchCities(name, cityNames)
          .slice(0, 3)
          .some(city => city.slug === slug),
    );

    expect(unmatchedEntries).toEqual([]);
  });

  it('returns the bundled city for the bundled name of a translated city', () => {
    const [city] = searchCities('Prague', CITY_NAME_LOADERS.ja());

    expect(city).toBe(findCity('prague-cz'));
  });
});
