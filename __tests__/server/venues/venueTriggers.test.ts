import { getEventLocation } from '../../../domain/events/schemas';
import { listContainingCells } from '../../../domain/map/geohashCells';
import {
  VENUE_CITY_INDEX_PATH,
  getAreaIdOfCell,
  listVenueCities,
} from '../../../domain/map/venueAreas';
import { findDocument } from '../../../functions/src/shared/documents';
import { onBarItemWritten } from '../../../functions/src/venues/onBarItemWritten';
import { onVenueWritten } from '../../../functions/src/venues/onVenueWritten';
import { createId, storeDocument } from '../../support/database';
import { runTrigger } from '../../support/functions';
import { createMapVenue, writeAndTrigger } from '../../support/mapFactories';
import {
  buildBarItem,
  pickRandomCoordinates,
} from '../../support/venueBuilders';
import {
  createBarItem,
  createEvent,
  createVenue,
} from '../../support/venueFactories';
import { waitUntil } from '../../support/waitUntil';

function updateVenue(venue, fields) {
  return writeAndTrigger(onVenueWritten, `venues/${venue.id}`, reference =>
    reference.update(fields),
  );
}

async function getCellCount(coordinates) {
  const cell = listContainingCells(coordinates).at(-1);
  const area = await findDocument(`venueAreas/${getAreaIdOfCell(cell)}`);
  return area?.cells[cell]?.count ?? 0;
}

describe('onVenueWritten', () => {
  it('does not count a submitted venue', async () => {
    expect(
      await getCellCount(await createMapVenue({ status: 'submitted' })),
    ).toBe(0);
  });

  it('counts a vetted venue once when the delivery repeats', async () => {
    const venue = await createMapVenue({ status: 'submitted' });

    await runTrigger(
      onVenueWritten,
      await updateVenue(venue, { status: 'vetted' }),
    );

    expect(await getCellCount(venue)).toBe(1);
  });

  it('does not count a closed venue when its vetting is delivered last', async () => {
    const venue = await createMapVenue({ status: 'submitted' });
    const vetting = await updateVenue(venue, { status: 'vetted' });
    await updateVenue(venue, { status: 'closed' });

    await runTrigger(onVenueWritten, vetting);

    expect(await getCellCount(venue)).toBe(0);
  });

  it('moves the count with the venue', async () => {
    const venue = await createMapVenue();
    const destination = pickRandomCoordinates();

    await updateVenue(venue, destination);

    expect([
      await getCellCount(venue),
      await getCellCount(destination),
    ]).toEqual([0, 1]);
  });

  it('lists a city at the centroid of its venues', async () => {
    const city = { citySlug: createId('city'), city: 'Nuuk', lon: -51 };
    await createMapVenue({ ...city, lat: 64 });
    await createMapVenue({ ...city, lat: 65 });

    const cities = listVenueCities(await findDocument(VENUE_CITY_INDEX_PATH));

    expect(cities).toContainEqual({
      slug: city.citySlug,
      name: 'Nuuk',
      count: 2,
      lat: 64.5,
      lon: -51,
    });
  });

  it('makes a renamed venue searchable by its new name', async () => {
    const venue = await createMapVenue();

    await updateVenue(venue, { name: 'Żółty Czajnik' });

    expect((await findDocument(`venues/${venue.id}`)).namePrefixes).toContain(
      'zolty',
    );
  });

  it.each([
    [{ name: 'Renamed' }, { locationName: 'Renamed' }],
    [{ status: 'closed' }, { status: 'cancelled' }],
  ])("applies %j to the venue's upcoming events", async (fields, expected) => {
    const venue = await createMapVenue();
    const event = await createEvent(getEventLocation(venue));

    await updateVenue(venue, fields);

    expect(await findDocument(`events/${event.id}`)).toMatchObject(expected);
  });
});

describe('onBarItemWritten', () => {
  function writeBarItem(barItem) {
    return writeAndTrigger(onBarItemWritten, `barItems/${barItem.id}`, () =>
      storeDocument('barItems', barItem),
    );
  }

  it('adds an active item to the summary through the deployed trigger', async () => {
    const venue = await createVenue();

    await createBarItem({
      venueId: venue.id,
      beanId: 'guji',
      method: 'v60',
      sinceAt: 1000,
    });

    await waitUntil(async () =>
      expect(await findDocument(`venues/${venue.id}`)).toMatchObject({
        barSummary: [{ beanId: 'guji', method: 'v60', sinceAt: 1000 }],
        barBeanIds: ['guji'],
      }),
    );
  });

  it('omits an item taken off bar when its activation is delivered last', async () => {
    const venue = await createVenue();
    const barItem = buildBarItem({ venueId: venue.id, beanId: 'guji' });
    const activation = await writeBarItem(barItem);
    await writeBarItem({ ...barItem, active: false });

    await runTrigger(onBarItemWritten, activation);

    expect(await findDocument(`venues/${venue.id}`)).toMatchObject({
      barSummary: [],
      barBeanIds: [],
    });
  });
});
