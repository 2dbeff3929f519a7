import { object } from 'yup';
import { listFriends } from '../friends/friendLists';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';
import { listDocuments } from '../shared/documents';
import { OWNED_COLLECTIONS } from './personalCollections';

const EXPORTED_COLLECTIONS = {
  ...OWNED_COLLECTIONS,
  threadPosts: 'authorId',
  venueReviews: 'authorId',
  venues: 'userId',
};

export const exportAccountData = defineCallable({
  access: 'user',
  schema: object(),
  async handleCall(_input, { user, token }) {
    const collectionEntries = await Promise.all(
      Object.entries(EXPORTED_COLLECTIONS).map(async ([collection, field]) => [
        collection,
        await listDocuments(
          firestore.collection(collection).where(field, '==', user.id),
        ),
      ]),
    );
    return {
      user: {
        ...user,
        email: token.email ?? null,
        phoneNumber: token.phone_number ?? null,
      },
      friends: await listFriends(user.id),
      ...Object.fromEntries(collectionEntries),
    };
  },
});
