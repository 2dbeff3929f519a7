import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Field } from '../ui/Field';

interface ChoiceChipsProps<Value> {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value | null;
  /** Pressing the selected chip passes null. */
  onChange: (value: Value | null) => void;
}

export function ChoiceChips<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: ChoiceChipsProps<Value>) {
  return (
    <Field label={label}>
      <ChipRow isWrapping>
        {options.map(option => (
          <Chip
            key={option}
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option === value ? null : option)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
