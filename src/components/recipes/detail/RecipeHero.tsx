import { useTranslation } from 'react-i18next';
import { isPublicRecipe, type Recipe } from '../../../../domain/recipes/types';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MethodBadge } from '../../brewing/MethodBadge';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { useHeroTopInset } from '../../ui/useHeroTopInset';
import { useIsCompactWidth } from '../../ui/useIsCompactWidth';
import { AUTHOR_TYPE_ICONS, VISIBILITY_ICONS } from '../recipeIcons';

const MAX_LARGE_TITLE_LENGTH = 22;

export function RecipeHero({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation(['recipes', 'brewing']);
  const styles = useStyles();
  const paddingTop = useHeroTopInset();
  const isCompact = useIsCompactWidth();

  return (
    <Stack hasGutter style={[styles.hero, { paddingTop }]}>
      <Row style={styles.heading}>
        <Stack gap="xs" isExpanded>
          <AppText variant="overline">{recipe.authorName}</AppText>
          <AppText
            variant={
              isCompact || recipe.title.length > MAX_LARGE_TITLE_LENGTH
                ? 'headlineSmall'
                : 'headlineLarge'
            }
            role="heading"
          >
            {recipe.title}
          </AppText>
          <AppText>{t(`brewing:methods.${recipe.method}`)}</AppText>
        </Stack>
        <MethodBadge method={recipe.method} />
      </Row>
      <Row gap="xs" isWrapping>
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
          />
        )}
        {recipe.tasteTags.map(tag => (
          <Tag key={tag} label={t(`tasteTags.${tag}`)} />
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  hero: {
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radius.extraLarge,
    borderBottomRightRadius: radius.extraLarge,
    backgroundColor: colors.primaryContainer,
  },
  heading: { paddingTop: spacing.xs },
}));
