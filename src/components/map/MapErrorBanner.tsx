import { useErrorMessage } from '../../hooks/i18n/useErrorMessage';
import type { MapVenues } from '../../hooks/map/useMapVenues';
import { ErrorBanner } from '../shell/ErrorBanner';
import { OfflineBanner } from '../shell/OfflineBanner';

/** Says that the venues in view are stored ones, which may be incomplete. */
export function MapErrorBanner({
  venues: { status, resource },
}: {
  venues: MapVenues;
}) {
  const getErrorMessage = useErrorMessage();
  if (status === 'failed' || !resource.errorReason) {
    return null;
  }
  return resource.errorReason === 'offline' ? (
    <OfflineBanner />
  ) : (
    <ErrorBanner
      message={getErrorMessage(resource.errorReason)}
      onRetry={resource.refresh}
    />
  );
}
