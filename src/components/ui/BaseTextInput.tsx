import { createContext, useContext, useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useAppTheme } from '../../theme/useAppTheme';

export const IsInSheetContext = createContext(false);

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed `TextInput` without a frame. */
export function BaseTextInput({
  value,
  onChangeText,
  style,
  ...inputProps
}: BaseTextInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useAppTheme();
  const isInSheet = useContext(IsInSheetContext);
  // A sheet's portal delivers `value` one commit late, which would move the cursor and end
  // IME composition. The typed text is shown until `value` changes.
  const [draft, setDraft] = useState<{
    text: string;
    baseValue: string;
  } | null>(null);
  if (draft && draft.baseValue !== value) {
    setDraft(null);
  }

  function handleChangeText(text: string) {
    if (isInSheet && value !== undefined) {
      setDraft({ text, baseValue: value });
    }
    onChangeText?.(text);
  }

  return (
    <TextInput
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      value={draft?.text ?? value}
      onChangeText={handleChangeText}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, fonts, typography }) => ({
  input: {
    ...fonts.regular,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 14,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.onSurface,
  },
}));
