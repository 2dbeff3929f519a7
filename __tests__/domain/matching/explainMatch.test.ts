import {
  explainMatch,
  getMatchVerdict,
} from '../../../domain/matching/explainMatch';
import { buildBean, buildProfile } from '../../support/beanBuilders';

describe('explainMatch', () => {
  it('names the two closest attributes', () => {
    const bean = buildBean({ acidity: 5, sweetness: 4 });

    expect(explainMatch(bean, 70, buildProfile())).toMatchObject({
      closestAttributes: ['body', 'roast'],
      fit: 'exact',
    });
  });

  it('describes an attribute one step away as close', () => {
    const bean = buildBean({ acidity: 4, body: 4, sweetness: 4 });

    expect(explainMatch(bean, 70, buildProfile())).toMatchObject({
      closestAttributes: ['roast', 'acidity'],
      fit: 'close',
    });
  });

  it('does not name an attribute two steps away', () => {
    const bean = buildBean({ acidity: 5, body: 5, roast: 'dark' });

    expect(explainMatch(bean, 60, buildProfile())).toMatchObject({
      closestAttributes: ['sweetness'],
      fit: 'partial',
    });
  });

  it('describes exact attributes of a poorly scoring bean as a partial fit', () => {
    const bean = buildBean({ sweetness: 5, roast: 'dark' });

    expect(
      explainMatch(bean, 45, buildProfile({ sweetness: 1 })),
    ).toMatchObject({ verdict: 'poor', fit: 'partial' });
  });

  it('names no attribute when none is close', () => {
    const bean = buildBean({
      acidity: 5,
      body: 5,
      sweetness: 1,
      roast: 'dark',
    });

    expect(explainMatch(bean, 25, buildProfile())).toMatchObject({
      closestAttributes: [],
      fit: 'none',
    });
  });

  it('lists the notes shared with favorites and with well-rated beans', () => {
    const bean = buildBean({ notes: ['blueberry', 'jasmine', 'peach'] });
    const profile = buildProfile({
      favoriteNotes: ['peach'],
      wellRatedNotes: ['blueberry', 'cocoa'],
    });

    expect(explainMatch(bean, 100, profile).sharedNotes).toEqual([
      'blueberry',
      'peach',
    ]);
  });

  it('does not attribute a favorite note to ratings', () => {
    const bean = buildBean({ notes: ['peach'] });

    expect(
      explainMatch(bean, 100, buildProfile({ favoriteNotes: ['peach'] }))
        .sharedNoteSource,
    ).toBe('favorites');
  });

  it('reports the displayed score minus the formula as the share of the ratings', () => {
    expect(
      explainMatch(buildBean({ body: 4 }), 94, buildProfile()),
    ).toMatchObject({ formulaScore: 90, ratingsShare: 4 });
  });

  it('reports no share of the ratings for a formula floored at 0', () => {
    const bean = buildBean({ acidity: 5, body: 5, sweetness: 5 });
    const profile = buildProfile({ acidity: 1, body: 1, sweetness: 1 });

    expect(explainMatch(bean, 0, profile)).toMatchObject({
      formulaScore: 0,
      ratingsShare: 0,
    });
  });
});

describe('getMatchVerdict', () => {
  it.each([
    [85, 'excellent'],
    [84, 'good'],
    [70, 'good'],
    [69, 'fair'],
    [50, 'fair'],
    [49, 'poor'],
  ])('calls %i %s', (score, expected) => {
    expect(getMatchVerdict(score)).toBe(expected);
  });
});
