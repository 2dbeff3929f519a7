import { RecipeEditorForm } from '../../components/recipes/editor/RecipeEditorForm';
import { RecipeResourceView } from '../../components/recipes/RecipeResourceView';
import { useRecipeEditorSource } from '../../hooks/recipes/useRecipeEditorSource';
import type { ScreenProps } from '../../navigation/types';

export function RecipeEditorScreen({ route }: ScreenProps<'RecipeEditor'>) {
  const resource = useRecipeEditorSource(route.params ?? {});
  return (
    <RecipeResourceView resource={resource}>
      {source => <RecipeEditorForm source={source} />}
    </RecipeResourceView>
  );
}
