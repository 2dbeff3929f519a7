import { useState } from 'react';
import type { Page, PageItem } from '../../api/pages';
import { useAction, type Action } from '../useAction';
import type { Resource } from './resource';

export interface PagedResource<Item> extends Resource<Item[]> {
  hasMore: boolean;
  loadMore: Action<[]>;
}

/** Appends pages from the server to a stored `firstPage`. A changed first page discards them. */
export function usePagedRead<Item extends PageItem>(
  firstPage: Resource<Page<Item>>,
  fetchNextPage: (lastItem: Item) => Promise<Page<Item>>,
): PagedResource<Item> {
  const [extension, setExtension] = useState<{
    base: Page<Item> | undefined;
    pages: Page<Item>;
  }>();
  const pages =
    extension && extension.base === firstPage.data
      ? extension.pages
      : firstPage.data;

  const loadMore = useAction(
    async () => {
      const lastItem = pages?.items.at(-1);
      if (pages?.hasMore && lastItem) {
        const { items, hasMore } = await fetchNextPage(lastItem);
        setExtension({
          base: firstPage.data,
          pages: { items: [...pages.items, ...items], hasMore },
        });
      }
    },
    { isErrorInline: true },
  );

  return {
    ...firstPage,
    data: pages?.items,
    hasMore: pages?.hasMore ?? false,
    loadMore,
  };
}
