import { useTranslation } from 'react-i18next';
import { useVenueRecipes } from '../../hooks/recipes/useVenueRecipes';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { RecipeListItem } from './RecipeListItem';

/** Renders nothing for a venue without recipes. */
export function VenueRecipesSection({ venueId }: { venueId: string }) {
  const { t } = useTranslation('recipes');
  const recipes = useVenueRecipes(venueId).data;
  if (!recipes?.length) {
    return null;
  }
  return (
    <Stack>
      <SectionHeader title={t('title')} />
      {recipes.map(recipe => (
        <RecipeListItem key={recipe.id} recipe={recipe} />
      ))}
    </Stack>
  );
}
