import type { User } from '../../../domain/auth/types';
import type { CodeReplacement } from '../../../domain/business/venueCode';
import { getVenueStatistics } from '../../../functions/src/business/getVenueStatistics';
import { replaceVenueCode } from '../../../functions/src/business/replaceVenueCode';
import { runAsCurator, storeUser } from '../../support/businessFactories';
import { runCallable } from '../../support/functions';
import { createVenue } from '../../support/venueFactories';

const OWNER_CALLABLES = { getVenueStatistics, replaceVenueCode };

let user: User;
let otherOwner: User;
let request: CodeReplacement;

// Every call is refused, so no test changes these documents.
beforeAll(async () => {
  user = await storeUser();
  otherOwner = await storeUser({ role: 'owner' });
  await createVenue({ ownerIds: [otherOwner.id] });
  request = { venueId: (await createVenue()).id, version: 1 };
});

describe.each(Object.entries(OWNER_CALLABLES))('%s', (_, callable) => {
  it.each([
    ['a user', () => user],
    ['the owner of another venue', () => otherOwner],
    [
      'a former curator whose token still has the role',
      () => ({ ...user, role: 'curator' }),
    ],
  ])('refuses %s', async (_title, getCaller) => {
    await expect(
      runCallable(callable, getCaller(), request),
    ).rejects.toMatchObject({ details: { reason: 'forbidden' } });
  });
});

it.each(Object.entries(OWNER_CALLABLES))(
  '%s refuses a curator',
  async (_, callable) => {
    await expect(runAsCurator(callable, request)).rejects.toMatchObject({
      details: { reason: 'forbidden' },
    });
  },
);
