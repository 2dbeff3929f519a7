import type { Coordinates } from '../../domain/shared/coordinates';

export interface Position extends Coordinates {
  /** Over 1,000 when the user has allowed only the approximate location. */
  accuracyMeters: number;
}

export interface PositionOptions {
  /** Requires an uncached, high-accuracy fix, which takes longer. */
  isPrecise: boolean;
}

export interface LocationService {
  /** Never prompts for the permission. Rejects without it, on a timeout and on a failure. */
  getPosition(options: PositionOptions): Promise<Position>;
}
