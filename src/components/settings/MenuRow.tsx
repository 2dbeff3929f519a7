import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '../../theme/tones';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface MenuRowProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  badgeCount?: number;
  onPress: () => void;
}

export function MenuRow({ icon, tone, ...rowProps }: MenuRowProps) {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} tone={tone} size={40} />}
    />
  );
}
