import { TimeoutError, withTimeout } from 'es-toolkit';
import { AppError } from './errors';

/** Rejects with the reason `timeout` after `timeoutMs`. `operation` is not cancelled. */
export async function runWithTimeout<Result>(
  operation: () => Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  try {
    return await withTimeout(operation, timeoutMs);
  } catch (error) {
    throw error instanceof TimeoutError ? new AppError('timeout') : error;
  }
}
