import { clamp, range } from 'es-toolkit';
import {
  RATIO_TOLERANCE,
  TARGET_RATIO,
  TARGET_TIME_RANGE_S,
} from '../../../domain/dialIn/suggestDialIn';
import type { NumberedAttempt, Shot } from '../../../domain/dialIn/types';

/** All lengths are in view box units. */
export const SHOT_CHART = {
  width: 318,
  height: 196,
  left: 44,
  right: 300,
  top: 14,
  bottom: 166,
};

const MAX_INTERVAL_COUNT = 4;
const TIME_AXIS = { bounds: [20, 40], unit: 5, maxValue: 90 };
const RATIO_AXIS = { bounds: [1.5, 2.5], unit: 0.5, maxValue: 6 };

/** Covers `bounds` and `values` with ticks at multiples of `unit`. A value above `maxValue` is drawn at the edge. */
function createAxis(
  values: number[],
  { bounds, unit, maxValue }: typeof TIME_AXIS,
  startPosition: number,
  endPosition: number,
) {
  const coveredValues = [
    ...bounds,
    ...values.map(value => Math.min(value, maxValue)),
  ];
  const lowest = Math.min(...coveredValues);
  const highest = Math.max(...coveredValues);
  const tickInterval =
    Math.ceil((highest - lowest) / MAX_INTERVAL_COUNT / unit) * unit;
  const min = Math.floor(lowest / tickInterval) * tickInterval;
  const max = Math.ceil(highest / tickInterval) * tickInterval;
  const getPosition = (value: number) =>
    startPosition +
    ((clamp(value, min, max) - min) / (max - min)) *
      (endPosition - startPosition);
  return {
    getPosition,
    ticks: range((max - min) / tickInterval + 1)
      .map(index => min + index * tickInterval)
      .map(value => ({ value, position: getPosition(value) })),
  };
}

/** Positions the shots and the target window, with time horizontal and ratio vertical. */
export function layOutShotChart(shots: NumberedAttempt[]) {
  const getRatio = (shot: Shot) => shot.yieldG / shot.doseG;
  const timeAxis = createAxis(
    shots.map(shot => shot.timeS),
    TIME_AXIS,
    SHOT_CHART.left,
    SHOT_CHART.right,
  );
  const ratioAxis = createAxis(
    shots.map(getRatio),
    RATIO_AXIS,
    SHOT_CHART.bottom,
    SHOT_CHART.top,
  );
  const x = timeAxis.getPosition(TARGET_TIME_RANGE_S.min);
  const y = ratioAxis.getPosition(TARGET_RATIO + RATIO_TOLERANCE);

  return {
    timeTicks: timeAxis.ticks,
    ratioTicks: ratioAxis.ticks,
    targetWindow: {
      x,
      y,
      width: timeAxis.getPosition(TARGET_TIME_RANGE_S.max) - x,
      height: ratioAxis.getPosition(TARGET_RATIO - RATIO_TOLERANCE) - y,
    },
    points: shots.map(shot => ({
      x: timeAxis.getPosition(shot.timeS),
      y: ratioAxis.getPosition(getRatio(shot)),
      taste: shot.taste,
      shotNumber: shot.shotNumber,
    })),
  };
}
