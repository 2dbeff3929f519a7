import { screen } from '@testing-library/react-native';
import {
  createVenueWithCode,
  listVisits,
  scanVenueCode,
  type VenueWithCode,
} from '../support/checkIn/checkInFactories';
import { emitQrCode, launchAtVenue } from '../support/checkIn/launchAtVenue';
import { offsetPosition } from '../support/checkIn/offsetPosition';
import { listMatchingDocuments } from '../support/database';
import { pressButton } from '../support/interactions';
import { createUser, type TestUser } from '../support/users';

async function scanFromPassport(
  user: TestUser,
  venue: VenueWithCode,
  { distanceMeters }: { distanceMeters: number },
) {
  const { device } = await launchAtVenue(venue, { user, path: 'passport' });
  device.location.setPosition(
    offsetPosition(venue, { northMeters: distanceMeters }),
  );
  await pressButton('Scan the QR code');
  await emitQrCode(device, venue.qrPayload);
}

it('check 2: a first check-in saves the visit, stamps the city and earns 20 Miles', async () => {
  const [user, venue] = await Promise.all([
    createUser(),
    createVenueWithCode(),
  ]);

  await scanFromPassport(user, venue, { distanceMeters: 50 });
  await screen.findByRole('heading', { name: 'Lyon is in your passport' });
  await pressButton('Close');

  expect(
    await screen.findByRole('button', { name: 'Lyon stamp' }),
  ).toBeOnTheScreen();
  expect(await screen.findByText('20 Miles')).toBeOnTheScreen();
  expect(await listVisits(user)).toMatchObject([{ venueId: venue.id }]);
});

it('check 3: a repeat check-in is saved without Miles or a stamp', async () => {
  const [user, venue] = await Promise.all([
    createUser(),
    createVenueWithCode(),
  ]);
  await scanVenueCode(user, venue);

  await scanFromPassport(user, venue, { distanceMeters: 50 });

  expect(
    await screen.findByRole('heading', { name: 'Good to see you again' }),
  ).toBeOnTheScreen();
  expect(await listVisits(user)).toHaveLength(2);
  expect(
    await listMatchingDocuments('milesEvents', { userId: user.id }),
  ).toMatchObject([{ points: 20 }]);
  expect(
    await listMatchingDocuments('stamps', { userId: user.id }),
  ).toHaveLength(1);
});

it('check 4: a scan 2 km from the venue is refused and saves no visit', async () => {
  const [user, venue] = await Promise.all([
    createUser(),
    createVenueWithCode(),
  ]);

  await scanFromPassport(user, venue, { distanceMeters: 2000 });

  expect(
    await screen.findByText('You need to be at the venue'),
  ).toBeOnTheScreen();
  expect(await listVisits(user)).toEqual([]);
});
