import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BrewMethodTile } from '../artwork/BrewMethodTile';
import { SelectField } from '../ui/SelectField';
import { GrinderPickerSheet } from './GrinderPickerSheet';

interface GrinderFieldProps {
  value: string | null;
  onChange: (grinder: string | null) => void;
}

export function GrinderField({ value, onChange }: GrinderFieldProps) {
  const { t } = useTranslation('recipes');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t('fields.grinder')}
        value={value}
        placeholder={t('gear.chooseGrinder')}
        leading={<BrewMethodTile method="grinder" size={32} />}
        onPress={() => setIsOpen(true)}
      />
      <GrinderPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
