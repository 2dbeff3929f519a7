import { skipToken } from '@reduxjs/toolkit/query';
import { mapValues } from 'es-toolkit';
import type { OwnerClaim } from '../../../domain/business/claims';
import type { Venue, VenueEdit } from '../../../domain/venues/types';
import {
  useWatchApprovedClaimsQuery,
  useWatchClaimQueueQuery,
  useWatchEditQueueQuery,
  useWatchVenueQueueQuery,
} from '../../store/curation/curationApi';
import { useIsCurator } from '../auth/useIsCurator';
import { combineResources, type Resource } from '../data/resource';
import { useLiveRead } from '../data/useLiveRead';
import { useModerationCases } from '../threads/useModerationCases';

export function useVenueQueue(): Resource<Venue[]> {
  return useLiveRead(
    useWatchVenueQueueQuery(useIsCurator() ? 'submitted' : skipToken),
  );
}

export function useEditQueue(): Resource<VenueEdit[]> {
  return useLiveRead(
    useWatchEditQueueQuery(useIsCurator() ? 'pending' : skipToken),
  );
}

export function useClaimQueue(
  status: OwnerClaim['status'],
): Resource<OwnerClaim[]> {
  return useLiveRead(
    useWatchClaimQueueQuery(useIsCurator() ? status : skipToken),
  );
}

export function useApprovedClaims(venueId: string): Resource<OwnerClaim[]> {
  return useLiveRead(useWatchApprovedClaimsQuery(venueId));
}

export interface QueueSummary {
  counts: Record<'venues' | 'claims' | 'edits' | 'reports', number>;
  totalCount: number;
  /** When the longest-waiting item arrived; undefined when the queues are empty. */
  oldestAt: number | undefined;
}

export function useQueueSummary(): Resource<QueueSummary> {
  const queues = {
    venues: useVenueQueue(),
    claims: useClaimQueue('pending'),
    edits: useEditQueue(),
    reports: useModerationCases('open'),
  };
  const { venues, claims, edits, reports } = queues;
  if (!venues.data || !claims.data || !edits.data || !reports.data) {
    return combineResources<QueueSummary>(Object.values(queues), undefined);
  }

  const arrivalTimes = [
    ...[...venues.data, ...claims.data, ...edits.data].map(
      item => item.createdAt,
    ),
    ...reports.data.map(moderationCase => moderationCase.reportedAt),
  ];
  return combineResources(Object.values(queues), {
    counts: mapValues(queues, queue => queue.data?.length ?? 0),
    totalCount: arrivalTimes.length,
    oldestAt: arrivalTimes.length > 0 ? Math.min(...arrivalTimes) : undefined,
  });
}
