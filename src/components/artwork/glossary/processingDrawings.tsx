import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { BeanPin, CoffeeBean } from '../states/sceneParts';
import { Stroke } from '../Stroke';

export function WaterDrop() {
  return (
    <>
      <Path
        d="M50 5C62 26 82 42 82 62a32 32 0 0 1-64 0C18 42 38 26 50 5Z"
        fill={PAINT.blue}
      />
      <Circle cx={50} cy={63} r={24} fill={PAINT.glass} />
      <CoffeeBean transform="translate(50 63) rotate(30) scale(1.3)" />
    </>
  );
}

export function DryingBed() {
  return (
    <>
      <Circle cx={50} cy={30} r={13} fill={PAINT.gold} />
      <Stroke
        d="M50 5v6M25 30h6M69 30h6M32 12l4 4M68 12l-4 4"
        color={PAINT.gold}
        width={4}
      />
      {[22, 50, 78].map(x => (
        <Circle key={x} cx={x} cy={60} r={8} fill={PAINT.cherry} />
      ))}
      {[36, 64].map(x => (
        <Circle key={x} cx={x} cy={60} r={8} fill={PAINT.coral} />
      ))}
      <Stroke d="M26 74l-6 18M74 74l6 18" color={PAINT.walnut} width={5} />
      <Rect x={8} y={65} width={84} height={10} rx={4} fill={PAINT.wood} />
    </>
  );
}

export function HoneyJar() {
  return (
    <>
      <Rect x={32} y={20} width={36} height={12} fill={PAINT.caramel} />
      <Rect x={19} y={28} width={62} height={64} rx={19} fill={PAINT.gold} />
      <Rect x={26} y={10} width={48} height={13} rx={5} fill={PAINT.cherry} />
      <Path d="M50 42l16 9v19l-16 9l-16-9V51Z" fill={PAINT.cream} />
      <Path d="M50 50q7 9 7 13a7 7 0 0 1-14 0q0-4 7-13Z" fill={PAINT.copper} />
    </>
  );
}

export function FermentationTank() {
  return (
    <>
      <Stroke d="M50 24V10h13" color={PAINT.darkSteel} width={5} />
      <Circle cx={74} cy={10} r={4} fill={PAINT.glass} />
      <Circle cx={84} cy={6} r={2.5} fill={PAINT.glass} />
      <Rect x={20} y={26} width={60} height={68} rx={14} fill={PAINT.blue} />
      <Rect x={23} y={21} width={54} height={10} rx={4} fill={PAINT.steel} />
      <Circle cx={50} cy={62} r={21} fill={PAINT.cream} />
      <Circle cx={42} cy={67} r={8} fill={PAINT.cherry} />
      <Circle cx={58} cy={67} r={8} fill={PAINT.coral} />
      <Circle cx={50} cy={54} r={8} fill={PAINT.berry} />
    </>
  );
}

export function RoastedBeans() {
  return (
    <>
      <CoffeeBean
        transform="translate(50 28) rotate(70) scale(1.9)"
        color={PAINT.caramel}
      />
      <CoffeeBean
        transform="translate(28 68) rotate(-25) scale(1.9)"
        color={PAINT.copper}
      />
      <CoffeeBean
        transform="translate(72 68) rotate(25) scale(1.9)"
        color={PAINT.walnut}
      />
    </>
  );
}

export function Seedling() {
  return (
    <>
      <Stroke d="M50 80V36" color={PAINT.leaf} width={4.5} />
      <Path d="M50 42Q50 8 88 8Q86 42 50 42Z" fill={PAINT.forest} />
      <Path d="M50 56Q48 24 12 26Q16 58 50 56Z" fill={PAINT.leaf} />
      <Circle cx={61} cy={56} r={8} fill={PAINT.cherry} />
      <Circle cx={73} cy={52} r={6} fill={PAINT.coral} />
      <Path d="M16 92Q50 58 84 92Z" fill={PAINT.walnut} />
    </>
  );
}

export function OriginPin() {
  return (
    <>
      <Ellipse cx={50} cy={85} rx={34} ry={9} fill={PAINT.leaf} />
      <BeanPin transform="translate(50 86) scale(1.25)" />
    </>
  );
}

export function Hourglass() {
  return (
    <>
      <Path
        d="M26 14H74Q74 40 55 50Q74 60 74 86H26Q26 60 45 50Q26 40 26 14Z"
        fill={PAINT.glass}
      />
      <Path
        d="M35 30H65Q60 41 50 47Q40 41 35 30ZM31 86Q50 54 69 86Z"
        fill={PAINT.coffee}
      />
      <Stroke d="M50 46V72" color={PAINT.coffee} width={2} />
      <Stroke d="M22 12H78M22 88H78" color={PAINT.copper} width={9} />
    </>
  );
}
