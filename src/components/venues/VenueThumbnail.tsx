import type { Venue } from '../../../domain/venues/types';
import { RADIUS } from '../../theme/metrics';
import { Storefront } from '../artwork/Storefront';

const CORNER_RATIO = 0.17;

export function VenueThumbnail({
  venue,
  size,
}: {
  venue: Venue;
  size: number;
}) {
  return (
    <Storefront
      venueId={venue.id}
      kind={venue.kind}
      attributes={venue.attributes}
      width={size}
      height={size}
      borderRadius={Math.max(RADIUS.medium, size * CORNER_RATIO)}
    />
  );
}
