import { act, screen, within } from '@testing-library/react-native';
import { getEventInterestId } from '../../../domain/events/types';
import { fetchEventSummaries, fetchVenueEvents } from '../../../src/api/events';
import { AppError } from '../../../src/utils/errors';
import { createDeviceAt } from '../../support/createDeviceAt';
import { storeDocument } from '../../support/database';
import { pressButton } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { createMapEvent, createMapVenue } from '../../support/mapFactories';
import { createUser } from '../../support/users';
import { createEvent, createVenue } from '../../support/venueFactories';

// The endpoints keep references to these functions, so a spy would not replace them.
jest.mock('../../../src/api/events', () => {
  const eventsApi = jest.requireActual('../../../src/api/events');
  return {
    ...eventsApi,
    fetchEventSummaries: jest.fn(eventsApi.fetchEventSummaries),
    fetchVenueEvents: jest.fn(eventsApi.fetchVenueEvents),
  };
});

it('tags an event that the user is interested in', async () => {
  const [event, user] = await Promise.all([createMapEvent(), createUser()]);
  await storeDocument('eventInterests', {
    id: getEventInterestId(user.id, event.id),
    userId: user.id,
    eventId: event.id,
    createdAt: Date.now(),
  });

  await launchApp({ user, path: 'events', device: createDeviceAt(event) });

  const card = await screen.findByRole('button', {
    name: new RegExp(event.title),
  });
  expect(await within(card).findByText('Interested')).toBeOnTheScreen();
});

it("shows a failed read in the map's event sheet as an error", async () => {
  const venue = await createMapVenue();
  jest
    .mocked(fetchEventSummaries)
    .mockRejectedValueOnce(new AppError('timeout'));
  await launchApp({ device: createDeviceAt(venue) });

  await pressButton('Nearest events');

  expect(
    await screen.findByText('This is taking too long. Please try again.'),
  ).toBeOnTheScreen();
});

it("says in the map's event sheet that the phone is offline", async () => {
  const event = await createMapEvent();
  const { device } = await launchApp({
    device: createDeviceAt({ lat: event.lat + 0.2, lon: event.lon }),
  });
  await pressButton('Nearest events');
  await screen.findByText(event.title);

  await act(async () => device.network.setOnline(false));

  expect(
    await screen.findByText(
      'You are offline. Showing what is saved on this phone.',
    ),
  ).toBeOnTheScreen();
});

it("shows a venue's events with Retry after a failed read", async () => {
  const venue = await createVenue();
  const event = await createEvent({ venueId: venue.id });
  jest.mocked(fetchVenueEvents).mockRejectedValueOnce(new AppError('timeout'));
  await launchApp({ path: `venue/${venue.id}` });

  await pressButton('Retry');

  expect(await screen.findByText(event.title)).toBeOnTheScreen();
});
