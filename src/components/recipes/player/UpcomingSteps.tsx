import { useTranslation } from 'react-i18next';
import type { BrewSession } from '../../../../domain/recipes/brewSession';
import type { RecipeStep } from '../../../../domain/recipes/types';
import { useRecipeLabels } from '../../../hooks/recipes/useRecipeLabels';
import { joinDetails } from '../../../utils/joinDetails';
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

  function renderStep(step: RecipeStep, index: number) {
    const isNext = index === 0;
    const label = t(isNext ? 'player.next' : 'player.then');
    const duration = formatStepDuration(step);
    const instruction = (
      <AppText
        variant={isNext ? 'labelLarge' : 'bodyMedium'}
        isMuted={!isNext}
        numberOfLines={isLargeText ? 3 : 1}
      >
        {formatWaterTarget(step, recipe.method) ?? step.text}
      </AppText>
    );
    return isLargeText ? (
      <Stack key={index} gap="none" accessible>
        <AppText variant="bodySmall" isMuted>
          {joinDetails(label, duration)}
        </AppText>
        {instruction}
      </Stack>
    ) : (
      <Row key={index} accessible>
        <AppText isMuted>{label}</AppText>
        <Stack isExpanded>{instruction}</Stack>
        <AppText isMuted>{duration}</AppText>
      </Row>
    );
  }

  return <Card>{steps.map(renderStep)}</Card>;
}
