import { doc, setDoc } from 'firebase/firestore';
import type { DialInAttempt } from '../../domain/dialIn/types';
import { buildDialInAttempt } from '../support/buildDialInAttempt';
import {
  buildWriteFields,
  createActor,
  PERMISSION_DENIED,
  seedDocument,
} from '../support/rules';

function saveAttempt(firestore, attempt: DialInAttempt) {
  return setDoc(
    doc(firestore, 'dialIns', attempt.id),
    buildWriteFields(attempt),
  );
}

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
    saveAttempt(firestore, buildDialInAttempt(user.id, overrides)),
  ).rejects.toMatchObject(PERMISSION_DENIED);
});

it("rejects overwriting another user's attempt", async () => {
  const { user, firestore } = await createActor();
  const { id } = await seedDocument(
    'dialIns',
    buildDialInAttempt('another-user'),
  );

  await expect(
    saveAttempt(firestore, buildDialInAttempt(user.id, { id })),
  ).rejects.toMatchObject(PERMISSION_DENIED);
});
