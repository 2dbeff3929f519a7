import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { computeTotalSeconds } from '../../../../domain/recipes/recipeAmounts';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import type { RecipeScaling } from '../../../hooks/recipes/useScaledRecipe';
import { SPACING } from '../../../theme/metrics';
import { GramsField } from '../../brewing/GramsField';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { RecipeStats } from '../RecipeStats';

const DOSE_STEP_G = 1;
const FIELD_HEIGHT = 52;

export function RecipeAmountsCard({ scaling }: { scaling: RecipeScaling }) {
  const { t } = useTranslation(['recipes', 'common']);
  const { formatGrams } = useFormatters();
  const { scaledRecipe, originalDoseG, changeDose } = scaling;
  const { doseG } = scaledRecipe;
  const label = t('fields.dose');

  return (
    <Card>
      <RecipeStats
        recipe={scaledRecipe}
        timeS={computeTotalSeconds(scaledRecipe.steps)}
      />
      <Stack gap="xs">
        <Row justify="space-between" style={styles.caption}>
          <AppText variant="labelLarge">{t('detail.scale')}</AppText>
          {doseG !== originalDoseG && (
            <Button
              label={t('detail.resetDose', {
                weight: formatGrams(originalDoseG),
              })}
              variant="text"
              tone="secondary"
              size="small"
              onPress={() => changeDose(originalDoseG)}
            />
          )}
        </Row>
        <Row align="flex-start">
          <IconButton
            icon={Minus}
            label={t('common:decrease', { label })}
            size={FIELD_HEIGHT}
            onPress={() => changeDose(doseG - DOSE_STEP_G)}
          />
          <GramsField
            control={scaling.form.control}
            name="doseG"
            label={label}
            isLabelHidden
            onChangeText={() => scaling.applyTypedDose()}
          />
          <IconButton
            icon={Plus}
            label={t('common:increase', { label })}
            size={FIELD_HEIGHT}
            onPress={() => changeDose(doseG + DOSE_STEP_G)}
          />
        </Row>
      </Stack>
    </Card>
  );
}

// As tall as the reset button, so the controls do not move when it appears.
const styles = StyleSheet.create({
  caption: { minHeight: 40, marginTop: -SPACING.xs },
});
