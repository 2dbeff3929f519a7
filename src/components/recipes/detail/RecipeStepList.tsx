import { View } from 'react-native';
import type { Recipe } from '../../../../domain/recipes/types';
import { useRecipeLabels } from '../../../hooks/recipes/useRecipeLabels';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { TextWithTerms } from '../../glossary/TextWithTerms';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { StepNumber } from '../StepNumber';
import { PourChart } from './PourChart';

export function RecipeStepList({ recipe }: { recipe: Recipe }) {
  const { steps, method } = recipe;
  const styles = useStyles();
  const { formatWaterTarget, formatStepDuration } = useRecipeLabels();

  return (
    <Card gap="xs">
      <PourChart recipe={recipe} />
      {steps.map((step, index) => {
        const waterTarget = formatWaterTarget(step, method);
        const hasNextStep = index < steps.length - 1;
        return (
          <Row key={index} gap="md" align="stretch">
            <Stack gap="xs" align="center">
              <StepNumber stepIndex={index} />
              {hasNextStep && <View style={styles.connector} />}
            </Stack>
            <Stack
              gap="xxs"
              isExpanded
              style={[styles.firstLine, hasNextStep && styles.spaced]}
            >
              {waterTarget && (
                <AppText variant="titleMedium">{waterTarget}</AppText>
              )}
              <AppText
                variant={waterTarget ? 'bodyMedium' : 'bodyLarge'}
                isMuted={waterTarget !== null}
              >
                <TextWithTerms text={step.text} />
              </AppText>
            </Stack>
            <AppText
              isMuted
              align="right"
              style={[styles.firstLine, styles.duration]}
            >
              {formatStepDuration(step)}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  connector: {
    flex: 1,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.outlineVariant,
  },
  firstLine: { paddingTop: 3 },
  duration: { maxWidth: '28%' },
  spaced: { paddingBottom: spacing.lg },
}));
