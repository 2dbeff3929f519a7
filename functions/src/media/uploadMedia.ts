import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { FieldValue } from 'firebase-admin/firestore';
import {
  formatMediaUrl,
  MAX_DAILY_UPLOAD_COUNT,
  MAX_MEDIA_BASE64_LENGTH,
  MAX_STORED_MEDIA_COUNT,
  mediaUploadSchema,
} from '../../../domain/media/media';
import { firestore } from '../shared/admin';
import { consumeRateLimit } from '../shared/consumeRateLimit';
import { createRefusal } from '../shared/createRefusal';
import { defineCallable } from '../shared/defineCallable';

const JSON_OVERHEAD_LENGTH = 100;

/** Concurrent uploads can pass the stored count together, but only within the daily limit. */
async function consumeUploadQuota(userId: string): Promise<void> {
  await consumeRateLimit({
    key: `uploadMedia:${userId}`,
    maxCount: MAX_DAILY_UPLOAD_COUNT,
    windowMs: millisecondsInDay,
    reason: 'dailyUploadLimit',
  });
  const storedMedia = await firestore
    .collection('media')
    .where('userId', '==', userId)
    .count()
    .get();
  if (storedMedia.data().count >= MAX_STORED_MEDIA_COUNT) {
    throw createRefusal(
      'resource-exhausted',
      'mediaQuota',
      `the caller already stores ${MAX_STORED_MEDIA_COUNT} images`,
    );
  }
}

/** Stores a JPEG and returns its URL. The server chooses the id, so no URL can ever get other bytes. */
export const uploadMedia = defineCallable({
  access: 'user',
  schema: mediaUploadSchema,
  maxRequestLength: MAX_MEDIA_BASE64_LENGTH + JSON_OVERHEAD_LENGTH,
  async handleCall({ base64 }, { user }) {
    if (user.role !== 'curator') {
      await consumeUploadQuota(user.id);
    }
    const mediaId = randomUUID();
    await firestore.doc(`media/${mediaId}`).create({
      userId: user.id,
      jpeg: Buffer.from(base64, 'base64'),
      createdAt: FieldValue.serverTimestamp(),
    });
    return formatMediaUrl(mediaId);
  },
});
