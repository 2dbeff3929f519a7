/** A refusal rolls its transaction back, so a read that is still pending would outlive the call. */
import { randomUUID } from 'node:crypto';
import { Transaction } from 'firebase-admin/firestore';
import { attachVisitPhoto } from '../../../functions/src/checkIn/attachVisitPhoto';
import { decideClaim } from '../../../functions/src/curation/decideClaim';
import { revokeClaim } from '../../../functions/src/curation/revokeClaim';
import { buildUser } from '../../support/buildUser';
import {
  createClaim,
  runAsCurator,
  storeUser,
} from '../../support/businessFactories';
import { storeDocument } from '../../support/database';
import { runCallable } from '../../support/functions';
import { registerTeardown } from '../../support/teardown';
import { buildTestVenue } from '../../support/venueBuilders';

/** Returns the path of the last read in the transaction of `runCall`, which must fail with `notFound`. */
async function getLastReadPath(runCall: () => Promise<unknown>) {
  const readSpy = jest.spyOn(Transaction.prototype, 'get');
  registerTeardown(() => readSpy.mockRestore());
  await expect(runCall()).rejects.toMatchObject({
    details: { reason: 'notFound' },
  });
  return readSpy.mock.lastCall[0].path;
}

it('attachVisitPhoto reads nothing after a missing visit', async () => {
  const user = await storeUser();
  const visitId = randomUUID();
  const photoUrl = `media://${randomUUID()}`;

  const path = await getLastReadPath(() =>
    runCallable(attachVisitPhoto, user, { visitId, photoUrl }),
  );

  expect(path).toBe(`visits/${visitId}`);
});

it('decideClaim reads nothing after a missing claimant', async () => {
  const claim = await createClaim(buildUser(), buildTestVenue());

  const path = await getLastReadPath(() =>
    runAsCurator(decideClaim, { claimId: claim.id, rejectionReason: null }),
  );

  expect(path).toBe(`users/${claim.userId}`);
});

it('revokeClaim reads nothing after a missing venue', async () => {
  const claim = await createClaim(await storeUser(), buildTestVenue());
  await storeDocument('ownerClaims', { ...claim, status: 'approved' });

  const path = await getLastReadPath(() =>
    runAsCurator(revokeClaim, { claimId: claim.id, reason: 'Sold.' }),
  );

  expect(path).toBe(`venues/${claim.venueId}`);
});
