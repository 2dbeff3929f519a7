import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useFieldStyles } from './useFieldStyles';

const COUNTER_THRESHOLD_RATIO = 0.8;

export interface TextFieldProps
  extends FieldProps, Omit<BaseTextInputProps, 'style'> {
  icon?: LucideIcon;
  /** Fixed text before the value, such as "1:". */
  prefix?: string;
  /** A unit, such as "g". */
  suffix?: string;
  /** Shows a counter near this length. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  /** A message composer: round ends and, with `multiline`, one line at first. */
  isPill?: boolean;
}

function Affix({ text }: { text: string }) {
  return (
    <AppText variant="bodyLarge" color="onSurfaceVariant" style={styles.affix}>
      {text}
    </AppText>
  );
}

export function TextField({
  label,
  error,
  hint,
  isLabelHidden,
  isExpanded,
  icon,
  prefix,
  suffix,
  characterLimit = Infinity,
  isPill,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation('common');
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const length = inputProps.value?.length ?? 0;

  return (
    <Field
      label={label}
      error={error}
      hint={hint}
      isLabelHidden={isLabelHidden}
      isExpanded={isExpanded}
    >
      <View
        style={[
          fieldStyles.box,
          isPill && fieldStyles.pill,
          isFocused && fieldStyles.focused,
          !!error && fieldStyles.invalid,
          inputProps.editable === false && fieldStyles.disabled,
        ]}
      >
        {icon && <Icon icon={icon} color="onSurfaceVariant" />}
        {!!prefix && <Affix text={prefix} />}
        <BaseTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={
            inputProps.multiline && [
              styles.multiline,
              !isPill && styles.textArea,
            ]
          }
        />
        {!!suffix && <Affix text={suffix} />}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? t('hidePassword') : t('showPassword')}
            variant="text"
            onPress={() => setIsRevealed(!isRevealed)}
            style={fieldStyles.trailingButton}
          />
        )}
      </View>
      {length >= characterLimit * COUNTER_THRESHOLD_RATIO && (
        <AppText
          variant="bodySmall"
          align="right"
          color={length > characterLimit ? 'error' : 'onSurfaceVariant'}
        >
          {t('characterCount', { length, limit: characterLimit })}
        </AppText>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { maxHeight: 180, lineHeight: 22 },
  textArea: { minHeight: 104, textAlignVertical: 'top' },
  affix: { flexShrink: 0 },
});
