import { Ellipse, G, Path, Rect } from 'react-native-svg';
import type { RoastLevel } from '../../../domain/beans/types';
import { ArtworkCanvas } from './ArtworkCanvas';

const ROAST_COLORS = {
  light: { ground: '#FCE9C6', bean: '#C98F52', crease: '#FBE6C4' },
  medium: { ground: '#F2D2B4', bean: '#8A5230', crease: '#E0B184' },
  dark: { ground: '#D9B79C', bean: '#3A2317', crease: '#8A5E40' },
};

const BEAN_TRANSFORMS = [
  'translate(31 36) rotate(-28)',
  'translate(69 39) rotate(24)',
  'translate(47 73) rotate(76)',
];

interface RoastSampleProps {
  roast: RoastLevel;
  size: number;
}

/** Three coffee beans in the colour of `roast`. */
export function RoastSample({ roast, size }: RoastSampleProps) {
  const { ground, bean, crease } = ROAST_COLORS[roast];

  return (
    <ArtworkCanvas width={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={ground} />
      {BEAN_TRANSFORMS.map(transform => (
        <G key={transform} transform={transform}>
          <Ellipse rx={14} ry={19} fill={bean} />
          <Path
            d="M1 -15C-6 -6 6 4 -1 15"
            fill="none"
            stroke={crease}
            strokeWidth={2.6}
            strokeLinecap="round"
          />
        </G>
      ))}
    </ArtworkCanvas>
  );
}
