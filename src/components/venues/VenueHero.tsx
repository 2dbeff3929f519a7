import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type { Venue } from '../../../domain/venues/types';
import { Storefront } from '../artwork/Storefront';

const HEIGHT_BELOW_STATUS_BAR = 196;

export function VenueHero({ venue }: { venue: Venue }) {
  const { width } = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  return (
    <Storefront
      venueId={venue.id}
      kind={venue.kind}
      attributes={venue.attributes}
      width={width}
      height={top + HEIGHT_BELOW_STATUS_BAR}
    />
  );
}
