import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

/** Creates a callable's error. The app selects its message by `details.reason`. */
export function createRefusal(
  code: FunctionsErrorCode,
  reason: string,
  message: string,
): HttpsError {
  return new HttpsError(code, message, { reason });
}
