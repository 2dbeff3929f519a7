import type { EventSummary } from '../../../domain/events/types';
import {
  fetchEvent,
  fetchEventInterests,
  fetchEventSummaries,
  fetchVenueEvents,
  listenToEvent,
} from '../../api/events';
import { baseApi } from '../baseApi';
import { defineLiveRead } from '../reads/defineLiveRead';
import { defineStoredRead } from '../reads/defineStoredRead';

export const {
  useGetEventSummariesQuery,
  useGetEventQuery,
  useWatchEventQuery,
  useGetVenueEventsQuery,
  useGetEventInterestsQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getEventSummaries: build.query(
      defineStoredRead<EventSummary[]>(fetchEventSummaries, ['events']),
    ),
    getEvent: build.query(defineStoredRead(fetchEvent, ['events'])),
    watchEvent: build.query(defineLiveRead(listenToEvent)),
    getVenueEvents: build.query(defineStoredRead(fetchVenueEvents, ['events'])),
    getEventInterests: build.query(
      defineStoredRead(fetchEventInterests, ['eventInterests']),
    ),
  }),
});
