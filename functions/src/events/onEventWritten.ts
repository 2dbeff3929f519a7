import { isDeepStrictEqual } from 'node:util';
import { compact, uniq } from 'es-toolkit';
import type {
  CoffeeEvent,
  EventArea,
  EventSummary,
} from '../../../domain/events/types';
import { computeGeohash } from '../../../domain/shared/coordinates';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { firestore } from '../shared/admin';
import { defineTrigger } from '../shared/defineTrigger';
import { findDocument } from '../shared/documents';

function summarizeEvent({
  id,
  kind,
  lat,
  lon,
  startsAt,
  endsAt,
  status,
}: CoffeeEvent): EventSummary {
  return { id, kind, lat, lon, startsAt, endsAt, status };
}

function getEventAreaId(event: CoffeeEvent): string {
  return computeGeohash(event).slice(0, 1);
}

/** Makes the area agree with the event's current document, and drops the area's ended events. */
async function updateEventArea(areaId: string, eventId: string): Promise<void> {
  const reference = firestore.doc(`eventAreas/${areaId}`);
  await firestore.runTransaction(async transaction => {
    const area = await findDocument<EventArea>(reference.path, transaction);
    const event = await findDocument<CoffeeEvent>(
      `events/${eventId}`,
      transaction,
    );
    const events = [
      ...(area?.events ?? []).filter(({ id }) => id !== eventId),
      ...(event && getEventAreaId(event) === areaId
        ? [summarizeEvent(event)]
        : []),
    ];
    transaction.set(
      reference,
      encodeDocument({
        events: events.filter(({ endsAt }) => endsAt > Date.now()),
      }),
    );
  });
}

export const onEventWritten = defineTrigger<CoffeeEvent>(
  'events',
  async ({ documentId, before, after }) => {
    if (
      before &&
      after &&
      isDeepStrictEqual(summarizeEvent(before), summarizeEvent(after))
    ) {
      return;
    }
    for (const areaId of uniq(compact([before, after]).map(getEventAreaId))) {
      await updateEventArea(areaId, documentId);
    }
  },
);
