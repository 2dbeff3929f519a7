import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { Stroke } from '../Stroke';
import { repeatRelativePath, type FacadeProps } from './facade';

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
        d={repeatRelativePath(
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
      <Path
        d={repeatRelativePath(AWNING_STRIPE, 85, 104, 44, 5)}
        fill={accent}
      />
      <Path
        d={repeatRelativePath(AWNING_STRIPE, 107, 104, 44, 5)}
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
        d={repeatRelativePath(ARCHED_WINDOW, 131, 95, 50, 3)}
        fill={PAINT.lamplight}
      />
      <Stroke
        d={repeatRelativePath('v38m-14-20h28', 145, 57, 50, 3)}
        color={wall}
        width={2}
      />
      <Rect x={94} y={106} width={202} height={110} fill={trim} />
      <Rect x={88} y={102} width={214} height={5} rx={2} fill={PAINT.cream} />
      <GroundFloor interior={interior} doorColor={accent} />
      <Path
        d={repeatRelativePath('h16l-8 14Z', 97, 108, 40, 5)}
        fill={accent}
      />
      <Path
        d={repeatRelativePath('h16l-8 14Z', 117, 108, 40, 5)}
        fill={PAINT.cream}
      />
    </>
  );
}

function BalconyFacade({ wall, trim, accent, interior }: FacadeProps) {
  return (
    <>
      <Rect x={88} y={28} width={214} height={188} fill={wall} />
      <Path d="M80 32L96 14H294L310 32Z" fill={PAINT.terracotta} />
      <Stroke
        d={repeatRelativePath('v12', 104, 17, 14, 14)}
        color={PAINT.darkRoast}
        width={1.5}
        opacity={0.3}
      />
      <Path d={repeatRelativePath('h46v48h-46Z', 104, 44, 68, 3)} fill={trim} />
      <Path
        d={repeatRelativePath('h24v48h-24Z', 115, 44, 68, 3)}
        fill={PAINT.lamplight}
      />
      <Path
        d={repeatRelativePath(
          'a7 7 0 0 1 11-5a8 8 0 0 1 14 0a7 7 0 0 1 11 5Z',
          109,
          78,
          136,
          2,
        )}
        fill={PAINT.leaf}
      />
      <Stroke
        d={`M99 78H291${repeatRelativePath('v16', 99, 78, 12, 17)}`}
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
        d={repeatRelativePath('v-12a9 9 0 0 1 18 0v12Z', 128, 49, 58, 3)}
        fill={PAINT.lamplight}
      />
      <Rect x={88} y={56} width={214} height={160} fill={wall} />
      <Rect x={82} y={53} width={226} height={5} rx={2} fill={PAINT.cream} />
      <Path
        d={repeatRelativePath('h26v26h-26Z', 107, 66, 50, 4)}
        fill={PAINT.lamplight}
      />
      <Path
        d={repeatRelativePath('h32l-2 7h-28Z', 104, 87, 50, 4)}
        fill={accent}
      />
      <Rect x={88} y={101} width={214} height={115} fill={trim} />
      <Rect x={140} y={106} width={110} height={16} rx={8} fill={PAINT.cream} />
      <Stroke d="M156 114h22m34 0h22" color={trim} width={3} />
      <Path d="M188 110h14v3a7 6 0 0 1-14 0Z" fill={accent} />
      <GroundFloor interior={interior} doorColor={wall} />
      <Stroke
        d={repeatRelativePath('h34v8h-34Z', 105, 200, 41, 3)}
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
        d={repeatRelativePath('v106', 96, 108, 9, 23)}
        color={PAINT.espresso}
        width={1.2}
        opacity={0.25}
      />
      <GroundFloor interior={interior} doorColor={trim} />
      <Rect x={80} y={101} width={230} height={8} rx={2} fill={trim} />
      <Stroke
        d={repeatRelativePath('q15 12 30 0', 90, 109, 30, 7)}
        color={PAINT.darkRoast}
        width={1.2}
      />
      <Path d={repeatRelativePath(BULB, 105, 115, 30, 7)} fill={PAINT.cream} />
    </>
  );
}

export const CAFE_FACADES = [
  GableFacade,
  BalconyFacade,
  MansardFacade,
  TerraceFacade,
  AwningFacade,
];
