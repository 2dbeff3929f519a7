interface VenueContext {
  venueId: string;
  venueName: string;
}

/** `threadReply` goes to a post's author, `threadPost` to the venue's owners. */
interface ThreadNotificationContent extends VenueContext {
  kind: 'threadReply' | 'threadPost';
  postId: string;
  /** The author of the new post. */
  authorId: string;
  authorName: string;
  isOwner: boolean;
  excerpt: string;
}

interface WantAlertContent extends VenueContext {
  kind: 'wantAlert';
  beanId: string;
  beanName: string;
}

/** A curator's decision on a submitted venue, an owner claim or an edit. */
interface DecisionContent extends VenueContext {
  kind: 'venueDecision' | 'claimDecision' | 'editDecision';
  isAccepted: boolean;
  /** The curator's own words. */
  reason: string | null;
}

interface OwnershipRevokedContent extends VenueContext {
  kind: 'ownershipRevoked';
  reason: string | null;
}

export type NotificationContent =
  | ThreadNotificationContent
  | WantAlertContent
  | DecisionContent
  | OwnershipRevokedContent;

export type NotificationKind = NotificationContent['kind'];

/** `notifications/{id}`. It holds data, and the phone words it in its language. */
export type UserNotification = NotificationContent & {
  id: string;
  /** The recipient. */
  userId: string;
  isRead: boolean;
  createdAt: number;
  /** The TTL field. */
  expiresAt: number;
};
