import { findLikelyDuplicates } from '../../../domain/venues/findLikelyDuplicates';
import {
  computeQueryFields,
  getNameSearchPrefix,
} from '../../../domain/venues/queryFields';
import { venueDetailsSchema } from '../../../domain/venues/schemas';
import {
  buildVenueUpdate,
  isChangeRedundant,
} from '../../../domain/venues/venueEdits';
import { buildTestVenue } from '../../support/venueBuilders';

function parseDetails(fields) {
  return venueDetailsSchema.validate({
    name: 'Lantern Room',
    address: 'Maiselova 14',
    ...fields,
  });
}

describe('venueDetailsSchema', () => {
  it.each([
    ['website', ' example.com ', 'https://example.com'],
    ['website', 'Https://example.com/Menu?a=1', 'https://example.com/Menu?a=1'],
    ['website', 'ｅｘａｍｐｌｅ．ｊｐ', 'https://example.jp'],
    ['website', '  ', null],
    ['phone', '+49 (0) 30 / 123-456', '+49 (0) 30 / 123-456'],
    ['phone', '０３ー１２３４ー５６７８', '03-1234-5678'],
    ['phone', '', null],
  ])('reads the %s "%s"', async (field, text, expected) => {
    await expect(parseDetails({ [field]: text })).resolves.toMatchObject({
      [field]: expected,
    });
  });

  it.each([
    ['name', '   ', 'required'],
    ['name', 'x'.repeat(101), 'tooLong'],
    ['website', 'our café', 'venues:validation.invalidWebsite'],
    ['website', 'ftp://example.com', 'venues:validation.invalidWebsite'],
    ['website', 'hello@example.com', 'venues:validation.invalidWebsite'],
    ['phone', 'call us', 'venues:validation.invalidPhone'],
    [
      'openingHours',
      [
        { weekday: 7, opensAt: '20:00', closesAt: '09:00' },
        { weekday: 1, opensAt: '08:00', closesAt: '18:00' },
      ],
      'venues:validation.overlappingHours',
    ],
  ])('refuses the %s %j', async (field, value, code) => {
    await expect(parseDetails({ [field]: value })).rejects.toMatchObject({
      path: field,
      message: { code },
    });
  });
});

describe('buildVenueUpdate', () => {
  it.each([
    [{ field: 'name', value: ' Lantern Hall ' }, { name: 'Lantern Hall' }],
    [{ field: 'website', value: null }, { website: null }],
    [
      { field: 'position', value: { lat: 50, lon: 14 } },
      { lat: 50, lon: 14 },
    ],
    [{ field: 'isClosed', value: true }, { status: 'closed' }],
  ])('updates only the fields of %j', (change, expected) => {
    expect(buildVenueUpdate(change)).toEqual(expected);
  });

  it('throws for an invalid value', () => {
    expect(() =>
      buildVenueUpdate({ field: 'position', value: { lat: 91, lon: 0 } }),
    ).toThrow();
  });
});

it.each([
  [['v60', 'espresso'], true],
  [['v60'], false],
])(
  'compares the brew methods %j without regard to order',
  (value, expected) => {
    const venue = buildTestVenue({ brewMethods: ['espresso', 'v60'] });

    expect(isChangeRedundant(venue, { field: 'brewMethods', value })).toBe(
      expected,
    );
  },
);

describe('findLikelyDuplicates', () => {
  const venue = buildTestVenue({
    name: 'Kavárna Tři Třešně',
    lat: 50,
    lon: 14,
  });

  it.each([
    [
      'the same name without diacritics, 100 m away',
      'tri tresne coffee',
      50.0009,
      [venue],
    ],
    ['another name, 10 m away', 'Paper Crane', 50.00009, [venue]],
    [
      'only a generic word in common, 100 m away',
      'Kavárna Mlýnek',
      50.0009,
      [],
    ],
    ['the same name, 1 km away', 'Kavárna Tři Třešně', 50.009, []],
  ])('handles %s', (_, name, lat, expected) => {
    expect(findLikelyDuplicates(name, { lat, lon: 14 }, [venue])).toEqual(
      expected,
    );
  });
});

it.each([
  ['Żółty Czajnik', 'zolty cz'],
  ['Żółty Czajnik', 'CZAJ'],
  ['Father’s Coffee & Co.', "father's coffee co"],
  ['喫茶 月あかり', 'あかり'],
  [
    'Kaffeehaus Morgenröte am Wasserturm',
    'kaffeehaus morgenrote am wasserturm',
  ],
])('finds the venue "%s" by "%s"', (name, searchText) => {
  expect(computeQueryFields(buildTestVenue({ name })).namePrefixes).toContain(
    getNameSearchPrefix(searchText),
  );
});
