import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { createSession } from '../../../domain/recipes/brewSession';
import type { Recipe } from '../../../domain/recipes/types';
import {
  brewOpened,
  selectSessionInProgress,
} from '../../store/recipes/playerSlice';
import type { RootState } from '../../store/types';
import { useConfirmStopBrewing } from './useConfirmStopBrewing';

/** Returns a function that opens the player with a recipe, or returns to its brew in progress. */
export function useOpenPlayer(): (recipe: Recipe) => Promise<void> {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const confirmStopBrewing = useConfirmStopBrewing();

  return async recipe => {
    const currentRecipe = selectSessionInProgress(store.getState())?.recipe;
    const isInProgress =
      currentRecipe?.id === recipe.id && currentRecipe.doseG === recipe.doseG;
    if (!isInProgress) {
      if (!(await confirmStopBrewing())) {
        return;
      }
      store.dispatch(brewOpened(createSession(recipe, Date.now())));
    }
    navigation.navigate('RecipePlayer', undefined, { pop: true });
  };
}
