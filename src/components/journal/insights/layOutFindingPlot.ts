import { range, uniq } from 'es-toolkit';
import type {
  Finding,
  ParameterLevel,
} from '../../../../domain/journal/insightTypes';
import { groupByKey } from '../../../../domain/shared/groupByKey';
import { scaleFraction, scaleRating } from './chartLayout';

const DOT_RADIUS = 5.5;
const DOT_SPACING = 8;
/** More brews with one value and rating are drawn as one larger dot. */
const MAX_ADJACENT_DOT_COUNT = 4;
const MAX_DOT_RADIUS = 12;
const MAX_BAND_PADDING = 22;
const MAX_TICK_LABEL_LENGTH = 8;

function layOutDots(x: number, rating: number, brewCount: number) {
  const y = scaleRating(rating);
  if (brewCount > MAX_ADJACENT_DOT_COUNT) {
    return [
      {
        x,
        y,
        radius: Math.min(DOT_RADIUS + Math.sqrt(brewCount), MAX_DOT_RADIUS),
      },
    ];
  }
  return range(brewCount).map(index => ({
    x: x + (index - (brewCount - 1) / 2) * DOT_SPACING,
    y,
    radius: DOT_RADIUS,
  }));
}

/** Returns each level's x. Levels are evenly spaced unless every one has its own numeric position. */
function scaleLevels(
  levels: ParameterLevel[],
): { level: ParameterLevel; x: number }[] {
  const positions = uniq(levels.flatMap(level => level.position ?? []));
  const isNumeric = positions.length === levels.length;
  const min = Math.min(...positions);
  const span = Math.max(...positions) - min;
  return levels.map((level, index) => ({
    level,
    x: scaleFraction(
      isNumeric
        ? (Number(level.position) - min) / span
        : index / (levels.length - 1),
    ),
  }));
}

export function layOutFindingPlot(
  { levels, bestLevels }: Finding,
  formatTick: (level: ParameterLevel) => string,
) {
  const columns = scaleLevels(levels).map(column => ({
    ...column,
    isBest: bestLevels.includes(column.level),
  }));
  const bestXs = columns
    .filter(column => column.isBest)
    .map(column => column.x);
  const firstX = Math.min(...bestXs);
  const lastX = Math.max(...bestXs);
  // The band ends halfway to the nearest other level, so it never covers that level's dots.
  const computePadding = (edgeX: number) =>
    Math.min(
      MAX_BAND_PADDING,
      ...columns
        .filter(column => !column.isBest)
        .map(({ x }) => Math.abs(x - edgeX) / 2),
    );

  return {
    band: {
      startX: firstX - computePadding(firstX),
      endX: lastX + computePadding(lastX),
    },
    ticks: columns.map(({ level, x }) => ({
      x,
      label: [...formatTick(level)].slice(0, MAX_TICK_LABEL_LENGTH).join(''),
    })),
    dots: columns.flatMap(({ level, x, isBest }) =>
      [...groupByKey(level.ratings, rating => rating)].flatMap(
        ([rating, brews]) =>
          layOutDots(x, rating, brews.length).map(dot => ({ ...dot, isBest })),
      ),
    ),
  };
}
