import { rootReducer } from '../../../src/store/rootReducer';
import {
  selectBeansByScore,
  selectScoresByBeanId,
  selectTasteProfile,
} from '../../../src/store/matching/selectors';
import { replicaChanged } from '../../../src/store/sync/syncSlice';
import {
  buildBean,
  buildPersonalBean,
  buildTasteAnswers,
} from '../../support/beanBuilders';

/** Builds the state after a sync of each collection, with a default profile that excludes smoky. */
function buildState(
  documentsByCollection: Record<
    string,
    { id: string; [field: string]: unknown }[]
  >,
) {
  const tasteProfiles = [
    { id: 'user', ...buildTasteAnswers({ excludedNotes: ['smoky'] }) },
  ];
  return Object.entries({ tasteProfiles, ...documentsByCollection })
    .map(([name, documents]) =>
      replicaChanged({ name, changes: { partitions: { 'all/0': documents } } }),
    )
    .reduce(rootReducer, undefined);
}

describe('the matching selectors', () => {
  it('learn from the rating of a complete personal bean', () => {
    const bean = buildPersonalBean({
      notes: ['rum'],
      process: 'anaerobic',
      roast: 'light',
    });

    const state = buildState({
      personalBeans: [bean],
      beanRatings: [{ id: 'rating', beanId: bean.id, score: 5 }],
    });

    expect(selectTasteProfile(state)?.learnedWeights).toMatchObject({
      'family.fermented': 0.1,
    });
  });

  it('ignore the rating of a deleted bean', () => {
    const state = buildState({
      beanRatings: [{ id: 'rating', beanId: 'deleted', score: 5 }],
    });

    expect(selectTasteProfile(state)?.learnedWeights).toEqual({});
  });

  it('list a personal bean without a score last', () => {
    const personalBean = buildPersonalBean({ name: 'A bag' });
    const bean = buildBean();

    const state = buildState({ beans: [bean], personalBeans: [personalBean] });

    expect(selectBeansByScore(state)).toEqual([bean, personalBean]);
  });

  it('hide a personal bean without a score for an excluded note', () => {
    const state = buildState({
      personalBeans: [buildPersonalBean({ notes: ['smoky'] })],
    });

    expect(selectBeansByScore(state)).toEqual([]);
  });

  it('score a bean that has a note from a newer flavor wheel', () => {
    const bean = { ...buildBean(), notes: ['durian'] };

    const state = buildState({ beans: [bean] });

    expect(selectScoresByBeanId(state).get(bean.id)).toBe(100);
  });
});
