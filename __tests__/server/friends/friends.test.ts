import { getPairId } from '../../../domain/friends/types';
import { createFriendCode } from '../../../functions/src/friends/createFriendCode';
import { deleteFriendData } from '../../../functions/src/friends/deleteFriendData';
import { listFriends } from '../../../functions/src/friends/friendLists';
import { getFriendQr } from '../../../functions/src/friends/getFriendQr';
import { listFriendScans } from '../../../functions/src/friends/listFriendScans';
import { onBlockWritten } from '../../../functions/src/friends/onBlockWritten';
import { redeemFriendCode } from '../../../functions/src/friends/redeemFriendCode';
import { removeFriend } from '../../../functions/src/friends/removeFriend';
import { renameFriend } from '../../../functions/src/friends/renameFriend';
import { scanFriendQr } from '../../../functions/src/friends/scanFriendQr';
import { firestore } from '../../../functions/src/shared/admin';
import { findDocument } from '../../../functions/src/shared/documents';
import { buildUser } from '../../support/buildUser';
import { listMatchingDocuments, storeDocument } from '../../support/database';
import { listFriendIds, storeFriendship } from '../../support/friendFactories';
import { runCallable, runTrigger } from '../../support/functions';

function createUsers() {
  return Promise.all(
    ['Ada', 'Ben', 'Cleo'].map(displayName =>
      storeDocument('users', buildUser({ displayName })),
    ),
  );
}

async function scanUser(scanner, scannedUser) {
  return runCallable(
    scanFriendQr,
    scanner,
    await runCallable(getFriendQr, scannedUser, {}),
  );
}

async function issueCode(user) {
  const { code } = await runCallable(createFriendCode, user, {});
  return code;
}

function redeemCode(user, code) {
  return runCallable(redeemFriendCode, user, { code });
}

/** Stores a block and returns the change that its trigger receives. */
async function storeBlock(user, blockedUser) {
  const reference = firestore.doc(`blocks/${user.id}_${blockedUser.id}`);
  const before = await reference.get();
  await reference.set({ userId: user.id, blockedUserId: blockedUser.id });
  return { before, after: await reference.get() };
}

function expectRefusal(result: Promise<unknown>, reason: string) {
  return expect(result).rejects.toMatchObject({ details: { reason } });
}

it.each(
  Object.entries({
    getFriendQr,
    scanFriendQr,
    createFriendCode,
    redeemFriendCode,
    removeFriend,
  }),
)('%s refuses a guest', async (_name, callable) => {
  await expectRefusal(runCallable(callable, null, {}), 'signInRequired');
});

describe('QR codes', () => {
  it('forms no friendship from repeated scans in one direction', async () => {
    const [ada, ben] = await createUsers();
    await scanUser(ada, ben);

    const result = await scanUser(ada, ben);

    expect(result).toEqual({ status: 'waiting', displayName: 'Ben' });
    expect(await listFriendIds(ada)).toEqual([]);
  });

  it('forms one friendship when both users scan at once', async () => {
    const [ada, ben] = await createUsers();

    await Promise.all([scanUser(ada, ben), scanUser(ben, ada)]);

    expect(await listFriendIds(ada)).toEqual([ben.id]);
    expect(await listFriendIds(ben)).toEqual([ada.id]);
    expect(
      await findDocument(`friendships/${getPairId(ada.id, ben.id)}`),
    ).toBeDefined();
    expect(await listFriendScans(ada.id)).toEqual([]);
  });

  it('ignores an expired scan', async () => {
    const [ada, ben] = await createUsers();
    await scanUser(ada, ben);
    await firestore
      .doc(`friendScans/${getPairId(ada.id, ben.id)}`)
      .update({ expiresAt: new Date() });

    await expect(scanUser(ben, ada)).resolves.toMatchObject({
      status: 'waiting',
    });
  });

  it('refuses a user id with the wrong token', async () => {
    const [ada, ben] = await createUsers();
    await runCallable(getFriendQr, ben, {});

    await expectRefusal(
      runCallable(scanFriendQr, ada, { userId: ben.id, token: '0'.repeat(32) }),
      'unknownFriendQr',
    );
  });

  it("refuses the caller's own QR code", async () => {
    const [ada] = await createUsers();

    await expectRefusal(scanUser(ada, ada), 'ownFriendCode');
  });
});

