import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Recipe } from '../../../domain/recipes/types';
import { useOpenPlayer } from '../../hooks/recipes/useOpenPlayer';
import { useRecipeLabels } from '../../hooks/recipes/useRecipeLabels';
import type { Overlaid } from '../../store/writeQueue/overlay';
import { SPACING } from '../../theme/metrics';
import { BrewMethodTile } from '../artwork/BrewMethodTile';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { PendingMark } from '../ui/PendingMark';
import { Row } from '../ui/Row';
import { TitleBlock } from '../ui/TitleBlock';
import { Touchable } from '../ui/Touchable';
import { useIsLargeText } from '../ui/useIsLargeText';
import { RecipeByline } from './RecipeByline';

/** Opens the recipe; its trailing button opens the player. */
function RecipeListItemView({ recipe }: { recipe: Overlaid<Recipe> }) {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const openPlayer = useOpenPlayer();
  const { formatAmounts } = useRecipeLabels();

  return (
    <Card padding="none">
      <Row gap="none" style={styles.row}>
        <Touchable
          onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}
          style={styles.summary}
        >
          {!isLargeText && <BrewMethodTile method={recipe.method} size={56} />}
          <TitleBlock title={recipe.title} subtitle={formatAmounts(recipe)}>
            <RecipeByline recipe={recipe} />
          </TitleBlock>
          {recipe.isPending && <PendingMark isCompact />}
        </Touchable>
        <IconButton
          icon={Play}
          label={t('brewRecipe', { title: recipe.title })}
          onPress={() => openPlayer(recipe)}
        />
      </Row>
    </Card>
  );
}

export const RecipeListItem = memo(RecipeListItemView);

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
});
