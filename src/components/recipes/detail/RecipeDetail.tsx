import EyeOff from 'lucide-react-native/icons/eye-off';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { isHiddenRecipe, type Recipe } from '../../../../domain/recipes/types';
import type { Resource } from '../../../hooks/data/resource';
import { usePullToRefresh } from '../../../hooks/data/usePullToRefresh';
import { useOpenPlayer } from '../../../hooks/recipes/useOpenPlayer';
import { useScaledRecipe } from '../../../hooks/recipes/useScaledRecipe';
import type { Overlaid } from '../../../store/writeQueue/overlay';
import { ChampionSwitch } from '../../curation/ChampionSwitch';
import { ReadErrorBanner } from '../../shell/ReadErrorBanner';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { PendingMark } from '../../ui/PendingMark';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { ActiveBrewCard } from '../ActiveBrewCard';
import { RecipeAmountsCard } from './RecipeAmountsCard';
import { RecipeHeaderActions } from './RecipeHeaderActions';
import { RecipeHero } from './RecipeHero';
import { RecipeSetupList } from './RecipeSetupList';
import { RecipeStepList } from './RecipeStepList';

interface RecipeDetailProps {
  recipe: Overlaid<Recipe>;
  /** The read that delivered `recipe`. */
  resource: Resource<unknown>;
}

export function RecipeDetail({ recipe, resource }: RecipeDetailProps) {
  const { t } = useTranslation(['recipes', 'threads']);
  const refreshProps = usePullToRefresh(resource);
  const scaling = useScaledRecipe(recipe);
  const openPlayer = useOpenPlayer();

  return (
    <Screen
      {...refreshProps}
      header={
        <ScreenHeader
          title={recipe.title}
          actions={<RecipeHeaderActions recipe={recipe} />}
        />
      }
      hero={<RecipeHero recipe={recipe} />}
      footer={
        <Button
          label={t('detail.start')}
          icon={Play}
          onPress={scaling.form.handleSubmit(() =>
            openPlayer(scaling.scaledRecipe),
          )}
        />
      }
    >
      <ReadErrorBanner resource={resource} />
      {isHiddenRecipe(recipe) && (
        <Banner
          tone="secondary"
          icon={EyeOff}
          message={t('threads:safety.hiddenRecipe')}
        />
      )}
      {recipe.isPending && <PendingMark />}
      <ActiveBrewCard />
      {recipe.description !== '' && (
        <AppText variant="bodyLarge">{recipe.description}</AppText>
      )}
      <RecipeAmountsCard scaling={scaling} />
      <RecipeSetupList recipe={recipe} />
      <SectionHeader title={t('fields.steps')} />
      <RecipeStepList recipe={scaling.scaledRecipe} />
      <ChampionSwitch recipe={recipe} />
    </Screen>
  );
}
