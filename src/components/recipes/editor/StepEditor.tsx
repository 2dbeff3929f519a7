import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_STEP_TEXT_LENGTH } from '../../../../domain/recipes/recipeSchema';
import type { RecipeForm } from '../../../hooks/recipes/recipeFormValues';
import { GramsField } from '../../brewing/GramsField';
import { FormTextField } from '../../forms/FormTextField';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { StepNumber } from '../StepNumber';

interface StepEditorProps {
  control: RecipeForm['control'];
  index: number;
  stepCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (index: number) => void;
}

export function StepEditor({
  control,
  index,
  stepCount,
  onMove,
  onRemove,
}: StepEditorProps) {
  const { t } = useTranslation('recipes');
  const step = index + 1;
  const getLabelProps = (label: string) => ({
    label,
    'aria-label': t('editor.stepField', { step, field: label }),
  });

  return (
    <Card padding="md" gap="sm">
      <Row justify="space-between">
        <StepNumber stepIndex={index} />
        {stepCount > 1 && (
          <Row>
            <IconButton
              icon={ArrowUp}
              label={t('editor.moveUp', { step })}
              size={36}
              isDisabled={index === 0}
              onPress={() => onMove(index, index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t('editor.moveDown', { step })}
              size={36}
              isDisabled={step === stepCount}
              onPress={() => onMove(index, index + 1)}
            />
            <IconButton
              icon={Trash}
              label={t('editor.removeStep', { step })}
              size={36}
              onPress={() => onRemove(index)}
            />
          </Row>
        )}
      </Row>
      <FormTextField
        control={control}
        name={`steps.${index}.text`}
        {...getLabelProps(t('editor.stepPlaceholder'))}
        placeholder={t('editor.stepPlaceholder')}
        characterLimit={MAX_STEP_TEXT_LENGTH}
        isLabelHidden
        isPill
        multiline
      />
      <Row align="flex-start">
        <View style={styles.timeField}>
          <FormTextField
            control={control}
            name={`steps.${index}.seconds`}
            {...getLabelProps(t('fields.time'))}
            placeholder={t('steps.untimed')}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
        </View>
        <GramsField
          control={control}
          name={`steps.${index}.waterTargetG`}
          {...getLabelProps(t('fields.waterTarget'))}
        />
      </Row>
    </Card>
  );
}

// Wider than the weight field, so that the placeholder fits in every language.
const styles = StyleSheet.create({ timeField: { flex: 1.4 } });
