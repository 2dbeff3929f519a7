import { isEqual } from 'es-toolkit';
import { buildSearchTerms } from '../../../domain/recipes/searchTerms';
import type { Recipe } from '../../../domain/recipes/types';
import { awardMilesToLiveUser } from '../miles/awardMilesToLiveUser';
import { firestore } from '../shared/admin';
import { defineTrigger } from '../shared/defineTrigger';
import { findDocument } from '../shared/documents';

type IndexedRecipe = Recipe & { authorId: string; searchTerms?: string[] };

function hasCurrentSearchTerms(recipe: IndexedRecipe): boolean {
  return isEqual(recipe.searchTerms, buildSearchTerms(recipe));
}

/** Reads the recipe again, because the delivered version may be out of date. */
async function updateSearchTerms(recipeId: string): Promise<void> {
  const path = `recipes/${recipeId}`;
  await firestore.runTransaction(async transaction => {
    const recipe = await findDocument<IndexedRecipe>(path, transaction);
    if (recipe && !hasCurrentSearchTerms(recipe)) {
      transaction.update(firestore.doc(path), {
        searchTerms: buildSearchTerms(recipe),
      });
    }
  });
}

async function awardPublicationMiles(recipe: IndexedRecipe): Promise<void> {
  await firestore.runTransaction(transaction =>
    awardMilesToLiveUser(transaction, recipe.authorId, {
      kind: 'recipe',
      refId: recipe.id,
      subjectName: recipe.title,
      createdAt: Date.now(),
    }),
  );
}

/** Maintains `searchTerms`, and awards Miles when a recipe first becomes public. */
export const onRecipeWritten = defineTrigger<IndexedRecipe>(
  'recipes',
  async ({ before, after }) => {
    if (!after) {
      return;
    }
    if (after.visibility === 'public' && before?.visibility !== 'public') {
      await awardPublicationMiles(after);
    }
    if (!hasCurrentSearchTerms(after)) {
      await updateSearchTerms(after.id);
    }
  },
);
