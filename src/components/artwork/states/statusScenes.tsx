import { Circle, Ellipse, Path } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { Stroke } from '../Stroke';
import { Cup, Sparkle, Steam } from './sceneParts';

export function AllDoneScene() {
  return (
    <>
      <Steam transform="translate(94 70)" />
      <Ellipse cx={94} cy={147} rx={54} ry={8} fill={PAINT.wood} />
      <Cup transform="translate(94 114) scale(1.25)" color={PAINT.gold} />
      <Circle cx={142} cy={140} r={21} fill={PAINT.forest} />
      <Stroke d="M132 140l7 7 13-14" color={PAINT.cream} width={5} />
      <Sparkle transform="translate(150 66)" />
      <Sparkle transform="translate(38 84) scale(0.7)" />
    </>
  );
}

export function OfflineScene() {
  return (
    <>
      <Path
        d="M60 130a27 27 0 0 1-3-54a39 39 0 0 1 75-6a30 30 0 0 1 8 60Z"
        fill={PAINT.glass}
      />
      <Stroke
        d="M74 94q7 7 14 0M108 94q7 7 14 0"
        color={PAINT.blue}
        width={3.5}
      />
      <Stroke
        d="M62 132q-4 22 18 22M128 154q20 0 22-10"
        color={PAINT.charcoal}
        width={4}
      />
      <Stroke d="M94 149h9M94 159h9" color={PAINT.darkSteel} width={3.5} />
      <Path
        d="M96 142v24H88a12 12 0 0 1 0-24ZM112 142v24h6a12 12 0 0 0 0-24Z"
        fill={PAINT.cherry}
      />
    </>
  );
}

export function ErrorScene() {
  return (
    <>
      <Path
        d="M78 148q-2-10 28-11q18-6 42-1q24 4 18 13q-4 6-24 6q-14 9-38 4q-24-1-26-11Z"
        fill={PAINT.coffee}
      />
      <Cup transform="translate(80 108) rotate(105) scale(-1.1 1.1)" />
      <Stroke d="M101 124q3 14 14 20" color={PAINT.coffee} width={8} />
      <Stroke d="M124 146q10-3 20 0" color={PAINT.caramel} width={3} />
      <Path d="M134 104q10 14 0 16q-10-2 0-16Z" fill={PAINT.coffee} />
      <Stroke d="M122 70l5-14M136 82l13-8" color={PAINT.gold} width={4.5} />
    </>
  );
}
