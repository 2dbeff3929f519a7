import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { Stroke } from '../Stroke';

// Every drawing fits a 100 × 100 box.
export function EspressoDrawing() {
  return (
    <>
      <Rect x={19} y={9} width={48} height={11} rx={4} fill={PAINT.darkSteel} />
      <Path d="M23 22H63v6q0 13-14 13H37q-14 0-14-13Z" fill={PAINT.steel} />
      <Rect x={60} y={24} width={10} height={6} fill={PAINT.steel} />
      <Rect
        x={68}
        y={22}
        width={26}
        height={10}
        rx={5}
        fill={PAINT.terracotta}
      />
      <Path d="M36 40H50l-3 7H39Z" fill={PAINT.darkSteel} />
      <Stroke d="M43 49V62" color={PAINT.caramel} width={3} />
      <Stroke d="M63 66q13-1 11 8t-15 7" color={PAINT.cherry} width={4.5} />
      <Path d="M21 61H65v5q0 22-22 22T21 66Z" fill={PAINT.cherry} />
      <Ellipse cx={43} cy={61} rx={20} ry={3} fill={PAINT.caramel} />
      <Stroke
        d="M28 69q1 8 6 11"
        color={PAINT.cream}
        width={2.5}
        opacity={0.45}
      />
      <Rect x={15} y={87} width={56} height={6} rx={3} fill={PAINT.wood} />
    </>
  );
}

export function AeroPressDrawing() {
  return (
    <>
      <Stroke d="M66 73q13-1 12 7t-13 7" color={PAINT.gold} width={5} />
      <Path d="M32 68H68V85q0 10-10 10H42q-10 0-10-10Z" fill={PAINT.gold} />
      <Rect x={39} y={9} width={22} height={22} fill={PAINT.steel} />
      <Rect x={32} y={5} width={36} height={5} rx={2.5} fill={PAINT.charcoal} />
      <Rect x={36} y={26} width={28} height={38} fill={PAINT.darkSteel} />
      <Rect x={39} y={39} width={22} height={24} fill={PAINT.coffee} />
      <Rect x={39} y={33} width={22} height={7} rx={1} fill={PAINT.darkRoast} />
      <Rect
        x={30}
        y={24}
        width={40}
        height={5}
        rx={2.5}
        fill={PAINT.charcoal}
      />
      <Rect x={27} y={63} width={46} height={6} rx={3} fill={PAINT.charcoal} />
      <Stroke
        d="M50 45h0.1M50 51h0.1M50 57h0.1"
        color={PAINT.gold}
        width={3.4}
      />
    </>
  );
}

export function FrenchPressDrawing() {
  return (
    <>
      <Stroke d="M46 12V24" color={PAINT.darkSteel} width={3} />
      <Circle cx={46} cy={10} r={5.5} fill={PAINT.charcoal} />
      <Stroke
        d="M69 38h9q5 0 5 5V68q0 5-5 5H69"
        color={PAINT.charcoal}
        width={5}
      />
      <Rect x={24} y={28} width={44} height={62} rx={5} fill={PAINT.glass} />
      <Rect x={27} y={50} width={38} height={37} rx={3} fill={PAINT.coffee} />
      <Stroke d="M46 28V48M28 48H64" color={PAINT.darkSteel} width={3} />
      <Path
        d="M22 30q2-11 24-11t24 11ZM23 35H69v5H23ZM23 71H69v5H23ZM23 85H69v5l3 4H62l-2-3H32l-2 3H20l3-4Z"
        fill={PAINT.copper}
      />
      <Stroke d="M32 55v11" color={PAINT.cream} width={2.5} opacity={0.4} />
    </>
  );
}

export function MokaPotDrawing() {
  return (
    <>
      <Rect x={43} y={6} width={10} height={10} rx={3} fill={PAINT.charcoal} />
      <Stroke d="M70 28h9q5 0 5 6l-2 17" color={PAINT.charcoal} width={6} />
      <Path d="M26 24L48 13L70 24Z" fill={PAINT.darkSteel} />
      <Path d="M15 24H71L63 55H33L28 37Z" fill={PAINT.steel} />
      <Path d="M33 61H63L72 93H24Z" fill={PAINT.cherry} />
      <Rect
        x={32}
        y={54}
        width={32}
        height={8}
        rx={1.5}
        fill={PAINT.darkSteel}
      />
      <Path
        d="M39 24H57L53 54H43ZM43 62H53L57 93H39Z"
        fill={PAINT.cream}
        opacity={0.3}
      />
      <Circle cx={61} cy={72} r={2.8} fill={PAINT.gold} />
    </>
  );
}

export function CezveDrawing() {
  return (
    <>
      <Stroke
        d="M32 30q-5-5 0-10t0-10M46 30q-5-5 0-10t0-10"
        color={PAINT.wood}
        width={2.5}
        opacity={0.7}
      />
      <Stroke d="M56 52L70 40" color={PAINT.copper} width={4} />
      <Stroke d="M70 40L90 23" color={PAINT.walnut} width={7} />
      <Path
        d="M13 39H61L54 55q12 16 11 28q-1 9-10 9H23q-9 0-10-9q-1-12 11-28Z"
        fill={PAINT.copper}
      />
      <Ellipse cx={38} cy={40} rx={21} ry={3.5} fill={PAINT.coffee} />
      <Stroke
        d="M25 56H53M19 76l5-5 5 5 5-5 5 5 5-5 5 5 5-5 5 5"
        color={PAINT.lamplight}
        width={2}
      />
      <Path
        d="M13 83H65q-1 9-10 9H23q-9 0-10-9Z"
        fill={PAINT.shadow}
        opacity={0.14}
      />
    </>
  );
}

export function GrinderDrawing() {
  return (
    <>
      <Stroke d="M46 30V19H62l6-3H78" color={PAINT.darkSteel} width={4} />
      <Ellipse cx={78} cy={10} rx={7} ry={6} fill={PAINT.terracotta} />
      <Path d="M24 29H68q-2 18-22 19q-20-1-22-19Z" fill={PAINT.copper} />
      <Rect x={24} y={50} width={44} height={38} fill={PAINT.wood} />
      <Rect x={19} y={46} width={54} height={7} rx={3} fill={PAINT.walnut} />
      <Rect x={17} y={86} width={58} height={8} rx={3} fill={PAINT.walnut} />
      <Rect x={32} y={66} width={28} height={15} rx={2} fill={PAINT.coffee} />
      <Circle cx={46} cy={73.5} r={3} fill={PAINT.gold} />
      <Ellipse cx={84} cy={90} rx={6} ry={4} fill={PAINT.coffee} />
      <Stroke d="M80 90h8" color={PAINT.caramel} width={1.2} />
    </>
  );
}
