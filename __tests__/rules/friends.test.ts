import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import {
  buildWriteFields,
  createActor,
  PERMISSION_DENIED,
  seedDocument,
} from '../support/rules';

const READABLE_COLLECTIONS = ['friendLists', 'friendships', 'friendScans'];
const SECRET_COLLECTIONS = ['friendCodes', 'friendQrTokens'];

/** Names `userId` in every field that any of the friend rules tests. */
function buildDocumentOf(userId: string) {
  return {
    id: userId,
    userId,
    userA: 'another-user',
    userB: userId,
    userIds: ['another-user', userId],
  };
}

it.each(READABLE_COLLECTIONS)(
  'allows a user to read their own %s document',
  async collectionName => {
    const { user, firestore } = await createActor();
    await seedDocument(collectionName, buildDocumentOf(user.id));

    const snapshot = await getDoc(doc(firestore, collectionName, user.id));

    expect(snapshot.exists()).toBe(true);
  },
);

it.each(READABLE_COLLECTIONS)(
  "hides another user's %s document",
  async collectionName => {
    const { firestore } = await createActor();
    const { id } = await seedDocument(
      collectionName,
      buildDocumentOf('third-user'),
    );

    await expect(
      getDoc(doc(firestore, collectionName, id)),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  },
);

it.each(SECRET_COLLECTIONS)(
  'hides %s even from their owner',
  async collectionName => {
    const { user, firestore } = await createActor();
    await seedDocument(collectionName, buildDocumentOf(user.id));

    await expect(
      getDoc(doc(firestore, collectionName, user.id)),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  },
);

it.each([...READABLE_COLLECTIONS, ...SECRET_COLLECTIONS])(
  'rejects a client write to %s',
  async collectionName => {
    const { user, firestore } = await createActor();

    const result = setDoc(
      doc(firestore, collectionName, user.id),
      buildWriteFields(buildDocumentOf(user.id)),
    );

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  },
);

it('allows a user to list their own pending scans', async () => {
  const { user, firestore } = await createActor();
  await seedDocument('friendScans', buildDocumentOf(user.id));

  const { size } = await getDocs(
    query(
      collection(firestore, 'friendScans'),
      where('userIds', 'array-contains', user.id),
    ),
  );

  expect(size).toBe(1);
});
