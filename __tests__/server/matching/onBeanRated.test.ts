import { getUserBeanDocumentId } from '../../../domain/matching/types';
import { onBeanRated } from '../../../functions/src/matching/onBeanRated';
import { firestore } from '../../../functions/src/shared/admin';
import { findLiveUser } from '../../../functions/src/shared/findLiveUser';
import { buildPersonalBean } from '../../support/beanBuilders';
import { createBean, createBeanRating } from '../../support/beanFactories';
import {
  createId,
  listMatchingDocuments,
  storeDocument,
} from '../../support/database';
import { runTrigger } from '../../support/functions';
import { createUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

function getRatingReference(userId: string, beanId: string) {
  return firestore.doc(`beanRatings/${getUserBeanDocumentId(userId, beanId)}`);
}

/** Stores a rating and returns the document change that the trigger receives. */
async function storeRating(userId: string, beanId: string, score: number) {
  const before = await getRatingReference(userId, beanId).get();
  await createBeanRating({ userId, beanId, score });
  return { before, after: await getRatingReference(userId, beanId).get() };
}

async function getMiles(userId: string) {
  return (await findLiveUser(userId))?.miles;
}

describe('onBeanRated', () => {
  it('awards 10 Miles for the first rating of a bean', async () => {
    const user = await createUser();
    const bean = await createBean();

    await storeRating(user.id, bean.id, 4);

    await waitUntil(async () => {
      expect(
        await listMatchingDocuments('milesEvents', { userId: user.id }),
      ).toMatchObject([{ kind: 'rating', points: 10, subjectName: bean.name }]);
    });
  });

  it('awards nothing more for a repeated delivery', async () => {
    const user = await createUser();
    const change = await storeRating(user.id, (await createBean()).id, 4);
    await runTrigger(onBeanRated, change);

    await runTrigger(onBeanRated, change);

    expect(await getMiles(user.id)).toBe(10);
  });

  it('awards nothing more when a removed rating is given again', async () => {
    const user = await createUser();
    const bean = await createBean();
    await runTrigger(onBeanRated, await storeRating(user.id, bean.id, 4));
    await getRatingReference(user.id, bean.id).delete();

    await runTrigger(onBeanRated, await storeRating(user.id, bean.id, 2));

    expect(await getMiles(user.id)).toBe(10);
  });

  it('awards nothing for a personal bean', async () => {
    const user = await createUser();
    const bean = await storeDocument(
      'personalBeans',
      buildPersonalBean({ userId: user.id }),
    );

    await runTrigger(onBeanRated, await storeRating(user.id, bean.id, 5));

    expect(await getMiles(user.id)).toBe(0);
  });

  it('skips a deleted user', async () => {
    const userId = createId('deleted');

    await runTrigger(
      onBeanRated,
      await storeRating(userId, (await createBean()).id, 5),
    );

    expect(await listMatchingDocuments('milesEvents', { userId })).toEqual([]);
  });
});
