import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

interface SwatchGridProps<Value> {
  label: string;
  columnCount: number;
  options: readonly Value[];
  /** Names an option for screen readers. */
  getOptionLabel: (option: Value, index: number) => string;
  renderOption: (option: Value) => ReactNode;
  value: Value;
  onChange: (value: Value) => void;
}

/** A radio group whose options are pictures. */
export function SwatchGrid<Value extends string | null>({
  label,
  columnCount,
  options,
  getOptionLabel,
  renderOption,
  value,
  onChange,
}: SwatchGridProps<Value>) {
  const styles = useStyles();
  // Rounded down, so that rounding errors cannot wrap the last column.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;

  return (
    <Field label={label}>
      <Row gap="none" isWrapping role="radiogroup" aria-label={label}>
        {options.map((option, index) => (
          <Touchable
            key={String(option)}
            accessibilityRole="radio"
            aria-label={getOptionLabel(option, index)}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[
              styles.swatch,
              { width },
              option === value && styles.selected,
            ]}
          >
            {renderOption(option)}
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.surfaceContainerLowest,
  },
}));
