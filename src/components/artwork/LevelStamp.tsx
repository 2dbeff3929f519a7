import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Compass from 'lucide-react-native/icons/compass';
import Crown from 'lucide-react-native/icons/crown';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Scale from 'lucide-react-native/icons/scale';
import Soup from 'lucide-react-native/icons/soup';
import Sprout from 'lucide-react-native/icons/sprout';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Text } from 'react-native-svg';
import {
  getLevelRank,
  type LevelRank,
} from '../../../domain/passport/levelRanks';
import { BUNDLED_FONTS } from '../../theme/typography';
import { ArtworkCanvas } from './ArtworkCanvas';
import {
  drawCircle,
  drawScallops,
  drawStar,
  getPolarPoint,
  repeatShape,
} from './stamps/pathShapes';
import { STAMP_CENTER } from './stamps/stampFrames';
import { FOIL_COLORS } from './stamps/stampInks';

const RANK_DESIGNS: Record<LevelRank, { Emblem: LucideIcon; color: string }> = {
  newcomer: { Emblem: Sprout, color: '#2F6646' },
  regular: { Emblem: Coffee, color: '#6B4029' },
  explorer: { Emblem: Compass, color: '#136A6E' },
  cupper: { Emblem: Soup, color: '#9C2D23' },
  brewer: { Emblem: Droplets, color: '#27557F' },
  barista: { Emblem: Gauge, color: '#76336F' },
  roaster: { Emblem: Flame, color: '#A24312' },
  beanHunter: { Emblem: MountainSnow, color: '#4C5F1E' },
  judge: { Emblem: Scale, color: '#41408F' },
  champion: { Emblem: Trophy, color: '#962A52' },
  legend: { Emblem: Crown, color: '#231811' },
};

/** A foil seal. Its rim has 6 + 2 x `level` points, so no two levels share an outline. */
export function LevelStamp({ level, size }: { level: number; size: number }) {
  const { Emblem, color } = RANK_DESIGNS[getLevelRank(level)];
  const pointCount = 6 + 2 * level;
  const step = 360 / pointCount;
  const isScalloped = level % 2 === 0;
  const rim = isScalloped
    ? drawScallops(STAMP_CENTER, pointCount, 58 - 80 / pointCount)
    : drawStar(STAMP_CENTER, pointCount, 58, 49);
  const beads = repeatShape(
    isScalloped ? step / 2 : 0,
    step,
    pointCount,
    angle =>
      drawCircle(
        ...getPolarPoint(STAMP_CENTER, 49.5, angle),
        Math.min(1.8, step / 9),
      ),
  );

  return (
    <View>
      <ArtworkCanvas width={size} viewBox="0 0 120 120">
        <Path
          d={rim}
          fill={FOIL_COLORS.base}
          stroke={FOIL_COLORS.shade}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path d={beads} fill={FOIL_COLORS.shade} />
        <Circle cx={60} cy={60} r={44} fill={color} />
        <Circle
          cx={60}
          cy={60}
          r={40}
          fill="none"
          stroke={FOIL_COLORS.base}
          strokeWidth={0.9}
        />
        <Path
          d={drawStar([30, 60], 4, 4.5, 1.6) + drawStar([90, 60], 4, 4.5, 1.6)}
          fill={FOIL_COLORS.base}
        />
        <Text
          {...BUNDLED_FONTS.heading}
          x={60}
          y={88}
          fontSize={level < 10 ? 40 : 34}
          textAnchor="middle"
          fill={FOIL_COLORS.highlight}
        >
          {level}
        </Text>
      </ArtworkCanvas>
      <View style={[styles.emblem, { top: size * 0.235, width: size }]}>
        <Emblem size={size * 0.21} color={FOIL_COLORS.base} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { position: 'absolute', alignItems: 'center' },
});
