import type { MapVenues } from '../../hooks/map/useMapVenues';
import { ReadErrorBanner } from '../shell/ReadErrorBanner';

/** Says that the venues in view are stored ones, which may be incomplete. */
export function MapErrorBanner({
  venues: { status, resource },
}: {
  venues: MapVenues;
}) {
  return status === 'failed' || !resource.errorReason ? null : (
    <ReadErrorBanner resource={resource} />
  );
}
