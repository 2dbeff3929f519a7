import { Circle, G, Path, Rect } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { Stroke } from '../Stroke';
import { CoffeeBean, Cup, Sparkle } from './sceneParts';

export function ThreadScene() {
  return (
    <>
      <Path
        d="M52 48h66q16 0 16 16V92q0 16-16 16H68L50 124V108q-14-2-14-16V64q0-16 16-16Z"
        fill={PAINT.forest}
      />
      <Stroke d="M54 69h60M54 86h36" color={PAINT.paper} width={5} />
      <Path
        d="M104 94h46q16 0 16 16v20q0 14-14 16v15l-18-15H104q-16 0-16-16V110q0-16 16-16Z"
        fill={PAINT.gold}
      />
      {[107, 127, 147].map(x => (
        <CoffeeBean
          key={x}
          transform={`translate(${x} 120) rotate(25) scale(0.72)`}
        />
      ))}
    </>
  );
}

export function NotificationsScene() {
  return (
    <>
      <CoffeeBean transform="translate(94 146) rotate(10) scale(1.15)" />
      <G transform="rotate(10 100 100)">
        <Circle cx={100} cy={48} r={8} fill={PAINT.caramel} />
        <Path
          d="M62 126q6-10 6-38a32 36 0 0 1 64 0q0 28 6 38Z"
          fill={PAINT.gold}
        />
        <Rect
          x={54}
          y={123}
          width={92}
          height={13}
          rx={6.5}
          fill={PAINT.caramel}
        />
        <Stroke
          d="M80 92q-1-18 10-26"
          color={PAINT.cream}
          width={4.5}
          opacity={0.6}
        />
      </G>
      <Circle cx={134} cy={66} r={12} fill={PAINT.cherry} />
      <Stroke
        d="M50 70q-9 12-7 27M158 96q5 12 1 24"
        color={PAINT.wood}
        width={4}
      />
    </>
  );
}

export function FriendsScene() {
  return (
    <>
      <Cup
        transform="translate(68 118) rotate(14) scale(-0.86 0.86)"
        color={PAINT.forest}
      />
      <Cup
        transform="translate(134 118) rotate(-14) scale(0.86)"
        color={PAINT.gold}
      />
      <Path
        d="M101 78C72 60 90 38 101 54C112 38 130 60 101 78Z"
        fill={PAINT.cherry}
      />
      <Stroke d="M70 74l-8-8M132 74l8-8" color={PAINT.wood} width={3.5} />
    </>
  );
}

export function AccountScene() {
  return (
    <>
      <G transform="rotate(-6 100 100)">
        <Rect
          x={34}
          y={58}
          width={132}
          height={88}
          rx={12}
          fill={PAINT.cream}
        />
        <Path d="M34 78V70q0-12 12-12H154q12 0 12 12v8Z" fill={PAINT.forest} />
        <Circle cx={70} cy={111} r={23} fill={PAINT.blossom} />
        <Circle cx={70} cy={104} r={8.5} fill={PAINT.berry} />
        <Path
          d="M54 127a17 15 0 0 1 32 0a23 23 0 0 1-32 0Z"
          fill={PAINT.berry}
        />
        <Stroke d="M106 98h44M106 111h28" color={PAINT.paper} width={5} />
        {[110, 127, 144].map(x => (
          <CoffeeBean
            key={x}
            transform={`translate(${x} 129) rotate(25) scale(0.55)`}
          />
        ))}
      </G>
      <Sparkle transform="translate(148 42)" />
    </>
  );
}
