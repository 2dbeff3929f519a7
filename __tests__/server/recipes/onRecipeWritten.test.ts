import { onRecipeWritten } from '../../../functions/src/recipes/onRecipeWritten';
import { renameRecipeAuthor } from '../../../functions/src/recipes/renameRecipeAuthor';
import { firestore } from '../../../functions/src/shared/admin';
import { findDocument } from '../../../functions/src/shared/documents';
import { buildRecipeBy } from '../../support/buildRecipe';
import { buildUser } from '../../support/buildUser';
import { listMatchingDocuments, storeDocument } from '../../support/database';
import { runTrigger } from '../../support/functions';

async function writeRecipe(recipe) {
  const reference = firestore.doc(`recipes/${recipe.id}`);
  const before = await reference.get();
  await storeDocument('recipes', recipe);
  await runTrigger(onRecipeWritten, { before, after: await reference.get() });
}

it('awards 15 Miles once for a recipe that is published twice', async () => {
  const author = await storeDocument('users', buildUser());
  const recipe = buildRecipeBy(author);

  for (const visibility of ['public', 'private', 'public']) {
    await writeRecipe({ ...recipe, visibility });
  }

  expect(await findDocument(`users/${author.id}`)).toMatchObject({
    miles: 15,
    recipeCount: 1,
  });
});

it.each(['private', 'friends'])(
  'awards no Miles for a %s recipe',
  async visibility => {
    const author = await storeDocument('users', buildUser());

    await writeRecipe(buildRecipeBy(author, { visibility }));

    expect(await findDocument(`users/${author.id}`)).toMatchObject({
      miles: 0,
    });
  },
);

it('awards the badge for the tenth published recipe', async () => {
  const author = await storeDocument('users', buildUser({ recipeCount: 9 }));

  await writeRecipe(buildRecipeBy(author, { visibility: 'public' }));

  expect(await findDocument(`users/${author.id}`)).toMatchObject({
    badgeCodes: ['tenRecipes'],
  });
});

it('awards nothing to a deleted author', async () => {
  const deletedAuthor = buildUser();

  await writeRecipe(buildRecipeBy(deletedAuthor, { visibility: 'public' }));

  expect(
    await listMatchingDocuments('milesEvents', { userId: deletedAuthor.id }),
  ).toEqual([]);
});

it('stores the word prefixes of the title and author as search terms', async () => {
  const recipe = buildRecipeBy(buildUser({ displayName: 'Al' }), {
    title: 'Łódź V60',
  });

  await writeRecipe(recipe);

  expect(await findDocument(`recipes/${recipe.id}`)).toMatchObject({
    searchTerms: ['lo', 'lod', 'lodz', 'v6', 'v60', 'al'],
  });
});

it("renames an author's recipes except those of a venue", async () => {
  const author = buildUser();
  const ownRecipe = await storeDocument('recipes', buildRecipeBy(author));
  const venueRecipe = await storeDocument(
    'recipes',
    buildRecipeBy(author, { venueId: 'venue', authorName: 'Roastery' }),
  );

  await renameRecipeAuthor({ ...author, displayName: 'New Name' });

  expect(await findDocument(`recipes/${ownRecipe.id}`)).toMatchObject({
    authorName: 'New Name',
  });
  expect(await findDocument(`recipes/${venueRecipe.id}`)).toMatchObject({
    authorName: 'Roastery',
  });
});
