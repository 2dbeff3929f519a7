/**
 * `waiting`: a top-level post that no owner has written, answered or dismissed.
 * `answered`: a top-level post with at least one owner reply.
 */
export type AnswerStatus = 'waiting' | 'answered' | 'none';

/** The fields of a post that the server derives from the post and its replies. */
export interface PostAggregates {
  /** Visible, undeleted replies, including those by owners. */
  replyCount: number;
  ownerReplyCount: number;
  answerStatus: AnswerStatus;
  /** False for a deleted top-level post without replies; page queries skip it. */
  isListed: boolean;
  /** The share of `venues.postCount` that this post and its replies hold. */
  countedPostCount: number;
}

/** `threadPosts/{id}`. */
export interface ThreadPost extends PostAggregates {
  id: string;
  venueId: string;
  /** The top-level post that this post replies to. */
  parentId: string | null;
  /** Null after the author's account is deleted. */
  authorId: string | null;
  /** The venue's name when `isOwner`, otherwise the author's display name. */
  authorName: string | null;
  isOwner: boolean;
  /** Empty when `isDeleted`. */
  body: string;
  isDeleted: boolean;
  isEdited: boolean;
  status: 'visible' | 'hidden';
  createdAt: number;
  updatedAt: number;
}

/** `threadModeration/{venueId}`: tells open threads which posts to drop. */
export interface ThreadModeration {
  hiddenPostIds: string[];
}

/** `postingPauses/{userId}`. */
export interface PostingPause {
  userId: string;
  cause: 'rateLimit' | 'curator';
  endsAt: number;
}

/** `blocks/{userId}_{blockedUserId}`. */
export interface Block {
  id: string;
  userId: string;
  blockedUserId: string;
  blockedName: string;
  createdAt: number;
}
