import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { BrewSession } from '../../../../domain/recipes/brewSession';
import { useRecipeLabels } from '../../../hooks/recipes/useRecipeLabels';
import { joinDetails } from '../../../utils/joinDetails';
import { TextWithTerms } from '../../glossary/TextWithTerms';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { useIsLargeText } from '../../ui/useIsLargeText';

const UPCOMING_STEP_COUNT = 2;

/** The current step, and a preview of those that follow. */
export function StepInstructions({
  session: { recipe, stepIndex },
}: {
  session: BrewSession;
}) {
  const { t } = useTranslation('recipes');
  const isLargeText = useIsLargeText();
  const { formatWaterTarget, formatStepDuration } = useRecipeLabels();
  const [currentStep, ...upcomingSteps] = recipe.steps.slice(
    stepIndex,
    stepIndex + 1 + UPCOMING_STEP_COUNT,
  );
  const waterTarget =
    currentStep && formatWaterTarget(currentStep, recipe.method);
  const announcement = joinDetails(waterTarget, currentStep?.text);

  // A step changes without user input, and iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement, stepIndex]);

  return (
    <Stack gap="lg">
      <Stack gap="xxs">
        {waterTarget && (
          <AppText variant="headlineLarge" align="center">
            {waterTarget}
          </AppText>
        )}
        <AppText
          variant={waterTarget ? 'bodyLarge' : 'headlineSmall'}
          isMuted={Boolean(waterTarget)}
          align="center"
        >
          <TextWithTerms text={currentStep?.text ?? ''} />
        </AppText>
      </Stack>
      {upcomingSteps.length > 0 && (
        <Card>
          {upcomingSteps.map((step, index) => (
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
      )}
    </Stack>
  );
}
