import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ManagedList } from '../../components/business/ManagedList';
import { VenueGate } from '../../components/business/VenueGate';
import { RecipeListItem } from '../../components/recipes/RecipeListItem';
import { useVenueRecipes } from '../../hooks/recipes/useVenueRecipes';
import type { ScreenProps } from '../../navigation/types';

export function VenueRecipesScreen({ route }: ScreenProps<'VenueRecipes'>) {
  const { venueId } = route.params;
  const { t } = useTranslation(['business', 'recipes']);
  const { navigate } = useNavigation();
  const recipes = useVenueRecipes(venueId);

  return (
    <VenueGate venueId={venueId} access="owner">
      {venue => (
        <ManagedList
          title={t('recipes:title')}
          subtitle={venue.name}
          resource={recipes}
          addAction={{
            label: t('recipes.add'),
            onPress: () => navigate('RecipeEditor', { venueId }),
          }}
          renderItem={recipe => <RecipeListItem recipe={recipe} />}
          emptyTitle={t('recipes.emptyTitle')}
          intro={{
            illustration: 'recipes',
            message: t('recipes.emptyMessage'),
          }}
        />
      )}
    </VenueGate>
  );
}
