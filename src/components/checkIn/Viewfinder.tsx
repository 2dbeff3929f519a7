import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { applyOpacity } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/useAppTheme';
import { ArtworkCanvas } from '../artwork/ArtworkCanvas';

const WINDOW_SIZE = 256;
const SCRIM_OPACITY = 0.72;
const WINDOW_SURROUND =
  'M0 0H256V256H0ZM36 4A32 32 0 0 0 4 36V220a32 32 0 0 0 32 32H220a32 32 0 0 0 32 -32V36A32 32 0 0 0 220 4Z';
const CORNER_MARKS =
  'M4 60V36A32 32 0 0 1 36 4H60M196 4h24a32 32 0 0 1 32 32V60M252 196v24a32 32 0 0 1 -32 32H196M60 252H36A32 32 0 0 1 4 220V196';

interface ViewfinderProps {
  hasError: boolean;
  /** Shown below the window. */
  children: ReactNode;
}

/** Dims the camera image around a square window. */
export function Viewfinder({ hasError, children }: ViewfinderProps) {
  const { colors } = useAppTheme();
  const scrimColor = applyOpacity(colors.surface, SCRIM_OPACITY);
  const scrimStyle = [styles.scrim, { backgroundColor: scrimColor }];

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={scrimStyle} />
      <View style={styles.windowRow}>
        <View style={scrimStyle} />
        <ArtworkCanvas width={WINDOW_SIZE} viewBox="0 0 256 256">
          <Path d={WINDOW_SURROUND} fill={scrimColor} />
          <Path
            d={CORNER_MARKS}
            fill="none"
            stroke={hasError ? colors.error : colors.secondary}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </ArtworkCanvas>
        <View style={scrimStyle} />
      </View>
      <View style={[scrimStyle, styles.caption]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  windowRow: { flexDirection: 'row' },
  caption: { flex: 1.2, gap: SPACING.lg, padding: SPACING.xxl },
});
