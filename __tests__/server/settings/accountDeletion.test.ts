import {
  doc,
  updateDoc,
  serverTimestamp,
  setLogLevel,
} from 'firebase/firestore';
import { ensureUser } from '../../../functions/src/auth/ensureUser';
import { deleteAccount } from '../../../functions/src/settings/deleteAccount';
import { auth } from '../../../functions/src/shared/admin';
import { findDocument } from '../../../functions/src/shared/documents';
import { createBeanRating } from '../../support/beanFactories';
import { runCallable } from '../../support/functions';
import { createPost } from '../../support/threadFactories';
import { createSignedInClient, createUser } from '../../support/users';
import { createVenue } from '../../support/venueFactories';
import { waitUntil } from '../../support/waitUntil';

async function deleteAndPurge(user, shouldEraseText = false) {
  await runCallable(deleteAccount, user, { shouldEraseText });
  await waitUntil(async () =>
    expect(await findDocument(`accountDeletions/${user.id}`)).toMatchObject({
      expiresAt: expect.any(Number),
    }),
  );
}

it('refuses a sign-in that is more than 5 minutes old', async () => {
  const claims = { auth_time: Date.now() / 1000 - 310 };

  const result = runCallable(
    deleteAccount,
    await createUser(),
    { shouldEraseText: false },
    claims,
  );

  await expect(result).rejects.toMatchObject({
    details: { reason: 'recentSignInRequired' },
  });
});

it('deletes the Auth user', async () => {
  const user = await createUser();

  await deleteAndPurge(user);

  await expect(auth.getUser(user.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

it('refuses a write with an earlier token', async () => {
  setLogLevel('silent');
  const user = await createUser();
  const rating = await createBeanRating({
    userId: user.id,
    beanId: 'bean',
    score: 3,
  });
  const client = await createSignedInClient(user);
  await runCallable(deleteAccount, user, { shouldEraseText: false });

  const result = updateDoc(doc(client.firestore, 'beanRatings', rating.id), {
    score: 5,
    writeId: 'write-1',
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  });

  await expect(result).rejects.toMatchObject({ code: 'permission-denied' });
});

it('does not recreate the account for an earlier token', async () => {
  const user = await createUser();
  await runCallable(deleteAccount, user, { shouldEraseText: false });

  const result = runCallable(ensureUser, user, user);

  await expect(result).rejects.toMatchObject({
    details: { reason: 'accountDeleted' },
  });
});

it.each([
  ['keeps', false, 'Lovely flat white'],
  ['erases', true, ''],
])(
  '%s the text of a post, without its author',
  async (_verb, shouldEraseText, expectedBody) => {
    const user = await createUser();
    const post = await createPost(await createVenue(), user, {
      body: 'Lovely flat white',
    });

    await deleteAndPurge(user, shouldEraseText);

    expect(await findDocument(`threadPosts/${post.id}`)).toMatchObject({
      authorId: null,
      authorName: null,
      body: expectedBody,
    });
  },
);
