import type { Resource } from '../../hooks/data/resource';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useErrorMessage } from '../../hooks/i18n/useErrorMessage';
import { ErrorBanner } from '../shell/ErrorBanner';
import { OfflineBanner } from '../shell/OfflineBanner';

/** Says why a list may be outdated or incomplete: the phone is offline, or the last read failed. */
export function StaleListBanner({ resource }: { resource: Resource<unknown> }) {
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  if (isOnline && resource.errorReason) {
    return (
      <ErrorBanner
        message={getErrorMessage(resource.errorReason)}
        onRetry={resource.refresh}
      />
    );
  }
  return <OfflineBanner />;
}
