import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { rateOnSite } from '../../support/checkIn/checkInFactories';
import {
  createId,
  listMatchingDocuments,
  storeDocument,
} from '../../support/database';
import { pressButton, pressControl } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { createUser } from '../../support/users';
import { createVenue } from '../../support/venueFactories';
import { waitUntil } from '../../support/waitUntil';

const COMMENT = 'A very clean cup';

async function createReviewedVenue(
  venueFields: Parameters<typeof createVenue>[0] = {},
) {
  const [user, venue] = await Promise.all([
    createUser(),
    createVenue(venueFields),
  ]);
  const { visit } = await rateOnSite(user, venue, {
    score: 4,
    highlights: ['space'],
    comment: COMMENT,
  });
  return { user, venue, visit };
}

describe('Passport', () => {
  it('shows the progress of an unearned badge', async () => {
    await launchApp({
      user: await createUser({ visitCount: 31 }),
      path: 'passport',
    });

    expect(await screen.findByText('31 of 50')).toBeOnTheScreen();
  });

  it('opens a city page offline after a restart', async () => {
    const { user } = await createReviewedVenue();
    const { device, killApp } = await launchApp({
      user,
      path: 'passport/lyon-fr',
    });
    await screen.findByText(COMMENT);
    await killApp();
    device.network.setOnline(false);

    await launchApp({ user, device, path: 'passport' });
    await pressButton('Lyon stamp');

    expect(await screen.findByText(COMMENT)).toBeOnTheScreen();
  });

  it('asks a guest to sign in on a city page', async () => {
    await launchApp({ path: 'passport/lyon-fr' });

    expect(
      await screen.findByRole('button', { name: 'Sign in' }),
    ).toBeOnTheScreen();
  });

  it('shares a stamp as an image', async () => {
    const { user } = await createReviewedVenue();
    const { device } = await launchApp({ user, path: 'passport/lyon-fr' });

    await pressButton('Share stamp');

    expect(device.share.images).toMatchObject([
      { message: 'Lyon is in my Peaberry coffee passport.' },
    ]);
  });

  it('replaces the generated stamp with the artwork of a curator', async () => {
    const { user, venue } = await createReviewedVenue({
      citySlug: createId('city'),
    });
    const artworkUrl = `media://${randomUUID()}`;
    await storeDocument('cityStamps', {
      id: venue.citySlug,
      design: null,
      artworkUrl,
    });
    const device = createFakeServices();
    const resolveUri = jest.spyOn(device.media, 'resolveUri');

    await launchApp({ user, device, path: 'passport' });

    await waitFor(() => expect(resolveUri).toHaveBeenCalledWith(artworkUrl));
  });
});

describe('the reviews of a venue', () => {
  it('show the distribution, the highlights and the comment to a guest', async () => {
    const { venue } = await createReviewedVenue();

    await launchApp({ path: `venue/${venue.id}` });

    expect(await screen.findByText(COMMENT)).toBeOnTheScreen();
    expect(screen.getByLabelText('4 stars: 1 rating')).toBeOnTheScreen();
    expect(screen.getByText('Space · 1')).toBeOnTheScreen();
  });

  it('can be reported', async () => {
    const { venue, visit } = await createReviewedVenue();
    await launchApp({
      user: await createUser(),
      path: `venue/${venue.id}/reviews`,
    });

    await pressButton('More actions');
    await pressButton('Report this review');
    await pressControl('radio', 'Spam or advertising');
    await pressButton('Send report');

    await screen.findByText('Thank you. A curator will take a look.');
    await waitUntil(async () =>
      expect(
        await listMatchingDocuments('reports', { contentId: visit.id }),
      ).toHaveLength(1),
    );
  });
});
