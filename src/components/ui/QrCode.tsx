import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { LIGHT_COLORS } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';

/** Gives the standard's four modules of margin to a symbol of 29 modules or more. */
const QUIET_ZONE_RATIO = 0.11;
const BACKGROUND_COLOR = 'white';

interface QrCodeProps {
  value: string;
  /** The outer size, including the quiet zone. */
  size: number;
  accessibilityLabel: string;
}

/** Dark on white in both themes, because many scanners do not read an inverted code. */
export function QrCode({ value, size, accessibilityLabel }: QrCodeProps) {
  const padding = Math.ceil(size * QUIET_ZONE_RATIO);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.quietZone, { padding }]}
    >
      <QRCode
        value={value}
        size={size - 2 * padding}
        color={LIGHT_COLORS.onSurface}
        backgroundColor={BACKGROUND_COLOR}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    borderRadius: RADIUS.large,
    backgroundColor: BACKGROUND_COLOR,
  },
});
