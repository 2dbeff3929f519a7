import { useTranslation } from 'react-i18next';
import {
  BREW_METHODS,
  type BrewMethod,
} from '../../../domain/brewing/brewMethods';
import { MultiChoiceChips } from '../forms/MultiChoiceChips';

interface BrewMethodChipsProps {
  value: BrewMethod[];
  onChange: (methods: BrewMethod[]) => void;
}

export function BrewMethodChips({ value, onChange }: BrewMethodChipsProps) {
  const { t } = useTranslation(['venues', 'brewing']);
  return (
    <MultiChoiceChips
      label={t('fields.brewMethods')}
      options={BREW_METHODS}
      getOptionLabel={method => t(`brewing:methods.${method}`)}
      value={value}
      onChange={onChange}
    />
  );
}
