import type { AppTheme } from '../../theme/theme';
import type { Tone } from '../../theme/tones';

export type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text';

export function getButtonColors(
  { colors, tones }: AppTheme,
  variant: ButtonVariant,
  tone: Tone,
) {
  const { container, content, solid, onSolid } = tones[tone];
  switch (variant) {
    case 'filled':
      return { content: onSolid, surface: { backgroundColor: solid } };
    case 'tonal':
      return { content, surface: { backgroundColor: container } };
    case 'outlined':
      return {
        content: solid,
        surface: {
          backgroundColor: colors.surfaceContainerLowest,
          borderColor: colors.outlineVariant,
          borderWidth: 1,
        },
      };
    case 'text':
      return { content: solid, surface: null };
  }
}
