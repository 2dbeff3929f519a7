export const REPORT_REASONS = [
  'spam',
  'harassment',
  'hate',
  'explicit',
  'privacy',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MODERATION_ACTIONS = [
  'hide',
  'hideAndPause',
  'restore',
  'dismiss',
] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

/** A document of `threadPosts` or `venueReviews`. */
export interface ContentReference {
  contentKind: 'post' | 'review';
  contentId: string;
}

/** `reports/{userId}_{contentKind}_{contentId}`; `userId` is the reporter. */
export interface Report extends ContentReference {
  id: string;
  userId: string;
  /** An author is reported through one piece of their content. */
  subject: 'content' | 'author';
  reason: ReportReason;
  createdAt: number;
}

/** `moderationCases/{contentKind}_{contentId}`: all reports of one content. */
export interface ModerationCase extends ContentReference {
  id: string;
  status: 'open' | 'hidden' | 'dismissed';
  venueId: string;
  venueName: string;
  authorId: string | null;
  authorName: string | null;
  /** The text when the case opened; a later edit does not change it. */
  body: string;
  photoUrl: string | null;
  reasonCounts: Partial<Record<ReportReason, number>>;
  isAuthorReported: boolean;
  isAuthorPaused: boolean;
  /** The time of the newest report. */
  reportedAt: number;
  /** Reports up to this time are settled. */
  decidedAt: number | null;
}

export type ReportQueueTab = Exclude<ModerationCase['status'], 'dismissed'>;
