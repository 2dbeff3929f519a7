import { useTranslation } from 'react-i18next';
import {
  BREW_METHODS,
  type BrewMethod,
} from '../../../domain/brewing/brewMethods';
import { useBrewLabels } from '../../hooks/journal/useBrewLabels';
import { BrewMethodTile } from '../artwork/BrewMethodTile';
import { OptionField } from '../forms/OptionField';

interface MethodFieldProps {
  value: BrewMethod;
  onSelect: (method: BrewMethod) => void;
}

export function MethodField({ value, onSelect }: MethodFieldProps) {
  const { t } = useTranslation('journal');
  const { getMethodLabel } = useBrewLabels();
  const options = BREW_METHODS.map(method => ({
    value: method,
    label: getMethodLabel(method),
    leading: <BrewMethodTile method={method} size={36} />,
  }));
  return (
    <OptionField
      label={t('fields.method')}
      options={options}
      value={value}
      onChange={onSelect}
      leading={<BrewMethodTile method={value} size={32} />}
    />
  );
}
