import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import type { DialInAttempt } from '../../domain/dialIn/types';
import {
  buildWriteFields,
  createActor,
  PERMISSION_DENIED,
  seedDocument,
} from '../support/rules';

function buildAttempt(userId: string, overrides = {}): DialInAttempt {
  return {
    id: `attempt-${userId}`,
    userId,
    beanId: null,
    doseG: 18,
    yieldG: 36,
    timeS: 28,
    taste: 'balanced',
    grindSetting: '',
    suggestion: 'noChange',
    brewEntryId: null,
    createdAt: Date.now(),
    ...overrides,
  };
}

function saveAttempt(firestore, attempt: DialInAttempt) {
  return setDoc(
    doc(firestore, 'dialIns', attempt.id),
    buildWriteFields(attempt),
  );
}

it("accepts a user's own attempt", async () => {
  const { user, firestore } = await createActor();

  await expect(
    saveAttempt(firestore, buildAttempt(user.id)),
  ).resolves.toBeUndefined();
});

it.each([
  { userId: 'another-user' },
  { doseG: 0 },
  { timeS: 601 },
  { taste: 'salty' },
  { suggestion: 'unknown' },
  { unknownField: 1 },
])('rejects an attempt with %j', async overrides => {
  const { user, firestore } = await createActor();

  await expect(
    saveAttempt(firestore, buildAttempt(user.id, overrides)),
  ).rejects.toMatchObject(PERMISSION_DENIED);
});

it.each([
  ['reading', getDoc],
  ['deleting', deleteDoc],
])("rejects %s another user's attempt", async (_title, accessDocument) => {
  const { firestore } = await createActor();
  const { id } = await seedDocument('dialIns', buildAttempt('another-user'));

  await expect(
    accessDocument(doc(firestore, 'dialIns', id)),
  ).rejects.toMatchObject(PERMISSION_DENIED);
});

it("rejects overwriting another user's attempt", async () => {
  const { user, firestore } = await createActor();
  const { id } = await seedDocument('dialIns', buildAttempt('another-user'));

  await expect(
    saveAttempt(firestore, buildAttempt(user.id, { id })),
  ).rejects.toMatchObject(PERMISSION_DENIED);
});

it("rejects listing another user's attempts", async () => {
  const { firestore } = await createActor();

  const result = getDocs(
    query(
      collection(firestore, 'dialIns'),
      where('userId', '==', 'another-user'),
    ),
  );

  await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
});
