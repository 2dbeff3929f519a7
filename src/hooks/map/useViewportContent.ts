import { useEffect, useMemo, useState } from 'react';
import type { Viewport } from '../../../domain/map/types';
import {
  EMPTY_VENUE_CACHE,
  findViewportContent,
  type ViewportContent,
} from '../../../domain/map/venueCache';
import { containsPoint } from '../../../domain/map/viewport';
import { useAppDispatch } from '../../store/hooks';
import { loadViewport } from '../../store/map/mapApi';
import { getErrorReason } from '../../utils/errors';
import type { Resource } from '../data/resource';
import { useIsOnline } from '../device/useIsOnline';
import { useLatestCallback } from '../useLatestCallback';
import { useVenueCaches } from './useVenueCaches';

/** Before the first load, and while `errorReason` is set, `data` holds only the venues that the phone has stored. */
export function useViewportContent(
  viewport: Viewport | null,
): Resource<ViewportContent> {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { caches, cachedVenues, clearCurrentCache } = useVenueCaches();
  const [failureReason, setFailureReason] = useState<string>();

  const currentContent = useMemo(
    () =>
      caches && viewport
        ? findViewportContent(caches.currentCache, viewport)
        : undefined,
    [caches, viewport],
  );

  const loadContent = useLatestCallback(async (signal: AbortSignal) => {
    if (viewport) {
      setFailureReason(undefined);
      await dispatch(loadViewport(viewport, signal)).catch(error =>
        setFailureReason(getErrorReason(error)),
      );
    }
  });

  useEffect(() => {
    if (!caches || currentContent || !isOnline) {
      return undefined;
    }
    const controller = new AbortController();
    loadContent(controller.signal);
    return () => controller.abort();
  }, [caches, currentContent, isOnline, loadContent, viewport]);

  const refresh = useLatestCallback(async () => {
    if (isOnline) {
      await clearCurrentCache();
      await loadContent(new AbortController().signal);
    }
  });

  const loadErrorReason = isOnline ? failureReason : 'offline';
  const errorReason = caches && !currentContent ? loadErrorReason : undefined;

  const storedContent = useMemo((): ViewportContent | undefined => {
    if (!caches || !viewport || currentContent) {
      return undefined;
    }
    const isBeforeFirstLoad = caches.currentCache === EMPTY_VENUE_CACHE;
    const canShowPartialContent =
      (errorReason || isBeforeFirstLoad) &&
      cachedVenues.some(venue => containsPoint(viewport, venue));
    const partialContent = canShowPartialContent
      ? ({ kind: 'venues', venues: cachedVenues } as const)
      : undefined;
    return findViewportContent(caches.storedCache, viewport) ?? partialContent;
  }, [cachedVenues, caches, currentContent, errorReason, viewport]);

  const data = currentContent ?? storedContent;
  return useMemo(
    () => ({ data, errorReason, refresh }),
    [data, errorReason, refresh],
  );
}
