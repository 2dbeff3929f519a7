import { pickBy, uniq } from 'es-toolkit';
import {
  Bytes,
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  type Firestore,
} from 'firebase/firestore';
import type { User } from '../../domain/auth/types';
import { buildClientDocuments } from '../support/backend/clientDocuments';
import { listCollectionNames } from '../support/backend/sourceFiles';
import {
  buildWriteFields,
  createActor,
  getGuestFirestore,
  PERMISSION_DENIED,
  removeDocument,
  seedDocument,
} from '../support/rules';
import { createPostingActor } from '../support/threadActors';
import { buildTestVenue } from '../support/venueBuilders';
import { createVenueOwner } from '../support/venueRules';
import {
  ACCESS_TABLE,
  ACTOR_NAMES,
  type AccessRow,
  type ActorName,
} from './accessTable';

let actors: Record<ActorName, { user?: User; firestore: Firestore }>;

beforeAll(async () => {
  actors = {
    guest: { firestore: getGuestFirestore() },
    otherUser: await createPostingActor(),
    documentOwner: await createPostingActor(),
    venueOwner: await createPostingActor({ role: 'owner' }),
    otherVenueOwner: await createVenueOwner(),
    curator: await createActor({ role: 'curator' }),
  };
});

function getCollectionName(rowName: string): string {
  return rowName.split(' ')[0];
}

/** Returns a document of `collectionName`, after storing the venue, bean and event that it may refer to. */
async function prepareDocument(collectionName: string) {
  const { user } = actors.documentOwner;
  const venue = buildTestVenue({
    userId: user.id,
    ownerIds: [actors.venueOwner.user.id],
  });
  const documents = {
    ...buildClientDocuments(user, venue, actors.otherUser.user),
    users: user,
    venues: venue,
  };
  await Promise.all(
    ['venues', 'beans', 'events'].map(name =>
      seedDocument(name, documents[name]),
    ),
  );
  const ids = { userId: user.id, venueId: venue.id };
  const serverDocument = { ...ids, id: user.id, authorId: user.id };
  return { ids, document: documents[collectionName] ?? serverDocument };
}

function buildCreateFields(document) {
  const createdAt = 'createdAt' in document && { createdAt: serverTimestamp() };
  // The client SDK cannot encode an image's Buffer.
  const fields = document.jpeg
    ? { userId: document.userId, jpeg: Bytes.fromUint8Array(document.jpeg) }
    : buildWriteFields(document);
  return { ...fields, ...createdAt };
}

/** Runs `sendRequest` as each actor. `restoreState` follows each request that the rules allow. */
async function listAllowedActors(
  sendRequest: (firestore: Firestore) => Promise<unknown>,
  restoreState?: () => Promise<unknown>,
): Promise<ActorName[]> {
  const allowedNames: ActorName[] = [];
  for (const name of ACTOR_NAMES) {
    try {
      await sendRequest(actors[name].firestore);
      allowedNames.push(name);
      await restoreState?.();
    } catch (error) {
      if (error.code !== PERMISSION_DENIED.code) {
        throw error;
      }
    }
  }
  return allowedNames;
}

async function measureAccess(
  name: string,
  { buildStoredFields, buildFilter, changes = {} }: AccessRow,
): Promise<AccessRow['allowed']> {
  const { ids, document } = await prepareDocument(name);
  const storedDocument = { ...document, ...buildStoredFields?.(ids) };
  const path = `${name}/${storedDocument.id}`;
  const filter = buildFilter?.(ids) ?? where('userId', '==', ids.userId);
  const storeTarget = () => seedDocument(name, storedDocument);
  const removeTarget = () => removeDocument(path);

  await removeTarget();
  const create = await listAllowedActors(
    firestore => setDoc(doc(firestore, path), buildCreateFields(document)),
    removeTarget,
  );
  await storeTarget();
  const access = {
    create,
    get: await listAllowedActors(firestore =>
      getDocFromServer(doc(firestore, path)),
    ),
    list: await listAllowedActors(firestore =>
      getDocsFromServer(query(collection(firestore, name), filter)),
    ),
    update: await listAllowedActors(
      firestore => updateDoc(doc(firestore, path), buildWriteFields(changes)),
      storeTarget,
    ),
    delete: await listAllowedActors(
      firestore => deleteDoc(doc(firestore, path)),
      storeTarget,
    ),
  };
  return pickBy(access, actorNames => actorNames.length > 0);
}

it('has a row for every collection that the rules or the functions name', () => {
  const names = uniq(Object.keys(ACCESS_TABLE).map(getCollectionName));

  expect(names.sort()).toEqual(listCollectionNames());
});

it.each(Object.entries(ACCESS_TABLE))(
  'grants exactly the listed access to %s',
  async (rowName, row) => {
    const access = await measureAccess(getCollectionName(rowName), row);

    expect(access).toEqual(row.allowed);
  },
);
