import { OptionRow, type OptionContent } from './OptionRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly (OptionContent & { value: Value })[];
  value: Value | null | undefined;
  /** The sheet calls `onClose` itself. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps} gap="none">
      {options.map(({ value: optionValue, ...content }) => (
        <OptionRow
          key={String(optionValue)}
          {...content}
          isSelected={optionValue === value}
          onPress={() => {
            sheetProps.onClose();
            onSelect(optionValue);
          }}
        />
      ))}
    </Sheet>
  );
}
