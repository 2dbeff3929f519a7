import {
  findCity,
  listEligibleCities,
  searchCities,
} from '../../../domain/map/cities';
import cityList from '../../../domain/map/cities.generated.json';

const WARSAW_MOKOTOW = { lat: 52.1934, lon: 21.0349 };

it.each([
  ['lodz', 'lodz-pl'],
  ['Warszawa', 'warsaw-pl'],
  ['wien', 'vienna-at'],
  ['tromso', 'tromso-no'],
  ['Київ', 'kyiv-ua'],
  ['東京', 'tokyo-jp'],
  ['  PRAHA ', 'prague-cz'],
  ['Roma', 'rome-it'],
  ['München', 'munich-de'],
  ['København', 'copenhagen-dk'],
  ['ﾌﾟﾗﾊ', 'prague-cz'],
  ['saint etienne', 'saint-etienne-fr'],
  ['new york', 'new-york-city-us'],
  ['berl', 'berlin-de'],
])('ranks the expected city first for "%s"', (searchText, expectedSlug) => {
  expect(searchCities(searchText, {})[0].slug).toBe(expectedSlug);
});

it.each(['', '   ', '.*(', 'zzzzqqq'])('finds no city for "%s"', searchText => {
  expect(searchCities(searchText, {})).toEqual([]);
});

it('has at least 4,000 cities, each with its own valid slug', () => {
  const slugs = cityList.rows
    .map(row => row.split('|')[0])
    .filter(slug => /^[a-z0-9-]+$/.test(slug));

  expect(new Set(slugs).size).toBe(cityList.rows.length);
  expect(slugs.length).toBeGreaterThanOrEqual(4000);
});

it('knows the time zone of a city', () => {
  expect(findCity('tokyo-jp')).toMatchObject({
    name: 'Tokyo',
    timeZone: 'Asia/Tokyo',
  });
});

it('proposes a city before its districts', () => {
  expect(listEligibleCities(WARSAW_MOKOTOW)[0].slug).toBe('warsaw-pl');
});

it('excludes a distant city', () => {
  expect(
    listEligibleCities(WARSAW_MOKOTOW).map(city => city.slug),
  ).not.toContain('berlin-de');
});

it('proposes the nearest city for a remote position', () => {
  expect(listEligibleCities({ lat: 65.68, lon: -18.1 })).toMatchObject([
    { countryCode: 'IS' },
  ]);
});
