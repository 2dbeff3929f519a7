import { clamp } from 'es-toolkit';

/** The share of a gauge's width that its centred target band covers. */
export const TARGET_BAND_FRACTION = 0.3;

/** Keeps the marker of an extreme value inside the track. */
const EDGE_INSET = 0.05;

/** Returns the position of `value`, from 0 to 1, on a gauge whose band is `target`. */
export function getGaugePosition(
  value: number,
  target: { min: number; max: number },
): number {
  const center = (target.min + target.max) / 2;
  const offset = (value - center) / (target.max - target.min);
  return clamp(0.5 + offset * TARGET_BAND_FRACTION, EDGE_INSET, 1 - EDGE_INSET);
}
