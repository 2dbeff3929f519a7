import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { LINK_PREFIX } from '../../../domain/shared/links';
import { AppError } from '../../../src/utils/errors';
import { createBean } from '../../support/beanFactories';
import {
  createVenueWithCode,
  issueQrPayload,
  listVisits,
  scanVenueCode,
} from '../../support/checkIn/checkInFactories';
import { emitQrCode, launchAtVenue } from '../../support/checkIn/launchAtVenue';
import { offsetPosition } from '../../support/checkIn/offsetPosition';
import { listMatchingDocuments, storeDocument } from '../../support/database';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { completeSignIn } from '../../support/signIn';
import { createUser } from '../../support/users';
import { createVenue } from '../../support/venueFactories';
import { waitUntil } from '../../support/waitUntil';

const NEW_CITY_TITLE = 'Lyon is in your passport';

async function openScanner() {
  const [user, venue] = await Promise.all([
    createUser(),
    createVenueWithCode(),
  ]);
  const { device } = await launchAtVenue(venue, { user, path: 'scan' });
  return { user, venue, device };
}

async function openRateVisit(
  venueFields: Parameters<typeof createVenue>[0] = {},
) {
  const [user, venue] = await Promise.all([
    createUser(),
    createVenue(venueFields),
  ]);
  const { device } = await launchAtVenue(venue, {
    user,
    path: `venue/${venue.id}/rate`,
  });
  return { user, venue, device };
}

describe('scanning', () => {
  it('makes one call for 30 frames of one code', async () => {
    const { user, venue, device } = await openScanner();

    await emitQrCode(device, venue.qrPayload, 30);

    await screen.findByText(NEW_CITY_TITLE);
    expect(
      device.location.requests.filter(request => request.isPrecise),
    ).toHaveLength(1);
    expect(await listVisits(user)).toHaveLength(1);
  });

  it('lands the stamp of a known city with a haptic', async () => {
    const { user, venue, device } = await openScanner();
    await scanVenueCode(user, await createVenueWithCode());

    await emitQrCode(device, venue.qrPayload);

    await screen.findByText('Another cup in Lyon');
    await waitFor(() => expect(device.haptics.playedKinds).toContain('impact'));
  });

  it('continues a deep link after a guest signs in', async () => {
    const [user, venue] = await Promise.all([
      createUser(),
      createVenueWithCode(),
    ]);
    await launchAtVenue(venue, {
      path: venue.qrPayload.replace(LINK_PREFIX, ''),
    });

    await pressButton('Sign in');
    await completeSignIn(user);

    expect(await screen.findByText(NEW_CITY_TITLE)).toBeOnTheScreen();
  });

  it('keeps scanning after a foreign code', async () => {
    const { device } = await openScanner();

    await emitQrCode(device, 'https://example.com/menu');

    expect(
      screen.getByText('This is not a Peaberry venue code'),
    ).toBeOnTheScreen();
    expect(device.ScannerView.isScanning()).toBe(true);
  });

  it.each([
    ['This code has been replaced', ({ venue }) => issueQrPayload(venue.id)],
    [
      'We could not find you',
      ({ device }) => device.location.setPosition(null),
    ],
    [
      'Your location is only approximate',
      ({ device, venue }) =>
        device.location.setPosition(
          offsetPosition(venue, { accuracyMeters: 3000 }),
        ),
    ],
  ])('explains a failure with "%s"', async (expectedTitle, arrangeFailure) => {
    const { venue, device } = await openScanner();
    await arrangeFailure({ venue, device });

    await emitQrCode(device, venue.qrPayload);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('checks in with Retry after being offline', async () => {
    const { venue, device } = await openScanner();
    await act(async () => device.network.setOnline(false));
    await emitQrCode(device, venue.qrPayload);
    await screen.findByText('Connect to check in');

    await act(async () => device.network.setOnline(true));
    await pressButton('Retry');

    expect(await screen.findByText(NEW_CITY_TITLE)).toBeOnTheScreen();
  });

  it('offers Rate Visit when the camera is denied', async () => {
    const venue = await createVenue();
    const device = createFakeServices();
    device.permissions.statuses.camera = 'denied';
    await launchAtVenue(venue, { device, path: `scan?venueId=${venue.id}` });
    await screen.findByText('Peaberry needs your camera');

    await pressButton('Rate your visit instead');

    expect(
      await screen.findByRole('heading', { name: 'How was it?' }),
    ).toBeOnTheScreen();
  });
});

describe('Rate Visit', () => {
  it('attaches the rating to the visit that was just scanned', async () => {
    const { user, venue, device } = await openScanner();
    await emitQrCode(device, venue.qrPayload);
    await pressButton('Rate this visit');

    await pressControl('radio', '4 stars');
    await pressButton('Service');
    await pressButton('Save rating');

    await screen.findByText('Thank you for your rating');
    expect(await listVisits(user)).toMatchObject([
      { rating: 4, highlights: ['service'] },
    ]);
  });

  it('asks for a missing score', async () => {
    await openRateVisit();

    await pressButton('Rate and check in');

    expect(
      await screen.findByText('Choose from 1 to 5 stars.'),
    ).toBeOnTheScreen();
  });

  it('keeps the comment through a refusal', async () => {
    const { user, venue, device } = await openRateVisit();
    device.location.setPosition(offsetPosition(venue, { northMeters: 400 }));
    await pressControl('radio', '5 stars');
    await fillField('Comment (optional)', 'Great filter');
    await pressButton('Rate and check in');
    await screen.findByText('You need to be at the venue');

    device.location.setPosition(offsetPosition(venue));
    await pressButton('Retry');

    await screen.findByText(NEW_CITY_TITLE);
    expect(await listVisits(user)).toMatchObject([{ comment: 'Great filter' }]);
  });

  it("keeps the comment and says why when the user's posting is paused", async () => {
    const { user } = await openRateVisit();
    await storeDocument('postingPauses', {
      id: user.id,
      userId: user.id,
      cause: 'curator',
      endsAt: Date.now() + millisecondsInDay,
    });
    await pressControl('radio', '5 stars');
    await fillField('Comment (optional)', 'Great filter');

    await pressButton('Rate and check in');

    expect(
      await screen.findByRole('alert', {
        name: /A curator has paused your posting/,
      }),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Great filter')).toBeOnTheScreen();
  });

  it('saves a rating of the bean that was drunk', async () => {
    const bean = await createBean();
    const { user } = await openRateVisit({
      barSummary: [{ beanId: bean.id, method: 'v60', sinceAt: Date.now() }],
    });

    await pressControl('radio', '4 stars');
    await pressButton(bean.name);
    await pressButton('Rate and check in');

    await screen.findByText(NEW_CITY_TITLE);
    await waitUntil(async () =>
      expect(
        await listMatchingDocuments('beanRatings', { userId: user.id }),
      ).toMatchObject([{ beanId: bean.id, score: 4 }]),
    );
  });

  it('says why an upload failed, and attaches the photo with Retry', async () => {
    const { user, device } = await openRateVisit();
    jest
      .spyOn(device.media, 'upload')
      .mockRejectedValueOnce(new AppError('timeout'));
    await pressControl('radio', '5 stars');
    await pressButton('Add a photo');
    await pressButton('Choose from library');
    await pressButton('Rate and check in');
    await screen.findByText(
      'Your visit is saved, but the photo was not uploaded.',
    );
    await screen.findByText('This is taking too long. Please try again.');

    await pressButton('Retry');

    await screen.findByText('Your photo has been added.');
    const [photoUrl] = device.media.files.keys();
    expect(await listVisits(user)).toMatchObject([{ photoUrl }]);
  });
});
