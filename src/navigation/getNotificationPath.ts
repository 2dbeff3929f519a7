import type { NotificationContent } from '../../domain/notifications/types';

/** Returns the deep-link path that a notification opens, without the scheme. */
export function getNotificationPath(content: NotificationContent): string {
  const venuePath = `venue/${content.venueId}`;
  switch (content.kind) {
    case 'threadReply':
    case 'threadPost':
      return `${venuePath}/thread?postId=${content.postId}`;
    case 'venueDecision':
    case 'editDecision':
      return content.isAccepted ? venuePath : 'suggestions';
    case 'claimDecision':
      return content.isAccepted ? 'business' : venuePath;
    case 'wantAlert':
    case 'ownershipRevoked':
      return venuePath;
  }
}
