import {
  clearDatabase,
  dumpDatabase,
} from '../../support/backend/isolatedProject';
import { uniq } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { User } from '../../../domain/auth/types';
import type { Venue } from '../../../domain/venues/types';
import { updateWantSubscription } from '../../../functions/src/business/wantSubscriptions';
import { deleteAccount } from '../../../functions/src/settings/deleteAccount';
import { firestore } from '../../../functions/src/shared/admin';
import type { ClientDocuments } from '../../support/backend/clientDocuments';
import {
  deliverChanges,
  TRIGGERS,
  type Change,
} from '../../support/backend/exportedFunctions';
import { storeClientDocuments } from '../../support/backend/storeClientDocuments';
import { storeUser } from '../../support/businessFactories';
import { rateOnSite } from '../../support/checkIn/checkInFactories';
import { storeFriendship } from '../../support/friendFactories';
import { runCallable, runTrigger } from '../../support/functions';
import { createVenue } from '../../support/venueFactories';

type DocumentWriter = (reference: DocumentReference) => Promise<unknown>;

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

async function applyWrite(
  path: string,
  writeDocument: DocumentWriter,
): Promise<Change> {
  const reference = firestore.doc(path);
  const before = await reference.get();
  await writeDocument(reference);
  return { before, after: await reference.get() };
}

function applyUpdate(path: string, changes: object): Promise<Change> {
  return applyWrite(path, reference => reference.update(changes));
}

function selectCreation(collection: keyof ClientDocuments) {
  return ({ documents }: Fixture) =>
    readCreation(`${collection}/${documents[collection].id}`);
}

/** Delivers the creation of the fixture's document in `collection`, and then applies `writeDocument` to it. */
function selectLaterWrite(
  collection: keyof ClientDocuments,
  writeDocument: DocumentWriter,
) {
  return async ({ documents }: Fixture) => {
    const path = `${collection}/${documents[collection].id}`;
    await deliverChanges([await readCreation(path)]);
    return applyWrite(path, writeDocument);
  };
}

function deleteDocument(reference: DocumentReference): Promise<unknown> {
  return reference.delete();
}

async function writeTombstone(reference: DocumentReference): Promise<unknown> {
  const userId = (await reference.get()).get('userId');
  return reference.set({ userId, isTombstone: true });
}

function deletePost(reference: DocumentReference): Promise<unknown> {
  return reference.update({ body: '', isDeleted: true });
}

/** Returns the id of the visit and of its review. */
async function rateVenue({ user, venue }: Fixture): Promise<string> {
  return (await rateOnSite(user, venue)).visit.id;
}

/** Changes that make a trigger write. A key is the trigger, followed by the kind of a further change. */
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

  'countThreadPost deletion': selectLaterWrite('threadPosts', deletePost),
  'onBarItemWritten deletion': selectLaterWrite('barItems', deleteDocument),
  'onBrewEntryWritten deletion': selectLaterWrite(
    'brewEntries',
    writeTombstone,
  ),
  'onEventInterestWritten deletion': selectLaterWrite(
    'eventInterests',
    deleteDocument,
  ),
  'onEventWritten cancellation': selectLaterWrite('events', reference =>
    reference.update({ status: 'cancelled' }),
  ),
  'onThreadPostWritten deletion': selectLaterWrite('threadPosts', deletePost),
  async 'onVenueWritten closure'({ venue }) {
    await deliverChanges([await readCreation(`venues/${venue.id}`)]);
    return applyUpdate(`venues/${venue.id}`, { status: 'closed' });
  },
  'onWantLocationWritten deletion': selectLaterWrite(
    'wantLocations',
    deleteDocument,
  ),
  'onWantedBeanWritten deletion': selectLaterWrite('wanted', writeTombstone),
};

function getTriggerName(changeName: string): string {
  return changeName.split(' ')[0];
}

afterEach(clearDatabase);

it('has a change for every exported trigger', () => {
  const triggerNames = uniq(Object.keys(CHANGES).map(getTriggerName));

  expect(triggerNames.sort()).toEqual(Object.keys(TRIGGERS).sort());
});

it.each(Object.entries(CHANGES))(
  '%s changes the database on the first delivery only',
  async (changeName, prepareChange) => {
    const trigger = TRIGGERS[getTriggerName(changeName)];
    const change = await prepareChange(await createFixture());
    const initialState = await dumpDatabase();

    await runTrigger(trigger, change);
    const firstState = await dumpDatabase();
    await runTrigger(trigger, change);

    expect(firstState).not.toEqual(initialState);
    expect(await dumpDatabase()).toEqual(firstState);
  },
);
