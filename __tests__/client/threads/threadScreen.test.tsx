import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { recordListenStream } from '../../../dev/emulators/recordListenStream';
import { buildUser } from '../../support/buildUser';
import { listMatchingDocuments, storeDocument } from '../../support/database';
import { fillField, pressButton } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { completeSignIn } from '../../support/signIn';
import { registerTeardown } from '../../support/teardown';
import {
  createOwnedVenue,
  createPost,
  createPoster,
} from '../../support/threadFactories';
import {
  COMPOSER_LABEL,
  sendPost,
  waitForSentPost,
} from '../../support/threadInteractions';
import { createUser } from '../../support/users';
import { createVenue } from '../../support/venueFactories';
import { firestore } from '../../../functions/src/shared/admin';

async function createThread() {
  const [venue, user] = await Promise.all([createVenue(), createPoster()]);
  return { venue, user, path: `venue/${venue.id}/thread` };
}

describe('reading', () => {
  it("shows the owner's reply at once and the others on request", async () => {
    const { owner, venue } = await createOwnedVenue();
    const { id: parentId } = await createPost(venue, buildUser());
    await createPost(venue, owner, { parentId, body: 'Whole milk.' });
    await createPost(venue, buildUser(), {
      parentId,
      body: 'Oat is good too.',
    });
    await launchApp({ path: `venue/${venue.id}/thread` });
    await screen.findByText('Whole milk.');

    await pressButton('Show 1 reply');

    expect(await screen.findByText('Oat is good too.')).toBeOnTheScreen();
  });

  it('names the author of a deleted account "Deleted user"', async () => {
    const { venue, user, path } = await createThread();
    await createPost(venue, user, { authorId: null, authorName: null });

    await launchApp({ path });

    expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
  });

  it('offers a new post to a reader who has scrolled up', async () => {
    const { venue, user, path } = await createThread();
    const post = await createPost(venue, user);
    await launchApp({ path });
    fireEvent.scroll(await screen.findByText(post.body), {
      nativeEvent: {
        contentOffset: { x: 0, y: 0 },
        contentSize: { height: 3000 },
        layoutMeasurement: { height: 800 },
      },
    });

    await createPost(venue, user);

    expect(
      await screen.findByRole('button', { name: '1 new post' }),
    ).toBeOnTheScreen();
  });

  it('leaves no listener after going back', async () => {
    const { venue, user, path } = await createThread();
    const stream = recordListenStream();
    registerTeardown(stream.stopRecording);
    await launchApp({ user, path });
    await screen.findByText('No posts yet');
    const openListenerCount = stream.countListeners(venue.id);

    await pressButton('Back');

    await waitFor(() => expect(stream.countListeners(venue.id)).toBe(0));
    expect(openListenerCount).toBeGreaterThan(0);
  });
});

describe('writing', () => {
  it("posts a guest's draft as typed after sign-in and the guidelines", async () => {
    const { venue, path } = await createThread();
    const body = '<b>浅煎り</b> {{name}} 👩‍🍳';
    await launchApp({ path });

    await sendPost(body);
    await completeSignIn(await createUser());
    await pressButton('Agree and post');
    await waitForSentPost(venue.id, body);

    expect(
      await listMatchingDocuments('threadPosts', { venueId: venue.id }),
    ).toMatchObject([{ body }]);
  });

  it("sends an offline post once after a restart, under the author's current name", async () => {
    const { venue, user, path } = await createThread();
    const { device, killApp } = await launchApp({ user, path });
    await screen.findByLabelText(COMPOSER_LABEL);
    await act(async () => device.network.setOnline(false));
    await sendPost('See you on Saturday.');
    await screen.findByText('Sends when you are back online');
    await killApp();
    await firestore.doc(`users/${user.id}`).update({ displayName: 'New Name' });

    device.network.setOnline(true);
    await launchApp({ user, path, device });
    await waitForSentPost(venue.id, 'See you on Saturday.');

    expect(
      await listMatchingDocuments('threadPosts', { venueId: venue.id }),
    ).toMatchObject([{ authorName: 'New Name' }]);
  });

  it('gives a refused post back and says how long the pause lasts', async () => {
    const { user, path } = await createThread();
    const { device } = await launchApp({ user, path });
    await screen.findByLabelText(COMPOSER_LABEL);
    await act(async () => device.network.setOnline(false));
    await sendPost('One too many.');
    await storeDocument('postingPauses', {
      id: user.id,
      userId: user.id,
      cause: 'rateLimit',
      endsAt: Date.now() + 270000,
    });

    await act(async () => device.network.setOnline(true));

    expect(await screen.findByDisplayValue('One too many.')).toBeOnTheScreen();
    expect(
      await screen.findByText(/post again in 5 minutes/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('One too many.')).not.toBeOnTheScreen();
  });

  it('marks an edited post', async () => {
    const { venue, user, path } = await createThread();
    await createPost(venue, user);
    await launchApp({ user, path });

    await pressButton('More actions');
    await pressButton('Edit');
    await fillField(COMPOSER_LABEL, 'Which oat milk?');
    await pressButton('Save');
    await waitForSentPost(venue.id, 'Which oat milk?');

    expect(screen.getByText('Which oat milk?')).toBeOnTheScreen();
    expect(screen.getByText(/Edited/)).toBeOnTheScreen();
  });

  it('asks before a reply replaces an unsaved edit', async () => {
    const { venue, user, path } = await createThread();
    await createPost(venue, user);
    await launchApp({ user, path });
    await pressButton('More actions');
    await pressButton('Edit');
    await fillField(COMPOSER_LABEL, 'Which oat milk?');

    await pressButton(/^Reply/);

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('ends the edit of a post that is deleted', async () => {
    const { venue, user, path } = await createThread();
    await createPost(venue, user);
    await launchApp({ user, path });
    await pressButton('More actions');
    await pressButton('Edit');
    await screen.findByText('Editing your post');

    await pressButton('More actions');
    await pressButton('Delete');
    await screen.findByText('Delete this post?');
    await pressButton('Delete');

    expect(
      await screen.findByRole('button', { name: 'Send' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Editing your post')).not.toBeOnTheScreen();
  });

  it('leaves a placeholder for a deleted post with a reply', async () => {
    const { venue, user, path } = await createThread();
    const post = await createPost(venue, user);
    await createPost(venue, buildUser(), { parentId: post.id });
    await launchApp({ user, path });

    await pressButton('More actions');
    await pressButton('Delete');
    await screen.findByText('Delete this post?');
    await pressButton('Delete');

    expect(await screen.findByText('This post was deleted')).toBeOnTheScreen();
  });
});
