import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Sprout from 'lucide-react-native/icons/sprout';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type {
  AuthorType,
  RecipeVisibility,
} from '../../../domain/recipes/types';

export const AUTHOR_TYPE_ICONS: Record<AuthorType, LucideIcon> = {
  champion: Trophy,
  roaster: Flame,
  community: User,
  starter: Sprout,
};

export const VISIBILITY_ICONS: Record<RecipeVisibility, LucideIcon> = {
  private: Lock,
  friends: Users,
  public: Globe,
};
