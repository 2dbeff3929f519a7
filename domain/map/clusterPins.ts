import { sumBy } from 'es-toolkit';
import { degreesToRadians } from 'geofire-common';
import Supercluster from 'supercluster';
import type { EventSummary } from '../events/types';
import type { Coordinates } from '../shared/coordinates';
import type { Venue } from '../venues/types';
import type { Viewport } from './types';
import type { VenueCell } from './venueAreas';
import { OVERSCAN_FACTOR, type ViewportContent } from './venueCache';
import { containsPoint, normalizeCoordinates, scaleViewport } from './viewport';

export const MAX_PIN_COUNT = 100;

/** The width in points of the world at zoom level 0. */
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 46;
const RADIUS_GROWTH_FACTOR = 1.3;
/** An event at a venue moves this many points along each axis, so both pins can be pressed. */
const EVENT_PIN_OFFSET = 30;
const CORNER_DIRECTIONS = [
  { north: 1, east: 1 },
  { north: 1, east: -1 },
  { north: -1, east: 1 },
  { north: -1, east: -1 },
];

interface Cluster<Item> extends Coordinates {
  items: Item[];
}

export interface VenuePin extends Coordinates {
  count: number;
  /** Empty when the pin stands for server-kept counts. */
  venues: Venue[];
}

export type EventPin = Cluster<EventSummary>;

interface MapPins {
  venuePins: VenuePin[];
  eventPins: EventPin[];
}

interface PinInput {
  content: ViewportContent;
  events: readonly EventSummary[];
  viewport: Viewport;
  /** The viewport's width in points. */
  width: number;
}

function clusterItems<Item extends Coordinates>(
  items: readonly Item[],
  { viewport, width }: PinInput,
  radius: number,
): Cluster<Item>[] {
  const overscan = scaleViewport(viewport, OVERSCAN_FACTOR);
  const zoom = Math.log2((360 * width) / (viewport.lonDelta * TILE_SIZE));
  // Supercluster has whole zoom levels only; the fraction goes into the radius.
  const level = Math.max(Math.floor(zoom), 0);
  const index = new Supercluster<{ item: Item }, { items: Item[] }>({
    minZoom: level,
    maxZoom: level,
    extent: TILE_SIZE,
    radius: radius / 2 ** (zoom - level),
    map: ({ item }) => ({ items: [item] }),
    reduce(cluster, other) {
      cluster.items = [...cluster.items, ...other.items];
    },
  }).load(
    items
      .filter(item => containsPoint(overscan, item))
      .map(item => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
        properties: { item },
      })),
  );
  return index
    .getClusters([-180, -90, 180, 90], level)
    .map(({ geometry, properties }) => {
      const [lon = 0, lat = 0] = geometry.coordinates;
      return {
        lat,
        lon,
        items: 'items' in properties ? properties.items : [properties.item],
      };
    });
}

function clusterVenues(input: PinInput, radius: number): VenuePin[] {
  const { content } = input;
  if (content.kind === 'counts') {
    return clusterItems<VenueCell>(content.cells, input, radius).map(
      ({ lat, lon, items }) => ({
        lat,
        lon,
        count: sumBy(items, cell => cell.count),
        venues: [],
      }),
    );
  }
  return clusterItems(content.venues, input, radius).map(
    ({ lat, lon, items }) => ({ lat, lon, count: items.length, venues: items }),
  );
}

function offsetOverlappingPin(
  pin: EventPin,
  venuePins: VenuePin[],
  { viewport, width }: PinInput,
): EventPin {
  const lonOffset = (viewport.lonDelta / width) * EVENT_PIN_OFFSET;
  const latOffset = lonOffset * Math.cos(degreesToRadians(pin.lat));
  const listOverlappingPins = ({ lat, lon }: Coordinates) =>
    venuePins.filter(venuePin =>
      containsPoint(
        { lat, lon, latDelta: 2 * latOffset, lonDelta: 2 * lonOffset },
        venuePin,
      ),
    );

  const [anchor] = listOverlappingPins(pin);
  if (!anchor) {
    return pin;
  }
  const corners = CORNER_DIRECTIONS.map(({ north, east }) =>
    normalizeCoordinates({
      lat: anchor.lat + north * latOffset,
      lon: anchor.lon + east * lonOffset,
    }),
  );
  const freeCorner = corners.find(corner =>
    listOverlappingPins(corner).every(venuePin => venuePin === anchor),
  );
  return { ...pin, ...(freeCorner ?? corners[0]) };
}

/** Returns at most `MAX_PIN_COUNT` pins, which together stand for every venue and event in view. */
export function clusterPins(input: PinInput, radius = CLUSTER_RADIUS): MapPins {
  const venuePins = clusterVenues(input, radius);
  const eventPins = clusterItems(input.events, input, radius);
  if (venuePins.length + eventPins.length > MAX_PIN_COUNT) {
    return clusterPins(input, radius * RADIUS_GROWTH_FACTOR);
  }
  return {
    venuePins,
    eventPins: eventPins.map(pin =>
      offsetOverlappingPin(pin, venuePins, input),
    ),
  };
}
