import type { UserNotification } from '../../../domain/notifications/types';
import { selectBeansById } from '../../store/beans/beanCatalog';
import { useAppSelector } from '../../store/hooks';
import { useVenueCaches } from '../map/useVenueCaches';

/** Returns the stored bean and venue that `notification` names, without a network read. */
export function useNotificationSubject(notification: UserNotification) {
  const beansById = useAppSelector(selectBeansById);
  const { cachedVenues } = useVenueCaches();

  return {
    bean:
      notification.kind === 'wantAlert'
        ? beansById.get(notification.beanId)
        : undefined,
    venue: cachedVenues.find(({ id }) => id === notification.venueId),
  };
}
