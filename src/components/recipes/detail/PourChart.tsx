import { View } from 'react-native';
import {
  computeTotalSeconds,
  isTimedStep,
} from '../../../../domain/recipes/recipeAmounts';
import type { Recipe } from '../../../../domain/recipes/types';
import { formatDuration } from '../../../../domain/shared/formatDuration';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';

const MIN_BAR_HEIGHT = 26;
const MAX_BAR_HEIGHT = 104;
const MIN_POUR_COUNT = 2;
/** More weight labels than this do not fit a 320 pt screen. */
const MAX_BAR_COUNT = 6;

/**
 * One bar per timed step: wider for a longer step, and as tall as the cumulative weight.
 * Screen readers skip it, because the step list has the same values.
 */
export function PourChart({ recipe: { steps, waterG } }: { recipe: Recipe }) {
  const styles = useStyles();
  const { formatGrams } = useFormatters();
  const targetsG = steps.map(step => step.waterTargetG ?? 0);
  const bars = steps
    .map((step, index) => ({
      ...step,
      stepNumber: index + 1,
      isPour: step.waterTargetG !== null,
      weightG: Math.max(...targetsG.slice(0, index + 1)),
    }))
    .filter(isTimedStep);
  const pourCount = bars.filter(bar => bar.isPour).length;

  if (pourCount < MIN_POUR_COUNT || bars.length > MAX_BAR_COUNT) {
    return null;
  }
  return (
    <Stack gap="xs" aria-hidden style={styles.chart}>
      <Row gap="xxs" align="flex-end">
        {bars.map(({ stepNumber, seconds, isPour, weightG }) => (
          <Stack key={stepNumber} gap="xxs" style={{ flexGrow: seconds }}>
            {isPour && (
              <AppText
                variant="labelMedium"
                align="center"
                maxFontSizeMultiplier={1}
              >
                {formatGrams(Math.round(weightG))}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                isPour && styles.pourBar,
                { height: (MAX_BAR_HEIGHT * weightG) / waterG },
              ]}
            >
              <AppText
                variant="labelMedium"
                color="onSecondaryContainer"
                maxFontSizeMultiplier={1}
              >
                {stepNumber}
              </AppText>
            </View>
          </Stack>
        ))}
      </Row>
      <Row justify="space-between">
        {[0, computeTotalSeconds(steps)].map(timeS => (
          <AppText key={timeS} variant="bodySmall" isMuted>
            {formatDuration(timeS)}
          </AppText>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  chart: { paddingBottom: spacing.lg },
  bar: {
    minWidth: spacing.xl,
    minHeight: MIN_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 3,
    borderBottomLeftRadius: radius.small,
    borderBottomRightRadius: radius.small,
    backgroundColor: colors.secondaryContainer,
  },
  pourBar: { borderTopWidth: 3, borderTopColor: colors.secondary },
}));
