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
  useEventSummariesQuery,
  useEventQuery,
  useLiveEventQuery,
  useVenueEventsQuery,
  useEventInterestsQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    eventSummaries: build.query(
      defineStoredRead(fetchEventSummaries, ['events']),
    ),
    event: build.query(defineStoredRead(fetchEvent, ['events'])),
    liveEvent: build.query(defineLiveRead(listenToEvent)),
    venueEvents: build.query(defineStoredRead(fetchVenueEvents, ['events'])),
    eventInterests: build.query(
      defineStoredRead(fetchEventInterests, ['eventInterests']),
    ),
  }),
});
