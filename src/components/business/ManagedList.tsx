import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { Resource } from '../../hooks/data/resource';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { ReadErrorBanner } from '../shell/ReadErrorBanner';
import { ResourceView } from '../shell/ResourceView';
import { Button, type ButtonAction } from '../ui/Button';
import { ListSkeleton } from '../ui/ListSkeleton';
import { PendingMark } from '../ui/PendingMark';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Stack } from '../ui/Stack';

interface ManagedListProps<Item> {
  title: string;
  subtitle: string | undefined;
  resource: Resource<(Item & { isPending?: boolean })[]>;
  addAction: ButtonAction;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactNode;
  /** Shown above the items. */
  header?: ReactNode;
}

/** A whole screen: a short list of the user's own items, and the button that adds one. */
export function ManagedList<Item extends { id: string }>({
  title,
  subtitle,
  resource,
  addAction,
  renderItem,
  emptyState,
  header,
}: ManagedListProps<Item>) {
  const refreshProps = usePullToRefresh(resource);
  const isOnline = useIsOnline();

  return (
    <Screen
      {...refreshProps}
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      footer={<Button {...addAction} icon={Plus} />}
    >
      {resource.data && <ReadErrorBanner resource={resource} />}
      <ResourceView resource={resource} skeleton={<ListSkeleton />}>
        {items =>
          items.length === 0 ? (
            emptyState
          ) : (
            <>
              {header}
              {items.map(item => (
                <Stack key={item.id} gap="xs">
                  {renderItem(item)}
                  {item.isPending && !isOnline && <PendingMark />}
                </Stack>
              ))}
            </>
          )
        }
      </ResourceView>
    </Screen>
  );
}
