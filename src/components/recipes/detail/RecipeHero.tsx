import { useTranslation } from 'react-i18next';
import { isPublicRecipe, type Recipe } from '../../../../domain/recipes/types';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { joinDetails } from '../../../utils/joinDetails';
import { BrewMethodTile } from '../../artwork/BrewMethodTile';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { useHeroTopInset } from '../../ui/useHeroTopInset';
import { AUTHOR_TYPE_ICONS, VISIBILITY_ICONS } from '../recipeIcons';

const MAX_LARGE_TITLE_LENGTH = 28;

export function RecipeHero({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation(['recipes', 'brewing']);
  const styles = useStyles();
  const paddingTop = useHeroTopInset();

  return (
    <Stack hasGutter style={[styles.hero, { paddingTop }]}>
      <Row gap="md">
        <Stack gap="xs" isExpanded>
          <AppText variant="overline">{recipe.authorName}</AppText>
          <AppText
            variant={
              recipe.title.length > MAX_LARGE_TITLE_LENGTH
                ? 'headlineSmall'
                : 'headlineLarge'
            }
            role="heading"
          >
            {recipe.title}
          </AppText>
          <AppText>
            {joinDetails(
              t(`brewing:methods.${recipe.method}`),
              ...recipe.tasteTags.map(tag => t(`tasteTags.${tag}`)),
            )}
          </AppText>
        </Stack>
        <BrewMethodTile method={recipe.method} size={104} />
      </Row>
      <Row isWrapping>
        <Tag
          label={t(`authorTypes.${recipe.authorType}`)}
          icon={AUTHOR_TYPE_ICONS[recipe.authorType]}
          tone="primary"
          variant="filled"
        />
        {!isPublicRecipe(recipe) && (
          <Tag
            label={t(`visibilities.${recipe.visibility}`)}
            icon={VISIBILITY_ICONS[recipe.visibility]}
            tone="secondary"
          />
        )}
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  hero: {
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radius.extraLarge,
    borderBottomRightRadius: radius.extraLarge,
    backgroundColor: colors.surfaceContainer,
  },
}));
