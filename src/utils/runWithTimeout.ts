import { AppError } from './errors';

/** Rejects with the reason `timeout` after `timeoutMs`. `operation` is not cancelled. */
export async function runWithTimeout<Result>(
  operation: () => Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  // Unlike es-toolkit's `withTimeout`, this leaves no timer running after the operation.
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new AppError('timeout')), timeoutMs);
  });
  try {
    return await Promise.race([operation(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
