import { sortBy } from 'es-toolkit';
import { partitionEventsByDistance } from '../../../domain/events/selectEvents';
import type { EventKind, EventSummary } from '../../../domain/events/types';
import { combineResources, type Resource } from '../data/resource';
import { useReferencePosition } from '../map/useReferencePosition';
import { useEventInterests } from './useEventInterests';
import { useEventSummaries } from './useEventSummaries';

export type EventListScope = 'nearMe' | 'interested';

type SectionName = 'nearby' | 'distant' | 'upcoming';

/** A section's heading or an event. */
export type EventListRow = SectionName | EventSummary;

function buildSection(
  name: SectionName,
  events: EventSummary[],
): EventListRow[] {
  return events.length > 0 ? [name, ...events] : [];
}

export function useEventList(
  scope: EventListScope,
  kind: EventKind | null,
): Resource<EventListRow[]> {
  const origin = useReferencePosition();
  const summaries = useEventSummaries();
  const interests = useEventInterests();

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
  function buildInterestedRows(
    events: EventSummary[],
  ): EventListRow[] | undefined {
    const eventIds = interests.data?.map(interest => interest.eventId);
    return (
      eventIds &&
      buildSection(
        'upcoming',
        events.filter(event => eventIds.includes(event.id)),
      )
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
    events && buildInterestedRows(events),
  );
}
