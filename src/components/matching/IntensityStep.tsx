import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import {
  INTENSITIES,
  type Intensity,
  type SensoryAxis,
} from '../../../domain/beans/types';
import { OptionCard } from '../ui/OptionCard';
import { Stack } from '../ui/Stack';
import { IntensityTile } from './IntensityTile';

interface IntensityStepProps {
  axis: SensoryAxis;
  value: Intensity | null;
  onChange: (intensity: Intensity) => void;
}

export function IntensityStep({ axis, value, onChange }: IntensityStepProps) {
  const { t } = useTranslation('matching');

  return (
    <Stack gap="sm" role="radiogroup">
      {INTENSITIES.map(intensity => (
        <OptionCard
          key={intensity}
          title={upperFirst(t(`descriptors.${axis}.${intensity}`))}
          subtitle={t(`questionnaire.${axis}.examples.${intensity}`)}
          leading={<IntensityTile axis={axis} intensity={intensity} />}
          isSelected={intensity === value}
          onPress={() => onChange(intensity)}
        />
      ))}
    </Stack>
  );
}
