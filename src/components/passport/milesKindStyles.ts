import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coffee from 'lucide-react-native/icons/coffee';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Stamp from 'lucide-react-native/icons/stamp';
import Star from 'lucide-react-native/icons/star';
import type { MilesKind } from '../../../domain/miles/types';
import type { Tone } from '../../theme/tones';

export const MILES_KIND_STYLES: Record<
  MilesKind,
  { icon: LucideIcon; tone: Tone }
> = {
  visit: { icon: Stamp, tone: 'accent' },
  rating: { icon: Star, tone: 'secondary' },
  comment: { icon: MessageCircle, tone: 'neutral' },
  brew: { icon: Coffee, tone: 'primary' },
  recipe: { icon: BookOpen, tone: 'tertiary' },
  venueEdit: { icon: Pencil, tone: 'neutral' },
};
