import { sumBy } from 'es-toolkit';
import type { Coordinates } from '../shared/coordinates';
import {
  CELL_PRECISION_OFFSET,
  MAX_AREA_PRECISION,
  decodeGeohash,
  listCoveringGeohashes,
} from './geohashCells';
import type {
  VenueArea,
  VenueCity,
  VenueCityIndex,
  VenueTally,
  Viewport,
} from './types';
import { intersectsViewport } from './viewport';

const MAX_VIEWPORT_AREA_COUNT = 9;
export const VENUE_CITY_INDEX_PATH = 'venueCities/all';

/** A document id cannot be empty, as the geohash of the whole world is. */
const WORLD_AREA_ID = 'world';

/** A geohash cell that has vetted venues, positioned at their centroid. */
export interface VenueCell extends Coordinates {
  geohash: string;
  count: number;
}

export function getAreaIdOfCell(cellGeohash: string): string {
  return cellGeohash.slice(0, -CELL_PRECISION_OFFSET) || WORLD_AREA_ID;
}

/** Returns each set of at most `MAX_VIEWPORT_AREA_COUNT` area ids that covers `viewport`, from the finest. */
export function listAreaCoverings(
  viewport: Viewport,
): [string[], ...string[][]] {
  const coverings: [string[], ...string[][]] = [[WORLD_AREA_ID]];
  for (let precision = 1; precision <= MAX_AREA_PRECISION; precision++) {
    const areaIds = listCoveringGeohashes(viewport, precision);
    if (areaIds.length > MAX_VIEWPORT_AREA_COUNT) {
      break;
    }
    coverings.unshift(areaIds);
  }
  return coverings;
}

function computeCentroid({ count, latSum, lonSum }: VenueTally): Coordinates {
  return { lat: latSum / count, lon: lonSum / count };
}

/** An area has up to 1,024 cells, and every map movement tests them again. */
const decodedCellsByArea = new WeakMap<
  VenueArea,
  (VenueCell & { bounds: Viewport })[]
>();

function decodeCells(area: VenueArea) {
  const cells =
    decodedCellsByArea.get(area) ??
    Object.entries(area.cells)
      .filter(([, { count }]) => count > 0)
      .map(([geohash, tally]) => ({
        geohash,
        count: tally.count,
        bounds: decodeGeohash(geohash),
        ...computeCentroid(tally),
      }));
  decodedCellsByArea.set(area, cells);
  return cells;
}

export function listIntersectingCells(
  areas: readonly VenueArea[],
  viewport: Viewport,
): VenueCell[] {
  return areas
    .flatMap(decodeCells)
    .filter(cell => intersectsViewport(viewport, cell.bounds));
}

export function countVenues(cells: readonly VenueCell[]): number {
  return sumBy(cells, cell => cell.count);
}

export function listVenueCities({ cities }: VenueCityIndex): VenueCity[] {
  return Object.entries(cities)
    .filter(([, { count }]) => count > 0)
    .map(([slug, tally]) => ({
      slug,
      name: tally.name,
      count: tally.count,
      ...computeCentroid(tally),
    }));
}
