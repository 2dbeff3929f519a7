import type { Bean } from '../../../domain/beans/types';
import type { BrewMethod } from '../../../domain/brewing/brewMethods';
import {
  buildCatalogBean,
  type CatalogBeanInput,
} from '../../../domain/business/catalogBean';
import { getEventLocation } from '../../../domain/events/schemas';
import type { CoffeeEvent, EventDetails } from '../../../domain/events/types';
import { getBarItemId } from '../../../domain/venues/barItems';
import { isVenueOwner } from '../../../domain/venues/isVenueOwner';
import type { Venue } from '../../../domain/venues/types';
import { useUserId } from '../auth/useUserId';
import { useCuratorCall } from '../curation/useCuratorCall';
import { useEnqueueWrite } from '../data/useEnqueueWrite';

interface VenueWriter {
  saveBean(beanId: string, input: CatalogBeanInput): Promise<void>;
  saveBarItem(bean: Bean, method: BrewMethod, active: boolean): Promise<void>;
  saveEvent(
    eventId: string,
    details: EventDetails,
    isNew: boolean,
  ): Promise<void>;
  cancelEvent(event: CoffeeEvent): Promise<void>;
}

function useOwnerWriter(venue: Venue): VenueWriter {
  const enqueueWrite = useEnqueueWrite();

  return {
    saveBean: (beanId, input) =>
      enqueueWrite({
        collection: 'beans',
        documentId: beanId,
        operation: 'set',
        fields: buildCatalogBean(beanId, input, venue),
        summary: { title: input.name },
      }),
    saveBarItem(bean, method, active) {
      const fields = {
        venueId: venue.id,
        beanId: bean.id,
        method,
        active,
        sinceAt: Date.now(),
      };
      return enqueueWrite({
        collection: 'barItems',
        documentId: getBarItemId(fields),
        operation: 'set',
        fields,
        serverTimeFields: ['sinceAt'],
        summary: { title: bean.name },
      });
    },
    saveEvent: (eventId, details, isNew) =>
      enqueueWrite({
        collection: 'events',
        documentId: eventId,
        operation: isNew ? 'set' : 'update',
        fields: {
          ...details,
          status: 'scheduled',
          ...(isNew && { ...getEventLocation(venue), interestedCount: 0 }),
        },
        summary: { title: details.title, text: details.description },
      }),
    cancelEvent: event =>
      enqueueWrite({
        collection: 'events',
        documentId: event.id,
        operation: 'update',
        fields: { status: 'cancelled' },
        summary: { title: event.title },
      }),
  };
}

function useCuratorWriter(venueId: string): VenueWriter {
  const sendBean = useCuratorCall('saveCuratedBean', ['beans']);
  const sendBarItem = useCuratorCall('saveCuratedBarItem', ['barItems']);
  const sendEvent = useCuratorCall('saveCuratedEvent', ['events']);
  const sendCancellation = useCuratorCall('cancelCuratedEvent', ['events']);

  return {
    saveBean: (beanId, input) => sendBean({ venueId, beanId, input }),
    saveBarItem: (bean, method, active) =>
      sendBarItem({ venueId, beanId: bean.id, method, active }),
    saveEvent: (eventId, details) => sendEvent({ venueId, eventId, details }),
    cancelEvent: event => sendCancellation({ eventId: event.id }),
  };
}

/** An owner writes through the queue, and a curator through callables. */
export function useVenueWriter(venue: Venue): VenueWriter {
  const userId = useUserId();
  const ownerWriter = useOwnerWriter(venue);
  const curatorWriter = useCuratorWriter(venue.id);

  return isVenueOwner(venue, userId) ? ownerWriter : curatorWriter;
}
