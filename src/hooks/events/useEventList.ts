import { sortBy } from 'es-toolkit';
import { partitionEventsByDistance } from '../../../domain/events/selectEvents';
import type { EventKind, EventSummary } from '../../../domain/events/types';
import { combineResources, type Resource } from '../data/resource';
import { useReferencePosition } from '../map/useReferencePosition';
import { useEventInterests } from './useEventInterests';
import { useEventSummaries } from './useEventSummaries';

export type EventListScope = 'nearMe' | 'interested';

type SectionName = 'nearby' | 'distant' | 'upcoming';

export type EventListRow =
  | { type: 'heading'; id: SectionName }
  | { type: 'event'; id: string; summary: EventSummary; isInterested: boolean };

export function useEventList(
  scope: EventListScope,
  kind: EventKind | null,
): Resource<EventListRow[]> {
  const origin = useReferencePosition();
  const summaries = useEventSummaries();
  const interests = useEventInterests();
  const interestEventIds = new Set(
    interests.data?.map(interest => interest.eventId),
  );

  function buildSection(
    name: SectionName,
    events: EventSummary[],
  ): EventListRow[] {
    const eventRows = events.map((summary): EventListRow => ({
      type: 'event',
      id: summary.id,
      summary,
      isInterested: interestEventIds.has(summary.id),
    }));
    return events.length > 0
      ? [{ type: 'heading', id: name }, ...eventRows]
      : [];
  }

  function buildNearMeRows(events: EventSummary[]): EventListRow[] {
    const scheduledEvents = events.filter(
      event => event.status === 'scheduled',
    );
    if (!origin) {
      return buildSection('upcoming', scheduledEvents);
    }
    const { nearbyEvents, distantEvents } = partitionEventsByDistance(
      scheduledEvents,
      origin,
    );
    return [
      ...buildSection('nearby', nearbyEvents),
      ...buildSection('distant', distantEvents),
    ];
  }

  // A cancelled event stays in this list, so the user learns of the cancellation.
  function buildInterestedRows(events: EventSummary[]): EventListRow[] {
    return buildSection(
      'upcoming',
      events.filter(event => interestEventIds.has(event.id)),
    );
  }

  const events =
    summaries.data &&
    sortBy(
      summaries.data.filter(event => kind === null || event.kind === kind),
      ['startsAt'],
    );

  if (scope === 'nearMe') {
    return { ...summaries, data: events && buildNearMeRows(events) };
  }
  return combineResources(
    [summaries, interests],
    events && interests.data && buildInterestedRows(events),
  );
}
