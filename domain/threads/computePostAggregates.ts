import type { AnswerStatus, PostAggregates, ThreadPost } from './types';

type ReplyCounts = Pick<PostAggregates, 'replyCount' | 'ownerReplyCount'>;

function computeAnswerStatus(
  post: ThreadPost,
  ownerReplyCount: number,
): AnswerStatus {
  if (ownerReplyCount > 0) {
    return 'answered';
  }
  const isDismissed = post.answerStatus === 'none';
  return post.isOwner || post.isDeleted || isDismissed ? 'none' : 'waiting';
}

/** Derives the aggregates of a top-level `post` from the counts of its visible, undeleted replies. */
export function computePostAggregates(
  post: ThreadPost,
  { replyCount, ownerReplyCount }: ReplyCounts,
): PostAggregates {
  const postCount = replyCount + (post.isDeleted ? 0 : 1);
  return {
    replyCount,
    ownerReplyCount,
    answerStatus: computeAnswerStatus(post, ownerReplyCount),
    isListed: postCount > 0,
    // The replies of a hidden post leave the thread with it.
    countedPostCount: post.status === 'visible' ? postCount : 0,
  };
}
