import { isPublicRecipe, type Recipe } from '../../../domain/recipes/types';
import { useIsCurator } from '../auth/useIsCurator';
import { useAction } from '../useAction';
import { useCuratorCall } from './useCuratorCall';

export function useChampionMark(recipe: Recipe) {
  const sendMark = useCuratorCall('setChampionRecipe', ['recipes']);
  const markAction = useAction((isChampion: boolean) =>
    sendMark({ recipeId: recipe.id, isChampion }),
  );
  const canMark =
    useIsCurator() && isPublicRecipe(recipe) && recipe.authorType !== 'starter';

  return { canMark, markAction };
}
