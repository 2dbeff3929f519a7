import type { User } from '../../../domain/auth/types';
import type { CodeReplacement } from '../../../domain/business/venueCode';
import { getVenueStatistics } from '../../../functions/src/business/getVenueStatistics';
import { replaceVenueCode } from '../../../functions/src/business/replaceVenueCode';
import { cancelCuratedEvent } from '../../../functions/src/curation/cancelCuratedEvent';
import { closeVenue } from '../../../functions/src/curation/closeVenue';
import { decideClaim } from '../../../functions/src/curation/decideClaim';
import { decideEdit } from '../../../functions/src/curation/decideEdit';
import { rejectVenue } from '../../../functions/src/curation/rejectVenue';
import { revokeClaim } from '../../../functions/src/curation/revokeClaim';
import { saveCityStamp } from '../../../functions/src/curation/saveCityStamp';
import { saveCuratedBarItem } from '../../../functions/src/curation/saveCuratedBarItem';
import { saveCuratedBean } from '../../../functions/src/curation/saveCuratedBean';
import { saveCuratedEvent } from '../../../functions/src/curation/saveCuratedEvent';
import { saveFestival } from '../../../functions/src/curation/saveFestival';
import { setChampionRecipe } from '../../../functions/src/curation/setChampionRecipe';
import { vetVenue } from '../../../functions/src/curation/vetVenue';
import { runAsCurator, storeUser } from '../../support/businessFactories';
import { runCallable } from '../../support/functions';
import { createVenue } from '../../support/venueFactories';

const OWNER_CALLABLES = { getVenueStatistics, replaceVenueCode };
const CURATOR_CALLABLES = {
  cancelCuratedEvent,
  closeVenue,
  decideClaim,
  decideEdit,
  rejectVenue,
  revokeClaim,
  saveCityStamp,
  saveCuratedBarItem,
  saveCuratedBean,
  saveCuratedEvent,
  saveFestival,
  setChampionRecipe,
  vetVenue,
};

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

describe.each(Object.entries({ ...OWNER_CALLABLES, ...CURATOR_CALLABLES }))(
  '%s',
  (_, callable) => {
    it('refuses a guest', async () => {
      await expect(runCallable(callable, null, request)).rejects.toMatchObject({
        details: { reason: 'signInRequired' },
      });
    });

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
  },
);

it.each(Object.entries(OWNER_CALLABLES))(
  '%s refuses a curator',
  async (_, callable) => {
    await expect(runAsCurator(callable, request)).rejects.toMatchObject({
      details: { reason: 'forbidden' },
    });
  },
);
