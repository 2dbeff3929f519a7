import {
  clearDatabase,
  dumpDatabase,
} from '../../support/backend/isolatedProject';
import type { User } from '../../../domain/auth/types';
import type { Venue } from '../../../domain/venues/types';
import { updateWantSubscription } from '../../../functions/src/business/wantSubscriptions';
import { deleteAccount } from '../../../functions/src/settings/deleteAccount';
import { firestore } from '../../../functions/src/shared/admin';
import type { ClientDocuments } from '../../support/backend/clientDocuments';
import { TRIGGERS, type Change } from '../../support/backend/exportedFunctions';
import { storeClientDocuments } from '../../support/backend/storeClientDocuments';
import { storeUser } from '../../support/businessFactories';
import { rateOnSite } from '../../support/checkIn/checkInFactories';
import { storeFriendship } from '../../support/friendFactories';
import { runCallable, runTrigger } from '../../support/functions';
import { createVenue } from '../../support/venueFactories';

/** Stored documents for which no trigger has run. */
interface Fixture {
  user: User;
  venue: Venue;
  documents: ClientDocuments;
}

async function createFixture(): Promise<Fixture> {
  const [user, friend, venue] = await Promise.all([
    storeUser(),
    storeUser(),
    createVenue(),
  ]);
  await storeFriendship(user, friend);
  return {
    user,
    venue,
    documents: await storeClientDocuments(user, venue, friend),
  };
}

async function readCreation(path: string): Promise<Change> {
  const reference = firestore.doc(path);
  return {
    before: await reference.parent.doc().get(),
    after: await reference.get(),
  };
}

async function applyUpdate(path: string, changes: object): Promise<Change> {
  const reference = firestore.doc(path);
  const before = await reference.get();
  await reference.update(changes);
  return { before, after: await reference.get() };
}

function selectCreation(collection: keyof ClientDocuments) {
  return ({ documents }: Fixture) =>
    readCreation(`${collection}/${documents[collection].id}`);
}

/** Returns the id of the visit and of its review. */
async function rateVenue({ user, venue }: Fixture): Promise<string> {
  return (await rateOnSite(user, venue)).visit.id;
}

/** For each trigger, a change that makes it write. */
const CHANGES: Record<string, (fixture: Fixture) => Promise<Change>> = {
  countReview: async fixture =>
    readCreation(`venueReviews/${await rateVenue(fixture)}`),
  countThreadPost: selectCreation('threadPosts'),
  countVisit: async fixture =>
    readCreation(`visits/${await rateVenue(fixture)}`),
  async onAccountDeletionRequested({ user }) {
    await runCallable(deleteAccount, user, { shouldEraseText: true });
    return readCreation(`accountDeletions/${user.id}`);
  },
  async onBarItemActive({ user, documents }) {
    await updateWantSubscription(user.id, documents.wanted.id);
    return readCreation(`barItems/${documents.barItems.id}`);
  },
  onBarItemWritten: selectCreation('barItems'),
  onBeanRated: selectCreation('beanRatings'),
  onBlockWritten: selectCreation('blocks'),
  onBrewEntryWritten: selectCreation('brewEntries'),
  onEventInterestWritten: selectCreation('eventInterests'),
  onEventWritten: selectCreation('events'),
  onRecipeWritten: selectCreation('recipes'),
  onReportWritten: selectCreation('reports'),
  onReviewModerated: async fixture =>
    applyUpdate(`venueReviews/${await rateVenue(fixture)}`, {
      status: 'hidden',
    }),
  onThreadPostWritten: selectCreation('threadPosts'),
  onUserRenamed: ({ user }) =>
    applyUpdate(`users/${user.id}`, { displayName: 'New Name' }),
  async onVenueOwnersChanged(fixture) {
    await rateVenue(fixture);
    return applyUpdate(`venues/${fixture.venue.id}`, {
      ownerIds: [fixture.user.id],
    });
  },
  onVenueWritten: ({ venue }) => readCreation(`venues/${venue.id}`),
  onWantLocationWritten: selectCreation('wantLocations'),
  onWantedBeanWritten: selectCreation('wanted'),
};

afterEach(clearDatabase);

it('has a change for every exported trigger', () => {
  expect(Object.keys(CHANGES).sort()).toEqual(Object.keys(TRIGGERS).sort());
});

it.each(Object.entries(CHANGES))(
  '%s changes the database on the first delivery only',
  async (name, prepareChange) => {
    const change = await prepareChange(await createFixture());
    const initialState = await dumpDatabase();

    await runTrigger(TRIGGERS[name], change);
    const firstState = await dumpDatabase();
    await runTrigger(TRIGGERS[name], change);

    expect(firstState).not.toEqual(initialState);
    expect(await dumpDatabase()).toEqual(firstState);
  },
);
