import { MAX_RATING } from '../../../../domain/shared/limits';

/** All lengths are in view box units. */
export const CHART = {
  width: 318,
  height: 168,
  left: 24,
  top: 18,
  bottom: 130,
};

const HORIZONTAL_INSET = 22;
const CHARACTER_WIDTH = 6.8;
const MIN_TICK_GAP = 14;

export interface Tick {
  x: number;
  label: string;
}

export function scaleRating(rating: number): number {
  return (
    CHART.bottom -
    ((rating - 1) / (MAX_RATING - 1)) * (CHART.bottom - CHART.top)
  );
}

/** `fraction` runs from 0 at the first value to 1 at the last. */
export function scaleFraction(fraction: number): number {
  return (
    CHART.left +
    HORIZONTAL_INSET +
    fraction * (CHART.width - CHART.left - 2 * HORIZONTAL_INSET)
  );
}

/** Drops each tick whose label would crowd the previous one. `ticks` are in ascending order. */
export function selectVisibleTicks(ticks: Tick[]): Tick[] {
  let occupiedX = -Infinity;
  return ticks.filter(({ x, label }) => {
    const halfWidth = (label.length * CHARACTER_WIDTH) / 2;
    const isVisible = x - halfWidth >= occupiedX + MIN_TICK_GAP;
    if (isVisible) {
      occupiedX = x + halfWidth;
    }
    return isVisible;
  });
}
