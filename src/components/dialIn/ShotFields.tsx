import Citrus from 'lucide-react-native/icons/citrus';
import Flame from 'lucide-react-native/icons/flame';
import Scale from 'lucide-react-native/icons/scale';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SHOT_TASTES } from '../../../domain/dialIn/types';
import type { ShotForm } from '../../hooks/dialIn/useShotForm';
import { useValidationMessage } from '../../hooks/forms/useValidationMessage';
import { GramsField } from '../brewing/GramsField';
import { FormTextField } from '../forms/FormTextField';
import { IconChoiceTile } from '../forms/IconChoiceTile';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';
import { TASTE_TONES } from './tasteTones';

const TASTE_ICONS = { sour: Citrus, balanced: Scale, bitter: Flame };

export function ShotFields({ form: { control } }: { form: ShotForm }) {
  const { t } = useTranslation(['dialIn', 'recipes']);
  const getValidationMessage = useValidationMessage();
  const taste = useController({ control, name: 'taste' });
  const tasteLabel = t('tasteQuestion');

  return (
    <>
      <Row gap="md" align="flex-start">
        <GramsField
          control={control}
          name="doseG"
          label={t('recipes:fields.dose')}
        />
        <GramsField
          control={control}
          name="yieldG"
          label={t('recipes:fields.yield')}
        />
      </Row>
      <Row gap="md" align="flex-start">
        <FormTextField
          control={control}
          name="timeS"
          label={t('recipes:fields.time')}
          suffix={t('secondsUnit')}
          keyboardType="decimal-pad"
          isExpanded
        />
        <FormTextField
          control={control}
          name="grindSetting"
          label={t('recipes:fields.grindSetting')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          selectTextOnFocus
          isExpanded
        />
      </Row>
      <Field
        label={tasteLabel}
        error={getValidationMessage(taste.fieldState.error, tasteLabel)}
      >
        <Row isWrapping role="radiogroup" aria-label={tasteLabel}>
          {SHOT_TASTES.map(value => (
            <IconChoiceTile
              key={value}
              role="radio"
              label={t(`tastes.${value}`)}
              icon={TASTE_ICONS[value]}
              tone={TASTE_TONES[value]}
              isSelected={value === taste.field.value}
              onPress={() => taste.field.onChange(value)}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}
