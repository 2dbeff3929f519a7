import { fireEvent, screen } from '@testing-library/react-native';
import { findDocument } from '../../../functions/src/shared/documents';
import { buildRecipe } from '../../support/buildRecipe';
import { buildUser } from '../../support/buildUser';
import { storeDocument } from '../../support/database';
import { pressButton, pressControl } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { buildBlock, buildReport } from '../../support/threadBuilders';
import { createOwnedVenue, createPost } from '../../support/threadFactories';
import { sendPost } from '../../support/threadInteractions';
import { createUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

async function createThreadWithPost() {
  const { owner, venue } = await createOwnedVenue();
  const post = await createPost(venue, buildUser({ displayName: 'Jana' }));
  return { owner, venue, post, path: `venue/${venue.id}/thread` };
}

function waitForFields(path: string, expectedFields: object): Promise<void> {
  return waitUntil(async () =>
    expect(await findDocument(path)).toMatchObject(expectedFields),
  );
}

it('sends a report with its reason to the curators', async () => {
  const { post, path } = await createThreadWithPost();
  await launchApp({ user: await createUser(), path });

  await pressButton('More actions');
  await pressButton('Report this post');
  await pressControl('radio', 'Hate speech');
  await pressButton('Send report');

  await waitForFields(`moderationCases/post_${post.id}`, {
    status: 'open',
    reasonCounts: { hate: 1 },
  });
});

it('reports a public recipe from its menu', async () => {
  const recipe = await storeDocument(
    'recipes',
    buildRecipe({ visibility: 'public' }),
  );
  await launchApp({ user: await createUser(), path: `recipe/${recipe.id}` });

  await pressButton('More actions');
  await pressButton('Report or block');
  await pressButton('Report this recipe');
  await pressControl('radio', 'Spam or advertising');
  await pressButton('Send report');

  await waitForFields(`moderationCases/recipe_${recipe.id}`, {
    status: 'open',
    title: recipe.title,
  });
});

it('blocks a user again when the unblocking is undone', async () => {
  const user = await createUser();
  const block = await storeDocument('blocks', buildBlock(user.id, 'jana'));
  await launchApp({ user, path: 'settings/blocked' });
  await pressButton('Unblock');
  await screen.findByText('Nobody is blocked');

  await pressButton('Undo');

  expect(await screen.findByText(block.blockedName)).toBeOnTheScreen();
  await waitForFields(`blocks/${block.id}`, { writeId: expect.any(String) });
});

it("hides a blocked user's post", async () => {
  const { path } = await createThreadWithPost();
  await launchApp({ user: await createUser(), path });

  await pressButton('More actions');
  await pressButton(/Block this person/);
  await pressButton('Block');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

it('lets a curator hide the longest-waiting reported post', async () => {
  const { post } = await createThreadWithPost();
  // The queue is shared with other tests, so this report must be its oldest.
  await storeDocument(
    'reports',
    buildReport({ contentId: post.id, createdAt: 1 }),
  );
  await waitForFields(`moderationCases/post_${post.id}`, { status: 'open' });
  await launchApp({
    user: await createUser({ role: 'curator' }),
    path: 'curator/reports',
  });

  fireEvent.press((await screen.findAllByRole('button', { name: 'Hide' }))[0]);

  await waitForFields(`threadPosts/${post.id}`, { status: 'hidden' });
});

describe('Waiting for a reply', () => {
  it('answers a post in place', async () => {
    const { owner, post } = await createThreadWithPost();
    await launchApp({ user: owner, path: 'business/waiting' });

    await pressButton('Reply');
    await sendPost('Whole milk.');

    expect(await screen.findByText('Every post is answered')).toBeOnTheScreen();
    await waitForFields(`threadPosts/${post.id}`, { answerStatus: 'answered' });
  });

  it('does not tell a user without a venue that every post is answered', async () => {
    await launchApp({ user: await createUser(), path: 'business/waiting' });

    expect(await screen.findByText(/Claim your café/)).toBeOnTheScreen();
  });

  it('dismisses a post', async () => {
    const { owner } = await createThreadWithPost();
    await launchApp({ user: owner, path: 'business/waiting' });

    await pressButton('Dismiss');

    expect(await screen.findByText('Every post is answered')).toBeOnTheScreen();
  });
});
