import { skipToken } from '@reduxjs/toolkit/query';
import type { ThreadPost } from '../../../domain/threads/types';
import type { Venue } from '../../../domain/venues/types';
import { useWatchWaitingPostsQuery } from '../../store/threads/threadsApi';
import { useOwnedVenues } from '../business/useOwnedVenues';
import type { Resource } from '../data/resource';
import { useLiveRead } from '../data/useLiveRead';
import { useOverlaidList } from '../data/useOverlay';
import { useBlockedUsers } from './useBlockedUsers';

/** A committed reply counts as the answer for this long, while the trigger marks its parent answered. */
const TRIGGER_DELAY_MS = 30000;

export interface WaitingPost {
  post: ThreadPost;
  venue: Venue;
}

/** Follows the unanswered posts across the user's venues, newest first. */
export function useWaitingPosts(): Resource<WaitingPost[]> {
  const { blockedUserIds } = useBlockedUsers();
  const ownedVenues = useOwnedVenues();
  const venues =
    ownedVenues.data?.filter(venue => venue.status === 'vetted') ?? [];
  const livePosts = useLiveRead(
    useWatchWaitingPostsQuery(
      venues.length > 0 ? venues.map(venue => venue.id) : skipToken,
    ),
  );
  const posts =
    useOverlaidList(
      { ...livePosts, readAt: livePosts.readAt - TRIGGER_DELAY_MS },
      'threadPosts',
    ).data ?? [];

  if (venues.length === 0) {
    return { ...ownedVenues, data: ownedVenues.data && [] };
  }
  const answeredPostIds = posts
    .filter(post => !post.isDeleted)
    .map(post => post.parentId);
  const waitingPosts = posts
    .filter(
      post =>
        post.answerStatus === 'waiting' && !answeredPostIds.includes(post.id),
    )
    .filter(
      post => post.authorId === null || !blockedUserIds.has(post.authorId),
    )
    .flatMap(post =>
      venues
        .filter(venue => venue.id === post.venueId)
        .map(venue => ({ post, venue })),
    );
  return { ...livePosts, data: livePosts.data && waitingPosts };
}

export function useWaitingPostCount(): number {
  return useWaitingPosts().data?.length ?? 0;
}
