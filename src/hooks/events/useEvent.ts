import type { CoffeeEvent } from '../../../domain/events/types';
import {
  useGetEventQuery,
  useWatchEventQuery,
} from '../../store/events/eventsApi';
import type { Resource } from '../data/resource';
import { useLiveRead } from '../data/useLiveRead';
import { useStoredRead } from '../data/useStoredRead';

const MAX_EVENT_AGE_S = 600;

/** Reads an event once, for a list row. */
export function useEvent(eventId: string): Resource<CoffeeEvent | null> {
  return useStoredRead(
    useGetEventQuery(eventId, { refetchOnMountOrArgChange: MAX_EVENT_AGE_S }),
  );
}

/** Follows an event, starting from the copy that its list row has read. */
export function useLiveEvent(eventId: string): Resource<CoffeeEvent | null> {
  const rowEvent = useEvent(eventId);
  const liveEvent = useLiveRead(useWatchEventQuery(eventId));
  return liveEvent.data === undefined
    ? { ...liveEvent, data: rowEvent.data }
    : liveEvent;
}
