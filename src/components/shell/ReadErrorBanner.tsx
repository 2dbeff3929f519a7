import type { Resource } from '../../hooks/data/resource';
import { useErrorMessage } from '../../hooks/i18n/useErrorMessage';
import { ErrorBanner } from './ErrorBanner';
import { OfflineBanner } from './OfflineBanner';

/** Says why the data of `resource` may be stale or incomplete: the phone is offline, or the last read failed. */
export function ReadErrorBanner({
  resource: { errorReason, refresh },
}: {
  resource: Resource<unknown>;
}) {
  const getErrorMessage = useErrorMessage();

  return errorReason === undefined || errorReason === 'offline' ? (
    <OfflineBanner />
  ) : (
    <ErrorBanner message={getErrorMessage(errorReason)} onRetry={refresh} />
  );
}
