import { act, screen, waitFor } from '@testing-library/react-native';
import { getClaimId } from '../../../domain/business/claims';
import { getVenueDayId } from '../../../domain/business/statistics';
import { getEventLocation } from '../../../domain/events/schemas';
import { MEDIA_URL_PATTERN } from '../../../domain/media/media';
import { getLocalDate } from '../../../domain/shared/localDate';
import type { Venue } from '../../../domain/venues/types';
import { decideClaim } from '../../../functions/src/curation/decideClaim';
import { firestore } from '../../../functions/src/shared/admin';
import { createBean } from '../../support/beanFactories';
import { runAsCurator, storeUser } from '../../support/businessFactories';
import {
  issueQrPayload,
  scanVenueCode,
} from '../../support/checkIn/checkInFactories';
import { emitQrCode } from '../../support/checkIn/launchAtVenue';
import {
  createId,
  listMatchingDocuments,
  storeDocument,
} from '../../support/database';
import { decodeQrCode } from '../../support/decodeQrCode';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { completeSignIn } from '../../support/signIn';
import { createOwnedVenue } from '../../support/threadFactories';
import { createUser } from '../../support/users';
import {
  createBarItem,
  createEvent,
  createVenue,
} from '../../support/venueFactories';
import { waitUntil } from '../../support/waitUntil';

async function launchAsOwner(
  page: string,
  arrangeVenue: (venue: Venue) => Promise<unknown> = async () => {},
) {
  const { owner, venue } = await createOwnedVenue();
  await arrangeVenue(venue);
  return {
    venue,
    ...(await launchApp({ user: owner, path: `business/${venue.id}/${page}` })),
  };
}

function waitForDocuments(
  collectionName: string,
  filter: object,
  expectedDocuments: object[],
): Promise<void> {
  return waitUntil(async () =>
    expect(await listMatchingDocuments(collectionName, filter)).toMatchObject(
      expectedDocuments,
    ),
  );
}

it('opens Business after an approved claim, without a new sign-in', async () => {
  const [user, venue] = await Promise.all([createUser(), createVenue()]);
  await launchApp({ user, path: `venue/${venue.id}` });
  await pressButton(/Own this place/);
  await fillField('How can we confirm it is yours?', 'I am on the website.');
  await pressButton('Send claim');
  await waitForDocuments('ownerClaims', { userId: user.id }, [
    { status: 'pending' },
  ]);

  await runAsCurator(decideClaim, {
    claimId: getClaimId(user.id, venue.id),
    rejectionReason: null,
  });
  await pressButton('Manage this place');
  await pressButton('QR code and stamp');

  expect(
    await screen.findByLabelText(`Check-in code of ${venue.name}`),
  ).toBeOnTheScreen();
});

it('offers Business instead of a claim when the guest signs in as the owner', async () => {
  const { owner, venue } = await createOwnedVenue();
  await launchApp({ path: `venue/${venue.id}/claim` });

  await pressButton('Sign in');
  await completeSignIn(owner);

  expect(
    await screen.findByRole('button', { name: 'Manage this place' }),
  ).toBeOnTheScreen();
});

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

it("does not open another owner's bar", async () => {
  const [{ owner }, venue] = await Promise.all([
    createOwnedVenue(),
    createVenue(),
  ]);

  await launchApp({ user: owner, path: `business/${venue.id}/bar` });

  expect(
    await screen.findByText('You do not manage this place'),
  ).toBeOnTheScreen();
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

it("saves the venue's ink and emblem", async () => {
  const { venue } = await launchAsOwner('mark');

  await pressControl('radio', 'Teal');
  await pressControl('radio', 'Bicycle');
  await pressButton('Save');

  await waitForDocuments('venues', { name: venue.name }, [
    { stampMark: { ink: 'teal', emblem: 'bicycle' } },
  ]);
});

describe('the table card', () => {
  async function launchWithCode() {
    const app = await launchAsOwner('code', ({ id }) => issueQrPayload(id));
    return {
      ...app,
      qrPayload: decodeQrCode(await screen.findByLabelText(/^Check-in code/)),
    };
  }

  it('shows a code that a drinker can check in with', async () => {
    const { venue, qrPayload } = await launchWithCode();

    const { visit } = await scanVenueCode(await storeUser(), {
      ...venue,
      qrPayload,
    });

    expect(visit).toMatchObject({ venueId: venue.id, isCounted: true });
  });

  it("is printed with the venue's name as text", async () => {
    const { venue, device } = await launchWithCode();
    await firestore
      .doc(`venues/${venue.id}`)
      .update({ name: 'Milk & <b>Honey' });
    await screen.findByText('Milk & <b>Honey');

    await pressButton('Print');

    expect(device.print.documents).toEqual([
      expect.stringMatching(/Milk &amp; &lt;b&gt;Honey[^]*<img src="memory:/),
    ]);
  });

  it('is reported as old by a scan after the code is replaced', async () => {
    const { device, qrPayload } = await launchWithCode();
    await pressButton(/Replace the code/);
    await screen.findByText('Replace the code?');
    await pressButton('Replace the code');
    await waitFor(
      () =>
        expect(decodeQrCode(screen.getByLabelText(/^Check-in code/))).not.toBe(
          qrPayload,
        ),
      { interval: 500 },
    );

    await pressButton('Check a printed code');
    await emitQrCode(device, qrPayload);

    expect(await screen.findByText('This code is old')).toBeOnTheScreen();
  });
});

describe('a curator', () => {
  async function launchAsCurator(path: string) {
    return launchApp({ user: await createUser({ role: 'curator' }), path });
  }

  it('rejects a submitted venue with a reason', async () => {
    const venue = await createVenue({ status: 'submitted' });
    await launchAsCurator(`curator/venues/${venue.id}/listing`);

    await pressButton('Reject');
    await fillField('Reason', 'Not specialty coffee.');
    await pressButton('Reject');

    await waitForDocuments('venues', { name: venue.name }, [
      { status: 'rejected', rejectionReason: 'Not specialty coffee.' },
    ]);
  });

  it("keeps an unclaimed venue's bar with the owner's screen", async () => {
    const [venue, bean] = await Promise.all([createVenue(), createBean()]);
    await launchAsCurator(`curator/venues/${venue.id}`);
    await pressButton(/Beans on bar/);

    await pressButton('Put a bean on bar');
    await fillField('Search beans, roasters, notes', bean.name);
    await pressControl('radio', new RegExp(bean.name));
    await pressControl('radio', 'Chemex');

    await waitForDocuments('barItems', { venueId: venue.id }, [
      { beanId: bean.id, active: true },
    ]);
  });

  it('saves a city stamp with uploaded artwork', async () => {
    await firestore.doc('cityStamps/tartu-ee').delete();
    await launchAsCurator('curator/stamps/tartu-ee');

    await pressControl('radio', 'Plum');
    await pressButton('Upload artwork');
    await pressButton('Save');

    await waitForDocuments('cityStamps', { 'design.label': 'Tartu' }, [
      {
        design: { ink: 'plum' },
        artworkUrl: expect.stringMatching(MEDIA_URL_PATTERN),
      },
    ]);
  });
});
