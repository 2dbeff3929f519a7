import type { Action } from '../../hooks/useAction';
import { isConnectionError, UNKNOWN_REASON } from '../../utils/errors';
import { ErrorBanner } from '../shell/ErrorBanner';

interface AuthErrorBannerProps {
  failure: Pick<Action<[]>, 'errorReason' | 'errorMessage'>;
  onRetry: () => void;
}

/** Offers Retry unless the server refused the request, which it would do again. */
export function AuthErrorBanner({ failure, onRetry }: AuthErrorBannerProps) {
  const { errorReason: reason, errorMessage } = failure;
  const isRetryable =
    reason === UNKNOWN_REASON || isConnectionError({ reason });

  return (
    <ErrorBanner
      message={errorMessage}
      onRetry={isRetryable ? onRetry : undefined}
    />
  );
}
