import { Circle, Path, Rect } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { CoffeeBean, Cup, Steam } from '../states/sceneParts';
import { Stroke } from '../Stroke';

export function CitrusSlice() {
  return (
    <>
      <Path d="M62 24Q66 2 94 6Q90 30 62 24Z" fill={PAINT.leaf} />
      <Circle cx={47} cy={55} r={38} fill={PAINT.peach} />
      <Circle cx={47} cy={55} r={32} fill={PAINT.cream} />
      <Circle cx={47} cy={55} r={28} fill={PAINT.gold} />
      <Stroke
        d="M47 26V84M18 55H76M27 35L67 75M67 35L27 75"
        color={PAINT.cream}
        width={3}
      />
    </>
  );
}

export function SteamingCup() {
  return (
    <>
      <Steam transform="translate(46 34) scale(0.9)" />
      <Rect x={10} y={84} width={72} height={8} rx={4} fill={PAINT.caramel} />
      <Cup transform="translate(46 63) scale(0.88)" />
    </>
  );
}

export function Scale() {
  return (
    <>
      {[35, 50, 65].map(x => (
        <CoffeeBean
          key={x}
          transform={`translate(${x} 28) rotate(25) scale(0.9)`}
          color={PAINT.terracotta}
        />
      ))}
      <Path d="M20 33H80Q78 58 50 58Q22 58 20 33Z" fill={PAINT.blue} />
      <Rect x={16} y={56} width={68} height={8} rx={3} fill={PAINT.steel} />
      <Rect x={10} y={63} width={80} height={23} rx={7} fill={PAINT.charcoal} />
      <Rect x={20} y={69} width={36} height={11} rx={3} fill={PAINT.mint} />
      <Circle cx={76} cy={74.5} r={4.5} fill={PAINT.gold} />
    </>
  );
}

export function Thermometer() {
  return (
    <>
      <Stroke d="M44 18V68" color={PAINT.glass} width={24} />
      <Circle cx={44} cy={74} r={20} fill={PAINT.glass} />
      <Stroke d="M44 30V70" color={PAINT.cherry} width={9} />
      <Circle cx={44} cy={74} r={12} fill={PAINT.cherry} />
      <Stroke d="M66 18h13M66 32h8M66 46h13" color={PAINT.wood} width={4} />
    </>
  );
}

export function ExtractionGauge() {
  return (
    <>
      <Stroke d="M14 70A36 36 0 0 1 21 48" color={PAINT.gold} width={14} />
      <Stroke d="M35 37A36 36 0 0 1 65 37" color={PAINT.leaf} width={14} />
      <Stroke d="M79 48A36 36 0 0 1 86 70" color={PAINT.cherry} width={14} />
      <Stroke d="M50 70L55 48" color={PAINT.copper} width={5} />
      <Circle cx={50} cy={70} r={8} fill={PAINT.copper} />
    </>
  );
}

export function PaperFilter() {
  return (
    <>
      <Path d="M8 30Q50 4 92 30L64 86H36Z" fill={PAINT.wood} />
      <Path d="M8 30Q50 46 92 30L64 86H36Z" fill={PAINT.cream} />
      <Stroke
        d="M30 44L42 79M50 46V79M70 44L58 79"
        color={PAINT.caramel}
        width={2.5}
      />
    </>
  );
}

export function Tamper() {
  return (
    <>
      <Path
        d="M50 8Q69 8 69 23C69 36 56 42 59 64H41C44 42 31 36 31 23Q31 8 50 8Z"
        fill={PAINT.copper}
      />
      <Stroke
        d="M39 24Q39 17 46 16"
        color={PAINT.cream}
        width={3.5}
        opacity={0.6}
      />
      <Path d="M40 62H60L80 77H20Z" fill={PAINT.steel} />
      <Rect
        x={18}
        y={76}
        width={64}
        height={14}
        rx={3}
        fill={PAINT.darkSteel}
      />
    </>
  );
}
