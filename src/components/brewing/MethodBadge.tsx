import { StyleSheet, View } from 'react-native';
import type { BrewMethod } from '../../../domain/brewing/brewMethods';
import { LIGHT_COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { BrewMethodIllustration } from '../artwork/BrewMethodIllustration';
import { useIsCompactWidth } from '../ui/useIsCompactWidth';

/** A method's illustration on a circle, for a hero. */
export function MethodBadge({ method }: { method: BrewMethod }) {
  const size = useIsCompactWidth() ? 60 : 80;
  return (
    <View style={styles.circle}>
      <BrewMethodIllustration method={method} size={size} />
    </View>
  );
}

// The drawings need a light background in dark mode too.
const styles = StyleSheet.create({
  circle: {
    padding: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: LIGHT_COLORS.surface,
  },
});
