import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { User } from '../../../domain/auth/types';
import { recipeContentSchema } from '../../../domain/recipes/recipeSchema';
import type { Recipe, RecipeContent } from '../../../domain/recipes/types';
import { MAX_OWN_RECIPE_COUNT } from '../../api/recipes';
import { useSnackbar } from '../../context/SnackbarContext';
import { AppError } from '../../utils/errors';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useEnqueueWrite } from '../data/useEnqueueWrite';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useFormatters } from '../i18n/useFormatters';
import { useIsPausedByCurator } from '../threads/useIsPausedByCurator';
import { useAction } from '../useAction';
import { buildRecipeFormValues, type RecipeForm } from './recipeFormValues';
import { useOwnRecipes } from './useOwnRecipes';
import type { RecipeEditorSource } from './useRecipeEditorSource';
import { useRecipeLabels } from './useRecipeLabels';

export function useRecipeEditor({
  recipeId,
  initialContent,
  venue,
}: RecipeEditorSource) {
  const { t } = useTranslation(['recipes', 'app']);
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const { formatInputNumber } = useFormatters();
  const { formatRecipeText } = useRecipeLabels();
  const enqueueWrite = useEnqueueWrite();
  const isPausedByCurator = useIsPausedByCurator();
  const ownRecipeCount = useOwnRecipes().data?.length ?? 0;
  const form: RecipeForm = useSchemaForm(
    recipeContentSchema,
    buildRecipeFormValues(initialContent, formatInputNumber),
  );
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  async function writeRecipe(
    documentId: string,
    operation: 'set' | 'update',
    fields: RecipeContent,
  ): Promise<void> {
    const summary = { title: fields.title, text: formatRecipeText(fields) };
    const serverTimeFields = operation === 'set' ? ['createdAt'] : [];
    await enqueueWrite({
      collection: 'recipes',
      documentId,
      operation,
      fields,
      serverTimeFields,
      summary,
    });
    showSnackbar({ message: t('editor.saved') });
    allowLeaving();
  }

  async function createRecipe(
    user: User,
    content: RecipeContent,
  ): Promise<void> {
    if (ownRecipeCount >= MAX_OWN_RECIPE_COUNT) {
      throw new AppError('recipeLimit');
    }
    const recipe: Recipe = {
      ...content,
      id: createUuid(),
      authorId: user.id,
      authorName: venue?.name ?? user.displayName,
      authorType: venue ? 'roaster' : 'community',
      venueId: venue?.id ?? null,
      createdAt: Date.now(),
    };
    await writeRecipe(recipe.id, 'set', recipe);
    navigation.dispatch(
      StackActions.replace('Recipe', { recipeId: recipe.id }),
    );
  }

  const saveAction = useAction(
    async (user: User, content: RecipeContent) => {
      if (isPausedByCurator && content.visibility !== 'private') {
        throw new AppError('postingPaused');
      }
      if (recipeId === null) {
        await createRecipe(user, content);
        return;
      }
      await writeRecipe(recipeId, 'update', content);
      navigation.goBack();
    },
    { isErrorInline: true },
  );
  const saveContent = useRequireSignIn(saveAction.run);
  const isInvalid = Object.keys(form.formState.errors).length > 0;

  return {
    form,
    isSaving: saveAction.isRunning,
    errorMessage: isInvalid
      ? t('app:errors.invalidInput')
      : saveAction.errorMessage,
    saveRecipe: form.handleSubmit(content => saveContent(content)),
  };
}
