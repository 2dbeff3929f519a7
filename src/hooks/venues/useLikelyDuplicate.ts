import { useMemo } from 'react';
import { createViewport } from '../../../domain/map/viewport';
import type { Coordinates } from '../../../domain/shared/coordinates';
import {
  SIMILAR_NAME_RADIUS_METERS,
  findLikelyDuplicates,
} from '../../../domain/venues/findLikelyDuplicates';
import type { Venue } from '../../../domain/venues/types';
import { useViewportContent } from '../map/useViewportContent';

/** Returns the nearest listed venue that a suggestion with `name` at `position` probably repeats. */
export function useLikelyDuplicate(
  name: string,
  position: Coordinates | null,
): Venue | undefined {
  const viewport = useMemo(
    () => position && createViewport(position, 2 * SIMILAR_NAME_RADIUS_METERS),
    [position],
  );
  const { data: content } = useViewportContent(viewport);
  return position && content?.kind === 'venues'
    ? findLikelyDuplicates(name, position, content.venues)[0]
    : undefined;
}
