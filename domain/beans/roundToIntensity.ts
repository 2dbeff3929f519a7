import { INTENSITIES, type Intensity } from './types';

/** Returns the intensity nearest to `value`, clamped to 1–5. */
export function roundToIntensity(value: number): Intensity {
  return INTENSITIES.find(intensity => value < intensity + 0.5) ?? 5;
}
