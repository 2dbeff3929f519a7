import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '../../theme/tones';
import { IconTile } from './IconTile';
import { ListRow, type ListRowProps } from './ListRow';

export const MENU_TILE_SIZE = 40;

interface MenuRowProps extends Omit<ListRowProps, 'icon' | 'leading'> {
  icon: LucideIcon;
  tone: Tone;
}

/** A `ListRow` whose icon stands on a tonal tile. */
export function MenuRow({ icon, tone, ...rowProps }: MenuRowProps) {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} tone={tone} size={MENU_TILE_SIZE} />}
    />
  );
}
