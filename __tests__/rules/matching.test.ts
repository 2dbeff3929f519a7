import { doc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';
import { FLAVOR_NOTES } from '../../domain/beans/flavorNotes';
import { getUserBeanDocumentId } from '../../domain/matching/types';
import { buildTasteAnswers } from '../support/beanBuilders';
import {
  buildWriteFields,
  createActor,
  PERMISSION_DENIED,
  seedDocument,
} from '../support/rules';

type Actor = Awaited<ReturnType<typeof createActor>>;

describe('tasteProfiles', () => {
  function writeProfile(
    { firestore }: Actor,
    userId: string,
    fields: object = {},
  ) {
    return setDoc(
      doc(firestore, 'tasteProfiles', userId),
      buildWriteFields({ ...buildTasteAnswers(), userId, ...fields }),
    );
  }

  it('accepts a profile that excludes every note', async () => {
    const actor = await createActor();

    await expect(
      writeProfile(actor, actor.user.id, { excludedNotes: FLAVOR_NOTES }),
    ).resolves.toBeUndefined();
  });

  it.each([
    { acidity: 0 },
    { sweetness: '3' },
    { roast: 'burnt' },
    { methods: ['microwave'] },
    { excludedNotes: 'smoky' },
    { miles: 1000 },
  ])('refuses a profile with %j', async fields => {
    const actor = await createActor();

    await expect(
      writeProfile(actor, actor.user.id, fields),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe.each([
  {
    collectionName: 'beanRatings',
    validFields: { score: 5 },
    invalidFields: [{ score: 0 }, { score: 6 }, { score: 4.5 }],
  },
  {
    collectionName: 'wanted',
    validFields: { radiusKm: 10 },
    invalidFields: [{ radiusKm: 0 }, { radiusKm: 51 }],
  },
])('$collectionName', ({ collectionName, validFields, invalidFields }) => {
  function buildDocument(userId: string) {
    return {
      id: getUserBeanDocumentId(userId, 'guji'),
      userId,
      beanId: 'guji',
      ...validFields,
    };
  }

  function writeDocument({ firestore }: Actor, document: { id: string }) {
    return setDoc(doc(firestore, collectionName, document.id), {
      createdAt: serverTimestamp(),
      ...buildWriteFields(document),
    });
  }

  function writeTombstone({ user, firestore }: Actor, documentId: string) {
    return setDoc(
      doc(firestore, collectionName, documentId),
      buildWriteFields({ userId: user.id, isTombstone: true }),
    );
  }

  async function seedOtherUserDocument() {
    const { user } = await createActor();
    return seedDocument(collectionName, buildDocument(user.id));
  }

  it("accepts the user's own document", async () => {
    const actor = await createActor();

    await expect(
      writeDocument(actor, buildDocument(actor.user.id)),
    ).resolves.toBeUndefined();
  });

  it("accepts a tombstone of the user's own document", async () => {
    const actor = await createActor();
    const { id } = await seedDocument(
      collectionName,
      buildDocument(actor.user.id),
    );

    await expect(writeTombstone(actor, id)).resolves.toBeUndefined();
  });

  it.each<object>([
    ...invalidFields,
    { id: 'second-document' },
    { createdAt: 0 },
    { points: 10 },
  ])('refuses a document with %j', async fields => {
    const actor = await createActor();

    await expect(
      writeDocument(actor, { ...buildDocument(actor.user.id), ...fields }),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it("refuses a tombstone of another user's document", async () => {
    const { id } = await seedOtherUserDocument();
    const actor = await createActor();

    await expect(writeTombstone(actor, id)).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });

  it("does not reveal that another user's document is missing", async () => {
    const { firestore } = await createActor();

    await expect(
      getDoc(doc(firestore, collectionName, buildDocument('other-user').id)),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
