import { object, type ObjectSchema } from 'yup';
import { createTextSchema } from '../shared/fieldSchemas';
import {
  MAX_BODY_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '../shared/limits';
import { isVenueOwner } from '../venues/isVenueOwner';
import type { Venue } from '../venues/types';

/** What a claimant tells the curators. */
export interface ClaimDetails {
  claimantName: string;
  contact: string;
  message: string;
}

/** `ownerClaims/{userId}_{venueId}`. A new claim replaces a rejected or revoked one. */
export interface OwnerClaim extends ClaimDetails {
  id: string;
  userId: string;
  venueId: string;
  status: 'pending' | 'approved' | 'rejected' | 'revoked';
  /** The curator's reason for a rejection or a revocation. */
  reason: string | null;
  createdAt: number;
}

export const claimDetailsSchema = object({
  claimantName: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
  contact: createTextSchema(MAX_TITLE_LENGTH),
  message: createTextSchema(MAX_BODY_LENGTH),
}) satisfies ObjectSchema<ClaimDetails>;

export function getClaimId(userId: string, venueId: string): string {
  return `${userId}_${venueId}`;
}

/** Why the rules would refuse a new claim. */
export type ClaimObstacle = 'owned' | 'pending' | 'unlisted';

export function findClaimObstacle(
  userId: string,
  venue: Venue,
  previousClaim: OwnerClaim | undefined,
): ClaimObstacle | undefined {
  if (isVenueOwner(venue, userId)) {
    return 'owned';
  }
  if (venue.status !== 'vetted') {
    return 'unlisted';
  }
  return previousClaim?.status === 'pending' ? 'pending' : undefined;
}

export function buildClaim(
  userId: string,
  venueId: string,
  details: ClaimDetails,
): OwnerClaim {
  return {
    ...details,
    id: getClaimId(userId, venueId),
    userId,
    venueId,
    status: 'pending',
    reason: null,
    createdAt: Date.now(),
  };
}
