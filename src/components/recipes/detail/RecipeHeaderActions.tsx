import { compact } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isHiddenRecipe, type Recipe } from '../../../../domain/recipes/types';
import { useRecipeActions } from '../../../hooks/recipes/useRecipeActions';
import type { AuthoredContent } from '../../../hooks/threads/useContentSafety';
import { ContentSafetySheet } from '../../threads/ContentSafetySheet';
import { ActionSheet } from '../../ui/ActionSheet';
import { IconButton } from '../../ui/IconButton';

export function RecipeHeaderActions({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation(['common', 'recipes', 'threads']);
  const { isAuthor, shareRecipe, copyRecipe, editRecipe, deleteRecipe } =
    useRecipeActions(recipe);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [safetyContent, setSafetyContent] = useState<AuthoredContent | null>(
    null,
  );
  const { id, title, authorId, authorName } = recipe;
  const isHidden = isHiddenRecipe(recipe);
  const isReportable = !isAuthor && authorId !== null;

  const actions = compact([
    isAuthor &&
      !isHidden && { label: t('edit'), icon: Pencil, onPress: editRecipe },
    { label: t('recipes:detail.copy'), icon: Copy, onPress: copyRecipe },
    isReportable && {
      label: t('threads:safety.menu'),
      icon: Flag,
      onPress: () =>
        setSafetyContent({
          contentKind: 'recipe',
          contentId: id,
          authorId,
          authorName,
        }),
    },
    isAuthor && {
      label: t('delete'),
      icon: Trash,
      isDestructive: true,
      onPress: deleteRecipe,
    },
  ]);

  return (
    <>
      {!isHidden && (
        <IconButton icon={Share} label={t('share')} onPress={shareRecipe} />
      )}
      <IconButton
        icon={Ellipsis}
        label={t('moreActions')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={title}
        actions={actions}
      />
      <ContentSafetySheet
        content={safetyContent}
        onClose={() => setSafetyContent(null)}
      />
    </>
  );
}
