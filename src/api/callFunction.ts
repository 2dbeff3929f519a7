import { httpsCallable } from 'firebase/functions';
import type { FirebaseClient } from './firebaseClient';

const CALL_TIMEOUT_MS = 30000;

export async function callFunction<Result = void>(
  client: FirebaseClient,
  name: string,
  request: object = {},
  timeoutMs = CALL_TIMEOUT_MS,
): Promise<Result> {
  const callable = httpsCallable<object, Result>(client.functions, name, {
    timeout: timeoutMs,
  });
  return (await callable(request)).data;
}
