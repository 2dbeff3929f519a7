import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BREW_METHODS,
  type BrewMethod,
} from '../../../../domain/brewing/brewMethods';
import { useBrewLabels } from '../../../hooks/journal/useBrewLabels';
import { BrewMethodTile } from '../../artwork/BrewMethodTile';
import { OptionSheet } from '../../ui/OptionSheet';
import { SelectField } from '../../ui/SelectField';

interface MethodFieldProps {
  value: BrewMethod;
  onSelect: (method: BrewMethod) => void;
}

export function MethodField({ value, onSelect }: MethodFieldProps) {
  const { t } = useTranslation('journal');
  const { getMethodLabel } = useBrewLabels();
  const [isOpen, setIsOpen] = useState(false);
  const options = BREW_METHODS.map(method => ({
    value: method,
    label: getMethodLabel(method),
    leading: <BrewMethodTile method={method} size={36} />,
  }));
  return (
    <>
      <SelectField
        label={t('fields.method')}
        value={getMethodLabel(value)}
        leading={<BrewMethodTile method={value} size={32} />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('fields.method')}
        options={options}
        value={value}
        onSelect={onSelect}
      />
    </>
  );
}
