import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useFieldStyles } from './useFieldStyles';

interface SelectFieldProps extends FieldProps {
  /** The chosen option's text. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function SelectField({
  value,
  placeholder,
  icon,
  leading,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const fieldStyles = useFieldStyles();
  const text = value || placeholder;

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={text}
        onPress={() => onPress()}
        style={[fieldStyles.box, !!fieldProps.error && fieldStyles.invalid]}
      >
        {icon && <Icon icon={icon} color="onSurfaceVariant" />}
        {leading}
        <AppText
          variant="bodyLarge"
          color={value ? 'onSurface' : 'onSurfaceVariant'}
          style={styles.value}
        >
          {text}
        </AppText>
        <Icon icon={ChevronDown} size={18} color="onSurfaceVariant" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.md },
});
