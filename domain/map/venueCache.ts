import {
  compact,
  isNotNil,
  range,
  takeRightWhile,
  uniq,
  uniqBy,
} from 'es-toolkit';
import type { Venue } from '../venues/types';
import type { VenueArea, Viewport } from './types';
import {
  countVenues,
  listAreaCoverings,
  listIntersectingCells,
  type VenueCell,
} from './venueAreas';
import { scaleViewport } from './viewport';

/** With 9 area documents, 32 event areas and 5 events, a viewport stays under 300 reads. */
export const MAX_VIEWPORT_VENUE_COUNT = 250;
/** Venues are loaded and drawn in a rectangle this many times the viewport's size. */
export const OVERSCAN_FACTOR = 2;

export interface VenueCache {
  areasById: Record<string, VenueArea>;
  /** Every vetted venue of each loaded cell, by the cell's geohash. */
  venuesByCell: Record<string, Venue[]>;
}

export const EMPTY_VENUE_CACHE: VenueCache = {
  areasById: {},
  venuesByCell: {},
};

/** Complete within the viewport, and may extend beyond it. */
export type ViewportContent =
  { kind: 'venues'; venues: Venue[] } | { kind: 'counts'; cells: VenueCell[] };

export interface VenueSource {
  fetchAreas(areaIds: string[]): Promise<VenueCache['areasById']>;
  fetchCells(geohashes: string[]): Promise<VenueCache['venuesByCell']>;
}

function findCachedAreas(
  cache: VenueCache,
  areaIds: string[],
): VenueArea[] | undefined {
  const areas = areaIds.map(areaId => cache.areasById[areaId]);
  return areas.every(isNotNil) ? areas : undefined;
}

/** Returns the venues of the coarsest loaded cell that contains `cell`. */
function findCachedVenues(
  cache: VenueCache,
  { geohash }: VenueCell,
): Venue[] | undefined {
  return range(1, geohash.length + 1)
    .map(precision => cache.venuesByCell[geohash.slice(0, precision)])
    .find(isNotNil);
}

/** Returns undefined when `viewport` needs documents that `cache` lacks. */
export function findViewportContent(
  cache: VenueCache,
  viewport: Viewport,
): ViewportContent | undefined {
  const overscan = scaleViewport(viewport, OVERSCAN_FACTOR);
  const coverings = listAreaCoverings(viewport).map(areaIds =>
    findCachedAreas(cache, areaIds),
  );
  const loadedAreas = compact(coverings).find(areas =>
    listIntersectingCells(areas, viewport).every(cell =>
      findCachedVenues(cache, cell),
    ),
  );
  if (loadedAreas) {
    const venueLists = listIntersectingCells(loadedAreas, overscan).map(cell =>
      findCachedVenues(cache, cell),
    );
    return { kind: 'venues', venues: uniq(compact(venueLists)).flat() };
  }
  const [finestAreas] = coverings;
  if (
    finestAreas &&
    countVenues(listIntersectingCells(finestAreas, viewport)) >
      MAX_VIEWPORT_VENUE_COUNT
  ) {
    return {
      kind: 'counts',
      cells: listIntersectingCells(finestAreas, overscan),
    };
  }
  return undefined;
}

export function mergeVenueCaches(
  cache: VenueCache,
  additions: VenueCache,
): VenueCache {
  return {
    areasById: { ...cache.areasById, ...additions.areasById },
    venuesByCell: { ...cache.venuesByCell, ...additions.venuesByCell },
  };
}

/** Fetches the documents that `viewport` needs and `cache` lacks, and returns only those. */
export async function fetchViewportAdditions(
  source: VenueSource,
  cache: VenueCache,
  viewport: Viewport,
): Promise<VenueCache> {
  const [areaIds] = listAreaCoverings(viewport);
  const areasById = await source.fetchAreas(
    areaIds.filter(areaId => !cache.areasById[areaId]),
  );
  const areaAdditions = { areasById, venuesByCell: {} };
  const cacheWithAreas = mergeVenueCaches(cache, areaAdditions);
  if (findViewportContent(cacheWithAreas, viewport)) {
    return areaAdditions;
  }

  const areas = compact(
    areaIds.map(areaId => cacheWithAreas.areasById[areaId]),
  );
  const listMissingCells = (bounds: Viewport) =>
    listIntersectingCells(areas, bounds).filter(
      cell => !findCachedVenues(cache, cell),
    );
  const overscanCells = listMissingCells(
    scaleViewport(viewport, OVERSCAN_FACTOR),
  );
  const cells =
    countVenues(overscanCells) <= MAX_VIEWPORT_VENUE_COUNT
      ? overscanCells
      : listMissingCells(viewport);
  return {
    areasById,
    venuesByCell: await source.fetchCells(cells.map(cell => cell.geohash)),
  };
}

export function listCachedVenues(cache: VenueCache): Venue[] {
  return uniqBy(Object.values(cache.venuesByCell).flat(), venue => venue.id);
}

/** Keeps the most recently added areas and cells. */
export function trimVenueCache(
  cache: VenueCache,
  limits: { maxAreaCount: number; maxVenueCount: number },
): VenueCache {
  let venueCount = 0;
  const cellEntries = takeRightWhile(
    Object.entries(cache.venuesByCell),
    ([, venues]) => {
      venueCount += venues.length;
      return venueCount <= limits.maxVenueCount;
    },
  );
  return {
    areasById: Object.fromEntries(
      Object.entries(cache.areasById).slice(-limits.maxAreaCount),
    ),
    venuesByCell: Object.fromEntries(cellEntries),
  };
}
