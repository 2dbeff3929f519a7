import type { Transaction } from 'firebase-admin/firestore';
import {
  buildNotification,
  type NotificationRequest,
} from '../../../domain/notifications/buildNotification';
import { SETTING_BY_KIND } from '../../../domain/notifications/notificationSettings';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { getBlockId } from '../../../domain/threads/documentIds';
import { firestore } from '../shared/admin';
import { findDocument } from '../shared/documents';
import { findLiveUser } from '../shared/findLiveUser';

/**
 * Creates a notification unless it exists, the recipient is deleted, has its toggle off or has
 * blocked its author. Returns whether it was created. It reads and then writes, so call it once
 * per transaction: after the caller's reads and before the caller's writes.
 */
export async function createNotification(
  transaction: Transaction,
  request: NotificationRequest,
): Promise<boolean> {
  const { userId, content } = request;
  const notification = buildNotification(request, Date.now());
  const path = `notifications/${notification.id}`;
  const [recipient, existingNotification, block] = await Promise.all([
    findLiveUser(userId, transaction),
    findDocument(path, transaction),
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
  transaction.set(firestore.doc(path), encodeDocument(notification));
  return true;
}
