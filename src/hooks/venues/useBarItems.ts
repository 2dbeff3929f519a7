import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { BarItem } from '../../../domain/venues/types';
import { useWatchBarItemsQuery } from '../../store/venues/venuesApi';
import type { Overlaid } from '../../store/writeQueue/overlay';
import type { Resource } from '../data/resource';
import { useLiveRead } from '../data/useLiveRead';
import { useOverlaidList } from '../data/useOverlay';

/** Follows a venue's active bar items, newest first. */
export function useBarItems(venueId: string): Resource<Overlaid<BarItem>[]> {
  const resource = useOverlaidList(
    useLiveRead(useWatchBarItemsQuery(venueId)),
    'barItems',
  );
  return useMemo(() => {
    const barItems = resource.data?.filter(
      item => item.venueId === venueId && item.active,
    );
    return {
      ...resource,
      data: barItems && orderBy(barItems, ['sinceAt'], ['desc']),
    };
  }, [resource, venueId]);
}
