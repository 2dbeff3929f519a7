import { range, uniq } from 'es-toolkit';
import { BASE32, BITS_PER_CHAR } from 'geofire-common';
import { computeGeohash, type Coordinates } from '../shared/coordinates';
import type { Viewport } from './types';
import { normalizeCoordinates } from './viewport';

/** The longest geohash that has a `venueAreas` document: about 5 km square. */
export const MAX_AREA_PRECISION = 5;
/** An area's cells have a geohash this many characters longer than its own. */
export const CELL_PRECISION_OFFSET = 2;

function getCellSize(
  precision: number,
): Pick<Viewport, 'latDelta' | 'lonDelta'> {
  const bitCount = precision * BITS_PER_CHAR;
  return {
    latDelta: 180 / 2 ** Math.floor(bitCount / 2),
    lonDelta: 360 / 2 ** Math.ceil(bitCount / 2),
  };
}

export function decodeGeohash(geohash: string): Viewport {
  let column = 0;
  let row = 0;
  // The bits alternate between the column and the row, starting with the column.
  for (let index = 0; index < geohash.length * BITS_PER_CHAR; index++) {
    const digit = BASE32.indexOf(
      geohash.charAt(Math.floor(index / BITS_PER_CHAR)),
    );
    const bit =
      Math.floor(digit / 2 ** (BITS_PER_CHAR - 1 - (index % BITS_PER_CHAR))) %
      2;
    if (index % 2 === 0) {
      column = 2 * column + bit;
    } else {
      row = 2 * row + bit;
    }
  }
  const { latDelta, lonDelta } = getCellSize(geohash.length);
  return {
    lat: -90 + (row + 0.5) * latDelta,
    lon: -180 + (column + 0.5) * lonDelta,
    latDelta,
    lonDelta,
  };
}

/** Returns the cell that contains `coordinates` in each area precision, from the coarsest. */
export function listContainingCells(coordinates: Coordinates): string[] {
  const geohash = computeGeohash(coordinates);
  return range(MAX_AREA_PRECISION + 1).map(precision =>
    geohash.slice(0, precision + CELL_PRECISION_OFFSET),
  );
}

/** Returns both ends of an extent, and points between them at most `step` apart. */
function sampleExtent(center: number, extent: number, step: number): number[] {
  const start = center - extent / 2;
  return range(Math.ceil(extent / step) + 1).map(
    index => start + Math.min(index * step, extent),
  );
}

export function listCoveringGeohashes(
  viewport: Viewport,
  precision: number,
): string[] {
  const { latDelta, lonDelta } = getCellSize(precision);
  const longitudes = sampleExtent(viewport.lon, viewport.lonDelta, lonDelta);
  return uniq(
    sampleExtent(viewport.lat, viewport.latDelta, latDelta).flatMap(lat =>
      longitudes.map(lon =>
        computeGeohash(normalizeCoordinates({ lat, lon })).slice(0, precision),
      ),
    ),
  );
}
