import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recipe } from '../../../../domain/recipes/types';
import { useRecipeActions } from '../../../hooks/recipes/useRecipeActions';
import { ActionSheet } from '../../ui/ActionSheet';
import { IconButton } from '../../ui/IconButton';

export function RecipeHeaderActions({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation(['common', 'recipes']);
  const { isAuthor, shareRecipe, copyRecipe, editRecipe, deleteRecipe } =
    useRecipeActions(recipe);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const editAction = { label: t('edit'), icon: Pencil, onPress: editRecipe };
  const copyAction = {
    label: t('recipes:detail.copy'),
    icon: Copy,
    onPress: copyRecipe,
  };
  const deleteAction = {
    label: t('delete'),
    icon: Trash,
    isDestructive: true,
    onPress: deleteRecipe,
  };

  return (
    <>
      <IconButton icon={Share} label={t('share')} onPress={shareRecipe} />
      <IconButton
        icon={Ellipsis}
        label={t('moreActions')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={recipe.title}
        actions={
          isAuthor ? [editAction, copyAction, deleteAction] : [copyAction]
        }
      />
    </>
  );
}
