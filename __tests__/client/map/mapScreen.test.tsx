import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { FakeMapView } from '../../../dev/fakes/map/FakeMapView';
import { listContainingCells } from '../../../domain/map/geohashCells';
import { getAreaIdOfCell } from '../../../domain/map/venueAreas';
import { createViewport } from '../../../domain/map/viewport';
import { onVenueWritten } from '../../../functions/src/venues/onVenueWritten';
import * as venuesApi from '../../../src/api/venues';
import { createDeviceAt } from '../../support/createDeviceAt';
import { createId, storeDocument } from '../../support/database';
import { fillField, pressButton } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import {
  createMapEvent,
  createMapVenue,
  writeAndTrigger,
} from '../../support/mapFactories';
import { registerTeardown } from '../../support/teardown';
import { pickRandomCoordinates } from '../../support/venueBuilders';

const WORK_FRIENDLY = { work: true, dog: false, outdoor: false };

/** Launches the app between a near café and a roaster 450 m further north. */
async function launchNearVenues({ roasterFields = {} } = {}) {
  const cafe = await createMapVenue({ name: 'Near Café' });
  await createMapVenue({
    name: 'Far Roaster',
    kind: 'roaster',
    lat: cafe.lat + 0.004,
    lon: cafe.lon,
    ...roasterFields,
  });
  const app = await launchApp({ device: createDeviceAt(cafe) });
  await screen.findByText('List · 2');
  return app;
}

function listVenueNames() {
  return screen
    .getAllByText(/^(Near Café|Far Roaster)$/)
    .map(element => element.props.children);
}

it('opens a venue from its pin', async () => {
  await launchNearVenues();

  await pressButton('Roaster · Far Roaster');

  expect(
    await screen.findByRole('heading', { name: 'Far Roaster' }),
  ).toBeOnTheScreen();
});

it('applies a filter to the count and the list without reading venues again', async () => {
  await launchNearVenues({ roasterFields: { attributes: WORK_FRIENDLY } });
  const fetchVenues = jest.spyOn(venuesApi, 'fetchVenuesWithAny');

  await pressButton('Filters');
  await screen.findByText('Show 2 places');
  await pressButton('Work');
  await pressButton('Show 1 place');
  await pressButton('List · 1');

  expect(listVenueNames()).toEqual(['Far Roaster']);
  expect(fetchVenues).not.toHaveBeenCalled();
});

it('finds a distant venue by its name', async () => {
  const name = `Żółty ${randomUUID().slice(0, 8)}`;
  await createMapVenue({ name });
  await launchNearVenues();

  await pressButton('Search');
  await fillField('City or café', name.replace('Żółty', 'zolty'));
  await pressButton(new RegExp(name));

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it('asks for a city when location is denied, and shows its venues', async () => {
  const venue = await createMapVenue({
    lat: 69.65,
    lon: 18.96,
    city: 'Tromsø',
    citySlug: 'tromso-no',
  });
  registerTeardown(() =>
    writeAndTrigger(onVenueWritten, `venues/${venue.id}`, reference =>
      reference.delete(),
    ),
  );
  const device = createFakeServices();
  device.permissions.statuses.location = 'denied';
  await launchApp({ device });
  await screen.findByText('Location is off');

  await pressButton('Choose a city');
  await fillField('City or café', 'tromso');
  await pressButton(/Norway/);

  expect(await screen.findByText(venue.name)).toBeOnTheScreen();
});

it('lists the venues of a region when location is denied and no city is chosen', async () => {
  const venue = await createMapVenue();
  const device = createFakeServices();
  device.permissions.statuses.location = 'denied';
  await launchApp({ device });
  await screen.findByText('Location is off');
  const map = screen.UNSAFE_getByType(FakeMapView).props.ref.current;

  await act(async () => map.showViewport(createViewport(venue, 70000)));
  await screen.findByRole('button', { name: `Café · ${venue.name}` });
  await pressButton(/^List · /);

  expect(await screen.findByText(venue.name)).toBeOnTheScreen();
});

it('goes from an empty area to the nearest city that has venues', async () => {
  const venue = await createMapVenue({
    city: 'Beanville',
    citySlug: createId('city'),
  });
  await launchApp({
    device: createDeviceAt({ lat: venue.lat + 0.1, lon: venue.lon }),
  });
  await screen.findByText('No places here yet');

  await pressButton('Go to Beanville');

  expect(await screen.findByText(venue.name)).toBeOnTheScreen();
});

it('lists stored venues and says why after an offline restart', async () => {
  const { device, killApp } = await launchNearVenues();
  await killApp();
  device.network.setOnline(false);

  await launchApp({ device });

  expect(await screen.findByText('Far Roaster')).toBeOnTheScreen();
  expect(
    screen.getByText(/You are offline, so the map cannot load/),
  ).toBeOnTheScreen();
});

it('falls back to the list when tiles fail', async () => {
  await launchNearVenues();

  fireEvent(screen.UNSAFE_getByType(FakeMapView), 'tileError');

  expect(
    await screen.findByText(
      'The map did not load, so the places are shown as a list.',
    ),
  ).toBeOnTheScreen();
  expect(listVenueNames()).toEqual(['Near Café', 'Far Roaster']);
});

it('shows counts for a dense area, and asks to zoom in when a filter is on', async () => {
  const { lat, lon } = pickRandomCoordinates();
  const cell = listContainingCells({ lat, lon }).at(-1);
  await storeDocument('venueAreas', {
    id: getAreaIdOfCell(cell),
    cells: { [cell]: { count: 400, latSum: 400 * lat, lonSum: 400 * lon } },
  });
  await launchApp({ device: createDeviceAt({ lat, lon }) });
  await screen.findByText('About 400 places here');

  await pressButton('Dogs');

  expect(await screen.findByText('Zoom in to filter')).toBeOnTheScreen();
});

it('offers the nearest events when the viewport has none', async () => {
  const event = await createMapEvent();
  await launchApp({
    device: createDeviceAt({ lat: event.lat + 0.2, lon: event.lon }),
  });

  await pressButton('Nearest events');
  await screen.findByRole('heading', { name: 'Nearest events' });

  expect(await screen.findByText(event.title)).toBeOnTheScreen();
});
