import '../../support/backend/isolatedProject';
import { cloneDeep, flattenObject, mapValues, zipObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import type { User } from '../../../domain/auth/types';
import {
  CURATOR_REQUESTS,
  PUBLIC_REQUESTS,
  USER_REQUESTS,
} from '../../support/backend/callableRequests';
import { CALLABLES } from '../../support/backend/exportedFunctions';
import { buildUser } from '../../support/buildUser';
import { storeUser } from '../../support/businessFactories';
import { runCallable } from '../../support/functions';
import { openInProcessMailbox } from '../../support/mailbox';

const SIGNED_IN_REQUESTS = { ...USER_REQUESTS, ...CURATOR_REQUESTS };
const REQUESTS = { ...PUBLIC_REQUESTS, ...SIGNED_IN_REQUESTS };
const REQUESTS_WITH_FIELDS = Object.entries(REQUESTS).filter(
  ([, request]) => Object.keys(request).length > 0,
);

let curator: User;
let owner: User;

// Every call by these two is refused, so no test changes their documents.
beforeAll(async () => {
  curator = await storeUser({ role: 'curator' });
  owner = await storeUser({ role: 'owner' });
});

/** Returns the refusal's reason, or `accepted`. An error without a reason fails the test. */
async function getOutcome(
  name: string,
  caller: User | null,
  data: unknown,
): Promise<string> {
  try {
    await runCallable(CALLABLES[name], caller, data);
    return 'accepted';
  } catch (error) {
    if (!error.details?.reason) {
      throw error;
    }
    return error.details.reason;
  }
}

it('has a request for every exported callable', () => {
  expect(Object.keys(REQUESTS).sort()).toEqual(Object.keys(CALLABLES).sort());
});

describe.each(Object.entries(REQUESTS))('%s', (name, request) => {
  it('passes a well-formed request to its handler', async () => {
    await openInProcessMailbox();
    const caller = await storeUser({ role: 'curator' });

    expect(await getOutcome(name, caller, request)).not.toBe('invalidInput');
  });

  it.each([
    ['text', 'text'],
    ['an array', [request]],
    ['a request of 1 MB', { ...request, padding: 'x'.repeat(1_000_000) }],
  ])('refuses %s', async (_title, data) => {
    expect(await getOutcome(name, curator, data)).toBe('invalidInput');
  });
});

describe.each(REQUESTS_WITH_FIELDS)('%s', (name, request) => {
  it.each([
    ['an object', { key: 'value' }],
    ['20,000 characters', 'x'.repeat(20_000)],
  ])('refuses %s in any field', async (_title, value) => {
    const fields = flattenObject(request);
    const fieldPaths = Object.keys(fields);

    const outcomes = await Promise.all(
      fieldPaths.map(fieldPath =>
        getOutcome(name, curator, set(cloneDeep(request), fieldPath, value)),
      ),
    );

    expect(zipObject(fieldPaths, outcomes)).toEqual(
      mapValues(fields, () => 'invalidInput'),
    );
  });
});

describe.each(Object.entries(SIGNED_IN_REQUESTS))('%s', (name, request) => {
  it('refuses a guest', async () => {
    expect(await getOutcome(name, null, request)).toBe('signInRequired');
  });
});

it.each(
  Object.entries(SIGNED_IN_REQUESTS).filter(([name]) => name !== 'ensureUser'),
)('%s refuses the token of a deleted account', async (name, request) => {
  const deletedUser = buildUser({ role: 'curator' });

  expect(await getOutcome(name, deletedUser, request)).toBe('signInRequired');
});

describe.each(Object.entries(CURATOR_REQUESTS))('%s', (name, request) => {
  it.each([
    ['a venue owner', () => owner],
    [
      'a former curator whose token still has the role',
      () => ({ ...owner, role: 'curator' }),
    ],
    ['a token without the role claim', () => ({ ...curator, role: 'user' })],
  ])('refuses %s', async (_title, getCaller) => {
    expect(await getOutcome(name, getCaller(), request)).toBe('forbidden');
  });
});

it('refuses an event time that Firestore cannot store', async () => {
  const { eventId, festival } = CURATOR_REQUESTS.saveFestival;
  const startsAt = Date.UTC(10000, 0);

  const outcome = await getOutcome('saveFestival', curator, {
    eventId,
    festival: { ...festival, startsAt, endsAt: startsAt + 1 },
  });

  expect(outcome).toBe('invalidInput');
});
