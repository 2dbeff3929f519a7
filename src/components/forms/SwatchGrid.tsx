import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

interface SwatchGridProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  /** Draws the selection as a circle, for round options. */
  isRound?: boolean;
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
  isLabelHidden,
  isRound,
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
    <Field label={label} isLabelHidden={isLabelHidden}>
      <Row gap="none" isWrapping role="radiogroup" aria-label={label}>
        {options.map((option, index) => (
          <Touchable
            key={String(option)}
            accessibilityRole="radio"
            aria-label={getOptionLabel(option, index)}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.cell, { width }]}
          >
            <View
              style={[
                styles.swatch,
                isRound && styles.round,
                option === value && styles.selected,
              ]}
            >
              {renderOption(option)}
            </View>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xxs,
  },
  swatch: {
    padding: spacing.xxs,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  round: { borderRadius: radius.full },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.surfaceContainerLowest,
  },
}));
