import type { GoogleSignInService } from '../../src/services/googleSignIn';

interface FakeGoogleSignIn extends GoogleSignInService {
  /** The chosen account or the error to throw; `undefined` is a cancellation. */
  result: { email: string; name: string } | Error | undefined;
}

export function createFakeGoogleSignIn(): FakeGoogleSignIn {
  const googleSignIn: FakeGoogleSignIn = {
    result: { email: 'google@peaberry.test', name: 'Greta Lindqvist' },
    async requestIdToken() {
      const { result } = googleSignIn;
      if (result instanceof Error) {
        throw result;
      }
      // The Auth emulator accepts unsigned JSON claims in place of a JWT.
      return (
        result &&
        JSON.stringify({ ...result, sub: result.email, email_verified: true })
      );
    },
  };
  return googleSignIn;
}
