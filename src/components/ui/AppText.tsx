import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import type { TextVariant } from '../../theme/typography';
import { useAppTheme } from '../../theme/useAppTheme';
import { useContentColor } from './contentColor';

// Large type scales less than body text, as the system's own text styles do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  displayLarge: 1.15,
  headlineLarge: 1.4,
  headlineSmall: 1.6,
  titleLarge: 1.8,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to the content colour of the enclosing card or surface. */
  color?: ColorRole;
  isMuted?: boolean;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'bodyMedium',
  color,
  isMuted = variant === 'overline',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { typography } = useAppTheme();
  const textColor = useContentColor(color, isMuted);

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: textColor, textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
