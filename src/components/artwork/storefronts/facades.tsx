import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { Stroke } from '../Stroke';
import type { StorefrontPalette } from './storefrontPalettes';

interface FacadeProps extends StorefrontPalette {
  interior: ReactNode;
}

/** Repeats the relative path `shape` at `count` positions, `stepX` apart. */
function repeatShape(
  shape: string,
  x: number,
  y: number,
  stepX: number,
  count: number,
): string {
  return range(count)
    .map(index => `M${x + index * stepX} ${y}${shape}`)
    .join('');
}

const AWNING_STRIPE = 'h22v24a11 11 0 0 1-22 0Z';
const ARCHED_WINDOW = 'v-24a14 14 0 0 1 28 0v24Z';
const BULB = 'a3 3 0 1 0 0.1 0Z';

function GroundFloor({
  interior,
  doorColor,
}: {
  interior: ReactNode;
  doorColor: string;
}) {
  return (
    <>
      <Rect
        x={104}
        y={128}
        width={118}
        height={66}
        rx={4}
        fill={PAINT.lamplight}
      />
      {interior}
      <Rect x={238} y={128} width={46} height={88} rx={4} fill={doorColor} />
      <Rect
        x={245}
        y={142}
        width={32}
        height={40}
        rx={3}
        fill={PAINT.lamplight}
      />
      <Circle cx={245} cy={191} r={2.2} fill={PAINT.gold} />
    </>
  );
}

function AwningFacade({ wall, accent, interior }: FacadeProps) {
  return (
    <>
      <Rect x={88} y={24} width={214} height={192} fill={wall} />
      <Rect x={82} y={20} width={226} height={9} rx={3} fill={PAINT.espresso} />
      <Path
        d={repeatShape(
          'a15 15 0 0 1 30 0v10a15 15 0 0 1-30 0Z',
          112,
          59,
          68,
          3,
        )}
        fill={PAINT.lamplight}
        opacity={0.9}
      />
      <GroundFloor interior={interior} doorColor={PAINT.darkRoast} />
      <Path d={repeatShape(AWNING_STRIPE, 85, 104, 44, 5)} fill={accent} />
      <Path
        d={repeatShape(AWNING_STRIPE, 107, 104, 44, 5)}
        fill={PAINT.cream}
      />
    </>
  );
}

function GableFacade({ wall, trim, accent, interior }: FacadeProps) {
  return (
    <>
      <Path
        d="M88 216V58h22q26 0 30-26h24a31 22 0 0 1 62 0h24q4 26 30 26h22V216Z"
        fill={wall}
      />
      <Stroke
        d="M87 58h23q26 0 30-26h24a31 22 0 0 1 62 0h24q4 26 30 26h23"
        color={PAINT.cream}
        width={4}
      />
      <Circle cx={195} cy={34} r={9} fill={PAINT.lamplight} />
      <Path
        d={repeatShape(ARCHED_WINDOW, 131, 95, 50, 3)}
        fill={PAINT.lamplight}
      />
      <Stroke
        d={repeatShape('v38m-14-20h28', 145, 57, 50, 3)}
        color={wall}
        width={2}
      />
      <Rect x={94} y={106} width={202} height={110} fill={trim} />
      <Rect x={88} y={102} width={214} height={5} rx={2} fill={PAINT.cream} />
      <GroundFloor interior={interior} doorColor={accent} />
      <Path d={repeatShape('h16l-8 14Z', 97, 108, 40, 5)} fill={accent} />
      <Path d={repeatShape('h16l-8 14Z', 117, 108, 40, 5)} fill={PAINT.cream} />
    </>
  );
}

