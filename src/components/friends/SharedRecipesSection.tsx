import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RecipeListResource } from '../../hooks/recipes/useRecipeList';
import { RecipeListItem } from '../recipes/RecipeListItem';
import { ResourceView } from '../shell/ResourceView';
import { AppText } from '../ui/AppText';
import { ListSkeleton } from '../ui/ListSkeleton';
import { SectionHeader } from '../ui/SectionHeader';

const PREVIEW_COUNT = 3;

export function SharedRecipesSection({
  resource,
}: {
  resource: RecipeListResource;
}) {
  const { t } = useTranslation(['recipes', 'common']);
  const navigation = useNavigation();
  const openAllAction = {
    label: t('common:all'),
    onPress: () => navigation.navigate('Recipes', { view: 'shared' }),
  };

  return (
    <>
      <SectionHeader
        title={t('views.shared')}
        action={resource.data?.length ? openAllAction : undefined}
      />
      <ResourceView
        resource={resource}
        skeleton={<ListSkeleton rowCount={1} />}
        isCompact
      >
        {recipes =>
          recipes.length === 0 ? (
            <AppText isMuted>{t('list.sharedMessage')}</AppText>
          ) : (
            recipes
              .slice(0, PREVIEW_COUNT)
              .map(recipe => <RecipeListItem key={recipe.id} recipe={recipe} />)
          )
        }
      </ResourceView>
    </>
  );
}
