import type { RecipeView } from '../../hooks/recipes/useRecipeBrowser';
import type { RecipeEditorParams } from '../../hooks/recipes/useRecipeEditorSource';
import { GearScreen } from '../../screens/recipes/GearScreen';
import { RecipeEditorScreen } from '../../screens/recipes/RecipeEditorScreen';
import { RecipePlayerScreen } from '../../screens/recipes/RecipePlayerScreen';
import { RecipeScreen } from '../../screens/recipes/RecipeScreen';
import { RecipesScreen } from '../../screens/recipes/RecipesScreen';
import { MODAL_OPTIONS } from '../screenOptions';
import type { RouteTable } from '../types';

export type RecipesParamList = {
  Recipes: { view?: RecipeView } | undefined;
  Recipe: { recipeId: string };
  RecipeEditor: RecipeEditorParams | undefined;
  RecipePlayer: undefined;
  Gear: undefined;
};

export const recipesRoutes: RouteTable<RecipesParamList> = {
  Recipes: { getComponent: () => RecipesScreen, path: 'recipes' },
  Recipe: { getComponent: () => RecipeScreen, path: 'recipe/:recipeId' },
  RecipeEditor: {
    getComponent: () => RecipeEditorScreen,
    path: 'recipe-editor',
    options: MODAL_OPTIONS,
  },
  RecipePlayer: { getComponent: () => RecipePlayerScreen, path: 'brewing' },
  Gear: { getComponent: () => GearScreen, path: 'gear' },
};
