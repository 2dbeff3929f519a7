import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Venue } from '../../../domain/venues/types';
import { SCREEN_PADDING, SPACING } from '../../theme/metrics';
import { Storefront } from '../artwork/Storefront';
import { Card } from '../ui/Card';
import { Stack } from '../ui/Stack';

const DEFAULT_STOREFRONT_HEIGHT = 116;

interface VenueStorefrontCardProps {
  venue: Venue;
  storefrontHeight?: number;
  onPress?: () => void;
  children: ReactNode;
}

/** A card as wide as the screen's content, with the venue's storefront above `children`. */
export function VenueStorefrontCard({
  venue,
  storefrontHeight = DEFAULT_STOREFRONT_HEIGHT,
  onPress,
  children,
}: VenueStorefrontCardProps) {
  const { width } = useSafeAreaFrame();

  return (
    <Card isHero padding="none" onPress={onPress} style={styles.card}>
      <Storefront
        venueId={venue.id}
        kind={venue.kind}
        attributes={venue.attributes}
        width={width - 2 * SCREEN_PADDING}
        height={storefrontHeight}
      />
      <Stack gap="xs" style={styles.content}>
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
