import { randomUUID } from 'node:crypto';
import { round } from 'es-toolkit';
import type { User } from '../../../domain/auth/types';
import { buildClaim } from '../../../domain/business/claims';
import { getEventLocation } from '../../../domain/events/schemas';
import { getEventInterestId } from '../../../domain/events/types';
import { getUserBeanDocumentId } from '../../../domain/matching/types';
import { resolveAuthorship } from '../../../domain/threads/newPost';
import type { Venue } from '../../../domain/venues/types';
import { buildSampleEntry } from '../../../scripts/bench/journal/buildSampleEntry';
import {
  buildBean,
  buildPersonalBean,
  buildTasteAnswers,
} from '../beanBuilders';
import { buildDialInAttempt } from '../buildDialInAttempt';
import { buildRecipeBy } from '../buildRecipe';
import { CLAIM_DETAILS } from '../businessBuilders';
import { buildBlock, buildPost, buildReport } from '../threadBuilders';
import { buildBarItem, buildEvent } from '../venueBuilders';

export type ClientDocuments = ReturnType<typeof buildClientDocuments>;

/** Builds one valid document, of `user` or of `venue`, for each collection in which clients create. */
export function buildClientDocuments(
  user: User,
  venue: Venue,
  blockedUser: User,
) {
  const userId = user.id;
  const createdAt = Date.now();
  const bean = buildBean({ ownerVenueId: venue.id });
  const event = buildEvent(getEventLocation(venue));
  const post = buildPost({
    venueId: venue.id,
    ...resolveAuthorship(user, venue),
  });
  const userBean = {
    id: getUserBeanDocumentId(userId, bean.id),
    userId,
    beanId: bean.id,
    createdAt,
  };
  return {
    barItems: buildBarItem({ venueId: venue.id, beanId: bean.id }),
    beanRatings: { ...userBean, score: 5 },
    beans: bean,
    blocks: {
      ...buildBlock(userId, blockedUser.id),
      blockedName: blockedUser.displayName,
    },
    brewEntries: buildSampleEntry({ id: randomUUID(), userId, createdAt }),
    dialIns: buildDialInAttempt(userId),
    eventInterests: {
      id: getEventInterestId(userId, event.id),
      userId,
      eventId: event.id,
      createdAt,
    },
    events: event,
    media: { id: randomUUID(), userId, jpeg: Buffer.from('jpeg'), createdAt },
    ownerClaims: buildClaim(userId, venue.id, {
      ...CLAIM_DETAILS,
      claimantName: user.displayName,
    }),
    personalBeans: buildPersonalBean({ userId }),
    recipes: buildRecipeBy(user, { visibility: 'public' }),
    reports: buildReport({ userId, contentId: post.id, subject: 'author' }),
    tasteProfiles: { ...buildTasteAnswers(), id: userId, userId },
    threadPosts: post,
    venueEdits: {
      id: randomUUID(),
      venueId: venue.id,
      venueName: venue.name,
      userId,
      field: 'name',
      value: 'Renamed',
      status: 'pending',
      rejectionReason: null,
      createdAt,
    },
    wantLocations: {
      id: userId,
      userId,
      lat: round(venue.lat, 2),
      lon: round(venue.lon, 2),
    },
    wanted: { ...userBean, radiusKm: 10 },
  };
}
