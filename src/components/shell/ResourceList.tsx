import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Resource } from '../../hooks/data/resource';
import { SPACING } from '../../theme/metrics';
import { ListSkeleton } from '../ui/ListSkeleton';
import { ReconnectingPill } from '../ui/ReconnectingPill';
import { Stack } from '../ui/Stack';
import { useScreenContentInsets } from '../ui/useScreenContentInsets';
import { VirtualList } from '../ui/VirtualList';
import { OfflineBanner } from './OfflineBanner';
import { ResourceView } from './ResourceView';

interface ResourceListProps<Item> {
  resource: Resource<Item[]>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactNode;
  header?: ReactNode;
  /** Defaults to a `ListSkeleton`. */
  skeleton?: ReactNode;
}

/** Keeps a reader at the top when a new item arrives there. */
const POSITION_OPTIONS = { autoscrollToTopThreshold: SPACING.xxxl };

/** A live list of cards with its loading, error, empty and offline states, for a `Screen` in the `list` layout. */
export function ResourceList<Item>({
  resource,
  getKey,
  renderItem,
  emptyState,
  header,
  skeleton = <ListSkeleton />,
}: ResourceListProps<Item>) {
  const contentInsets = useScreenContentInsets();
  const isReconnecting =
    resource.errorReason !== undefined && resource.errorReason !== 'offline';

  if (!resource.data?.length) {
    return (
      <ScrollView contentContainerStyle={[contentInsets, styles.state]}>
        {resource.data && <OfflineBanner />}
        {header}
        <ResourceView resource={resource} skeleton={skeleton}>
          {() => emptyState}
        </ResourceView>
      </ScrollView>
    );
  }
  return (
    <VirtualList
      data={resource.data}
      keyExtractor={getKey}
      // The key keeps a card's busy state from passing to the item that recycles its cell.
      renderItem={({ item }) => (
        <View key={getKey(item)} style={styles.item}>
          {renderItem(item)}
        </View>
      )}
      ListHeaderComponent={
        <Stack>
          <OfflineBanner />
          {isReconnecting && <ReconnectingPill />}
          {header}
        </Stack>
      }
      maintainVisibleContentPosition={POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentInsets}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: SPACING.md },
  item: { paddingTop: SPACING.md },
});
