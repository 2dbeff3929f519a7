import {
  // eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule points to.
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** Drops a layout event that arrives after its row was removed, for which FlashList throws. */
function ListCell({
  index,
  onLayout,
  ...viewProps
}: ViewProps & { index: number }) {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(index)) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  renderItem: ListRenderItem<Item>;
}

/** A `FlashList` whose `data` can change in length at any time. */
export function VirtualList<Item>({
  renderItem,
  ...listProps
}: VirtualListProps<Item>) {
  // A deferred render that React discards leaves FlashList with indexes beyond the committed `data`.
  const renderExistingItem = useCallback<ListRenderItem<Item>>(
    info => (info.item === undefined ? null : renderItem(info)),
    [renderItem],
  );

  return (
    <FlashList
      {...listProps}
      renderItem={renderExistingItem}
      CellRendererComponent={ListCell}
    />
  );
}
