import { EventScreen } from '../../screens/events/EventScreen';
import { EventsScreen } from '../../screens/events/EventsScreen';
import type { RouteTable } from '../types';

export type EventsParamList = {
  Events: undefined;
  Event: { eventId: string };
};

export const eventsRoutes: RouteTable<EventsParamList> = {
  Events: { getComponent: () => EventsScreen, path: 'events' },
  Event: { getComponent: () => EventScreen, path: 'event/:eventId' },
};
