import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from './AppText';
import { getButtonColors } from './buttonColors';
import { ColorDot } from './ColorDot';
import { ContentColorContext } from './contentColor';
import { Icon } from './Icon';

interface TagProps {
  label: string;
  tone?: Tone;
  variant?: 'tonal' | 'filled';
  icon?: LucideIcon;
  dotColor?: string;
}

/** A small label that is not pressable. */
export function Tag({
  label,
  tone = 'neutral',
  variant = 'tonal',
  icon,
  dotColor,
}: TagProps) {
  const { content, surface } = getButtonColors(useAppTheme(), variant, tone);

  return (
    <View style={styles.bounds}>
      <View style={[styles.tag, surface]}>
        <ContentColorContext value={content}>
          {!!dotColor && <ColorDot color={dotColor} />}
          {icon && <Icon icon={icon} size={14} />}
          <AppText variant="labelMedium">{label}</AppText>
        </ContentColorContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the tag at its content width in a column without overriding a row's alignment.
  bounds: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
  },
});
