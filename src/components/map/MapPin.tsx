import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { applyOpacity } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Tone } from '../../theme/tones';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../ui/AppText';

const PIN_SIZE = 38;
const SELECTED_PIN_SIZE = 52;
const ICON_SIZE_RATIO = 0.48;

interface MapPinProps {
  tone: Tone;
  icon: LucideIcon;
  /** Replaces the icon when above 1. */
  count?: number;
  isSelected?: boolean;
}

export function MapPin({
  tone,
  icon: Glyph,
  count = 1,
  isSelected,
}: MapPinProps) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const { solid, onSolid } = useAppTheme().tones[isSelected ? 'accent' : tone];
  const size = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;

  return (
    // A native marker is clipped to its content, so the padding leaves room for the shadow.
    <View collapsable={false} style={styles.bounds}>
      <View
        style={[
          styles.pin,
          { minWidth: size, height: size, backgroundColor: solid },
        ]}
      >
        {count > 1 ? (
          <AppText
            variant={isSelected ? 'titleMedium' : 'labelLarge'}
            allowFontScaling={false}
            style={{ color: onSolid }}
          >
            {formatNumber(count)}
          </AppText>
        ) : (
          <Glyph size={Math.round(size * ICON_SIZE_RATIO)} color={onSolid} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  bounds: { padding: 5 },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surfaceContainerLowest,
    boxShadow: `0px 1px 4px ${applyOpacity(colors.scrim, 0.3)}`,
  },
}));
