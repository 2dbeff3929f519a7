import type { LucideIcon } from 'lucide-react-native';
import Bean from 'lucide-react-native/icons/bean';
import Bike from 'lucide-react-native/icons/bike';
import Cat from 'lucide-react-native/icons/cat';
import Coffee from 'lucide-react-native/icons/coffee';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import type { StampEmblem, StampMark } from '../../../domain/passport/types';
import { ArtworkCanvas } from './ArtworkCanvas';
import { drawScallops } from './stamps/pathShapes';
import { STAMP_CENTER } from './stamps/stampFrames';
import { useStampColors } from './stamps/stampInks';

const EMBLEM_ICONS: Record<StampEmblem, LucideIcon> = {
  cup: Coffee,
  bean: Bean,
  flame: Flame,
  leaf: Leaf,
  lamp: LampCeiling,
  sun: Sun,
  moon: Moon,
  star: Star,
  heart: Heart,
  mountain: Mountain,
  bicycle: Bike,
  cat: Cat,
};

const OUTLINE = drawScallops(STAMP_CENTER, 16, 51);

export function VenueStampMark({
  mark,
  size,
}: {
  mark: StampMark;
  size: number;
}) {
  const { inkColor } = useStampColors(mark.ink);
  const Emblem = EMBLEM_ICONS[mark.emblem];

  return (
    <View style={{ width: size, height: size }}>
      <ArtworkCanvas width={size} viewBox="0 0 120 120">
        <Path
          d={OUTLINE}
          fill="none"
          stroke={inkColor}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Circle cx={60} cy={60} r={42} fill={inkColor} fillOpacity={0.15} />
      </ArtworkCanvas>
      <View style={[StyleSheet.absoluteFill, styles.emblem]}>
        <Emblem size={size * 0.42} color={inkColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
});
