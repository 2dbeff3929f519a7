import { omit, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { estimateTasteAttributes } from '../../../domain/beans/estimateTasteAttributes';
import {
  FLAVOR_NOTES,
  type FlavorNote,
} from '../../../domain/beans/flavorNotes';
import {
  BEAN_PROCESSES,
  INTENSITIES,
  ROAST_LEVELS,
  SENSORY_AXES,
  type Bean,
  type StatedTraits,
} from '../../../domain/beans/types';
import { getBeanAttributes } from '../../../domain/matching/beanAttributes';
import { buildTasteProfile } from '../../../domain/matching/buildTasteProfile';
import { computeLearnedWeights } from '../../../domain/matching/computeLearnedWeights';
import { createLearnedPointsCalculator } from '../../../domain/matching/learnedPoints';
import { rankBeans } from '../../../domain/matching/rankBeans';
import {
  buildBean,
  buildProfile,
  buildTasteAnswers,
} from '../../support/beanBuilders';

describe('rankBeans without ratings', () => {
  it.each<[Partial<Bean>, number]>([
    [{}, 100],
    [{ acidity: 4 }, 90],
    [{ roast: 'dark' }, 85],
    [{ acidity: 1, body: 4, sweetness: 5, roast: 'medium' }, 35],
  ])('scores a bean that differs in %j at %i', (differences, score) => {
    const bean = buildBean(differences);

    expect(rankBeans([bean], buildProfile())).toEqual([{ bean, score }]);
  });

  it('lists a bean with a negative formula at 0', () => {
    const bean = buildBean({
      acidity: 5,
      body: 5,
      sweetness: 5,
      roast: 'dark',
    });
    const profile = buildProfile({ acidity: 1, body: 1, sweetness: 1 });

    expect(rankBeans([bean], profile)).toEqual([{ bean, score: 0 }]);
  });

  it('omits a bean with an excluded note but not others of its family', () => {
    const maltyBean = buildBean({ notes: ['malt'] });
    const beans = [buildBean({ notes: ['cocoa', 'smoky'] }), maltyBean];

    const ranking = rankBeans(
      beans,
      buildProfile({ excludedNotes: ['smoky'] }),
    );

    expect(ranking.map(({ bean }) => bean)).toEqual([maltyBean]);
  });

  it('breaks a tie by favorite notes without changing the score', () => {
    const plainBean = buildBean({ notes: ['almond'] });
    const peachBean = buildBean({ notes: ['peach'] });

    const ranking = rankBeans(
      [plainBean, peachBean],
      buildProfile({ favoriteNotes: ['peach'] }),
    );

    expect(ranking).toEqual([
      { bean: peachBean, score: 100 },
      { bean: plainBean, score: 100 },
    ]);
  });

  it('returns an empty ranking for an empty catalog', () => {
    expect(rankBeans([], buildProfile())).toEqual([]);
  });
});

describe('rankBeans with ratings', () => {
  it('adds 20 times the weights, counting a family once', () => {
    const bean = buildBean({ acidity: 1, notes: ['blueberry', 'raspberry'] });
    const profile = buildProfile({
      learnedWeights: { 'family.berry': 0.5, 'acidity.low': -0.2 },
    });

    expect(rankBeans([bean], profile)).toEqual([{ bean, score: 86 }]);
  });

  it('moves a bean above a closer one when similar beans are rated well', () => {
    const closerBean = buildBean({ notes: ['almond'] });
    const berryBean = buildBean({
      acidity: 4,
      process: 'natural',
      notes: ['blueberry'],
    });
    const rating = {
      bean: { ...berryBean, notes: ['strawberry' as const] },
      score: 5,
    };

    const ranking = rankBeans(
      [closerBean, berryBean],
      buildTasteProfile(buildTasteAnswers(), [rating, rating]),
    );

    expect(ranking.map(({ bean }) => bean)).toEqual([berryBean, closerBean]);
  });

  it('scales all scores instead of capping them when the best exceeds 100', () => {
    const beans = [
      buildBean(),
      buildBean({ acidity: 4 }),
      buildBean({ acidity: 1, body: 1, process: 'honey' }),
    ];

    const ranking = rankBeans(
      beans,
      buildProfile({ learnedWeights: { 'process.washed': 1 } }),
    );

    expect(ranking.map(({ score }) => score)).toEqual([100, 92, 50]);
  });

  it('does not scale by an excluded bean', () => {
    const beans = [
      buildBean({ notes: ['smoky'] }),
      buildBean({ acidity: 4, process: 'honey' }),
    ];
    const profile = buildProfile({
      excludedNotes: ['smoky'],
      learnedWeights: { 'process.washed': 1 },
    });

    expect(rankBeans(beans, profile).map(({ score }) => score)).toEqual([90]);
  });

  it('breaks a tie by the notes of well-rated beans', () => {
    const roseBean = buildBean({ notes: ['rose'] });
    const jasmineBean = buildBean({ notes: ['jasmine'] });
    const profile = buildTasteProfile(buildTasteAnswers(), [
      { bean: buildBean({ notes: ['jasmine'] }), score: 4 },
    ]);

    const ranking = rankBeans([roseBean, jasmineBean], profile);

    expect(ranking.map(({ bean }) => bean)).toEqual([jasmineBean, roseBean]);
  });
});

describe('createLearnedPointsCalculator', () => {
  const beanArbitrary = fc.record({
    acidity: fc.constantFrom(...INTENSITIES),
    body: fc.constantFrom(...INTENSITIES),
    sweetness: fc.constantFrom(...INTENSITIES),
    roast: fc.constantFrom(...ROAST_LEVELS),
    process: fc.constantFrom(...BEAN_PROCESSES),
    notes: fc.uniqueArray(fc.constantFrom(...FLAVOR_NOTES), { maxLength: 8 }),
  });
  const ratingsArbitrary = fc.array(
    fc.record({ bean: beanArbitrary, score: fc.integer({ min: 1, max: 5 }) }),
  );

  it('equals 20 times the summed weights of the attributes that learning uses', () => {
    fc.assert(
      fc.property(beanArbitrary, ratingsArbitrary, (bean, ratings) => {
        const weights = computeLearnedWeights(ratings);
        const expected =
          20 *
          sumBy(getBeanAttributes(bean), attribute => weights[attribute] ?? 0);

        expect(createLearnedPointsCalculator(weights)(bean)).toBeCloseTo(
          expected,
        );
      }),
    );
  });
});

describe('rankBeans with an incomplete bean', () => {
  function scoreDislikedBean(bean: StatedTraits): number | undefined {
    const learnedWeights = computeLearnedWeights([{ bean, score: 1 }]);
    return rankBeans([bean], buildProfile({ learnedWeights }))[0]?.score;
  }

  it('estimates missing axes', () => {
    const bean = omit(buildBean({ notes: ['lemon'] }), SENSORY_AXES);
    const estimatedBean = { ...bean, ...estimateTasteAttributes(bean) };

    expect([bean, estimatedBean].map(scoreDislikedBean)).toEqual([58, 58]);
  });

  it('ignores a note outside the flavor wheel', () => {
    const bean = buildBean({ notes: ['durian' as FlavorNote] });

    expect([bean, omit(bean, SENSORY_AXES)].map(scoreDislikedBean)).toEqual([
      90, 70,
    ]);
  });
});
