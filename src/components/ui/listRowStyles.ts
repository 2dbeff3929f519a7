import { StyleSheet } from 'react-native';
import { DISABLED_OPACITY, SPACING } from '../../theme/metrics';

export const listRowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingVertical: SPACING.sm,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
