import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Resource } from '../../hooks/data/resource';
import { ResourceList } from '../shell/ResourceList';
import { EmptyState } from '../ui/EmptyState';
import { QueueSkeleton } from '../ui/QueueSkeleton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import {
  SegmentedControl,
  type SegmentedControlProps,
} from '../ui/SegmentedControl';
import { Stack } from '../ui/Stack';
import { CuratorGate } from './CuratorGate';

interface QueueScreenProps<Item, Tab> {
  title: string;
  resource: Resource<Item[]>;
  renderItem: (item: Item) => ReactNode;
  /** Defaults to a `QueueSkeleton`. */
  skeleton?: ReactNode;
  /** Defaults to "All caught up". */
  emptyTitle?: string;
  emptyMessage: string;
  /** Pinned above the list. Each tab starts at the top. */
  tabs?: SegmentedControlProps<Tab>;
}

export function QueueScreen<Item extends { id: string }, Tab extends string>({
  title,
  resource,
  renderItem,
  skeleton = <QueueSkeleton />,
  emptyTitle,
  emptyMessage,
  tabs,
}: QueueScreenProps<Item, Tab>) {
  const { t } = useTranslation('curation');

  return (
    <CuratorGate title={title} skeleton={skeleton}>
      <Screen layout="list" gap="sm" header={<ScreenHeader title={title} />}>
        {tabs && (
          <Stack hasGutter>
            <SegmentedControl accessibilityLabel={title} {...tabs} />
          </Stack>
        )}
        <ResourceList
          key={tabs?.value}
          resource={resource}
          getKey={item => item.id}
          renderItem={renderItem}
          skeleton={skeleton}
          emptyState={
            <EmptyState
              illustration="allDone"
              title={emptyTitle ?? t('allDone')}
              message={emptyMessage}
            />
          }
        />
      </Screen>
    </CuratorGate>
  );
}
