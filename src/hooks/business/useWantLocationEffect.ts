import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { roundWantLocation } from '../../../domain/business/wantAlerts';
import { useServices } from '../../context/ServicesContext';
import { WANTED_BEANS } from '../../store/matching/collections';
import { useUserId } from '../auth/useUserId';
import { useEnqueueWrite } from '../data/useEnqueueWrite';
import { useSyncedCollection } from '../data/useSyncedCollection';
import { useIsOnline } from '../device/useIsOnline';
import { useReferencePosition } from '../map/useReferencePosition';
import { useLatestCallback } from '../useLatestCallback';

/**
 * Sends the user's rounded position, or their chosen city, while they have a wanted bean.
 * The server deletes it with their last wanted bean.
 */
export function useWantLocationEffect(): void {
  const { t } = useTranslation('business');
  const { crashReporter } = useServices();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const enqueueWrite = useEnqueueWrite();
  const hasWantedBean = Boolean(useSyncedCollection(WANTED_BEANS).data?.length);
  const position = useReferencePosition();
  const location = position && roundWantLocation(position);

  const sendLocation = useLatestCallback(() => {
    if (userId && location) {
      enqueueWrite({
        collection: 'wantLocations',
        documentId: userId,
        operation: 'set',
        fields: { userId, ...location },
        summary: { title: t('wantLocation') },
      }).catch(crashReporter.reportError);
    }
  });

  useEffect(() => {
    if (hasWantedBean && isOnline) {
      sendLocation();
    }
  }, [
    hasWantedBean,
    isOnline,
    userId,
    location?.lat,
    location?.lon,
    sendLocation,
  ]);
}
