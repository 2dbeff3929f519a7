import { Circle, Path, Rect } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { Stroke } from '../Stroke';

export interface BagColors {
  base: string;
  first: string;
  second: string;
}

function SunrisePattern({ first, second }: BagColors) {
  return (
    <>
      <Circle cx={40} cy={50} r={17} fill={first} />
      <Path d="M0 70Q20 52 42 68T80 62V104H0Z" fill={second} />
    </>
  );
}

export function ArchPattern({ first, second }: BagColors) {
  return (
    <>
      <Path d="M14 104V56a26 26 0 0 1 52 0v48Z" fill={first} />
      <Path d="M27 104V58a13 13 0 0 1 26 0v46Z" fill={second} />
    </>
  );
}

export function MountainPattern({ first, second }: BagColors) {
  return (
    <>
      <Path d="M0 76L28 36L56 76V104H0Z" fill={first} />
      <Path d="M22 84L56 46L84 80V104H22Z" fill={second} />
      <Circle cx={58} cy={31} r={6} fill={PAINT.cream} />
    </>
  );
}

function WavePattern({ first, second }: BagColors) {
  return (
    <>
      <Path d="M0 42Q20 30 40 42T80 42V104H0Z" fill={first} />
      <Path d="M0 62Q20 50 40 62T80 62V104H0Z" fill={second} />
    </>
  );
}

function BranchPattern({ first, second }: BagColors) {
  return (
    <>
      <Path
        d="M40 44Q30 32 40 20Q50 32 40 44ZM39 56Q20 56 16 37Q36 36 39 56ZM41 56Q60 56 64 37Q44 36 41 56Z"
        fill={first}
      />
      <Stroke d="M40 42V80" color={first} width={2} />
      <Circle cx={32} cy={66} r={6.5} fill={second} />
      <Circle cx={48} cy={66} r={6.5} fill={second} />
    </>
  );
}

function RingPattern({ base, first, second }: BagColors) {
  return (
    <>
      <Circle cx={40} cy={56} r={31} fill={first} />
      <Circle cx={40} cy={56} r={23} fill={base} />
      <Circle cx={40} cy={56} r={16} fill={second} />
      <Circle cx={40} cy={56} r={6} fill={PAINT.cream} />
    </>
  );
}

function StripePattern({ first, second }: BagColors) {
  return (
    <>
      <Path d="M0 60L80 20V40L0 80Z" fill={first} />
      <Path d="M0 86L80 46V104H0Z" fill={second} />
      <Circle cx={23} cy={33} r={5} fill={PAINT.cream} />
    </>
  );
}

function TilePattern({ first, second }: BagColors) {
  return (
    <>
      <Path
        d="M16 48A24 24 0 0 1 40 24V48ZM64 48A24 24 0 0 1 40 72V48Z"
        fill={first}
      />
      <Path
        d="M40 24H64V48A24 24 0 0 1 40 24ZM40 72H16V48A24 24 0 0 1 40 72Z"
        fill={second}
      />
      <Rect x={0} y={88} width={80} height={16} fill={second} />
    </>
  );
}

function RayPattern({ first, second }: BagColors) {
  return (
    <>
      <Path
        d="M40 72L0 62V46ZM40 72L0 24L16 14ZM40 72L32 14H48ZM40 72L64 14L80 24ZM40 72L80 46V62Z"
        fill={first}
      />
      <Circle cx={40} cy={72} r={14} fill={PAINT.cream} />
      <Rect x={0} y={72} width={80} height={32} fill={second} />
    </>
  );
}

function ChevronPattern({ first, second }: BagColors) {
  return (
    <>
      <Path
        d="M-4 42L7 31L18 42L29 31L40 42L51 31L62 42L73 31V42L62 53L51 42L40 53L29 42L18 53L7 42Z"
        fill={first}
      />
      <Path
        d="M7 54L18 65L29 54L40 65L51 54L62 65L73 54V104H7Z"
        fill={second}
      />
    </>
  );
}

export const BAG_PATTERNS = [
  ArchPattern,
  SunrisePattern,
  MountainPattern,
  WavePattern,
  BranchPattern,
  RingPattern,
  StripePattern,
  TilePattern,
  RayPattern,
  ChevronPattern,
];
