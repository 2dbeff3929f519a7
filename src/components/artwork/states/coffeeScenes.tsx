import { Circle, G, Path, Rect } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { Stroke } from '../Stroke';
import { BagDrawing } from '../bags/BagDrawing';
import { ArchPattern, MountainPattern } from '../bags/bagPatterns';
import { V60Drawing } from '../brewing/filterDrawings';
import { CoffeeBean, Cup, Sparkle } from './sceneParts';

export function BeansScene() {
  return (
    <>
      <G transform="translate(21 62) rotate(-10) scale(0.84)">
        <BagDrawing
          pattern={MountainPattern}
          base={PAINT.peach}
          first={PAINT.blossom}
          second={PAINT.coffee}
        />
      </G>
      <G transform="translate(100 43) rotate(8)">
        <BagDrawing
          pattern={ArchPattern}
          base={PAINT.gold}
          first={PAINT.berry}
          second={PAINT.coral}
        />
      </G>
    </>
  );
}

export function JournalScene() {
  return (
    <>
      <G transform="rotate(-8 88 98)">
        <Rect
          x={44}
          y={42}
          width={88}
          height={112}
          rx={9}
          fill={PAINT.forest}
        />
        <Rect x={52} y={47} width={75} height={102} rx={5} fill={PAINT.cream} />
        <Stroke
          d="M40 62h16M40 86h16M40 110h16M40 134h16"
          color={PAINT.charcoal}
          width={4}
        />
        <Stroke
          d="M68 88h46M68 102h38M68 116h24"
          color={PAINT.paper}
          width={4}
        />
        <CoffeeBean transform="translate(73 67) rotate(25) scale(0.66)" />
        <CoffeeBean transform="translate(90 67) rotate(25) scale(0.66)" />
        <CoffeeBean
          transform="translate(107 67) rotate(25) scale(0.66)"
          color={PAINT.caramel}
        />
      </G>
      <Cup transform="translate(132 138) scale(0.78)" />
      <Sparkle transform="translate(152 76)" />
    </>
  );
}

export function RecipesScene() {
  return (
    <>
      <G transform="rotate(8 132 96)">
        <Rect x={98} y={48} width={68} height={92} rx={7} fill={PAINT.cream} />

        <Stroke
          d="M124 68h30M124 88h24M124 108h28M124 124h16"
          color={PAINT.paper}
          width={4}
        />
      </G>
      <G transform="translate(14 42) scale(1.24)">
        <V60Drawing />
      </G>
    </>
  );
}

export function InsightsScene() {
  return (
    <>
      <Rect x={38} y={52} width={124} height={102} rx={12} fill={PAINT.cream} />
      <Rect x={52} y={116} width={18} height={26} rx={5} fill={PAINT.caramel} />
      <Rect x={78} y={102} width={18} height={40} rx={5} fill={PAINT.peach} />
      <Rect x={104} y={78} width={18} height={64} rx={5} fill={PAINT.forest} />
      <Rect
        x={130}
        y={108}
        width={18}
        height={34}
        rx={5}
        fill={PAINT.blossom}
      />
      <Circle cx={113} cy={52} r={18} fill={PAINT.gold} />
      <Path
        d="M113 41l3.4 7 7.6 1-5.5 5.4 1.3 7.6-6.8-3.6-6.8 3.6 1.3-7.6L102 49l7.6-1Z"
        fill={PAINT.cream}
      />
      <Stroke d="M54 70h28M54 82h16" color={PAINT.paper} width={4} />
    </>
  );
}

export function GlossaryScene() {
  return (
    <>
      <Rect x={28} y={64} width={144} height={88} rx={8} fill={PAINT.berry} />
      <Path
        d="M100 66Q72 48 36 58V142q36-8 64 6q28-14 64-6V58Q128 48 100 66Z"
        fill={PAINT.cream}
      />
      <Stroke d="M100 68V146" color={PAINT.paper} width={2.5} />
      <Stroke
        d="M112 82q18-8 40-6M112 98q18-8 40-6M112 114q12-6 26-6M48 126q20-2 40 5"
        color={PAINT.paper}
        width={4}
      />
      <Path d="M68 90q-2-20 20-20q0 20-20 20Z" fill={PAINT.forest} />
      <Path d="M66 90q-18 2-19-16q18-1 19 16Z" fill={PAINT.leaf} />
      <Circle cx={60} cy={101} r={10} fill={PAINT.cherry} />
      <Circle cx={77} cy={103} r={9} fill={PAINT.coral} />
      <Path d="M138 140h12v24l-6-5-6 5Z" fill={PAINT.gold} />
    </>
  );
}

export function SearchScene() {
  return (
    <>
      <CoffeeBean
        transform="translate(48 142) rotate(-40) scale(0.85)"
        color={PAINT.wood}
      />
      <CoffeeBean
        transform="translate(154 66) rotate(50) scale(0.8)"
        color={PAINT.wood}
      />
      <Stroke d="M118 116l14 14" color={PAINT.darkSteel} width={8} />
      <Stroke d="M132 130l20 20" color={PAINT.cherry} width={15} />
      <Circle cx={90} cy={88} r={45} fill={PAINT.caramel} />
      <Circle cx={90} cy={88} r={36} fill={PAINT.glass} />
      <CoffeeBean transform="translate(91 90) rotate(30) scale(1.7)" />
      <Stroke d="M63 82q3-16 18-21" color={PAINT.cream} width={4} />
    </>
  );
}
