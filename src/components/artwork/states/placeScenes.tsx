import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { Stroke } from '../Stroke';
import { CoffeeBean, Cup, BeanPin, Sparkle } from './sceneParts';

export function MapScene() {
  return (
    <>
      <Path
        d="M32 74l45-12 46 12 45-12v82l-45 12-46-12-45 12Z"
        fill={PAINT.cream}
      />
      <Path
        d="M38 79l34-9q4 30-34 36ZM162 112v27l-36 10q0-32 36-37Z"
        fill={PAINT.mint}
      />
      <Stroke d="M42 138q26-26 50-14t66-44" color={PAINT.glass} width={8} />
      <Path d="M77 62l46 12v82l-46-12Z" fill={PAINT.shadow} opacity={0.07} />
      <BeanPin transform="translate(100 108) scale(1.05)" />
    </>
  );
}

export function LocationScene() {
  return (
    <>
      <Ellipse
        cx={100}
        cy={144}
        rx={62}
        ry={20}
        fill={PAINT.glass}
        opacity={0.55}
      />
      <Ellipse
        cx={100}
        cy={144}
        rx={36}
        ry={11}
        fill={PAINT.blue}
        opacity={0.4}
      />
      <BeanPin transform="translate(100 145) scale(1.65)" />
      <Sparkle transform="translate(156 74)" />
      <Sparkle transform="translate(44 98) scale(0.7)" />
    </>
  );
}

export function EventsScene() {
  return (
    <>
      <Rect x={46} y={52} width={108} height={104} rx={12} fill={PAINT.cream} />
      <Path d="M46 82V64q0-12 12-12h84q12 0 12 12V82Z" fill={PAINT.cherry} />
      <Stroke d="M72 44V60M128 44V60" color={PAINT.charcoal} width={7} />
      <Stroke
        d="M66 99h0.1M89 99h0.1M112 99h0.1M135 99h0.1M66 119h0.1M89 119h0.1M66 139h0.1M89 139h0.1"
        color={PAINT.paper}
        width={11}
      />
      <Circle cx={130} cy={134} r={29} fill={PAINT.gold} />
      <Cup transform="translate(127 135) scale(0.44)" color={PAINT.forest} />
    </>
  );
}

export function PassportScene() {
  return (
    <>
      <G transform="rotate(12 128 104)">
        <Rect x={92} y={54} width={72} height={98} rx={8} fill={PAINT.cream} />
        <Circle cx={134} cy={104} r={22} fill={PAINT.forest} />
        <Circle cx={134} cy={104} r={19} fill={PAINT.cream} />
        <Path d="M122 113V100l5-8 5 8v4h5v-6l5-8 5 8v15Z" fill={PAINT.forest} />
      </G>
      <G transform="rotate(-9 78 100)">
        <Rect
          x={38}
          y={46}
          width={78}
          height={108}
          rx={9}
          fill={PAINT.cherry}
        />
        <Path
          d="M47 46V154q-9 0-9-9V55q0-9 9-9Z"
          fill={PAINT.shadow}
          opacity={0.15}
        />
        <Circle cx={80} cy={88} r={22} fill={PAINT.gold} />
        <Circle cx={80} cy={88} r={19} fill={PAINT.cherry} />
        <CoffeeBean
          transform="translate(80 88) rotate(30)"
          color={PAINT.gold}
        />
        <Stroke d="M62 126H98M70 136H90" color={PAINT.gold} width={3.5} />
      </G>
    </>
  );
}

export function CameraScene() {
  return (
    <>
      <Path d="M74 68l7-15h38l7 15Z" fill={PAINT.charcoal} />
      <Rect x={48} y={58} width={16} height={10} rx={3} fill={PAINT.cherry} />
      <Rect x={36} y={66} width={128} height={84} rx={14} fill={PAINT.forest} />
      <Path d="M36 90V80q0-14 14-14H150q14 0 14 14V90Z" fill={PAINT.paper} />
      <Circle cx={100} cy={108} r={33} fill={PAINT.cream} />
      <Circle cx={100} cy={108} r={26} fill={PAINT.charcoal} />
      <Circle cx={100} cy={108} r={16} fill={PAINT.glass} />
      <Circle cx={94} cy={102} r={5} fill={PAINT.cream} />
      <Rect x={138} y={74} width={16} height={9} rx={3} fill={PAINT.gold} />
      <Sparkle transform="translate(156 50)" />
    </>
  );
}

export function BusinessScene() {
  return (
    <>
      <Rect x={46} y={56} width={108} height={98} fill={PAINT.forest} />
      <Rect x={41} y={49} width={118} height={9} rx={3} fill={PAINT.walnut} />
      <Rect
        x={56}
        y={98}
        width={52}
        height={38}
        rx={3}
        fill={PAINT.lamplight}
      />
      <Cup transform="translate(80 124) scale(0.36)" />
      <Rect
        x={118}
        y={98}
        width={27}
        height={56}
        rx={3}
        fill={PAINT.espresso}
      />
      <Rect
        x={123}
        y={108}
        width={17}
        height={20}
        rx={2}
        fill={PAINT.lamplight}
      />
      <Path
        d="M40 72h24v22a12 12 0 0 1-24 0ZM88 72h24v22a12 12 0 0 1-24 0ZM136 72h24v22a12 12 0 0 1-24 0Z"
        fill={PAINT.cherry}
      />
      <Path
        d="M64 72h24v22a12 12 0 0 1-24 0ZM112 72h24v22a12 12 0 0 1-24 0Z"
        fill={PAINT.cream}
      />
      <Stroke d="M38 155H162" color={PAINT.wood} width={6} />
    </>
  );
}
