import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { ON_ARTWORK_COLOR } from '../../theme/colors';
import type { Tone } from '../../theme/tones';
import { useAppTheme } from '../../theme/useAppTheme';
import { getButtonColors } from './buttonColors';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  variant?: 'tonal' | 'filled';
  /** A saturated fill under a white icon, such as a flavor colour. Overrides `tone`. */
  fillColor?: string;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon: Glyph,
  tone = 'secondary',
  variant = 'tonal',
  fillColor,
  size = 48,
  isRound,
}: IconTileProps) {
  const { content, surface } = getButtonColors(useAppTheme(), variant, tone);
  const borderRadius = size * (isRound ? 0.5 : 0.3);

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        fillColor ? { backgroundColor: fillColor } : surface,
        { width: size, height: size, borderRadius },
      ]}
    >
      <Glyph
        size={Math.round(size / 2)}
        color={fillColor ? ON_ARTWORK_COLOR : content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
