import { useTranslation } from 'react-i18next';
import { ROAST_LEVELS, type RoastLevel } from '../../../domain/beans/types';
import { useBeanLabels } from '../../hooks/beans/useBeanLabels';
import { RoastSample } from '../artwork/RoastSample';
import { OptionCard } from '../ui/OptionCard';
import { Stack } from '../ui/Stack';

interface RoastStepProps {
  value: RoastLevel | null;
  onChange: (roast: RoastLevel) => void;
}

export function RoastStep({ value, onChange }: RoastStepProps) {
  const { t } = useTranslation('matching');
  const { getRoastName } = useBeanLabels();

  return (
    <Stack gap="sm" role="radiogroup">
      {ROAST_LEVELS.map(roast => (
        <OptionCard
          key={roast}
          title={getRoastName(roast)}
          subtitle={t(`questionnaire.roast.examples.${roast}`)}
          leading={<RoastSample roast={roast} size={80} />}
          isSelected={roast === value}
          onPress={() => onChange(roast)}
        />
      ))}
    </Stack>
  );
}
