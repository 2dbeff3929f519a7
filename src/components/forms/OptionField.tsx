import { useState, type ReactNode } from 'react';
import type { OptionContent } from '../ui/OptionRow';
import { OptionSheet } from '../ui/OptionSheet';
import { SelectField } from '../ui/SelectField';

interface OptionFieldProps<Value> {
  label: string;
  options: readonly (OptionContent & { value: Value })[];
  value: Value;
  onChange: (value: Value) => void;
  /** Replaces the selected option's `leading` in the closed field. */
  leading?: ReactNode;
  isExpanded?: boolean;
}

/** A select field together with the sheet that lists its options. */
export function OptionField<Value extends string | null>({
  label,
  options,
  value,
  onChange,
  leading,
  isExpanded,
}: OptionFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <SelectField
        label={label}
        value={selectedOption?.label}
        leading={leading ?? selectedOption?.leading}
        isExpanded={isExpanded}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
