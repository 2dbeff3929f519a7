import { listContainingCells } from '../../domain/map/geohashCells';
import type {
  VenueArea,
  VenueCity,
  VenueCityIndex,
} from '../../domain/map/types';
import {
  VENUE_CITY_INDEX_PATH,
  listVenueCities,
} from '../../domain/map/venueAreas';
import {
  MAX_VIEWPORT_VENUE_COUNT,
  type VenueCache,
  type VenueSource,
} from '../../domain/map/venueCache';
import type { FirebaseClient } from './firebaseClient';
import { fetchDocument } from './reads';
import { fetchVenuesWithAny } from './venues';

async function fetchArea(
  client: FirebaseClient,
  id: string,
): Promise<VenueArea> {
  return (
    (await fetchDocument<VenueArea>(client, `venueAreas/${id}`)) ?? {
      id,
      cells: {},
    }
  );
}

export function createVenueSource(client: FirebaseClient): VenueSource {
  return {
    async fetchAreas(areaIds) {
      const areas = await Promise.all(
        areaIds.map(areaId => fetchArea(client, areaId)),
      );
      return Object.fromEntries(areas.map(area => [area.id, area]));
    },

    async fetchCells(geohashes) {
      const venues = await fetchVenuesWithAny(
        client,
        'geohashPrefixes',
        geohashes,
        MAX_VIEWPORT_VENUE_COUNT,
      );
      const venuesByCell: VenueCache['venuesByCell'] = Object.fromEntries(
        geohashes.map(geohash => [geohash, []]),
      );
      for (const venue of venues) {
        for (const geohash of listContainingCells(venue)) {
          venuesByCell[geohash]?.push(venue);
        }
      }
      return venuesByCell;
    },
  };
}

export async function fetchVenueCities(
  client: FirebaseClient,
): Promise<VenueCity[]> {
  const cityIndex = await fetchDocument<VenueCityIndex>(
    client,
    VENUE_CITY_INDEX_PATH,
  );
  return cityIndex ? listVenueCities(cityIndex) : [];
}