function BalconyFacade({ wall, trim, accent, interior }: FacadeProps) {
  return (
    <>
      <Rect x={88} y={28} width={214} height={188} fill={wall} />
      <Path d="M80 32L96 14H294L310 32Z" fill={PAINT.terracotta} />
      <Stroke
        d={repeatShape('v12', 104, 17, 14, 14)}
        color={PAINT.darkRoast}
        width={1.5}
        opacity={0.3}
      />
      <Path d={repeatShape('h46v48h-46Z', 104, 44, 68, 3)} fill={trim} />
      <Path
        d={repeatShape('h24v48h-24Z', 115, 44, 68, 3)}
        fill={PAINT.lamplight}
      />
      <Path
        d={repeatShape(
          'a7 7 0 0 1 11-5a8 8 0 0 1 14 0a7 7 0 0 1 11 5Z',
          109,
          78,
          136,
          2,
        )}
        fill={PAINT.leaf}
      />
      <Stroke
        d={`M99 78H291${repeatShape('v16', 99, 78, 12, 17)}`}
        color={PAINT.cream}
        width={2}
      />
      <Rect x={94} y={93} width={202} height={5} rx={2} fill={PAINT.cream} />
      <GroundFloor interior={interior} doorColor={trim} />
      <Path
        d="M98 132q2-24 26-24h78q24 0 26 24ZM233 132a28 24 0 0 1 56 0Z"
        fill={accent}
      />
      <Stroke
        d="M128 131q1-16 10-22M163 131v-22M198 131q-1-16-10-22M250 131q1-16 11-22q10 6 11 22"
        color={PAINT.cream}
        width={1.5}
        opacity={0.5}
      />
      <Stroke d="M99 133H227M234 133h54" color={PAINT.cream} width={4} />
    </>
  );
}

function MansardFacade({ wall, trim, accent, interior }: FacadeProps) {
  return (
    <>
      <Rect x={258} y={8} width={16} height={18} fill={PAINT.terracotta} />
      <Path d="M84 56L102 18H288L306 56Z" fill={PAINT.charcoal} />
      <Path
        d={repeatShape('v-12a9 9 0 0 1 18 0v12Z', 128, 49, 58, 3)}
        fill={PAINT.lamplight}
      />
      <Rect x={88} y={56} width={214} height={160} fill={wall} />
      <Rect x={82} y={53} width={226} height={5} rx={2} fill={PAINT.cream} />
      <Path
        d={repeatShape('h26v26h-26Z', 107, 66, 50, 4)}
        fill={PAINT.lamplight}
      />
      <Path d={repeatShape('h32l-2 7h-28Z', 104, 87, 50, 4)} fill={accent} />
      <Rect x={88} y={101} width={214} height={115} fill={trim} />
      <Rect x={140} y={106} width={110} height={16} rx={8} fill={PAINT.cream} />
      <Stroke d="M156 114h22m34 0h22" color={trim} width={3} />
      <Path d="M188 110h14v3a7 6 0 0 1-14 0Z" fill={accent} />
      <GroundFloor interior={interior} doorColor={wall} />
      <Stroke
        d={repeatShape('h34v8h-34Z', 105, 200, 41, 3)}
        color={PAINT.cream}
        width={1.5}
        opacity={0.3}
      />
    </>
  );
}

function TerraceFacade({ wall, trim, accent, interior }: FacadeProps) {
  return (
    <>
      <Path
        d="M98 42a14 14 0 0 1 14-20a17 17 0 0 1 32 4a11 11 0 0 1 8 16ZM252 42a13 13 0 0 1 14-16a15 15 0 0 1 26 16Z"
        fill={PAINT.forest}
      />
      <Path
        d="M136 42a14 14 0 0 1 28 0ZM234 42a13 13 0 0 1 26 0Z"
        fill={PAINT.leaf}
      />
      <Rect x={88} y={40} width={214} height={176} fill={wall} />
      <Rect x={84} y={38} width={222} height={6} rx={2} fill={PAINT.cream} />
      <Rect
        x={104}
        y={56}
        width={118}
        height={36}
        rx={3}
        fill={PAINT.lamplight}
      />
      <Stroke d="M143 57v34M183 57v34" color={trim} width={3} />
      <Circle cx={261} cy={74} r={20} fill={PAINT.cream} />
      <Path d="M249 67h21v7a10.5 10.5 0 0 1-21 0Z" fill={accent} />
      <Stroke d="M270 69a4 4 0 0 1 0 8" color={accent} width={2.5} />
      <Rect x={88} y={106} width={214} height={110} fill={PAINT.coffee} />
      <Stroke
        d={repeatShape('v106', 96, 108, 9, 23)}
        color={PAINT.espresso}
        width={1.2}
        opacity={0.25}
      />
      <GroundFloor interior={interior} doorColor={trim} />
      <Rect x={80} y={101} width={230} height={8} rx={2} fill={trim} />
      <Stroke
        d={repeatShape('q15 12 30 0', 90, 109, 30, 7)}
        color={PAINT.darkRoast}
        width={1.2}
      />
      <Path d={repeatShape(BULB, 105, 115, 30, 7)} fill={PAINT.cream} />
    </>
  );
}

