import { awardMiles } from '../../../functions/src/miles/awardMiles';
import { firestore } from '../../../functions/src/shared/admin';
import { findLiveUser } from '../../../functions/src/shared/findLiveUser';
import { createId, listMatchingDocuments } from '../../support/database';
import { createUser } from '../../support/users';

function submitAward(user, award) {
  return firestore.runTransaction(async transaction =>
    awardMiles(transaction, await findLiveUser(user.id, transaction), [
      {
        refId: createId('ref'),
        subjectName: null,
        createdAt: Date.now(),
        ...award,
      },
    ]),
  );
}

async function submitAwards(user, awardCount, award) {
  for (let index = 0; index < awardCount; index++) {
    await submitAward(user, award);
  }
}

it('raises the level when the total reaches its threshold', async () => {
  const user = await createUser({ miles: 90 });

  await submitAward(user, { kind: 'rating' });

  expect(await findLiveUser(user.id)).toMatchObject({ miles: 100, level: 2 });
});

it('awards one refId once', async () => {
  const user = await createUser();

  await submitAwards(user, 2, { kind: 'recipe', refId: 'recipe-1' });

  expect(await findLiveUser(user.id)).toMatchObject({
    miles: 15,
    recipeCount: 1,
  });
});

it('stops at the daily cap', async () => {
  const user = await createUser();

  await submitAwards(user, 4, {
    kind: 'brew',
    createdAt: Date.parse('2027-01-05T12:00Z'),
  });

  expect(await findLiveUser(user.id)).toMatchObject({ miles: 15 });
});

it("resets the daily cap at midnight in the user's time zone", async () => {
  const user = await createUser({ timeZone: 'Asia/Tokyo' });
  await submitAwards(user, 3, {
    kind: 'brew',
    createdAt: Date.parse('2027-01-05T14:59Z'),
  });

  const outcome = await submitAward(user, {
    kind: 'brew',
    createdAt: Date.parse('2027-01-05T15:01Z'),
  });

  expect(outcome.miles).toBe(20);
});

it('grants a badge once', async () => {
  const user = await createUser();

  await submitAwards(user, 2, { kind: 'visit' });

  const badges = await listMatchingDocuments('badges', { userId: user.id });
  expect(badges).toMatchObject([{ code: 'firstVisit' }]);
});
