import { randomUUID } from 'node:crypto';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import {
  buildWriteFields,
  createActor,
  getGuestFirestore,
  PERMISSION_DENIED,
  seedDocument,
} from '../support/rules';
import { buildTestVenue } from '../support/venueBuilders';

const PRIVATE_COLLECTIONS = ['visits', 'stamps', 'milesEvents', 'badges'];

async function seedOwnDocument(collection: string, fields: object = {}) {
  const { user, firestore } = await createActor();
  const document = await seedDocument(collection, {
    id: randomUUID(),
    userId: user.id,
    authorId: user.id,
    ...fields,
  });
  return { firestore, document, path: `${collection}/${document.id}` };
}

async function seedVenueSecret() {
  const { user, firestore } = await createActor({ role: 'owner' });
  const venue = await seedDocument(
    'venues',
    buildTestVenue({ ownerIds: [user.id] }),
  );
  await seedDocument('venueSecrets', {
    id: venue.id,
    qrSecret: 'secret',
    version: 1,
  });
  return { firestore, path: `venueSecrets/${venue.id}` };
}

describe.each(PRIVATE_COLLECTIONS)('reading %s', collection => {
  it('is allowed for its user', async () => {
    const { firestore, path } = await seedOwnDocument(collection);

    expect((await getDoc(doc(firestore, path))).exists()).toBe(true);
  });

  it('is refused for another user, even a curator', async () => {
    const { path } = await seedOwnDocument(collection);
    const { firestore } = await createActor({ role: 'curator' });

    await expect(getDoc(doc(firestore, path))).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });
});

it.each([
  ...PRIVATE_COLLECTIONS,
  'venueReviews',
  'cityStamps',
  'visitedVenues',
  'checkInReceipts',
])('refuses every client write to %s', async collection => {
  const { firestore, document, path } = await seedOwnDocument(collection);
  const fields = buildWriteFields(document);

  await expect(
    setDoc(doc(firestore, collection, randomUUID()), fields),
  ).rejects.toMatchObject(PERMISSION_DENIED);
  await expect(updateDoc(doc(firestore, path), fields)).rejects.toMatchObject(
    PERMISSION_DENIED,
  );
  await expect(deleteDoc(doc(firestore, path))).rejects.toMatchObject(
    PERMISSION_DENIED,
  );
});

it.each([
  ['cityStamps', {}],
  ['venueReviews', { status: 'visible' }],
])('lets a guest read %s', async (collection, fields) => {
  const { path } = await seedOwnDocument(collection, fields);

  expect((await getDoc(doc(getGuestFirestore(), path))).exists()).toBe(true);
});

it('refuses to read a hidden review', async () => {
  const { path } = await seedOwnDocument('venueReviews', { status: 'hidden' });

  await expect(getDoc(doc(getGuestFirestore(), path))).rejects.toMatchObject(
    PERMISSION_DENIED,
  );
});

describe('venueSecrets', () => {
  it('is readable by an owner of the venue', async () => {
    const { firestore, path } = await seedVenueSecret();

    expect((await getDoc(doc(firestore, path))).get('qrSecret')).toBe('secret');
  });

  it('is not readable by the owner of another venue', async () => {
    const [{ path }, { firestore }] = await Promise.all([
      seedVenueSecret(),
      seedVenueSecret(),
    ]);

    await expect(getDoc(doc(firestore, path))).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });

  it('is not writable by an owner', async () => {
    const { firestore, path } = await seedVenueSecret();

    await expect(
      updateDoc(doc(firestore, path), buildWriteFields({ qrSecret: 'weak' })),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
