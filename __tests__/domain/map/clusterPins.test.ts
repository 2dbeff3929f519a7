import { range, sumBy } from 'es-toolkit';
import { clusterPins } from '../../../domain/map/clusterPins';
import { createViewport } from '../../../domain/map/viewport';
import { zoomViewport } from '../../../domain/map/zoomViewport';
import { computeDistanceMeters } from '../../../domain/shared/coordinates';
import { BERLIN } from '../../../scripts/bench/map/generateVenues';
import { buildEvent, buildTestVenue } from '../../support/venueBuilders';

const viewport = createViewport(BERLIN, 2000);

function clusterVenues(venues, overrides = {}) {
  return clusterPins({
    content: { kind: 'venues', venues },
    events: [],
    viewport,
    width: 390,
    ...overrides,
  });
}

function buildVenueGrid(sideCount) {
  const offsets = range(sideCount).map(index => index / sideCount - 0.49);
  return offsets.flatMap(north =>
    offsets.map(east =>
      buildTestVenue({
        lat: viewport.lat + north * viewport.latDelta,
        lon: viewport.lon + east * viewport.lonDelta,
      }),
    ),
  );
}

it('gives distant venues a pin each', () => {
  expect(clusterVenues(buildVenueGrid(3)).venuePins).toHaveLength(9);
});

it('merges venues whose pins would overlap', () => {
  const venues = [
    buildTestVenue(BERLIN),
    buildTestVenue({ ...BERLIN, lat: BERLIN.lat + 0.0005 }),
  ];

  expect(clusterVenues(venues).venuePins).toMatchObject([{ count: 2 }]);
});

it('represents 225 spread venues on a tablet with at most 100 pins', () => {
  const { venuePins } = clusterVenues(buildVenueGrid(15), { width: 1024 });

  expect(venuePins.length).toBeLessThanOrEqual(100);
  expect(sumBy(venuePins, pin => pin.count)).toBe(225);
});

it('sums the counts of merged cells', () => {
  const cells = [
    { ...BERLIN, geohash: 'u33d8', count: 200 },
    { ...BERLIN, geohash: 'u33d9', count: 150 },
  ];

  expect(
    clusterVenues([], { content: { kind: 'counts', cells } }).venuePins,
  ).toMatchObject([{ count: 350 }]);
});

it('moves an event pin off the pin of its venue', () => {
  const { eventPins } = clusterVenues([buildTestVenue(BERLIN)], {
    events: [buildEvent(BERLIN)],
  });

  expect(computeDistanceMeters(eventPins[0], BERLIN)).toBeGreaterThan(200);
});

it('draws pins on both sides of the antimeridian', () => {
  const venues = [179.995, -179.995].map(lon =>
    buildTestVenue({ lat: -16.8, lon }),
  );

  expect(
    clusterVenues(venues, {
      viewport: createViewport({ lat: -16.8, lon: 180 }, 2000),
    }).venuePins,
  ).toHaveLength(2);
});

it('splits a cluster after zooming to its venues', () => {
  const venues = [
    buildTestVenue(BERLIN),
    buildTestVenue({ ...BERLIN, lat: BERLIN.lat + 0.0003 }),
  ];
  const [pin] = clusterVenues(venues).venuePins;

  const zoomedViewport = zoomViewport(viewport, pin, pin.venues);

  expect(
    clusterVenues(venues, { viewport: zoomedViewport }).venuePins,
  ).toHaveLength(2);
});
