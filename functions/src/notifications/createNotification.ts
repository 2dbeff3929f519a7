import { millisecondsInDay } from 'date-fns/constants';
import type { Transaction } from 'firebase-admin/firestore';
import { SETTING_BY_KIND } from '../../../domain/notifications/notificationSettings';
import type {
  NotificationContent,
  UserNotification,
} from '../../../domain/notifications/types';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { getBlockId } from '../../../domain/threads/documentIds';
import { firestore } from '../shared/admin';
import { findDocument } from '../shared/documents';
import { findLiveUser } from '../shared/findLiveUser';

const NOTIFICATION_LIFETIME_MS = 90 * millisecondsInDay;

interface NotificationRequest {
  /** The recipient. */
  userId: string;
  /** Identifies the event. A recipient gets one notification per kind and `eventKey`. */
  eventKey: string;
  content: NotificationContent;
}

/**
 * Creates a notification unless it exists, the recipient is deleted, has its toggle off or has
 * blocked its author. Returns whether it was created. It reads and then writes, so call it once
 * per transaction: after the caller's reads and before the caller's writes.
 */
export async function createNotification(
  transaction: Transaction,
  { userId, eventKey, content }: NotificationRequest,
): Promise<boolean> {
  const id = `${userId}_${content.kind}_${eventKey}`;
  const [recipient, existingNotification, block] = await Promise.all([
    findLiveUser(userId, transaction),
    findDocument(`notifications/${id}`, transaction),
    'authorId' in content &&
      findDocument(
        `blocks/${getBlockId(userId, content.authorId)}`,
        transaction,
      ),
  ]);
  if (
    !recipient?.notificationSettings[SETTING_BY_KIND[content.kind]] ||
    existingNotification ||
    block
  ) {
    return false;
  }
  const createdAt = Date.now();
  const notification: UserNotification = {
    ...content,
    id,
    userId,
    isRead: false,
    createdAt,
    expiresAt: createdAt + NOTIFICATION_LIFETIME_MS,
  };
  transaction.create(
    firestore.doc(`notifications/${id}`),
    encodeDocument(notification),
  );
  return true;
}
