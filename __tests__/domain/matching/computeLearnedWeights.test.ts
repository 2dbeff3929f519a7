import fc from 'fast-check';
import { computeLearnedWeights } from '../../../domain/matching/computeLearnedWeights';
import {
  describeRatingEffect,
  summarizeLearnedWeights,
} from '../../../domain/matching/learnedPreferences';
import { buildBean } from '../../support/beanBuilders';

const bean = buildBean({
  acidity: 4,
  body: 2,
  sweetness: 3,
  roast: 'light',
  process: 'natural',
  notes: ['blueberry', 'raspberry', 'jasmine'],
});

function buildRatings(score: number, count: number) {
  return Array.from({ length: count }, () => ({ bean, score }));
}

describe('computeLearnedWeights', () => {
  it.each([
    [5, 0.1],
    [4, 0.1],
    [2, -0.1],
    [1, -0.1],
  ])(
    'gives each attribute of a bean rated %i the weight %d',
    (score, weight) => {
      expect(computeLearnedWeights([{ bean, score }])).toEqual({
        'acidity.high': weight,
        'body.low': weight,
        'sweetness.medium': weight,
        'roast.light': weight,
        'process.natural': weight,
        'family.berry': weight,
        'family.floral': weight,
      });
    },
  );

  it('learns nothing from a rating of 3', () => {
    expect(computeLearnedWeights([{ bean, score: 3 }])).toEqual({});
  });

  it('sums three ratings to exactly 0.3', () => {
    expect(computeLearnedWeights(buildRatings(5, 3))['family.berry']).toBe(0.3);
  });

  it.each([
    [5, 1],
    [1, -1],
  ])('limits 15 ratings of %i to the weight %i', (score, expected) => {
    expect(computeLearnedWeights(buildRatings(score, 15))['family.berry']).toBe(
      expected,
    );
  });

  it('does not depend on the order of the ratings, also beyond the limit', () => {
    const ratings = [...buildRatings(5, 14), ...buildRatings(1, 6)];

    fc.assert(
      fc.property(
        fc.shuffledSubarray(ratings, { minLength: ratings.length }),
        shuffledRatings => {
          expect(computeLearnedWeights(shuffledRatings)['family.berry']).toBe(
            0.8,
          );
        },
      ),
    );
  });
});

describe('summarizeLearnedWeights', () => {
  it('lists the three strongest preferences, strongest first', () => {
    const { preferred } = summarizeLearnedWeights({
      'family.berry': 0.1,
      'family.floral': 0.4,
      'process.washed': 0.6,
      'roast.light': 0.2,
    });

    expect(preferred.map(({ attribute }) => attribute)).toEqual([
      'process.washed',
      'family.floral',
      'roast.light',
    ]);
  });

  it('lists negative weights as disliked', () => {
    const summary = summarizeLearnedWeights({ 'roast.dark': -0.3 });

    expect(summary).toEqual({
      preferred: [],
      disliked: [{ attribute: 'roast.dark', weight: -0.3 }],
    });
  });
});

describe('describeRatingEffect', () => {
  it('names the families that a good rating moves up', () => {
    const effect = describeRatingEffect(
      bean,
      {},
      computeLearnedWeights(buildRatings(5, 1)),
    );

    expect(effect).toEqual({ direction: 'up', families: ['berry', 'floral'] });
  });

  it('reports a move down when a good rating is removed', () => {
    const effect = describeRatingEffect(
      bean,
      computeLearnedWeights(buildRatings(5, 1)),
      {},
    );

    expect(effect.direction).toBe('down');
  });

  it('reports no move when a 4 becomes a 5', () => {
    const before = computeLearnedWeights(buildRatings(4, 1));
    const after = computeLearnedWeights(buildRatings(5, 1));

    expect(describeRatingEffect(bean, before, after).direction).toBe('none');
  });

  it('omits a family whose weight is at its limit', () => {
    const effect = describeRatingEffect(
      bean,
      { 'family.berry': 1 },
      { 'family.berry': 1, 'family.floral': 0.1 },
    );

    expect(effect.families).toEqual(['floral']);
  });
});
