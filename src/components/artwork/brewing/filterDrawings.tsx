import { Circle, Path, Rect } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { Stroke } from '../Stroke';

// Every drawing fits a 100 × 100 box.
function GlassServer() {
  return (
    <>
      <Stroke d="M66 61h7q7 1 6 9t-8 10" color={PAINT.glass} width={4.5} />
      <Path d="M36 54H64l8 28q2 11-9 11H37q-11 0-9-11Z" fill={PAINT.glass} />
      <Path d="M34 72H66l3 11q1 7-7 7H38q-8 0-7-7Z" fill={PAINT.coffee} />
      <Stroke d="M40 60l-2 7" color={PAINT.cream} width={2.5} opacity={0.8} />
    </>
  );
}

export function V60Drawing() {
  return (
    <>
      <GlassServer />
      <Stroke
        d="M70 22q14 0 10 10q-4 8-19 7"
        color={PAINT.cherry}
        width={4.5}
      />
      <Path d="M23 9H77L70 20H30Z" fill={PAINT.paper} />
      <Path d="M23 16H77L57 49H43Z" fill={PAINT.cherry} />
      <Stroke
        d="M36 22q3 13 10 22M50 22v22M64 22q-3 13-10 22"
        color={PAINT.cream}
        width={2}
        opacity={0.45}
      />
      <Rect x={30} y={48} width={40} height={6} rx={3} fill={PAINT.cherry} />
    </>
  );
}

export function KalitaDrawing() {
  return (
    <>
      <GlassServer />
      <Path
        d="M20 15l5-4 5 4 5-4 5 4 5-4 5 4 5-4 5 4 5-4 5 4 5-4 5 4L72 28H28Z"
        fill={PAINT.paper}
      />
      <Stroke d="M72 28h11l-3 12H66" color={PAINT.darkSteel} width={4} />
      <Path d="M22 23H78L65 49H35Z" fill={PAINT.steel} />
      <Stroke d="M29 32H71M33 40H67" color={PAINT.darkSteel} width={2} />
      <Rect x={27} y={48} width={46} height={6} rx={3} fill={PAINT.darkSteel} />
    </>
  );
}

export function ChemexDrawing() {
  return (
    <>
      <Path d="M28 12L36 4L50 10L64 4L72 12L50 44Z" fill={PAINT.paper} />
      <Path
        d="M26 13H74L57 46L76 82q5 12-9 12H33q-14 0-9-12L43 46Z"
        fill={PAINT.glass}
      />
      <Path d="M33 13H67L50 42Z" fill={PAINT.cream} />
      <Path d="M34 70H66l7 14q3 7-7 7H34q-10 0-7-7Z" fill={PAINT.coffee} />
      <Path d="M37 36H63l-5 11 5 11H37l5-11Z" fill={PAINT.wood} />
      <Stroke
        d="M42 47H58M52 47l-3 16M52 47l7 14"
        color={PAINT.espresso}
        width={2}
      />
      <Circle cx={52} cy={47} r={3.2} fill={PAINT.terracotta} />
    </>
  );
}

export function CleverDrawing() {
  return (
    <>
      <Stroke d="M67 68q14-1 13 9t-14 8" color={PAINT.forest} width={5} />
      <Path d="M31 61H69V84q0 10-10 10H41q-10 0-10-10Z" fill={PAINT.forest} />
      <Stroke d="M73 22q13 1 9 12q-3 8-16 9" color={PAINT.glass} width={4.5} />
      <Path d="M22 17H78L63 51l7 6H30l7-6Z" fill={PAINT.glass} />
      <Path d="M31 27H69L59 49H41Z" fill={PAINT.coffee} />
      <Path d="M30 25H70l-2 5H32Z" fill={PAINT.caramel} />
      <Rect x={20} y={12} width={60} height={6} rx={3} fill={PAINT.charcoal} />
      <Rect x={44} y={7} width={12} height={7} rx={3} fill={PAINT.charcoal} />
      <Rect
        x={26}
        y={56}
        width={48}
        height={5}
        rx={2.5}
        fill={PAINT.charcoal}
      />
      <Stroke d="M38 69v13" color={PAINT.cream} width={2.5} opacity={0.4} />
    </>
  );
}

export function BatchBrewDrawing() {
  return (
    <>
      <Rect x={17} y={44} width={22} height={44} rx={2} fill={PAINT.steel} />
      <Rect x={16} y={17} width={24} height={30} rx={4} fill={PAINT.glass} />
      <Rect
        x={19}
        y={29}
        width={18}
        height={15}
        rx={2}
        fill={PAINT.blue}
        opacity={0.55}
      />
      <Rect x={14} y={12} width={28} height={6} rx={3} fill={PAINT.charcoal} />
      <Stroke d="M42 15H64v5" color={PAINT.darkSteel} width={4} />
      <Path d="M46 22H82L72 44H56Z" fill={PAINT.charcoal} />
      <Stroke d="M76 57h9v18h-5" color={PAINT.charcoal} width={4} />
      <Path d="M53 52H75l6 24q2 10-8 10H55q-10 0-8-10Z" fill={PAINT.glass} />
      <Path d="M52 67H76l2 10q1 6-6 6H56q-7 0-6-6Z" fill={PAINT.coffee} />
      <Rect x={51} y={49} width={26} height={6} rx={2} fill={PAINT.charcoal} />
      <Rect x={12} y={84} width={76} height={10} rx={4} fill={PAINT.cherry} />
      <Circle cx={22} cy={89} r={2.2} fill={PAINT.gold} />
    </>
  );
}

export function ColdBrewDrawing() {
  return (
    <>
      <Stroke d="M56 40L62 12l14-4" color={PAINT.cherry} width={4.5} />
      <Path d="M26 24H74L69 87q-1 7-8 7H39q-7 0-8-7Z" fill={PAINT.glass} />
      <Path d="M31 37H69L65.5 85q0 5-5 5H39.5q-5 0-5-5Z" fill={PAINT.coffee} />
      <Stroke d="M59.5 24L57 35" color={PAINT.cherry} width={4.5} />
      <Path d="M36 35l14-3 3 14-14 3Z" fill={PAINT.cream} opacity={0.75} />
      <Path
        d="M52 51l13 4-4 13-13-4ZM37 68l11-2 2 11-11 2Z"
        fill={PAINT.cream}
        opacity={0.5}
      />
    </>
  );
}

export function SiphonDrawing() {
  return (
    <>
      <Stroke d="M56 46H78V90" color={PAINT.charcoal} width={4.5} />
      <Path
        d="M33 9H63V32q0 8-10 10V52H43V42q-10-2-10-10Z"
        fill={PAINT.glass}
      />
      <Path d="M36 21H60V32q0 7-12 8q-12-1-12-8Z" fill={PAINT.coffee} />
      <Circle cx={48} cy={64} r={17} fill={PAINT.glass} />
      <Path d="M34 66H62a14 14 0 0 1-28 0Z" fill={PAINT.coffee} />
      <Stroke d="M48 44V72" color={PAINT.cream} width={2.5} />
      <Rect x={39} y={43} width={18} height={6} rx={2} fill={PAINT.wood} />
      <Rect x={30} y={6} width={36} height={5} rx={2.5} fill={PAINT.charcoal} />
      <Path d="M48 81q9 9 0 10q-9-1 0-10Z" fill={PAINT.coral} />
      <Rect
        x={26}
        y={90}
        width={58}
        height={5}
        rx={2.5}
        fill={PAINT.charcoal}
      />
    </>
  );
}
