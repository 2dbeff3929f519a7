import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { SpacingToken } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { useAppTheme } from '../../theme/useAppTheme';
import { ContentColorContext } from './contentColor';
import { Touchable } from './Touchable';

interface CardProps {
  /** Fills the card and colours its text and icons. Without it the card is outlined. */
  tone?: Tone;
  /** The screen's focal card: larger corners and padding. */
  isHero?: boolean;
  padding?: SpacingToken;
  gap?: SpacingToken;
  onPress?: () => void;
  /** Makes screen readers read the card as one element. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  tone,
  isHero,
  padding = isHero ? 'xl' : 'lg',
  gap = 'md',
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps) {
  const styles = useStyles();
  const { tones, spacing, radius } = useAppTheme();
  const cardStyle = [
    tone ? { backgroundColor: tones[tone].container } : styles.outlined,
    {
      padding: spacing[padding],
      gap: spacing[gap],
      borderRadius: isHero ? radius.extraLarge : radius.large,
    },
    style,
  ];

  return (
    <ContentColorContext value={tone ? tones[tone].content : null}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={cardStyle}
        >
          {children}
        </Touchable>
      ) : (
        <View
          accessible={accessibilityLabel !== undefined}
          aria-label={accessibilityLabel}
          style={cardStyle}
        >
          {children}
        </View>
      )}
    </ContentColorContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outlined: {
    backgroundColor: colors.surfaceContainerLowest,
    borderColor: colors.outlineVariant,
    borderWidth: 1,
  },
}));
