import { randomUUID } from 'node:crypto';
import type { User } from '../../../domain/auth/types';
import { formatMediaUrl } from '../../../domain/media/media';
import { attachVisitPhoto } from '../../../functions/src/checkIn/attachVisitPhoto';
import { firestore } from '../../../functions/src/shared/admin';
import { writeCuratorPause } from '../../../functions/src/threads/curatorPauses';
import {
  createRatedVisit,
  rateOnSite,
} from '../../support/checkIn/checkInFactories';
import { runCallable } from '../../support/functions';
import { createUser } from '../../support/users';
import { createVenue } from '../../support/venueFactories';

const PAUSE_REFUSAL = { details: { reason: 'postingPaused' } };

async function pauseUser(user: User): Promise<User> {
  await firestore.runTransaction(async transaction =>
    writeCuratorPause(transaction, user.id, Date.now()),
  );
  return user;
}

it("refuses a paused user's review comment", async () => {
  const user = await pauseUser(await createUser());

  const result = rateOnSite(user, await createVenue(), { comment: 'Spam' });

  await expect(result).rejects.toMatchObject(PAUSE_REFUSAL);
});

it("accepts a paused user's rating without a comment", async () => {
  const user = await pauseUser(await createUser());

  const { visit } = await rateOnSite(user, await createVenue(), { score: 4 });

  expect(visit.rating).toBe(4);
});

it("refuses a paused user's review photo", async () => {
  const { user, visit } = await createRatedVisit();
  await pauseUser(user);

  const result = runCallable(attachVisitPhoto, user, {
    visitId: visit.id,
    photoUrl: formatMediaUrl(randomUUID()),
  });

  await expect(result).rejects.toMatchObject(PAUSE_REFUSAL);
});
