import { screen, waitFor } from '@testing-library/react-native';
import { buildRecipe, buildRecipeBy } from '../../support/buildRecipe';
import { storeDocument } from '../../support/database';
import { pressButton, pressControl } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { buildBlock } from '../../support/threadBuilders';
import { createUser } from '../../support/users';
import { createVenue } from '../../support/venueFactories';

it('offers the author of a hidden recipe neither editing nor sharing', async () => {
  const user = await createUser();
  const recipe = await storeDocument(
    'recipes',
    buildRecipeBy(user, { visibilityBeforeHiding: 'public' }),
  );
  await launchApp({ user, path: `recipe/${recipe.id}` });
  await screen.findByText(/A curator has hidden this recipe/);
  const shareButton = screen.queryByRole('button', { name: 'Share' });

  await pressButton('More actions');

  await screen.findByRole('button', { name: 'Delete' });
  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
  expect(shareButton).toBeNull();
});

it("refuses to publish a recipe during a curator's pause", async () => {
  const user = await createUser();
  await storeDocument('postingPauses', {
    id: user.id,
    cause: 'curator',
    endsAt: Date.parse('2099-01-01'),
  });
  const { device } = await launchApp({
    user,
    path: 'recipe-editor?templateId=starter-everydayV60',
  });
  await pressControl('radio', /^Everyone/);
  // The pause is stored on the phone once its listener has delivered it.
  await waitFor(() =>
    expect([...device.storage.values.values()].join()).toContain(
      '"cause":"curator"',
    ),
  );

  await pressButton('Publish recipe');

  expect(
    await screen.findByText(/A curator has paused your posting/),
  ).toBeOnTheScreen();
});

it("leaves a blocked author's recipe out of a venue's recipes", async () => {
  const user = await createUser();
  const author = await createUser();
  const venue = await createVenue();
  const fields = { venueId: venue.id, visibility: 'public' } as const;
  const blockedRecipe = await storeDocument(
    'recipes',
    buildRecipeBy(author, fields),
  );
  const otherRecipe = await storeDocument('recipes', buildRecipe(fields));
  await storeDocument('blocks', buildBlock(user.id, author.id));

  await launchApp({ user, path: `venue/${venue.id}` });

  await screen.findByText(otherRecipe.title);
  await waitFor(() =>
    expect(screen.queryByText(blockedRecipe.title)).not.toBeOnTheScreen(),
  );
});
