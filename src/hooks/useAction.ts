import { useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSnackbar } from '../context/SnackbarContext';
import { getErrorReason, UNKNOWN_REASON } from '../utils/errors';
import { useErrorMessage } from './i18n/useErrorMessage';
import { useLatestCallback } from './useLatestCallback';

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. A call is ignored while the previous one is running. */
  run(...args: Arguments): Promise<void>;
  isRunning: boolean;
  errorReason: string | undefined;
  errorMessage: string | undefined;
}

/**
 * Tracks an asynchronous user action. A failure shows in a snackbar or, with `isErrorInline`,
 * wherever the caller renders `errorMessage`.
 */
export function useAction<Arguments extends unknown[]>(
  performAction: (...args: Arguments) => Promise<unknown>,
  { isErrorInline = false } = {},
): Action<Arguments> {
  const { crashReporter } = useServices();
  const { showSnackbar } = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorReason, setErrorReason] = useState<string>();

  const run = useLatestCallback(async (...args: Arguments) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorReason(undefined);
    try {
      await performAction(...args);
    } catch (error) {
      const reason = getErrorReason(error);
      setErrorReason(reason);
      if (reason === UNKNOWN_REASON) {
        crashReporter.reportError(error);
      }
      if (!isErrorInline) {
        showSnackbar({ message: getErrorMessage(reason) });
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  });

  return {
    run,
    isRunning,
    errorReason,
    errorMessage: errorReason && getErrorMessage(errorReason),
  };
}
