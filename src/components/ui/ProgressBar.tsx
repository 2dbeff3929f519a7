import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, type ColorRole } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { useAppTheme } from '../../theme/useAppTheme';
import { TRACK_OPACITY, getProgressAccessibility } from './progressTrack';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color?: ColorRole;
  height?: number;
  /** Takes the remaining width of a `Row`. */
  isExpanded?: boolean;
  accessibilityLabel?: string;
}

export function ProgressBar({
  progress,
  color = 'secondary',
  height = 8,
  isExpanded,
  accessibilityLabel,
}: ProgressBarProps) {
  const fillColor = useAppTheme().colors[color];

  return (
    <View
      {...getProgressAccessibility(progress, accessibilityLabel)}
      style={[
        styles.track,
        isExpanded && styles.expanded,
        { height, backgroundColor: applyOpacity(fillColor, TRACK_OPACITY) },
      ]}
    >
      <View
        style={[
          styles.fill,
          {
            width: `${clamp(progress, 0, 1) * 100}%`,
            backgroundColor: fillColor,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.full, overflow: 'hidden' },
  expanded: { flex: 1 },
  fill: { height: '100%', borderRadius: RADIUS.full },
});
