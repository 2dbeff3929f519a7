import {
  createDecimalSchema,
  emailSchema,
} from '../../../domain/shared/fieldSchemas';
import { selectLanguage } from '../../../domain/shared/languages';
import { WATER_RANGE_G } from '../../../domain/shared/limits';
import { normalizeSearchText } from '../../../domain/shared/normalizeSearchText';
import { parseDecimal } from '../../../domain/shared/parseDecimal';
import { parseDuration } from '../../../domain/shared/parseDuration';

describe('parseDecimal', () => {
  it.each([
    ['18,5', 18.5],
    [' 18.5 g', 18.5],
    ['１８．５', 18.5],
    ['18.', 18],
    [',5', 0.5],
    ['0,125', 0.125],
    ['93 °C', 93],
    ['93℃', 93],
    ['1 000', 1000],
    ['1,000.5', 1000.5],
    ['1.000,5', 1000.5],
  ])('parses %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', 'g', 'abc', '1.5.3', '1e3', '1 kg', '12 oz', '18-19', '1,000'])(
    'rejects %j',
    text => {
      expect(parseDecimal(text)).toBeUndefined();
    },
  );
});

describe('parseDuration', () => {
  it.each([
    ['2:30', 150],
    ['150', 150],
    ['150 s', 150],
    ['２：３０', 150],
    ['2 min 30 s', 150],
    ['2分30秒', 150],
    ['2,5 min', 150],
    ['1:02:30', 3750],
    ['12 h', 43200],
    ['12h30', 45000],
    ['1 h 30 s', 3630],
    ['2 min 30', 150],
    ['27.5', 28],
  ])('parses %j as %d s', (text, expected) => {
    expect(parseDuration(text)).toBe(expected);
  });

  it.each(['', 'soon', '2:75', '-5', '2.30', '2 30'])('rejects %j', text => {
    expect(parseDuration(text)).toBeUndefined();
  });
});

it.each([
  ['Łódź', 'lodz'],
  [' TROMSØ ', 'tromso'],
  ['Ｗｉｅｎ', 'wien'],
  ['Straße', 'strasse'],
  ['ﾄﾞﾘｯﾌﾟ', 'ドリップ'],
])('normalizes the search text %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it.each([
  [['pt-BR'], 'pt'],
  [['nn-NO'], 'nb'],
  [['no'], 'nb'],
  [['fi-FI', 'sv-FI'], 'sv'],
  [['ko-KR'], 'en'],
])('maps the device languages %j to %s', (languageTags, expected) => {
  expect(selectLanguage(languageTags)).toBe(expected);
});

it('ignores case and surrounding spaces in an e-mail address', () => {
  expect(emailSchema.validateSync('Me@Example.com ')).toBe('me@example.com');
});

it('names the cause when a number is ambiguous', async () => {
  const result = createDecimalSchema(WATER_RANGE_G).validate('1,000');

  await expect(result).rejects.toMatchObject({
    errors: [{ code: 'ambiguousNumber' }],
  });
});
