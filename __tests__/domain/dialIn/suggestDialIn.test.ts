import { suggestDialIn } from '../../../domain/dialIn/suggestDialIn';

const BALANCED_SHOT = { doseG: 18, yieldG: 36, timeS: 28, taste: 'balanced' };

it.each([
  [{}, 'noChange'],
  [{ timeS: 25 }, 'noChange'],
  [{ timeS: 32 }, 'noChange'],
  [{ timeS: 24 }, 'grindFiner'],
  [{ timeS: 33 }, 'grindCoarser'],
  [{ taste: 'sour' }, 'grindFiner'],
  [{ taste: 'bitter' }, 'grindCoarser'],
  [{ yieldG: 30.5, timeS: 40, taste: 'bitter' }, 'increaseYield'],
  [{ yieldG: 41.5, timeS: 15, taste: 'sour' }, 'decreaseYield'],
])('suggests for a shot with %j: %s', (changes, expectedAction) => {
  expect(suggestDialIn({ ...BALANCED_SHOT, ...changes }).action).toBe(
    expectedAction,
  );
});

it.each([
  [18, 30.6],
  [18, 41.4],
  [20, 34],
  [20, 46],
  [17.5, 29.75],
])(
  'treats %d g in and %d g out, exactly 0.3 off, as within the tolerance',
  (doseG, yieldG) => {
    expect(suggestDialIn({ ...BALANCED_SHOT, doseG, yieldG }).action).toBe(
      'noChange',
    );
  },
);

it('gives the target yield in grams', () => {
  expect(
    suggestDialIn({ ...BALANCED_SHOT, doseG: 18.3, yieldG: 50 }).targetYieldG,
  ).toBe(36.6);
});

it('keeps the yield when it suggests a grind change', () => {
  expect(
    suggestDialIn({ ...BALANCED_SHOT, yieldG: 38, taste: 'sour' }).targetYieldG,
  ).toBe(38);
});

it.each([
  [
    { timeS: 38, taste: 'sour' },
    { action: 'grindCoarser', reason: 'sourButSlow' },
  ],
  [
    { timeS: 19, taste: 'bitter' },
    { action: 'grindFiner', reason: 'bitterButFast' },
  ],
])(
  'follows the time when it disagrees with the taste in %j',
  (changes, expectedSuggestion) => {
    expect(suggestDialIn({ ...BALANCED_SHOT, ...changes })).toMatchObject(
      expectedSuggestion,
    );
  },
);
