/** An expected failure. `reason` selects the message: `errors.<reason>` in any i18n namespace. */
export class AppError extends Error {
  readonly reason: string;

  constructor(reason: string, options?: ErrorOptions) {
    super(`The operation failed with the reason ${reason}`, options);
    this.reason = reason;
  }
}

export const UNKNOWN_REASON = 'unknown';

const REASON_BY_FIREBASE_CODE: Record<string, string> = {
  unavailable: 'unreachable',
  'deadline-exceeded': 'timeout',
  'permission-denied': 'forbidden',
  // The SDK reports a lost connection and a crashed function with the same code.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'signInRequired',
  'auth/network-request-failed': 'unreachable',
  'auth/too-many-requests': 'rateLimited',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/user-disabled': 'accountDisabled',
  'auth/credential-already-in-use': 'googleAccountInUse',
  'auth/account-exists-with-different-credential': 'emailInUse',
};

/** Returns the reason of an `AppError`, a callable's refusal or a Firebase SDK error. */
export function getErrorReason(error: unknown): string {
  const { reason, details, code } = (error ?? {}) as {
    reason?: string;
    details?: { reason?: string };
    code?: string;
  };
  return (
    reason ??
    details?.reason ??
    REASON_BY_FIREBASE_CODE[code ?? ''] ??
    UNKNOWN_REASON
  );
}

export function isConnectionError(error: unknown): boolean {
  return ['offline', 'unreachable', 'timeout'].includes(getErrorReason(error));
}
