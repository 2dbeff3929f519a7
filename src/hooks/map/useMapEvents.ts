import { useMemo } from 'react';
import { selectMapEvents } from '../../../domain/events/selectEvents';
import type { Viewport } from '../../../domain/map/types';
import { useEventSummaries } from '../events/useEventSummaries';

export function useMapEvents(viewport: Viewport) {
  const { data: summaries } = useEventSummaries();
  return useMemo(() => {
    const scheduledEvents =
      summaries?.filter(event => event.status === 'scheduled') ?? [];
    return {
      scheduledEvents,
      mapEvents: selectMapEvents(scheduledEvents, viewport),
    };
  }, [summaries, viewport]);
}
