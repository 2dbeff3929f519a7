import { RecipeDetail } from '../../components/recipes/detail/RecipeDetail';
import { RecipeResourceView } from '../../components/recipes/RecipeResourceView';
import { useRecipe } from '../../hooks/recipes/useRecipe';
import type { ScreenProps } from '../../navigation/types';

export function RecipeScreen({ route }: ScreenProps<'Recipe'>) {
  const resource = useRecipe(route.params.recipeId);

  // The key resets the chosen dose when the recipe's own dose changes.
  return (
    <RecipeResourceView resource={resource}>
      {recipe => (
        <RecipeDetail
          key={`${recipe.id}/${recipe.doseG}`}
          recipe={recipe}
          resource={resource}
        />
      )}
    </RecipeResourceView>
  );
}
