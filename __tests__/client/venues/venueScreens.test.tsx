import { screen } from '@testing-library/react-native';
import { createBean } from '../../support/beanFactories';
import { createDeviceAt } from '../../support/createDeviceAt';
import { listMatchingDocuments } from '../../support/database';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { createMapVenue } from '../../support/mapFactories';
import { completeSignIn } from '../../support/signIn';
import { createUser } from '../../support/users';
import {
  createBarItem,
  createEvent,
  createVenue,
} from '../../support/venueFactories';
import { waitUntil } from '../../support/waitUntil';

describe('Venue', () => {
  it('shows a bean that is new to the catalog as soon as it is on bar', async () => {
    const venue = await createVenue();
    await launchApp({ path: `venue/${venue.id}` });
    await screen.findByText('No beans listed yet');

    const bean = await createBean();
    await createBarItem({ venueId: venue.id, beanId: bean.id });

    expect(await screen.findByText(bean.name)).toBeOnTheScreen();
  });

  it('filters the bar list by process', async () => {
    const venue = await createVenue();
    for (const process of ['washed', 'natural']) {
      const bean = await createBean({ name: `Lot ${process}`, process });
      await createBarItem({ venueId: venue.id, beanId: bean.id });
    }
    await launchApp({ path: `venue/${venue.id}` });

    await pressButton('Filter');
    await pressButton('Natural');
    await pressButton('Show 1 coffee');

    expect(await screen.findByText('Lot natural')).toBeOnTheScreen();
    expect(screen.queryByText('Lot washed')).not.toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  function waitForEdits(venue, expectedEdits) {
    return waitUntil(async () =>
      expect(
        await listMatchingDocuments('venueEdits', { venueId: venue.id }),
      ).toMatchObject(expectedEdits),
    );
  }

  it("sends a guest's edit after they sign in", async () => {
    const [venue, user] = await Promise.all([createVenue(), createUser()]);
    await launchApp({ path: `venue/${venue.id}/suggest-edit` });
    await pressButton(/Website/);
    await fillField('Website', ' corner.example ');
    await pressButton('Send suggestion');

    await completeSignIn(user);

    await waitForEdits(venue, [
      { userId: user.id, field: 'website', value: 'https://corner.example' },
    ]);
    expect(
      await screen.findByRole('heading', { name: venue.name }),
    ).toBeOnTheScreen();
  });

  it('offers no edit of a venue that waits for a curator', async () => {
    const user = await createUser();
    const venue = await createVenue({ status: 'submitted', userId: user.id });

    await launchApp({ user, path: `venue/${venue.id}/suggest-edit` });

    await screen.findByText(venue.name);
    expect(screen.getByText('This place is not listed')).toBeOnTheScreen();
  });

  it('sends the hours entered in the editor', async () => {
    const [venue, user] = await Promise.all([createVenue(), createUser()]);
    await launchApp({ user, path: `venue/${venue.id}/suggest-edit` });

    await pressButton(/Opening hours/);
    await pressControl('switch', 'Friday');
    await pressButton(/Friday: closing time/);
    await fillField('Date and time picker', '02:00');
    await pressButton('Send suggestion');

    await waitForEdits(venue, [
      { value: [{ weekday: 5, opensAt: '08:00', closesAt: '02:00' }] },
    ]);
  });

  it("selects the pin's city, also after the pin moves to another city", async () => {
    await launchApp({
      path: 'suggest-venue',
      device: createDeviceAt({ lat: 50.0865, lon: 14.418 }),
    });
    await screen.findByRole('button', { name: 'Show my location' });
    await pressButton('The pin is right');
    await screen.findByText('Prague');

    await pressButton('Move the pin');
    await pressButton('Choose a city');
    await fillField('Search', 'Vienna');
    await pressButton(/Austria/);
    await pressButton('The pin is right');

    expect(
      await screen.findByRole('button', { name: 'City' }),
    ).toHaveTextContent('Vienna');
  });

  it('warns of a duplicate, and lists the café as waiting when it is sent anyway', async () => {
    const [venue, user] = await Promise.all([
      createMapVenue({ name: 'Paper Crane' }),
      createUser(),
    ]);
    const position = { lat: venue.lat + 0.001, lon: venue.lon };
    await launchApp({
      user,
      path: 'suggest-venue',
      device: createDeviceAt(position),
    });
    await screen.findByRole('button', { name: 'Show my location' });
    await pressButton('The pin is right');
    await fillField('Name', 'Crane Coffee');
    await fillField('Address', '2 Market Street');
    await screen.findByText('Is it already on the map?');

    await pressButton('Send suggestion');
    await screen.findByText('Paper Crane is listed close to your pin.');
    await pressButton('Send anyway');

    expect(await screen.findByText('Waiting for a curator')).toBeOnTheScreen();
    expect(screen.getByText('Crane Coffee')).toBeOnTheScreen();
  });
});

describe('events', () => {
  it("shows times in the event's time zone", async () => {
    const event = await createEvent({
      startsAt: Date.parse('2099-05-01T10:00+09:00'),
      timeZone: 'Asia/Tokyo',
    });

    await launchApp({ path: `event/${event.id}` });

    expect(await screen.findByText(/^10:00.* – 12:00/)).toBeOnTheScreen();
  });

  it('counts a user who marks their interest', async () => {
    const [event, user] = await Promise.all([createEvent(), createUser()]);
    await launchApp({ user, path: `event/${event.id}` });

    await pressButton('I’m interested');

    expect(await screen.findByText('1 person is interested')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'You’re interested' }),
    ).toBeOnTheScreen();
  });
});
