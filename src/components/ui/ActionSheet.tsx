import type { LucideIcon } from 'lucide-react-native';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface SheetAction {
  label: string;
  subtitle?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  /** The sheet calls `onClose` itself. */
  onPress: () => void;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps} gap="none">
      {actions.map(({ label, subtitle, icon, isDestructive, onPress }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={subtitle}
          leading={
            <IconTile
              icon={icon}
              tone={isDestructive ? 'error' : 'neutral'}
              size={40}
              isRound
            />
          }
          isDestructive={isDestructive}
          hasChevron={false}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
