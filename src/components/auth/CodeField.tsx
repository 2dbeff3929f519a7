import { range } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../domain/auth/signInCodes';
import { AppText } from '../ui/AppText';
import { BaseTextInput } from '../ui/BaseTextInput';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';
import { useFieldStyles } from '../ui/useFieldStyles';

interface CodeFieldProps {
  label: string;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** One cell per digit under a single invisible input, which keeps paste and autofill working. */
export function CodeField({
  label,
  value,
  error,
  onChangeText,
}: CodeFieldProps) {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);

  return (
    <Field label={label} error={error}>
      <View>
        <Row aria-hidden align="stretch">
          {range(SIGN_IN_CODE_LENGTH).map(index => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.cell,
                isFocused && index === activeIndex && fieldStyles.focused,
                !!error && fieldStyles.invalid,
              ]}
            >
              <AppText variant="headlineSmall">{value[index]}</AppText>
            </View>
          ))}
        </Row>
        <BaseTextInput
          aria-label={label}
          accessibilityHint={error}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 60,
    paddingHorizontal: 0,
  },
  // iOS excludes a view with an opacity below 0.01 from hit testing.
  input: { opacity: 0.02, color: 'transparent' },
});
