import { championRequestSchema } from '../../../domain/curation/schemas';
import { isPublicRecipe, type Recipe } from '../../../domain/recipes/types';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { defineCallable } from '../shared/defineCallable';
import { findDocument } from '../shared/documents';

export const setChampionRecipe = defineCallable({
  access: 'curator',
  schema: championRequestSchema,
  handleCall: ({ recipeId, isChampion }) =>
    firestore.runTransaction(async transaction => {
      const path = `recipes/${recipeId}`;
      const recipe = await findDocument<Recipe>(path, transaction);
      if (!recipe || !isPublicRecipe(recipe)) {
        throw createRefusal(
          'not-found',
          'notFound',
          'recipeId names no public recipe',
        );
      }

      const ordinaryType = recipe.venueId === null ? 'community' : 'roaster';
      transaction.update(firestore.doc(path), {
        authorType: isChampion ? 'champion' : ordinaryType,
      });
    }),
});
