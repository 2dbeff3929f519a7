import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { Stroke } from '../Stroke';

interface PartProps {
  /** Positions the part, which is drawn around the origin. */
  transform: string;
  color?: string;
}

export function CoffeeBean({ transform, color = PAINT.coffee }: PartProps) {
  return (
    <G transform={transform}>
      <Ellipse cx={0} cy={0} rx={9} ry={12.5} fill={color} />
      <Stroke d="M1-11c-6 8 4 14-2 22" color={PAINT.lamplight} width={1.8} />
    </G>
  );
}

export function Sparkle({ transform, color = PAINT.gold }: PartProps) {
  return (
    <Path
      transform={transform}
      d="M0-9Q1-1 9 0Q1 1 0 9Q-1 1-9 0Q-1-1 0-9Z"
      fill={color}
    />
  );
}

export function Cup({ transform, color = PAINT.cherry }: PartProps) {
  return (
    <G transform={transform}>
      <Stroke d="M30-12q20-2 17 13t-24 12" color={color} width={7} />
      <Path d="M-34-22H34V-8q0 34-34 34T-34-8Z" fill={color} />
      <Ellipse cx={0} cy={-22} rx={34} ry={7} fill={PAINT.cream} />
      <Ellipse cx={0} cy={-21.5} rx={29} ry={4.5} fill={PAINT.coffee} />
      <Stroke
        d="M-25-6q1 14 10 20"
        color={PAINT.cream}
        width={3.5}
        opacity={0.4}
      />
    </G>
  );
}

export function Steam({ transform, color = PAINT.wood }: PartProps) {
  return (
    <G transform={transform}>
      <Stroke
        d="M-14 0q-6-6 0-12t0-12M0-3q-6-7 0-14t0-14M14 0q-6-6 0-12t0-12"
        color={color}
        width={3.5}
        opacity={0.7}
      />
    </G>
  );
}

export function BeanPin({ transform, color = PAINT.cherry }: PartProps) {
  return (
    <G transform={transform}>
      <Path
        d="M0 0C-10-12-24-24-24-40a24 24 0 0 1 48 0C24-24 10-12 0 0Z"
        fill={color}
      />
      <Circle cx={0} cy={-40} r={15} fill={PAINT.cream} />
      <CoffeeBean transform="translate(0 -40) rotate(30) scale(0.8)" />
    </G>
  );
}
