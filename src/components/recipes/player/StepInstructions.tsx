import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { BrewSession } from '../../../../domain/recipes/brewSession';
import { useRecipeLabels } from '../../../hooks/recipes/useRecipeLabels';
import { SPACING } from '../../../theme/metrics';
import { joinDetails } from '../../../utils/joinDetails';
import { TextWithTerms } from '../../glossary/TextWithTerms';
import { AppText } from '../../ui/AppText';
import { Stack } from '../../ui/Stack';

/** The current step's water target and text. */
export function StepInstructions({
  session: { recipe, stepIndex },
}: {
  session: BrewSession;
}) {
  const { formatWaterTarget } = useRecipeLabels();
  const step = recipe.steps[stepIndex];
  const waterTarget = step && formatWaterTarget(step, recipe.method);
  const announcement = joinDetails(waterTarget, step?.text);

  // A step changes without user input, and iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement, stepIndex]);

  return (
    <Stack gap="xxs" style={styles.instructions}>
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
        <TextWithTerms text={step?.text ?? ''} />
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  instructions: { paddingBottom: SPACING.xs },
});
