import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { Stroke } from '../Stroke';

export function CherryBranch() {
  return (
    <>
      <Stroke d="M8 36Q48 20 92 34" color={PAINT.walnut} width={4} />
      <Path d="M50 27Q52 4 80 4Q78 26 50 27Z" fill={PAINT.forest} />
      <Path d="M40 28Q36 8 12 10Q16 30 40 28Z" fill={PAINT.leaf} />
      <Stroke
        d="M48 29L32 46M50 29L68 44M49 29V62"
        color={PAINT.walnut}
        width={2.5}
      />
      <Circle cx={28} cy={56} r={16} fill={PAINT.coral} />
      <Circle cx={71} cy={54} r={15} fill={PAINT.gold} />
      <Circle cx={51} cy={75} r={19} fill={PAINT.cherry} />
      <Stroke
        d="M40 71Q42 64 49 63M19 53Q21 47 26 46M63 51Q65 46 70 45"
        color={PAINT.cream}
        width={3}
        opacity={0.7}
      />
    </>
  );
}

export function Kettle() {
  return (
    <>
      <Stroke
        d="M34 72Q19 72 19 56Q20 36 7 34"
        color={PAINT.terracotta}
        width={5}
      />
      <Stroke d="M66 38H82L92 66" color={PAINT.coffee} width={7} />
      <Circle cx={53} cy={21} r={5} fill={PAINT.coffee} />
      <Rect
        x={38}
        y={25}
        width={30}
        height={7}
        rx={3}
        fill={PAINT.terracotta}
      />
      <Path
        d="M38 31H68L78 76Q79 81 74 81H32Q27 81 28 76Z"
        fill={PAINT.copper}
      />
      <Stroke d="M44 41L39 68" color={PAINT.cream} width={3.5} opacity={0.6} />
      <Rect x={20} y={81} width={66} height={10} rx={4} fill={PAINT.charcoal} />
      <Circle cx={77} cy={86} r={2.2} fill={PAINT.gold} />
    </>
  );
}

export function CupOnBooks() {
  return (
    <>
      <Rect x={10} y={77} width={80} height={15} rx={4} fill={PAINT.forest} />
      <Rect x={22} y={81} width={68} height={7} fill={PAINT.cream} />
      <Rect x={16} y={63} width={68} height={14} rx={4} fill={PAINT.berry} />
      <Rect x={16} y={67} width={56} height={6} fill={PAINT.cream} />
      <Stroke
        d="M68 38Q83 37 79 47Q76 54 64 53"
        color={PAINT.gold}
        width={4.5}
      />
      <Path d="M27 33H71Q71 63 49 63Q27 63 27 33Z" fill={PAINT.gold} />
      <Ellipse cx={49} cy={33} rx={22} ry={5.5} fill={PAINT.cream} />
      <Ellipse cx={49} cy={33.5} rx={18} ry={3.5} fill={PAINT.coffee} />
      <Stroke
        d="M42 22Q37 17 42 13Q46 10 43 6M56 22Q51 17 56 13Q60 10 57 6"
        color={PAINT.wood}
        width={2.5}
      />
    </>
  );
}
