import { countVenues } from '../../../domain/map/venueAreas';
import { trimVenueCache } from '../../../domain/map/venueCache';
import { containsPoint, createViewport } from '../../../domain/map/viewport';
import { createViewportLoader } from '../../../scripts/bench/map/createViewportLoader';
import {
  BERLIN,
  generateVenues,
  generateViewports,
} from '../../../scripts/bench/map/generateVenues';
import { createMemoryVenueSource } from '../../../scripts/bench/map/memoryVenueSource';

const FIJI = { lat: -16.8, lon: 180 };
const GREENWICH = { lat: 51.48, lon: 0 };

const denseVenues = generateVenues([BERLIN]);
const denseSource = createMemoryVenueSource(denseVenues);

function listVisibleIds(venues, viewport) {
  return venues
    .filter(venue => containsPoint(viewport, venue))
    .map(venue => venue.id)
    .sort();
}

function loadDenseViewports() {
  return Promise.all(
    generateViewports(denseVenues, 60).map(async viewport => ({
      viewport,
      ...(await createViewportLoader(denseSource)(viewport)),
    })),
  );
}

it('reads at most 259 area and venue documents for any viewport', async () => {
  const loads = await loadDenseViewports();

  expect(Math.max(...loads.map(load => load.readCount))).toBeLessThanOrEqual(
    259,
  );
});

it('lists every venue of each viewport that it does not show as counts', async () => {
  const loads = (await loadDenseViewports()).filter(
    ({ content }) => content.kind === 'venues',
  );

  expect(loads.length).toBeGreaterThan(20);
  for (const { content, viewport } of loads) {
    expect(listVisibleIds(content.venues, viewport)).toEqual(
      listVisibleIds(denseVenues, viewport),
    );
  }
});

it('returns counts that sum to all venues for a whole dense city', async () => {
  const { content } = await createViewportLoader(denseSource)(
    createViewport(BERLIN, 60000),
  );

  expect(countVenues(content.cells)).toBe(2619);
});

it('reads nothing on returning to a loaded viewport', async () => {
  const loadContent = createViewportLoader(denseSource);
  const viewport = createViewport(denseVenues[0], 1000);
  await loadContent(viewport);
  await loadContent(createViewport(denseVenues[1], 1000));

  expect(await loadContent(viewport)).toMatchObject({ readCount: 0 });
});

it('reads nothing on zooming in to a loaded viewport', async () => {
  const loadContent = createViewportLoader(
    createMemoryVenueSource(generateVenues([BERLIN], 100)),
  );
  await loadContent(createViewport(BERLIN, 100000));

  expect(await loadContent(createViewport(BERLIN, 500))).toMatchObject({
    readCount: 0,
  });
});

it('lists a venue once after zooming out from its cell', async () => {
  const venues = generateVenues([BERLIN], 100);
  const loadContent = createViewportLoader(createMemoryVenueSource(venues));
  await loadContent(createViewport(venues[0], 500));

  const { content } = await loadContent(createViewport(BERLIN, 100000));

  expect(content.venues).toHaveLength(100);
});

it.each([
  ['the prime meridian', GREENWICH],
  ['the antimeridian', FIJI],
  ['the equator', { lat: 0, lon: -78.5 }],
])('loads the venues on both sides of %s', async (_, center) => {
  const loadContent = createViewportLoader(
    createMemoryVenueSource(generateVenues([center], 100)),
  );

  const { content } = await loadContent(createViewport(center, 60000));

  expect(content.venues).toHaveLength(100);
});

it('loads a viewport that shows the whole world', async () => {
  const loadContent = createViewportLoader(
    createMemoryVenueSource(generateVenues([FIJI, GREENWICH], 5)),
  );

  const { content } = await loadContent({
    lat: 0,
    lon: 100,
    latDelta: 180,
    lonDelta: 360,
  });

  expect(content.venues).toHaveLength(10);
});

it('evicts the oldest cells beyond maxVenueCount', () => {
  const cache = {
    areasById: {},
    venuesByCell: {
      u33a: denseVenues.slice(0, 2),
      u33b: denseVenues.slice(2, 4),
    },
  };

  const { venuesByCell } = trimVenueCache(cache, {
    maxAreaCount: 1,
    maxVenueCount: 3,
  });

  expect(Object.keys(venuesByCell)).toEqual(['u33b']);
});
