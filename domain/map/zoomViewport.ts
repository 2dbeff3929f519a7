import { computeDistanceMeters, type Coordinates } from '../shared/coordinates';
import type { Viewport } from './types';
import { createViewport, scaleViewport } from './viewport';

const ZOOM_STEP = 3;
/** Leaves a margin around the outermost pins. */
const FIT_FACTOR = 2.8;
const MIN_FIT_SPAN_METERS = 100;

/** Zooms in on `center` by one step, or further if all of `points` then still fit. */
export function zoomViewport(
  viewport: Viewport,
  { lat, lon }: Coordinates,
  points: readonly Coordinates[] = [],
): Viewport {
  const steppedViewport = scaleViewport(
    { ...viewport, lat, lon },
    1 / ZOOM_STEP,
  );
  if (points.length === 0) {
    return steppedViewport;
  }
  const radiusMeters = Math.max(
    ...points.map(point => computeDistanceMeters(steppedViewport, point)),
  );
  const fittedViewport = createViewport(
    steppedViewport,
    Math.max(radiusMeters * FIT_FACTOR, MIN_FIT_SPAN_METERS),
  );
  return fittedViewport.latDelta < steppedViewport.latDelta
    ? fittedViewport
    : steppedViewport;
}