function Chimney({ color }: { color: string }) {
  return (
    <>
      <Path
        d="M274 20a7 7 0 0 1 6-10a10 10 0 0 1 19-1a7 7 0 0 1 9 11Z"
        fill={PAINT.cream}
        opacity={0.8}
      />
      <Rect x={266} y={26} width={22} height={60} fill={color} />
      <Rect x={263} y={23} width={28} height={6} rx={2} fill={PAINT.espresso} />
    </>
  );
}

function LoadingDoor({ color }: { color: string }) {
  return (
    <>
      <Rect x={234} y={128} width={56} height={88} rx={2} fill={color} />
      <Stroke
        d="M240 134h44v74h-44ZM240 171h44M240 171l44 37M284 171l-44 37"
        color={PAINT.cream}
        width={2}
        opacity={0.6}
      />
      <Path d="M246 141h14v22h-14ZM264 141h14v22h-14Z" fill={PAINT.lamplight} />
    </>
  );
}

function SawtoothFacade({ wall, trim, accent, interior }: FacadeProps) {
  return (
    <>
      <Chimney color={PAINT.terracotta} />
      <Path d="M88 216V36l71 30V36l71 30V36l72 30V216Z" fill={wall} />
      <Stroke
        d="M86 35l73 31V36l71 30V36l74 31"
        color={PAINT.espresso}
        width={5}
      />
      <Path
        d={repeatShape('h48v26h-48Z', 102, 76, 69, 3)}
        fill={PAINT.lamplight}
      />
      <Stroke
        d={repeatShape('h48m-32-13v26m16-26v26', 102, 89, 69, 3)}
        color={trim}
        width={2}
      />
      <Rect x={88} y={111} width={214} height={8} fill={accent} />
      <Rect x={100} y={124} width={126} height={74} rx={3} fill={trim} />
      <Rect x={104} y={128} width={118} height={66} fill={PAINT.lamplight} />
      {interior}
      <LoadingDoor color={trim} />
    </>
  );
}

function WarehouseFacade({ wall, trim, accent, interior }: FacadeProps) {
  return (
    <>
      <Chimney color={PAINT.darkSteel} />
      <Path d="M88 216V74L195 20L302 74V216Z" fill={wall} />
      <Stroke d="M83 77L195 20L307 77" color={PAINT.espresso} width={7} />
      <Stroke
        d="M98 92h10m-6 7h10M278 94h12m-16 7h10M160 56h8M222 54h8M112 205h12m40 1h12m26-1h10"
        color={PAINT.cream}
        width={3}
        opacity={0.2}
      />
      <Path
        d={repeatShape('v-16a12 12 0 0 1 24 0v16Z', 126, 102, 114, 2)}
        fill={PAINT.lamplight}
      />
      <Circle cx={195} cy={74} r={25} fill={PAINT.cream} />
      <G transform="rotate(30 195 74)">
        <Ellipse cx={195} cy={74} rx={12} ry={17} fill={PAINT.coffee} />
        <Stroke d="M196 58c-8 10 6 20-2 32" color={PAINT.cream} width={2.5} />
      </G>
      <Rect x={100} y={124} width={126} height={74} rx={3} fill={trim} />
      <Rect x={104} y={128} width={118} height={66} fill={PAINT.lamplight} />
      {interior}
      <LoadingDoor color={trim} />
      <Path d="M92 111H298l9 15H83Z" fill={accent} />
    </>
  );
}

export const FACADES = {
  cafe: [
    GableFacade,
    BalconyFacade,
    MansardFacade,
    TerraceFacade,
    AwningFacade,
  ],
  roaster: [SawtoothFacade, WarehouseFacade],
};
