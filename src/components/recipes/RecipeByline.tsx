import { useTranslation } from 'react-i18next';
import type { Recipe } from '../../../domain/recipes/types';
import { useUserId } from '../../hooks/auth/useUserId';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { AUTHOR_TYPE_ICONS, VISIBILITY_ICONS } from './recipeIcons';

/** Says who wrote a recipe or, to its author, who can see it. Champions and roasters are highlighted. */
export function RecipeByline({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation('recipes');
  const userId = useUserId();
  const { authorId, authorName, authorType, visibility } = recipe;
  const isAuthor = userId !== null && authorId === userId;
  const isFeatured = authorType === 'champion' || authorType === 'roaster';
  const color = isFeatured && !isAuthor ? 'secondary' : 'onSurfaceVariant';
  const icon =
    isAuthor || visibility === 'friends'
      ? VISIBILITY_ICONS[visibility]
      : AUTHOR_TYPE_ICONS[authorType];
  const authorLabels = {
    champion: joinDetails(t('authorTypes.champion'), authorName),
    roaster: authorName,
    community: authorName,
    starter: t('authorTypes.starter'),
  };

  return (
    <Row gap="xs">
      <Icon icon={icon} size={14} color={color} />
      <AppText variant="labelMedium" color={color}>
        {isAuthor ? t(`visibilities.${visibility}`) : authorLabels[authorType]}
      </AppText>
    </Row>
  );
}
