import type { PropsWithChildren } from 'react';
import type { Venue } from '../../../domain/venues/types';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { VenueThumbnail } from '../venues/VenueThumbnail';

export function VenueHeroCard({
  venue,
  children,
}: PropsWithChildren<{ venue: Venue }>) {
  return (
    <Card tone="primary" isHero padding="lg">
      <Row gap="lg">
        <VenueThumbnail venue={venue} size={84} />
        <Stack gap="xs" isExpanded>
          <AppText variant="titleLarge">{venue.name}</AppText>
          {children}
        </Stack>
      </Row>
    </Card>
  );
}
