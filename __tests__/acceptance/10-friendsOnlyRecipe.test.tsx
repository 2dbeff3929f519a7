import { act, screen, waitFor } from '@testing-library/react-native';
import { formatFriendLink } from '../../domain/friends/friendQr';
import { createFriendCode } from '../../functions/src/friends/createFriendCode';
import { getFriendQr } from '../../functions/src/friends/getFriendQr';
import { removeFriend } from '../../functions/src/friends/removeFriend';
import { fetchRecipe, fetchRecipes } from '../../src/api/recipes';
import { buildRecipeBy } from '../support/buildRecipe';
import { listMatchingDocuments, storeDocument } from '../support/database';
import { storeFriendship } from '../support/friendFactories';
import { runCallable } from '../support/functions';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { completeSignIn } from '../support/signIn';
import { createSignedInClient, createUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

function createUsers() {
  return Promise.all(
    ['Ada', 'Ben', 'Cleo'].map(displayName => createUser({ displayName })),
  );
}

async function shareRecipeBetweenFriends() {
  const [author, friend] = await createUsers();
  await storeFriendship(author, friend);
  const recipe = await storeDocument(
    'recipes',
    buildRecipeBy(author, { visibility: 'friends' }),
  );
  return { author, friend, recipe };
}

it('shows a friends-only recipe to a friend and not to a third user', async () => {
  const [ada, ben, cleo] = await createUsers();
  await storeFriendship(ada, ben);
  const authorApp = await launchApp({ user: ada, path: 'recipe-editor' });

  await fillField('Title', 'Secret bloom');
  await fillField('Step 1: What to do', 'Pour');
  await pressControl('radio', /^Friends/);
  await pressButton('Save recipe');
  const recipeId = await waitUntil(
    async () =>
      (await listMatchingDocuments('recipes', { authorId: ada.id }))[0].id,
  );
  await authorApp.killApp();

  const friendApp = await launchApp({ user: ben, path: 'people' });
  expect(await screen.findByText('Secret bloom')).toBeOnTheScreen();
  await friendApp.killApp();
  const { client } = await launchApp({
    user: cleo,
    path: `recipe/${recipeId}`,
  });
  expect(
    await screen.findByText('This recipe is not available'),
  ).toBeOnTheScreen();
  expect(
    await fetchRecipes(client, { kind: 'shared', userId: cleo.id }),
  ).toEqual([]);
});

it("opens a friend's linked recipe after the guest signs in", async () => {
  const { friend, recipe } = await shareRecipeBetweenFriends();
  await launchApp({ path: `recipe/${recipe.id}` });

  await pressButton('Sign in');
  await completeSignIn(friend);

  expect(await screen.findByText('Instruction 1')).toBeOnTheScreen();
});

it('hides an open recipe when its author removes the friend', async () => {
  const { author, friend, recipe } = await shareRecipeBetweenFriends();
  await launchApp({ user: friend, path: `recipe/${recipe.id}` });
  await screen.findByText('Instruction 1');

  await runCallable(removeFriend, author, { userId: friend.id });

  expect(
    await screen.findByText('This recipe is not available'),
  ).toBeOnTheScreen();
});

it.each(['Remove friend', 'Block'])(
  'ends access when the author chooses %s',
  async actionName => {
    const { author, friend, recipe } = await shareRecipeBetweenFriends();
    const friendClient = await createSignedInClient(friend);
    await launchApp({ user: author, path: 'people' });

    await pressButton(/Ben/);
    await pressButton(actionName);
    await screen.findByRole('heading', { name: /Ben\?/ });
    await pressButton(actionName);

    await screen.findByText('No friends yet');
    await waitUntil(async () =>
      expect(await fetchRecipe(friendClient, recipe.id)).toBeNull(),
    );
  },
);

it('shares a friends-only recipe as a link without its steps', async () => {
  const { author, recipe } = await shareRecipeBetweenFriends();
  const { device } = await launchApp({
    user: author,
    path: `recipe/${recipe.id}`,
  });

  await pressButton('Share');

  expect(device.share.texts).toEqual([
    {
      message: expect.not.stringContaining('Instruction'),
      url: `peaberry://recipe/${recipe.id}`,
    },
  ]);
});

it('adds a friend by a one-time code', async () => {
  const [ada, ben] = await createUsers();
  const { code } = await runCallable(createFriendCode, ben, {});
  await launchApp({ user: ada, path: 'people' });

  await pressButton("Enter a friend's code");
  await fillField('Friend code', code.toLowerCase());
  await pressButton('Add friend');

  expect(
    await screen.findByRole('button', { name: /Friends since/ }),
  ).toHaveTextContent(/Ben/);
});

it('shows who has yet to scan back', async () => {
  const [ada, ben] = await createUsers();
  const link = formatFriendLink(await runCallable(getFriendQr, ben, {}));
  const { device } = await launchApp({ user: ada, path: 'people/scan' });
  await waitFor(() => expect(device.ScannerView.isScanning()).toBe(true));

  await act(async () => device.ScannerView.emitCode(link));

  expect(
    await screen.findByText('Still needs to scan your QR'),
  ).toBeOnTheScreen();
});
