import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatRecipeLink } from '../../../domain/recipes/recipeLinks';
import { isPublicRecipe, type Recipe } from '../../../domain/recipes/types';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useUserId } from '../auth/useUserId';
import { useEnqueueWrite } from '../data/useEnqueueWrite';
import { useAction } from '../useAction';
import { useRecipeLabels } from './useRecipeLabels';

export function useRecipeActions(recipe: Recipe) {
  const { t } = useTranslation(['recipes', 'common']);
  const navigation = useNavigation();
  const userId = useUserId();
  const { share } = useServices();
  const { requestConfirmation } = useConfirmation();
  const { showSnackbar } = useSnackbar();
  const { formatRecipeText } = useRecipeLabels();
  const enqueueWrite = useEnqueueWrite();

  function editRecipe(): void {
    navigation.navigate('RecipeEditor', { recipeId: recipe.id });
  }

  async function offerVisibilityChange(): Promise<void> {
    const shouldEdit = await requestConfirmation({
      title: t('share.privateTitle'),
      message: t('share.privateMessage'),
      confirmLabel: t('editor.editTitle'),
    });
    if (shouldEdit) {
      editRecipe();
    }
  }

  /** Only a public recipe's amounts and steps leave the app. */
  function shareLink(): Promise<void> {
    const message = isPublicRecipe(recipe)
      ? formatRecipeText(recipe)
      : t('share.friendsOnly', {
          title: recipe.title,
          name: recipe.authorName,
        });
    return share.shareText({ message, url: formatRecipeLink(recipe.id) });
  }

  async function deleteRecipe(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('detail.deleteTitle'),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await enqueueWrite({
        collection: 'recipes',
        documentId: recipe.id,
        operation: 'delete',
        summary: { title: recipe.title },
      });
      navigation.goBack();
      showSnackbar({ message: t('detail.deleted') });
    }
  }

  return {
    isAuthor: userId !== null && recipe.authorId === userId,
    editRecipe,
    copyRecipe: () =>
      navigation.navigate('RecipeEditor', { templateId: recipe.id }),
    shareRecipe: useAction(
      recipe.visibility === 'private' ? offerVisibilityChange : shareLink,
    ).run,
    deleteRecipe: useAction(deleteRecipe).run,
  };
}
