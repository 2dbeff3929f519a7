import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { useContentColor } from './contentColor';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
  isMuted?: boolean;
}

/** A decorative icon, coloured like `AppText`. */
export function Icon({ icon: Glyph, size = 20, color, isMuted }: IconProps) {
  const iconColor = useContentColor(color, isMuted);

  return (
    <View aria-hidden>
      <Glyph size={size} color={iconColor} />
    </View>
  );
}
