import { useTranslation } from 'react-i18next';
import type { BrewSession } from '../../../../domain/recipes/brewSession';
import { useRecipeLabels } from '../../../hooks/recipes/useRecipeLabels';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { useIsLargeText } from '../../ui/useIsLargeText';

const UPCOMING_STEP_COUNT = 2;

/** Renders nothing during the last step. */
export function UpcomingSteps({
  session: { recipe, stepIndex },
}: {
  session: BrewSession;
}) {
  const { t } = useTranslation('recipes');
  const isLargeText = useIsLargeText();
  const { formatWaterTarget, formatStepDuration } = useRecipeLabels();
  const steps = recipe.steps.slice(
    stepIndex + 1,
    stepIndex + 1 + UPCOMING_STEP_COUNT,
  );
  if (steps.length === 0) {
    return null;
  }
  return (
    <Card>
      {steps.map((step, index) => (
        <Row key={index} accessible>
          <AppText isMuted>
            {t(index === 0 ? 'player.next' : 'player.then')}
          </AppText>
          <Stack isExpanded>
            <AppText
              variant={index === 0 ? 'labelLarge' : 'bodyMedium'}
              isMuted={index > 0}
              numberOfLines={isLargeText ? 3 : 1}
            >
              {formatWaterTarget(step, recipe.method) ?? step.text}
            </AppText>
          </Stack>
          <AppText isMuted>{formatStepDuration(step)}</AppText>
        </Row>
      ))}
    </Card>
  );
}
