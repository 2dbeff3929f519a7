import { randomUUID } from 'node:crypto';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type {
  CallableFunction,
  CallableRequest,
} from 'firebase-functions/https';
import { httpsCallable } from 'firebase/functions';
import type { User } from '../../domain/auth/types';
import type { FirebaseClient } from '../../src/api/firebaseClient';
import type { defineTrigger } from '../../functions/src/shared/defineTrigger';
import '../../dev/emulators/retryAbortedTransactions';

type Trigger = ReturnType<typeof defineTrigger>;

/**
 * Runs `callable` in this process against the emulators, as `user` or, with null, as a guest.
 * The functions emulator runs one call at a time; these calls can overlap.
 */
export function runCallable<Result>(
  callable: CallableFunction<unknown, Promise<Result>>,
  user: Pick<User, 'id' | 'role'> | null,
  data: unknown,
  claims: object = {},
  callerAddress: string = randomUUID(),
): Promise<Result> {
  const token = {
    role: user?.role,
    auth_time: Math.floor(Date.now() / 1000),
    ...claims,
  };
  const request = {
    data,
    auth: user ? { uid: user.id, token } : undefined,
    rawRequest: { headers: {}, ip: callerAddress },
  };
  return callable.run(request as CallableRequest<unknown>);
}

/** Delivers a document change to `trigger` in this process, as a repeated delivery would. */
export async function runTrigger(
  trigger: Trigger,
  change: { before: DocumentSnapshot; after: DocumentSnapshot },
): Promise<void> {
  await trigger.run({ data: change } as Parameters<Trigger['run']>[0]);
}

/** Calls the function `name` over HTTP, through the functions emulator. */
export async function callOverHttp<Result>(
  client: FirebaseClient,
  name: string,
  data: unknown,
): Promise<Result> {
  return (await httpsCallable<unknown, Result>(client.functions, name)(data))
    .data;
}
