import { millisecondsInDay } from 'date-fns/constants';
import type { ThreadPost } from '../threads/types';
import { createExcerpt } from './createExcerpt';
import type { NotificationContent, UserNotification } from './types';

const NOTIFICATION_LIFETIME_MS = 90 * millisecondsInDay;

export interface NotificationRequest {
  /** The recipient. */
  userId: string;
  /** Identifies the event. A recipient gets one notification per kind and `eventKey`. */
  eventKey: string;
  content: NotificationContent;
}

export function buildNotification(
  { userId, eventKey, content }: NotificationRequest,
  createdAt: number,
): UserNotification {
  return {
    ...content,
    id: `${userId}_${content.kind}_${eventKey}`,
    userId,
    isRead: false,
    createdAt,
    expiresAt: createdAt + NOTIFICATION_LIFETIME_MS,
  };
}

/** Lists who is told of a new `post`: the author of its `parent`, or without one the venue's owners. */
export function listPostNotificationRequests(
  post: ThreadPost,
  parent: ThreadPost | undefined,
  venue: { name: string; ownerIds: string[] },
): NotificationRequest[] {
  const { id: postId, venueId, authorId, authorName, isOwner } = post;
  if (authorId === null || authorName === null) {
    return [];
  }
  const isReply = post.parentId !== null;
  const parentAuthorIds =
    parent?.authorId && !parent.isDeleted ? [parent.authorId] : [];
  const content: NotificationContent = {
    kind: isReply ? 'threadReply' : 'threadPost',
    venueId,
    venueName: venue.name,
    postId,
    authorId,
    authorName,
    isOwner,
    excerpt: createExcerpt(post.body),
  };
  return (isReply ? parentAuthorIds : venue.ownerIds)
    .filter(userId => userId !== authorId)
    .map(userId => ({ userId, eventKey: postId, content }));
}
