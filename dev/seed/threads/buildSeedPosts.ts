import { millisecondsInHour } from 'date-fns/constants';
import { computePostAggregates } from '../../../domain/threads/computePostAggregates';
import {
  buildNewPost,
  resolveAuthorship,
} from '../../../domain/threads/newPost';
import type { ThreadPost } from '../../../domain/threads/types';
import { DISPLAY_NAMES } from '../displayNames';
import { getSeedVenue } from '../venues/seedVenueList';
import {
  THREAD_SCRIPTS,
  type ConversationScript,
  type PostScript,
} from './threadScripts';

function buildPost(
  [authorId, ageHours, body, overrides]: PostScript,
  venueId: string,
  parentId: string | null,
  now: number,
): ThreadPost {
  const author = { id: authorId, displayName: DISPLAY_NAMES[authorId] };
  const createdAt = now - ageHours * millisecondsInHour;
  return {
    ...buildNewPost(
      { venueId, parentId, body },
      resolveAuthorship(author, getSeedVenue(venueId)),
    ),
    id: `${venueId}-post-${ageHours}`,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

function buildConversation(
  [postScript, ...replyScripts]: ConversationScript,
  venueId: string,
  now: number,
): ThreadPost[] {
  const post = buildPost(postScript, venueId, null, now);
  const replies = replyScripts.map(script =>
    buildPost(script, venueId, post.id, now),
  );
  const aggregates = computePostAggregates(post, {
    replyCount: replies.length,
    ownerReplyCount: replies.filter(reply => reply.isOwner).length,
  });
  return [{ ...post, ...aggregates }, ...replies];
}

export function buildSeedPosts(now: number): ThreadPost[] {
  return Object.entries(THREAD_SCRIPTS).flatMap(([venueId, scripts]) =>
    scripts.flatMap(script => buildConversation(script, venueId, now)),
  );
}
