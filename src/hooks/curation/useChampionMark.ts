import { isPublicRecipe, type Recipe } from '../../../domain/recipes/types';
import { useAction } from '../useAction';
import { useCuratorCall } from './useCuratorCall';
import { useIsCurator } from './useCuratorQueues';

export function useChampionMark(recipe: Recipe) {
  const sendMark = useCuratorCall('setChampionRecipe', ['recipes']);
  const markAction = useAction((isChampion: boolean) =>
    sendMark({ recipeId: recipe.id, isChampion }),
  );
  const canMark =
    useIsCurator() && isPublicRecipe(recipe) && recipe.authorType !== 'starter';

  return { canMark, markAction };
}
