import { FirebaseAuthError } from 'firebase-admin/auth';

/** A `catch` handler that turns Auth's "user not found" into undefined. */
export function ignoreMissingAuthUser(error: unknown): undefined {
  if (
    error instanceof FirebaseAuthError &&
    error.code === 'auth/user-not-found'
  ) {
    return undefined;
  }
  throw error;
}
