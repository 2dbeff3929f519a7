import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSuggestedRecipes } from '../../hooks/recipes/useSuggestedRecipes';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { GearPrompt } from './GearPrompt';
import { RecipeListItem } from './RecipeListItem';

export function BrewTabRecipesSection() {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const { recipes, isForGear } = useSuggestedRecipes();
  const openAllAction = {
    label: t('section.all'),
    onPress: () => navigation.navigate('Recipes'),
  };

  return (
    <Stack>
      <SectionHeader
        title={t(isForGear ? 'section.forYourGear' : 'section.toTry')}
        action={openAllAction}
      />
      <GearPrompt />
      {recipes.map(recipe => (
        <RecipeListItem key={recipe.id} recipe={recipe} />
      ))}
      {recipes.length === 0 && (
        <EmptyState
          illustration="recipes"
          title={t('list.noMatchTitle')}
          action={openAllAction}
          isCompact
        />
      )}
    </Stack>
  );
}
