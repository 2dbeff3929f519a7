import { Circle, Path } from 'react-native-svg';
import { ArtworkCanvas } from './ArtworkCanvas';
import { PAINT } from './artworkColors';
import { LOGO_SHAPES } from './logoShapes';
import { Stroke } from './Stroke';

export function Logo({ size }: { size: number }) {
  return (
    <ArtworkCanvas width={size} viewBox="0 0 100 100">
      <Path d={LOGO_SHAPES.leafPath} fill={PAINT.forest} />
      <Circle {...LOGO_SHAPES.cherry} fill={PAINT.cherry} />
      <Stroke
        d={LOGO_SHAPES.seamPath}
        color={PAINT.cream}
        width={LOGO_SHAPES.seamWidth}
      />
    </ArtworkCanvas>
  );
}
