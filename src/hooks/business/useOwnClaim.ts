import { skipToken } from '@reduxjs/toolkit/query';
import { getClaimId, type OwnerClaim } from '../../../domain/business/claims';
import { useWatchClaimQuery } from '../../store/business/businessApi';
import type { Overlaid } from '../../store/writeQueue/overlay';
import { useUserId } from '../auth/useUserId';
import { useLiveRead } from '../data/useLiveRead';
import { useOverlaidDocument } from '../data/useOverlay';

/** Follows the user's claim to a venue. Undefined for a guest, while loading and without a claim. */
export function useOwnClaim(venueId: string): Overlaid<OwnerClaim> | undefined {
  const userId = useUserId();
  const claimId = userId && getClaimId(userId, venueId);
  const resource = useLiveRead(useWatchClaimQuery(claimId ?? skipToken));

  return (
    useOverlaidDocument(resource, 'ownerClaims', claimId).data ?? undefined
  );
}
