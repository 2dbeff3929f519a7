import { sumBy } from 'es-toolkit';
import type { VenueReview, Visit } from '../../domain/checkIn/types';
import {
  adjustRatingAggregates,
  buildReview,
  type RatingAggregates,
} from '../../domain/checkIn/venueRatings';
import type { User } from '../../domain/auth/types';
import { listReachedBadges } from '../../domain/miles/badges';
import { computeLevel } from '../../domain/miles/levels';
import { decodeDocument } from '../../domain/shared/documentTimes';
import { buildMilesEvents, buildSeedVisits } from './checkIn/buildSeedVisits';
import { getSeedSecret } from './checkIn/seedQrCodes';
import {
  buildCommunityVisitRows,
  REGULAR_DRINKER_VISIT_ROWS,
} from './checkIn/visitRows';
import { COMMUNITY_MEMBERS } from './communityMembers';
import type { SeedContext } from './seedContext';
import { TEST_LOGINS } from './testLogins';
import { getSeedVenue, SEED_VENUES } from './venues/seedVenueList';

const USER_ID = 'regular-drinker';

function buildReviews(visits: Visit[], authorName: string): VenueReview[] {
  return visits.flatMap(visit => buildReview(visit, authorName) ?? []);
}

async function writeReviews(
  { now, writeDocuments }: SeedContext,
  ownVisits: Visit[],
): Promise<void> {
  const rowsByMemberId = buildCommunityVisitRows();
  const reviews = [
    ...buildReviews(ownVisits, TEST_LOGINS[USER_ID].displayName),
    ...Object.entries(COMMUNITY_MEMBERS).flatMap(([id, name]) =>
      buildReviews(
        buildSeedVisits(id, rowsByMemberId[id] ?? [], now).visits,
        name,
      ),
    ),
  ];
  const aggregatesByVenueId = new Map<string, RatingAggregates>();
  for (const review of reviews) {
    const aggregates =
      aggregatesByVenueId.get(review.venueId) ?? getSeedVenue(review.venueId);
    aggregatesByVenueId.set(
      review.venueId,
      adjustRatingAggregates(aggregates, review, 1),
    );
  }
  await writeDocuments('venueReviews', reviews);
  await writeDocuments(
    'venues',
    [...aggregatesByVenueId].map(([id, aggregates]) => ({ id, ...aggregates })),
  );
}

/** Uses a transaction, because the triggers of earlier steps may still be awarding Miles. */
async function writeTotals(
  { firestore, now }: SeedContext,
  counts: Pick<User, 'visitCount' | 'cityCount'>,
): Promise<void> {
  const userReference = firestore.doc(`users/${USER_ID}`);
  await firestore.runTransaction(async transaction => {
    const user = decodeDocument<User>(
      USER_ID,
      (await transaction.get(userReference)).data() ?? {},
    );
    const events = await transaction.get(
      firestore.collection('milesEvents').where('userId', '==', USER_ID),
    );
    const miles = sumBy(events.docs, event => event.get('points'));
    const badgeCodes = listReachedBadges({ ...user, ...counts });
    transaction.update(userReference, {
      ...counts,
      miles,
      level: computeLevel(miles),
      badgeCodes,
    });
    for (const code of badgeCodes) {
      transaction.set(firestore.doc(`badges/${USER_ID}_${code}`), {
        code,
        userId: USER_ID,
        earnedAt: new Date(now),
      });
    }
  });
}

export async function seedPassport(context: SeedContext): Promise<void> {
  const { now, writeDocuments } = context;
  const { visits, visitedVenues, stamps } = buildSeedVisits(
    USER_ID,
    REGULAR_DRINKER_VISIT_ROWS,
    now,
  );
  await writeDocuments(
    'venueSecrets',
    SEED_VENUES.map(({ id }) => ({ id, ...getSeedSecret(id), createdAt: now })),
  );
  await writeDocuments(
    'visits',
    visits.map(visit => ({ ...visit, updatedAt: now })),
  );
  await writeDocuments('visitedVenues', visitedVenues);
  await writeDocuments(
    'stamps',
    stamps.map(stamp => ({ ...stamp, updatedAt: now })),
  );
  await writeDocuments('milesEvents', visits.flatMap(buildMilesEvents));
  await writeTotals(context, {
    visitCount: sumBy(stamps, stamp => stamp.visitCount),
    cityCount: stamps.length,
  });
  await writeReviews(context, visits);
}
