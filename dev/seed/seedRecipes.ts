import { millisecondsInDay } from 'date-fns/constants';
import { buildSearchTerms } from '../../domain/recipes/searchTerms';
import { COMMUNITY_RECIPES } from './recipes/communityRecipes';
import { FEATURED_RECIPES } from './recipes/featuredRecipes';
import type { SeedContext } from './seedContext';

export async function seedRecipes({
  now,
  writeDocuments,
}: SeedContext): Promise<void> {
  await writeDocuments(
    'recipes',
    [...FEATURED_RECIPES, ...COMMUNITY_RECIPES].map((recipe, index) => ({
      ...recipe,
      searchTerms: buildSearchTerms(recipe),
      createdAt: now - (index + 1) * millisecondsInDay,
    })),
  );
}
