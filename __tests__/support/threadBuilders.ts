import { randomUUID } from 'node:crypto';
import { buildNotification } from '../../domain/notifications/buildNotification';
import type {
  NotificationContent,
  UserNotification,
} from '../../domain/notifications/types';
import { getBlockId, getReportId } from '../../domain/threads/documentIds';
import { buildNewPost } from '../../domain/threads/newPost';
import type { Report } from '../../domain/threads/reportTypes';
import type { Block, ThreadPost } from '../../domain/threads/types';

export function buildPost(overrides: Partial<ThreadPost> = {}): ThreadPost {
  const { parentId = null, isOwner = false } = overrides;
  return {
    ...buildNewPost(
      { venueId: 'venue', parentId, body: 'Which milk do you use?' },
      { authorId: `author-${randomUUID()}`, authorName: 'Jana', isOwner },
    ),
    id: randomUUID(),
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...overrides,
  };
}

export function buildBlock(userId: string, blockedUserId: string): Block {
  return {
    id: getBlockId(userId, blockedUserId),
    userId,
    blockedUserId,
    blockedName: 'Jana',
    createdAt: Date.now(),
  };
}

export function buildReport(
  fields: Pick<Report, 'contentId'> & Partial<Report>,
): Report {
  const report: Omit<Report, 'id'> = {
    userId: `reporter-${randomUUID()}`,
    contentKind: 'post',
    subject: 'content',
    reason: 'spam',
    createdAt: Date.now(),
    ...fields,
  };
  return { id: getReportId(report.userId, report), ...report };
}

export const WANT_ALERT_CONTENT: NotificationContent = {
  kind: 'wantAlert',
  venueId: 'venue',
  venueName: 'Corner Café',
  beanId: 'bean',
  beanName: 'Guji',
};

export function buildTestNotification(
  userId: string,
  content = WANT_ALERT_CONTENT,
): UserNotification {
  return buildNotification(
    { userId, eventKey: randomUUID(), content },
    Date.now(),
  );
}
