import { Circle, Path, Rect } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { Stroke } from '../Stroke';

const DAY_COLORS = {
  near: '#E5B992',
  far: '#DDA583',
  window: PAINT.cream,
  pavement: '#C9AE90',
};
const DUSK_COLORS = {
  near: '#54403C',
  far: '#473538',
  window: PAINT.caramel,
  pavement: '#6B5747',
};
const DUSK_SKY_COLOR = '#2F2A3D';

// The sky, neighbours and pavement extend past the 390 × 230 scene to fill any aspect ratio.
export function StreetBackdrop({
  skyColor,
  isDusk,
}: {
  skyColor: string;
  isDusk: boolean;
}) {
  const colors = isDusk ? DUSK_COLORS : DAY_COLORS;

  return (
    <>
      <Path
        d="M-400-400H790V232H-400Z"
        fill={isDusk ? DUSK_SKY_COLOR : skyColor}
      />
      <Path
        d="M22 52a9 9 0 0 1 10-12a13 13 0 0 1 24 2a6 6 0 0 1 6 10ZM326 30a8 8 0 0 1 9-10a11 11 0 0 1 21 2a5 5 0 0 1 5 8Z"
        fill={PAINT.cream}
        opacity={isDusk ? 0.1 : 0.6}
      />
      <Path d="M-40 74H90V216H-40ZM430 90H790V216H430Z" fill={colors.near} />
      <Path d="M300 62H430V216H300ZM-400 96H-40V216H-400Z" fill={colors.far} />
      {[14, 48, 322, 356].flatMap(x =>
        [96, 146].map(y => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={18}
            height={28}
            rx={3}
            fill={colors.window}
            opacity={0.55}
          />
        )),
      )}
      <Path d="M-400 214H790V232H-400Z" fill={colors.pavement} />
    </>
  );
}

export function PottedShrub() {
  return (
    <>
      <Circle cx={66} cy={176} r={20} fill={PAINT.forest} />
      <Circle cx={54} cy={186} r={12} fill={PAINT.leaf} />
      <Path d="M54 196h24l-4 22h-16Z" fill={PAINT.terracotta} />
    </>
  );
}

export function CoffeeSacks() {
  return (
    <>
      <Path d="M56 218q-7-22 2-42l-4-7h32l-4 7q9 20 2 42Z" fill={PAINT.wood} />
      <Path d="M30 220q-6-16 1-30h30q7 14 1 30Z" fill={PAINT.paper} />
      <Path d="M32 189q14-13 28 0Z" fill={PAINT.coffee} />
      <Stroke d="M30 190H62" color={PAINT.caramel} width={5} />
      <Stroke d="M33 203H59M33 208H59" color={PAINT.cherry} width={2} />
      <Stroke d="M59 176H81" color={PAINT.espresso} width={2} />
    </>
  );
}

export function OutdoorTable({ accent }: { accent: string }) {
  return (
    <>
      <Stroke
        d="M324 190h36M342 146v72M334 218h16"
        color={PAINT.darkRoast}
        width={3}
      />
      <Stroke
        d="M310 184l2 18h12v16M312 202l-2 16M374 184l-2 18h-12v16M372 202l2 16"
        color={PAINT.darkRoast}
        width={2.5}
      />
      <Path d="M306 154q36-38 72 0Z" fill={accent} />
      <Path d="M329 154q5-16 13-19q8 3 13 19Z" fill={PAINT.cream} />
      <Rect x={328} y={181} width={8} height={7.5} rx={2} fill={PAINT.cream} />
    </>
  );
}

export function Chalkboard() {
  return (
    <>
      <Stroke d="M320 218l6-40h22l6 40" color={PAINT.walnut} width={3} />
      <Path d="M327 180h20l4 28h-28Z" fill={PAINT.darkRoast} />
      <Stroke
        d="M331 188h12M330 194h14M331 200h8"
        color={PAINT.cream}
        width={1.6}
      />
    </>
  );
}

export function SittingDog() {
  return (
    <>
      <Stroke d="M194 219q-11-2-10-13" color={PAINT.caramel} width={4} />
      <Path d="M192 223q-2-18 14-26l12 1v21q5 0 5 4Z" fill={PAINT.caramel} />
      <Path d="M212 203h6v16h-4Z" fill={PAINT.cream} />
      <Circle cx={213} cy={191} r={9} fill={PAINT.caramel} />
      <Rect x={215} y={190} width={12} height={8} rx={4} fill={PAINT.cream} />
      <Circle cx={226} cy={192} r={2} fill={PAINT.darkRoast} />
      <Circle cx={216} cy={188} r={1.3} fill={PAINT.darkRoast} />
      <Path d="M210 183q-10 1-8 16q9-1 8-16Z" fill={PAINT.coffee} />
      <Stroke d="M207 200l10 2" color={PAINT.cherry} width={3} />
    </>
  );
}
