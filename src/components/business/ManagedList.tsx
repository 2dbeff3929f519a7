import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { Resource } from '../../hooks/data/resource';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { OfflineBanner } from '../shell/OfflineBanner';
import { ResourceView } from '../shell/ResourceView';
import { Button, type ButtonAction } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListSkeleton } from '../ui/ListSkeleton';
import { PendingMark } from '../ui/PendingMark';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Stack } from '../ui/Stack';
import { IntroCard, type IntroCardProps } from './IntroCard';

interface ManagedListProps<Item> {
  title: string;
  subtitle: string | undefined;
  resource: Resource<(Item & { isPending?: boolean })[]>;
  addAction: ButtonAction;
  renderItem: (item: Item) => ReactNode;
  emptyTitle: string;
  /** Shown above the items, or in the empty state. */
  intro: IntroCardProps;
}

/** A whole screen: a short list of the user's own items, and the button that adds one. */
export function ManagedList<Item extends { id: string }>({
  title,
  subtitle,
  resource,
  addAction,
  renderItem,
  emptyTitle,
  intro,
}: ManagedListProps<Item>) {
  const refreshProps = usePullToRefresh(resource);
  const isOnline = useIsOnline();

  return (
    <Screen
      {...refreshProps}
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      footer={<Button {...addAction} icon={Plus} />}
    >
      <OfflineBanner />
      <ResourceView resource={resource} skeleton={<ListSkeleton />}>
        {items =>
          items.length === 0 ? (
            <EmptyState {...intro} title={emptyTitle} />
          ) : (
            <>
              <IntroCard {...intro} />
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
