import { skipToken } from '@reduxjs/toolkit/query';
import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { Recipe } from '../../../domain/recipes/types';
import type { RecipeScope } from '../../api/recipes';
import { useGetRecipesQuery } from '../../store/recipes/recipesApi';
import type { Overlaid } from '../../store/writeQueue/overlay';
import type { Resource } from '../data/resource';
import { useOverlaidList } from '../data/useOverlay';
import { useStoredRead } from '../data/useStoredRead';

export type RecipeListResource = Resource<Overlaid<Recipe>[]>;

/** Reads `scope` with the queued writes applied, newest first. `isIncluded` must be memoized. */
export function useRecipeList(
  scope: RecipeScope | null,
  isIncluded: (recipe: Recipe) => boolean,
): RecipeListResource {
  const resource = useOverlaidList(
    useStoredRead(useGetRecipesQuery(scope ?? skipToken)),
    'recipes',
  );
  const recipes = useMemo(
    () =>
      resource.data &&
      orderBy(resource.data.filter(isIncluded), ['createdAt'], ['desc']),
    [resource.data, isIncluded],
  );
  return { ...resource, data: recipes };
}
