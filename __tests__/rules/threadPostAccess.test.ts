import { assertSucceeds } from '@firebase/rules-unit-testing';
import type { ThreadPost } from '../../domain/threads/types';
import {
  buildWriteFields,
  getGuestFirestore,
  PERMISSION_DENIED,
} from '../support/rules';
import { createThread, seedPost, type Actor } from '../support/threadActors';

function sendUpdate(
  actor: Actor,
  post: ThreadPost,
  changes: Partial<ThreadPost>,
) {
  return actor.firestore
    .doc(`threadPosts/${post.id}`)
    .update(buildWriteFields(changes));
}

describe('changing a post', () => {
  const EDIT = { body: 'Which oat milk?', isEdited: true };
  const DELETION = { body: '', isDeleted: true };

  it.each([
    ['edit', EDIT],
    ['delete', DELETION],
  ])('lets the author %s it', async (_title, changes) => {
    const { author, venue } = await createThread();

    await assertSucceeds(
      sendUpdate(author, await seedPost(author, venue), changes),
    );
  });

  it.each<[string, Partial<ThreadPost>]>([
    ['edit', EDIT],
    ['delete', DELETION],
    ['hide', { status: 'hidden' }],
  ])(
    "does not let the venue's owner %s another user's post",
    async (_title, changes) => {
      const { author, owner, venue } = await createThread();

      await expect(
        sendUpdate(owner, await seedPost(author, venue), changes),
      ).rejects.toMatchObject(PERMISSION_DENIED);
    },
  );

  it.each<[string, Partial<ThreadPost>, Partial<ThreadPost>]>([
    ['un-hide it', { status: 'hidden' }, { status: 'visible' }],
    ['edit it while hidden', { status: 'hidden' }, EDIT],
    ['edit it after deletion', DELETION, EDIT],
    ['edit it without the mark', {}, { body: EDIT.body }],
    ['oversize it', {}, { ...EDIT, body: 'a'.repeat(2001) }],
    ['add the badge', {}, { ...EDIT, isOwner: true }],
    ['move it', {}, { ...EDIT, venueId: 'another-venue' }],
    ['keep the text of a deleted post', {}, { isDeleted: true }],
  ])('does not let the author %s', async (_title, storedFields, changes) => {
    const { author, venue } = await createThread();

    await expect(
      sendUpdate(author, await seedPost(author, venue, storedFields), changes),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('reading', () => {
  it('refuses a list that could hold hidden posts', async () => {
    await expect(
      getGuestFirestore().collection('threadPosts').limit(1).get(),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
