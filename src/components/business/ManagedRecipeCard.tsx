import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { computeTotalSeconds } from '../../../domain/recipes/recipeAmounts';
import {
  isHiddenRecipe,
  isPublicRecipe,
  type Recipe,
} from '../../../domain/recipes/types';
import { useUserId } from '../../hooks/auth/useUserId';
import { BrewMethodTile } from '../artwork/BrewMethodTile';
import { VISIBILITY_ICONS } from '../recipes/recipeIcons';
import { RecipeStats } from '../recipes/RecipeStats';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { MediaBlock } from '../ui/MediaBlock';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { ManagedCard } from './ManagedCard';

export function ManagedRecipeCard({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation(['recipes', 'brewing']);
  const { navigate } = useNavigation();
  const recipeId = recipe.id;
  // The rules let only the author edit a recipe, not the venue's other owners.
  const canEdit = useUserId() === recipe.authorId && !isHiddenRecipe(recipe);

  return (
    <ManagedCard
      onPress={() => navigate('Recipe', { recipeId })}
      footer={
        <>
          <Row gap="xs" isExpanded isWrapping>
            <Tag
              tone={isPublicRecipe(recipe) ? 'tertiary' : 'neutral'}
              icon={VISIBILITY_ICONS[recipe.visibility]}
              label={t(`visibilities.${recipe.visibility}`)}
            />
            {recipe.tasteTags.map(tag => (
              <Tag key={tag} label={t(`tasteTags.${tag}`)} />
            ))}
          </Row>
          {canEdit && (
            <IconButton
              icon={Pencil}
              tone="secondary"
              label={t('editor.editTitle')}
              onPress={() => navigate('RecipeEditor', { recipeId })}
            />
          )}
        </>
      }
    >
      <MediaBlock
        leading={<BrewMethodTile method={recipe.method} size={72} />}
        heading={
          <>
            <AppText variant="overline">
              {t(`brewing:methods.${recipe.method}`)}
            </AppText>
            <AppText variant="titleLarge">{recipe.title}</AppText>
          </>
        }
      >
        {recipe.description !== '' && (
          <AppText isMuted numberOfLines={3}>
            {recipe.description}
          </AppText>
        )}
      </MediaBlock>
      <RecipeStats recipe={recipe} timeS={computeTotalSeconds(recipe.steps)} />
    </ManagedCard>
  );
}
