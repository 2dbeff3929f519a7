import { useMemo } from 'react';
import type { EventSummary } from '../../../domain/events/types';
import { useGetEventSummariesQuery } from '../../store/events/eventsApi';
import type { Resource } from '../data/resource';
import { useStoredRead } from '../data/useStoredRead';
import { useNow } from '../time/useNow';

/** Returns the summary of every event that has not ended, including cancelled ones. */
export function useEventSummaries(): Resource<EventSummary[]> {
  const resource = useStoredRead(useGetEventSummariesQuery());
  const now = useNow();
  return useMemo(
    () => ({
      ...resource,
      data: resource.data?.filter(event => event.endsAt > now),
    }),
    [resource, now],
  );
}
