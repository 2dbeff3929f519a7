import { StyleSheet, View } from 'react-native';
import { LIGHT_COLORS } from '../../theme/colors';
import { createTones, type Tone } from '../../theme/tones';
import {
  BrewMethodIllustration,
  type IllustratedGear,
} from './BrewMethodIllustration';

// The tile is part of the picture: the drawings need a light ground in dark mode too.
const LIGHT_TONES = createTones(LIGHT_COLORS);

const TILE_TONES: Record<IllustratedGear, Tone> = {
  espresso: 'secondary',
  v60: 'accent',
  aeropress: 'tertiary',
  chemex: 'primary',
  kalita: 'accent',
  clever: 'secondary',
  frenchPress: 'secondary',
  mokaPot: 'tertiary',
  batchBrew: 'primary',
  coldBrew: 'accent',
  siphon: 'secondary',
  cezve: 'tertiary',
  grinder: 'neutral',
};

interface BrewMethodTileProps {
  method: IllustratedGear;
  size?: number;
}

/** A method's illustration on a tinted square, for list rows. */
export function BrewMethodTile({ method, size = 52 }: BrewMethodTileProps) {
  const { container } = LIGHT_TONES[TILE_TONES[method]];

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: container,
        },
      ]}
    >
      <BrewMethodIllustration method={method} size={Math.round(size * 0.78)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
