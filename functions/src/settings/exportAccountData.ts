import { omit } from 'es-toolkit';
import { object } from 'yup';
import type { Venue } from '../../../domain/venues/types';
import { listPasskeySummaries } from '../auth/storedPasskeys';
import { listFriends } from '../friends/friendLists';
import { defineCallable } from '../shared/defineCallable';
import { listDocuments } from '../shared/documents';
import { OWNED_COLLECTIONS, queryByField } from './personalCollections';

const EXPORTED_COLLECTIONS = {
  ...OWNED_COLLECTIONS,
  threadPosts: 'authorId',
  venueReviews: 'authorId',
};

/** `ownerIds` names other users. */
async function listSubmittedVenues(userId: string) {
  const venues = await listDocuments<Venue>(
    queryByField('venues', 'userId', userId),
  );
  return venues.map(venue => omit(venue, ['ownerIds']));
}

export const exportAccountData = defineCallable({
  access: 'user',
  schema: object(),
  // The whole journal is in memory at once, as snapshots and as JSON.
  options: { memory: '1GiB' },
  async handleCall(_input, { user, token }) {
    const collectionEntries = await Promise.all(
      Object.entries(EXPORTED_COLLECTIONS).map(async ([collection, field]) => [
        collection,
        await listDocuments(queryByField(collection, field, user.id)),
      ]),
    );
    return {
      user: {
        ...user,
        email: token.email ?? null,
        phoneNumber: token.phone_number ?? null,
      },
      passkeys: await listPasskeySummaries(user.id),
      friends: await listFriends(user.id),
      venues: await listSubmittedVenues(user.id),
      ...Object.fromEntries(collectionEntries),
    };
  },
});
