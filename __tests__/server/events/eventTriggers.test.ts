import { getEventInterestId } from '../../../domain/events/types';
import { onEventInterestWritten } from '../../../functions/src/events/onEventInterestWritten';
import { onEventWritten } from '../../../functions/src/events/onEventWritten';
import { findDocument } from '../../../functions/src/shared/documents';
import { listMatchingDocuments } from '../../support/database';
import { runTrigger } from '../../support/functions';
import { createMapEvent, writeAndTrigger } from '../../support/mapFactories';
import { createEvent } from '../../support/venueFactories';

async function listSummaries(eventId) {
  const areas = await listMatchingDocuments('eventAreas', {});
  return areas.flatMap(area => area.events).filter(({ id }) => id === eventId);
}

function updateEvent(event, fields) {
  return writeAndTrigger(onEventWritten, `events/${event.id}`, reference =>
    reference.update(fields),
  );
}

function markInterest(event, userId) {
  return writeAndTrigger(
    onEventInterestWritten,
    `eventInterests/${getEventInterestId(userId, event.id)}`,
    reference => reference.set({ userId, eventId: event.id }),
  );
}

it('keeps one summary of an event that moves to another area', async () => {
  const event = await createMapEvent({ lat: 70, lon: 20 });

  await runTrigger(
    onEventWritten,
    await updateEvent(event, { lat: -70, lon: 100 }),
  );

  expect(await listSummaries(event.id)).toMatchObject([
    { lat: -70, lon: 100, startsAt: event.startsAt },
  ]);
});

it('drops the summary of an ended event', async () => {
  const event = await createMapEvent();

  await updateEvent(event, { endsAt: new Date(0) });

  expect(await listSummaries(event.id)).toEqual([]);
});

it('counts each interested user once when a delivery repeats', async () => {
  const event = await createEvent();
  await markInterest(event, 'first-user');

  await runTrigger(
    onEventInterestWritten,
    await markInterest(event, 'second-user'),
  );

  expect(await findDocument(`events/${event.id}`)).toMatchObject({
    interestedCount: 2,
  });
});

it('lowers the count when an interest is deleted', async () => {
  const event = await createEvent();
  const { after } = await markInterest(event, 'first-user');

  await writeAndTrigger(onEventInterestWritten, after.ref.path, reference =>
    reference.delete(),
  );

  expect(await findDocument(`events/${event.id}`)).toMatchObject({
    interestedCount: 0,
  });
});