describe('one-time codes', () => {
  it('forms a friendship from a code in lower case with spaces', async () => {
    const [ada, ben] = await createUsers();
    const code = await issueCode(ada);

    await redeemCode(ben, ` ${[...code.toLowerCase()].join(' ')} `);

    expect(await listFriendIds(ada)).toEqual([ben.id]);
  });

  it('issues a code that is valid for 10 minutes', async () => {
    const [ada] = await createUsers();
    const earliestExpiry = Date.now() + 600000;

    const storedCode = await findDocument(
      `friendCodes/${await issueCode(ada)}`,
    );

    expect(storedCode.expiresAt).toBeGreaterThanOrEqual(earliestExpiry);
    expect(storedCode.expiresAt).toBeLessThanOrEqual(Date.now() + 600000);
  });

  it('accepts only one of two simultaneous redemptions', async () => {
    const [ada, ben, cleo] = await createUsers();
    const code = await issueCode(ada);

    const results = await Promise.allSettled([
      redeemCode(ben, code),
      redeemCode(cleo, code),
    ]);

    expect(
      results.filter(result => result.status === 'rejected'),
    ).toMatchObject([{ reason: { details: { reason: 'usedFriendCode' } } }]);
    expect(await listFriendIds(ada)).toHaveLength(1);
  });

  it('refuses an expired code', async () => {
    const [ada, ben] = await createUsers();
    const code = await issueCode(ada);
    await firestore
      .doc(`friendCodes/${code}`)
      .update({ expiresAt: new Date() });

    await expectRefusal(redeemCode(ben, code), 'expiredFriendCode');
  });

  it("refuses the caller's own code", async () => {
    const [ada] = await createUsers();

    await expectRefusal(redeemCode(ada, await issueCode(ada)), 'ownFriendCode');
  });

  it('refuses a malformed code', async () => {
    const [ada] = await createUsers();

    await expectRefusal(redeemCode(ada, 'AB/CD/EF'), 'invalidInput');
  });

  it('refuses a valid code after 10 failed attempts', async () => {
    const [ada, ben] = await createUsers();
    for (let attempt = 0; attempt < 10; attempt++) {
      await expectRefusal(redeemCode(ben, '00000000'), 'unknownFriendCode');
    }

    await expectRefusal(redeemCode(ben, await issueCode(ada)), 'rateLimited');
  });

  it('refuses a friendship with a user who has 500 friends', async () => {
    const [ada, ben] = await createUsers();
    await storeDocument('friendLists', {
      id: ada.id,
      friends: Array(500).fill({ userId: 'friend' }),
    });

    await expectRefusal(redeemCode(ben, await issueCode(ada)), 'friendLimit');
  });
});

describe('ending a friendship', () => {
  it('removes a friend from both lists and keeps other friends', async () => {
    const [ada, ben, cleo] = await createUsers();
    await storeFriendship(ada, ben);
    await storeFriendship(ada, cleo);

    await runCallable(removeFriend, ben, { userId: ada.id });

    expect(await listFriendIds(ada)).toEqual([cleo.id]);
    expect(await listFriendIds(ben)).toEqual([]);
  });

  it('ends the friendship on a block', async () => {
    const [ada, ben] = await createUsers();
    await storeFriendship(ada, ben);

    await runTrigger(onBlockWritten, await storeBlock(ada, ben));

    expect(await listFriendIds(ben)).toEqual([]);
  });

  it('keeps a friendship when a removed block is delivered again', async () => {
    const [ada, ben] = await createUsers();
    const change = await storeBlock(ada, ben);
    await change.after.ref.delete();
    await storeFriendship(ada, ben);

    await runTrigger(onBlockWritten, change);

    expect(await listFriendIds(ben)).toEqual([ada.id]);
  });

  it("refuses a blocked user who redeems the blocker's code", async () => {
    const [ada, ben] = await createUsers();
    await storeBlock(ada, ben);

    await expectRefusal(
      redeemCode(ben, await issueCode(ada)),
      'friendUnavailable',
    );
  });

  it('refuses a blocker who scans the blocked user', async () => {
    const [ada, ben] = await createUsers();
    await storeBlock(ada, ben);

    await expectRefusal(scanUser(ada, ben), 'friendUnavailable');
  });
});

it("copies a new display name to friends' lists and pending scans", async () => {
  const [ada, ben, cleo] = await createUsers();
  await storeFriendship(ada, ben);
  await scanUser(cleo, ada);

  await renameFriend({ ...ada, displayName: 'Adelaide' });

  expect(await listFriends(ben.id)).toMatchObject([
    { displayName: 'Adelaide' },
  ]);
  expect(await listFriendScans(cleo.id)).toMatchObject([
    { scannerName: 'Cleo', scannedName: 'Adelaide' },
  ]);
});

it('deletes a user from every friend collection', async () => {
  const [ada, ben, cleo] = await createUsers();
  await redeemCode(ben, await issueCode(ada));
  await scanUser(cleo, ada);

  await deleteFriendData(ada.id);

  const ownDocuments = await Promise.all(
    ['friendLists', 'friendCodes', 'friendQrTokens'].map(collection =>
      listMatchingDocuments(collection, { userId: ada.id }),
    ),
  );
  expect(ownDocuments.flat()).toEqual([]);
  expect(await listFriendIds(ben)).toEqual([]);
  expect(await listFriendScans(cleo.id)).toEqual([]);
  expect(
    await findDocument(`friendships/${getPairId(ada.id, ben.id)}`),
  ).toBeUndefined();
});
