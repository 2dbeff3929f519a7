import type { LucideIcon } from 'lucide-react-native';
import Candy from 'lucide-react-native/icons/candy';
import Cherry from 'lucide-react-native/icons/cherry';
import Citrus from 'lucide-react-native/icons/citrus';
import Cookie from 'lucide-react-native/icons/cookie';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower';
import Grape from 'lucide-react-native/icons/grape';
import Leaf from 'lucide-react-native/icons/leaf';
import Nut from 'lucide-react-native/icons/nut';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Wine from 'lucide-react-native/icons/wine';
import type { FlavorFamily } from '../../../domain/beans/flavorNotes';

export const FLAVOR_FAMILY_ICONS: Record<FlavorFamily, LucideIcon> = {
  berry: Grape,
  citrus: Citrus,
  stoneFruit: Cherry,
  tropical: TreePalm,
  driedFruit: Sun,
  floral: Flower,
  sweet: Candy,
  cocoa: Cookie,
  nutty: Nut,
  spice: Sparkles,
  fermented: Wine,
  green: Leaf,
  roasted: Flame,
};
