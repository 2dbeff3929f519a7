import { once } from 'es-toolkit';
import { normalizeSearchText } from '../shared/normalizeSearchText';
import { splitSearchWords } from './searchTerms';
import type { Recipe } from './types';

/**
 * Returns a search that keeps the recipes containing every word, in any order.
 * `getLabels` supplies a recipe's translated labels. Texts are normalized once, at the first search.
 */
export function createRecipeSearch(
  recipes: Recipe[],
  getLabels: (recipe: Recipe) => string,
): (searchText: string) => Recipe[] {
  const getEntries = once(() =>
    recipes.map(recipe => ({
      recipe,
      text: normalizeSearchText(
        `${recipe.title} ${recipe.authorName} ${getLabels(recipe)}`,
      ),
    })),
  );
  return searchText => {
    const words = splitSearchWords(searchText);
    if (words.length === 0) {
      return recipes;
    }
    return getEntries()
      .filter(({ text }) => words.every(word => text.includes(word)))
      .map(({ recipe }) => recipe);
  };
}
