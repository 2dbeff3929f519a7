import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Resource } from '../../hooks/data/resource';
import { ResourceList } from '../shell/ResourceList';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Stack } from '../ui/Stack';
import { CuratorGate } from './CuratorGate';

interface QueueScreenProps<Item> {
  title: string;
  resource: Resource<Item[]>;
  renderItem: (item: Item) => ReactNode;
  /** Defaults to "All caught up". */
  emptyTitle?: string;
  emptyMessage: string;
  /** Pinned above the list. */
  tabs?: ReactNode;
}

export function QueueScreen<Item extends { id: string }>({
  title,
  resource,
  renderItem,
  emptyTitle,
  emptyMessage,
  tabs,
}: QueueScreenProps<Item>) {
  const { t } = useTranslation('curation');

  return (
    <CuratorGate title={title}>
      <Screen layout="list" gap="sm" header={<ScreenHeader title={title} />}>
        {!!tabs && <Stack hasGutter>{tabs}</Stack>}
        <ResourceList
          resource={resource}
          getKey={item => item.id}
          renderItem={renderItem}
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
