import { skipToken } from '@reduxjs/toolkit/query';
import type { User } from '../../../domain/auth/types';
import {
  getEventInterestId,
  type CoffeeEvent,
  type EventInterest,
} from '../../../domain/events/types';
import { useGetEventInterestsQuery } from '../../store/events/eventsApi';
import type { Overlaid } from '../../store/writeQueue/overlay';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useUserId } from '../auth/useUserId';
import type { Resource } from '../data/resource';
import { useEnqueueWrite } from '../data/useEnqueueWrite';
import { useOverlaidList } from '../data/useOverlay';
import { useStoredRead } from '../data/useStoredRead';
import { useAction } from '../useAction';

const COLLECTION = 'eventInterests';

/** Stays in the loading state for a guest. */
export function useEventInterests(): Resource<Overlaid<EventInterest>[]> {
  const userId = useUserId();
  return useOverlaidList(
    useStoredRead(useGetEventInterestsQuery(userId ?? skipToken)),
    COLLECTION,
  );
}

export function useEventInterest(event: CoffeeEvent) {
  const enqueueWrite = useEnqueueWrite();
  const interest = useEventInterests().data?.find(
    ({ eventId }) => eventId === event.id,
  );

  const saveAction = useAction((user: User, isInterested: boolean) => {
    const target = {
      collection: COLLECTION,
      documentId: getEventInterestId(user.id, event.id),
      summary: { title: event.title },
    };
    const fields = {
      userId: user.id,
      eventId: event.id,
      createdAt: Date.now(),
    };
    return enqueueWrite(
      isInterested
        ? {
            ...target,
            operation: 'set',
            fields,
            serverTimeFields: ['createdAt'],
          }
        : { ...target, operation: 'delete' },
    );
  });

  return { interest, setIsInterested: useRequireSignIn(saveAction.run) };
}
