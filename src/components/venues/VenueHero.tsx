import { View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type { Venue } from '../../../domain/venues/types';
import { useAppTheme } from '../../theme/useAppTheme';
import { Storefront } from '../artwork/Storefront';

const HEIGHT_BELOW_STATUS_BAR = 196;

/** Renders a placeholder of the same size while `venue` is undefined. */
export function VenueHero({ venue }: { venue: Venue | undefined }) {
  const { colors } = useAppTheme();
  const { width } = useSafeAreaFrame();
  const height = useSafeAreaInsets().top + HEIGHT_BELOW_STATUS_BAR;

  if (!venue) {
    return (
      <View style={{ height, backgroundColor: colors.surfaceContainerHigh }} />
    );
  }
  return (
    <Storefront
      venueId={venue.id}
      kind={venue.kind}
      attributes={venue.attributes}
      width={width}
      height={height}
    />
  );
}
