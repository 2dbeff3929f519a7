import type { User } from '../auth/types';
import { isVenueOwner } from '../venues/isVenueOwner';
import type { Venue } from '../venues/types';
import type { ThreadPost } from './types';

export type PostContent = Pick<ThreadPost, 'venueId' | 'parentId' | 'body'>;
type PostAuthorship = Pick<ThreadPost, 'authorId' | 'authorName' | 'isOwner'>;
export type NewPostFields = Omit<ThreadPost, 'id' | 'createdAt' | 'updatedAt'>;

/** An owner speaks as the venue in its thread, and as an ordinary user in every other. */
export function resolveAuthorship(
  user: Pick<User, 'id' | 'displayName'>,
  venue: Pick<Venue, 'name' | 'ownerIds'>,
): PostAuthorship {
  const isOwner = isVenueOwner(venue, user.id);
  return {
    authorId: user.id,
    authorName: isOwner ? venue.name : user.displayName,
    isOwner,
  };
}

/** Returns the initial fields that the security rules require of a new post. */
export function buildNewPost(
  content: PostContent,
  authorship: PostAuthorship,
): NewPostFields {
  const isWaiting = content.parentId === null && !authorship.isOwner;
  return {
    ...content,
    ...authorship,
    status: 'visible',
    isDeleted: false,
    isEdited: false,
    replyCount: 0,
    ownerReplyCount: 0,
    answerStatus: isWaiting ? 'waiting' : 'none',
    isListed: true,
    countedPostCount: 0,
  };
}
