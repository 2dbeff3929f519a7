import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import { ValidationError, type Schema } from 'yup';
import type { User } from '../../../domain/auth/types';
import { createRefusal } from './createRefusal';
import { findLiveUser } from './findLiveUser';

/** In characters of JSON. A passkey assertion has up to about 82,000. */
const DEFAULT_MAX_REQUEST_LENGTH = 100_000;

type Authentication = NonNullable<CallableRequest['auth']>;
type Callable<Result> = CallableFunction<unknown, Promise<Result>>;

export interface Caller {
  user: User;
  token: Authentication['token'];
}

async function validateInput<Input>(
  schema: Schema<Input>,
  data: unknown,
  maxLength = DEFAULT_MAX_REQUEST_LENGTH,
): Promise<Input> {
  const input = data ?? {};
  if (JSON.stringify(input).length > maxLength) {
    throw createRefusal(
      'invalid-argument',
      'invalidInput',
      `data exceeds ${maxLength} characters`,
    );
  }
  try {
    return await schema.validate(input, { stripUnknown: true });
  } catch (error) {
    // yup's string transforms throw a TypeError when a field holds an object or an array.
    if (error instanceof ValidationError || error instanceof TypeError) {
      const path = error instanceof ValidationError && error.path;
      throw createRefusal(
        'invalid-argument',
        'invalidInput',
        `${path || 'data'} is invalid`,
      );
    }
    throw error;
  }
}

export function requireAuthentication(
  request: CallableRequest,
): Authentication {
  if (!request.auth) {
    throw createRefusal(
      'unauthenticated',
      'signInRequired',
      'request.auth is missing',
    );
  }
  return request.auth;
}

async function requireCaller(request: CallableRequest): Promise<Caller> {
  const { uid, token } = requireAuthentication(request);
  const user = await findLiveUser(uid);
  if (!user || token.auth_time < user.minAuthTimeS) {
    throw createRefusal(
      'unauthenticated',
      'signInRequired',
      'the account is deleted or the session is revoked',
    );
  }
  return { user, token };
}

/** Defines a callable for signed-in users with a live `users` document, or for curators only. */
export function defineCallable<Input, Result>(definition: {
  access: 'user' | 'curator';
  schema: Schema<Input>;
  options?: CallableOptions<unknown>;
  /** In characters of JSON. */
  maxRequestLength?: number;
  handleCall(input: Input, caller: Caller): Promise<Result>;
}): Callable<Result> {
  return onCall(definition.options ?? {}, async request => {
    const caller = await requireCaller(request);
    // A revoked claim stays in the token for up to an hour, so the document must agree.
    const isCurator =
      caller.token.role === 'curator' && caller.user.role === 'curator';
    if (definition.access === 'curator' && !isCurator) {
      throw createRefusal(
        'permission-denied',
        'forbidden',
        'the role claim must be curator',
      );
    }
    return definition.handleCall(
      await validateInput(
        definition.schema,
        request.data,
        definition.maxRequestLength,
      ),
      caller,
    );
  });
}

/** Defines a callable that needs no account. */
export function definePublicCallable<Input, Result>(definition: {
  schema: Schema<Input>;
  options?: CallableOptions<unknown>;
  handleCall(input: Input, request: CallableRequest<unknown>): Promise<Result>;
}): Callable<Result> {
  return onCall(
    definition.options ?? {},
    async (request: CallableRequest<unknown>) =>
      definition.handleCall(
        await validateInput(definition.schema, request.data),
        request,
      ),
  );
}
