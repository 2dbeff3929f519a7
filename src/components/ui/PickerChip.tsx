import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Chip } from './Chip';
import type { OptionContent } from './OptionRow';
import { OptionSheet } from './OptionSheet';

interface PickerChipProps<Value> {
  /** The sheet's title, and the chip's label while no option is chosen. */
  title: string;
  options: readonly (OptionContent & { value: Value })[];
  value: Value | undefined;
  isHighlighted: boolean;
  onSelect: (value: Value) => void;
}

export function PickerChip<Value extends string | number | null>({
  isHighlighted,
  ...sheetProps
}: PickerChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <Chip
        label={options.find(option => option.value === value)?.label ?? title}
        trailingIcon={ChevronDown}
        isSelected={isHighlighted}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...sheetProps}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
