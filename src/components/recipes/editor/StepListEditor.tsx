import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { MAX_STEP_COUNT } from '../../../../domain/recipes/types';
import type { RecipeForm } from '../../../hooks/recipes/recipeFormValues';
import { useStepList } from '../../../hooks/recipes/useStepList';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { StepEditor } from './StepEditor';

function StepListEditorView({ form }: { form: RecipeForm }) {
  const { t } = useTranslation(['recipes', 'validation']);
  const { stepKeys, addStep, moveStep, removeStep } = useStepList(form);

  return (
    <>
      <AppText isMuted>{t('editor.stepsHint')}</AppText>
      {stepKeys.map((stepKey, index) => (
        <Animated.View key={stepKey} layout={LinearTransition}>
          <StepEditor
            control={form.control}
            index={index}
            stepCount={stepKeys.length}
            onMove={moveStep}
            onRemove={removeStep}
          />
        </Animated.View>
      ))}
      {stepKeys.length < MAX_STEP_COUNT ? (
        <Button
          label={t('editor.addStep')}
          icon={Plus}
          variant="tonal"
          onPress={addStep}
        />
      ) : (
        <AppText isMuted align="center">
          {t('validation:tooMany', {
            field: t('fields.steps'),
            limit: MAX_STEP_COUNT,
          })}
        </AppText>
      )}
    </>
  );
}

export const StepListEditor = memo(StepListEditorView);
