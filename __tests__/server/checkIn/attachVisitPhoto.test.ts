import { randomUUID } from 'node:crypto';
import { attachVisitPhoto } from '../../../functions/src/checkIn/attachVisitPhoto';
import { findDocument } from '../../../functions/src/shared/documents';
import { createRatedVisit } from '../../support/checkIn/checkInFactories';
import { storeDocument } from '../../support/database';
import { runCallable } from '../../support/functions';

it('adds the photo to the review', async () => {
  const { user, visit } = await createRatedVisit();
  const photoUrl = `media://${randomUUID()}`;

  await runCallable(attachVisitPhoto, user, { visitId: visit.id, photoUrl });

  expect(await findDocument(`venueReviews/${visit.id}`)).toMatchObject({
    photoUrl,
  });
});

it('refuses a web address', async () => {
  const { user, visit } = await createRatedVisit();

  const result = runCallable(attachVisitPhoto, user, {
    visitId: visit.id,
    photoUrl: 'https://example.com/a.jpg',
  });

  await expect(result).rejects.toMatchObject({
    details: { reason: 'invalidInput' },
  });
});

it('refuses the upload of another user', async () => {
  const { user, visit } = await createRatedVisit();
  const media = await storeDocument('media', {
    id: randomUUID(),
    userId: 'other-user',
  });

  const result = runCallable(attachVisitPhoto, user, {
    visitId: visit.id,
    photoUrl: `media://${media.id}`,
  });

  await expect(result).rejects.toMatchObject({
    details: { reason: 'forbidden' },
  });
});
