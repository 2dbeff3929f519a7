import { createThemedStyles } from '../../theme/createThemedStyles';
import { DISABLED_OPACITY } from '../../theme/metrics';

export const useFieldStyles = createThemedStyles(
  ({ colors, radius, spacing }) => ({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: 52,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surfaceContainerLowest,
    },
    pill: { borderRadius: 26 },
    focused: {
      borderColor: colors.primary,
      boxShadow: `inset 0px 0px 0px 1px ${colors.primary}`,
    },
    invalid: {
      borderColor: colors.error,
      boxShadow: `inset 0px 0px 0px 1px ${colors.error}`,
    },
    disabled: { opacity: DISABLED_OPACITY },
    trailingButton: { marginRight: -spacing.md },
  }),
);
