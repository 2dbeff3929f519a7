import { clearDatabase } from '../../support/backend/isolatedProject';
import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import samplePhoto from '../../../dev/fakes/samplePhoto.json';
import type { User } from '../../../domain/auth/types';
import {
  MAX_DAILY_UPLOAD_COUNT,
  MAX_MEDIA_BASE64_LENGTH,
  MAX_STORED_MEDIA_COUNT,
  MEDIA_URL_PATTERN,
} from '../../../domain/media/media';
import { uploadMedia } from '../../../functions/src/media/uploadMedia';
import { firestore } from '../../../functions/src/shared/admin';
import { storeUser } from '../../support/businessFactories';
import { listMatchingDocuments } from '../../support/database';
import { runCallable } from '../../support/functions';

function uploadImage(user: User, base64 = '/9j/AAAA'): Promise<string> {
  return runCallable(uploadMedia, user, { base64 });
}

async function uploadDailyLimit(user: User): Promise<void> {
  for (let count = 0; count < MAX_DAILY_UPLOAD_COUNT; count++) {
    await uploadImage(user);
  }
}

afterAll(clearDatabase);

it('accepts an image at the size limit', async () => {
  const base64 = '/9j/'.padEnd(MAX_MEDIA_BASE64_LENGTH, 'A');

  const url = await uploadImage(await storeUser(), base64);

  expect(url).toMatch(MEDIA_URL_PATTERN);
});

it.each([
  ['an oversized image', '/9j/'.padEnd(MAX_MEDIA_BASE64_LENGTH + 4, 'A')],
  ['an empty image', ''],
  ['bytes that are no JPEG', Buffer.from('<html>').toString('base64')],
])('refuses %s', async (_title, base64) => {
  await expect(uploadImage(await storeUser(), base64)).rejects.toMatchObject({
    details: { reason: 'invalidInput' },
  });
});

it('ignores an id that the caller chooses', async () => {
  const mediaId = randomUUID();

  const url = await runCallable(uploadMedia, await storeUser(), {
    ...samplePhoto,
    mediaId,
    id: mediaId,
  });

  expect(url).not.toContain(mediaId);
});

it('refuses an upload above the daily limit and keeps the earlier ones', async () => {
  const user = await storeUser();
  await uploadDailyLimit(user);

  await expect(uploadImage(user)).rejects.toMatchObject({
    details: { reason: 'dailyUploadLimit' },
  });

  expect(
    await listMatchingDocuments('media', { userId: user.id }),
  ).toHaveLength(MAX_DAILY_UPLOAD_COUNT);
});

it('exempts a curator from the daily limit', async () => {
  const curator = await storeUser({ role: 'curator' });
  await uploadDailyLimit(curator);

  expect(await uploadImage(curator)).toMatch(MEDIA_URL_PATTERN);
});

it('refuses an upload by a user who stores the maximum', async () => {
  const user = await storeUser();
  const batch = firestore.batch();
  for (const index of range(MAX_STORED_MEDIA_COUNT)) {
    batch.create(firestore.doc(`media/${user.id}-${index}`), {
      userId: user.id,
    });
  }
  await batch.commit();

  await expect(uploadImage(user)).rejects.toMatchObject({
    details: { reason: 'mediaQuota' },
  });
});
