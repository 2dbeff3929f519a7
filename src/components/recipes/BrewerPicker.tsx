import { useTranslation } from 'react-i18next';
import {
  BREWERS,
  METHODS_BY_BREWER,
  type Brewer,
} from '../../../domain/brewing/brewers';
import { ChipRow } from '../ui/ChipRow';
import { GearOption } from './GearOption';

interface BrewerPickerProps {
  selectedBrewers: readonly Brewer[];
  onToggle: (brewer: Brewer) => void;
  /** By default the brewers scroll in one row. */
  isGrid?: boolean;
}

export function BrewerPicker({
  selectedBrewers,
  onToggle,
  isGrid,
}: BrewerPickerProps) {
  const { t } = useTranslation('brewing');

  return (
    <ChipRow isWrapping={isGrid}>
      {BREWERS.map(brewer => (
        <GearOption
          key={brewer}
          label={t(`brewers.${brewer}`)}
          method={METHODS_BY_BREWER[brewer][0]}
          role="checkbox"
          isSelected={selectedBrewers.includes(brewer)}
          isInGrid={isGrid}
          onPress={() => onToggle(brewer)}
        />
      ))}
    </ChipRow>
  );
}
