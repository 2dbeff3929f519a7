import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import {
  BREW_METHODS,
  type BrewMethod,
} from '../../../domain/brewing/brewMethods';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Field } from '../ui/Field';

interface BrewMethodChipsProps {
  value: BrewMethod[];
  onChange: (methods: BrewMethod[]) => void;
}

export function BrewMethodChips({ value, onChange }: BrewMethodChipsProps) {
  const { t } = useTranslation(['venues', 'brewing']);
  return (
    <Field label={t('fields.brewMethods')}>
      <ChipRow isWrapping>
        {BREW_METHODS.map(method => (
          <Chip
            key={method}
            label={t(`brewing:methods.${method}`)}
            isSelected={value.includes(method)}
            onPress={() => onChange(xor(value, [method]))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
