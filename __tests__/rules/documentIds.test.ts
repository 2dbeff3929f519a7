import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { buildClientDocuments } from '../support/backend/clientDocuments';
import {
  buildWriteFields,
  createActor,
  PERMISSION_DENIED,
} from '../support/rules';
import { createThread } from '../support/threadActors';
import { buildReport } from '../support/threadBuilders';

function createDocument(firestore, collectionName: string, document) {
  return setDoc(doc(firestore, collectionName, document.id), {
    ...buildWriteFields(document),
    ...('createdAt' in document && { createdAt: serverTimestamp() }),
  });
}

// Reports, callables and Miles events refer to these documents by id.
describe.each([
  'beans',
  'brewEntries',
  'events',
  'recipes',
  'threadPosts',
  'venueEdits',
])('the id of a new document in %s', collectionName => {
  async function createWithId(id: string) {
    const { owner, author, venue } = await createThread();
    const documents = buildClientDocuments(owner.user, venue, author.user);
    return createDocument(owner.firestore, collectionName, {
      ...documents[collectionName],
      id,
    });
  }

  it('may have 100 characters', async () => {
    await expect(createWithId('a'.repeat(100))).resolves.toBeUndefined();
  });

  it.each([
    ['101 characters', 'a'.repeat(101)],
    ['a space', 'two words'],
  ])('may not have %s', async (_title, id) => {
    await expect(createWithId(id)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

it('refuses a reference to a reserved id, which no trigger could read', async () => {
  const { user, firestore } = await createActor();
  const report = buildReport({ userId: user.id, contentId: '__post__' });

  await expect(
    createDocument(firestore, 'reports', report),
  ).rejects.toMatchObject(PERMISSION_DENIED);
});
