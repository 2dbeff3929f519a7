import type { Role, User } from '../../../domain/auth/types';
import { decideClaim } from '../../../functions/src/curation/decideClaim';
import { revokeClaim } from '../../../functions/src/curation/revokeClaim';
import { setCuratorRole } from '../../../functions/src/curation/roles';
import { auth } from '../../../functions/src/shared/admin';
import { findDocument } from '../../../functions/src/shared/documents';
import { findLiveUser } from '../../../functions/src/shared/findLiveUser';
import {
  createClaim,
  listUserNotifications,
  runAsCurator,
} from '../../support/businessFactories';
import { createVenueWithCode } from '../../support/checkIn/checkInFactories';
import { createUser } from '../../support/users';
import { createVenue } from '../../support/venueFactories';

async function getRoles({ id }: User) {
  return {
    claim: (await auth.getUser(id)).customClaims?.role,
    document: (await findLiveUser(id))?.role,
  };
}

describe('owner claims', () => {
  async function createDecidedClaim(
    rejectionReason: string | null,
    role: Role = 'user',
  ) {
    const [user, venue] = await Promise.all([
      createUser({ role }),
      createVenue(),
    ]);
    const { id: claimId } = await createClaim(user, venue);
    await runAsCurator(decideClaim, { claimId, rejectionReason });
    return { user, venue, claimId };
  }

  it('makes an approved claimant the owner', async () => {
    const { user, venue } = await createDecidedClaim(null);

    expect(await getRoles(user)).toEqual({ claim: 'owner', document: 'owner' });
    expect(await findDocument(`venues/${venue.id}`)).toMatchObject({
      ownerIds: [user.id],
    });
  });

  it('keeps the role of a curator who becomes an owner', async () => {
    const { user } = await createDecidedClaim(null, 'curator');

    expect(await getRoles(user)).toEqual({
      claim: 'curator',
      document: 'curator',
    });
  });

  it('keeps the printed code valid when a second owner is approved', async () => {
    const venue = await createVenueWithCode();
    const secret = await findDocument(`venueSecrets/${venue.id}`);
    const claim = await createClaim(await createUser(), venue);

    await runAsCurator(decideClaim, {
      claimId: claim.id,
      rejectionReason: null,
    });

    expect(await findDocument(`venueSecrets/${venue.id}`)).toEqual(secret);
  });

  it('gives a rejected claimant the reason and no rights', async () => {
    const { user, venue } = await createDecidedClaim('No answer by phone.');

    expect(await listUserNotifications(user)).toMatchObject([
      {
        kind: 'claimDecision',
        isAccepted: false,
        reason: 'No answer by phone.',
      },
    ]);
    expect(await findDocument(`venues/${venue.id}`)).toMatchObject({
      ownerIds: [],
    });
  });

  it('refuses to approve a rejected claim', async () => {
    const { claimId } = await createDecidedClaim('No answer by phone.');

    await expect(
      runAsCurator(decideClaim, { claimId, rejectionReason: null }),
    ).rejects.toMatchObject({ details: { reason: 'alreadyDecided' } });
  });

  it('makes the revoked owner of one venue an ordinary user', async () => {
    const { user, claimId } = await createDecidedClaim(null);

    await runAsCurator(revokeClaim, { claimId, reason: 'Sold.' });

    expect(await getRoles(user)).toEqual({ claim: 'user', document: 'user' });
  });

  it('removes only the revoked venue from an owner of two', async () => {
    const { user, venue, claimId } = await createDecidedClaim(null);
    await createVenue({ ownerIds: [user.id] });

    await runAsCurator(revokeClaim, { claimId, reason: 'Sold.' });

    expect(await getRoles(user)).toEqual({ claim: 'owner', document: 'owner' });
    expect(await findDocument(`venues/${venue.id}`)).toMatchObject({
      ownerIds: [],
    });
  });
});

describe('setCuratorRole', () => {
  it('grants the role to an address as typed', async () => {
    const user = await createUser();

    await setCuratorRole(` ${user.email.toUpperCase()} `, true);

    expect(await getRoles(user)).toEqual({
      claim: 'curator',
      document: 'curator',
    });
  });

  it('leaves a former curator who has a venue an owner', async () => {
    const user = await createUser({ role: 'curator' });
    await createVenue({ ownerIds: [user.id] });

    await setCuratorRole(user.email, false);

    expect(await getRoles(user)).toEqual({ claim: 'owner', document: 'owner' });
  });

  it('refuses an unverified address', async () => {
    const user = await createUser();
    await auth.updateUser(user.id, { emailVerified: false });

    await expect(setCuratorRole(user.email, true)).rejects.toThrow(
      'is not verified',
    );
  });
});
