import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef } from 'react';
import type { MilesEvent } from '../../../domain/miles/types';
import { fetchMilesEvents } from '../../api/passport';
import { useGetMilesEventsQuery } from '../../store/passport/passportApi';
import { useSession } from '../auth/useSession';
import { usePagedRead, type PagedResource } from '../data/usePagedRead';
import { useServerCall } from '../data/useServerCall';
import { useStoredRead } from '../data/useStoredRead';

/** Returns the user's Miles events, newest first, and reads them again when the live total changes. */
export function useMilesHistory(): PagedResource<MilesEvent> {
  const { userId, user } = useSession();
  const fetchEvents = useServerCall(fetchMilesEvents);
  const firstPage = useStoredRead(useGetMilesEventsQuery(userId ?? skipToken));
  const { refresh } = firstPage;
  const miles = user?.miles;
  const previousMilesRef = useRef(miles);

  useEffect(() => {
    if (
      previousMilesRef.current !== undefined &&
      previousMilesRef.current !== miles
    ) {
      refresh();
    }
    previousMilesRef.current = miles;
  }, [miles, refresh]);

  return usePagedRead(firstPage, lastEvent =>
    fetchEvents(lastEvent.userId, lastEvent),
  );
}
