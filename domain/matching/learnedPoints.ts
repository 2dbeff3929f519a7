import {
  FLAVOR_FAMILIES,
  getFlavorFamily,
  type FlavorFamily,
} from '../beans/flavorNotes';
import {
  BEAN_PROCESSES,
  INTENSITIES,
  ROAST_LEVELS,
  type BeanTraits,
  type SensoryAxis,
} from '../beans/types';
import { getAxisAttribute } from './beanAttributes';
import type { BeanAttribute, LearnedWeights } from './types';

const POINTS_PER_UNIT_WEIGHT = 20;

function buildTable<Key extends PropertyKey>(
  keys: readonly Key[],
  getValue: (key: Key) => number,
) {
  return Object.fromEntries(keys.map(key => [key, getValue(key)])) as Record<
    Key,
    number
  >;
}

/**
 * Returns a function that computes 20 × the sum of the weights of
 * `getBeanAttributes(bean)`. It reads prepared tables and builds no attribute
 * strings, because it runs for every catalog bean on an engine without a JIT.
 */
export function createLearnedPointsCalculator(weights: LearnedWeights) {
  const getPoints = (attribute: BeanAttribute) =>
    Math.round((weights[attribute] ?? 0) * POINTS_PER_UNIT_WEIGHT);
  const buildAxisTable = (axis: SensoryAxis) =>
    buildTable(INTENSITIES, intensity =>
      getPoints(getAxisAttribute(axis, intensity)),
    );

  const acidityPoints = buildAxisTable('acidity');
  const bodyPoints = buildAxisTable('body');
  const sweetnessPoints = buildAxisTable('sweetness');
  const roastPoints = buildTable(ROAST_LEVELS, roast =>
    getPoints(`roast.${roast}`),
  );
  const processPoints = buildTable(BEAN_PROCESSES, process =>
    getPoints(`process.${process}`),
  );
  const familyPoints = buildTable(FLAVOR_FAMILIES, family =>
    getPoints(`family.${family}`),
  );

  return function computeLearnedPoints(bean: BeanTraits): number {
    let points =
      acidityPoints[bean.acidity] +
      bodyPoints[bean.body] +
      sweetnessPoints[bean.sweetness] +
      roastPoints[bean.roast] +
      processPoints[bean.process];
    const countedFamilies: FlavorFamily[] = [];
    for (const note of bean.notes) {
      const family = getFlavorFamily(note);
      if (!countedFamilies.includes(family)) {
        countedFamilies.push(family);
        // A note outside the flavor wheel has no family.
        points += familyPoints[family] ?? 0;
      }
    }
    return points;
  };
}
