import { act, screen } from '@testing-library/react-native';
import type { User } from '../../../domain/auth/types';
import type { Recipe } from '../../../domain/recipes/types';
import { findDocument } from '../../../functions/src/shared/documents';
import { buildRecipe, buildRecipeBy } from '../../support/buildRecipe';
import { listMatchingDocuments, storeDocument } from '../../support/database';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { completeSignIn } from '../../support/signIn';
import { createUser } from '../../support/users';
import { createVenue } from '../../support/venueFactories';
import { waitUntil } from '../../support/waitUntil';

const TEMPLATE_PATH = 'recipe-editor?templateId=starter-everydayV60';

function expectStoredRecipes(
  author: User,
  expectedRecipes: Partial<Recipe>[],
): Promise<void> {
  return waitUntil(async () =>
    expect(
      await listMatchingDocuments('recipes', { authorId: author.id }),
    ).toMatchObject(expectedRecipes),
  );
}

describe('list', () => {
  it('shows a recipe for other gear once the gear filter is off', async () => {
    const recipe = await storeDocument(
      'recipes',
      buildRecipe({ visibility: 'public', method: 'siphon' }),
    );
    await launchApp({
      user: await createUser({ gear: ['v60'] }),
      path: 'recipes',
    });
    await fillField('Search recipes', recipe.id.slice(0, 8));
    await screen.findByText('No recipe fits');

    await pressButton('My gear');

    expect(await screen.findByText(recipe.title)).toBeOnTheScreen();
  });

  it('saves the gear that a new user selects above the list', async () => {
    const user = await createUser();
    await launchApp({ user, path: 'recipes' });

    await pressControl('checkbox', 'Cezve');
    await pressButton('Save my gear');

    await waitUntil(async () =>
      expect(await findDocument(`users/${user.id}`)).toMatchObject({
        gear: ['cezve'],
      }),
    );
  });

  it("keeps the account's gear when a guest saves gear and signs in", async () => {
    const user = await createUser({ gear: ['chemex'] });
    await launchApp({ path: 'gear' });
    await pressControl('checkbox', 'Cezve');

    await pressButton('Save my gear');
    await completeSignIn(user);

    await waitUntil(async () =>
      expect(await findDocument(`users/${user.id}`)).toMatchObject({
        gear: ['chemex', 'cezve'],
      }),
    );
  });
});

describe('gear', () => {
  it('does not ask to discard a brewer that was deselected and selected again', async () => {
    await launchApp({
      user: await createUser({ gear: ['v60', 'chemex'] }),
      path: 'gear',
    });
    await pressControl('checkbox', 'V60');
    await pressControl('checkbox', 'V60');

    await pressButton('Back');

    expect(screen.queryByText('Save my gear')).not.toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('offers to edit a private recipe instead of sharing it', async () => {
    const user = await createUser();
    const recipe = await storeDocument('recipes', buildRecipeBy(user));
    await launchApp({ user, path: `recipe/${recipe.id}` });

    await pressButton('Share');
    await pressButton('Edit recipe');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
      recipe.title,
    );
  });
});

describe('editor', () => {
  it.each([
    ['Dose', '18', { Water: '300', Ratio: '16.7', 'Step 2: Up to': '60' }],
    ['Water', '225 g', { Dose: '15', Ratio: '15', 'Step 2: Up to': '45' }],
    ['Ratio', '1:16', { Dose: '15', Water: '240', 'Step 2: Up to': '48' }],
  ])(
    'updates the linked amounts when %s becomes %s',
    async (label, text, expectedValues) => {
      await launchApp({ path: TEMPLATE_PATH });

      await fillField(label, text);

      for (const [expectedLabel, expectedValue] of Object.entries(
        expectedValues,
      )) {
        expect(screen.getByLabelText(expectedLabel)).toHaveDisplayValue(
          expectedValue,
        );
      }
    },
  );

  it('reorders the steps of a champion recipe and changes nothing else', async () => {
    const user = await createUser();
    const recipe = await storeDocument(
      'recipes',
      buildRecipeBy(user, { authorType: 'champion' }),
    );
    const [firstStep, secondStep, thirdStep] = recipe.steps;
    await launchApp({ user, path: `recipe-editor?recipeId=${recipe.id}` });

    await pressButton('Move step 1 down');
    await pressButton('Save recipe');

    await expectStoredRecipes(user, [
      { ...recipe, steps: [secondStep, firstStep, thirdStep] },
    ]);
  });

  it("publishes an owner's recipe under the venue's name", async () => {
    const user = await createUser({ role: 'owner' });
    const venue = await createVenue({ ownerIds: [user.id] });
    await launchApp({ user, path: `recipe-editor?venueId=${venue.id}` });

    await fillField('Title', 'House filter');
    await fillField('Step 1: What to do', 'Pour');
    await pressButton('Publish recipe');

    await expectStoredRecipes(user, [
      { authorType: 'roaster', authorName: venue.name, venueId: venue.id },
    ]);
  });

  it("saves a guest's recipe after sign-in", async () => {
    const user = await createUser();
    await launchApp({ path: TEMPLATE_PATH });
    await fillField('Title', 'Typed as a guest');

    await pressButton('Save recipe');
    await completeSignIn(user);

    await expectStoredRecipes(user, [
      { title: 'Typed as a guest', authorType: 'community' },
    ]);
  });

  it('opens a recipe that was saved offline as pending', async () => {
    const { device } = await launchApp({
      user: await createUser(),
      path: 'recipes',
    });
    await screen.findByText('What do you brew with?');
    await act(async () => device.network.setOnline(false));

    await pressButton('New recipe');
    await fillField('Title', 'Mountain cup');
    await fillField('Step 1: What to do', 'Pour');
    await pressButton('Save recipe');

    expect(
      await screen.findByRole('heading', { name: 'Mountain cup' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Sends when you are back online'),
    ).toBeOnTheScreen();
  });
});
