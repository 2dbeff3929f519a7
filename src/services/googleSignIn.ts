export interface GoogleSignInService {
  /** Returns Google's id token, or `undefined` when the user cancels. */
  requestIdToken(): Promise<string | undefined>;
}
