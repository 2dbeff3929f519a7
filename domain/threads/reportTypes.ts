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

export type ContentKind = 'post' | 'review' | 'recipe';

/** A document of `threadPosts`, `venueReviews` or `recipes`. */
export interface ContentReference {
  contentKind: ContentKind;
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

/** The content as it was when its case opened; a later edit does not change it. */
export type CaseEvidence = { body: string; photoUrl: string | null } & (
  | { contentKind: 'post' | 'review'; venueId: string; venueName: string }
  | { contentKind: 'recipe'; title: string; isFriendsOnly?: boolean }
);

/** `moderationCases/{contentKind}_{contentId}`: all reports of one content. */
export type ModerationCase = CaseEvidence & {
  id: string;
  contentId: string;
  status: 'open' | 'hidden' | 'dismissed';
  authorId: string | null;
  authorName: string | null;
  reasonCounts: Partial<Record<ReportReason, number>>;
  isAuthorReported: boolean;
  isAuthorPaused: boolean;
  /** The time of the newest report. */
  reportedAt: number;
  /** Reports up to this time are settled. */
  decidedAt: number | null;
};

export type ReportQueueTab = Exclude<ModerationCase['status'], 'dismissed'>;
