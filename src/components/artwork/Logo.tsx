import { Circle, Path } from 'react-native-svg';
import { ArtworkCanvas } from './ArtworkCanvas';
import { PAINT } from './artworkColors';
import { Stroke } from './Stroke';

export function Logo({ size }: { size: number }) {
  return (
    <ArtworkCanvas width={size} viewBox="0 0 100 100">
      <Path d="M52 27C54 12 66 4 84 6C83 22 70 31 52 27Z" fill={PAINT.forest} />
      <Circle cx={48} cy={60} r={34} fill={PAINT.cherry} />
      <Stroke d="M53 29C38 44 60 66 43 91" color={PAINT.cream} width={5} />
    </ArtworkCanvas>
  );
}
