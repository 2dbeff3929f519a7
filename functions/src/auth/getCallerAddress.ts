import type { CallableRequest } from 'firebase-functions/https';

/** Returns the IP address that Google's front end appended; the caller controls any earlier entries. */
export function getCallerAddress({ rawRequest }: CallableRequest): string {
  const forwardedFor = String(
    rawRequest.headers['x-forwarded-for'] ?? rawRequest.ip,
  );
  return forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
}
