import {
  clearDatabase,
  dumpDatabase,
} from '../../support/backend/isolatedProject';
import { finishAccountDeletions } from '../../../functions/src/settings/finishAccountDeletions';
import { auth } from '../../../functions/src/shared/admin';
import { findDocument } from '../../../functions/src/shared/documents';
import { createBeanRating } from '../../support/beanFactories';
import { storeDocument } from '../../support/database';

/** Returns the path of a document that the interrupted purge left. */
async function createInterruptedDeletion(userId: string): Promise<string> {
  await storeDocument('accountDeletions', {
    id: userId,
    shouldEraseText: false,
    expiresAt: null,
  });
  const rating = await createBeanRating({ userId, beanId: 'bean', score: 3 });
  return `beanRatings/${rating.id}`;
}

afterEach(clearDatabase);

it('finishes an interrupted deletion', async () => {
  const remainingPath = await createInterruptedDeletion('user');

  await finishAccountDeletions.run({});

  expect(await findDocument(remainingPath)).toBeUndefined();
});

it('changes nothing on a second run', async () => {
  await createInterruptedDeletion('user');
  await finishAccountDeletions.run({});
  const firstState = await dumpDatabase();

  await finishAccountDeletions.run({});

  expect(await dumpDatabase()).toEqual(firstState);
});

it('finishes the other deletions when one fails', async () => {
  await createInterruptedDeletion('firstUser');
  const remainingPath = await createInterruptedDeletion('secondUser');
  jest
    .spyOn(auth, 'deleteUser')
    .mockRejectedValueOnce(new Error('Auth is unavailable'));

  await expect(finishAccountDeletions.run({})).rejects.toThrow(
    'Auth is unavailable',
  );

  expect(await findDocument(remainingPath)).toBeUndefined();
});
