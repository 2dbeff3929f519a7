import {
  deleteDoc,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { getEventLocation } from '../../domain/events/schemas';
import { getEventInterestId } from '../../domain/events/types';
import {
  PERMISSION_DENIED,
  buildWriteFields,
  createActor,
  seedDocument,
} from '../support/rules';
import { buildEvent } from '../support/venueBuilders';
import { createVenueOwner } from '../support/venueRules';

describe('events', () => {
  function setEvent(firestore, venue, overrides = {}) {
    const event = buildEvent({ ...getEventLocation(venue), ...overrides });
    return setDoc(doc(firestore, 'events', event.id), buildWriteFields(event));
  }

  async function updateEvent(firestore, venue, fields) {
    const event = await seedDocument(
      'events',
      buildEvent({ ...getEventLocation(venue), interestedCount: 3 }),
    );
    return updateDoc(
      doc(firestore, 'events', event.id),
      buildWriteFields(fields),
    );
  }

  it('lets an owner create an event at their venue', async () => {
    const { firestore, venue } = await createVenueOwner();

    await expect(setEvent(firestore, venue)).resolves.toBeUndefined();
  });

  it.each([{ title: 'Late cupping' }, { status: 'cancelled' }])(
    'lets an owner write %j',
    async fields => {
      const { firestore, venue } = await createVenueOwner();

      await expect(
        updateEvent(firestore, venue, fields),
      ).resolves.toBeUndefined();
    },
  );

  it.each([
    ['other coordinates', { lat: 89 }],
    ['no venue', { venueId: null }],
    ['an interested count', { interestedCount: 50 }],
    ['an unknown kind', { kind: 'party' }],
    ['an end before its start', { endsAt: 0 }],
    ['a duration over 31 days', { endsAt: Date.UTC(2100, 0) }],
    ['a description of 2,001 characters', { description: 'x'.repeat(2001) }],
  ])('rejects a new event with %s', async (_, overrides) => {
    const { firestore, venue } = await createVenueOwner();

    await expect(setEvent(firestore, venue, overrides)).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });

  it('rejects an event at a closed venue', async () => {
    const { firestore, venue } = await createVenueOwner({ status: 'closed' });

    await expect(setEvent(firestore, venue)).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });

  it('rejects an owner changing interestedCount', async () => {
    const { firestore, venue } = await createVenueOwner();

    await expect(
      updateEvent(firestore, venue, { interestedCount: 50 }),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('eventInterests', () => {
  async function markInterest(overrides = {}) {
    const { user, firestore } = await createActor();
    const event = await seedDocument('events', buildEvent());
    const interest = {
      userId: user.id,
      eventId: event.id,
      createdAt: serverTimestamp(),
      ...overrides,
    };
    const reference = doc(
      firestore,
      'eventInterests',
      interest.id ?? getEventInterestId(interest.userId, interest.eventId),
    );
    await setDoc(reference, buildWriteFields(interest));
    return reference;
  }

  it('lets a user repeat the deletion of their interest', async () => {
    const reference = await markInterest();
    await deleteDoc(reference);

    await expect(deleteDoc(reference)).resolves.toBeUndefined();
  });

  it.each([
    { userId: 'other-user' },
    { eventId: 'missing' },
    { id: 'second-interest' },
  ])('rejects %j', async overrides => {
    await expect(markInterest(overrides)).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });

  it('does not reveal that another user has no interest', async () => {
    const { firestore } = await createActor();

    await expect(
      getDoc(doc(firestore, 'eventInterests/other-user_event')),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
