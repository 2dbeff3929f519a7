import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Banana from 'lucide-react-native/icons/banana';
import Cherry from 'lucide-react-native/icons/cherry';
import Citrus from 'lucide-react-native/icons/citrus';
import Coffee from 'lucide-react-native/icons/coffee';
import Cookie from 'lucide-react-native/icons/cookie';
import Croissant from 'lucide-react-native/icons/croissant';
import Droplet from 'lucide-react-native/icons/droplet';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Grape from 'lucide-react-native/icons/grape';
import IceCreamBowl from 'lucide-react-native/icons/ice-cream-bowl';
import Leaf from 'lucide-react-native/icons/leaf';
import Milk from 'lucide-react-native/icons/milk';
import Nut from 'lucide-react-native/icons/nut';
import Wheat from 'lucide-react-native/icons/wheat';
import type { FlavorFamily } from '../../../domain/beans/flavorNotes';
import type { Intensity, SensoryAxis } from '../../../domain/beans/types';
import { FLAVOR_FAMILY_COLORS } from '../../theme/colors';
import { IconTile } from '../ui/IconTile';

const TILE_APPEARANCES: Record<
  SensoryAxis,
  Record<Intensity, [LucideIcon, FlavorFamily]>
> = {
  acidity: {
    1: [Cookie, 'cocoa'],
    2: [Banana, 'sweet'],
    3: [Apple, 'tropical'],
    4: [Cherry, 'berry'],
    5: [Citrus, 'citrus'],
  },
  body: {
    1: [Leaf, 'green'],
    2: [GlassWater, 'citrus'],
    3: [Milk, 'stoneFruit'],
    4: [IceCreamBowl, 'spice'],
    5: [Coffee, 'cocoa'],
  },
  sweetness: {
    1: [Wheat, 'driedFruit'],
    2: [Nut, 'nutty'],
    3: [Croissant, 'stoneFruit'],
    4: [Grape, 'fermented'],
    5: [Droplet, 'sweet'],
  },
};

interface IntensityTileProps {
  axis: SensoryAxis;
  intensity: Intensity;
  size?: number;
}

/** The icon of the food or drink that the questionnaire compares `intensity` with. */
export function IntensityTile({ axis, intensity, size }: IntensityTileProps) {
  const [icon, family] = TILE_APPEARANCES[axis][intensity];
  return (
    <IconTile
      icon={icon}
      fillColor={FLAVOR_FAMILY_COLORS[family]}
      size={size}
    />
  );
}
