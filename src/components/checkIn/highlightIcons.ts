import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Coffee from 'lucide-react-native/icons/coffee';
import Coins from 'lucide-react-native/icons/coins';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { VisitHighlight } from '../../../domain/checkIn/types';

export const HIGHLIGHT_ICONS: Record<VisitHighlight, LucideIcon> = {
  coffee: Coffee,
  service: HandHeart,
  space: Armchair,
  value: Coins,
};
