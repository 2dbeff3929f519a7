import type { CheckInRequest } from '../../../domain/checkIn/schemas';
import type { CheckInResult } from '../../../domain/checkIn/types';
import { sendCheckIn } from '../../api/checkIn';
import { useServices } from '../../context/ServicesContext';
import { AppError } from '../../utils/errors';
import { useServerCall } from '../data/useServerCall';
import { useIsOnline } from '../device/useIsOnline';
import { usePermission } from '../device/usePermission';

export const VISIT_COLLECTIONS = ['visits', 'stamps', 'venueReviews'];

/** Returns a function that checks in from an uncached, precise position. */
export function useSendCheckIn(): (
  request: Omit<CheckInRequest, 'position'>,
) => Promise<CheckInResult> {
  const { location } = useServices();
  const locationPermission = usePermission('location');
  const isOnline = useIsOnline();
  const callCheckIn = useServerCall(sendCheckIn, VISIT_COLLECTIONS);

  return async request => {
    // A precise fix can take many seconds, so the connection is checked before it.
    if (!isOnline) {
      throw new AppError('offline');
    }
    if ((await locationPermission.request()) !== 'granted') {
      throw new AppError('locationDenied');
    }
    const position = await location
      .getPosition({ isPrecise: true })
      .catch((cause: unknown) => {
        throw new AppError('noPosition', { cause });
      });
    return callCheckIn({ ...request, position });
  };
}
