import { act, screen } from '@testing-library/react-native';
import { getVenueDayId } from '../../../domain/business/statistics';
import { getEventLocation } from '../../../domain/events/schemas';
import { getLocalDate } from '../../../domain/shared/localDate';
import { firestore } from '../../../functions/src/shared/admin';
import { createBean } from '../../support/beanFactories';
import { createId, storeDocument } from '../../support/database';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { launchAsOwner } from '../../support/launchWithRole';
import { createOwnedVenue } from '../../support/threadFactories';
import {
  createBarItem,
  createEvent,
  createVenue,
} from '../../support/venueFactories';
import { waitForDocuments } from '../../support/waitForDocuments';

it('shows the statistics of the venue that the owner switches to', async () => {
  const { owner } = await createOwnedVenue();
  const { id: venueId, timeZone } = await createVenue({
    name: 'Zebra Bar',
    ownerIds: [owner.id],
  });
  const localDate = getLocalDate(Date.now(), timeZone);
  await storeDocument('venueDays', {
    id: getVenueDayId(venueId, localDate),
    venueId,
    localDate,
    visitCount: 412,
  });
  await launchApp({ user: owner, path: 'business' });

  await pressButton('Switch venue');
  await pressControl('radio', /Zebra Bar/);

  expect(await screen.findByText('412')).toBeOnTheScreen();
});

describe('the bar', () => {
  async function startNewBean(name: string, roasterName: string) {
    const app = await launchAsOwner('bar');
    await pressButton('Put a bean on bar');
    await pressButton('Add a new bean');
    await fillField('Name', name);
    await fillField('Roaster', roasterName);
    return app;
  }

  it('lists a new bean with its pasted notes and puts it on bar', async () => {
    const { venue } = await startNewBean(createId('Lot'), 'Far Away');
    await pressButton('Origin');
    await pressControl('radio', 'Kenya');
    await fillField('Notes', 'Lemons & jasmine, Sunday morning');
    await screen.findByText(/left out: Sunday morning/);

    await pressButton('Save');
    await pressControl('radio', 'Chemex');

    await waitForDocuments('barItems', { venueId: venue.id }, [
      { method: 'chemex', active: true },
    ]);
    await waitForDocuments('beans', { ownerVenueId: venue.id }, [
      { notes: ['lemon', 'jasmine'], roasterId: null, acidity: 5 },
    ]);
  });

  it('offers the catalog bean instead of a likely duplicate', async () => {
    const bean = await createBean();
    const { venue } = await startNewBean(
      bean.name.toUpperCase(),
      bean.roasterName,
    );

    await pressButton('Put this one on bar');
    await pressControl('radio', 'Chemex');

    await waitForDocuments('barItems', { venueId: venue.id }, [
      { beanId: bean.id },
    ]);
  });

  it.each([
    ['Take off bar', true],
    ['Bring back', false],
  ])('sends "%s" in one tap, after a time offline', async (label, active) => {
    const bean = await createBean();
    const { venue, device } = await launchAsOwner('bar', ({ id }) =>
      createBarItem({ venueId: id, beanId: bean.id, active }),
    );
    await screen.findByText(bean.name);
    await act(async () => device.network.setOnline(false));

    await pressButton(`${label}: ${bean.name}`);
    await act(async () => device.network.setOnline(true));

    await waitForDocuments('barItems', { venueId: venue.id }, [
      { active: !active },
    ]);
  });
});

describe('events', () => {
  it('creates an event at the venue', async () => {
    const { venue } = await launchAsOwner('events');

    await pressButton('Add an event');
    await fillField('Title', 'Kenya cupping');
    await pressButton('Save');

    await waitForDocuments('events', { venueId: venue.id }, [
      { title: 'Kenya cupping', lat: venue.lat, status: 'scheduled' },
    ]);
  });

  it('cancels an event after a confirmation', async () => {
    const { venue } = await launchAsOwner('events', ownedVenue =>
      createEvent(getEventLocation(ownedVenue)),
    );
    await pressButton(/Open cupping/);

    await pressButton('Cancel event');
    await screen.findByText('Cancel this event?');
    await pressButton('Cancel event');

    await waitForDocuments('events', { venueId: venue.id }, [
      { status: 'cancelled' },
    ]);
  });
});

it("saves the venue's details as typed", async () => {
  const { venue } = await launchAsOwner('details');

  await fillField('Website', ' corner.example ');
  await pressButton('Save');

  await waitForDocuments('venues', { name: venue.name }, [
    { website: 'https://corner.example' },
  ]);
});

it('keeps a detail that changed on the server while another one was edited', async () => {
  const { venue } = await launchAsOwner('details');
  await fillField('Address', '7 Mill Lane');
  await firestore
    .doc(`venues/${venue.id}`)
    .update({ phone: '+420 222 555 019' });

  await pressButton('Save');

  await waitForDocuments('venues', { name: venue.name }, [
    { address: '7 Mill Lane', phone: '+420 222 555 019' },
  ]);
});

it("saves the venue's ink and emblem", async () => {
  const { venue } = await launchAsOwner('mark');

  await pressControl('radio', 'Teal');
  await pressControl('radio', 'Bicycle');
  await pressButton('Save');

  await waitForDocuments('venues', { name: venue.name }, [
    { stampMark: { ink: 'teal', emblem: 'bicycle' } },
  ]);
});
