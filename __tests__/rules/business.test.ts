import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { buildClaim } from '../../domain/business/claims';
import { CLAIM_DETAILS } from '../support/businessBuilders';
import {
  buildWriteFields,
  createActor,
  PERMISSION_DENIED,
  seedDocument,
} from '../support/rules';
import { buildTestVenue } from '../support/venueBuilders';

describe('ownerClaims', () => {
  async function prepareClaim(venueOverrides = {}) {
    const { user, firestore } = await createActor();
    const venue = await seedDocument('venues', buildTestVenue(venueOverrides));
    return { firestore, claim: buildClaim(user.id, venue.id, CLAIM_DETAILS) };
  }

  function setClaim(firestore, claim) {
    return setDoc(
      doc(firestore, 'ownerClaims', claim.id),
      buildWriteFields({ ...claim, createdAt: serverTimestamp() }),
    );
  }

  it.each([
    ['the status approved', { status: 'approved' }],
    ['a second id', { id: 'second-claim' }],
    ['a blank message', { message: ' ' }],
    ['a message of 2,001 characters', { message: 'x'.repeat(2001) }],
    ['an unknown field', { role: 'owner' }],
  ])('rejects a claim with %s', async (_, overrides) => {
    const { firestore, claim } = await prepareClaim();

    await expect(
      setClaim(firestore, { ...claim, ...overrides }),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('rejects a claim to a submitted venue', async () => {
    const { firestore, claim } = await prepareClaim({ status: 'submitted' });

    await expect(setClaim(firestore, claim)).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });

  it.each(['rejected', 'revoked'])(
    'lets a user replace a %s claim',
    async status => {
      const { firestore, claim } = await prepareClaim();
      await seedDocument('ownerClaims', { ...claim, status });

      await expect(setClaim(firestore, claim)).resolves.toBeUndefined();
    },
  );

  it.each(['pending', 'approved'])(
    'rejects replacing a claim that is %s',
    async status => {
      const { firestore, claim } = await prepareClaim();
      await seedDocument('ownerClaims', { ...claim, status });

      await expect(setClaim(firestore, claim)).rejects.toMatchObject(
        PERMISSION_DENIED,
      );
    },
  );
});

describe('wantLocations', () => {
  function setLocation(firestore, userId, overrides = {}) {
    return setDoc(
      doc(firestore, 'wantLocations', userId),
      buildWriteFields({ userId, lat: 50.09, lon: 14.42, ...overrides }),
    );
  }

  it.each([{}, { lat: -33.87, lon: -70 }])(
    'accepts a rounded location with %j',
    async overrides => {
      const { user, firestore } = await createActor();

      await expect(
        setLocation(firestore, user.id, overrides),
      ).resolves.toBeUndefined();
    },
  );

  it.each([
    { lat: 50.0865 },
    { lon: 181 },
    { lat: '50' },
    { accuracyMeters: 5 },
  ])('rejects %j', async overrides => {
    const { user, firestore } = await createActor();

    await expect(
      setLocation(firestore, user.id, overrides),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
