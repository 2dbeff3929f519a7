import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Dog from 'lucide-react-native/icons/dog';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Flame from 'lucide-react-native/icons/flame';
import Globe from 'lucide-react-native/icons/globe';
import Laptop from 'lucide-react-native/icons/laptop';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Signpost from 'lucide-react-native/icons/signpost';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Sun from 'lucide-react-native/icons/sun';
import type {
  VenueAttribute,
  VenueEditField,
  VenueKind,
} from '../../../domain/venues/types';
import type { Tone } from '../../theme/tones';

export const VENUE_KIND_ICONS: Record<VenueKind, LucideIcon> = {
  cafe: Coffee,
  roaster: Flame,
};

export const VENUE_ATTRIBUTE_ICONS: Record<VenueAttribute, LucideIcon> = {
  work: Laptop,
  dog: Dog,
  outdoor: Sun,
};

export const VENUE_FIELD_ICONS: Record<VenueEditField, LucideIcon> = {
  openingHours: Clock,
  attributes: Sparkles,
  brewMethods: Coffee,
  name: Store,
  address: Signpost,
  position: MapPin,
  website: Globe,
  phone: Phone,
  isClosed: DoorClosed,
};

export const VENUE_FIELD_TONES: Record<VenueEditField, Tone> = {
  openingHours: 'secondary',
  attributes: 'secondary',
  brewMethods: 'secondary',
  name: 'primary',
  address: 'primary',
  position: 'primary',
  website: 'tertiary',
  phone: 'tertiary',
  isClosed: 'accent',
};
