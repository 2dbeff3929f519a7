import { xor } from 'es-toolkit';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Field, type FieldProps } from '../ui/Field';

interface MultiChoiceChipsProps<Value> extends FieldProps {
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiChoiceChips<Value extends string>({
  options,
  getOptionLabel,
  value,
  onChange,
  ...fieldProps
}: MultiChoiceChipsProps<Value>) {
  return (
    <Field {...fieldProps}>
      <ChipRow isWrapping>
        {options.map(option => (
          <Chip
            key={option}
            label={getOptionLabel(option)}
            isSelected={value.includes(option)}
            onPress={() => onChange(xor(value, [option]))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
