import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IntroCard } from '../../components/business/IntroCard';
import { ManagedList } from '../../components/business/ManagedList';
import { ManagedRecipeCard } from '../../components/business/ManagedRecipeCard';
import { VenueGate } from '../../components/business/VenueGate';
import { EmptyState } from '../../components/ui/EmptyState';
import { useVenueRecipes } from '../../hooks/recipes/useVenueRecipes';
import type { ScreenProps } from '../../navigation/types';

export function VenueRecipesScreen({ route }: ScreenProps<'VenueRecipes'>) {
  const { venueId } = route.params;
  const { t } = useTranslation(['business', 'recipes']);
  const { navigate } = useNavigation();
  const recipes = useVenueRecipes(venueId);
  const introProps = {
    illustration: 'recipes',
    message: t('recipes.emptyMessage'),
  } as const;

  return (
    <VenueGate venueId={venueId} access="owner" title={t('recipes:title')}>
      {venue => (
        <ManagedList
          title={t('recipes:title')}
          subtitle={venue.name}
          resource={recipes}
          addAction={{
            label: t('recipes.add'),
            onPress: () => navigate('RecipeEditor', { venueId }),
          }}
          renderItem={recipe => <ManagedRecipeCard recipe={recipe} />}
          header={<IntroCard {...introProps} />}
          emptyState={
            <EmptyState {...introProps} title={t('recipes.emptyTitle')} />
          }
        />
      )}
    </VenueGate>
  );
}
