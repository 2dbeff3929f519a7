import { randomUUID } from 'node:crypto';
import { findDocument } from '../../../functions/src/shared/documents';
import {
  backdateVisit,
  createVenueWithCode,
  issueQrPayload,
  listVisits,
  scanVenueCode,
} from '../../support/checkIn/checkInFactories';
import { offsetPosition } from '../../support/checkIn/offsetPosition';
import { createUser } from '../../support/users';

describe('a valid scan', () => {
  it('updates the totals of the user', async () => {
    const [user, venue] = await Promise.all([
      createUser({ miles: 90 }),
      createVenueWithCode(),
    ]);

    await scanVenueCode(user, venue);

    expect(await findDocument(`users/${user.id}`)).toMatchObject({
      miles: 110,
      level: 2,
      visitCount: 1,
      cityCount: 1,
      badgeCodes: ['firstVisit'],
    });
  });

  it('creates no stamp at a second venue of the same city', async () => {
    const [user, firstVenue, secondVenue] = await Promise.all([
      createUser(),
      createVenueWithCode(),
      createVenueWithCode(),
    ]);
    await scanVenueCode(user, firstVenue);

    const result = await scanVenueCode(user, secondVenue);

    expect(result).toMatchObject({
      miles: 40,
      visit: { isCounted: true, hasCreatedStamp: false },
      stamp: { visitCount: 2 },
    });
  });

  it('awards the badge for the fifth city', async () => {
    const user = await createUser({
      visitCount: 4,
      cityCount: 4,
      badgeCodes: ['firstVisit'],
    });

    const result = await scanVenueCode(user, await createVenueWithCode());

    expect(result.newBadgeCodes).toEqual(['fiveCities']);
  });

  it.each([
    [23.9, 20],
    [24.1, 40],
  ])(
    '%d h after a counted visit leaves %d Miles',
    async (hours, expectedMiles) => {
      const [user, venue] = await Promise.all([
        createUser(),
        createVenueWithCode(),
      ]);
      await backdateVisit((await scanVenueCode(user, venue)).visit, { hours });

      const result = await scanVenueCode(user, venue);

      expect(result.miles).toBe(expectedMiles);
    },
  );

  it('returns the first result for a repeated request id', async () => {
    const [user, venue] = await Promise.all([
      createUser(),
      createVenueWithCode(),
    ]);
    const requestId = randomUUID();
    const firstResult = await scanVenueCode(user, venue, { requestId });

    const secondResult = await scanVenueCode(user, venue, { requestId });

    expect(secondResult).toEqual(firstResult);
    expect(await listVisits(user)).toHaveLength(1);
  });

  it('counts one visit for concurrent calls', async () => {
    const [user, venue] = await Promise.all([
      createUser(),
      createVenueWithCode(),
    ]);

    const results = await Promise.all([
      scanVenueCode(user, venue),
      scanVenueCode(user, venue),
      scanVenueCode(user, venue),
    ]);

    expect(results.filter(result => result.visit.isCounted)).toHaveLength(1);
    expect(await findDocument(`users/${user.id}`)).toMatchObject({
      miles: 20,
      cityCount: 1,
    });
  });
});

describe('a refused scan', () => {
  it('names the distance rule 2 km from the venue', async () => {
    const [user, venue] = await Promise.all([
      createUser(),
      createVenueWithCode(),
    ]);

    const result = scanVenueCode(user, venue, {
      position: offsetPosition(venue, { northMeters: 2000 }),
    });

    await expect(result).rejects.toMatchObject({
      message: 'You need to be at the venue',
      details: { reason: 'outOfRange' },
    });
  });

  it.each([
    [
      'an approximate position',
      'approximatePosition',
      venue => ({ position: offsetPosition(venue, { accuracyMeters: 3000 }) }),
    ],
    [
      'a foreign code',
      'invalidCode',
      () => ({ qrPayload: 'https://example.com/menu' }),
    ],
    [
      'a wrong signature',
      'invalidCode',
      venue => ({
        qrPayload: venue.qrPayload.replace(/\w{32}$/, '0'.repeat(32)),
      }),
    ],
    [
      'a future version',
      'invalidCode',
      venue => ({ qrPayload: venue.qrPayload.replace('/1/', '/2/') }),
    ],
    [
      'a venue id without a code or rating',
      'invalidInput',
      venue => ({ qrPayload: undefined, venueId: venue.id }),
    ],
    ['a missing position', 'invalidInput', () => ({ position: undefined })],
  ])('reports %s as %s', async (_, reason, buildOverrides) => {
    const [user, venue] = await Promise.all([
      createUser(),
      createVenueWithCode(),
    ]);

    await expect(
      scanVenueCode(user, venue, buildOverrides(venue)),
    ).rejects.toMatchObject({ details: { reason } });
  });

  it('reports a replaced code', async () => {
    const [user, venue] = await Promise.all([
      createUser(),
      createVenueWithCode(),
    ]);
    await issueQrPayload(venue.id);

    await expect(scanVenueCode(user, venue)).rejects.toMatchObject({
      details: { reason: 'replacedCode' },
    });
  });

  it.each(['submitted', 'rejected', 'closed'] as const)(
    'reports a %s venue as not vetted',
    async status => {
      const [user, venue] = await Promise.all([
        createUser(),
        createVenueWithCode({ status }),
      ]);

      await expect(scanVenueCode(user, venue)).rejects.toMatchObject({
        details: { reason: 'venueNotVetted' },
      });
    },
  );

  it('asks a guest to sign in', async () => {
    await expect(
      scanVenueCode(null, await createVenueWithCode()),
    ).rejects.toMatchObject({ details: { reason: 'signInRequired' } });
  });
});
