import {
  computeDistanceMeters,
  type Coordinates,
} from '../../../domain/shared/coordinates';
import { usePosition } from '../device/usePosition';
import { useFormatters } from '../i18n/useFormatters';

/** Returns the distance from the user to `target`; undefined while the user's position is unknown. */
export function useDistanceText(target: Coordinates): string | undefined {
  const { position } = usePosition();
  const { formatDistance } = useFormatters();
  return position
    ? formatDistance(computeDistanceMeters(position, target))
    : undefined;
}
